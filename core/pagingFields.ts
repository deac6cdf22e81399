import { exactText, wholeNumber } from './fields';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './paging';

/** Spread into the query schema of every list. Apart from `paging.ts`, which Home loads without yup. */
export const pagingFields = {
  cursor: exactText().max(300),
  limit: wholeNumber(1, MAX_PAGE_SIZE)
    .transform((value: unknown) =>
      typeof value === 'number' ? Math.min(value, MAX_PAGE_SIZE) : value,
    )
    .default(DEFAULT_PAGE_SIZE),
};
