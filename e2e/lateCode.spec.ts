/** Most of the web app arrives after Home, and may fail to. */
import { expect, test } from './fixtures';
import { button, heading } from './gameHelpers';

const SCREENS = /beyondHome-.*\.js/;
const ANIMATION = /withAnimationRuntime-.*\.js/;

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function homeWithout(openApp, file) {
  const page = await openApp(null, '/health');
  await page.route(file, (route) => route.fulfill({ status: 404 }));
  await page.goto('/');
  return page;
}

test('the other tabs open after going offline on Home', async ({ server, openApp }) => {
  const page = await openApp(await server.newPlayer(), '/health');
  const lastFile = page.waitForResponse(ANIMATION);
  await page.goto('/');
  await (await lastFile).finished();
  await page.context().setOffline(true);

  for (const name of ['Community', 'Market', 'Chats']) {
    await tab(page, name).click();
    await expect(heading(page, name)).toBeVisible();
  }
});

test('screens that an upgrade has renamed come with Retry', async ({ openApp }) => {
  const page = await homeWithout(openApp, SCREENS);
  await tab(page, 'Market').click();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await expect(tab(page, 'Games')).toBeVisible();

  await page.unroute(SCREENS);
  await button(page, 'Retry').click();
  await expect(heading(page, 'Market')).toBeVisible();
});

test('screens that were cut off arrive when the connection returns', async ({ openApp }) => {
  const page = await homeWithout(openApp, SCREENS);
  await tab(page, 'Market').click();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('This will load once you are back online.').last()).toBeVisible();

  await page.unroute(SCREENS);
  await page.context().setOffline(false);
  await expect(heading(page, 'Market')).toBeVisible();
});

test('a sheet that cannot load leaves its screen, and opens on the next try', async ({
  openApp,
}) => {
  const page = await homeWithout(openApp, ANIMATION);
  await button(page, 'Filter').click();
  await expect(page.getByText('Could not reach the server.')).toBeVisible();

  await page.unroute(ANIMATION);
  await button(page, 'Filter').click();
  await expect(button(page, 'Show games')).toBeVisible();
});
