import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isLevelFarOff, suggestLevel, suggestPlaystyle, weakestAttribute } from '../advice';
import { etiquetteScore } from '../etiquette';
import { badgesOf, frameOf } from '../honours';
import { overallOf } from '../overall';
import { topPercent } from '../peers';
import { QUESTIONS, attributesFromAnswers } from '../selfRating';
import { ATTRIBUTES, LEVELS } from '../types';

const seeded = { seed: 4, numRuns: 2000 };
const named = (names, values): any =>
  Object.fromEntries(names.map((name, place) => [name, Number(values[place])]));
const card = (digits) => named(ATTRIBUTES, digits);
const listOf = (length, min, max) =>
  fc.array(fc.integer({ min, max }), { minLength: length, maxLength: length });

/** Whether `whole` is `numerator / denominator` rounded half up, with no division. */
function isRounded(whole, numerator, denominator) {
  const twiceTheError = 2n * (BigInt(whole) * BigInt(denominator) - BigInt(numerator));
  return -BigInt(denominator) < twiceTheError && twiceTheError <= BigInt(denominator);
}

it('overall is ten times the mean, rounded exactly', () => {
  fc.assert(
    fc.property(listOf(7, 1, 10), (values) =>
      isRounded(overallOf(card(values)), 10 * values.reduce((sum, value) => sum + value), 7),
    ),
    seeded,
  );
  expect([1, 7, 10].map((value) => overallOf(card(Array(7).fill(value))))).toEqual([10, 70, 100]);
});

it('the etiquette score is the smoothed mean, rounded half up exactly', () => {
  const counts = fc.oneof(fc.nat(60), fc.nat(1_000_000));
  const histories = counts.chain((count) =>
    fc.tuple(fc.integer({ min: count, max: 5 * count }), fc.constant(count)),
  );
  fc.assert(
    fc.property(histories, ([sum, count]) => {
      const tenths = Number(etiquetteScore(sum, count).toFixed(1).replace('.', ''));
      return isRounded(tenths, 10 * (sum + 20), count + 5);
    }),
    seeded,
  );
  expect([etiquetteScore(0, 0), etiquetteScore(10, 2), etiquetteScore(61, 15)]).toEqual([
    4, 4.3, 4.1,
  ]);
});

it('a better answer never lowers a slider, and every slider stays from 1 to 9', () => {
  fc.assert(
    fc.property(listOf(5, 0, 3), fc.nat(4), (places, raised) => {
      const before = attributesFromAnswers(named(QUESTIONS, places));
      const after = attributesFromAnswers(
        named(QUESTIONS, places.with(raised, Math.min(3, places[raised] + 1))),
      );
      return ATTRIBUTES.every(
        (name) => before[name] >= 1 && before[name] <= after[name] && after[name] <= 9,
      );
    }),
    seeded,
  );
});

it('the least, middling and best answers lead to the three levels', () => {
  const levelOf = (places) =>
    suggestLevel(overallOf(attributesFromAnswers(named(QUESTIONS, places))));
  expect(['00000', '11111', '22222', '33333'].map(levelOf)).toEqual(['beginner', ...LEVELS]);
});

it('a level is far off only a whole point per slider outside its usual range', () => {
  expect([54, 55].map((overall) => isLevelFarOff('beginner', overall))).toEqual([false, true]);
  expect([66, 65].map((overall) => isLevelFarOff('advanced', overall))).toEqual([false, true]);
  for (let overall = 10; overall <= 100; overall++)
    expect(isLevelFarOff(suggestLevel(overall), overall)).toBe(false);
});

it.each([
  ['9855555', 'shooter'],
  ['5575955', 'slasher'],
  ['5579555', 'playmaker'],
  ['4444759', 'lockdown'],
  ['2534487', 'rebounder'],
  ['6676666', 'all-round'],
])('the attributes %s suggest %s', (digits, playstyle) => {
  expect(suggestPlaystyle(card(digits))).toBe(playstyle);
});

it('the weakest attribute is the first of the lowest', () => {
  expect(weakestAttribute(card('7773737'))).toBe('pass');
});

it('the frame changes at 50, 70 and 85', () => {
  expect([10, 49, 50, 69, 70, 84, 85, 100].map(frameOf).join()).toBe(
    'bronze,bronze,silver,silver,gold,gold,diamond,diamond',
  );
});

it('the on-time badge needs five games, and no more than one no-show in twenty', () => {
  const onTime = (gamesPlayed, noShowCount) =>
    badgesOf({
      gamesPlayed,
      gamesHosted: 0,
      tags: { 'on-time': 12 },
      etiquette: { noShowCount },
    } as any).find(({ kind }) => kind === 'onTime')?.reached;
  expect([onTime(4, 0), onTime(5, 0), onTime(19, 1), onTime(20, 1)]).toEqual([
    undefined,
    10,
    undefined,
    10,
  ]);
});

it('players of the same value share the middle of their places', () => {
  const spread = new Map([
    [9, 2],
    [6, 12],
    [3, 6],
  ]);
  expect([9, 6, 3].map((value) => topPercent(spread, value))).toEqual([5, 40, 85]);
  expect(topPercent(new Map([[5, 20]]), 5)).toBe(50);
});
