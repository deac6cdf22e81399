import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR } from '@core/time';
import { freePort } from '@testing/freePort';
import { openMailGateway } from '@testing/gateways';
import { TEST_PASSWORD } from '@testing/testSite';
import { siteForTests } from '@testing/vitestSite';
import { makeResetLink } from '../operations';

const NEW_PASSWORD = 'a brand new password';
const PATIENT = { timeout: 10_000 };
const gateway = await openMailGateway();
const server = await siteForTests({
  settings: { SMTP_URL: gateway.url, MAIL_FROM: 'hello@example.com', LOG_LEVEL: 'silent' },
});
const { config } = server.site;
const settings = { ...config };

beforeEach(() => void Object.assign(gateway, { received: [], conduct: 'accept' }));
afterEach(() => {
  Object.assign(config, settings);
  vi.restoreAllMocks();
});
afterAll(() => gateway.close());

const request = (email, headers = {}) =>
  server.call(null, 'POST /auth/password/request', { email }, headers);
const reset = (token, password = NEW_PASSWORD) =>
  server.call(null, 'POST /auth/password/reset', { token, password });
const signIn = (email, password) => server.call(null, 'POST /auth/login', { email, password });
const tokenIn = (text) => /\/reset-password\?token=(\S+)/.exec(text)[1];
const printedToken = async (email) =>
  tokenIn(await makeResetLink(server.site, { email }, () => {}));

describe('a reset link', () => {
  it.each([
    ['en', 'choose a new password'],
    ['ko', '새 비밀번호'],
  ])('mailed in %s sets the password and ends every sign-in', async (language, words) => {
    const account = await server.newAccount();
    await request(` ${account.email.toUpperCase()}`, { 'accept-language': language });
    await expect
      .poll(() => gateway.received, PATIENT)
      .toEqual([
        { from: 'hello@example.com', to: [account.email], text: expect.stringContaining(words) },
      ]);

    expect((await reset(tokenIn(gateway.received[0].text))).status).toBe(204);
    expect((await server.call(account, 'GET /me')).status).toBe(401);
    expect(
      (await server.call(null, 'POST /auth/refresh', { refreshToken: account.refreshToken }))
        .status,
    ).toBe(401);
    expect((await signIn(account.email, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(account.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('survives a bad password, works once, and ends the other links', async () => {
    const { email } = await server.newAccount();
    const [token, other] = [await printedToken(email), await printedToken(email)];
    expect((await reset(token, 'short')).body.error.fields).toHaveProperty('password');
    expect((await reset(token)).status).toBe(204);
    expect([(await reset(token)).code, (await reset(other)).code]).toEqual([
      'bad_credentials',
      'bad_credentials',
    ]);
  });

  it('dies after an hour, or with its account', async () => {
    const account = await server.newAccount();
    const old = await printedToken(account.email);
    server.travel(HOUR);
    expect((await reset(old)).code).toBe('bad_credentials');
    const orphan = await printedToken(account.email);
    await server.must(account, 'DELETE /me');
    expect((await reset(orphan)).code).toBe('bad_credentials');
  });

  it('lifts the lock-out that wrong passwords caused', async () => {
    const { email } = await server.newAccount();
    for (let tries = 0; tries < 11; tries++) await signIn(email, 'wrong password');
    await reset(await printedToken(email));
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('the request', () => {
  it('is answered and limited alike with an account and without', async () => {
    const { email } = await server.newAccount();
    for (const address of ['nobody@example.com', email]) {
      const statuses = [];
      for (let tries = 0; tries < 6; tries++) statuses.push((await request(address)).status);
      expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    }
    await expect
      .poll(() => gateway.received.flatMap(({ to }) => to), PATIENT)
      .toEqual(Array(5).fill(email));
  });

  it.each([
    ['refuses', 'EENVELOPE', async () => (gateway.conduct = 'refuse')],
    [
      'stops answering',
      'ETIMEDOUT',
      async () => Object.assign(gateway, { conduct: 'hang' }) && (config.DELIVERY_TIMEOUT_MS = 400),
    ],
    ['is down', 'ESOCKET', async () => (config.SMTP_URL = `smtp://127.0.0.1:${await freePort()}`)],
  ])(
    'is answered before a mail server that %s is tried, and the failure is logged without the address',
    async (_how, code, breakIt) => {
      const { email } = await server.newAccount();
      const logged = vi.spyOn(server.site.log, 'error');
      await breakIt();
      expect((await request(email)).status).toBe(204);
      expect(logged).not.toHaveBeenCalled();
      await expect.poll(() => logged.mock.lastCall?.[0].err.message, PATIENT).toContain(code);
      expect(logged.mock.lastCall[0].err.stack).not.toContain(email);
    },
  );

  it('is refused where there is no mail server', async () => {
    config.SMTP_URL = undefined;
    expect((await request('anyone@example.com')).code).toBe('forbidden');
  });
});
