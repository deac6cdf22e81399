import type { Generated, Selectable } from 'kysely';
import type { Level } from '@core/card/types';
import type { EntryState, Format, GameStatus } from '@core/games/types';

interface GamesTable {
  id: string;
  hostId: string;
  courtId: string;
  seriesId: string | null;
  seriesWeek: Generated<number>;
  timeZone: string;
  title: string;
  level: Level;
  startAt: Date;
  durationMin: number;
  endAt: Date;
  autoFinishAt: Date;
  capacity: number;
  format: Format;
  note: string;
  feeKrw: number | null;
  autoApprove: boolean;
  status: GameStatus;
  joinedCount: number;
  hidden: Generated<boolean>;
  revision: Generated<number>;
  finishedAt: Date | null;
  createdAt: Date;
}

export type StoredGame = Selectable<GamesTable>;

declare module '../platform/database/types' {
  interface Tables {
    games: GamesTable;
    entries: {
      gameId: string;
      userId: string;
      seq: Generated<number>;
      state: EntryState | 'host';
      movedUp: Generated<boolean>;
      startAt: Date;
      busy: string | null;
      createdAt: Date;
    };
    announcements: {
      id: string;
      seq: Generated<number>;
      gameId: string;
      body: string;
      createdAt: Date;
    };
  }
}
