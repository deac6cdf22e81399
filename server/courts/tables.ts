import type { Court } from '@core/courts/types';

declare module '../platform/database/types' {
  interface Tables {
    courts: Court & {
      nameKey: string;
      geohash: string;
      createdById: string | null;
      createdAt: Date;
    };
  }
}
