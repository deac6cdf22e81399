import { expect } from 'vitest';
import { DAY } from '@core/time';
import { itWithPostgres, serve, siteSettings } from '@testing/vitestProcesses';

async function twoServers(cluster, more = {}) {
  const settings = siteSettings({ DATABASE_URL: await cluster.newDatabase(), ...more });
  // Started together, so they also race to migrate and to make the signing secret.
  return Promise.all([serve(settings), serve(settings)]);
}

const many = (count, make) =>
  Promise.all(Array.from({ length: count }, (_item, index) => make(index)));
const admitted = (answers) => answers.filter(({ status }) => status === 200).length;

itWithPostgres('joins that race across two servers never overbook or overlap', async (cluster) => {
  const apis = (await twoServers(cluster)).map(({ api }) => api);
  const [host, busy, ...players] = await many(62, (index) => apis[index % 2].newPlayer());

  const game = await apis[0].newGame(host, { capacity: 4 });
  const joins = await many(players.length, (index) =>
    apis[(index + 1) % 2].call(players[index], `POST /games/${game.id}/join`),
  );
  expect(admitted(joins)).toBe(3);
  expect(joins.filter(({ code }) => code === 'full')).toHaveLength(57);

  const startAt = apis[0].fromNow(3 * DAY);
  const clashing = await many(10, (index) => apis[0].newGame(players[index], { startAt }));
  expect(
    admitted(
      await many(10, (index) =>
        apis[index % 2].call(busy, `POST /games/${clashing[index].id}/join`),
      ),
    ),
  ).toBe(1);
});

itWithPostgres('a server killed under load loses and doubles no seat', async (cluster) => {
  const [doomed, survivor] = await twoServers(cluster);
  const [host, ...players] = await many(25, () => survivor.api.newPlayer());
  const games = await many(12, (index) =>
    survivor.api.newGame(host, { capacity: 16, startAt: survivor.api.fromNow((index + 1) * DAY) }),
  );
  const seated = new Map(games.map(({ id }) => [id, []]));
  let [answered, retried] = [0, 0];

  await many(players.length, async (index) => {
    for (const [turn, { id }] of games.entries()) {
      const join = ({ api }) => api.call(players[index], `POST /games/${id}/join`);
      const answer = await join((index + turn) % 2 ? doomed : survivor).catch(() => {
        retried++;
        return join(survivor);
      });
      expect(answer.code ?? 'joined').toMatch(/^(joined|full)$/);
      if (answer.status === 200) seated.get(id).push(players[index].id);
      if (++answered === 80) doomed.process.kill('SIGKILL');
    }
  });

  expect(retried).toBeGreaterThan(0);
  for (const [id, playerIds] of seated) {
    const game = await survivor.api.must(host, `GET /games/${id}`);
    expect(game.joinedCount).toBe(16);
    expect(game.entries.map(({ player }) => player.id).sort()).toEqual(playerIds.sort());
  }
});

itWithPostgres('sign-out and the limit on wrong passwords hold across servers', async (cluster) => {
  const apis = (await twoServers(cluster, { RATE_LIMIT_SCALE: '1' })).map(({ api }) => api);
  const account = await apis[0].newAccount();
  expect((await apis[1].call(account, 'GET /me')).status).toBe(200);
  await apis[0].must(null, 'POST /auth/logout', { refreshToken: account.refreshToken });
  expect((await apis[1].call(account, 'GET /me')).status).toBe(401);

  const guesses = await many(14, (index) =>
    apis[index % 2].call(null, 'POST /auth/login', {
      email: account.email,
      password: 'a wrong guess',
    }),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
});
