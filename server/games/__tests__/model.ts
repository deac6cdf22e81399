/** Random operations on a few games and players, and what must hold whatever they were. */
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { LEVELS } from '@core/card/types';
import type { Level } from '@core/card/types';
import { HOUR, MINUTE } from '@core/time';
import type { TestSite } from '@testing/testSite';
import { tableFor } from './table';
import type { Someone } from './table';

const PLAYERS = 14;
const LIVE_GAMES = 6;
const WEIGHTS = {
  join: 40,
  leave: 14,
  approve: 10,
  remove: 4,
  edit: 16,
  cancel: 1,
  finish: 2,
  wait: 3,
};

const dice = fc.array(fc.noBias(fc.nat(9999)), { minLength: 6, maxLength: 6 });
const kinds = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array<string>(weight).fill(kind));

export function randomRolls(seed: number, count: number): number[][] {
  return fc.sample(dice, { seed, numRuns: count });
}

interface GameState {
  id: string;
  hostId: string;
  level: Level;
  status: string;
  capacity: number;
  joinedCount: number;
  autoApprove: boolean;
  start: number;
  end: number;
  states: Record<string, string>;
}

const pick = <Item>(items: readonly Item[], roll = 0) => items[roll % items.length] as Item;
const overlaps = (one: GameState, other: GameState) =>
  one.id !== other.id && one.start < other.end && other.start < one.end;
const inState = (game: GameState, ...states: string[]) =>
  Object.keys(game.states).filter((userId) => states.includes(game.states[userId] ?? ''));

export class Model {
  private readonly outcomes = new Set<string>();
  private games: GameState[] = [];

  private constructor(
    private readonly server: TestSite,
    private readonly players: (Someone & { level: Level })[],
    private readonly courtId: string,
  ) {}

  static async open(server: TestSite): Promise<Model> {
    const players = [];
    for (let index = 0; index < PLAYERS; index++) {
      const level = pick(['beginner', 'intermediate', 'intermediate', 'advanced'] as const, index);
      players.push({ ...(await tableFor(server).newPlayer(level)), level });
    }
    return new Model(server, players, (await server.newCourt()).id);
  }

  private get now(): number {
    return this.server.site.now().getTime();
  }

  private player(userId: string) {
    return pick(this.players.filter(({ id }) => id === userId));
  }

  private call([kindRoll, gameRoll, playerRoll, a = 0, b = 0, c = 0]: number[]): [
    string,
    Someone,
    string,
    object?,
  ] {
    const anyone = pick(this.players, playerRoll);
    const startAt = new Date((Math.ceil(this.now / HOUR) + 1 + (b % 9)) * HOUR).toISOString();
    const fields = {
      startAt,
      capacity: 2 + (c % 4),
      autoApprove: b % 3 > 0,
      durationMin: 60 + (c % 3) * 60,
      level: pick(LEVELS, b),
    };
    if (this.games.filter(({ start }) => start > this.now).length < LIVE_GAMES)
      return [
        'create',
        anyone,
        'POST /games',
        {
          ...fields,
          level: pick([anyone.level, 'intermediate'], a),
          courtId: this.courtId,
          title: 'Run',
          format: 'free',
        },
      ];

    const kind = pick(kinds, kindRoll);
    const game = pick(this.games, gameRoll);
    const [host, path] = [this.player(game.hostId), `/games/${game.id}`];
    const among = (...states: string[]) =>
      pick([...this.players.filter(({ id }) => inState(game, ...states).includes(id)), anyone], a);
    if (kind === 'join')
      return [
        kind,
        anyone,
        `POST ${path}/join`,
        { waitlist: a % 5 > 0, acceptLevelGap: b % 5 > 0 },
      ];
    if (kind === 'leave') return [kind, among('approved', 'pending'), `POST ${path}/leave`];
    if (kind === 'edit')
      return [kind, host, `PATCH ${path}`, Object.fromEntries([pick(Object.entries(fields), a)])];
    if (kind === 'approve')
      return [kind, host, `POST ${path}/entries/${among('pending').id}/approve`];
    if (kind === 'remove')
      return [
        kind,
        host,
        `POST ${path}/entries/${among('approved', 'pending', 'waitlisted').id}/remove`,
      ];
    return [kind, host, `POST ${path}/${kind}`];
  }

  /** Returns the minutes to wait if that is what was rolled, and otherwise makes the call. */
  async act(rolls: number[]): Promise<number> {
    const [kind, caller, route, body] = this.call(rolls);
    if (kind === 'wait') return 1 + ((rolls[3] ?? 0) % 40);
    const { status, code } = await this.server.call(caller, route, body);
    expect(status, route).toBeLessThan(500);
    this.outcomes.add(code ?? kind);
    return 0;
  }

  async wait(minutes: number): Promise<void> {
    if (minutes === 0) return;
    this.server.travel(minutes * MINUTE);
    await this.server.sweep();
  }

  /** Worked out from the stored rows alone, with none of the rules under test. */
  async check(): Promise<void> {
    const { rows: games } = await sql<GameState>`
      select id, host_id, level, status, capacity, joined_count, auto_approve,
        extract(epoch from start_at)::float8 * 1000 as start,
        extract(epoch from start_at)::float8 * 1000 + duration_min * 60000 as end,
        (select json_object_agg(user_id, state) from entries where game_id = games.id) as states
      from games where status in ('open', 'full') order by created_at`.execute(this.server.site.db);
    this.games = games;
    const holding = (game: GameState) =>
      inState(game, 'host', 'approved', game.start > this.now ? 'pending' : '');
    const isBusy = (userId: string, game: GameState) =>
      games.some((other) => overlaps(game, other) && holding(other).includes(userId));

    const faults = games.flatMap((game) => {
      const seated = inState(game, 'host', 'approved').length;
      const seatIsFree =
        game.autoApprove && seated < game.capacity && this.now < game.start - 30 * MINUTE;
      const isEligible = (userId: string) =>
        !isBusy(userId, game) &&
        Math.abs(LEVELS.indexOf(this.player(userId).level) - LEVELS.indexOf(game.level)) < 2;
      return Object.entries({
        'over capacity': seated > game.capacity,
        'wrong count': seated !== game.joinedCount,
        'wrong status': (game.status === 'full') !== (seated === game.capacity),
        'in two games at once': holding(game).some((userId) => isBusy(userId, game)),
        'waits behind a free seat':
          seatIsFree && inState(game, 'waitlisted', 'pending').some(isEligible),
      }).flatMap(([fault, holds]) => (holds ? [{ fault, game }] : []));
    });
    expect(faults).toEqual([]);
  }

  /** Games played agree with the rosters, and the run reached every kind of outcome. */
  async checkAtEnd(): Promise<void> {
    const { db } = this.server.site;
    const { rows } = await sql`select user_id from standings where games_finished <> (
      select count(*) from entries join games on games.id = game_id
      where entries.user_id = standings.user_id and status = 'finished' and state in ('host', 'approved'))`.execute(
      db,
    );
    expect(rows).toEqual([]);
    const notices = await db.selectFrom('notifications').select('type').distinct().execute();
    expect([...this.outcomes, ...notices.map(({ type }) => type)]).toEqual(
      expect.arrayContaining([
        'join',
        'leave',
        'approve',
        'remove',
        'edit',
        'cancel',
        'full',
        'overlap',
        'closed',
        'waitlist_move',
        'lapse',
        'game_finished',
      ]),
    );
  }
}
