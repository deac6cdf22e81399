/** Where the device is. The point lives in memory alone, and is never stored. */
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { distanceM } from '@core/courts/distance';
import type { Point } from '@core/courts/types';
import { MINUTE, SECOND } from '@core/time';

/** `denied` also covers a question that is still unanswered; `failed` is allowed, but with no fix. */
export type LocationStatus = 'locating' | 'located' | 'denied' | 'failed';

const FRESH_FOR = 5 * MINUTE;
/** After this the map opens on an area, and moves if a fix still comes. */
const PATIENCE = 5 * SECOND;
/** A standing phone's fixes wander, and each new point is a new search. */
const WANDER_M = 50;

export const useDeviceLocation = create<{ status: LocationStatus; point: Point | null }>(() => ({
  status: 'locating',
  point: null,
}));

function giveUp(): void {
  if (!useDeviceLocation.getState().point) useDeviceLocation.setState({ status: 'failed' });
}

async function readPosition(): Promise<Point> {
  // A browser takes `maximumAge`, and without it would repeat its first fix for ever.
  const options = { accuracy: Location.Accuracy.Balanced, maximumAge: FRESH_FOR };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR })) ??
    (await Location.getCurrentPositionAsync(options));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Takes a fix if that is allowed. With `ask`, the system may put its question first. */
export async function locate(ask: boolean): Promise<LocationStatus> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status === Location.PermissionStatus.GRANTED) {
      timer = setTimeout(giveUp, PATIENCE);
      const fix = await readPosition();
      useDeviceLocation.setState(({ point }) => ({
        status: 'located',
        point: point && distanceM(point, fix) < WANDER_M ? point : fix,
      }));
    } else useDeviceLocation.setState({ status: 'denied', point: null });
  } catch {
    // Location services are off, or there is no signal: the banner says so.
    giveUp();
  }
  clearTimeout(timer);
  return useDeviceLocation.getState().status;
}

/** Where a refusal is undone. A page cannot open its browser's settings. */
export const openLocationSettings =
  Platform.OS === 'web' ? undefined : (): void => void Linking.openSettings();
