import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';

/** Whole conversations go: nobody can open one with a deleted user, and the replies would quote them. */
export async function eraseChat(tx: Tx, userId: string): Promise<void> {
  await sql`delete from conversations where id in (
    select conversation_id from conversation_members where user_id = ${userId})`.execute(tx);
}
