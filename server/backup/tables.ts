/** Copies rows out of and into whatever tables the migrations made, on either engine. */
import { sql } from 'kysely';
import { OperatorError } from '../platform/config';
import type { Tx } from '../platform/database/types';
import type { ArchiveEntry } from './archive';

const ROWS_PER_BATCH = 1000;

export interface StoredTable {
  name: string;
  /** Quoted and joined, without those that the database computes. */
  columns: string;
}

/** Unlogged tables hold only what may be lost, and are left out. */
export async function storedTables(tx: Tx): Promise<StoredTable[]> {
  const { rows } = await sql<StoredTable>`
    select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname <> 'migrations' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(tx);
  return rows;
}

export async function* dumpRows(
  tx: Tx,
  { name, columns }: StoredTable,
): AsyncGenerator<ArchiveEntry & { type: 'rows' }> {
  await sql`declare dump no scroll cursor for select row_to_json(kept)::text as json from (select ${sql.raw(columns)} from ${sql.id(name)}) kept`.execute(
    tx,
  );
  for (;;) {
    const { rows } = await sql<{
      json: string;
    }>`fetch ${sql.lit(ROWS_PER_BATCH)} from dump`.execute(tx);
    if (rows.length === 0) break;
    yield {
      type: 'rows',
      table: name,
      count: rows.length,
      rows: `[${rows.map(({ json }) => json).join()}]`,
    };
  }
  await sql`close dump`.execute(tx);
}

export async function dumpSequences(tx: Tx): Promise<ArchiveEntry> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(tx);
  return {
    type: 'sequences',
    values: Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

export async function loadRows(
  tx: Tx,
  tables: StoredTable[],
  { table: name, rows }: ArchiveEntry & { type: 'rows' },
): Promise<void> {
  const columns = tables.find((table) => table.name === name)?.columns;
  if (!columns)
    throw new OperatorError(
      `The backup holds a table, ${name}, that Courtmate does not have. Nothing was changed.`,
    );
  await sql`insert into ${sql.id(name)} (${sql.raw(columns)}) overriding system value
    select ${sql.raw(columns)} from json_populate_recordset(null::${sql.id(name)}, ${rows}::json)`.execute(
    tx,
  );
}

export async function loadSequences(tx: Tx, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await sql`select setval(${name}::regclass, ${value}::bigint)`.execute(tx);
}

/** Lets rows arrive in any order and untouched by triggers; the foreign keys are checked once at the end. */
export async function withoutReferences(
  tx: Tx,
  tables: StoredTable[],
  load: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    tx,
  );
  for (const { owner, name } of keys)
    await sql.raw(`alter table ${owner} drop constraint ${name}`).execute(tx);
  for (const { name } of tables)
    await sql`alter table ${sql.id(name)} disable trigger user`.execute(tx);
  await load();
  for (const { name } of tables)
    await sql`alter table ${sql.id(name)} enable trigger user`.execute(tx);
  for (const { owner, name, definition } of keys)
    await sql.raw(`alter table ${owner} add constraint ${name} ${definition}`).execute(tx);
}

/** Takes away what the migrations made, so that an older backup's can be applied afresh. */
export async function dropSchema(tx: Tx): Promise<void> {
  const { rows } = await sql<{ statement: string }>`
    select format('drop %s if exists %s cascade', type, identity) as statement
    from pg_depend made, pg_identify_object(classid, objid, 0)
    where refobjid = current_schema()::regnamespace and type in ('table', 'view', 'sequence', 'function', 'type')
      and not exists (select from pg_depend where objid = made.objid and deptype in ('e', 'i'))`.execute(
    tx,
  );
  for (const { statement } of rows) await sql.raw(statement).execute(tx);
}
