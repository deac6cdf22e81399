/** A point as map apps copy it: "37.5277, 127.0770". */
import { MAX_COURT_LATITUDE } from './schemas';
import type { Point } from './types';

const PAIR = /^\(?(-?\d+\.\d+)\s*[,\s]\s*(-?\d+\.\d+)\)?$/;

export function readPoint(text: string): Point | undefined {
  const [, lat = NaN, lng = NaN] = PAIR.exec(text.normalize('NFKC').trim())?.map(Number) ?? [];
  return Math.abs(lat) <= MAX_COURT_LATITUDE && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** To about a metre. */
export function writePoint({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
