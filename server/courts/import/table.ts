/** From a file's bytes to its header and the rows under it. */
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { OperatorError } from '../../platform/config';
import { columnsOf } from './columns';
import type { Columns } from './columns';

const TRUSTED_GUESSES = /^(ASCII|UTF-8|UTF-16[LB]E|EUC-KR)$/;
const SEPARATORS = [',', ';', '\t'];
const ROWS_SEARCHED_FOR_HEADER = 50;

export interface Table {
  columns: Columns;
  /** `number` is the row as a spreadsheet shows it. */
  rows: { number: number; cells: string[] }[];
}

function decode(bytes: Buffer, chosen?: string): string {
  const encoding = chosen ?? chardet.detect(bytes) ?? '';
  const usable = chosen ? iconv.encodingExists(chosen) : TRUSTED_GUESSES.test(encoding);
  const text = usable ? iconv.decode(bytes, encoding) : undefined;
  if (text === undefined || /[\0\uFFFD]/.test(text)) {
    throw new OperatorError(
      `The file cannot be read as ${chosen ?? 'UTF-8, UTF-16 or CP949'} text. Save it as CSV in UTF-8, or name its encoding, as in --encoding cp949.`,
    );
  }
  return text.replace(/\r\n?/g, '\n');
}

const isHeader = ({ name, lat, lng }: Columns): boolean =>
  [name, lat, lng].every((places) => places.length > 0);

export function readTable(bytes: Buffer, encoding?: string): Table {
  if (bytes.length === 0) throw new OperatorError('The file is empty.');
  const text = decode(bytes, encoding);
  // A title above the header misleads the parser's own guess at the separator.
  for (const delimiter of SEPARATORS) {
    const top = Papa.parse<string[]>(text, {
      delimiter,
      preview: ROWS_SEARCHED_FOR_HEADER,
    }).data.map(columnsOf);
    const headerAt = top.findIndex(isHeader);
    const columns = top[headerAt];
    if (!columns) continue;

    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    if (errors[0])
      throw new OperatorError(
        `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is misplaced or never closed.`,
      );
    const rows = data.map((cells, index) => ({
      number: index + 1,
      cells: cells.map((cell) => cell.normalize('NFC').replace(/\s+/g, ' ').trim()),
    }));
    return { columns, rows: rows.slice(headerAt + 1).filter(({ cells }) => cells.some(Boolean)) };
  }
  throw new OperatorError(
    'No header row was found. It needs columns for name, latitude and longitude (이름, 위도, 경도), separated by commas, semicolons or tabs.',
  );
}
