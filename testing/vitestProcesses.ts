/** Folders, servers and clusters that last for one test. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { it, onTestFinished } from 'vitest';
import { RemoteApi } from './apiDriver';
import { startServer } from './command';
import type { RunningServer, Settings } from './command';
import { POSTGRES_MISSING, skipPostgres, startCluster } from './postgres';
import type { Cluster } from './postgres';

export function scratchFolder(): string {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-test-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A new site's settings, with rate limits out of the way. */
export function siteSettings(more: Settings = {}): Settings & { DATA_DIR: string } {
  return { DATA_DIR: scratchFolder(), RATE_LIMIT_SCALE: '10000', ...more };
}

export async function serve(
  settings: Settings,
  nodeArguments?: string[],
): Promise<RunningServer & { api: RemoteApi }> {
  const server = await startServer(settings, nodeArguments);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return { ...server, api: new RemoteApi(server.origin) };
}

export function itWithPostgres(title: string, test: (cluster: Cluster) => Promise<void>): void {
  it(`${title} (PostgreSQL)`, async ({ skip }) => {
    skip(skipPostgres, POSTGRES_MISSING);
    const cluster = await startCluster();
    onTestFinished(() => cluster.remove());
    await test(cluster);
  });
}
