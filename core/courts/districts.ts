/**
 * Korea's si, gun and gu. Their centres were computed from Statistics Korea SGIS boundaries
 * (KOGL Type 1), as edited by vuski/admdongkor (CC BY 4.0).
 */
import type { Language } from '../language';
import { distanceM } from './distance';
import table from './districts.json';
import { searchKey, searchWords } from './search';
import type { Point } from './types';

export interface District extends Point {
  /** Names repeat across provinces; the official code does not. */
  code: string;
  nameKo: string;
  nameEn: string;
  provinceKo: string;
  provinceEn: string;
  former: { code: string; name: string }[];
}

export const DISTRICTS: readonly District[] = table;

/** Further than this from every district, a point is not in Korea. */
export const KOREA_REACH_M = 100_000;

export function districtByCode(code: string): District | undefined {
  return DISTRICTS.find((district) => district.code === code);
}

/** Gwangjin-gu: where the map opens until a player is located or picks an area. */
export const DEFAULT_DISTRICT = districtByCode('11215') as District;

export function districtName(district: District, language: Language): string {
  return language === 'ko' ? district.nameKo : district.nameEn;
}

export function provinceName(district: District, language: Language): string {
  return language === 'ko' ? district.provinceKo : district.provinceEn;
}

/** The districts whose centres are closest, nearest first. */
export function districtsAround(point: Point, count: number): District[] {
  return DISTRICTS.map((district) => ({ district, away: distanceM(point, district) }))
    .sort((one, other) => one.away - other.away)
    .slice(0, count)
    .map(({ district }) => district);
}

export function isInKorea(point: Point): boolean {
  // No district a whole degree of latitude away can be within reach.
  return DISTRICTS.some(
    (district) =>
      Math.abs(district.lat - point.lat) < 1 && distanceM(point, district) <= KOREA_REACH_M,
  );
}

/** Undefined abroad. */
export function nearestDistrict(point: Point): District | undefined {
  return isInKorea(point) ? districtsAround(point, 1)[0] : undefined;
}

/** People write 경남 for 경상남도, and 서울시 for 서울특별시. */
function shortProvince(name: string): string {
  return name.replace(/^(.).([남북])도.*/, '$1$2').replace(/(특별자치|특별|광역)(?=[시도])/, '');
}

/** Matches names, provinces and former names in either language. Those named by the words come first. */
export function searchDistricts(query: string): District[] {
  const words = searchWords(query);
  const holds = (names: string[]): boolean => {
    const key = names.map(searchKey).join(' ');
    return words.every((word) => key.includes(word));
  };
  const isNamed = ({ nameKo, nameEn }: District): number =>
    Number([nameKo, nameEn].some((name) => words.some((word) => searchKey(name).startsWith(word))));

  return DISTRICTS.filter(({ nameKo, nameEn, provinceKo, provinceEn, former }) =>
    holds([
      provinceKo + nameKo,
      shortProvince(provinceKo) + nameKo,
      nameEn,
      provinceEn,
      ...former.flatMap(({ name }) => [name, shortProvince(name)]),
    ]),
  ).sort((one, other) => isNamed(other) - isNamed(one));
}
