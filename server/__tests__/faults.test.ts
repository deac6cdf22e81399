import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import WebSocket from 'ws';
import { TEST_PASSWORD } from '@testing/apiDriver';
import { runCommand } from '@testing/command';
import { itWithPostgres, serve, siteSettings } from '@testing/vitestProcesses';

const PATIENCE = { timeout: 60_000, interval: 20 };

/** Four writers post until stopped, and keep the id of every post that was acknowledged. */
function keepPosting(api, author, acknowledged) {
  const refusals = new Set();
  let stopped = false;
  const writers = Array.from({ length: 4 }, async () => {
    while (!stopped) {
      const answer = await api
        .call(author, 'POST /posts', { tab: 'free', title: 'Still here', body: '농구 한 판' })
        .catch(() => null);
      if (answer?.status === 201) acknowledged.push(answer.body.id);
      else {
        refusals.add(answer?.status ?? 'no answer');
        await delay(10);
      }
    }
  });
  const untilMore = (count) => {
    const goal = acknowledged.length + count;
    return vi.waitUntil(() => acknowledged.length >= goal, PATIENCE);
  };
  const stop = () => {
    stopped = true;
    return Promise.all(writers);
  };
  return { refusals, untilMore, stop };
}

async function lostAmong(acknowledged, api) {
  const stored = new Set((await api.all(null, '/posts')).map(({ id }) => id));
  return acknowledged.filter((id) => !stored.has(id));
}

it(
  'twenty rounds of kill -9 on the embedded database lose no acknowledged write',
  { timeout: 600_000 },
  async () => {
    const settings = siteSettings();
    const acknowledged = [];
    let server = await serve(settings);
    const author = await server.api.newPlayer();

    for (let round = 1; round <= 20; round++) {
      const load = keepPosting(server.api, author, acknowledged);
      await load.untilMore(round * 3);
      await server.stop('SIGKILL');
      await load.stop();
      server = await serve(settings);
    }
    expect(await lostAmong(acknowledged, server.api)).toEqual([]);
  },
);

it('a second server on one data folder is refused, even while the first is paused', async () => {
  const settings = siteSettings();
  const first = await serve(settings);
  first.process.kill('SIGSTOP');
  const second = await runCommand(['serve'], settings);
  first.process.kill('SIGCONT');
  expect(second).toEqual({ code: 1, output: expect.stringContaining('Another Courtmate process') });
  expect((await first.api.call(null, 'GET /health')).status).toBe(200);
});

it('SIGTERM lets a request in flight finish, and then exits cleanly', async () => {
  const server = await serve(siteSettings());
  const request = http.request(`${server.origin}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exit = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.origin}/health`)).rejects.toThrow(), PATIENCE);
  request.end(
    JSON.stringify({ email: 'late@example.com', password: TEST_PASSWORD, acceptTerms: true }),
  );
  const [reply] = await once(request, 'response');
  expect(reply.resume().statusCode).toBe(201);
  expect(await exit).toBe(0);
});

itWithPostgres(
  'a restart of the database under load gives 503s, loses nothing, and heals',
  async (cluster) => {
    const server = await serve(siteSettings({ DATABASE_URL: await cluster.newDatabase() }));
    const [host, player] = [await server.api.newPlayer(), await server.api.newPlayer()];
    const game = await server.api.newGame(host);
    const acknowledged = [];
    const load = keepPosting(server.api, host, acknowledged);
    await load.untilMore(20);

    cluster.stop();
    expect((await server.api.call(null, 'GET /health')).status).toBe(503);
    await vi.waitUntil(() => load.refusals.size > 0, PATIENCE);
    cluster.start();
    await load.untilMore(20);
    await load.stop();
    expect([...load.refusals]).toEqual([503]);
    expect(await lostAmong(acknowledged, server.api)).toEqual([]);

    // Events reach a socket only through the listener, so this shows that it came back too.
    await vi.waitFor(async () => {
      const socket = new WebSocket(`${server.origin}/ws?token=${host.accessToken}`);
      const frames = [];
      socket.on('message', (frame) => frames.push(JSON.parse(frame).type));
      await once(socket, 'open');
      await server.api.must(player, `POST /games/${game.id}/join`);
      await server.api.must(player, `POST /games/${game.id}/leave`);
      await vi
        .waitFor(() => expect(frames).toContain('game.updated'))
        .finally(() => socket.close());
    }, PATIENCE);
  },
);
