import { sql } from 'kysely';
import { OperatorError } from '../config';
import { MIGRATIONS } from '../migrations';
import { lockName } from './transactions';
import type { Db, Tx } from './types';

export type Migrations = Record<string, string>;

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(
    db,
  );
  return rows.map(({ name }) => name);
}

export function refuseNewer(what: string, applied: string[], migrations: Migrations): void {
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown)
    throw new OperatorError(
      `This ${what} is from a newer release (it has migration ${unknown}). Upgrade Courtmate.`,
    );
}

export async function applyMigrations(tx: Tx, migrations: Migrations): Promise<void> {
  await lockName(tx, 'migrations');
  await sql`create table if not exists migrations (name text primary key)`.execute(tx);
  const applied = await appliedMigrations(tx);
  refuseNewer('database', applied, migrations);
  for (const [name, statements] of Object.entries(migrations)) {
    if (applied.includes(name)) continue;
    await sql.raw(statements).execute(tx.withoutPlugins());
    await sql`insert into migrations values (${name})`.execute(tx);
  }
}

/** One transaction under one lock: servers that start together migrate once, and a failure leaves nothing. */
export function migrate(db: Db, migrations: Migrations = MIGRATIONS): Promise<void> {
  return db.transaction().execute((tx) => applyMigrations(tx, migrations));
}
