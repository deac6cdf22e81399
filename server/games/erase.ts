import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';

const ERASED_TITLE = '—';

/**
 * Removes a deleted user's words, and every entry of theirs but their seats in past games, which
 * stay as placeholders so that the others' rosters and counts hold.
 */
export async function eraseGames(tx: Tx, userId: string): Promise<void> {
  await sql`delete from announcements where game_id in (select id from games where host_id = ${userId})`.execute(
    tx,
  );
  await tx
    .updateTable('games')
    .set({ title: ERASED_TITLE, note: '' })
    .where('hostId', '=', userId)
    .execute();
  await sql`delete from entries where user_id = ${userId} and state not in ('host', 'approved')`.execute(
    tx,
  );
}
