/** Addresses that a system hands to its own map app. */
import type { Court } from '@core/courts/types';

export function appleMapLink({ name, lat, lng }: Court): string {
  return `maps://?daddr=${lat},${lng}&q=${encodeURIComponent(name)}`;
}

/** Android offers every map app that is installed. */
export function androidMapLink({ name, lat, lng }: Court): string {
  // A bracket would end the label, and encodeURIComponent leaves brackets as they are.
  return `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ' '))})`;
}
