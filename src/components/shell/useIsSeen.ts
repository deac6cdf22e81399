import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Whether someone can be looking at this screen: it is on top, and the app is in front. */
export function useIsSeen(): boolean {
  const inFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && inFront;
}
