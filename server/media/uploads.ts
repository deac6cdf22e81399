/** Storing a photo and reading it back. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sharp from 'sharp';
import { uploadUrlOf } from '@core/media/photos';
import { Refusal } from '@core/refusal';
import type { Db, Tx } from '../platform/database/types';
import type { Site } from '../platform/site';
import { keysOf, uploadIdOfKey } from './keys';
import { render } from './renditions';
import type { Renditions } from './renditions';
import { photoStoreOf } from './store';

function storeFailed(site: Site): (error: unknown) => never {
  return (error) => {
    site.log.error({ err: error }, 'photo store failed');
    throw new Refusal('unavailable');
  };
}

/** Returns the upload's id. Nobody sees it until `finishUpload`; without that, it is swept. */
export async function storeFiles(
  db: Db,
  site: Site,
  userId: string,
  { photo, thumbnail }: Renditions,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('uploads')
    .values({ id, userId, state: 'storing', createdAt: site.now() })
    .execute();
  const store = await photoStoreOf(site.config);
  const [photoKey, thumbnailKey] = keysOf(id);
  await Promise.all([store.put(photoKey, photo), store.put(thumbnailKey, thumbnail)]).catch(
    storeFailed(site),
  );
  return id;
}

/** Returns its URL. The account may have been deleted while the files were on their way. */
export async function finishUpload(tx: Tx, id: string): Promise<string> {
  await sql`update uploads set state = case when users.status = 'deleted' then 'doomed' else 'loose' end
    from users where users.id = uploads.user_id and uploads.id = ${id}`.execute(tx);
  return uploadUrlOf(id);
}

/** Stores an SVG picture drawn by our own code as that user's upload, and returns its URL. */
export async function storeDrawing(
  tx: Tx,
  site: Site,
  userId: string,
  svg: string,
): Promise<string> {
  const renditions = await render(sharp(Buffer.from(svg)));
  return finishUpload(tx, await storeFiles(tx, site, userId, renditions));
}

/** The row is asked first, so a photo is gone the moment that it is removed or its owner is deleted. */
export async function readPhoto(site: Site, key: string): Promise<Buffer | null> {
  const id = uploadIdOfKey(key);
  if (!id) return null;
  const { rows } = await sql`select from uploads join users on users.id = uploads.user_id
    where uploads.id = ${id} and state in ('loose', 'attached') and status <> 'deleted'`.execute(
    site.db,
  );
  if (rows.length === 0) return null;
  return (await photoStoreOf(site.config)).get(key).catch(storeFailed(site));
}
