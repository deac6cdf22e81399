import { expect, test } from 'vitest';
import { aroundFirstMatch, markMatches } from '../../search';
import { splitLinks } from '../links';
import { inThreads } from '../threads';

const shown = (runs) =>
  runs.map(({ text, matched, isLink }) => (matched || isLink ? `[${text}]` : text)).join('');

test.each([
  ['지도는 https://example.com/a?b=1 참고.', '지도는 [https://example.com/a?b=1] 참고.'],
  ['(http://example.com/a), ok', '([http://example.com/a]), ok'],
  ['영상https://example.com/v1을 보세요', '영상[https://example.com/v1]을 보세요'],
  ['https://example.com에서 예약', '[https://example.com]에서 예약'],
  ['https://example.com/wiki/농구', '[https://example.com/wiki/농구]'],
  [
    'javascript:alert(1) ftp://example.com a@example.com <b>example.com</b>',
    'javascript:alert(1) ftp://example.com a@example.com <b>example.com</b>',
  ],
])('only web addresses become links in %s', (text, expected) => {
  expect(shown(splitLinks(text))).toBe(expected);
});

test('matches are marked as they were written, and never inside a character', () => {
  expect(
    shown(markMatches('🏀 농구화를 ＮＩＫＥ Straße', `${'농구'.normalize('NFD')} nike SS`)),
  ).toBe('🏀 [농구]화를 [ＮＩＫＥ] Stra[ß]e');
  expect(shown(markMatches('a.c abc', '.'))).toBe('a[.]c abc');
});

test('a match deep in a long body is brought to the front', () => {
  expect(shown(aroundFirstMatch(`${'가'.repeat(3000)}덩크 끝`, '덩크'))).toBe(
    `…${'가'.repeat(24)}[덩크] 끝`,
  );
  expect(shown(aroundFirstMatch('no match here', '덩크'))).toBe('no match here');
});

test('replies follow their parent once each, and one without a parent says so', () => {
  const comment = (id, parentId, minute): any => ({
    id,
    parentId,
    createdAt: `2027-01-01T10:0${minute}:00Z`,
  });
  const [fresh, reply] = [comment('fresh', null, 9), comment('a2', 'a', 8)];
  const listed = [
    comment('a', null, 1),
    reply,
    fresh,
    comment('a1', 'a', 2),
    comment('b1', 'b', 3),
    reply,
    fresh,
  ];
  expect(inThreads(listed).map(({ id, orphaned }) => id + (orphaned ? '!' : ''))).toEqual([
    'a',
    'a1',
    'a2',
    'b1!',
    'fresh',
  ]);
});
