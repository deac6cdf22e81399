import type { Tx } from '../platform/database/types';

/** `deletePhotoFiles` then removes the files and the rows. An upload still being stored dooms itself. */
export async function eraseMedia(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('uploads')
    .set({ state: 'doomed' })
    .where('userId', '=', userId)
    .where('state', '<>', 'storing')
    .execute();
}
