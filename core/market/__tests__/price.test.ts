import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_KRW, parsePrice, priceInWords } from '../price';

test.each(['35000', '35,000', '35,000원', ' 35000 원 ', '₩35,000', '３５，０００'])(
  '"%s" is 35,000 won',
  (typed) => expect(parsePrice(typed)).toBe(35_000),
);

test.each(['3,50', '35.000', '35 000', '-5', '1e3', '3만', '원', '0x10'])(
  '"%s" is not guessed at',
  (typed) => expect(parsePrice(typed)).toBeNaN(),
);

test('an empty box is no price, and not a giveaway', () => {
  expect([parsePrice(' '), parsePrice('0')]).toEqual([undefined, 0]);
});

test('a price of 0 is Free', () => {
  expect([priceInWords(0, 'en'), priceInWords(0, 'ko')]).toEqual(['Free', '나눔']);
});

test('every price reads back as it is shown', () => {
  const prices = fc.integer({ min: 1, max: MAX_PRICE_KRW });
  fc.assert(
    fc.property(prices, fc.constantFrom('en', 'ko'), (price, language) => {
      expect(priceInWords(price, language)).toContain(price.toLocaleString('en'));
      expect(parsePrice(priceInWords(price, language))).toBe(price);
    }),
    { seed: 1 },
  );
});
