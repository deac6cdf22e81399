import { expect, test } from 'vitest';
import { readPoint } from '../coordinates';

test.each([
  '37.5277, 127.077',
  '37.5277,127.0770',
  ' 37.5277 127.077 ',
  '(37.5277, 127.077)',
  '３７.5277，127.077',
])('"%s" is a point', (text) => expect(readPoint(text)).toEqual({ lat: 37.5277, lng: 127.077 }));

test.each(['', '37.5277', '37.5277, 12', '127.077, 37.5277', '37,5277 127,077'])(
  '"%s" is not guessed at',
  (text) => expect(readPoint(text)).toBeUndefined(),
);
