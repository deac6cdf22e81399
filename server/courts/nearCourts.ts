/** Radius search: geohash cells narrow the courts down on an index, and true distance decides. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import ngeohash from 'ngeohash';
import { EARTH_RADIUS_M, reachOf } from '@core/courts/distance';
import { MAX_COURT_LATITUDE } from '@core/courts/schemas';
import type { Point } from '@core/courts/types';

/** Cells of about 4 × 5 km. The index in the migration is on this many characters. */
const CELL_LENGTH = 5;

function longitudeSpans(west: number, east: number): [west: number, east: number][] {
  if (west < -180) return [...longitudeSpans(west + 360, 180), [-180, east]];
  if (east > 180) return [...longitudeSpans(-180, east - 360), [west, 180]];
  return [[west, east]];
}

/** Every cell that the circle's bounding box touches. A cell and its eight neighbours would not do. */
export function cellsCovering(centre: Point, radiusM: number): string[] {
  // Distances are rounded to the metre, so one just outside can count as inside.
  const reach = reachOf(centre, radiusM + 1);
  const south = Math.max(centre.lat - reach.lat, -MAX_COURT_LATITUDE);
  const north = Math.min(centre.lat + reach.lat, MAX_COURT_LATITUDE);
  if (south > north) return [];
  return longitudeSpans(centre.lng - reach.lng, centre.lng + reach.lng).flatMap(([west, east]) =>
    ngeohash.bboxes(south, west, north, east, CELL_LENGTH),
  );
}

/** Whole metres from `point` to the place in two columns, as `distanceM` gives them. */
export function distanceSql(
  point: Point,
  latColumn: string,
  lngColumn: string,
): RawBuilder<number> {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  return sql<number>`round(${sql.lit(2 * EARTH_RADIUS_M)} * asin(sqrt(least(1,
    sin(radians(${lat} - ${point.lat}::float8) / 2) ^ 2 +
    cos(radians(${point.lat}::float8)) * cos(radians(${lat})) * sin(radians(${lng} - ${point.lng}::float8) / 2) ^ 2))))::int`;
}

/** A subquery of the courts in a circle: all their columns, and `distance_m`. */
export function courtsWithin(centre: Point, radiusM: number): RawBuilder<unknown> {
  // `offset 0` stops the planner from copying the formula into each use of the distance.
  return sql`(select * from (
    select courts.*, ${distanceSql(centre, 'courts.lat', 'courts.lng')} as distance_m from courts
    where left(geohash, ${sql.lit(CELL_LENGTH)}) = any(${cellsCovering(centre, radiusM)}::text[]) offset 0
  ) as covered where distance_m <= ${Math.round(radiusM)}::int)`;
}

/** A Court, for JSON that is built in SQL. */
export function courtJson(alias: string): RawBuilder<unknown> {
  const court = sql.table(alias);
  return sql`json_build_object('id', ${court}.id, 'name', ${court}.name, 'lat', ${court}.lat, 'lng', ${court}.lng,
    'addressText', ${court}.address_text, 'indoor', ${court}.indoor)`;
}
