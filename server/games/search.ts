/** Games near a point, nearest first and then soonest. Courts are put in order, and their games read until the page is full. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id, instant, wholeNumber } from '@core/fields';
import type { SearchQuery } from '@core/games/schemas';
import { JOIN_CUT_OFF } from '@core/games/timing';
import { courtsWithin } from '../courts/nearCourts';
import { readCursor } from '../platform/cursors';
import { isoTime, visibleTo } from '../platform/database/fragments';
import { gameRowJson, STORED_AS_LIVE } from './gameSql';

export type Filters = Pick<SearchQuery, 'level' | 'myLevel' | 'from' | 'to' | 'includeFull'>;

export interface Search {
  viewerId: string | null;
  now: Date;
  query: SearchQuery;
}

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

/** A subquery of the searched courts, nearest first. */
export function searchedCourts({ query }: Search, radiusKm = query.radiusKm): RawBuilder<unknown> {
  const oneCourt = query.courtId ? sql`where id = ${query.courtId}` : sql``;
  return sql`(select id, distance_m from ${courtsWithin(query, radiusKm * 1000)} as within ${oneCourt} order by distance_m offset 0)`;
}

/** A SELECT of the page as JSON. */
export function searchPageJson(search: Search): RawBuilder<unknown> {
  const { viewerId, now, query } = search;
  const after = readCursor(query.cursor, positionSchema);
  const pastCursor = after
    ? sql`and near.distance_m >= ${after.distanceM}::int
        and (near.distance_m, games.start_at, games.id) > (${after.distanceM}::int, ${new Date(after.startAt)}::timestamptz, ${after.id}::uuid)`
    : sql``;
  const limit = sql`${query.limit}::int`;
  const position = sql`json_build_object('distanceM', distance_m, 'startAt', ${isoTime('games.start_at')}, 'id', games.id)`;

  return sql`
    select '{"items":[' || coalesce(string_agg(
        ${gameRowJson(viewerId, now, sql`distance_m as "distanceM"`)}::text, ',' order by place) filter (where place <= ${limit}), '')
      || '],"nextCursor":' || case when count(*) <= ${limit} then 'null' else
        '"' || translate(encode(convert_to(min(${position}::text) filter (where place = ${limit}), 'utf8'), 'base64'), E'+/=\\n', '-_') || '"'
      end || '}'
    from (
      select *, row_number() over () as place from (
        select games.*, near.distance_m from ${searchedCourts(search)} as near
        cross join lateral (
          select * from ${listedAtCourt(search, query)} ${pastCursor}
          order by start_at, id limit ${limit} + 1) as games
        order by near.distance_m, games.start_at, games.id limit ${limit} + 1) as page) as games`;
}
