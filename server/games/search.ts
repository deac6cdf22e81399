/** Games near a point, nearest first and then soonest. Courts are put in order, and their games read until the page is full. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id, instant, wholeNumber } from '@core/fields';
import type { SearchQuery } from '@core/games/schemas';
import { JOIN_CUT_OFF } from '@core/games/timing';
import { courtsWithin } from '../courts/nearCourts';
import { readCursor, sqlPageJson } from '../platform/cursors';
import { isoTime, visibleTo } from '../platform/database/fragments';
import { courtJsonById, FIXED_ROW_COLUMNS, STORED_AS_LIVE } from './gameSql';

export type Filters = Pick<SearchQuery, 'level' | 'myLevel' | 'from' | 'to' | 'includeFull'>;

export interface Search {
  viewerId: string | null;
  now: Date;
  query: SearchQuery;
}

/** Where courts are many, this circle fills the page, and the rest of the radius is never read. */
const INNER_RING_M = 1000;

const positionSchema = yup.object({
  distanceM: wholeNumber(0, 10_000).required(),
  startAt: instant().required(),
  id: id().required(),
});

/** The games at the court named `near` that the map lists: still open to joins, and passing the filters. */
export function listedAtCourt({ viewerId, now }: Search, filters: Filters): RawBuilder<unknown> {
  const { level, myLevel, from, to, includeFull } = filters;
  // Times are whole milliseconds, so the first start that is still open is one after the cut-off.
  const earliest = Math.max(now.getTime() + JOIN_CUT_OFF + 1, from ? Date.parse(from) : 0);
  const conditions = [
    sql`games.court_id = near.id`,
    includeFull ? STORED_AS_LIVE : sql`games.status = 'open'`,
    sql`games.start_at >= ${new Date(earliest)}`,
    sql`games.start_at < ${to ? new Date(to) : 'infinity'}`,
    visibleTo(viewerId, 'games.host_id'),
  ];
  if (level) conditions.push(sql`games.level = ${level}`);
  if (myLevel) {
    conditions.push(
      sql`games.level = coalesce((select level from cards where user_id = ${viewerId}::uuid), games.level)`,
    );
  }
  return sql`games where ${sql.join(conditions, sql` and `)}`;
}

function nearestFirst({ query }: Search, courts: RawBuilder<unknown>): RawBuilder<unknown> {
  const oneCourt = query.courtId ? sql`where id = ${query.courtId}` : sql``;
  return sql`(select id, distance_m from ${courts} as within ${oneCourt} order by distance_m offset 0)`;
}

/** A subquery of the searched courts, nearest first. */
export function searchedCourts(
  search: Search,
  radiusKm = search.query.radiusKm,
): RawBuilder<unknown> {
  return nearestFirst(search, courtsWithin(search.query, radiusKm * 1000));
}

/** The searched courts in the inner ring or, if `ring.is_outer`, those beyond it. */
function courtsInRing(search: Search): RawBuilder<unknown> {
  const { query } = search;
  return nearestFirst(
    search,
    sql`(select id, distance_m from ${courtsWithin(query, INNER_RING_M)} as courts where not ring.is_outer
      union all
      select id, distance_m from ${courtsWithin(query, query.radiusKm * 1000)} as courts
      where ring.is_outer and distance_m > ${sql.lit(INNER_RING_M)})`,
  );
}

/**
 * A listed game's GameRow. It has not started and its host is visible, so unlike `gameRowJson`
 * this need not ask; and its court's JSON is built once for all the games there.
 */
function listedRowJson(viewerId: string | null): RawBuilder<unknown> {
  return sql`(select row_to_json(game_row) from (select ${FIXED_ROW_COLUMNS}, games.status, games.court,
    (select mini from cards where user_id = games.host_id) as host,
    (select state from entries where game_id = games.id and user_id = ${viewerId}::uuid) as "myState",
    games.distance_m as "distanceM") as game_row)`;
}

const POSITION = sql`json_build_object('distanceM', games.distance_m, 'startAt', ${isoTime('games.start_at')}, 'id', games.id)`;

/** A SELECT of the page as JSON. A lateral join runs ring by ring, and stops once the page is full. */
export function searchPageJson(search: Search): RawBuilder<unknown> {
  const { viewerId, query } = search;
  const after = readCursor(query.cursor, positionSchema);
  const pastCursor = after
    ? sql`and near.distance_m >= ${after.distanceM}::int
        and (near.distance_m, games.start_at, games.id) > (${after.distanceM}::int, ${new Date(after.startAt)}::timestamptz, ${after.id}::uuid)`
    : sql``;
  const limit = sql`${query.limit}::int`;

  return sql`
    select ${sqlPageJson(listedRowJson(viewerId), POSITION, query.limit)}
    from (
      select *, row_number() over () as place from (select in_ring.* from (values (false), (true)) as ring (is_outer)
      cross join lateral (
        select games.*, near.distance_m from ${courtsInRing(search)} as near
        cross join lateral (
          select *, ${courtJsonById('near.id')} as court from ${listedAtCourt(search, query)} ${pastCursor}
          order by start_at, id limit ${limit} + 1) as games
        order by near.distance_m, games.start_at, games.id limit ${limit} + 1) as in_ring
      limit ${limit} + 1) as page) as games`;
}
