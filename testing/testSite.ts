/** The real server with a clock that tests can move. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { InjectOptions } from 'fastify';
import { sql } from 'kysely';
import type { Court } from '@core/courts/types';
import { buildApp } from '@server/app';
import { AREAS } from '@server/areas';
import { newCourtRow } from '@server/courts/newCourt';
import { IN_MEMORY, readConfig } from '@server/platform/config';
import type { Api } from '@server/platform/http/api';
import { openSite } from '@server/platform/site';
import type { Site } from '@server/platform/site';
import { runSweep } from '@server/platform/sweeps';
import { ApiDriver, SEOUL } from './apiDriver';
import type { Answer, Caller, Payload } from './apiDriver';

export { SEOUL, TEST_PASSWORD } from './apiDriver';
export type { TestAccount, TestPlayer } from './apiDriver';

export interface TestSiteOptions {
  settings?: Record<string, string>;
  demo?: boolean;
  webRoot?: string;
}

export class TestSite extends ApiDriver {
  private constructor(
    readonly site: Site,
    readonly api: Api,
    private readonly clock: { offset: number },
  ) {
    super();
  }

  static async open({ settings, demo = false, webRoot }: TestSiteOptions = {}): Promise<TestSite> {
    const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-test-'));
    const config = readConfig({
      DATA_DIR,
      DATABASE_URL: IN_MEMORY,
      LOG_LEVEL: 'error',
      ...settings,
    });
    const clock = { offset: 0 };
    const site = await openSite({ ...config, demo }, () => Date.now() + clock.offset);
    return new TestSite(site, await buildApp(site, webRoot), clock);
  }

  /** Starts listening on loopback and returns the origin. */
  async listen(): Promise<string> {
    this.site.publicUrl = await this.api.listen({ port: 0, host: '127.0.0.1' });
    return this.site.publicUrl;
  }

  async close(): Promise<void> {
    await this.api.close();
    await this.site.close();
    fs.rmSync(this.site.config.DATA_DIR, { recursive: true, force: true });
  }

  /** Empties every table and puts the clock right. */
  async reset(): Promise<void> {
    this.clock.offset = 0;
    const { rows } = await sql<{
      name: string;
    }>`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'migrations'`.execute(
      this.site.db,
    );
    await sql`truncate ${sql.join(rows.map(({ name }) => sql.id(name)))} cascade`.execute(
      this.site.db,
    );
  }

  /** Moves the server's clock, forwards or back. */
  travel(milliseconds: number): void {
    this.clock.offset += milliseconds;
  }

  fromNow(milliseconds: number): string {
    return new Date(this.site.now().getTime() + milliseconds).toISOString();
  }

  async sweep(): Promise<void> {
    for (const sweep of AREAS.flatMap((area) => area.sweeps ?? []))
      await runSweep(this.site, sweep);
  }

  /** An access token for this account's sign-in that is valid now, however far the clock has moved. */
  tokenOf({ accessToken }: { accessToken: string }): string {
    const { sub, sid } = JSON.parse(
      Buffer.from(accessToken.split('.')[1] ?? '', 'base64url').toString(),
    );
    return this.site.accessTokens.issue({ userId: sub, sessionId: sid });
  }

  async call(
    caller: Caller,
    route: string,
    body?: Payload,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const [method, ...url] = route.split(' ');
    const reply = await this.api.inject({
      method: method as InjectOptions['method'],
      url: url.join(' '),
      payload: body,
      headers: { ...(caller && { authorization: `Bearer ${this.tokenOf(caller)}` }), ...headers },
    });
    const parsed = String(reply.headers['content-type']).includes('json')
      ? reply.json()
      : reply.body;
    return {
      status: reply.statusCode,
      body: parsed,
      code: parsed?.error?.code,
      headers: reply.headers,
    };
  }

  newCourt(court: Partial<Omit<Court, 'id'>> = {}): Promise<Court> {
    const row = newCourtRow(
      { name: 'Test court', ...SEOUL, addressText: '', indoor: false, ...court },
      this.site.now(),
    );
    return this.site.db
      .insertInto('courts')
      .values(row)
      .returning(['id', 'name', 'lat', 'lng', 'addressText', 'indoor'])
      .executeTakeFirstOrThrow();
  }
}
