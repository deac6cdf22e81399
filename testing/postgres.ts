/** A throwaway PostgreSQL cluster on loopback. PGlite has one connection, so it hides every race. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { freePort } from './freePort';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

function findPrograms(): string | undefined {
  const debian = fs.existsSync(DEBIAN_HOME)
    ? fs.readdirSync(DEBIAN_HOME).map((version) => path.join(DEBIAN_HOME, version, 'bin'))
    : [];
  return [...debian, ...(process.env.PATH ?? '').split(path.delimiter)].find((folder) =>
    fs.existsSync(path.join(folder, 'initdb')),
  );
}

const programs = findPrograms();
export const POSTGRES_MISSING =
  'PostgreSQL is not installed (no initdb on PATH), so the tests that need it cannot run.';
/** In CI a missing PostgreSQL fails the tests that need it; elsewhere they are skipped, and say so. */
export const skipPostgres = !programs && !process.env.CI;

export interface Cluster {
  /** Makes an empty database and returns its URL. */
  newDatabase(): Promise<string>;
  start(): void;
  stop(): void;
  remove(): void;
}

export async function startCluster(
  settings: Record<string, string> = { fsync: 'off' },
): Promise<Cluster> {
  if (!programs) throw new Error(POSTGRES_MISSING);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(path.join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: 'pipe',
      ...owner,
    });

  const port = await freePort();
  const all = {
    port: String(port),
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  };
  run('initdb', '-U', 'courtmate', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  fs.appendFileSync(
    path.join(folder, 'data', 'postgresql.conf'),
    Object.entries(all)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const urlOf = (database: string): string => `postgres://courtmate@127.0.0.1:${port}/${database}`;
  let databases = 0;
  const cluster: Cluster = {
    async newDatabase() {
      const name = `site${++databases}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`);
      await client.end();
      return urlOf(name);
    },
    start: () => run('pg_ctl', 'start', '-w', '-l', 'log'),
    stop: () => run('pg_ctl', 'stop', '-w', '-m', 'fast'),
    remove() {
      if (fs.existsSync(path.join(folder, 'data', 'postmaster.pid')))
        run('pg_ctl', 'stop', '-w', '-m', 'immediate');
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
  cluster.start();
  return cluster;
}
