/** A host's edit of one game, or of it and the later ones in its series: all of them, or none. */
import { sql } from 'kysely';
import { canManage, holdsTime, isEntered, isTooFar } from '@core/games/rules';
import type { GameEdit, GameFields } from '@core/games/schemas';
import { weeksAfter } from '@core/games/series';
import { startProblem } from '@core/games/timing';
import { Refusal } from '@core/refusal';
import { notify } from '../notifications/notify';
import { playersIn } from './changeGames';
import type { HeldGame } from './changeGames';
import { requireCourt } from './create';
import { asHost } from './hostOnly';
import type { Action } from './hostOnly';
import * as why from './refusals';
import { busyRange, readApplicants, timeColumns } from './seats';
import type { StoredGame } from './tables';

type Field = keyof GameFields;
type Values = Partial<Pick<StoredGame, Field>>;

interface Plan {
  game: HeldGame;
  values: Values;
  changed: Field[];
  moves: boolean;
}

function planFor(game: HeldGame, values: Values): Plan {
  const changed = (Object.keys(values) as Field[]).filter(
    (field) => values[field]?.valueOf() !== game[field]?.valueOf(),
  );
  const moves = changed.includes('startAt') || changed.includes('durationMin');
  return { game, values, changed, moves };
}

async function requireEntrantsFit(
  { tx, now }: Action,
  { game, values, changed, moves }: Plan,
): Promise<void> {
  const { level = game.level } = values;
  const everyone = await readApplicants(tx, now, game.id, playersIn(game, holdsTime));
  const tooFar = changed.includes('level')
    ? everyone.filter((player) => isTooFar(level, player.level))
    : [];
  const busy = moves ? everyone.filter(({ clash }) => clash) : [];
  const isHost = ({ userId }: { userId: string }): boolean => userId === game.hostId;

  if (tooFar.some(isHost)) throw new Refusal('level_too_far', why.HOST_TOO_FAR);
  if (tooFar.length > 0) throw new Refusal('level_gap', why.ENTRANT_TOO_FAR);
  if (busy.some(isHost)) throw new Refusal('overlap', why.HOST_IS_BUSY);
  if (busy.length > 0) throw new Refusal('overlap', why.ENTRANT_IS_BUSY);
}

async function apply(action: Action, plan: Plan): Promise<void> {
  const { tx, now, userId } = action;
  const { game, values, changed, moves } = plan;
  const edited = { ...game, ...values };
  const problem = changed.includes('startAt') && startProblem(edited.startAt, now.getTime());
  if (problem) throw Refusal.ofFields({ startAt: problem });
  if (edited.capacity < game.joinedCount)
    throw new Refusal('full', why.rosterIsLarger(game.joinedCount));

  const { courtId, title, level, durationMin, capacity, format, note, feeKrw, autoApprove } =
    edited;
  const times = timeColumns(edited);
  await tx
    .updateTable('games')
    .set({ courtId, title, level, durationMin, capacity, format, note, feeKrw, autoApprove })
    .set({ ...times, revision: game.revision + 1 })
    .where('id', '=', game.id)
    .execute();
  await requireEntrantsFit(action, plan);
  if (moves) {
    await sql`update entries set start_at = ${times.startAt},
        busy = case when state in ('host', 'approved', 'pending') then ${busyRange(times)}::tstzrange end
      where game_id = ${game.id}`.execute(tx);
  }
  await notify(tx, now, playersIn(game, isEntered), {
    type: 'change',
    gameId: game.id,
    actorId: userId,
    detail: { changed },
  });
}

export function editGame(action: Action, { scope, startAt, ...sent }: GameEdit): Promise<void> {
  const { tx } = action;
  const rule = { allows: canManage, otherwise: why.TOO_LATE_TO_MANAGE, scope };
  const values: Values = sent.feeKrw === 0 ? { ...sent, feeKrw: null } : sent;

  return asHost(action, rule, async (first, later) => {
    if (values.courtId) await requireCourt(tx, values.courtId);
    const plans = [first, ...later]
      .map((game) => {
        if (!startAt) return planFor(game, values);
        const weeks = game.seriesWeek - first.seriesWeek;
        return planFor(game, { ...values, startAt: weeksAfter(startAt, weeks, first.timeZone) });
      })
      .filter(({ changed }) => changed.length > 0);

    // All let go of their time first: a series moved by a week would otherwise run into itself.
    const movingIds = plans.filter(({ moves }) => moves).map(({ game }) => game.id);
    await sql`update entries set busy = null where game_id = any(${movingIds}::uuid[])`.execute(tx);
    for (const plan of plans) await apply(action, plan);
  });
}
