import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { refreshOrigin, useOrigin } from '@/api/origin';
import type { Origin } from '@/api/origin';

/** The origin, with a new fix whenever the screen or the app comes back: a player travels, or visits Settings. */
export function useFreshOrigin(): Origin {
  useFocusEffect(
    useCallback(() => {
      void refreshOrigin();
      const waking = AppState.addEventListener('change', (state) => {
        if (state === 'active') void refreshOrigin();
      });
      return () => waking.remove();
    }, []),
  );
  return useOrigin();
}
