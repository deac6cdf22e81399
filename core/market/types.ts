import type { Mini } from '../card/types';

export const CATEGORIES = ['shoes', 'uniform', 'ball', 'equipment', 'other'] as const;
export const CONDITIONS = ['new', 'like-new', 'used'] as const;
/** The states that a seller chooses between. */
export const SALE_STATES = ['active', 'reserved', 'sold'] as const;

export type Category = (typeof CATEGORIES)[number];
export type Condition = (typeof CONDITIONS)[number];
export type SaleState = (typeof SALE_STATES)[number];
/** A moderator hides a listing, and then only its seller sees it. */
export type ListingState = SaleState | 'hidden';

export interface Listing {
  id: string;
  sellerId: string;
  seller: Mini;
  title: string;
  category: Category;
  priceKrw: number;
  condition: Condition;
  size: string | null;
  areaText: string;
  /** The first is the cover. */
  photos: string[];
  description: string;
  state: ListingState;
  createdAt: string;
}
