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

type Paging = Pick<ListingSearch, 'cursor' | 'limit'>;
type Condition = RawBuilder<unknown>;

const position = yup.object({ createdAt: instant().required(), id: id().required() });

async function newestWhere(db: Db, conditions: Condition[], limit: number): Promise<Listing[]> {
  const { rows } = await sql<Listing>`
    select id, seller_id, (select mini from cards where user_id = seller_id) as seller, title, category,
      price_krw, condition, size, area_text, photos, description, state, ${isoTime('created_at')} as created_at
    from listings where ${sql.join(conditions, sql` and `)}
    order by listings.created_at desc, id desc limit ${limit}`.execute(db);
  return rows;
}

async function pageWhere(
  db: Db,
  conditions: Condition[],
  { cursor, limit }: Paging,
): Promise<Page<Listing>> {
  const after = readCursor(cursor, position);
  const later = after
    ? [sql`(created_at, id) < (${new Date(after.createdAt)}, ${after.id}::uuid)`]
    : [];
  return toPage(
    await newestWhere(db, [...conditions, ...later], limit + 1),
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
  { category, ...paging }: ListingSearch,
): Promise<Page<Listing>> {
  const conditions = [sql`state <> 'hidden'`, visibleTo(viewerId, 'listings.seller_id')];
  if (category) conditions.push(sql`category = ${category}`);
  return pageWhere(db, conditions, paging);
}

/** Hidden ones too. */
export function listingsOfSeller(db: Db, sellerId: string, paging: Paging): Promise<Page<Listing>> {
  return pageWhere(db, [sql`seller_id = ${sellerId}`], paging);
}
