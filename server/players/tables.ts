import type { Generated, JSONColumnType } from 'kysely';
import type { Look } from '@core/card/look';
import type { Attribute, Card, Level, Mini } from '@core/card/types';
import type { Tally } from '@core/ratings/confirmation';
import type { TagCounts } from '@core/ratings/types';

export interface CardsTable extends Omit<Card, 'look'> {
  userId: string;
  nickname: string;
  nicknameKey: string | null;
  photoUrl: string | null;
  look: JSONColumnType<Look>;
  mini: JSONColumnType<Mini>;
  updatedAt: Date;
}

export interface StandingsTable {
  userId: string;
  starSum: Generated<number>;
  ratingCount: Generated<number>;
  noShowCount: Generated<number>;
  /** As host or approved entrant, no-shows included. */
  gamesFinished: Generated<number>;
  gamesHosted: Generated<number>;
  tags: JSONColumnType<Partial<TagCounts>, string | undefined>;
  recentTags: JSONColumnType<Partial<TagCounts>, string | undefined>;
  verdicts: JSONColumnType<Tally, string | undefined>;
}

declare module '../platform/database/types' {
  interface Tables {
    cards: CardsTable;
    standings: StandingsTable;
    overallHistory: { userId: string; at: Date; overall: number };
    peerCounts: { level: Level; attribute: Attribute; value: number; players: number };
  }
}
