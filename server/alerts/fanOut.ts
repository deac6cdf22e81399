import { sql } from 'kysely';
import { coversStart } from '@core/alerts/hours';
import type { Alert } from '@core/alerts/types';
import type { Level } from '@core/card/types';
import type { Point } from '@core/courts/types';
import { distanceSql } from '../courts/nearCourts';
import type { Tx } from '../platform/database/types';

/** The players at a new game's level who have an alert that covers its court and its start. */
export async function alertedPlayers(
  tx: Tx,
  { court, level, startAt }: { court: Point; level: Level; startAt: Date },
): Promise<string[]> {
  const { rows } = await sql<Alert & { userId: string }>`
    select user_id, days, from_hour, to_hour, time_zone
    from alerts join cards using (user_id) join users on users.id = user_id
    where reach && box(point(${court.lng}::float8, ${court.lat}::float8))
      and ${distanceSql(court, 'alerts.lat', 'alerts.lng')} <= radius_km * 1000
      and cards.level = ${level} and users.status = 'active'`.execute(tx);
  const covering = rows.filter((alert) => coversStart(alert, startAt));
  return [...new Set(covering.map(({ userId }) => userId))];
}
