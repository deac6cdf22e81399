import { sql } from 'kysely';
import { OperatorError } from '../config';
import { MIGRATIONS } from '../migrations';
import { lockName } from './transactions';
import type { Db } from './types';

/** One transaction under one lock: servers that start together migrate once, and a failure leaves nothing. */
export async function migrate(
  db: Db,
  migrations: Record<string, string> = MIGRATIONS,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await lockName(tx, 'migrations');
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    const { rows } = await sql<{ name: string }>`select name from migrations`.execute(tx);
    const applied = new Set(rows.map(({ name }) => name));

    const unknown = [...applied].find((name) => !(name in migrations));
    if (unknown) {
      throw new OperatorError(
        `This database is from a newer release (it has migration ${unknown}). Upgrade Courtmate.`,
      );
    }
    for (const [name, statements] of Object.entries(migrations)) {
      if (applied.has(name)) continue;
      await sql.raw(statements).execute(tx.withoutPlugins());
      await sql`insert into migrations values (${name})`.execute(tx);
    }
  });
}
