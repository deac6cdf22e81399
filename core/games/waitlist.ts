/** Who takes a free seat. */
import type { Level } from '../card/types';
import { isTooFar } from './rules';
import { cutOffOf } from './timing';
import type { Scheduled } from './timing';

export interface Waiter {
  state: 'pending' | 'waitlisted';
  /** A request that came from the waitlist. It has a free seat set aside until the host answers. */
  movedUp: boolean;
  level: Level;
  suspended: boolean;
  blocked: boolean;
  clash: object | null;
}

/**
 * Those in `line` who move up now, one for each free seat. Under auto-approve nobody needs the
 * host's answer, so requests from before it was turned on stand in the same line.
 */
export function whoMovesUp<InLine extends Waiter>(
  game: Scheduled & { level: Level; autoApprove: boolean; capacity: number; joinedCount: number },
  line: InLine[],
  now: number,
): InLine[] {
  if (game.status !== 'open' || now >= cutOffOf(game)) return [];
  const eligible = line.filter(
    ({ level, suspended, blocked, clash }) =>
      !suspended && !blocked && !clash && !isTooFar(game.level, level),
  );
  const seats = game.capacity - game.joinedCount;
  if (game.autoApprove) return eligible.slice(0, seats);
  const setAside = line.filter(({ state, movedUp }) => state === 'pending' && movedUp).length;
  return eligible
    .filter(({ state }) => state === 'waitlisted')
    .slice(0, Math.max(0, seats - setAside));
}
