/** The point that searches start from: an area that the player chose, else the device, else the default. */
import { DEFAULT_DISTRICT, districtByCode, districtName } from '@core/courts/districts';
import type { District } from '@core/courts/districts';
import type { Court, Point } from '@core/courts/types';
import { locate, openLocationSettings, useDeviceLocation } from '@/device/location';
import { useLanguage } from '@/i18n/language';
import { placeStrings } from '@/i18n/places';
import { useWords, wordsOf } from '@/i18n/strings';
import { deviceStore, useIsRestored } from '@/storage/stores';
import { showToast } from './toasts';

/** Only public places are kept here, never the device's position. */
const useChoice = deviceStore<{ districtCode: string | null; court: Court | null; asked: boolean }>(
  'area',
  { districtCode: null, court: null, asked: false },
);

export interface Origin {
  point: Point;
  name: string;
  source: 'device' | 'chosen' | 'default';
  district?: District;
  /** False while the first fix may still move the point. */
  settled: boolean;
}

export function useOrigin(): Origin {
  const language = useLanguage();
  const { nearMe } = useWords(placeStrings);
  const restored = useIsRestored(useChoice);
  const { districtCode, court } = useChoice();
  const device = useDeviceLocation();
  const chosen = districtCode ? districtByCode(districtCode) : undefined;

  if (court) return { point: court, name: court.name, source: 'chosen', settled: true };
  if (device.point && !chosen)
    return { point: device.point, name: nearMe, source: 'device', settled: restored };
  const district = chosen ?? DEFAULT_DISTRICT;
  return {
    point: district,
    district,
    name: districtName(district, language),
    source: chosen ? 'chosen' : 'default',
    settled: chosen !== undefined || (restored && device.status !== 'locating'),
  };
}

export function searchFromDistrict({ code }: District): void {
  useChoice.setState({ districtCode: code, court: null });
}

export function searchFromCourt(court: Court): void {
  useChoice.setState({ districtCode: null, court });
}

/** The device's position, because the player asked for it. If there is none, a toast says why. */
export async function requestPosition(): Promise<Point | null> {
  const status = await locate(true);
  const words = wordsOf(placeStrings);
  if (status === 'failed') showToast(words.locationFailed, 'plain');
  if (status === 'denied') {
    const action = openLocationSettings && {
      label: words.openSettings,
      onPress: openLocationSettings,
    };
    showToast(words.locationBlocked, 'plain', action);
  }
  return useDeviceLocation.getState().point;
}

export async function searchFromDevice(): Promise<void> {
  if (await requestPosition()) useChoice.setState({ districtCode: null, court: null });
}

/** Takes a new fix. Only the very first time does it also ask, once the reason is on screen. */
export async function refreshOrigin(): Promise<void> {
  const status = await locate(false);
  if (status !== 'denied' || useChoice.getState().asked) return;
  useChoice.setState({ asked: true });
  await locate(true);
}
