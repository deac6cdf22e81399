/** The start of every action of a host: finding the games it covers, and refusing anyone else. */
import { sql } from 'kysely';
import type { ViewedGame } from '@core/games/rules';
import { isUpcoming } from '@core/games/timing';
import type { SeriesScope } from '@core/games/types';
import type { Phrase } from '@core/language';
import { Refusal } from '@core/refusal';
import type { Tx } from '../platform/database/types';
import { found } from '../platform/http/api';
import { changeGames, seenBy } from './changeGames';
import type { HeldGame } from './changeGames';
import { openableBy } from './gameSql';
import { NOT_THE_HOST } from './refusals';

export interface Action {
  tx: Tx;
  now: Date;
  userId: string;
  gameId: string;
}

export interface HostRule {
  allows(game: ViewedGame, now: number): boolean;
  otherwise: Phrase;
  scope?: SeriesScope;
}

/** Checked before any lock is taken, so that a stranger's call holds nobody up. */
export async function requireOpenable({ tx, userId, gameId }: Action): Promise<{ hostId: string }> {
  return found(
    await tx
      .selectFrom('games')
      .select('hostId')
      .where('id', '=', gameId)
      .where(openableBy(userId))
      .executeTakeFirst(),
  );
}

async function laterInSeries({ tx, gameId }: Action): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select later.id from games join games as later
      on later.series_id = games.series_id and later.series_week > games.series_week
    where games.id = ${gameId}`.execute(tx);
  return rows.map(({ id }) => id);
}

/** `change` gets the game, then those that the scope adds to it and that have not begun. */
export async function asHost(
  action: Action,
  { allows, otherwise, scope }: HostRule,
  change: (game: HeldGame, later: HeldGame[]) => Promise<void>,
): Promise<void> {
  const { tx, now, userId, gameId } = action;
  const { hostId } = await requireOpenable(action);
  if (hostId !== userId) throw new Refusal('forbidden', NOT_THE_HOST);
  const laterIds = scope === 'later' ? await laterInSeries(action) : [];

  await changeGames(tx, now, [gameId, ...laterIds], (games) => {
    const game = found(games.find(({ id }) => id === gameId));
    if (!allows(seenBy(game, userId), now.getTime())) throw new Refusal('wrong_state', otherwise);
    return change(
      game,
      games.filter((other) => other !== game && isUpcoming(other, now.getTime())),
    );
  });
}
