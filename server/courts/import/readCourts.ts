/** Picks the basketball courts out of a table, and says why each other row was left. */
import { KOREA_REACH_M, isInKorea } from '@core/courts/districts';
import { courtSchema } from '@core/courts/schemas';
import type { CourtInput } from '@core/courts/schemas';
import { checkInput } from '@core/validation';
import type { Columns } from './columns';
import type { Table } from './table';

/** 수중농구대 is a hoop in a swimming pool. */
const BASKETBALL = /(?<!수중 ?)농구|basketball/i;
const OTHER_PITCH = /(축구|족구|테니스|배드민턴|풋살|게이트볼|야구|배구)(경기)?장/;
const UNDER_A_ROOF = /실내|체육관|강당|(체육|스포츠|문화)센터/;
const OPEN_AIR = /실외|야외|옥외/;
const CLOSED = /휴관|폐관|폐쇄|폐업/;
const YES = /^(y|yes|true|1|o|indoors?|예|네|실내|참)$/i;
const NO = /^(|n|no|false|0|x|outdoors?|아니[오요]|실외|야외|거짓)$/i;

export interface CourtFile {
  courts: CourtInput[];
  skipped: { row: number; reason: string }[];
  /** Rows that list some other kind of facility. */
  otherFacilities: number;
}

type Cells = (meaning: Exclude<keyof Columns, 'titles'>) => string[];

/** Degrees have no thousands, so a comma is a decimal mark. */
function degrees(typed = ''): number {
  const cell = typed.normalize('NFKC');
  return /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(cell) ? Number(cell.replace(',', '.')) : NaN;
}

/** The court in a row, or the reason that it holds none. */
function courtOf(cells: Cells, isPublicFile: boolean): CourtInput | string {
  const [[typedName = ''], [site], [typedLat], [typedLng], [typedIndoor = '']] = [
    cells('name'),
    cells('site'),
    cells('lat'),
    cells('lng'),
    cells('indoor'),
  ];
  const [lat, lng] = [degrees(typedLat), degrees(typedLng)];
  if (cells('status').some((status) => CLOSED.test(status))) return `${typedName} is closed`;
  if (Number.isNaN(lat) || Number.isNaN(lng))
    return `bad coordinates "${typedLat ?? ''}", "${typedLng ?? ''}"`;
  if (!isInKorea({ lat, lng })) {
    const why = isInKorea({ lat: lng, lng: lat })
      ? 'latitude and longitude are swapped'
      : `over ${KOREA_REACH_M / 1000} km from every district`;
    return `bad coordinates ${lat}, ${lng}: ${why}`;
  }
  if (!YES.test(typedIndoor) && !NO.test(typedIndoor))
    return `indoor is "${typedIndoor}", not yes or no`;

  // A football pitch's row that lists a basketball court beside it stands for the whole site.
  const name =
    site && OTHER_PITCH.test(typedName) && !BASKETBALL.test(typedName) ? site : typedName;
  const described = [typedName, ...cells('kind')].join(' ');
  const checked = checkInput(courtSchema, {
    name: isPublicFile ? name.replace(/ ?> ?/g, ' ') : name,
    lat,
    lng,
    addressText: cells('address')[0] ?? '',
    indoor: typedIndoor
      ? YES.test(typedIndoor)
      : isPublicFile && UNDER_A_ROOF.test(described) && !OPEN_AIR.test(described),
  });
  return checked.fields
    ? Object.entries(checked.fields)
        .map(([field, { en }]) => `${field}: ${en}`)
        .join(' ')
    : checked.value;
}

export function readCourts({ columns, rows }: Table): CourtFile {
  const file: CourtFile = { courts: [], skipped: [], otherFacilities: 0 };
  const isPublicFile = columns.kind.length > 0;
  for (const row of rows) {
    const cells: Cells = (meaning) =>
      columns[meaning]
        .map((place) => row.cells[place] ?? '')
        .filter((cell) => cell && cell !== '-');
    if (
      isPublicFile &&
      !BASKETBALL.test([cells('name'), cells('kind'), cells('amenities')].join())
    ) {
      file.otherFacilities++;
      continue;
    }
    const overflows = row.cells.slice(columns.titles.length).some(Boolean);
    const court = overflows
      ? 'more cells than the header has; put a cell that holds the separator in quotation marks'
      : courtOf(cells, isPublicFile);
    if (typeof court === 'string') file.skipped.push({ row: row.number, reason: court });
    else file.courts.push(court);
  }
  return file;
}
