/**
 * A backup is gzip over lines of JSON: a header, batches of rows, photos, and an end mark.
 * Gzip's checksum shows damage, and the end mark shows a file that stops short.
 */
import fs from 'node:fs';
import readline from 'node:readline';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';
import { OperatorError } from '../platform/config';

export const ARCHIVE_FORMAT = 1;

export type ArchiveEntry =
  | { type: 'courtmate-backup'; format: number; createdAt: string; migrations: string[] }
  /** `rows` is a JSON array as the database wrote it, kept as text so that no number is rounded. */
  | { type: 'rows'; table: string; count: number; rows: string }
  | { type: 'sequences'; values: Record<string, string> }
  | { type: 'photo'; key: string; base64: string }
  | { type: 'end' };

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeArchive(
  file: string,
  entries: AsyncIterable<ArchiveEntry>,
): Promise<void> {
  const draft = `${file}.partial`;
  async function* lines(): AsyncGenerator<string> {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }
  try {
    await pipeline(
      lines,
      zlib.createGzip({ level: 1 }),
      fs.createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await fs.promises.rename(draft, file);
  } catch (error) {
    await fs.promises.rm(draft, { force: true });
    throw new OperatorError(`No backup was written to ${file}: ${(error as Error).message}`);
  }
}

export async function* readArchive(file: string): AsyncGenerator<ArchiveEntry> {
  const text = zlib.createGunzip();
  const source = fs.createReadStream(file).on('error', (error) => text.destroy(error));
  let last: ArchiveEntry | undefined;
  try {
    for await (const line of readline.createInterface(source.pipe(text))) {
      const entry = JSON.parse(line) as ArchiveEntry;
      if (!last && entry.type !== 'courtmate-backup') throw new Error('it has no header');
      yield (last = entry);
    }
    if (last?.type !== 'end') throw new Error('it stops short');
  } catch (error) {
    throw new OperatorError(
      `${file} is damaged, or not a Courtmate backup (${(error as Error).message}). Nothing was changed.`,
    );
  } finally {
    source.destroy();
  }
}
