/** Fair teams, found exactly: twenty players split 92,378 ways, few enough to try them all. */
import { POSITIONS } from '../card/types';
import type { Position } from '../card/types';

export interface Rated {
  overall: number;
  position: Position;
}

interface Candidate {
  /** Bit n is set when player n is on the first team. */
  members: number;
  /** The gap in mean overall times both team sizes, which keeps it a whole number. */
  gap: number;
  spread: number;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest; rest &= rest - 1) count++;
  return count;
}

/** How unevenly the positions fall. Squares make two centres on one side worse than two odd ones out. */
function spreadOf(positionGroups: number[], members: number): number {
  let spread = 0;
  for (const group of positionGroups) {
    const lead = countBits(group & members) - countBits(group & ~members);
    spread += lead * lead;
  }
  return spread;
}

/** The best `count` splits of two or more players: smallest gap in mean overall, then evenest positions. */
export function fairSplits<Player extends Rated>(
  players: Player[],
  count: number,
): [Player[], Player[]][] {
  const firstSize = Math.ceil(players.length / 2);
  const secondSize = players.length - firstSize;
  const overalls = players.map(({ overall }) => overall);
  const total = overalls.reduce((sum, overall) => sum + overall, 0);
  const positionGroups = POSITIONS.map((wanted) =>
    players.reduce(
      (bits, { position }, index) => (position === wanted ? bits | (1 << index) : bits),
      0,
    ),
  );
  const best: Candidate[] = [];

  const consider = (members: number, sum: number): void => {
    const gap = Math.abs(sum * secondSize - (total - sum) * firstSize);
    const worst = best[count - 1];
    if (worst && gap > worst.gap) return;
    const spread = spreadOf(positionGroups, members);
    if (worst && gap === worst.gap && spread >= worst.spread) return;
    best.push({ members, gap, spread });
    best.sort((one, other) => one.gap - other.gap || one.spread - other.spread).splice(count);
  };
  const pick = (from: number, left: number, members: number, sum: number): void => {
    if (left === 0) return consider(members, sum);
    for (let index = from; index <= players.length - left; index++) {
      pick(index + 1, left - 1, members | (1 << index), sum + (overalls[index] ?? 0));
    }
  };
  // Equal teams could swap sides, so the first player stays on the first.
  if (firstSize === secondSize) pick(1, firstSize - 1, 1, overalls[0] ?? 0);
  else pick(0, firstSize, 0, 0);

  return best.map(({ members }) => [
    players.filter((_player, index) => members & (1 << index)),
    players.filter((_player, index) => !(members & (1 << index))),
  ]);
}
