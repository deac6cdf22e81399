import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';

/** A reply stored for someone else goes too if it holds this user's id, or that of a game whose title they wrote. */
export async function eraseAccounts(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('resetLinks').where('userId', '=', userId).execute();
  await sql`
    delete from stored_replies where user_id = ${userId} or exists (
      select from regexp_matches(reply::text, '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}', 'g') as mentioned
      where mentioned[1] in (select ${userId}::uuid::text union all select id::text from games where host_id = ${userId}))`.execute(
    tx,
  );
}
