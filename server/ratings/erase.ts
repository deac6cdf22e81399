import type { Tx } from '../platform/database/types';

/** Unlinks what the user said of others, so that nobody's score or confirmation changes, and drops what was said of them. */
export async function eraseRatings(tx: Tx, userId: string): Promise<void> {
  for (const table of ['ratings', 'verdicts'] as const) {
    await tx.updateTable(table).set({ raterId: null }).where('raterId', '=', userId).execute();
    await tx.deleteFrom(table).where('rateeId', '=', userId).execute();
  }
}
