import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '@core/courts/distance';
import { PIN_SIZE, clusterPins } from '../clusters';

const pin = (id, north, east, more = {}) => ({
  id: String(id),
  label: '',
  lat: 37.5 + north / 10_000,
  lng: 127 + east / 10_000,
  inks: ['blue'],
  ...more,
});

test('every pin is in one cluster, and no two clusters cover each other', () => {
  const offsets = fc.array(fc.tuple(fc.nat(900), fc.nat(900)), { maxLength: 60 });
  fc.assert(
    fc.property(offsets, fc.integer({ min: 1, max: 100 }), (spread, metresPerPixel) => {
      const pins = spread.map(([north, east], id) => pin(id, north, east));
      const clusters = clusterPins(pins, metresPerPixel);
      expect(clusters.flatMap((one) => one.pins.map(({ id }) => id)).sort()).toEqual(
        pins.map(({ id }) => id).sort(),
      );
      const gaps = clusters.flatMap((one, index) =>
        clusters.slice(0, index).map((other) => distanceM(one, other)),
      );
      expect(Math.min(...gaps) / metresPerPixel).toBeGreaterThan(PIN_SIZE);
    }),
    { seed: 3 },
  );
});

test('a cluster adds up its games and levels, and knows whether zooming would part it', () => {
  const twins = [pin(1, 0, 0, { count: 2 }), pin(2, 0, 1, { count: 3, inks: ['green', 'blue'] })];
  expect(clusterPins(twins, 30)).toMatchObject([
    { text: '5', inks: ['green', 'blue'], separable: false },
  ]);
  expect(clusterPins([...twins, pin(3, 20, 0, { count: 99 })], 30)).toMatchObject([
    { text: '99+', separable: true },
  ]);
});
