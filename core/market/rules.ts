import type { Listing } from './types';

type Subject = Pick<Listing, 'sellerId' | 'state'>;

/** Why this user cannot delete the listing, or null if they can. */
export function deleteRefusal(
  { sellerId, state }: Subject,
  userId: string | undefined,
): 'forbidden' | 'sold' | null {
  if (sellerId !== userId) return 'forbidden';
  return state === 'sold' ? 'sold' : null;
}

/** Why this user cannot edit the listing or change its state, or null if they can. */
export function changeRefusal(
  listing: Subject,
  userId: string | undefined,
): 'forbidden' | 'sold' | 'wrong_state' | null {
  return deleteRefusal(listing, userId) ?? (listing.state === 'hidden' ? 'wrong_state' : null);
}
