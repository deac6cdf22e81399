import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { changeRefusal, deleteRefusal } from '@core/market/rules';
import type { ListingEdit, ListingInput } from '@core/market/schemas';
import type { Listing } from '@core/market/types';
import { Refusal } from '@core/refusal';
import { attachUploads } from '../media/attach';
import type { Tx } from '../platform/database/types';
import { found } from '../platform/http/api';
import { searchTextOf } from '../platform/textSearch';
import { findListing } from './findListings';

const HIDDEN = {
  en: 'A moderator hid this listing, so it cannot be changed. You can still delete it.',
  ko: '운영자가 숨긴 글이라 바꿀 수 없어요. 삭제는 할 수 있어요.',
};
const NOT_THE_SELLER = {
  en: 'Only the seller can change a listing.',
  ko: '판매자만 글을 바꿀 수 있어요.',
};
const PHRASES = { wrong_state: HIDDEN, forbidden: NOT_THE_SELLER, sold: undefined };

/** The columns that follow from what was entered. An empty size is no size. */
function derivedFrom({ title, description, areaText, size }: ListingInput): {
  size: string | null;
  searchText: string;
} {
  return { size: size || null, searchText: searchTextOf(title, description, areaText, size ?? '') };
}

export async function createListing(
  tx: Tx,
  now: Date,
  sellerId: string,
  input: ListingInput,
  id: string = randomUUID(),
): Promise<Listing> {
  await attachUploads(tx, sellerId, { type: 'listing', id }, input.photos);
  await tx
    .insertInto('listings')
    .values({ ...input, ...derivedFrom(input), id, sellerId, createdAt: now })
    .execute();
  return found(await findListing(tx, sellerId, id));
}

/** The row stays locked, so that nothing changes a listing after it was marked sold. */
async function lockListing(tx: Tx, userId: string, id: string): Promise<Listing> {
  await sql`select from listings where id = ${id} and seller_id = ${userId} for update`.execute(tx);
  return found(await findListing(tx, userId, id));
}

function refuseWith(code: ReturnType<typeof changeRefusal>): void {
  if (code) throw new Refusal(code, PHRASES[code]);
}

export async function editListing(
  tx: Tx,
  userId: string,
  id: string,
  edit: ListingEdit,
): Promise<Listing> {
  const listing = await lockListing(tx, userId, id);
  refuseWith(changeRefusal(listing, userId));
  if (edit.photos) await attachUploads(tx, userId, { type: 'listing', id }, edit.photos);
  await tx
    .updateTable('listings')
    .set({ ...edit, ...derivedFrom({ ...listing, ...edit }) })
    .where('id', '=', id)
    .execute();
  return found(await findListing(tx, userId, id));
}

export async function deleteListing(tx: Tx, userId: string, id: string): Promise<void> {
  refuseWith(deleteRefusal(await lockListing(tx, userId, id), userId));
  await tx.deleteFrom('listings').where('id', '=', id).execute();
  await attachUploads(tx, userId, { type: 'listing', id }, []);
}

/** Showing it again restores the state that it had. Doing either twice changes nothing. */
export async function setListingHidden(tx: Tx, id: string, hidden: boolean): Promise<void> {
  const change = hidden
    ? sql`set state_before_hiding = state, state = 'hidden' where state <> 'hidden'`
    : sql`set state = state_before_hiding, state_before_hiding = null where state = 'hidden'`;
  await sql`update listings ${change} and id = ${id}`.execute(tx);
}
