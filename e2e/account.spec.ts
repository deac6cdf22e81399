import { MINUTE } from '@core/time';
import { makeResetLink } from '@server/accounts/operations';
import { openMailGateway, openSmsGateway } from '@testing/gateways';
import { newListing } from '@testing/listings';
import { expect, test } from './fixtures';
import { button } from './gameHelpers';

const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

test.afterEach(({ server }) => {
  Object.assign(server.site.config, {
    SMS_WEBHOOK_URL: undefined,
    SMTP_URL: undefined,
    CONTACT_EMAIL: undefined,
    demo: false,
  });
});

test('Acceptance check 11: Account deletion', async ({ server, openApp }) => {
  const seller = await server.newPlayer({ nickname: '농구왕' });
  for (const title of ['Old high-tops', 'Leather ball'])
    await newListing(server, seller, { title });
  await newListing(server, await server.newPlayer(), { title: 'Spare net' });
  const page = await openApp(seller, '/market');
  await expect(page.getByText('Old high-tops')).toBeVisible();
  await expect(page.getByText('Leather ball')).toBeVisible();

  await page.getByRole('tab', { name: 'My card' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Your nickname').fill('농구');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Type your nickname to confirm.')).toBeVisible();
  await page.getByLabel('Your nickname').fill('농구왕');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();

  await page.getByRole('tab', { name: 'Market' }).click();
  await expect(page.getByText('Spare net')).toBeVisible();
  await expect(page.getByText(/Old high-tops|Leather ball/).filter({ visible: true })).toHaveCount(
    0,
  );
  await page.getByRole('tab', { name: 'My card' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await server.call(seller, 'GET /me')).status).toBe(401);
});

test('an account with no card can be deleted', async ({ server, openApp }) => {
  const account = await server.newAccount();
  const page = await openApp(account, '/delete-account');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect((await server.call(account, 'GET /me')).status).toBe(401);
});

test('a new number signs up with its texted code, once it has accepted the terms', async ({
  server,
  openApp,
}) => {
  const gateway = await openSmsGateway();
  server.site.config.SMS_WEBHOOK_URL = gateway.url;
  const page = await openApp(null, '/sign-in');
  await button(page, 'Use a phone number').click();
  await page.getByLabel('Mobile number').fill('010-12');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter a mobile number');
  await page.getByLabel('Mobile number').fill('010 1234 5678');
  await button(page, 'Send code').click();

  await expect(page.getByLabel('Code')).toBeFocused();
  await page.getByLabel('Code').fill(/\d{6}/.exec(gateway.received[0].text)[0]);
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(page.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/card-builder');
  await gateway.close();
});

test('phone sign-in is not offered without a webhook, and the demo shows its code', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/forgot-password');
  await expect(page.getByRole('heading', { name: 'Ask the operator' })).toBeVisible();
  await Promise.all([page.waitForResponse('**/site'), page.goto('/sign-in')]);
  await expect(page.getByLabel('Email')).toBeVisible();
  await expect(button(page, 'Use a phone number')).toHaveCount(0);

  server.site.config.demo = true;
  await page.reload();
  await button(page, 'Use a phone number').click();
  await page.getByLabel('Mobile number').fill('01012345678');
  await button(page, 'Send code').click();
  await expect(page.getByText(/Your code is \d{6}/)).toBeVisible();
});

test('a forgotten password is replaced through the mailed link', async ({ server, openApp }) => {
  const gateway = await openMailGateway();
  server.site.config.SMTP_URL = gateway.url;
  const { email } = await server.newPlayer();
  const page = await openApp(null, '/sign-in');
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expect(button(page, 'Send link')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Send link').click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  await expect.poll(() => gateway.received).toHaveLength(1);

  await page.goto(/http\S+/.exec(gateway.received[0].text)[0]);
  await page.getByLabel('New password').fill('a better password');
  await button(page, 'Change password').click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('a better password');
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/');
  await gateway.close();
});

test('an expired reset link leads to asking for a new one', async ({ server, openApp }) => {
  const link = await makeResetLink(server.site, await server.newAccount(), () => {});
  server.travel(61 * MINUTE);
  const page = await openApp(null, link);
  await page.getByLabel('New password').fill('a better password');
  await button(page, 'Change password').click();
  await button(page, 'Get a new link').click();
  await expect(page).toHaveURL('/forgot-password');
});

test('five requests refused at once share one refresh, and the player stays signed in', async ({
  server,
  openApp,
}) => {
  const player = await server.newPlayer();
  const page = await openApp(player, '/');
  for (const name of ['Community', 'Market', 'Chats', 'My card'])
    await page.getByRole('tab', { name }).first().click();
  await expect(button(page, 'Edit card')).toBeVisible();

  const answers = [];
  page.on('response', (answer) =>
    answers.push({ path: new URL(answer.url()).pathname, status: answer.status() }),
  );
  const pathsWith = (status) =>
    answers.filter((answer) => answer.status === status).map(({ path }) => path);
  await page.route('**/auth/refresh', async (route) => {
    await expect.poll(() => pathsWith(401).length).toBeGreaterThanOrEqual(5);
    await route.continue();
  });
  // Back from the background after the token has expired, every open screen asks again.
  server.travel(16 * MINUTE);
  await page.clock.setSystemTime(Date.now() + 16 * MINUTE);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );

  await expect.poll(() => pathsWith(200)).toContain('/auth/refresh');
  await expect.poll(() => pathsWith(200)).toEqual(expect.arrayContaining(pathsWith(401)));
  expect(answers.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  await expect(button(page, 'Edit card')).toBeVisible();
});

test('signing out leaves nothing of the account on the device', async ({ server, openApp }) => {
  const player = await server.newPlayer({ nickname: 'left_no_trace' });
  const page = await openApp(player, '/profile');
  await expect.poll(() => storedText(page)).toContain('etiquette');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`left_no_trace|${player.id}`));
  await expect.poll(async () => (await server.call(player, 'GET /me')).status).toBe(401);
});

test('a guest changes the language, which is kept, and finds the contact address', async ({
  server,
  openApp,
}) => {
  server.site.config.CONTACT_EMAIL = 'help@example.com';
  const page = await openApp(null, '/settings');
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();
  await expect(button(page, '문의: help@example.com')).toBeVisible();
  await button(page, '출처와 라이선스').click();
  await expect(page.getByText('vuski/admdongkor')).toBeVisible();
});
