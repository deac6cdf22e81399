import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runCommand, startServer } from '@testing/command';
import { openSmsGateway } from '@testing/gateways';
import { TEST_PASSWORD } from '@testing/testSite';

const gateway = await openSmsGateway();
const settings = {
  DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-')),
  SMS_WEBHOOK_URL: gateway.url,
};
const server = await startServer(settings);
afterAll(async () => {
  await Promise.all([server.stop(), gateway.close()]);
  fs.rmSync(settings.DATA_DIR, { recursive: true });
});

const post = (route, body) =>
  fetch(server.origin + route, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
const signUp = async (email) =>
  (await post('/auth/signup', { email, password: TEST_PASSWORD, acceptTerms: true })).json();
const queueStatus = async ({ accessToken }) =>
  (await fetch(`${server.origin}/reports`, { headers: { authorization: `Bearer ${accessToken}` } }))
    .status;

test('moderator add and remove reach a running server at once', async () => {
  const account = await signUp('staff@example.com');
  expect(await queueStatus(account)).toBe(403);
  expect(await runCommand(['moderator', 'add', 'Staff@Example.com'], settings)).toEqual({
    code: 0,
    output: 'Staff@Example.com is now a moderator.\n',
  });
  expect(await queueStatus(account)).toBe(200);
  await runCommand(['moderator', 'remove', 'staff@example.com'], settings);
  expect(await queueStatus(account)).toBe(403);
});

test('moderator add takes a phone number in any spelling', async () => {
  const phone = '+82 10 1234 5678';
  await post('/auth/phone/request', { phone });
  const [code] = /\d{6}/.exec(gateway.received[0].text);
  const account = await (
    await post('/auth/phone/verify', { phone, code, acceptTerms: true })
  ).json();
  await runCommand(['moderator', 'add', '010-1234-5678'], settings);
  expect(await queueStatus(account)).toBe(200);
});

test('reset-link prints a link to this site that works', async () => {
  await signUp('forgetful@example.com');
  const link = new URL(
    (await runCommand(['reset-link', 'forgetful@example.com'], settings)).output,
  );
  expect(link.origin).toBe(server.origin);
  expect(
    (
      await post('/auth/password/reset', {
        token: link.searchParams.get('token'),
        password: 'another password',
      })
    ).status,
  ).toBe(204);
});

test.each([['moderator add'], ['reset-link']])(
  '%s fails in one sentence for an unknown account',
  async (command) => {
    const { code, output } = await runCommand(
      [...command.split(' '), 'nobody@example.com'],
      settings,
    );
    expect(code).toBe(1);
    expect(output).toMatch(/^No account has .*nobody@example.com.*\n$/);
  },
);
