import type { Point } from '../courts/types';

/** About 2 km each way in Korea. */
const CELLS_PER_DEGREE = 50;

/** The centre of the coarse cell around a point. An alert stores this, never the point. */
export function coarseCell({ lat, lng }: Point): Point {
  const snap = (degrees: number): number =>
    Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { lat: snap(lat), lng: snap(lng) };
}
