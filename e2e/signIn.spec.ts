import { TEST_PASSWORD } from '@testing/testSite';
import { expect, test } from './fixtures';

test('a wrong password is shown at its field, and what was typed stays', async ({
  server,
  openApp,
}) => {
  const { email } = await server.newPlayer();
  const page = await openApp(null, '/sign-in');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('not the password');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('do not match');
  await expect(page.getByLabel('Email')).toHaveValue(email);

  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByLabel('Password').press('Enter');
  await expect(page.getByRole('tab', { name: 'Games' })).toHaveAttribute('aria-selected', 'true');
});

test('a send that gets no answer offers a retry and keeps the form', async ({
  server,
  openApp,
}) => {
  const { email } = await server.newPlayer();
  const page = await openApp(null, '/sign-in');
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page).toHaveURL('/');
});
