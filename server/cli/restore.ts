import path from 'node:path';
import { Command } from 'commander';
import { totalsInWords } from '../backup/tally';
import { operate } from './control';

export const restoreCommand = new Command('restore')
  .description('fill an empty site, on either database, from a backup')
  .argument('<file>')
  .action(async (file: string) => {
    console.log(
      `Restored ${totalsInWords(await operate('restore', { file: path.resolve(file) }))}.`,
    );
  });
