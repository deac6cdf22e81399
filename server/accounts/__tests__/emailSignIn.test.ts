import { describe, expect, it } from 'vitest';
import { DAY, MINUTE, SECOND } from '@core/time';
import { TEST_PASSWORD } from '@testing/testSite';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';

const server = await siteForTests();
const signUp = (email, extra = {}, headers = {}) =>
  server.call(
    null,
    'POST /auth/signup',
    { email, password: TEST_PASSWORD, acceptTerms: true, ...extra },
    headers,
  );
const refresh = (refreshToken) => server.call(null, 'POST /auth/refresh', { refreshToken });
const meWith = (token) =>
  server.call(null, 'GET /me', undefined, { authorization: `Bearer ${token}` });

describe('sign-up and sign-in', () => {
  it('matches an email address whatever its case or spaces', async () => {
    const created = await signUp('Hoop@Example.com');
    expect(created.status).toBe(201);
    expect(created.body.user).toMatchObject({ nickname: null, card: null, status: 'active' });
    expect((await signUp(' hoop@example.COM ')).code).toBe('account_exists');
    const again = await server.call(null, 'POST /auth/login', {
      email: ' HOOP@example.com',
      password: TEST_PASSWORD,
    });
    expect(again.body.user.id).toBe(created.body.user.id);
  });

  it('names each bad field in the language asked for', async () => {
    const { status, body } = await signUp(
      'nope',
      { password: 'short', acceptTerms: false },
      { 'accept-language': 'ko-KR,en;q=0.8' },
    );
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields).sort()).toEqual(['acceptTerms', 'email', 'password']);
    expect(body.error.fields.password).toBe('8~128자로 입력해 주세요.');
  });

  it('locks an account after ten wrong passwords, for a while', async () => {
    const { email } = await server.newAccount();
    const attempt = (password) => server.call(null, 'POST /auth/login', { email, password });
    for (let tries = 0; tries < 10; tries++)
      expect((await attempt('wrong password')).code).toBe('bad_credentials');
    const refused = await attempt(TEST_PASSWORD);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    server.travel(15 * MINUTE);
    expect((await attempt(TEST_PASSWORD)).status).toBe(200);
  });
});

describe('tokens', () => {
  it('expire after 15 minutes and 60 days', async () => {
    const { accessToken, refreshToken } = await server.newAccount();
    server.travel(14 * MINUTE);
    expect((await meWith(accessToken)).status).toBe(200);
    server.travel(MINUTE);
    expect((await meWith(accessToken)).code).toBe('unauthenticated');
    server.travel(60 * DAY);
    expect((await refresh(refreshToken)).status).toBe(401);
    await server.sweep();
    expect(await server.site.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });

  it('let a rotated token work for 30 seconds, and end the sign-in if it is used later', async () => {
    const { refreshToken } = await server.newAccount();
    const rotated = (await refresh(refreshToken)).body;
    server.travel(20 * SECOND);
    expect((await refresh(refreshToken)).status).toBe(200);
    server.travel(11 * SECOND);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await refresh(rotated.refreshToken)).status).toBe(401);
    expect((await meWith(rotated.accessToken)).status).toBe(401);
  });

  it('stop working at sign-out', async () => {
    const account = await server.newAccount();
    expect(
      (await server.call(null, 'POST /auth/logout', { refreshToken: account.refreshToken })).status,
    ).toBe(204);
    expect((await server.call(account, 'GET /me')).status).toBe(401);
  });
});

describeOnPostgres('simultaneous sign-ups', (server) => {
  it('make one account', async () => {
    const body = { email: 'same@example.com', password: TEST_PASSWORD, acceptTerms: true };
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => server.call(null, 'POST /auth/signup', body)),
    );
    expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([
      201,
      ...Array(7).fill(409),
    ]);
  });
});
