import path from 'node:path';
import { Command } from 'commander';
import { totalsInWords } from '../backup/tally';
import { operate } from './control';

export const backupCommand = new Command('backup')
  .description('write the database and photos to one new file, also while the site is in use')
  .argument('<file>')
  .action(async (file: string) => {
    console.log(
      `Backed up ${totalsInWords(await operate('backUp', { file: path.resolve(file) }))} to ${file}.`,
    );
  });
