import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

let pending: number | undefined;

/** After an edit: the next time my card is on screen, its overall counts from here. */
export function tallyFrom(from: number): void {
  pending = from;
}

export function useTallyStart(onStart: () => void): number | undefined {
  const [from, setFrom] = useState<number>();
  useFocusEffect(
    useCallback(() => {
      setFrom(pending);
      if (pending !== undefined) onStart();
      pending = undefined;
    }, [onStart]),
  );
  return from;
}
