import { afterEach, expect, test, vi } from 'vitest';
import { dayFilterAt, dayRange, midnightOf } from '../days';

afterEach(() => vi.unstubAllEnvs());

test('a day runs from midnight to midnight where the device is', () => {
  vi.stubEnv('TZ', 'Asia/Seoul');
  expect(dayRange('today', Date.parse('2027-01-10T07:00+09:00'))).toEqual({
    from: '2027-01-09T15:00:00.000Z',
    to: '2027-01-10T15:00:00.000Z',
  });
});

test('the day the clocks go forward has 23 hours', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(dayRange('tomorrow', Date.parse('2027-03-13T12:00-05:00'))).toEqual({
    from: '2027-03-14T05:00:00.000Z',
    to: '2027-03-15T04:00:00.000Z',
  });
});

test.each(['04', '08', '09', '10'])('on January %s the weekend is the 9th and 10th', (date) => {
  vi.stubEnv('TZ', 'UTC');
  expect(dayRange('weekend', Date.parse(`2027-01-${date}T12:00Z`))).toEqual({
    from: '2027-01-09T00:00:00.000Z',
    to: '2027-01-11T00:00:00.000Z',
  });
});

test('a remembered day becomes tomorrow, then today, and then lapses', () => {
  const day = midnightOf(Date.now(), 2);
  const seen = [0, 1, 2, 3].map((later) => dayFilterAt(day, midnightOf(Date.now(), later)));
  expect(seen).toEqual([day, 'tomorrow', 'today', 'any']);
});
