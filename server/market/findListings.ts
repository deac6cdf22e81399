import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id, instant } from '@core/fields';
import type { ListingSearch } from '@core/market/schemas';
import type { Listing } from '@core/market/types';
import type { Page } from '@core/paging';
import { readCursor, toPage } from '../platform/cursors';
import { isoTime, visibleTo } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';
import { firstMatches } from '../platform/textSearch';

type Paging = Pick<ListingSearch, 'cursor' | 'limit'>;
type Sql = RawBuilder<unknown>;

const position = yup.object({ createdAt: instant().required(), id: id().required() });

async function newestWhere(
  db: Db,
  conditions: Sql[],
  limit: number,
  query?: string,
): Promise<Listing[]> {
  const newestFirst = sql`order by listings.created_at desc, id desc`;
  const list = (source: Sql): Sql =>
    sql`select * from ${source} where ${sql.join(conditions, sql` and `)} ${newestFirst}`;
  const chosen = query
    ? firstMatches({ table: 'listings', query, limit, list })
    : sql`${list(sql`listings`)} limit ${limit}`;
  const { rows } = await sql<Listing>`
    select id, seller_id, (select mini from cards where user_id = seller_id) as seller, title, category,
      price_krw, condition, size, area_text, photos, description, state, ${isoTime('created_at')} as created_at
    from (${chosen}) as listings ${newestFirst}`.execute(db);
  return rows;
}

async function pageWhere(
  db: Db,
  conditions: Sql[],
  { cursor, limit }: Paging,
  query?: string,
): Promise<Page<Listing>> {
  const after = readCursor(cursor, position);
  const older = after
    ? [sql`(created_at, id) < (${new Date(after.createdAt)}, ${after.id}::uuid)`]
    : [];
  return toPage(
    await newestWhere(db, [...conditions, ...older], limit + 1, query),
    limit,
    (last) => ({ createdAt: last.createdAt, id: last.id }),
    (listing) => listing,
  );
}

export async function findListing(
  db: Db,
  viewerId: string | null,
  listingId: string,
): Promise<Listing | undefined> {
  const conditions = [
    sql`id = ${listingId}`,
    sql`(state <> 'hidden' or seller_id = ${viewerId})`,
    visibleTo(viewerId, 'listings.seller_id'),
  ];
  return (await newestWhere(db, conditions, 1))[0];
}

/** The market. Sold listings stay in it, marked, since they show what things go for. */
export function searchListings(
  db: Db,
  viewerId: string | null,
  { category, q, ...paging }: ListingSearch,
): Promise<Page<Listing>> {
  const conditions = [sql`state <> 'hidden'`, visibleTo(viewerId, 'listings.seller_id')];
  if (category) conditions.push(sql`category = ${category}`);
  return pageWhere(db, conditions, paging, q);
}

/** Hidden ones too. */
export function listingsOfSeller(db: Db, sellerId: string, paging: Paging): Promise<Page<Listing>> {
  return pageWhere(db, [sql`seller_id = ${sellerId}`], paging);
}
