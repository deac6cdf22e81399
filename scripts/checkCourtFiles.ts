/** Imports every CSV in a folder of real public court files, twice, and plays a game at one of the courts. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Court } from '@core/courts/types';
import { RemoteApi } from '@testing/apiDriver';
import { runCommand, startServer } from '@testing/command';
import { runMainJob } from './mainJob';

const [folder = '.', fewestCourts = '1'] = process.argv.slice(2);
const settings = { DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-courts-')) };

async function importAll(origin: string): Promise<Court[]> {
  for (const name of fs.readdirSync(folder).filter((file) => file.endsWith('.csv'))) {
    const { code, output } = await runCommand(
      ['courts', 'import', path.join(folder, name)],
      settings,
    );
    assert.equal(code, 0, output);
  }
  return new RemoteApi(origin).all(null, '/courts');
}

async function main(): Promise<void> {
  const server = await startServer(settings);
  try {
    const courts = await importAll(server.origin);
    console.log(`Imported ${courts.length} courts.`);
    assert.ok(courts.length >= Number(fewestCourts), `at least ${fewestCourts} courts`);
    assert.equal(
      (await importAll(server.origin)).length,
      courts.length,
      'importing again adds nothing',
    );
    await runMainJob(server.origin, courts[0]);
  } finally {
    await server.stop();
    fs.rmSync(settings.DATA_DIR, { recursive: true, force: true });
  }
}

void main();
