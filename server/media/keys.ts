/** The names under which an upload's files are stored. Each is also the end of its URL. */
import { isId } from '@core/fields';
import type { Db } from '../platform/database/types';

export function keysOf(uploadId: string): [photo: string, thumbnail: string] {
  return [`${uploadId}.jpg`, `${uploadId}.thumb.jpg`];
}

export function uploadIdOfKey(key: string): string | undefined {
  const [id] = key.split('.');
  return isId(id) && keysOf(id).includes(key) ? id : undefined;
}

/** Every file that the rows refer to. Each is in the store, and stays while `deletePhotoFiles` is paused. */
export async function photoKeys(db: Db): Promise<string[]> {
  const uploads = await db
    .selectFrom('uploads')
    .select('id')
    .where('state', 'not in', ['storing', 'doomed'])
    .execute();
  return uploads.flatMap(({ id }) => keysOf(id));
}
