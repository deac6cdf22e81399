/** The real server with a clock that tests can move, and short ways to call it. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { InjectOptions } from 'fastify';
import { sql } from 'kysely';
import type { Tokens } from '@core/accounts/types';
import type { CardInput } from '@core/card/schemas';
import type { Court } from '@core/courts/types';
import { buildApp } from '@server/app';
import { AREAS } from '@server/areas';
import { newCourtRow } from '@server/courts/newCourt';
import { IN_MEMORY, readConfig } from '@server/platform/config';
import type { Api } from '@server/platform/http/api';
import { openSite } from '@server/platform/site';
import type { Site } from '@server/platform/site';
import { runSweep } from '@server/platform/sweeps';

export const TEST_PASSWORD = 'a long test password';
export const SEOUL = { lat: 37.5446, lng: 127.0559 };

export interface TestAccount extends Tokens {
  id: string;
  email: string;
}

export interface TestPlayer extends TestAccount {
  nickname: string;
}

export interface Answer {
  status: number;
  body: any;
  /** The error's code, if it is one. */
  code?: string;
  headers: Record<string, unknown>;
}

export interface TestSiteOptions {
  settings?: Record<string, string>;
  demo?: boolean;
  webRoot?: string;
}

type Caller = { accessToken: string } | null;

export class TestSite {
  private accounts = 0;

  private constructor(
    readonly site: Site,
    readonly api: Api,
    private readonly clock: { offset: number },
  ) {}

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

  /** An ISO time this far from the server's now. */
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

  /** `call(host, 'POST /games', body)`; a null caller is a guest. */
  async call(
    caller: Caller,
    route: string,
    body?: InjectOptions['payload'],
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

  /** As `call`, for a step that must succeed: returns the body, or throws. */
  async must(caller: Caller, route: string, body?: InjectOptions['payload']): Promise<any> {
    const answer = await this.call(caller, route, body);
    if (answer.status >= 400)
      throw new Error(`${route} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** An account with no card yet. */
  async newAccount(): Promise<TestAccount> {
    const email = `player${++this.accounts}@example.com`;
    const tokens: Tokens = await this.must(null, 'POST /auth/signup', {
      email,
      password: TEST_PASSWORD,
      acceptTerms: true,
    });
    return { ...tokens, id: tokens.user.id, email };
  }

  /** An account with a card: intermediate, all sixes, unless `card` says otherwise. */
  async newPlayer(card: Partial<CardInput> = {}): Promise<TestPlayer> {
    const account = await this.newAccount();
    const sixes = { three: 6, mid: 6, dribble: 6, pass: 6, speed: 6, stamina: 6, defense: 6 };
    const defaults = {
      nickname: account.email.split('@')[0],
      position: 'SG',
      playstyle: 'shooter',
      level: 'intermediate',
    };
    const { nickname } = await this.must(account, 'PUT /me/card', {
      ...defaults,
      ...sixes,
      ...card,
    });
    return { ...account, nickname, user: await this.must(account, 'GET /me') };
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

  /** An intermediate auto-approve game for ten, tomorrow, unless `game` says otherwise. */
  async newGame(host: Caller, game: Record<string, unknown> = {}): Promise<any> {
    const courtId = game.courtId ?? (await this.newCourt()).id;
    const defaults = {
      title: 'Evening run',
      level: 'intermediate',
      startAt: this.fromNow(24 * 3600_000),
      durationMin: 120,
      capacity: 10,
      format: '5v5',
      autoApprove: true,
    };
    return this.must(host, 'POST /games', { ...defaults, courtId, ...game });
  }
}
