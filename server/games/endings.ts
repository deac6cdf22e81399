/** How games end, by the host's hand or by the clock, and how unanswered entries lapse at the start. */
import { sql } from 'kysely';
import { canFinish, canManage, isEntered, isOnRoster } from '@core/games/rules';
import { isLive, isUpcoming } from '@core/games/timing';
import type { SeriesScope } from '@core/games/types';
import { notify } from '../notifications/notify';
import type { Tx } from '../platform/database/types';
import type { Sweep } from '../platform/sweeps';
import { changeGames, isWaiting, playersIn } from './changeGames';
import type { HeldGame } from './changeGames';
import { STORED_AS_LIVE } from './gameSql';
import { asHost } from './hostOnly';
import type { Action } from './hostOnly';
import * as why from './refusals';
import { setEntryState } from './seats';

/** Each game of a batch holds a lock for each of its players until the batch ends. */
const SWEEP_BATCH = 25;

async function close(tx: Tx, game: HeldGame, finishedAt: Date | null): Promise<void> {
  await tx
    .updateTable('games')
    .set({ status: finishedAt ? 'finished' : 'cancelled', finishedAt })
    .where('id', '=', game.id)
    .execute();
  await sql`update entries set busy = null,
      state = case when state in ('pending', 'waitlisted') then 'left' else state end
    where game_id = ${game.id} and state not in ('left', 'removed')`.execute(tx);
}

/** With no `actorId`, it is the site that cancels. */
export async function cancel(tx: Tx, now: Date, game: HeldGame, actorId?: string): Promise<void> {
  await close(tx, game, null);
  await notify(tx, now, playersIn(game, isEntered), {
    type: 'cancellation',
    gameId: game.id,
    actorId,
  });
}

async function lapse(tx: Tx, now: Date, game: HeldGame): Promise<void> {
  const waiting = playersIn(game, isWaiting);
  if (waiting.length === 0) return;
  await setEntryState(tx, game, waiting, 'left');
  await notify(tx, now, waiting, { type: 'lapse', gameId: game.id });
}

async function finish(tx: Tx, now: Date, game: HeldGame, by: 'host' | 'clock'): Promise<void> {
  await lapse(tx, now, game);
  await close(tx, game, by === 'host' ? now : game.autoFinishAt);
  const roster = playersIn(game, isOnRoster);
  await sql`update standings set games_finished = games_finished + 1,
      games_hosted = games_hosted + (user_id = ${game.hostId})::int
    where user_id = any(${roster}::uuid[])`.execute(tx);
  // It names no actor, since it opens the ratings, and a block does not stop a rating.
  const told = by === 'host' ? roster.filter((userId) => userId !== game.hostId) : roster;
  await notify(tx, now, told, { type: 'game_finished', gameId: game.id });
}

export function cancelGame(action: Action, scope: SeriesScope): Promise<void> {
  const { tx, now, userId } = action;
  const rule = { allows: canManage, otherwise: why.TOO_LATE_TO_MANAGE, scope };
  return asHost(action, rule, async (first, later) => {
    for (const game of [first, ...later]) await cancel(tx, now, game, userId);
  });
}

export function finishGame(action: Action): Promise<void> {
  return asHost(action, { allows: canFinish, otherwise: why.CANNOT_FINISH }, (game) =>
    finish(action.tx, action.now, game, 'host'),
  );
}

async function sweepGames(
  tx: Tx,
  now: Date,
  due: { id: string }[],
  step: (game: HeldGame) => Promise<void>,
): Promise<boolean> {
  if (due.length === 0) return false;
  const gameIds = due.map(({ id }) => id);
  await changeGames(tx, now, gameIds, async (games) => {
    for (const game of games) await step(game);
  });
  return due.length === SWEEP_BATCH;
}

export const lapseAtStart: Sweep = {
  name: 'lapse entries',
  async run(tx, site) {
    const now = site.now();
    const { rows } = await sql<{ id: string }>`
      select game_id as id from entries where state in ('pending', 'waitlisted') and start_at <= ${now}
      order by start_at limit ${sql.lit(SWEEP_BATCH)}`.execute(tx);
    return sweepGames(tx, now, rows, async (game) => {
      if (!isUpcoming(game, now.getTime())) await lapse(tx, now, game);
    });
  },
};

export const finishByItself: Sweep = {
  name: 'finish games',
  async run(tx, site) {
    const now = site.now();
    const { rows } = await sql<{ id: string }>`
      select id from games where ${STORED_AS_LIVE} and auto_finish_at <= ${now}
      order by auto_finish_at limit ${sql.lit(SWEEP_BATCH)}`.execute(tx);
    return sweepGames(tx, now, rows, async (game) => {
      if (isLive(game.status)) await finish(tx, now, game, 'clock');
    });
  },
};
