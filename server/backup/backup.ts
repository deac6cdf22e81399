import fs from 'node:fs';
import { sql } from 'kysely';
import { photoKeys } from '../media/keys';
import { photoStoreOf } from '../media/store';
import { deletePhotoFiles } from '../media/sweep';
import { OperatorError } from '../platform/config';
import { appliedMigrations } from '../platform/database/migrate';
import type { Operation, Progress } from '../platform/operation';
import type { Site } from '../platform/site';
import { whileSweepPaused } from '../platform/sweeps';
import { ARCHIVE_FORMAT, writeArchive } from './archive';
import type { ArchiveEntry } from './archive';
import { Tally } from './tally';
import type { Totals } from './tally';
import { dumpRows, dumpSequences, storedTables } from './tables';

/** Every table as of one moment. Returns the photos that those rows refer to. */
async function* databaseEntries(site: Site): AsyncGenerator<ArchiveEntry, string[]> {
  const tx = await site.db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    await sql`set transaction read only`.execute(tx);
    yield {
      type: 'courtmate-backup',
      format: ARCHIVE_FORMAT,
      createdAt: site.now().toISOString(),
      migrations: await appliedMigrations(tx),
    };
    for (const table of await storedTables(tx)) yield* dumpRows(tx, table);
    yield await dumpSequences(tx);
    return await photoKeys(tx);
  } finally {
    await tx.rollback().execute();
  }
}

/** Photos are copied after the database is let go: a stored photo never changes. */
async function* siteEntries(site: Site, progress: Progress): AsyncGenerator<ArchiveEntry> {
  const keys = yield* databaseEntries(site);
  const store = await photoStoreOf(site.config);
  for (const key of keys) {
    const bytes = await store.get(key);
    if (bytes) yield { type: 'photo', key, base64: bytes.toString('base64') };
    else progress(`Photo ${key} is missing from the store, and so from this backup.`);
  }
  yield { type: 'end' };
}

export const backUp: Operation<{ file: string }, Totals> = async (site, { file }, progress) => {
  if (fs.existsSync(file))
    throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  const tally = new Tally('Copied', progress);
  await whileSweepPaused(site, deletePhotoFiles, () =>
    writeArchive(file, tally.count(siteEntries(site, progress))),
  );
  return tally.totals;
};
