/** Gives a Vitest file one server, emptied before each test. */
import { afterAll, beforeEach, describe } from 'vitest';
import { POSTGRES_MISSING, skipPostgres, startCluster } from './postgres';
import { TestSite } from './testSite';
import type { TestSiteOptions } from './testSite';

/** `const server = await siteForTests()`, at the top of the file. */
export async function siteForTests(options?: TestSiteOptions): Promise<TestSite> {
  const server = await TestSite.open(options);
  beforeEach(() => server.reset());
  afterAll(() => server.close());
  return server;
}

/** A suite on a real PostgreSQL, with rate limits out of the way. */
export function describeOnPostgres(title: string, suite: (server: TestSite) => void): void {
  if (skipPostgres) {
    console.warn(`SKIPPED "${title}": ${POSTGRES_MISSING}`);
    describe.skip(title, () => {});
    return;
  }
  describe(`${title} (PostgreSQL)`, async () => {
    const cluster = await startCluster();
    afterAll(() => cluster.remove());
    suite(
      await siteForTests({
        settings: { DATABASE_URL: await cluster.newDatabase(), RATE_LIMIT_SCALE: '1000' },
      }),
    );
  });
}
