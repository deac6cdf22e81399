/**
 * Every write locks games first and players second, each in the order of their ids, so that writes
 * queue behind each other and do not deadlock. A game's lock guards its seats and entries; a
 * player's guards their time. What a write decides on, it reads after it holds both.
 */
import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';
import type { StoredGame } from './tables';

export function lockGames(tx: Tx, gameIds: string[]): Promise<StoredGame[]> {
  return tx
    .selectFrom('games')
    .selectAll()
    .where(sql<boolean>`id = any(${gameIds}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockPlayers(tx: Tx, now: Date, userIds: string[]): Promise<void> {
  const ordered = [...new Set(userIds)].sort();
  await sql`select pg_advisory_xact_lock(hashtextextended('player:' || id, 0)) from unnest(${ordered}::uuid[]) as id`.execute(
    tx,
  );
  // A request stops holding time at its game's start, which may be before the sweep gets to it.
  await sql`update entries set busy = null
    where user_id = any(${ordered}::uuid[]) and state = 'pending' and start_at <= ${now} and busy is not null`.execute(
    tx,
  );
}
