import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';

/** A report of theirs that was acted on stays, with no reason or reporter, since the decision stands. */
export async function eraseModeration(tx: Tx, userId: string): Promise<void> {
  await sql`delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}`.execute(tx);
  await sql`delete from reports where owner_id = ${userId} or (reporter_id = ${userId} and state <> 'actioned')`.execute(
    tx,
  );
  await tx
    .updateTable('reports')
    .set({ reporterId: null, reason: '' })
    .where('reporterId', '=', userId)
    .execute();
}
