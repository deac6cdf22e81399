import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@core/time';
import { stanceOf } from '../detail/stance';

const start = Date.parse('2027-01-10T19:00:00+09:00');
const stance = (game: object, now = start - DAY, me: any = { card: { level: 'beginner' } }) =>
  stanceOf(
    {
      level: 'beginner',
      startAt: new Date(start),
      durationMin: 120,
      status: 'open',
      myState: null,
      joinedCount: 4,
      ...game,
    },
    me,
    now,
  );

test('joining closes at exactly thirty minutes before the start', () => {
  expect(stance({}, start - 30 * MINUTE - 1)).toBe('join');
  expect(stance({}, start - 30 * MINUTE)).toBe('closed');
});

test('one level away may join, two may not, and a guest is stopped by no level', () => {
  expect(stance({ level: 'intermediate' })).toBe('join');
  expect(stance({ level: 'advanced' })).toBe('level_too_far');
  expect(stance({ level: 'advanced' }, start - DAY, null)).toBe('join');
});

test('a player who is in stays in, whatever would stop a newcomer', () => {
  const game = { myState: 'approved', status: 'full', blocked: true, level: 'advanced' };
  expect(stance(game, start)).toBe('approved');
});

test('a player who left may rejoin, and one who was removed or is suspended may not', () => {
  expect(stance({ myState: 'left' })).toBe('join');
  expect(stance({ myState: 'removed' })).toBe('removed');
  expect(stance({}, start - DAY, { status: 'suspended', card: null })).toBe('suspended');
});

test('the host invites while somebody could join, and can finish from the start', () => {
  expect(stance({ myState: 'host' })).toBe('invite');
  expect(stance({ myState: 'host', status: 'full' })).toBe('host');
  expect(stance({ myState: 'host' }, start - 1)).toBe('host');
  expect(stance({ myState: 'host' }, start)).toBe('finish');
});

test('only a roster with company is offered ratings, and only for seven days', () => {
  const over = start + 8 * HOUR;
  expect(stance({ myState: 'approved' }, over)).toBe('rate');
  expect(stance({ myState: 'approved' }, over + 8 * DAY)).toBe('finished');
  expect(stance({ myState: 'left' }, over)).toBe('finished');
  expect(stance({ myState: 'host', joinedCount: 1 }, over)).toBe('finished');
  expect(stance({ myState: 'approved', status: 'cancelled' }, over)).toBe('cancelled');
});
