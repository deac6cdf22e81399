/** Lists of posts, each page built whole by one statement. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id, instant, wholeNumber } from '@core/fields';
import { MAX_PAGE_SIZE } from '@core/paging';
import { RANKING_PINNED_FOR } from '@core/posts/rules';
import type { PostSearch } from '@core/posts/schemas';
import { Refusal } from '@core/refusal';
import { readCursor, sqlPageJson } from '../platform/cursors';
import { isoTime } from '../platform/database/fragments';
import { firstMatches } from '../platform/textSearch';
import { openableBy, postJson } from './postSql';
import type { Reader } from './postSql';
import { currentVersionSql } from './ranking';

type Sql = RawBuilder<unknown>;

interface Order {
  /** The posts of `source` that come after the cursor, in order, each with its `sort_key`. */
  list(source: Sql, narrowed: boolean): Sql;
  /** The cursor's content, for the row named `posts`. */
  position: Sql;
}

const wholeKey = wholeNumber(0, Number.MAX_SAFE_INTEGER).required();
const timePosition = yup.object({ at: instant().required(), id: id().required() });
const rankPosition = yup.object({
  score: wholeKey,
  id: id().required(),
  version: wholeKey,
  pinnedAt: wholeKey,
});

const RANKING_EXPIRED = {
  en: 'Popular keeps one ranking for an hour. Start from the first page.',
  ko: '인기 순위는 한 시간 동안만 유지돼요. 첫 페이지부터 다시 불러와 주세요.',
};

const allOf = (conditions: (Sql | false | undefined | '')[]): Sql =>
  sql.join(conditions.filter(Boolean), sql` and `);

function byTime(time: Sql, tieBreak: Sql, join: Sql, where: Sql, cursor?: string): Order {
  const after = readCursor(cursor, timePosition);
  const older = after && sql`(${time}, ${tieBreak}) < (${new Date(after.at)}, ${after.id}::uuid)`;
  return {
    list: (source) => sql`select posts.*, ${time} as sort_key from ${source} ${join}
      where ${allOf([where, older])} order by ${time} desc, ${tieBreak} desc`,
    position: sql`json_build_object('at', ${isoTime('posts.sort_key')}, 'id', posts.id)`,
  };
}

function byRank(now: Date, where: Sql, { cursor, authorId, courtId }: PostSearch): Order {
  const after = readCursor(cursor, rankPosition);
  if (after && now.getTime() - after.pinnedAt > RANKING_PINNED_FOR)
    throw Refusal.ofFields({ cursor: RANKING_EXPIRED });
  const version = after ? sql`${after.version}::bigint` : currentVersionSql;
  const inRanking = after
    ? sql`ranks.since_version <= ${version} and (ranks.until_version is null or ranks.until_version > ${version})
        and (ranks.score, ranks.post_id) < (${after.score}::bigint, ${after.id}::uuid)`
    : sql`ranks.until_version is null`;
  // A few posts are ranked by looking each up. Otherwise the ranking leads, and is read only as far as needed.
  const ranked = (source: Sql, narrowed: boolean): Sql =>
    narrowed || authorId || courtId
      ? sql`${source} join post_ranks ranks on ranks.post_id = posts.id`
      : sql`post_ranks ranks, lateral (select * from ${source} where id = ranks.post_id offset 0) posts`;
  return {
    list: (
      source,
      narrowed,
    ) => sql`select posts.*, ranks.score as sort_key from ${ranked(source, narrowed)}
      where ${where} and ${inRanking} order by ranks.score desc, ranks.post_id desc`,
    position: sql`json_build_object('score', posts.sort_key, 'id', posts.id,
      'version', ${version}, 'pinnedAt', ${after?.pinnedAt ?? now.getTime()}::bigint)`,
  };
}

/** A search answers with whole bodies, so that the app can show where each one matched. */
function pageJson(reader: Reader, { list, position }: Order, limit: number, query?: string): Sql {
  // With a constant bound the planner keeps one plan, where a parameter alone has it plan every call.
  const rows = query
    ? firstMatches({ table: 'posts', query, limit: limit + 1, list })
    : sql`select * from (${list(sql`posts`, false)} limit ${sql.lit(MAX_PAGE_SIZE + 1)}) bounded limit ${limit + 1}`;
  return sql`select ${sqlPageJson(postJson(reader, query ? 'whole' : 'excerpt'), position, limit)}
    from (select *, row_number() over () as place from (${rows}) listed) posts`;
}

export function feedJson(reader: Reader, search: PostSearch): Sql {
  const { sort, tab, attribute, authorId, courtId, q, cursor, limit } = search;
  // Popular narrows by the ranking's own copy of these, which its indexes hold.
  const tagged = sql.id(sort === 'popular' ? 'ranks' : 'posts');
  const where = allOf([
    openableBy(reader.viewerId),
    authorId ? sql`posts.author_id = ${authorId}` : sql`not posts.hidden`,
    tab && sql`${tagged}.tab = ${tab}`,
    attribute && sql`${tagged}.attribute = ${attribute}`,
    courtId && sql`posts.court_id = ${courtId}`,
  ]);
  const order =
    sort === 'popular'
      ? byRank(reader.now, where, search)
      : byTime(sql`posts.created_at`, sql`posts.id`, sql``, where, cursor);
  return pageJson(reader, order, limit, q);
}

/** The last one saved comes first. */
export function savedPostsJson(
  reader: Reader,
  { cursor, limit }: Pick<PostSearch, 'cursor' | 'limit'>,
): Sql {
  const join = sql`join saved_posts saved on saved.post_id = posts.id and saved.user_id = ${reader.viewerId}`;
  const order = byTime(
    sql`saved.saved_at`,
    sql`saved.post_id`,
    join,
    openableBy(reader.viewerId),
    cursor,
  );
  return pageJson(reader, order, limit);
}
