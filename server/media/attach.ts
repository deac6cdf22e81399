import { sql } from 'kysely';
import { uploadUrlOf } from '@core/media/photos';
import { Refusal } from '@core/refusal';
import type { Tx } from '../platform/database/types';
import { uploadIdOfKey } from './keys';
import type { UploadOwnerType } from './tables';

/** A card's id is its user's. */
export interface UploadOwner {
  type: UploadOwnerType;
  id: string;
}

const FIELD_OF: Record<UploadOwnerType, string> = {
  card: 'photo',
  post: 'images',
  listing: 'photos',
};
const NOT_USABLE = {
  en: 'A photo has expired or is not one that you uploaded. Remove it and add it again.',
  ko: '보관 기간이 지났거나 직접 올리지 않은 사진이 있어요. 빼고 다시 넣어 주세요.',
};

/**
 * Makes `urls` the photos of `owner`, and releases those that it showed before and nothing else
 * shows; `[]` releases them all. Refuses, at the owner's field, a URL that is not this user's upload.
 */
export async function attachUploads(
  tx: Tx,
  userId: string,
  owner: UploadOwner,
  urls: readonly string[],
): Promise<void> {
  const refusal = (): Refusal => Refusal.ofFields({ [FIELD_OF[owner.type]]: NOT_USABLE });
  const wanted = [...new Set(urls)].map((url) => {
    const id = uploadIdOfKey(url.slice(url.lastIndexOf('/') + 1));
    if (!id || uploadUrlOf(id) !== url) throw refusal();
    return id;
  });
  const ofOwner = sql`owner_type = ${owner.type} and owner_id = ${owner.id}`;

  // The lock keeps the sweep, and a save of something else that shows the same photo, away.
  const { rows } = await sql<{ id: string }>`select id from uploads
    where id = any(${wanted}::uuid[] || array(select upload_id from upload_uses where ${ofOwner}))
      and user_id = ${userId} and state in ('loose', 'attached', 'released')
    order by id for no key update`.execute(tx);
  const touched = rows.map(({ id }) => id);
  if (!wanted.every((id) => touched.includes(id))) throw refusal();
  if (touched.length === 0) return;

  await sql`with dropped as (delete from upload_uses where ${ofOwner} and upload_id <> all(${wanted}::uuid[]))
    insert into upload_uses select ${owner.type}, ${owner.id}, unnest(${wanted}::uuid[])
    on conflict do nothing`.execute(tx);
  await sql`update uploads
    set state = case when exists (select from upload_uses where upload_id = uploads.id) then 'attached' else 'released' end
    where id = any(${touched}::uuid[])`.execute(tx);
}
