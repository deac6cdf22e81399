/** Pins that would cover each other at the map's scale become one, so that each can be tapped. */
import { METRES_PER_DEGREE, distanceM, radians } from '@core/courts/distance';
import type { Point } from '@core/courts/types';
import type { Language } from '@core/language';
import { placeStrings } from '@/i18n/places';
import { inks as allInks } from '@/theme';
import type { Ink } from '@/theme';
import type { MapPin } from './mapTypes';

export const PIN_SIZE = 28;
export const PIN_SPACING = 36;
/** Closer than this, pins still touch at the closest zoom. */
const INSEPARABLE_M = 40;

/** The theme lists the levels' colours from Beginner up. */
const STRIPE_ORDER = Object.keys(allInks) as Ink[];

export interface Cluster extends Point {
  pins: [MapPin, ...MapPin[]];
  /** Empty for a lone pin with no count. */
  text: string;
  inks: Ink[];
  selected: boolean;
  /** Whether zooming in would part its pins. */
  separable: boolean;
}

function clusterOf(pins: Cluster['pins']): Cluster {
  const [first] = pins;
  const total = pins.reduce((sum, { count = 1 }) => sum + count, 0);
  const plain = pins.length === 1 && first.count === undefined;
  return {
    lat: first.lat,
    lng: first.lng,
    pins,
    text: plain ? '' : total > 99 ? '99+' : String(total),
    inks: STRIPE_ORDER.filter((ink) => pins.some(({ inks }) => inks.includes(ink))),
    selected: pins.some(({ selected }) => selected),
    separable: pins.some((pin) => distanceM(first, pin) > INSEPARABLE_M),
  };
}

/** A cluster stands where its first pin does, so no two clusters overlap. */
export function clusterPins(pins: MapPin[], metresPerPixel: number): Cluster[] {
  const spacing = (PIN_SPACING * metresPerPixel) / METRES_PER_DEGREE;
  const groups: Cluster['pins'][] = [];
  for (const pin of pins) {
    const narrowing = Math.cos(radians(pin.lat));
    const group = groups.find(
      ([{ lat, lng }]) =>
        Math.abs(lat - pin.lat) < spacing && Math.abs(lng - pin.lng) * narrowing < spacing,
    );
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups.map(clusterOf);
}

export function labelOf({ pins }: Cluster, language: Language): string {
  return pins.length > 1 ? placeStrings.cluster[language](pins.length) : pins[0].label;
}
