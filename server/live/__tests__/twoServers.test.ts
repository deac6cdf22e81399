import { sql } from 'kysely';
import { afterEach, expect, it } from 'vitest';
import { CLOSE_CODES } from '@core/live/frames';
import { newChat } from '@testing/chat';
import { startServer } from '@testing/command';
import type { RunningServer } from '@testing/command';
import { TestSocket } from '@testing/testSocket';
import { describeOnPostgres } from '@testing/vitestSite';

describeOnPostgres('two server processes', (server) => {
  let running: RunningServer[] = [];
  afterEach(() => Promise.all(running.map((process) => process.stop())));

  /** Ann is on the first process and Bo on the second. Both share the test site's database and secret. */
  async function spreadOut() {
    const { DATABASE_URL, DATA_DIR } = server.site.config;
    const settings = { DATABASE_URL, DATA_DIR, LOG_LEVEL: 'debug' };
    const [first, second] = await Promise.all([startServer(settings), startServer(settings)]);
    running = [first, second];
    const [ann, bo] = [await server.newPlayer(), await server.newPlayer()];
    const conversationId = await newChat(server, ann, bo);
    const annSocket = await TestSocket.open(first.origin, ann.accessToken);
    const boSocket = await TestSocket.open(second.origin, bo.accessToken);
    return { first, second, ann, bo, conversationId, annSocket, boSocket };
  }

  it('carry a message across, close each other’s sockets on sign-out, and log neither', async () => {
    const { first, second, ann, bo, conversationId, annSocket, boSocket } = await spreadOut();
    annSocket.send('message.send', { conversationId, body: 'Door code 4721' });
    expect((await boSocket.next('message.new')).body).toBe('Door code 4721');
    await boSocket.next('badge.count', ({ messages }) => messages === 1);

    await fetch(`${first.origin}/auth/logout`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ refreshToken: bo.refreshToken }),
    });
    expect(await boSocket.closed).toBe(CLOSE_CODES.signedOut);
    await expect(TestSocket.open(second.origin, bo.accessToken)).rejects.toThrow('401');

    // A client that has stopped reading must not hold up the shutdown.
    annSocket.socket.pause();
    expect([await first.stop(), await second.stop()]).toEqual([0, 0]);
    annSocket.socket.resume();
    expect(await annSocket.closed).toBe(CLOSE_CODES.shuttingDown);
    for (const secret of [ann.accessToken, bo.accessToken, 'Door code'])
      expect(first.output() + second.output()).not.toContain(secret);
  });

  it('send clients to catch up when the listening connection breaks, and then deliver again', async () => {
    const { first, second, ann, bo, conversationId, annSocket, boSocket } = await spreadOut();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where query like 'listen %'`.execute(
      server.site.db,
    );
    for (const socket of [annSocket, boSocket])
      expect(await socket.closed).toBe(CLOSE_CODES.outOfStep);

    const reader = await TestSocket.open(second.origin, bo.accessToken);
    const writer = await TestSocket.open(first.origin, ann.accessToken);
    writer.send('message.send', { conversationId, body: 'Back' });
    expect((await reader.next('message.new')).body).toBe('Back');
  });
});
