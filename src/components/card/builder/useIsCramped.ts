import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const ROOM_FOR_CARD = 560;

/** Whether the whole card would leave no room for the form above the keyboard. */
export function useIsCramped(): boolean {
  const [keyboard, setKeyboard] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setKeyboard(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height - keyboard < ROOM_FOR_CARD;
}
