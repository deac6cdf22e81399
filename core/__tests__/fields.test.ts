import { describe, expect, it } from 'vitest';
import * as yup from 'yup';
import { flag, instant, listOf, text, wholeNumber } from '../fields';
import { checkInput } from '../validation';

const schema = yup.object({
  title: text(2, 60),
  count: wholeNumber(1, 10),
  on: flag(),
  at: instant(),
  tags: listOf(text(1, 5).required(), 0, 2),
});
const faultsOf = (input, context?) => Object.keys(checkInput(schema, input, context).fields ?? {});

describe('input fields', () => {
  it('count what a person sees, and store trimmed NFC', () => {
    expect(faultsOf({ title: `${'가'.repeat(59)}🏀` })).toEqual([]);
    expect(faultsOf({ title: '가'.repeat(61) })).toEqual(['title']);
    expect(checkInput(schema, { title: ' 농구왕 '.normalize('NFD') })).toEqual({
      value: { title: '농구왕' },
    });
  });

  it.each([
    { title: 'a\0b' },
    { title: 'ab\ud800' },
    { title: `ab${'\u0301'.repeat(2000)}` },
    { title: 12 },
    { title: { toString: 1 } },
    { count: '1 0' },
    { count: '7' },
    { count: 1.5 },
    { on: 'true' },
    { at: '2027-02-30T10:00:00Z' },
    { at: '2027-02-10T10:00:00' },
    { tags: ['a', null] },
    { tags: '["a"]' },
  ])('refuse %j at its field', (input) => {
    expect(faultsOf(input)).toEqual(Object.keys(input));
  });

  it('read numbers and flags from a query string', () => {
    expect(checkInput(schema, { count: '7', on: 'true' }, { fromQuery: true })).toEqual({
      value: { count: 7, on: true },
    });
    expect(faultsOf({ count: '1 0' }, { fromQuery: true })).toEqual(['count']);
  });

  it('ignore unknown keys, whatever their names', () => {
    expect(checkInput(schema, { constructor: 1, extra: 2, count: 3 })).toEqual({
      value: { count: 3 },
    });
  });
});
