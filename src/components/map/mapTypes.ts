import type { Point } from '@core/courts/types';
import type { Language } from '@core/language';
import type { Ink } from '@/theme';

export interface MapPin extends Point {
  id: string;
  /** What a screen reader says. */
  label: string;
  /** The number on the pin. Without one, the pin is a plain marker. */
  count?: number;
  /** One stripe each. */
  inks: Ink[];
  selected?: boolean;
}

export interface CourtMapProps {
  centre: Point;
  /** The map opens on this circle, and returns to it whenever it changes. */
  radiusM: number;
  /** Draws the circle and its centre. */
  showRadius?: boolean;
  pins: MapPin[];
  /** Several ids mean pins too close together for any zoom to part them. */
  onPinPress(ids: string[]): void;
  onMapPress?(point: Point): void;
  /** The player moved the map, and let go of it here. */
  onMoved?(centre: Point): void;
}

/** What each engine gets. It all survives JSON, since one of them may run in a web view. */
export interface MapEngineProps extends CourtMapProps {
  language: Language;
  tileUrl: string | null;
  /** Raised to return to the circle. */
  recentres: number;
}
