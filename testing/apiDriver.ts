/** Short ways to call the API and to set things up through it, wherever the server runs. */
import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import type { Tokens } from '@core/accounts/types';
import type { CardInput } from '@core/card/schemas';
import type { Court } from '@core/courts/types';
import { DAY } from '@core/time';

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

/** Null is a guest. */
export type Caller = { accessToken: string } | null;
export type Payload = InjectOptions['payload'];

export abstract class ApiDriver {
  private accounts = 0;

  /** `call(host, 'POST /games', body)` */
  abstract call(
    caller: Caller,
    route: string,
    body?: Payload,
    headers?: Record<string, string>,
  ): Promise<Answer>;

  abstract newCourt(court?: Partial<Omit<Court, 'id'>>, addedBy?: Caller): Promise<Court>;

  /** An ISO time this far from the server's now. */
  abstract fromNow(milliseconds: number): string;

  protected nextName(): string {
    return `player${++this.accounts}`;
  }

  /** As `call`, for a step that must succeed: returns the body, or throws. */
  async must(caller: Caller, route: string, body?: Payload): Promise<any> {
    const answer = await this.call(caller, route, body);
    if (answer.status >= 400)
      throw new Error(`${route} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** An account with no card yet. */
  async newAccount(): Promise<TestAccount> {
    const email = `${this.nextName()}@example.com`;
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

  /** An intermediate auto-approve game for ten, tomorrow, unless `game` says otherwise. */
  async newGame(host: Caller, game: Record<string, unknown> = {}): Promise<any> {
    const courtId = game.courtId ?? (await this.newCourt({}, host)).id;
    const defaults = {
      title: 'Evening run',
      level: 'intermediate',
      startAt: this.fromNow(DAY),
      durationMin: 120,
      capacity: 10,
      format: '5v5',
      autoApprove: true,
    };
    return this.must(host, 'POST /games', { ...defaults, ...game, courtId });
  }
}

/** A server in another process, over HTTP. */
export class RemoteApi extends ApiDriver {
  constructor(readonly origin: string) {
    super();
  }

  async call(caller: Caller, route: string, body?: Payload, headers = {}): Promise<Answer> {
    const [method, path] = route.split(' ');
    const isForm = body instanceof FormData;
    const reply = await fetch(this.origin + path, {
      method,
      body: isForm ? body : body && JSON.stringify(body),
      headers: {
        ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
        ...(body && !isForm ? { 'content-type': 'application/json' } : {}),
        ...headers,
      },
    });
    const parsed = reply.headers.get('content-type')?.includes('json')
      ? await reply.json()
      : Buffer.from(await reply.arrayBuffer());
    return {
      status: reply.status,
      body: parsed,
      code: parsed.error?.code,
      headers: Object.fromEntries(reply.headers),
    };
  }

  newCourt(court: Partial<Omit<Court, 'id'>>, addedBy: Caller): Promise<Court> {
    return this.must(addedBy, 'POST /courts', {
      name: `Court ${randomUUID()}`,
      ...SEOUL,
      addressText: '',
      indoor: false,
      ...court,
    });
  }

  fromNow(milliseconds: number): string {
    return new Date(Date.now() + milliseconds).toISOString();
  }

  /** Several drivers may share one site. */
  protected nextName(): string {
    return `p${randomUUID().slice(0, 13)}`;
  }

  /** Every item of a list, through all of its pages. */
  async all(caller: Caller, path: string): Promise<any[]> {
    const items = [];
    let cursor = '';
    do {
      const page = await this.must(
        caller,
        `GET ${path}${path.includes('?') ? '&' : '?'}limit=100${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}
