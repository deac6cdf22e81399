/** SQL that every area shares. */
import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';

/**
 * Whether a viewer may see what the user in `ownerColumn` made: not if that user is deleted,
 * hidden by a moderator, or blocked by the viewer.
 */
export function visibleTo(viewerId: string | null, ownerColumn: string): RawBuilder<boolean> {
  const owner = sql.ref(ownerColumn);
  return sql<boolean>`(${owner} not in (
    select id from users where (hidden or status = 'deleted') and id is distinct from ${viewerId}::uuid
    union all select blocked_id from blocks where blocker_id = ${viewerId}::uuid))`;
}

/** A time as JavaScript's `toISOString` writes it, for JSON that is built in SQL. */
export function isoTime(column: string): RawBuilder<string> {
  return sql<string>`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Whether either user has blocked the other. Each is an id, or SQL that gives one. */
export function blockedEitherWay(
  one: string | Expression<unknown>,
  other: string | Expression<unknown>,
): RawBuilder<boolean> {
  return sql<boolean>`exists (select from blocks
    where (blocker_id = ${one} and blocked_id = ${other}) or (blocker_id = ${other} and blocked_id = ${one}))`;
}

/** `visibleTo`, for a statement whose viewer is a column too: it looks each row up, and builds no set. */
export function visibleToColumn(viewerColumn: string, ownerColumn: string): RawBuilder<boolean> {
  const [viewer, owner] = [sql.ref(viewerColumn), sql.ref(ownerColumn)];
  return sql<boolean>`(not exists (select from users concealed
      where concealed.id = ${owner} and (concealed.hidden or concealed.status = 'deleted') and concealed.id <> ${viewer})
    and not exists (select from blocks where blocker_id = ${viewer} and blocked_id = ${owner}))`;
}

/**
 * Objects as a table of these typed columns, with each one's index as `place`. The subqueries hide
 * the arrays' length from the planner, which would otherwise plan the statement anew on every call.
 */
export function rowsOf<Item>(
  items: Item[],
  types: Partial<Record<keyof Item & string, 'uuid' | 'int' | 'text'>>,
): RawBuilder<unknown> {
  const names = Object.keys(types) as (keyof Item & string)[];
  const arrays = names.map(
    (name) =>
      sql`(select ${items.map((item) => item[name] ?? null)}::${sql.raw(`${types[name]}[]`)})`,
  );
  const columns = sql.join(names.map((name) => sql.ref(name)));
  return sql`(select ${columns}, ordinal - 1 as place
    from unnest(${sql.join(arrays)}) with ordinality given (${columns}, ordinal))`;
}
