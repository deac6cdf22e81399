import { sql } from 'kysely';
import * as yup from 'yup';
import type { CourtSearch } from '@core/courts/schemas';
import { searchWords } from '@core/courts/search';
import type { FoundCourt } from '@core/courts/types';
import { id, wholeNumber } from '@core/fields';
import type { Page } from '@core/paging';
import { readCursor, toPage } from '../platform/cursors';
import type { Db } from '../platform/database/types';
import { courtsWithin, distanceSql } from './nearCourts';

const HALF_THE_EARTH_M = 20_100_000;
const USUAL_REACH_KM = 10;
const position = yup.object({
  id: id().required(),
  distanceM: wholeNumber(0, HALF_THE_EARTH_M).default(0),
});

async function pageOfCourts(db: Db, search: CourtSearch): Promise<Page<FoundCourt>> {
  const { q = '', lat, lng, radiusKm, limit } = search;
  const after = readCursor(search.cursor, position);
  const point = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const patterns = searchWords(q).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

  let source = sql`courts`;
  if (point && radiusKm) source = courtsWithin(point, radiusKm * 1000);
  else if (point)
    source = sql`(select *, ${distanceSql(point, 'lat', 'lng')} as distance_m from courts)`;

  // A name can be longer than a cursor, so the cursor names its court instead.
  const rank = point ? sql`distance_m` : sql`left(name_key, 100)`;
  const lastRank = point
    ? sql`${after?.distanceM}::int`
    : sql`(select ${rank} from courts where id = ${after?.id})`;

  const { rows } = await sql<FoundCourt>`
    select id, name, lat, lng, address_text, indoor ${point ? sql`, distance_m` : sql``}
    from ${source} as court
    where name_key like all (${patterns}::text[])
      ${after ? sql`and (${rank}, id) > (${lastRank}, ${after.id}::uuid)` : sql``}
    order by ${rank}, id limit ${limit + 1}`.execute(db);
  return toPage(
    rows,
    limit,
    (court) => ({ id: court.id, distanceM: court.distanceM }),
    (court) => court,
  );
}

export async function findCourts(db: Db, search: CourtSearch): Promise<Page<FoundCourt>> {
  if (search.lat !== undefined && !search.radiusKm && !search.q) {
    // A circle that overfills the page holds the nearest courts, and spares measuring all the others.
    const close = await pageOfCourts(db, { ...search, radiusKm: USUAL_REACH_KM });
    if (close.nextCursor) return close;
  }
  return pageOfCourts(db, search);
}
