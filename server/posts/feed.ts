/** Lists of posts, each page built whole by one statement. */
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id as idField, instant, wholeNumber } from '@core/fields';
import { MAX_PAGE_SIZE } from '@core/paging';
import { RANKING_PINNED_FOR } from '@core/posts/rules';
import type { PostSearch } from '@core/posts/schemas';
import { Refusal } from '@core/refusal';
import { readCursor, sqlPageJson } from '../platform/cursors';
import { isoTime } from '../platform/database/fragments';
import { compiledJsonSender, sendJsonFromSql } from '../platform/http/jsonFromSql';
import type { Site } from '../platform/site';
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
const timePosition = yup.object({ at: instant().required(), id: idField().required() });
const rankPosition = yup.object({
  score: wholeKey,
  id: idField().required(),
  version: wholeKey,
  pinnedAt: wholeKey,
});

const RANKING_EXPIRED = {
  en: 'Popular keeps one ranking for an hour. Start from the first page.',
  ko: '인기 순위는 한 시간 동안만 유지돼요. 첫 페이지부터 다시 불러와 주세요.',
};

/** The index of all tabs depends on this wording. */
const IN_ANY_TAB = sql`posts.tab in ('review', 'tip', 'free')`;

const allOf = (conditions: (Sql | false | undefined | '')[]): Sql =>
  sql.join(conditions.filter(Boolean), sql` and `);

/** All that a page's statement depends on. Each is only passed into SQL, or asked whether it is there. */
interface PageValues
  extends Reader, Pick<PostSearch, 'tab' | 'attribute' | 'authorId' | 'courtId' | 'limit'> {
  /** The last post of the page before, with its time or its score. */
  id?: string;
  at?: Date;
  score?: number;
  version?: number;
  /** Popular only: when its first page was read. */
  pinnedAt?: number;
}

type Place = Pick<PageValues, 'id' | 'at' | 'score' | 'version' | 'pinnedAt'>;

function placeInTime(cursor: string | undefined): Place {
  const after = readCursor(cursor, timePosition);
  return after ? { id: after.id, at: new Date(after.at) } : {};
}

function placeInRanking(cursor: string | undefined, now: Date): Place {
  const place = readCursor(cursor, rankPosition) ?? { pinnedAt: now.getTime() };
  if (now.getTime() - place.pinnedAt > RANKING_PINNED_FOR)
    throw Refusal.ofFields({ cursor: RANKING_EXPIRED });
  return place;
}

function byTime(time: Sql, tieBreak: Sql, join: Sql, where: Sql, { at, id }: Place): Order {
  const older = id && sql`(${time}, ${tieBreak}) < (${at}, ${id}::uuid)`;
  return {
    list: (source) => sql`select posts.*, ${time} as sort_key from ${source} ${join}
      where ${allOf([where, older])} order by ${time} desc, ${tieBreak} desc`,
    position: sql`json_build_object('at', ${isoTime('posts.sort_key')}, 'id', posts.id)`,
  };
}

function byRank(where: Sql, values: PageValues): Order {
  const { id, score, pinnedAt, authorId, courtId } = values;
  const version = id ? sql`${values.version}::bigint` : currentVersionSql;
  const inRanking = id
    ? sql`ranks.since_version <= ${version} and (ranks.until_version is null or ranks.until_version > ${version})
        and (ranks.score, ranks.post_id) < (${score}::bigint, ${id}::uuid)`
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
      'version', ${version}, 'pinnedAt', ${pinnedAt}::bigint)`,
  };
}

/** A search answers with whole bodies, so that the app can show where each one matched. */
function pageJson(values: PageValues, { list, position }: Order, query?: string): Sql {
  const { limit } = values;
  // With a constant bound the planner keeps one plan, where a parameter alone has it plan every call.
  const rows = query
    ? firstMatches({ table: 'posts', query, limit: limit + 1, list })
    : sql`select * from (${list(sql`posts`, false)} limit ${sql.lit(MAX_PAGE_SIZE + 1)}) bounded limit ${limit}::int + 1`;
  return sql`select ${sqlPageJson(postJson(values, query ? 'whole' : 'excerpt'), position, limit)}
    from (select *, row_number() over () as place from (${rows}) listed) posts`;
}

function feedJson(values: PageValues, query?: string): Sql {
  const { viewerId, tab, attribute, authorId, courtId } = values;
  const popular = values.pinnedAt !== undefined;
  // Popular narrows by the ranking's own copy of these, which its indexes hold.
  const tagged = sql.id(popular ? 'ranks' : 'posts');
  const where = allOf([
    openableBy(viewerId),
    authorId ? sql`posts.author_id = ${authorId}` : sql`not posts.hidden`,
    tab ? sql`${tagged}.tab = ${tab}` : IN_ANY_TAB,
    attribute && sql`${tagged}.attribute = ${attribute}`,
    courtId && sql`posts.court_id = ${courtId}`,
  ]);
  const order = popular
    ? byRank(where, values)
    : byTime(sql`posts.created_at`, sql`posts.id`, sql``, where, values);
  return pageJson(values, order, query);
}

const sendPlainFeed = compiledJsonSender<PageValues>(feedJson);

export function sendFeed(site: Site, reply: FastifyReply, search: PostSearch): Promise<string> {
  const { sort, cursor, q, tab, attribute, authorId, courtId, limit } = search;
  const [{ viewerId }, now] = [reply.request, site.now()];
  const place = sort === 'popular' ? placeInRanking(cursor, now) : placeInTime(cursor);
  const values = { viewerId, now, tab, attribute, authorId, courtId, limit, ...place };
  return q ? sendJsonFromSql(site, reply, feedJson(values, q)) : sendPlainFeed(site, reply, values);
}

/** The last one saved comes first. */
export function savedPostsJson(
  reader: Reader,
  { cursor, limit }: Pick<PostSearch, 'cursor' | 'limit'>,
): Sql {
  const join = sql`join saved_posts saved on saved.post_id = posts.id and saved.user_id = ${reader.viewerId}`;
  const where = openableBy(reader.viewerId);
  return pageJson(
    { ...reader, limit },
    byTime(sql`saved.saved_at`, sql`saved.post_id`, join, where, placeInTime(cursor)),
  );
}
