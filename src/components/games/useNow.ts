import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@core/time';

/**
 * The time, renewed whenever the minutes left until `deadline` change. A game's cut-off, start and
 * end are whole minutes apart, so a screen turns at the very moment of each.
 */
export function useNow(deadline: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const intoMinute = (((now - deadline) % MINUTE) + MINUTE) % MINUTE;
    const timer = setTimeout(tick, now + MINUTE - intoMinute - Date.now());
    // Timers stand still while the app is in the background.
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [now, deadline]);
  return now;
}
