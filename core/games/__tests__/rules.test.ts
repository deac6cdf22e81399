import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../time';
import { bestMatches, matchOf } from '../match';
import { joinRefusal } from '../rules';
import type { JoinableGame } from '../rules';
import { weeksAfter } from '../series';
import { statusAt } from '../timing';
import type { MatchedGame } from '../types';

const START = Date.parse('2027-01-10T10:00:00Z');
const game: JoinableGame = {
  startAt: new Date(START),
  durationMin: 120,
  status: 'open',
  level: 'beginner',
  myState: null,
};

test('where several refusals apply, they win in the ruled order', () => {
  const [late, early] = [START - 30 * MINUTE, START - 30 * MINUTE - 1];
  const worst = { ...game, status: 'cancelled', myState: 'removed', clash: {} } as const;
  const full = { ...worst, status: 'full', myState: null } as const;
  expect([
    joinRefusal({ ...worst, blocked: true }, 'advanced', late),
    joinRefusal(worst, 'advanced', late),
    joinRefusal({ ...worst, status: 'full' }, 'advanced', late),
    joinRefusal(full, 'advanced', late),
    joinRefusal(full, 'advanced', early),
    joinRefusal(full, 'intermediate', early),
    joinRefusal({ ...full, status: 'open' }, 'intermediate', early),
    joinRefusal(game, 'intermediate', early),
    joinRefusal(game, 'intermediate', early, { acceptLevelGap: true }),
  ]).toEqual([
    'blocked',
    'wrong_state',
    'removed',
    'closed',
    'level_too_far',
    'full',
    'overlap',
    'level_gap',
    null,
  ]);
});

test('a game is finished from exactly six hours after its end', () => {
  expect(statusAt(game, START + 8 * HOUR - 1)).toBe('open');
  expect(statusAt(game, START + 8 * HOUR)).toBe('finished');
  expect(statusAt({ ...game, status: 'cancelled' }, START + 8 * HOUR)).toBe('cancelled');
});

test('a weekly game keeps its wall-clock time across daylight saving', () => {
  expect(weeksAfter('2027-03-10T19:00:00-05:00', 1, 'America/New_York')).toEqual(
    new Date('2027-03-17T19:00:00-04:00'),
  );
});

const card = { level: 'intermediate', position: 'SG', overall: 70 } as const;
const matchWith = (level: JoinableGame['level'], meanOverall: number, clash?: object) =>
  matchOf(card, { level, roster: { meanOverall, positions: ['PG', 'C'] }, clash });

test('a match gives its reasons, and a clash or a far level makes it poor', () => {
  expect(matchWith('intermediate', 66)).toMatchObject({
    grade: 'good',
    reasons: [
      { kind: 'level', gap: 0 },
      { kind: 'overall', fit: 'even', roster: 66, mine: 70 },
      { kind: 'position', position: 'SG', needed: true },
    ],
  });
  expect(matchWith('advanced', 70).score).toBeLessThan(matchWith('intermediate', 10).score);
  expect(matchWith('intermediate', 70, {}).grade).toBe('poor');
  const far = { level: 'advanced' as const, roster: { meanOverall: 70, positions: [] } };
  expect(matchOf({ ...card, level: 'beginner' }, far).grade).toBe('poor');
});

test('the best matches are at most three, with one game of a series', () => {
  const offer = (id: string, meanOverall: number, seriesId: string | null = null) =>
    ({
      id,
      seriesId,
      startAt: new Date(START).toISOString(),
      match: matchWith('intermediate', meanOverall),
    }) as MatchedGame;
  const games = [
    offer('a', 50),
    offer('b', 70, 's'),
    offer('c', 69, 's'),
    offer('d', 60),
    offer('e', 65),
  ];
  expect(bestMatches(games, START).map(({ id }) => id)).toEqual(['b', 'e', 'd']);
});
