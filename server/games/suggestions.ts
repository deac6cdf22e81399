/** For a search that found nothing: what each single change to it would find. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { RADII_KM, SUGGESTION_COUNT_LIMIT } from '@core/games/types';
import type { Suggestions } from '@core/games/types';
import { DAY } from '@core/time';
import { courtJson, distanceSql } from '../courts/nearCourts';
import type { Db } from '../platform/database/types';
import { listedAtCourt, searchedCourts } from './search';
import type { Filters, Search } from './search';

/** The first `perCourt` games of each searched court, to select from. */
function gamesWith(
  search: Search,
  change: Filters & { radiusKm?: number },
  perCourt: number,
): RawBuilder<unknown> {
  return sql`${searchedCourts(search, change.radiusKm)} as near cross join lateral (
    select start_at from ${listedAtCourt(search, { ...search.query, ...change })}
    order by start_at limit ${sql.lit(perCourt)}) as games`;
}

async function countWith(
  db: Db,
  search: Search,
  change: Filters & { radiusKm?: number },
): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from (
    select from ${gamesWith(search, change, SUGGESTION_COUNT_LIMIT)} limit ${sql.lit(SUGGESTION_COUNT_LIMIT)}) as counted`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}

async function widerRadius(db: Db, search: Search): Promise<Suggestions['wider']> {
  for (const radiusKm of RADII_KM.filter((radius) => radius > search.query.radiusKm)) {
    const count = await countWith(db, search, { radiusKm });
    if (count > 0) return { radiusKm, count };
  }
  return null;
}

/** The search's `to` is a midnight of the device, so the days after it are counted from there. */
async function laterDay(db: Db, search: Search): Promise<Suggestions['later']> {
  const { to } = search.query;
  if (!to) return null;
  const { rows } = await sql<{ startAt: Date | null }>`
    select min(start_at) as start_at from ${gamesWith(search, { from: to, to: undefined }, 1)}`.execute(
    db,
  );
  const startAt = rows[0]?.startAt;
  if (!startAt) return null;
  const dayEnd = startAt.getTime() + DAY - ((startAt.getTime() - Date.parse(to)) % DAY);
  const count = await countWith(db, search, { from: to, to: new Date(dayEnd).toISOString() });
  return { startAt: startAt.toISOString(), count };
}

async function nearestCourt(db: Db, search: Search): Promise<Suggestions['nearest']> {
  const { rows } = await sql<NonNullable<Suggestions['nearest']>>`
    select ${courtJson('near')} as court, near.distance_m
    from (select *, ${distanceSql(search.query, 'courts.lat', 'courts.lng')} as distance_m
      from courts order by distance_m offset 0) as near
    cross join lateral (select from ${listedAtCourt(search, {})} limit 1) as games
    order by near.distance_m limit 1`.execute(db);
  return rows[0] ?? null;
}

export async function suggestFor(db: Db, search: Search): Promise<Suggestions> {
  const { level, myLevel, includeFull } = search.query;
  const [wider, later, anyLevel, full, nearest] = await Promise.all([
    widerRadius(db, search),
    laterDay(db, search),
    level || myLevel ? countWith(db, search, { level: undefined, myLevel: false }) : 0,
    includeFull ? 0 : countWith(db, search, { includeFull: true }),
    nearestCourt(db, search),
  ]);
  return { wider, later, anyLevel, full, nearest };
}
