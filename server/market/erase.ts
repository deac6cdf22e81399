import type { Tx } from '../platform/database/types';

/** Their photos go with `eraseMedia`. */
export async function eraseMarket(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('listings').where('sellerId', '=', userId).execute();
}
