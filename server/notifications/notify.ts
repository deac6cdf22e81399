import { sql } from 'kysely';
import { topicOf } from '@core/notifications/types';
import type { NoticeDetail, NoticeType } from '@core/notifications/types';
import { blockedEitherWay } from '../platform/database/fragments';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';

export interface NewNotice {
  type: NoticeType;
  /** Who caused it. They are never told themselves, nor is anyone with a block between them. */
  actorId?: string;
  gameId?: string;
  postId?: string;
  commentId?: string;
  detail?: NoticeDetail;
}

/**
 * Stores one notice for each user, and raises their badges when the transaction commits. A muted
 * topic's notices arrive already read, and a post's likes share one notice that moves to the top.
 */
export async function notify(
  tx: Tx,
  now: Date,
  userIds: string[],
  notice: NewNotice,
): Promise<void> {
  if (userIds.length === 0) return;
  const {
    type,
    actorId = null,
    gameId = null,
    postId = null,
    commentId = null,
    detail = {},
  } = notice;
  const { rows } = await sql<{ userId: string }>`
    insert into notifications (id, user_id, type, actor_id, game_id, post_id, comment_id, detail, created_at, read)
    select gen_random_uuid(), users.id, ${type}, ${actorId}::uuid, ${gameId}::uuid, ${postId}::uuid, ${commentId}::uuid, ${JSON.stringify(detail)}::jsonb, ${now}::timestamptz,
      exists (select from notification_settings where user_id = users.id and ${topicOf(type)} = any(muted))
    from users
    where users.id = any(${userIds}::uuid[]) and users.status <> 'deleted'
      and users.id is distinct from ${actorId}::uuid
      and not ${blockedEitherWay(sql`users.id`, sql`${actorId}::uuid`)}
    on conflict (user_id, post_id) where type = 'like' do update
      set seq = excluded.seq, actor_id = excluded.actor_id, created_at = excluded.created_at, read = excluded.read
      where notifications.actor_id <> excluded.actor_id
    returning user_id`.execute(tx);
  await publish(tx, { type: 'badge', userIds: rows.map(({ userId }) => userId) });
}

/** After a game, post or comment is hidden, shown again or deleted: its notices count only while it shows. */
export async function recountNotices(
  tx: Tx,
  { gameId, postId, commentId }: Pick<NewNotice, 'gameId' | 'postId' | 'commentId'>,
): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    select distinct user_id from notifications
    where not read and (game_id = ${gameId ?? null} or post_id = ${postId ?? null} or comment_id = ${commentId ?? null})`.execute(
    tx,
  );
  await publish(tx, { type: 'badge', userIds: rows.map(({ userId }) => userId) });
}
