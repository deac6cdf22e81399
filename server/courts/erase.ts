import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';

/** A court where a game was held is a public place that others rely on: it stays, without its author. */
export async function eraseCourts(tx: Tx, userId: string): Promise<void> {
  await sql`delete from courts where created_by_id = ${userId}
    and not exists (select from games where court_id = courts.id)`.execute(tx);
  await tx
    .updateTable('courts')
    .set({ createdById: null })
    .where('createdById', '=', userId)
    .execute();
}
