/**
 * The frame around every change that can free a seat or a player's time: it takes the locks, lets
 * the change run, recounts, and moves up whoever can now move, all in one transaction.
 */
import { sql } from 'kysely';
import { holdsTime } from '@core/games/rules';
import type { ViewedGame } from '@core/games/rules';
import type { MyState } from '@core/games/types';
import { whoMovesUp } from '@core/games/waitlist';
import type { Waiter } from '@core/games/waitlist';
import { notify } from '../notifications/notify';
import type { Tx } from '../platform/database/types';
import { lockGames, lockPlayers } from './locks';
import { readApplicants, recount, setEntryState } from './seats';
import type { Applicant } from './seats';
import type { StoredGame } from './tables';

/** A locked game, with the stored state of each player who has a place in it. */
export interface HeldGame extends StoredGame {
  states: Map<string, MyState>;
}

export function playersIn(game: HeldGame, test: (state: MyState) => boolean): string[] {
  return [...game.states].filter(([, state]) => test(state)).map(([userId]) => userId);
}

export function isWaiting(state: MyState): boolean {
  return state === 'pending' || state === 'waitlisted';
}

export function seenBy(game: HeldGame, userId: string): ViewedGame {
  return { ...game, myState: game.states.get(userId) ?? null };
}

async function holdGames(tx: Tx, now: Date, gameIds: string[]): Promise<HeldGame[]> {
  const games = await lockGames(tx, gameIds);
  const entries = await tx
    .selectFrom('entries')
    .select(['gameId', 'userId', 'state'])
    .where(sql<boolean>`game_id = any(${gameIds}::uuid[]) and state not in ('left', 'removed')`)
    .execute();
  await lockPlayers(
    tx,
    now,
    entries.map(({ userId }) => userId),
  );
  const held = new Map(
    games.map((game): [string, HeldGame] => [game.id, { ...game, states: new Map() }]),
  );
  for (const { gameId, userId, state } of entries) held.get(gameId)?.states.set(userId, state);
  return [...held.values()].sort((one, other) => +one.startAt - +other.startAt);
}

/** The games in whose lines the players of these games stand: time freed here may let them move there. */
async function linesAround(tx: Tx, gameIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ gameId: string }>`
    select distinct waiting.game_id from entries as here
    join entries as waiting on waiting.user_id = here.user_id and waiting.state = 'waitlisted'
    where here.game_id = any(${gameIds}::uuid[]) and here.state in ('host', 'approved', 'pending')`.execute(
    tx,
  );
  return rows.map(({ gameId }) => gameId);
}

async function moveLine(tx: Tx, now: Date, game: HeldGame): Promise<void> {
  const line = await readApplicants(tx, now, game.id, playersIn(game, isWaiting));
  const moving = whoMovesUp(
    game,
    line.filter((applicant): applicant is Applicant & Waiter => isWaiting(applicant.state)),
    now.getTime(),
  );
  if (moving.length === 0) return;

  const state = game.autoApprove ? 'approved' : 'pending';
  const gameId = game.id;
  const userIds = moving.map(({ userId }) => userId);
  await setEntryState(tx, game, userIds, state, { movedUp: true });
  await recount(tx, [gameId]);
  for (const { userId, state: before } of moving) {
    const type = before === 'pending' ? 'approval' : 'waitlist_move';
    await notify(tx, now, [userId], { type, gameId, detail: { state } });
    if (state === 'pending')
      await notify(tx, now, [game.hostId], { type: 'request', gameId, actorId: userId });
  }
}

/** Looks again at the lines of these games, and at every line in which these players stand. */
async function moveLines(tx: Tx, now: Date, gameIds: string[], userIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from games where status = 'open' and id in (
      select game_id from entries where game_id = any(${gameIds}::uuid[]) and state in ('pending', 'waitlisted')
      union all
      select game_id from entries where user_id = any(${userIds}::uuid[]) and state = 'waitlisted')`.execute(
    tx,
  );
  if (rows.length === 0) return;
  const lines = await holdGames(
    tx,
    now,
    rows.map(({ id }) => id),
  );
  for (const game of lines) await moveLine(tx, now, game);
}

/** `change` gets those of the games that exist, soonest first. */
export async function changeGames(
  tx: Tx,
  now: Date,
  gameIds: string[],
  change: (games: HeldGame[]) => Promise<void> | void,
): Promise<void> {
  const around = await linesAround(tx, gameIds);
  const held = await holdGames(tx, now, [...gameIds, ...around]);
  const games = held.filter(({ id }) => gameIds.includes(id));
  await change(games);
  await recount(tx, gameIds);
  const busyBefore = games.flatMap((game) => playersIn(game, holdsTime));
  await moveLines(tx, now, gameIds, busyBefore);
}

/** For after a change that may make these players eligible again: a new level, a block lifted. */
export async function reviewWaitlists(tx: Tx, now: Date, userIds: string[]): Promise<void> {
  const waiting = await tx
    .selectFrom('entries')
    .select('gameId')
    .where(sql<boolean>`user_id = any(${userIds}::uuid[]) and state in ('pending', 'waitlisted')`)
    .execute();
  if (waiting.length === 0) return;
  const gameIds = waiting.map(({ gameId }) => gameId);
  await holdGames(tx, now, gameIds);
  await moveLines(tx, now, gameIds, []);
}
