import { DEFAULT_DISTRICT, searchDistricts } from '@core/courts/districts';
import { SEOUL } from '@testing/testSite';
import { expect, test } from './fixtures';
import { answer, button, heading, inTwoDaysAt, shownText } from './gameHelpers';
import { courtNorth, everythingStored, pin, row } from './homeHelpers';

async function gameAt(server, { lat, lng }, title) {
  const court = await server.newCourt({ name: `${title} court`, lat, lng });
  return server.newGame(await server.newPlayer(), { courtId: court.id, title });
}

test('with location denied, a banner asks again and the map uses a chosen area', async ({
  server,
  openApp,
}) => {
  await gameAt(server, DEFAULT_DISTRICT, 'Gwangjin run');
  await gameAt(server, searchDistricts('해운대')[0], 'Beach run');
  const page = await openApp(null, '/', { permissions: [] });
  await expect(shownText(page, /Showing Gwangjin-gu\. Allow location/)).toBeVisible();
  await expect(row(page, 'Gwangjin run')).toBeVisible();
  await button(page, /^Allow/).click();
  await expect(shownText(page, /Location is blocked/)).toBeVisible();

  await button(page, 'Area: Gwangjin-gu').click();
  await page.getByLabel('Search areas').fill('해운대');
  await button(page, 'Haeundae-gu Busan').click();
  await expect(row(page, 'Beach run')).toBeVisible();
  await page.reload();
  await expect(pin(page, 'Beach run court')).toBeInViewport();

  await page.context().grantPermissions(['geolocation']);
  await button(page, /^Allow/).click();
  await expect(button(page, 'Area: Near me')).toBeVisible();
  await expect(row(page, 'Gwangjin run')).toContainText('2.5 km');
  await expect(button(page, /^Allow/)).toHaveCount(0);
});

test('a visitor far from every game reaches the nearest in one tap', async ({
  server,
  openApp,
}) => {
  await gameAt(server, { lat: 33.5, lng: 126.5 }, 'Island run');
  const page = await openApp(null, '/', { geolocation: { latitude: 40.7, longitude: -74 } });
  await expect(heading(page, 'No games within 3 km')).toBeVisible();
  await button(page, 'Nearest games: Island run court').click();
  await expect(row(page, 'Island run')).toBeVisible();
});

test('offline, the last list shows read-only, and no position was stored for it', async ({
  server,
  openApp,
}) => {
  await server.newGame(await server.newPlayer(), {
    courtId: (await courtNorth(server, 2, 'Park')).id,
  });
  const here = { latitude: 37.541234, longitude: 127.051234 };
  const page = await openApp(await server.newPlayer(), '/', { geolocation: here });
  await expect(row(page, 'Evening run')).toBeVisible();
  await expect.poll(() => everythingStored(page)).toContain('Evening run');
  expect(await everythingStored(page)).not.toMatch(/37\.541|127\.051|distanceM/);

  // A phone has its app installed; here the page still loads, and only the API is out of reach.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(/\/(games|me|site)\b/, (route) => route.abort());
  await page.reload();
  await expect(shownText(page, /You're offline\. Saved lists/)).toBeVisible();
  await expect(heading(page, 'Your last search')).toBeVisible();
  await expect(row(page, 'Evening run')).toBeVisible();
  await expect(button(page, '3 km')).toBeDisabled();
});

test('after sign-out nothing of the account is left for Home to show offline', async ({
  server,
  openApp,
}) => {
  const player = await server.newPlayer({ nickname: 'lefty' });
  await server.newGame(player, {
    title: 'My far game',
    courtId: (await courtNorth(server, 30)).id,
  });
  const page = await openApp(player);
  await expect(button(page, /Your next game.*My far game/)).toBeVisible();
  await expect.poll(() => everythingStored(page)).toContain('My far game');

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await expect
    .poll(() => everythingStored(page))
    .not.toMatch(new RegExp(`My far game|lefty|${player.id}`));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/');
  await expect(shownText(page, 'This will load once you are back online.')).toBeVisible();
  await expect(page.getByText('My far game')).toHaveCount(0);
});

test('an alert keeps a coarse cell, fires for a new game, and can be edited and deleted', async ({
  server,
  openApp,
}) => {
  const player = await server.newPlayer();
  const page = await openApp(player);
  await button(page, 'Tell me when one opens').click();
  await page.getByRole('radio', { name: '5 km' }).click();
  const sent = page.waitForRequest((request) => request.method() === 'POST');
  await button(page, 'Save alert').click();
  expect((await sent).postDataJSON()).toMatchObject({ lat: 37.54, lng: 127.06, radiusKm: 5 });
  await expect(shownText(page, 'Every day · 06:00 – 24:00')).toBeVisible();

  await server.newGame(await server.newPlayer(), { startAt: inTwoDaysAt('19:00') });
  await expect
    .poll(async () => (await server.must(player, 'GET /me/notifications')).items)
    .toHaveLength(1);

  await button(page, /^Edit: Around/).click();
  const days = page.getByRole('group', { name: 'Days' }).getByRole('checkbox');
  for (const day of await days.all()) await day.click();
  await button(page, 'Save alert').click();
  await expect(shownText(page, 'Pick at least one day.')).toBeVisible();
  await days.last().click();
  await button(page, /^Area: Around/).click();
  await page.getByLabel('Search areas').fill('mapo');
  await button(page, 'Mapo-gu Seoul').click();
  await button(page, 'Save alert').click();
  await expect(shownText(page, 'Sun · 06:00 – 24:00')).toBeVisible();

  await button(page, 'Delete: Mapo-gu · 5 km').click();
  await answer(page, 'Delete');
  await expect(button(page, /^Edit: /)).toHaveCount(0);
  expect((await server.must(player, 'GET /me/alerts')).items).toEqual([]);
});

test('a host finds a court by search or on the map, and is warned before adding a twin', async ({
  server,
  openApp,
}) => {
  await courtNorth(server, 1, 'Riverside');
  await courtNorth(server, 40, '뚝섬한강공원');
  const page = await openApp(await server.newPlayer(), '/game/new');
  await page.getByRole('searchbox').fill('한강 공원');
  await expect(button(page, /^Riverside/)).toHaveCount(0);
  await button(page, /^뚝섬한강공원 Outdoor/).click();
  await button(page, 'Change the court').click();
  await page.getByRole('searchbox').fill('river');
  await button(page, 'Riverside').click();
  await expect(page.getByRole('searchbox')).toHaveCount(0);
  await expect(shownText(page, 'Riverside')).toBeVisible();

  await button(page, 'Change the court').click();
  await button(page, 'Add a court').click();
  await page.getByLabel('Court name').fill('Rooftop');
  await button(page, 'Add this court').click();
  await expect(page.getByRole('alert')).toContainText('Tap the map');
  await page.getByRole('group', { name: 'Map' }).click({ position: { x: 20, y: 150 } });
  await expect(page.getByLabel('Coordinates')).toHaveValue(/^37\.54\d+, 127\.04\d+$/);
  await page.getByLabel('Coordinates').fill(`${SEOUL.lat + 0.0095}, ${SEOUL.lng}`);
  await expect(page.getByRole('alert')).toContainText('already listed here');
  await button(page, 'Add anyway').click();
  await expect(button(page, 'Change the court')).toBeVisible();
  expect((await server.must(null, 'GET /courts?q=rooftop')).items).toMatchObject([
    { lng: SEOUL.lng },
  ]);
});
