import type { Tx } from '../platform/database/types';

/** A court is a public place that others rely on: it stays, without its author. */
export async function eraseCourts(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('courts')
    .set({ createdById: null })
    .where('createdById', '=', userId)
    .execute();
}
