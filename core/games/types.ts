import type { Etiquette, Level, Mini } from '../card/types';
import type { Court } from '../courts/types';

export const FORMATS = ['3v3', '5v5', 'free'] as const;
export const RADII_KM = [1, 3, 5, 10] as const;

export type Format = (typeof FORMATS)[number];
export type RadiusKm = (typeof RADII_KM)[number];
export type GameStatus = 'open' | 'full' | 'cancelled' | 'finished';
export type EntryState = 'pending' | 'approved' | 'waitlisted' | 'removed' | 'left';

export interface GameRow {
  id: string;
  title: string;
  level: Level;
  startAt: string;
  durationMin: number;
  capacity: number;
  format: Format;
  status: GameStatus;
  autoApprove: boolean;
  /** The host and the approved entrants. */
  joinedCount: number;
  seatsLeft: number;
  feeKrw: number | null;
  seriesId: string | null;
  court: Court;
  host: Mini;
  myState: EntryState | 'host' | null;
  distanceM?: number;
}

export interface Standing {
  etiquette: Etiquette;
  gamesPlayed: number;
}

export interface Entry extends Standing {
  player: Mini;
  state: EntryState;
}

export interface Game extends GameRow {
  note: string;
  finishedAt: string | null;
  hostStanding: Standing;
  /** Without the host. Pending and waitlisted entries are shown to the host alone. */
  entries: Entry[];
}
