import type { Attribute } from '@core/card/types';
import type { EtiquetteTag, LevelFeel } from '@core/ratings/types';

interface RatingsTable {
  gameId: string;
  raterId: string | null;
  rateeId: string;
  stars: number;
  tags: EtiquetteTag[];
  createdAt: Date;
}

interface VerdictsTable {
  rateeId: string;
  raterId: string | null;
  levelFelt: LevelFeel | null;
  standouts: Attribute[];
}

declare module '../platform/database/types' {
  interface Tables {
    ratings: RatingsTable;
    verdicts: VerdictsTable;
  }
}
