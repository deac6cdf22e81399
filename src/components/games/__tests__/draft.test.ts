import { expect, test } from 'vitest';
import { changesOf, freshDraft, inputOf, rematchDraft, withPicked } from '../form/draft';

/** A time in January 2027, in the device's zone. */
const at = (day: number, hours: number, minutes = 0) => new Date(2027, 0, day, hours, minutes);
const draftAt = (now: Date) => freshDraft('beginner', 'court', now.getTime());

test('a new game is tonight while there is time to fill it, and otherwise tomorrow', () => {
  expect(draftAt(at(6, 17, 30)).startAt).toBe(at(6, 19).toISOString());
  expect(draftAt(at(6, 17, 31)).startAt).toBe(at(7, 19).toISOString());
});

test('a rematch keeps its weekday and time, at a level that the host may host', () => {
  const past: any = { level: 'advanced', startAt: at(2, 10).toISOString(), court: { id: 'court' } };
  expect(rematchDraft(past, 'beginner', at(20, 12).getTime())).toMatchObject({
    startAt: at(23, 10).toISOString(),
    level: 'beginner',
  });
});

test('picking a day keeps the time, and picking a time keeps the day', () => {
  const startAt = at(6, 19, 30).toISOString();
  expect(withPicked(startAt, 'date', at(9, 12))).toBe(at(9, 19, 30).toISOString());
  expect(withPicked(startAt, 'time', at(1, 7, 5))).toBe(at(6, 7, 5).toISOString());
});

test('an edit sends only what changed, and an emptied fee as null', () => {
  const original = { ...draftAt(at(6, 9)), feeKrw: '5000' };
  expect(changesOf({ ...original, feeKrw: '5,000원', capacity: 8 }, original)).toEqual({
    capacity: 8,
  });
  expect(changesOf({ ...original, feeKrw: ' ' }, original)).toEqual({ feeKrw: null });
  expect(inputOf({ ...original, feeKrw: '5천' }).feeKrw).toBeNaN();
});
