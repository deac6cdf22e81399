import { sql } from 'kysely';
import { DAY, HOUR } from '@core/time';
import type { Sweep } from '../platform/sweeps';
import { keysOf } from './keys';
import { photoStoreOf } from './store';

/** Both count from the upload. A photo waits a week for the draft that holds it. */
const LOOSE_LIFETIME = 7 * DAY;
const UNWANTED_LIFETIME = HOUR;
/** Small, because the embedded database waits while these are deleted. */
const BATCH = 25;

/**
 * The one place where files are deleted, so that a backup can pause it. An upload is doomed in one
 * transaction and deleted in a later one: a failure halfway never leaves a usable row without its files.
 */
export const deletePhotoFiles: Sweep = {
  name: 'photo files',
  async run(tx, site) {
    const { rows: doomed } = await sql<{ id: string }>`delete from uploads
      where id = any(array(select id from uploads where state = 'doomed' limit ${sql.lit(BATCH)}))
      returning id`.execute(tx);
    const store = await photoStoreOf(site.config);
    await Promise.all(doomed.flatMap(({ id }) => keysOf(id)).map((key) => store.delete(key)));

    const ago = (span: number): Date => new Date(site.now().getTime() - span);
    const { numAffectedRows } = await sql`update uploads set state = 'doomed'
      where (state = 'loose' and created_at <= ${ago(LOOSE_LIFETIME)})
        or (state in ('storing', 'released') and created_at <= ${ago(UNWANTED_LIFETIME)})`.execute(
      tx,
    );
    return doomed.length === BATCH || Boolean(numAffectedRows);
  },
};
