import type { Point } from '../courts/types';
import type { RadiusKm } from '../games/types';

/** "Tell me when a game at my level opens here." Its point is a district's centre or a coarse cell's. */
export interface Alert extends Point {
  id: string;
  districtCode: string | null;
  radiusKm: RadiusKm;
  /** 0 is Sunday. */
  days: number[];
  /** A game counts if it starts in [`fromHour`, `toHour`) in `timeZone`. */
  fromHour: number;
  toHour: number;
  timeZone: string;
}
