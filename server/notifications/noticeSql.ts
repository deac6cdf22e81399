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

/** The same, for its post. */
export function fromShownPost(columns: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select ${columns} from posts
    where posts.id = notifications.post_id and not posts.hidden and ${seenByReader('posts.author_id')})`;
}

export const actorShows = seenByReader('notifications.actor_id');

/** A cancellation always shows, if need be with no names: nobody should turn up to a game that is off. */
export const noticeShows = sql<boolean>`(notifications.type = 'cancellation' or (${actorShows}
  and (notifications.game_id is null or ${fromShownGame(sql`true`)})
  and (notifications.post_id is null or ${fromShownPost(sql`notifications.type <> 'like' or posts.like_count > 0`)})
  and (notifications.comment_id is null or (select not hidden from comments where comments.id = notifications.comment_id))))`;

export function unreadNoticesOf(userColumn: string): RawBuilder<number> {
  return sql<number>`(select count(*)::int from notifications
    where notifications.user_id = ${sql.ref(userColumn)} and not notifications.read and ${noticeShows})`;
}
