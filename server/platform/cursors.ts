/** Keyset cursors: opaque to callers, and checked like any other input when they come back. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Schema } from 'yup';
import type { Page } from '@core/paging';
import { Refusal } from '@core/refusal';
import { checkInput } from '@core/validation';

export function badCursor(): Refusal {
  return Refusal.ofFields({
    cursor: {
      en: 'This cursor is not one of ours. Start from the first page.',
      ko: '올바른 커서가 아니에요. 첫 페이지부터 다시 불러와 주세요.',
    },
  });
}

export function readCursor<Position>(
  cursor: string | undefined,
  schema: Schema<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  let parsed: unknown;
  try {
    parsed = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw badCursor();
  }
  const checked = checkInput(schema, parsed);
  if (checked.fields) throw badCursor();
  return checked.value;
}

/** `rows` were fetched with `limit + 1`: the extra one only shows that there is a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => object,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(itemOf),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}

/** `toPage` as a SQL aggregate that gives JSON text, over rows numbered from 1 in a column `place`. */
export function sqlPageJson(
  item: RawBuilder<unknown>,
  position: RawBuilder<unknown>,
  limit: number,
): RawBuilder<string> {
  const last = sql`${limit}::int`;
  return sql`'{"items":[' || coalesce(string_agg(${item}::text, ',' order by place) filter (where place <= ${last}), '')
    || '],"nextCursor":' || case when count(*) <= ${last} then 'null' else
      '"' || translate(encode(convert_to(min(${position}::text) filter (where place = ${last}), 'utf8'), 'base64'), E'+/=\\n', '-_') || '"'
    end || '}'`;
}
