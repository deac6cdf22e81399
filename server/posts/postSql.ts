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

const CONTENT = {
  excerpt: sql`posts.listed_content`,
  whole: sql`btrim(json_build_object('tab', posts.tab, 'attribute', posts.attribute, 'title', posts.title,
    'body', posts.body, 'shortened', false, 'images', posts.images)::text, '{}')`,
};

/** A Post as JSON text. Joining text is a good deal faster than `row_to_json`, and every piece is already JSON. */
export function postJson(reader: Reader, body: keyof typeof CONTENT): RawBuilder<string> {
  const { viewerId, now } = reader;
  const markedIn = (table: string): RawBuilder<string> =>
    sql`coalesce((select 'true' from ${sql.id(table)} where user_id = ${viewerId}::uuid and post_id = posts.id), 'false')`;
  const played = sql`posts.tab = 'review' and ${statusSql(now)} = 'finished' and exists (select from entries
    where entries.game_id = games.id and entries.user_id = posts.author_id and entries.state in ('host', 'approved') offset 0)`;
  const game = sql`case when posts.game_id is null then ',"game":null,"playedInGame":false' else (
    select concat(',"game":', coalesce(${attachedGameJson(reader)}, 'null'), ',"playedInGame":', (${played})::text)
    from games where games.id = posts.game_id) end`;
  return sql`concat('{"id":"', posts.id, '",', ${CONTENT[body]},
    ',"likeCount":', posts.like_count, ',"commentCount":', posts.comment_count,
    ',"likedByMe":', case when posts.like_count = 0 then 'false' else ${markedIn('likes')} end,
    ',"savedByMe":', ${markedIn('saved_posts')},
    ',"author":', coalesce((select mini from cards where cards.user_id = posts.author_id), 'null'),
    ${game},
    ',"hidden":', posts.hidden::text, ',"edited":', (posts.edited_at is not null)::text,
    ',"createdAt":"', ${isoTime('posts.created_at')}, '"}')`;
}

export function selectPost(reader: Reader, id: string): RawBuilder<{ post: Post }> {
  return sql`select ${postJson(reader, 'whole')}::json as post from posts
    where posts.id = ${id} and ${openableBy(reader.viewerId)}`;
}
