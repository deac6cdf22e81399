import * as yup from 'yup';
import { choice, text, wholeNumber } from '../fields';
import { photoList } from '../media/schemas';
import { pagingFields } from '../pagingFields';
import { MAX_SEARCH_LENGTH } from '../search';
import { MAX_PRICE_KRW } from './price';
import { CATEGORIES, CONDITIONS, SALE_STATES } from './types';

export const LISTING_LIMITS = { title: 60, size: 30, areaText: 60, description: 5000, photos: 6 };

export const listingSchema = yup.object({
  title: text(2, LISTING_LIMITS.title).required(),
  category: choice(CATEGORIES).required({ en: 'Pick a category.', ko: '종류를 골라 주세요.' }),
  priceKrw: wholeNumber(0, MAX_PRICE_KRW).required(),
  condition: choice(CONDITIONS).required({ en: 'Pick a condition.', ko: '상태를 골라 주세요.' }),
  size: text(1, LISTING_LIMITS.size).nullable(),
  areaText: text(1, LISTING_LIMITS.areaText).required(),
  photos: photoList(1, LISTING_LIMITS.photos).required(),
  description: text(1, LISTING_LIMITS.description).defined(),
});
export type ListingInput = yup.InferType<typeof listingSchema>;

/** What is left out stays, and what must be filled in cannot be emptied. */
export const listingEditSchema = listingSchema.partial().shape({ state: choice(SALE_STATES) });
export type ListingEdit = yup.InferType<typeof listingEditSchema>;

export const listingSearchSchema = yup.object({
  ...pagingFields,
  category: choice(CATEGORIES),
  q: text(1, MAX_SEARCH_LENGTH),
});
export type ListingSearch = yup.InferType<typeof listingSearchSchema>;
