/** A notice holds no words of its own, so it shows only while its actor and its subject do. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { visibleToColumn } from '../platform/database/fragments';

const seenByReader = (ownerColumn: string): RawBuilder<boolean> =>
  visibleToColumn('notifications.user_id', ownerColumn);

/** `columns` of the notice's game, or no row if the reader may not see it. */
export function fromShownGame(columns: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select ${columns} from games
    where games.id = notifications.game_id and not games.hidden and ${seenByReader('games.host_id')})`;
}

export const actorShows = seenByReader('notifications.actor_id');

/** A cancellation always shows, if need be with no names: nobody should turn up to a game that is off. */
export const noticeShows = sql<boolean>`(notifications.type = 'cancellation' or (${actorShows}
  and (notifications.game_id is null or ${fromShownGame(sql`true`)})))`;

export function unreadNoticesOf(userColumn: string): RawBuilder<number> {
  return sql<number>`(select count(*)::int from notifications
    where notifications.user_id = ${sql.ref(userColumn)} and not notifications.read and ${noticeShows})`;
}
