import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { commonStrings } from '@/i18n/common';
import { wordsOf } from '@/i18n/strings';
import { confirm } from '../confirm';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (yes: boolean): void => (yes ? navigation.dispatch(data.action) : undefined);
    if (saved.current) return leave(true);
    const words = wordsOf(commonStrings);
    void confirm({
      title: words.discardTitle,
      yes: words.discard,
      no: words.keepEditing,
      destructive: true,
    }).then(leave);
  });
  return () => {
    saved.current = true;
  };
}
