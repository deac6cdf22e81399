import type { SeatedPlayer } from '../games/types';

export const PRAISE_TAGS = ['on-time', 'fair-play', 'good-communication'] as const;
export const ETIQUETTE_TAGS = [...PRAISE_TAGS, 'no-show'] as const;
/** How a co-player's game felt against the level on their card. */
export const LEVEL_FEELS = ['lower', 'right', 'higher'] as const;

export type EtiquetteTag = (typeof ETIQUETTE_TAGS)[number];
export type TagCounts = Record<EtiquetteTag, number>;
export type LevelFeel = (typeof LEVEL_FEELS)[number];
export type RatingWindow = 'early' | 'open' | 'closed';

/** What Rate Players shows. */
export interface RatingSheet {
  title: string;
  window: RatingWindow;
  closesAt: string | null;
  players: { player: SeatedPlayer; rated: boolean }[];
}

/** A finished game with co-players whom the caller can still rate. */
export interface RatingDue {
  gameId: string;
  title: string;
  closesAt: string;
  unrated: number;
}
