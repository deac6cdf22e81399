import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { visibleToColumn } from '../platform/database/fragments';

const seenByReader = (ownerColumn: string): RawBuilder<boolean> =>
  visibleToColumn('notifications.user_id', ownerColumn);

/** `FROM … WHERE …` over the notices that their reader may see, joined to their subjects. */
export const shownNotices = sql`
  from notifications
  left join games on games.id = notifications.game_id
  where ${seenByReader('notifications.actor_id')}
    and (notifications.game_id is null or not games.hidden)`;

export function unreadNoticesOf(userColumn: string): RawBuilder<number> {
  return sql<number>`(select count(*)::int ${shownNotices}
    and notifications.user_id = ${sql.ref(userColumn)} and not notifications.read)`;
}
