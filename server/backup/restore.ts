import { sql } from 'kysely';
import { uploadIdOfKey } from '../media/keys';
import { photoStoreOf } from '../media/store';
import { OperatorError } from '../platform/config';
import { applyMigrations, refuseNewer } from '../platform/database/migrate';
import type { Migrations } from '../platform/database/migrate';
import type { Tx } from '../platform/database/types';
import { MIGRATIONS } from '../platform/migrations';
import type { Progress } from '../platform/operation';
import type { Site } from '../platform/site';
import { ARCHIVE_FORMAT, readArchive } from './archive';
import { dropSchema, loadRows, loadSequences, storedTables, withoutReferences } from './tables';
import { Tally } from './tally';
import type { Totals } from './tally';

/** Reads the whole file before anything changes. Returns the migrations that its rows fit. */
async function verify(
  file: string,
  migrations: Migrations,
  progress: Progress,
): Promise<Migrations> {
  let applied: string[] = [];
  for await (const entry of new Tally('Checked', progress).count(readArchive(file))) {
    if (entry.type === 'photo' && !uploadIdOfKey(entry.key))
      throw new OperatorError(`${file} is damaged: a photo has a name that Courtmate never gives.`);
    if (entry.type !== 'courtmate-backup') continue;
    if (entry.format > ARCHIVE_FORMAT)
      throw new OperatorError('This backup is from a newer release. Upgrade Courtmate.');
    refuseNewer('backup', (applied = entry.migrations), migrations);
  }
  return Object.fromEntries(Object.entries(migrations).filter(([name]) => applied.includes(name)));
}

/** Everything that a site stores belongs to a user or a court. */
async function refuseUnlessEmpty(tx: Tx): Promise<void> {
  await sql`lock table users, courts`.execute(tx);
  const { rows } =
    await sql`(select from users limit 1) union all (select from courts limit 1)`.execute(tx);
  if (rows.length > 0)
    throw new OperatorError(
      'This site already holds data, so nothing was restored. Use a new DATA_DIR or an empty database.',
    );
}

/** One transaction: the schema as the backup knew it, its rows, and then the migrations since. */
export async function restore(
  site: Site,
  { file }: { file: string },
  progress: Progress,
  migrations = MIGRATIONS,
): Promise<Totals> {
  const itsMigrations = await verify(file, migrations, progress);
  const store = await photoStoreOf(site.config);
  const tally = new Tally('Restored', progress);
  const storedKeys: string[] = [];

  try {
    await site.db.transaction().execute(async (tx) => {
      await refuseUnlessEmpty(tx);
      if (Object.keys(itsMigrations).length < Object.keys(migrations).length) {
        await dropSchema(tx);
        await applyMigrations(tx, itsMigrations);
      }
      const tables = await storedTables(tx);
      await withoutReferences(tx, tables, async () => {
        // A migration or a sweep may have put bookkeeping rows in them.
        await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(tx);
        for await (const entry of tally.count(readArchive(file))) {
          if (entry.type === 'sequences') await loadSequences(tx, entry.values);
          if (entry.type === 'rows') await loadRows(tx, tables, entry);
          if (entry.type === 'photo' && !(await store.get(entry.key))) {
            storedKeys.push(entry.key);
            await store.put(entry.key, Buffer.from(entry.base64, 'base64'));
          }
        }
      });
      await applyMigrations(tx, migrations);
    });
  } catch (error) {
    for (const key of storedKeys) await store.delete(key);
    throw error;
  }
  await sql`vacuum analyze`.execute(site.db);
  return tally.totals;
}
