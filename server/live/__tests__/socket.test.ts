import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { CLOSE_CODES } from '@core/live/frames';
import { HOUR } from '@core/time';
import { endAllSessions } from '@server/accounts/sessions';
import { notify } from '@server/notifications/notify';
import { publish } from '@server/platform/events';
import { TEST_PASSWORD, TestSite } from '@testing/testSite';
import { TestSocket } from '@testing/testSocket';
import { siteForTests } from '@testing/vitestSite';
import { HEARTBEAT, MAX_FRAME_BYTES } from '..';
import { SOCKETS_PER_USER } from '../peers';

const server = await siteForTests();
const origin = await server.listen();
const connect = (account, options?) => TestSocket.open(origin, account.accessToken, options);
const gameEvent = (gameId, userIds, joinedCount = 2) =>
  ({ type: 'game', gameId, userIds, status: 'open', joinedCount }) as const;
const announce = (event) => server.site.transact((tx) => publish(tx, event));

describe('opening', () => {
  it('refuses a missing, damaged, expired or signed-out token with 401', async () => {
    const [expired, signedOut] = [await server.newAccount(), await server.newAccount()];
    await server.must(null, 'POST /auth/logout', { refreshToken: signedOut.refreshToken });
    for (const token of ['', 'nonsense', 'a&token=b', signedOut.accessToken])
      await expect(TestSocket.open(origin, token)).rejects.toThrow('401');
    server.travel(HOUR);
    await expect(connect(expired)).rejects.toThrow('401');
  });

  it('accepts a socket on no other route', async () => {
    const socket = new WebSocket(`${origin.replace('http', 'ws')}/health?token=secret`);
    await expect(once(socket, 'open')).rejects.toThrow('404');
  });

  it('starts with the badges, and raises them when a notice is stored', async () => {
    const player = await server.newPlayer();
    const client = await connect(player);
    expect(await client.next('badge.count')).toEqual({ messages: 0, notifications: 0 });
    await server.site.transact((tx) => notify(tx, new Date(), [player.id], { type: 'alert' }));
    expect(await client.next('badge.count')).toEqual({ messages: 0, notifications: 1 });
  });

  it('closes the oldest socket of an account that opens one too many', async () => {
    const account = await server.newAccount();
    const clients: TestSocket[] = [];
    while (clients.length <= SOCKETS_PER_USER) clients.push(await connect(account));
    expect(await clients[0]!.closed).toBe(CLOSE_CODES.replaced);
    await Promise.all(clients.slice(1).map((client) => client.settle()));
  });
});

describe('games', () => {
  it('tells entrants and watchers once each, and stops when a watcher moves on', async () => {
    const [entrant, watcher] = [await server.newAccount(), await server.newAccount()];
    const [inside, outside] = [await connect(entrant), await connect(watcher)];
    const [gameId, otherId] = [randomUUID(), randomUUID()];
    for (const client of [inside, outside]) {
      client.send('game.watch', { gameId });
      await client.settle();
    }
    await announce(gameEvent(gameId, [entrant.id]));
    for (const client of [inside, outside])
      expect(await client.next('game.updated')).toEqual({ gameId, status: 'open', joinedCount: 2 });

    outside.send('game.watch', { gameId: otherId });
    await outside.settle();
    await announce(gameEvent(gameId, [entrant.id], 3));
    await announce(gameEvent(otherId, [entrant.id], 4));
    expect((await inside.next('game.updated')).joinedCount).toBe(3);
    expect((await outside.next('game.updated')).joinedCount).toBe(4);
  });
});

describe('closing', () => {
  it('ends the sockets of one sign-in, and then of all', async () => {
    const first = await server.newAccount();
    const second = await server.must(null, 'POST /auth/login', {
      email: first.email,
      password: TEST_PASSWORD,
    });
    const [phone, laptop] = [await connect(first), await connect(second)];
    await server.must(null, 'POST /auth/logout', { refreshToken: first.refreshToken });
    expect(await phone.closed).toBe(CLOSE_CODES.signedOut);
    await laptop.settle();
    await server.site.transact((tx) => endAllSessions(tx, first.id));
    expect(await laptop.closed).toBe(CLOSE_CODES.signedOut);
  });

  it('sends every client to catch up after a gap in listening', async () => {
    const client = await connect(await server.newAccount());
    server.site.events.emit('gap');
    expect(await client.closed).toBe(CLOSE_CODES.outOfStep);
  });

  it('drops a reader that falls behind, and keeps serving the others', async () => {
    const account = await server.newAccount();
    const [slow, other] = [await connect(account), await connect(await server.newAccount())];
    const { clients } = server.api.websocketServer;
    const before = clients.size;
    slow.socket.pause();
    for (let sent = 0; sent < 2000 && clients.size === before; sent++) {
      slow.send('unknown', { clientId: 'x'.repeat(100_000) });
      await other.settle();
    }
    expect(clients.size).toBeLessThan(before);
    slow.socket.resume();
    expect(await slow.closed).toBe(1006);
  });

  it('drops a silent socket and an expired sign-in by heartbeat, and says goodbye on shutdown', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const own = await TestSite.open();
    const ownOrigin = await own.listen();
    const [account, lapsing] = [await own.newAccount(), await own.newAccount()];
    const silent = await TestSocket.open(ownOrigin, account.accessToken, { autoPong: false });
    const lively = await TestSocket.open(ownOrigin, account.accessToken);
    const lapsed = await TestSocket.open(ownOrigin, lapsing.accessToken);
    await own.site.db.deleteFrom('sessions').where('userId', '=', lapsing.id).execute();

    vi.advanceTimersByTime(HEARTBEAT);
    await once(lively.socket, 'ping');
    await lively.settle();
    expect(await lapsed.closed).toBe(CLOSE_CODES.signedOut);
    vi.advanceTimersByTime(HEARTBEAT);
    vi.useRealTimers();
    expect(await silent.closed).toBe(1006);

    await own.close();
    expect(await lively.closed).toBe(CLOSE_CODES.shuttingDown);
  });
});

describe('bad frames', () => {
  it('answers each with an error in the caller’s language, and stays open', async () => {
    const client = await connect(await server.newPlayer(), {
      headers: { 'accept-language': 'ko' },
    });
    const typed = fc.record({
      type: fc.constantFrom('message.send', 'game.watch', 'constructor', 7),
      data: fc.oneof(
        fc.jsonValue(),
        fc.record({ conversationId: fc.jsonValue(), body: fc.jsonValue(), gameId: fc.string() }),
      ),
    });
    const frames = fc.oneof(
      fc.string(),
      fc.uint8Array(),
      fc.json(),
      typed.map((frame) => JSON.stringify(frame)),
    );
    for (const frame of fc.sample(frames, { seed: 7, numRuns: 1000 })) {
      client.socket.send(frame);
      expect(await client.next('error')).toMatchObject({
        code: 'invalid',
        message: expect.stringMatching(/주세요/),
      });
    }
  });

  it('closes on a frame over the size limit', async () => {
    const client = await connect(await server.newAccount());
    client.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
    expect(await client.closed).toBe(1009);
  });
});
