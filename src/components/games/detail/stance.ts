/** Where the viewer stands with a game. It decides the main button, from the rules that the server enforces. */
import type { Me } from '@core/accounts/types';
import { canFinish, isOnRoster, joinRefusal } from '@core/games/rules';
import type { JoinRefusal, JoinableGame } from '@core/games/rules';
import { autoFinishOf, cutOffOf, statusAt } from '@core/games/timing';
import { ratingWindow } from '@core/ratings/rules';

/** The refusals that keep a player out, and that the screen explains. */
type Barrier = Exclude<JoinRefusal, 'wrong_state' | 'level_gap'> | 'suspended';

export type Stance =
  | 'join'
  | 'invite'
  | 'host'
  | 'finish'
  | 'approved'
  | 'pending'
  | 'waitlisted'
  | 'cancelled'
  | 'finished'
  | 'rate'
  | Barrier;

type StancedGame = JoinableGame & { joinedCount: number; finishedAt?: string | null };

function canRate(game: StancedGame, now: number): boolean {
  const finishedAt = new Date(game.finishedAt ?? autoFinishOf(game));
  return (
    isOnRoster(game.myState) &&
    game.joinedCount > 1 &&
    ratingWindow(finishedAt, new Date(now)) !== 'closed'
  );
}

export function stanceOf(game: StancedGame, me: Me | null, now: number): Stance {
  const { myState } = game;
  // A guest has no level yet, so none stands in their way.
  const refusal = joinRefusal(game, me?.card?.level ?? game.level, now);
  const status = statusAt(game, now);
  if (status === 'cancelled') return 'cancelled';
  if (status === 'finished' || refusal === 'wrong_state')
    return canRate(game, now) ? 'rate' : 'finished';
  if (canFinish(game, now)) return 'finish';
  if (myState === 'host') return status === 'open' && now < cutOffOf(game) ? 'invite' : 'host';
  if (myState === 'approved' || myState === 'pending' || myState === 'waitlisted') return myState;
  if (me?.status === 'suspended') return 'suspended';
  return refusal === null || refusal === 'level_gap' ? 'join' : refusal;
}
