/** A new game, or a weekly series of them, and who hears of it. */
import { randomUUID } from 'node:crypto';
import { canRunBack, isOnRoster, isTooFar } from '@core/games/rules';
import type { GameInput } from '@core/games/schemas';
import { scheduleProblems, weeksAfter } from '@core/games/series';
import { Refusal } from '@core/refusal';
import { alertedPlayers } from '../alerts/fanOut';
import { notify } from '../notifications/notify';
import { violates } from '../platform/database/transactions';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { found } from '../platform/http/api';
import { lockPlayers } from './locks';
import * as why from './refusals';
import { busyRange, timeColumns } from './seats';

export async function requireCourt(tx: Tx, courtId: string): Promise<{ lat: number; lng: number }> {
  const court = await tx
    .selectFrom('courts')
    .select(['lat', 'lng'])
    .where('id', '=', courtId)
    .executeTakeFirst();
  if (!court) throw Refusal.ofFields({ courtId: why.UNKNOWN_COURT });
  return court;
}

async function rosterToInvite(
  tx: Tx,
  now: Date,
  hostId: string,
  pastId: string,
): Promise<string[]> {
  const entries = await tx
    .selectFrom('entries')
    .innerJoin('games', 'games.id', 'entries.gameId')
    .select(['userId', 'state as myState', 'status', 'games.startAt', 'durationMin'])
    .where('gameId', '=', pastId)
    .execute();
  const mine = entries.find(({ userId }) => userId === hostId);
  if (!mine || !canRunBack(mine, now.getTime()))
    throw Refusal.ofFields({ inviteFrom: why.CANNOT_RUN_BACK });
  return entries.filter(({ myState }) => isOnRoster(myState)).map(({ userId }) => userId);
}

/** Returns the id of the first game. A series is made whole or not at all. */
export async function createGame(
  tx: Tx,
  now: Date,
  hostId: string,
  input: GameInput,
): Promise<string> {
  const { weeks, inviteFrom, note = '', autoApprove = false, feeKrw, ...fields } = input;
  const problems = scheduleProblems(input, now.getTime());
  if (problems) throw Refusal.ofFields(problems);
  const court = await requireCourt(tx, fields.courtId);
  const invited = inviteFrom ? await rosterToInvite(tx, now, hostId, inviteFrom) : [];

  await lockPlayers(tx, now, [hostId]);
  const host = await tx
    .selectFrom('cards')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['level', 'status', 'hidden'])
    .where('userId', '=', hostId)
    .executeTakeFirstOrThrow();
  if (host.status !== 'active') throw new Refusal('suspended');
  if (isTooFar(fields.level, host.level)) throw new Refusal('level_too_far', why.HOST_TOO_FAR);

  const seriesId = weeks > 1 ? randomUUID() : null;
  const games = Array.from({ length: weeks }, (_game, seriesWeek) => ({
    ...fields,
    ...timeColumns({ ...fields, startAt: weeksAfter(fields.startAt, seriesWeek, fields.timeZone) }),
    id: randomUUID(),
    hostId,
    seriesId,
    seriesWeek,
    note,
    autoApprove,
    feeKrw: feeKrw || null,
    status: 'open' as const,
    joinedCount: 1,
    createdAt: now,
  }));
  for (const game of games) {
    const { id: gameId, startAt, seriesWeek } = game;
    await tx.insertInto('games').values(game).execute();
    try {
      await tx
        .insertInto('entries')
        .values({
          gameId,
          userId: hostId,
          state: 'host',
          startAt,
          busy: busyRange(game),
          createdAt: now,
        })
        .execute();
    } catch (error) {
      if (!violates(error, 'entries_no_overlap')) throw error;
      throw new Refusal(
        'overlap',
        seriesWeek ? why.hostIsBusyInWeek(seriesWeek + 1) : why.HOST_IS_BUSY,
      );
    }
  }

  const { id: gameId, level, startAt } = found(games[0]);
  await publish(tx, { type: 'game', gameId, userIds: [hostId], status: 'open', joinedCount: 1 });
  if (!host.hidden) {
    const alerted = await alertedPlayers(tx, { court, level, startAt });
    const uninvited = alerted.filter((userId) => !invited.includes(userId));
    await notify(tx, now, invited, { type: 'invitation', gameId, actorId: hostId });
    await notify(tx, now, uninvited, { type: 'alert', gameId, actorId: hostId });
  }
  return gameId;
}
