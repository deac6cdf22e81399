/** Distances on a sphere of the Earth's mean radius. `distanceSql` on the server is the same formula. */
import type { Point } from './types';

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** In whole metres. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

/** How many degrees a circle reaches from its centre, each way. */
export function reachOf(centre: Point, radiusM: number): Point {
  const lat = radiusM / METRES_PER_DEGREE;
  const widest = Math.sin(radians(lat)) / Math.cos(radians(centre.lat));
  return { lat, lng: widest < 1 ? (Math.asin(widest) * 180) / Math.PI : 180 };
}
