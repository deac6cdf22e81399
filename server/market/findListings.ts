import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id, instant } from '@core/fields';
import type { ListingSearch } from '@core/market/schemas';
import type { Listing } from '@core/market/types';
import { MAX_PAGE_SIZE } from '@core/paging';
import { readCursor, sqlPageJson } from '../platform/cursors';
import { isoTime, visibleTo } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';
import { firstMatches } from '../platform/textSearch';

type Paging = Pick<ListingSearch, 'cursor' | 'limit'>;
type Sql = RawBuilder<unknown>;

const LISTING_JSON = sql`(select row_to_json(listing) from (
  select id, seller_id as "sellerId", (select mini from cards where user_id = seller_id) as seller,
    title, category, price_krw as "priceKrw", condition, size, area_text as "areaText", photos,
    description, state, ${isoTime('created_at')} as "createdAt") listing)`;

const POSITION_JSON = sql`json_build_object('createdAt', ${isoTime('created_at')}, 'id', id)`;
const positionSchema = yup.object({ createdAt: instant().required(), id: id().required() });

function pageJson(where: Sql, { cursor, limit }: Paging, query?: string): Sql {
  const after = readCursor(cursor, positionSchema);
  const older = after
    ? sql`(created_at, id) < (${new Date(after.createdAt)}, ${after.id}::uuid)`
    : sql`true`;
  const list = (source: Sql): Sql =>
    sql`select * from ${source} where ${where} and ${older} order by created_at desc, id desc`;
  // The constant bound lets the planner keep one plan for every page size.
  const rows = query
    ? firstMatches({ table: 'listings', query, limit: limit + 1, list })
    : sql`select * from (${list(sql`listings`)} limit ${sql.lit(MAX_PAGE_SIZE + 1)}) bounded limit ${limit + 1}`;
  return sql`select ${sqlPageJson(LISTING_JSON, POSITION_JSON, limit)}
    from (select *, row_number() over () as place from (${rows}) listed) listings`;
}

export async function findListing(
  db: Db,
  viewerId: string | null,
  listingId: string,
): Promise<Listing | undefined> {
  const { rows } = await sql<{ listing: Listing }>`select ${LISTING_JSON} as listing from listings
    where id = ${listingId} and (state <> 'hidden' or seller_id = ${viewerId})
      and ${visibleTo(viewerId, 'listings.seller_id')}`.execute(db);
  return rows[0]?.listing;
}

/** A page of the market. Sold listings stay in it, marked, since they show what things go for. */
export function marketJson(
  viewerId: string | null,
  { category, q, ...paging }: ListingSearch,
): Sql {
  const inCategory = category ? sql`category = ${category}` : sql`true`;
  const where = sql`state <> 'hidden' and ${inCategory} and ${visibleTo(viewerId, 'listings.seller_id')}`;
  return pageJson(where, paging, q);
}

/** A page of a seller's own listings, hidden ones too. */
export function ownListingsJson(sellerId: string, paging: Paging): Sql {
  return pageJson(sql`seller_id = ${sellerId}`, paging);
}
