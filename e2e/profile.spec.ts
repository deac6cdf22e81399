import sharp from 'sharp';
import { expect, test } from './fixtures';
import { button } from './gameHelpers';

const card = (page) => page.getByRole('img', { name: /overall \d+/ });

/** Edits my card from overall 60 to 77, and returns each overall that the full card then shows. */
async function overallsAfterEdit(page) {
  await button(page, 'Edit card').click();
  await page.getByRole('tab', { name: 'Skills' }).click();
  for (const name of ['Passing', 'Speed', 'Stamina'])
    await page.getByRole('slider', { name }).fill('10');
  await page.waitForLoadState('networkidle');
  const shown = await page.evaluateHandle(() => {
    const numbers = new Set<number>();
    const look = () => numbers.add(Number(/(\d\d)OVR/.exec(document.body.textContent)?.[1]));
    new MutationObserver(look).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return numbers;
  });
  await button(page, 'Save card').click();
  await expect(button(page, 'Flip card')).toBeVisible();
  await page.waitForTimeout(1000);
  await expect(card(page).getByText('77', { exact: true })).toBeVisible();
  return shown.evaluate((numbers) => [...numbers]);
}
const isOnTheWay = (overall) => overall > 60 && overall < 77;

test('after an edit overall counts up, and the back of the card charts the change', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.newPlayer(), '/profile', {
    reducedMotion: 'no-preference',
  });
  expect((await overallsAfterEdit(page)).some(isOnTheWay)).toBe(true);
  await button(page, 'Flip card').click();
  await expect(
    page.getByRole('img', { name: 'Overall over time: Today 60, Today 77' }),
  ).toBeVisible();
  await expect(page.getByText('Rankings appear once this level has 20 players')).toBeVisible();
});

test('with reduced motion overall does not count', async ({ server, openApp }) => {
  const page = await openApp(await server.newPlayer(), '/profile', { reducedMotion: 'reduce' });
  expect((await overallsAfterEdit(page)).some(isOnTheWay)).toBe(false);
});

test('any card compares with mine, bar by bar', async ({ server, openApp }) => {
  const rival = await server.newPlayer({ nickname: 'rival', three: 9 });
  const page = await openApp(await server.newPlayer({ three: 2 }), `/player/${rival.id}`);
  await button(page, 'Compare').click();
  await expect(page.getByRole('img', { name: '3-point: Me 2, rival 9' })).toBeVisible();
});

test('my card is shared as an image, and as a link that has a preview', async ({
  server,
  openApp,
}) => {
  const me = await server.newPlayer({ nickname: '<b>"슛"' });
  const page = await openApp(me, '/profile', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Share').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share as an image').click();
  const image = sharp(await (await download).path());
  expect((await image.metadata()).format).toBe('png');
  expect((await image.stats()).entropy).toBeGreaterThan(2);

  await button(page, 'Share').click();
  await button(page, 'Share a link').click();
  await expect(page.getByText('Link copied.')).toBeVisible();
  const guest = await openApp(null, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(card(guest)).toHaveAccessibleName(/^<b>"슛", /);
  await expect(guest.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    '<b>"슛" · 60 OVR SG',
  );
});

test('a profile leads to a chat, and blocking leaves it', async ({ server, openApp }) => {
  const other = await server.newPlayer();
  const page = await openApp(await server.newPlayer(), `/player/${other.id}`);
  await button(page, 'Message').click();
  await expect(page).toHaveURL(/\/conversation\//);
  await button(page, 'Back').click();
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Block/ })
    .click();
  await expect(page).toHaveURL('/');
  await page.goto(`/player/${other.id}`);
  await expect(page.getByText('Nothing here')).toBeVisible();
});

test('offline, my card still shows and turns over', async ({ server, openApp }) => {
  const page = await openApp(await server.newPlayer(), '/profile');
  await expect(card(page)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Flip card').click();
  await expect(page.getByText('This will load once you are back online.')).toBeVisible();
  await button(page, 'Flip back').click();
  await expect(card(page)).toBeVisible();
});

test('my card leads to tips for my weakest attribute, from its tab and from its link', async ({
  server,
  openApp,
}) => {
  const me = await server.newPlayer({ pass: 2 });
  for (const path of ['/profile', `/player/${me.id}`]) {
    const page = await openApp(me, path);
    await button(page, 'Tips to improve: Pass').click();
    await expect(page).toHaveURL('/community?tab=tip&attribute=pass');
    await expect(page.getByRole('tab', { name: 'Tips' })).toHaveAttribute('aria-selected', 'true');
  }
});
