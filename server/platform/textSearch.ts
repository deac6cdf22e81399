/**
 * Substring search that suits Korean, where a word is often two syllables with a particle attached.
 * A searched table has a `search_text` column, written with `searchTextOf` and indexed by `text_grams`.
 */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { searchTermsOf } from '@core/search';
import { foldText } from '@core/text';

/** Two matches in the sample suggest one row in 200, and then the deeper read fills a page of 20. */
const SAMPLE = { rows: 400, matches: 2 };
const ROWS_READ_IN_ORDER = 4000;

export function searchTextOf(...parts: string[]): string {
  return foldText(parts.join('\n'));
}

interface Search {
  table: string;
  query: string;
  limit: number;
  /** The list without the search: a SELECT from `source` with its ORDER BY, no LIMIT, and `search_text` among its columns. */
  list(source: RawBuilder<unknown>, fromIndex: boolean): RawBuilder<unknown>;
}

/**
 * A SELECT of the first rows of `list` that match. The index is slow for a common word, since it
 * finds every match, and reading in order is slow for a rare one. So a word that shows near the top of
 * the list is read in order, and the index is asked if it does not, or if that did not fill the page.
 */
export function firstMatches({ table, query, limit, list }: Search): RawBuilder<unknown> {
  const terms = searchTermsOf(query);
  const patterns = terms.map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  const matches = sql`search_text like all(${patterns}::text[])`;
  const name = sql.id(table);
  // Here and below, "offset 0" keeps the planner from trading this index for the list's own.
  const indexed = sql`(select * from ${name}
    where text_grams(search_text) @> (select text_grams(${terms.join(' ')})) and ${matches} offset 0) as ${name}`;
  const matchesInTop = (rows: number): RawBuilder<unknown> =>
    sql`select * from (${list(name, false)} limit ${sql.lit(rows)}) top where ${matches}`;
  const isCommon = sql`exists (${matchesInTop(SAMPLE.rows)} offset ${sql.lit(SAMPLE.matches - 1)})`;
  return sql`with near as materialized (${matchesInTop(ROWS_READ_IN_ORDER)} and ${isCommon} limit ${limit})
    select * from near where (select count(*) from near) = ${limit}
    union all
    (select * from (${list(indexed, true)} offset 0) far where (select count(*) from near) < ${limit} limit ${limit})`;
}
