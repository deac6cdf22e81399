/** Getting into a game and out of it: join, leave, approve and remove. */
import { sql } from 'kysely';
import { canLeave, canManage, holdsTime, isEntered, joinRefusal } from '@core/games/rules';
import type { JoinChoices, JoinRefusal } from '@core/games/rules';
import type { Phrase } from '@core/language';
import { Refusal } from '@core/refusal';
import { notify } from '../notifications/notify';
import { found } from '../platform/http/api';
import { changeGames, isWaiting, seenBy } from './changeGames';
import { asHost, requireOpenable } from './hostOnly';
import type { Action } from './hostOnly';
import { lockGames, lockPlayers } from './locks';
import * as why from './refusals';
import { busyRange, readApplicants, recount, setEntryState } from './seats';

const JOIN_PHRASES: Partial<Record<JoinRefusal, Phrase>> = {
  blocked: why.BLOCK_WITH_HOST,
  wrong_state: why.GAME_IS_OVER,
};
const UNTIL_THE_START = { allows: canManage, otherwise: why.TOO_LATE_TO_MANAGE };

/** A join frees nothing, so it locks only its game and its player. */
export async function joinGame(action: Action, choices: JoinChoices = {}): Promise<void> {
  const { tx, now, userId, gameId } = action;
  await requireOpenable(action);
  const game = found((await lockGames(tx, [gameId]))[0]);
  await lockPlayers(tx, now, [userId]);
  const me = found((await readApplicants(tx, now, gameId, [userId]))[0]);
  if (me.suspended) throw new Refusal('suspended');

  const seen = { ...game, myState: me.state, blocked: me.blocked, clash: me.clash };
  const refusal = joinRefusal(seen, me.level, now.getTime(), choices);
  if (refusal) throw new Refusal(refusal, JOIN_PHRASES[refusal]);

  const seated = game.autoApprove ? 'approved' : 'pending';
  const state = game.status === 'full' ? 'waitlisted' : seated;
  if (holdsTime(me.state) || me.state === state) return;

  const entry = {
    state,
    movedUp: false,
    startAt: game.startAt,
    busy: holdsTime(state) ? busyRange(game) : null,
    createdAt: now,
  } as const;
  await tx
    .insertInto('entries')
    .values({ gameId, userId, ...entry })
    .onConflict((conflict) =>
      conflict.columns(['gameId', 'userId']).doUpdateSet({ ...entry, seq: sql`excluded.seq` }),
    )
    .execute();
  await recount(tx, [gameId]);
  if (state === 'pending')
    await notify(tx, now, [game.hostId], { type: 'request', gameId, actorId: userId });
}

export async function leaveGame(action: Action): Promise<void> {
  const { tx, now, userId, gameId } = action;
  await requireOpenable(action);
  await changeGames(tx, now, [gameId], async (games) => {
    const game = found(games[0]);
    const seen = seenBy(game, userId);
    if (seen.myState === 'host') throw new Refusal('wrong_state', why.HOST_CANNOT_LEAVE);
    if (!isEntered(seen.myState)) throw new Refusal('wrong_state');
    if (!canLeave(seen, now.getTime())) throw new Refusal('wrong_state', why.TOO_LATE_TO_LEAVE);
    await setEntryState(tx, game, [userId], 'left');
  });
}

/** The host may also seat someone from the waitlist, which no longer moves by itself after the cut-off. */
export function approveEntry(action: Action, playerId: string): Promise<void> {
  const { tx, now, userId, gameId } = action;
  return asHost(action, UNTIL_THE_START, async (game) => {
    const [applicant] = await readApplicants(tx, now, gameId, [playerId]);
    if (!applicant?.state) throw new Refusal('not_found');
    if (!isWaiting(applicant.state)) throw new Refusal('wrong_state');
    if (applicant.blocked) throw new Refusal('blocked', why.APPLICANT_IS_BLOCKED);
    if (game.status === 'full') throw new Refusal('full', why.NO_SEAT_TO_GIVE);
    if (applicant.clash) throw new Refusal('overlap', why.APPLICANT_IS_BUSY);
    await setEntryState(tx, game, [playerId], 'approved');
    await notify(tx, now, [playerId], { type: 'approval', gameId, actorId: userId });
  });
}

/** Also how a request is declined. */
export function removeEntry(action: Action, playerId: string): Promise<void> {
  const { tx, now, userId, gameId } = action;
  return asHost(action, UNTIL_THE_START, async (game) => {
    const [applicant] = await readApplicants(tx, now, gameId, [playerId]);
    const state = found(applicant?.state);
    if (state === 'host') throw new Refusal('wrong_state', why.HOST_CANNOT_LEAVE);
    if (state === 'left' || state === 'removed') throw new Refusal('wrong_state');
    await setEntryState(tx, game, [playerId], 'removed');
    await notify(tx, now, [playerId], {
      type: 'removal',
      gameId,
      actorId: userId,
      detail: { state },
    });
  });
}
