/** The writes that keep a game's entries, its count and its watchers in step. The caller holds the locks. */
import { sql } from 'kysely';
import type { Level } from '@core/card/types';
import { holdsTime } from '@core/games/rules';
import { autoFinishOf, endOf, startOf } from '@core/games/timing';
import type { Timed } from '@core/games/timing';
import type { EntryState, MyState } from '@core/games/types';
import { blockedEitherWay } from '../platform/database/fragments';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { clashJson, entryStateSql } from './gameSql';
import type { StoredGame } from './tables';

/** Where one player stands with one game. */
export interface Applicant {
  userId: string;
  state: MyState;
  movedUp: boolean;
  level: Level;
  suspended: boolean;
  blocked: boolean;
  clash: object | null;
}

export function timeColumns(game: Timed): Pick<StoredGame, 'startAt' | 'endAt' | 'autoFinishAt'> {
  return {
    startAt: new Date(startOf(game)),
    endAt: new Date(endOf(game)),
    autoFinishAt: new Date(autoFinishOf(game)),
  };
}

export function busyRange({ startAt, endAt }: Pick<StoredGame, 'startAt' | 'endAt'>): string {
  return `[${startAt.toISOString()},${endAt.toISOString()})`;
}

/** In the order in which they entered. */
export async function readApplicants(
  tx: Tx,
  now: Date,
  gameId: string,
  userIds: string[],
): Promise<Applicant[]> {
  const { rows } = await sql<Applicant>`
    select users.id as user_id, ${entryStateSql(now)} as state, entries.moved_up is true as moved_up,
      cards.level, users.status <> 'active' as suspended,
      ${blockedEitherWay(sql`users.id`, sql`games.host_id`)} as blocked,
      ${clashJson(sql`users.id`, now)} as clash
    from games, users join cards on cards.user_id = users.id
    left join entries on entries.user_id = users.id and entries.game_id = ${gameId}
    where games.id = ${gameId} and users.id = any(${userIds}::uuid[])
    order by entries.seq`.execute(tx);
  return rows;
}

export async function setEntryState(
  tx: Tx,
  game: StoredGame,
  userIds: string[],
  state: EntryState,
  { movedUp = false } = {},
): Promise<void> {
  await tx
    .updateTable('entries')
    .set({ state, movedUp, busy: holdsTime(state) ? busyRange(game) : null })
    .where('gameId', '=', game.id)
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
}

/** Counts the roster afresh, and tells everyone who has or had a place, and the watchers. */
export async function recount(tx: Tx, gameIds: string[]): Promise<void> {
  const { rows } = await sql<
    Pick<StoredGame, 'status' | 'joinedCount'> & { gameId: string; userIds: string[] }
  >`
    update games set joined_count = seated, status = case
      when status not in ('open', 'full') then status when seated < capacity then 'open' else 'full' end
    from (
      select game_id, count(*) filter (where state in ('host', 'approved')) as seated, json_agg(user_id) as user_ids
      from entries where game_id = any(${gameIds}::uuid[]) group by game_id) as roster
    where games.id = roster.game_id
    returning game_id, status, joined_count, user_ids`.execute(tx);
  for (const game of rows) await publish(tx, { type: 'game', ...game });
}
