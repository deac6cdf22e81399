import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UNZOOMED, followFingers, keptInFrame, zoomedAbout } from '../zoom';

const at = (x: number, y: number) => ({ x, y });

test('the spot between two fingers stays between them as they spread', () => {
  const zoom = followFingers(UNZOOMED, [at(40, 20), at(60, 20)], [at(30, 20), at(70, 20)]);
  expect(zoom).toEqual({ scale: 2, x: -50, y: -20 });
});

test('one finger drags without scaling', () => {
  const zoom = followFingers({ scale: 3, x: 5, y: 5 }, [at(0, 0)], [at(10, -20)]);
  expect(zoom).toEqual({ scale: 3, x: 15, y: -15 });
});

test('the scale stays between 1 and 5', () => {
  const scales = [0.1, 100].map((factor) => zoomedAbout(UNZOOMED, factor, at(0, 0)).scale);
  expect(scales).toEqual([1, 5]);
});

test('a photo either covers its frame along a side, or is centred on it', () => {
  const frame = { width: 390, height: 844 };
  const shown = { width: 390, height: 292 };
  const offset = fc.integer({ min: -3000, max: 3000 });
  const zooms = fc.record({ scale: fc.integer({ min: 1, max: 5 }), x: offset, y: offset });
  fc.assert(
    fc.property(zooms, (wanted) => {
      const { scale, x, y } = keptInFrame(wanted, shown, frame);
      const coversHeight = (shown.height * scale) / 2 - Math.abs(y) >= frame.height / 2;
      return (
        (shown.width * scale) / 2 - Math.abs(x) >= frame.width / 2 && (coversHeight || y === 0)
      );
    }),
    { seed: 1 },
  );
});
