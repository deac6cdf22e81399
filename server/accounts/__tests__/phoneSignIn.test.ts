import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '@core/time';
import { freePort } from '@testing/freePort';
import { openSmsGateway } from '@testing/gateways';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';

const NUMBER = '010-1234-5678';
const gateway = await openSmsGateway();
const server = await siteForTests({
  settings: { SMS_WEBHOOK_URL: gateway.url, LOG_LEVEL: 'silent' },
});
const { config } = server.site;
const settings = { ...config };

beforeEach(() => void Object.assign(gateway, { received: [], conduct: 'accept' }));
afterEach(() => void Object.assign(config, settings, { SMS_WEBHOOK_URL: gateway.url }));
afterAll(() => gateway.close());

const request = (phone = NUMBER, headers = {}) =>
  server.call(null, 'POST /auth/phone/request', { phone }, headers);
const verify = (code, extra = {}) =>
  server.call(null, 'POST /auth/phone/verify', {
    phone: NUMBER,
    code,
    acceptTerms: true,
    ...extra,
  });
const lastCode = () => /\d{6}/.exec(gateway.received.at(-1).text)[0];
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

describe('a phone code', () => {
  it('goes to the webhook in the language asked for, and never into the reply', async () => {
    expect(await request(NUMBER, { 'accept-language': 'ko' })).toMatchObject({
      status: 204,
      body: '',
    });
    expect(gateway.received).toEqual([
      { to: '+821012345678', text: expect.stringMatching(/인증번호 \d{6}/) },
    ]);
  });

  it('signs every spelling of a number in to one account', async () => {
    const ids = new Set();
    for (const phone of [
      NUMBER,
      '01012345678',
      '+82 10 1234 5678',
      '+82 010 1234 5678',
      '０１０１２３４５６７８',
    ]) {
      await request(phone);
      ids.add((await verify(lastCode())).body.user.id);
    }
    expect(ids.size).toBe(1);
  });

  it.each(['', '010-12', '02-123-4567', 'call 010-1234-5678', '+999 1', 1012345678])(
    'is not sent to %j',
    async (phone) => {
      expect(Object.keys((await request(phone)).body.error.fields)).toEqual(['phone']);
      expect(gateway.received).toEqual([]);
    },
  );

  it('asks only a new number for the confirmation, and stays usable meanwhile', async () => {
    await request();
    expect((await verify(otherThan(lastCode()), { acceptTerms: false })).code).toBe(
      'bad_credentials',
    );
    expect((await verify(lastCode(), { acceptTerms: false })).body.error.fields).toHaveProperty(
      'acceptTerms',
    );
    expect((await verify(lastCode())).status).toBe(200);
    await request();
    expect((await verify(lastCode(), { acceptTerms: undefined })).status).toBe(200);
  });

  it('works once, for its own number, for five minutes', async () => {
    await request();
    expect((await verify(lastCode(), { phone: '010-9999-8888' })).code).toBe('bad_credentials');
    server.travel(5 * MINUTE - 10 * SECOND);
    expect((await verify(lastCode())).status).toBe(200);
    expect((await verify(lastCode())).code).toBe('bad_credentials');
    await request();
    server.travel(5 * MINUTE);
    expect((await verify(lastCode())).code).toBe('bad_credentials');
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries is answered %i', async (tries, status) => {
    await request();
    for (let made = 0; made < tries; made++) await verify(otherThan(lastCode()));
    expect((await verify(lastCode())).status).toBe(status);
  });

  it('is limited per number, however it is spelled, and per address', async () => {
    for (let sent = 0; sent < 5; sent++) await request();
    expect((await request('+821012345678')).code).toBe('rate_limited');
    server.travel(HOUR);
    for (let sent = 0; sent < 60; sent++)
      expect((await request(`010-2000-${1000 + sent}`)).status).toBe(204);
    expect((await request('010-3000-1000')).code).toBe('rate_limited');
    expect(gateway.received).toHaveLength(65);
  });
});

describe('the webhook', () => {
  it('gets the login in its URL as basic authentication', async () => {
    config.SMS_WEBHOOK_URL = gateway.url.replace('//', '//courtmate:p%40ss@');
    await request();
    expect(gateway.received[0].authorization).toBe(`Basic ${btoa('courtmate:p@ss')}`);
  });

  it.each([
    ['refuses', async () => (gateway.conduct = 'refuse')],
    [
      'never answers',
      async () => Object.assign(gateway, { conduct: 'hang' }) && (config.DELIVERY_TIMEOUT_MS = 100),
    ],
    ['is down', async () => (config.SMS_WEBHOOK_URL = `http://127.0.0.1:${await freePort()}/`)],
  ])(
    'that %s gives a 503 and a log line without the number, and the earlier code still works',
    async (_how, breakIt) => {
      await request();
      const earlier = lastCode();
      const logged = vi.spyOn(server.site.log, 'error');
      await breakIt();
      expect((await request()).body.error).toEqual({
        code: 'unavailable',
        message: expect.stringContaining('could not be sent'),
      });
      expect(logged.mock.lastCall[0].err.message).not.toContain('5678');
      expect((await verify(earlier)).status).toBe(200);
      logged.mockRestore();
    },
  );

  it('when not set, turns phone sign-in off', async () => {
    config.SMS_WEBHOOK_URL = undefined;
    expect((await server.must(null, 'GET /site')).phoneSignIn).toBe(false);
    expect((await request()).code).toBe('forbidden');
    expect((await verify('123456')).code).toBe('forbidden');
  });

  it('is not called by the demo, which answers with the code', async () => {
    config.demo = true;
    expect((await verify((await request()).body.code)).status).toBe(200);
    expect(gateway.received).toEqual([]);
  });
});

describeOnPostgres('a code sent eight times at once', (server) => {
  it('signs in once', async () => {
    server.site.config.SMS_WEBHOOK_URL = gateway.url;
    await server.must(null, 'POST /auth/phone/request', { phone: NUMBER });
    const body = { phone: NUMBER, code: lastCode(), acceptTerms: true };
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => server.call(null, 'POST /auth/phone/verify', body)),
    );
    expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([
      200,
      ...Array(7).fill(401),
    ]);
  });
});
