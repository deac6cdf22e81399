import type { Generated } from 'kysely';
import type { Alert } from '@core/alerts/types';

declare module '../platform/database/types' {
  interface Tables {
    alerts: Alert & { seq: Generated<number>; userId: string; reach: string };
  }
}
