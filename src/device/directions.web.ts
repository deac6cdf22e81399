import { setStringAsync } from 'expo-clipboard';
import type { Court } from '@core/courts/types';
import { androidMapLink, appleMapLink } from './mapLinks';

/** A phone's browser reaches its map app. Elsewhere there may be none, so the position is copied. */
export async function openDirections(court: Court): Promise<'opened' | 'copied'> {
  const system = /Android|iPhone|iPad|Macintosh/.exec(navigator.userAgent)?.[0];
  if (!system) {
    await setStringAsync(`${court.lat}, ${court.lng}`);
    return 'copied';
  }
  window.location.assign(system === 'Android' ? androidMapLink(court) : appleMapLink(court));
  return 'opened';
}
