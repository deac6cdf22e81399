import type { Generated, JSONColumnType } from 'kysely';
import type { ReportState, ReportedContent, TargetType } from '@core/moderation/types';

export interface ReportsTable {
  id: string;
  seq: Generated<number>;
  reporterId: string | null;
  targetType: TargetType;
  targetId: string;
  ownerId: string;
  reason: string;
  content: JSONColumnType<ReportedContent>;
  state: Generated<ReportState>;
  duplicateOf: string | null;
  decidedById: string | null;
  decidedAt: Date | null;
  createdAt: Date;
}

declare module '../platform/database/types' {
  interface Tables {
    reports: ReportsTable;
  }
}
