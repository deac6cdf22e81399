import fc from 'fast-check';
import { expect, test } from 'vitest';
import { POSITIONS } from '../../card/types';
import { fairSplits } from '../teams';
import type { Rated } from '../teams';

const mean = (team: Rated[]) => team.reduce((sum, { overall }) => sum + overall, 0) / team.length;

function measure([first, second]: [Rated[], Rated[]]): [gap: number, spread: number] {
  const count = (team: Rated[], at: string) =>
    team.filter(({ position }) => position === at).length;
  return [
    Math.round(Math.abs(mean(first) - mean(second)) * 1e6),
    POSITIONS.reduce((sum, at) => sum + (count(first, at) - count(second, at)) ** 2, 0),
  ];
}

/** Every way to make two teams, with the last player always on the second. */
function everySplit(players: Rated[]): [Rated[], Rated[]][] {
  return Array.from({ length: 2 ** (players.length - 1) }, (_split, bits): [Rated[], Rated[]] => [
    players.filter((_player, index) => (bits >> index) & 1),
    players.filter((_player, index) => !((bits >> index) & 1)),
  ]).filter(([first, second]) => Math.abs(first.length - second.length) <= 1);
}

const player = fc.record({
  overall: fc.oneof(fc.integer({ min: 10, max: 100 }), fc.constantFrom(60, 70)),
  position: fc.constantFrom(...POSITIONS),
});

test('the best splits are those that brute force finds, in order', () => {
  fc.assert(
    fc.property(fc.array(player, { minLength: 2, maxLength: 13, size: 'max' }), (players) => {
      const splits = fairSplits(players, 5);
      const expected = everySplit(players)
        .map(measure)
        .sort((one, other) => one[0] - other[0] || one[1] - other[1]);
      expect(splits.map(measure)).toEqual(expected.slice(0, 5));
      for (const [first, second] of splits) {
        expect(new Set([...first, ...second]).size).toBe(players.length);
        expect(first.length - second.length).toBe(players.length % 2);
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('twenty players with one perfect split get that one', () => {
  const overalls = [100, ...Array(9).fill(10), ...Array(10).fill(19)];
  const [best] = fairSplits(
    overalls.map((overall) => ({ overall, position: 'C' as const })),
    1,
  );
  expect(best?.map((team) => team.map(({ overall }) => overall))).toEqual([
    overalls.slice(0, 10),
    overalls.slice(10),
  ]);
});
