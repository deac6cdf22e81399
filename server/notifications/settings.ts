import { sql } from 'kysely';
import { NOTICE_TOPICS, settingsMuting } from '@core/notifications/types';
import type { NoticeTopic, NotificationSettings } from '@core/notifications/types';
import type { Db } from '../platform/database/types';

export async function readSettings(db: Db, userId: string): Promise<NotificationSettings> {
  const stored = await db
    .selectFrom('notificationSettings')
    .select('muted')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return settingsMuting(stored?.muted ?? []);
}

/** One statement, so that two toggles at once both hold. */
export async function changeSettings(
  db: Db,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const turned = (on: boolean): NoticeTopic[] =>
    NOTICE_TOPICS.filter((topic) => changes[topic] === on);
  const { rows } = await sql<{ muted: NoticeTopic[] }>`
    insert into notification_settings as stored values (${userId}, ${turned(false)}::text[])
    on conflict (user_id) do update set muted = array(
      select unnest(stored.muted || excluded.muted) except select unnest(${turned(true)}::text[]))
    returning muted`.execute(db);
  return settingsMuting(rows[0]?.muted ?? []);
}
