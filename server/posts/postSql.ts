/** SQL about the row named `posts`. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { AttachedGame, Post } from '@core/posts/types';
import { statusSql } from '../games/gameSql';
import { isoTime, visibleTo } from '../platform/database/fragments';

export interface Reader {
  viewerId: string | null;
  now: Date;
}

/** A post that a moderator hid still opens for its author. */
export function openableBy(viewerId: string | null): RawBuilder<boolean> {
  return sql`((not posts.hidden or posts.author_id = ${viewerId}::uuid) and ${visibleTo(viewerId, 'posts.author_id')})`;
}

/** The row named `games`, or null if the viewer may not see it. */
export function attachedGameJson({ viewerId, now }: Reader): RawBuilder<AttachedGame | null> {
  return sql`case when not games.hidden and ${visibleTo(viewerId, 'games.host_id')} then json_build_object(
    'id', games.id, 'title', games.title, 'level', games.level, 'startAt', ${isoTime('games.start_at')},
    'durationMin', games.duration_min, 'status', ${statusSql(now)}, 'capacity', games.capacity,
    'joinedCount', games.joined_count, 'courtName', (select name from courts where courts.id = games.court_id)) end`;
}

export function postJson(reader: Reader, body: 'whole' | 'excerpt'): RawBuilder<Post> {
  const { viewerId, now } = reader;
  const text =
    body === 'whole'
      ? sql`posts.body, false as shortened`
      : sql`coalesce(posts.excerpt, posts.body) as body, posts.excerpt is not null as shortened`;
  const markedIn = (table: string): RawBuilder<boolean> =>
    sql`coalesce((select true from ${sql.id(table)} where user_id = ${viewerId}::uuid and post_id = posts.id), false)`;
  return sql`(select row_to_json(post) from (select
    posts.id, posts.tab, posts.attribute, posts.title, ${text}, posts.images,
    posts.like_count as "likeCount", posts.comment_count as "commentCount",
    ${markedIn('likes')} as "likedByMe", ${markedIn('saved_posts')} as "savedByMe",
    (select mini from cards where cards.user_id = posts.author_id) as author,
    case when posts.game_id is not null
      then (select ${attachedGameJson(reader)} from games where games.id = posts.game_id) end as game,
    posts.game_id is not null and posts.tab = 'review' and coalesce((
      select ${statusSql(now)} = 'finished' from games join entries on entries.game_id = games.id
      where games.id = posts.game_id and entries.user_id = posts.author_id
        and entries.state in ('host', 'approved')), false) as "playedInGame",
    posts.hidden, posts.edited_at is not null as edited, ${isoTime('posts.created_at')} as "createdAt") post)`;
}

export function selectPost(reader: Reader, id: string): RawBuilder<{ post: Post }> {
  return sql`select ${postJson(reader, 'whole')} as post from posts
    where posts.id = ${id} and ${openableBy(reader.viewerId)}`;
}
