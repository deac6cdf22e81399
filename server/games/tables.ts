import type { Generated } from 'kysely';
import type { Level } from '@core/card/types';
import type { EntryState, Format, GameStatus } from '@core/games/types';

declare module '../platform/database/types' {
  interface Tables {
    games: {
      id: string;
      hostId: string;
      courtId: string;
      seriesId: string | null;
      title: string;
      level: Level;
      startAt: Date;
      durationMin: number;
      capacity: number;
      format: Format;
      note: string;
      feeKrw: number | null;
      autoApprove: boolean;
      status: GameStatus;
      joinedCount: number;
      hidden: Generated<boolean>;
      finishedAt: Date | null;
      createdAt: Date;
    };
    entries: {
      gameId: string;
      userId: string;
      state: EntryState | 'host';
      busy: string | null;
      createdAt: Date;
    };
  }
}
