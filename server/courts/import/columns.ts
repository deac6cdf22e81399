/** What the headers of public files and typed lists mean. */
import { foldText } from '@core/text';

const HEADERS = {
  name: /^(name|court|title|(court|facility|place|park|venue)name|이름|명칭|코트|농구장|장소|(코트|농구장|시설|개방시설|체육시설|공원|장소)(명|이름))$/,
  lat: /^(lat|latitude|위도|y|y좌표)$/,
  lng: /^(lng|lon|long|longitude|경도|x|x좌표)$/,
  address: /^(addr|address|addresstext|소재지|.*주소)$/,
  indoor: /^(indoors?|isindoor|indooroutdoor|실내|실내여부|실내외|실내외구분)$/,
  /** The park or centre that a facility is in. */
  site: /^개방장소명$/,
  /** A file that has one of these lists other facilities too. */
  kind: /^(kind|type|sports?|category|facility(type|kind)|종류|종목|유형)$|시설(유형|종류|구분)|소분류|보유시설/,
  /** Says what else a facility has. */
  amenities: /^(부대시설정보|시설규모|서비스명)$/,
  status: /운영상태$/,
};

/** The places of the columns that have each meaning. */
export type Columns = Record<keyof typeof HEADERS, number[]> & { titles: string[] };

export function columnsOf(titles: string[]): Columns {
  // A note in brackets, as in "Latitude (WGS84)", is no part of the name.
  const keys = titles.map((title) => foldText(title).replace(/\(.*?\)|[^\p{L}]/gu, ''));
  const places = Object.entries(HEADERS).map(([meaning, pattern]) => [
    meaning,
    keys.flatMap((key, place) => (pattern.test(key) && !/홈페이지|메일/.test(key) ? [place] : [])),
  ]);
  return { ...Object.fromEntries(places), titles } as Columns;
}
