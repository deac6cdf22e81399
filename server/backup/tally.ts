import { SECOND } from '@core/time';
import type { Progress } from '../platform/operation';
import type { ArchiveEntry } from './archive';

export interface Totals {
  rows: number;
  photoFiles: number;
}

export function totalsInWords({ rows, photoFiles }: Totals): string {
  return `${rows.toLocaleString('en')} rows and ${photoFiles.toLocaleString('en')} photo files`;
}

/** Counts the entries that pass, and says how far it is about once a second. */
export class Tally {
  readonly totals: Totals = { rows: 0, photoFiles: 0 };

  constructor(
    private readonly verb: string,
    private readonly progress: Progress,
  ) {}

  async *count(entries: AsyncIterable<ArchiveEntry>): AsyncGenerator<ArchiveEntry> {
    let spokeAt = performance.now();
    for await (const entry of entries) {
      yield entry;
      if (entry.type === 'rows') this.totals.rows += entry.count;
      if (entry.type === 'photo') this.totals.photoFiles++;
      if (performance.now() - spokeAt < SECOND) continue;
      spokeAt = performance.now();
      this.progress(`${this.verb} ${totalsInWords(this.totals)}…`);
    }
  }
}
