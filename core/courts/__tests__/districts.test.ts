import { expect, test } from 'vitest';
import { DEFAULT_DISTRICT, DISTRICTS, nearestDistrict, searchDistricts } from '../districts';

const found = (query) => searchDistricts(query).map((one) => `${one.provinceEn} ${one.nameEn}`);

test.each([
  '광진',
  '서울 광진구',
  '서울시광진구',
  'gwangjin',
  'GWANGJIN GU',
  'Gwangjin-gu, Seoul',
  '광진'.normalize('NFD'),
])('"%s" finds Gwangjin-gu', (query) => expect(searchDistricts(query)).toEqual([DEFAULT_DISTRICT]));

test('former and short names still find their districts', () => {
  expect(found('전라남도 목포')).toEqual(['Jeonnam-Gwangju Mokpo-si']);
  expect(found('광주광역시')).toHaveLength(5);
  expect(found('인천 중구')).toEqual(['Incheon Jemulpo-gu', 'Incheon Yeongjong-gu']);
  expect(found('경남 진주')).toEqual(['Gyeongsangnam-do Jinju-si']);
});

test('a district that bears the name comes before those of a province that does', () => {
  expect(found('광주')[0]).toBe('Gyeonggi-do Gwangju-si');
});

test('an empty search lists all, and nonsense none', () => {
  expect(searchDistricts('  ')).toHaveLength(DISTRICTS.length);
  expect(searchDistricts('.*')).toEqual([]);
});

test('a point abroad has no nearest district', () => {
  expect(nearestDistrict({ lat: 37.54, lng: 127.09 })).toBe(DEFAULT_DISTRICT);
  expect(nearestDistrict({ lat: 41.22, lng: 134.58 })).toBeUndefined();
});
