/** What moderation and account deletion do to games. */
import { sql } from 'kysely';
import { isEntered } from '@core/games/rules';
import { isLive, isUpcoming, statusAt } from '@core/games/timing';
import { recountNotices } from '../notifications/notify';
import type { Tx } from '../platform/database/types';
import { changeGames, seenBy } from './changeGames';
import { cancel } from './endings';
import { lockPlayers } from './locks';
import { setEntryState } from './seats';

/** Cancels the unstarted games that a user hosts, and takes them out of the others. */
export async function withdrawFromFutureGames(tx: Tx, now: Date, userId: string): Promise<void> {
  // Out of the usual order, so that a join of theirs that is under way is either seen or refused.
  await lockPlayers(tx, now, [userId]);
  const entries = await tx
    .selectFrom('entries')
    .select('gameId')
    .where('userId', '=', userId)
    .where('startAt', '>', now)
    .where(sql<boolean>`state not in ('left', 'removed')`)
    .execute();
  const gameIds = entries.map(({ gameId }) => gameId);
  await changeGames(tx, now, gameIds, async (games) => {
    for (const game of games.filter((held) => isUpcoming(held, now.getTime()))) {
      if (game.hostId === userId) await cancel(tx, now, game);
      else if (isEntered(seenBy(game, userId).myState))
        await setEntryState(tx, game, [userId], 'left');
    }
  });
}

/** A hidden game is cancelled, unless it is already over. */
export function hideGame(tx: Tx, now: Date, gameId: string): Promise<void> {
  return changeGames(tx, now, [gameId], async ([game]) => {
    await tx.updateTable('games').set({ hidden: true }).where('id', '=', gameId).execute();
    if (game && isLive(statusAt(game, now.getTime()))) await cancel(tx, now, game);
    await recountNotices(tx, { gameId });
  });
}

/** It can be opened again, but stays cancelled: its players were told so, and may have made other plans. */
export async function unhideGame(tx: Tx, gameId: string): Promise<void> {
  await tx.updateTable('games').set({ hidden: false }).where('id', '=', gameId).execute();
  await recountNotices(tx, { gameId });
}
