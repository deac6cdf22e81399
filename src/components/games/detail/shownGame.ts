import type { Game, GameRow } from '@core/games/types';

/** A game on screen: at first only what its row held, then all of it. */
export type ShownGame = GameRow & Partial<Game>;
