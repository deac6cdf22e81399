import fs from 'node:fs';
import { Command } from 'commander';
import { readCourts } from '../courts/import/readCourts';
import { readTable } from '../courts/import/table';
import { OperatorError } from '../platform/config';
import { operate } from './control';

const MAX_FILE_MB = 100;

function bytesOf(file: string): Buffer {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new OperatorError(`There is no file named ${file}.`);
  if (stats.size > MAX_FILE_MB * 1e6)
    throw new OperatorError(`${file} is over ${MAX_FILE_MB} MB. Split it, and import each part.`);
  return fs.readFileSync(file);
}

export const courtsCommand = new Command('courts').description(
  'manage the courts that games are played at',
);

courtsCommand
  .command('import')
  .description(
    'add the basketball courts in a CSV file: a public facility file, or a list of name, latitude and longitude',
  )
  .argument('<file>')
  .option('--encoding <name>', 'such as cp949 or utf-8, where it cannot be told from the file')
  .action(async (file: string, { encoding }: { encoding?: string }) => {
    const { courts, skipped, otherFacilities } = readCourts(readTable(bytesOf(file), encoding));
    const { added, known } = await operate('storeCourts', courts);
    for (const { row, reason } of skipped) console.log(`Skipped row ${row}: ${reason}`);
    if (otherFacilities > 0)
      console.log(`Passed over ${otherFacilities} rows whose kind of facility is not basketball.`);
    console.log(`Added ${added}, already known ${known}, skipped ${skipped.length}.`);
  });
