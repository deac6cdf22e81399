import type { Tx } from '../platform/database/types';
import { movePeerCounts } from './peerCounts';

/** The user's `standings` row stays: it holds only counts, and nothing names it any more. */
export async function erasePlayers(tx: Tx, userId: string): Promise<void> {
  const card = await tx
    .deleteFrom('cards')
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  await tx.deleteFrom('overallHistory').where('userId', '=', userId).execute();
  await movePeerCounts(tx, card);
}
