import { exactText, wholeNumber } from './fields';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into the query schema of every list. */
export const pagingFields = {
  cursor: exactText().max(300),
  limit: wholeNumber(1, MAX_PAGE_SIZE)
    .transform((value: unknown) =>
      typeof value === 'number' ? Math.min(value, MAX_PAGE_SIZE) : value,
    )
    .default(DEFAULT_PAGE_SIZE),
};
