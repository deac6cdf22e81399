import fs from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '@testing/apiDriver';
import { runCommand } from '@testing/command';
import { serve, siteSettings } from '@testing/vitestProcesses';

it.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://127.0.0.1/courtmate'],
  ['AUTH_SECRET', 'short'],
  ['MAP_TILE_URL', 'https://tiles.example/map.png'],
  ['RATE_LIMIT_SCALE', '0'],
  ['TRUST_PROXY', 'yes'],
])('a bad %s stops the start with its name', async (name, value) => {
  expect(await runCommand(['serve'], siteSettings({ [name]: value }))).toEqual({
    code: 1,
    output: expect.stringMatching(`^${name} must`),
  });
});

it('a new site has no samples, a private secret of its own, and a strict policy', async () => {
  const settings = siteSettings();
  const { api } = await serve(settings);
  expect((await api.call(null, 'POST /auth/sample')).status).toBe(404);
  for (const list of ['/courts', '/posts', '/listings'])
    expect(await api.all(null, list)).toEqual([]);
  for (const name of ['auth-secret', 'database', 'run'])
    expect(fs.statSync(path.join(settings.DATA_DIR, name)).mode & 0o077).toBe(0);

  const policy = (await api.call(null, 'GET /')).headers['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/script-src|unsafe-eval|https?:/);
});

it('the log holds no token, password or position, even at its most detailed', async () => {
  const server = await serve(siteSettings({ DATABASE_URL: 'memory:', LOG_LEVEL: 'debug' }));
  const player = await server.api.newPlayer();
  await server.api.must(player, 'GET /games?lat=37.123456&lng=127.654321&radiusKm=3');
  await server.api.call(null, `GET /ws?token=${player.accessToken}`);
  await server.api.call(null, `GET /no-such-route?token=${player.accessToken}`);
  await server.stop();
  expect(server.output()).toContain('"level":30');
  for (const secret of [player.accessToken, player.refreshToken, TEST_PASSWORD, '37.123456'])
    expect(server.output()).not.toContain(secret);
});

it.each([
  [undefined, 429],
  ['127.0.0.1', 401],
])(
  'with TRUST_PROXY=%s, a caller who names a new address each time ends at %i',
  async (TRUST_PROXY, status) => {
    const { api } = await serve(
      siteSettings({ DATABASE_URL: 'memory:', RATE_LIMIT_SCALE: '0.005', TRUST_PROXY }),
    );
    let last;
    for (let turn = 0; turn < 5; turn++) {
      last = await api.call(
        null,
        'POST /auth/login',
        { email: `guess${turn}@example.com`, password: TEST_PASSWORD },
        { 'x-forwarded-for': `192.0.2.${turn}` },
      );
    }
    expect(last.status).toBe(status);
  },
);
