import fs from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { scratchFolder } from '@testing/vitestProcesses';
import { siteForTests } from '@testing/vitestSite';
import { readConfig } from '../config';
import { vacuumDueTables } from '../database/embeddedUpkeep';
import { appliedMigrations, migrate } from '../database/migrate';
import { kyselyOver, openEngine } from '../database/open';
import { MIGRATIONS } from '../migrations';
import { runSweep, whileSweepPaused } from '../sweeps';

const { site } = await siteForTests();

describe('migrations', () => {
  it('leave nothing behind when one fails', async () => {
    const broken = {
      ...MIGRATIONS,
      '900-fine': 'create table half (id int)',
      '901-broken': 'select 1 / 0',
    };
    await expect(migrate(site.db, broken)).rejects.toThrow('division by zero');
    expect(await appliedMigrations(site.db)).toEqual(Object.keys(MIGRATIONS));
    await expect(sql`select from half`.execute(site.db)).rejects.toThrow('does not exist');
  });

  it('refuse a database from a newer release', async () => {
    const older = Object.fromEntries(Object.entries(MIGRATIONS).slice(0, -1));
    await expect(migrate(site.db, older)).rejects.toThrow('from a newer release');
  });
});

it('a paused sweep runs again once the pause ends', async () => {
  const sweep = { name: 'counting', run: vi.fn(async () => false) };
  await whileSweepPaused(site, sweep, () => runSweep(site, sweep));
  expect(sweep.run).toHaveBeenCalledTimes(0);
  await runSweep(site, sweep);
  expect(sweep.run).toHaveBeenCalledTimes(1);
});

it('the embedded database syncs each commit to disk, and vacuums what has changed', async () => {
  const engine = await openEngine(readConfig({ DATA_DIR: scratchFolder() }), site.log);
  onTestFinished(() => engine.close());
  const db = kyselyOver(engine);
  await sql`create table notes (id int)`.execute(db);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 1; commit <= 5; commit++) {
    fsync.mockClear();
    await sql`insert into notes select generate_series(1, 100)`.execute(db);
    expect(fsync).toHaveBeenCalled();
  }

  await vacuumDueTables(engine);
  expect(
    (await sql`select reltuples from pg_class where relname = 'notes'`.execute(db)).rows,
  ).toEqual([{ reltuples: 500 }]);
});
