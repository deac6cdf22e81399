import { HOUR, MINUTE } from '@core/time';
import { TEST_PASSWORD } from '@testing/testSite';
import { expect, test } from './fixtures';
import { answer, button, heading, inTwoDaysAt, shownText } from './gameHelpers';

async function signUpAndBuildCard(page) {
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await page.getByLabel('Email').fill('new@example.com');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('checkbox', { name: /14 or older/ }).click();
  await button(page, 'Create account').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('새내기');
  await page.getByRole('radio', { name: /^Beginner/ }).click();
  await button(page, 'Save card').click();
}

test('a newcomer signs up, builds a card, sees a game and joins it in two taps', async ({
  server,
  openApp,
}) => {
  const game = await server.newGame(await server.newPlayer(), { level: 'beginner' });
  const page = await openApp(null, '/sign-in');
  await signUpAndBuildCard(page);
  await expect(page).toHaveURL('/');

  await button(page, /Evening run/)
    .last()
    .click();
  await button(page, 'Join game').click();
  await expect(button(page, "You're in")).toBeDisabled();
  await expect(button(page, /^새내기/)).toBeVisible();
  expect((await server.must(null, `GET /games/${game.id}`)).joinedCount).toBe(2);

  await button(page, 'Back').click();
  await expect(button(page, /Your next game/)).toContainText('Evening run');
});

test('a shared link leads through sign-up and the card, and the game opens on top of Home', async ({
  server,
  openApp,
}) => {
  const game = await server.newGame(await server.newPlayer(), { level: 'beginner' });
  const page = await openApp(null, `/game/${game.id}`);
  await button(page, 'Join game').click();
  await signUpAndBuildCard(page);

  await expect(page).toHaveURL(`/game/${game.id}`);
  await button(page, 'Join game').click();
  await expect(button(page, "You're in")).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('Acceptance check 4: Join to full', async ({ server, openApp }) => {
  const game = await server.newGame(await server.newPlayer(), { capacity: 4 });
  for (let seat = 0; seat < 2; seat++)
    await server.must(await server.newPlayer(), `POST /games/${game.id}/join`, {});
  const joiner = await openApp(await server.newPlayer(), `/game/${game.id}`);
  const other = await openApp(await server.newPlayer(), `/game/${game.id}`);
  await expect(button(other, 'Join game')).toBeEnabled();

  await button(joiner, 'Join game').click();
  await expect(heading(joiner, 'Roster 4/4')).toBeVisible();
  expect((await server.must(null, `GET /games/${game.id}`)).status).toBe('full');
  await expect(button(other, 'Full')).toBeDisabled();
  await expect(button(other, 'Join game')).toHaveCount(0);
});

test('Acceptance check 5: Overlap block', async ({ server, openApp }) => {
  const player = await server.newPlayer();
  const first = await server.newGame(await server.newPlayer(), {
    title: 'Six to eight',
    startAt: inTwoDaysAt('18:00'),
  });
  const second = await server.newGame(await server.newPlayer(), { startAt: inTwoDaysAt('19:00') });
  const page = await openApp(player, `/game/${second.id}`);
  await expect(button(page, 'Join game')).toBeEnabled();

  // The first game is joined on another device while this tap is on its way, so the server refuses.
  await page.route(`**/games/${second.id}/join`, async (route) => {
    await server.must(player, `POST /games/${first.id}/join`, {});
    await route.continue();
  });
  await button(page, 'Join game').click();
  await expect(page.getByRole('alert')).toContainText('overlaps');
  expect((await server.must(player, `GET /games/${second.id}`)).myState).toBeNull();

  await expect(button(page, 'Time clash')).toBeDisabled();
  await expect(page.getByRole('status')).toContainText('overlaps another game of yours');
  await button(page, 'Open the other game').click();
  await expect(heading(page, 'Six to eight')).toBeVisible();
});

test('one level away warns first, and two away explains', async ({ server, openApp }) => {
  const beginner = await server.newPlayer({ level: 'beginner' });
  const near = await server.newGame(await server.newPlayer());
  const far = await server.newGame(await server.newPlayer(), {
    level: 'advanced',
    startAt: inTwoDaysAt('23:00'),
  });

  const page = await openApp(beginner, `/game/${near.id}`);
  await expect(shownText(page, /One level up from you/)).toBeVisible();
  await button(page, 'Join game').click();
  await answer(page, 'Cancel');
  expect((await server.must(beginner, `GET /games/${near.id}`)).myState).toBeNull();
  await button(page, 'Join game').click();
  await answer(page, 'Join anyway');
  await expect(button(page, "You're in")).toBeVisible();

  await page.goto(`/game/${far.id}`);
  await expect(button(page, 'Two levels away')).toBeDisabled();
  await expect(page.getByRole('status')).toContainText('closer to your level');
});

test('the button closes by itself at the cut-off', async ({ server, openApp }) => {
  const game = await server.newGame(await server.newPlayer(), {
    startAt: server.fromNow(35 * MINUTE),
  });
  const page = await openApp(await server.newPlayer());
  await page.clock.install();
  await page.goto(`/game/${game.id}`);
  await expect(shownText(page, 'Joining closes in 5 min')).toBeVisible();
  await page.clock.fastForward(5 * MINUTE);
  await expect(button(page, 'Closed')).toBeDisabled();
});

test('a row opens its game before the server answers, and offline it cannot be joined', async ({
  server,
  openApp,
}) => {
  const game = await server.newGame(await server.newPlayer());
  const page = await openApp(await server.newPlayer());
  await page.route(`**/games/${game.id}`, () => {});
  await button(page, /Evening run/)
    .last()
    .click();
  await expect(heading(page, 'Evening run')).toBeVisible();
  await expect(button(page, 'Join game')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, "You're offline.")).toBeDisabled();
});

test('a blocked player keeps their seat as a placeholder', async ({ server, openApp }) => {
  const [me, rival] = [await server.newPlayer(), await server.newPlayer({ nickname: 'elbows' })];
  const game = await server.newGame(await server.newPlayer());
  for (const player of [me, rival]) await server.must(player, `POST /games/${game.id}/join`, {});
  await server.must(me, `PUT /me/blocks/${rival.id}`);
  const page = await openApp(me, `/game/${game.id}`);
  await expect(shownText(page, 'Hidden player')).toBeVisible();
  await expect(heading(page, 'Roster 3/10')).toBeVisible();
  await expect(page.getByText('elbows')).toHaveCount(0);
});

test('a player messages the host, and saves the game to a calendar', async ({
  server,
  openApp,
}) => {
  const host = await server.newPlayer();
  const game = await server.newGame(host);
  const page = await openApp(await server.newPlayer(), `/game/${game.id}`);
  const asked = page
    .context()
    .waitForEvent('response', (response) => response.url().endsWith('.ics'));
  await button(page, 'Add to calendar').click();
  expect((await asked).headers()['content-type']).toContain('text/calendar');
  await button(page, 'Message host').click();
  await expect(page).toHaveURL(/\/conversation\//);
});

test('the reminder comes two hours before, and moves or goes with its game', async ({
  server,
  openApp,
}) => {
  const [host, player] = [await server.newPlayer(), await server.newPlayer()];
  const dropped = await server.newGame(host, {
    title: 'Dropped run',
    durationMin: 30,
    startAt: server.fromNow(3 * HOUR),
  });
  const moved = await server.newGame(host, {
    title: 'Moved run',
    durationMin: 30,
    startAt: server.fromNow(4 * HOUR),
  });
  for (const { id } of [dropped, moved]) await server.must(player, `POST /games/${id}/join`, {});
  const page = await openApp(player);
  await page.clock.install();
  await page.goto('/my-games');
  await expect(button(page, /Dropped run.*You're in/)).toBeVisible();

  await server.must(host, `POST /games/${dropped.id}/cancel`, {});
  await server.must(host, `PATCH /games/${moved.id}`, {
    title: 'Later run',
    startAt: server.fromNow(5 * HOUR),
  });
  await expect(button(page, /Later run.*You're in/)).toBeVisible();
  const reminder = page.getByRole('alert').filter({ hasText: 'Starts in 2 h' });
  await page.clock.fastForward(2.5 * HOUR);
  await expect(reminder).toHaveCount(0);
  await page.clock.fastForward(0.5 * HOUR);
  await expect(reminder).toContainText('Later run');
});

test('a review written from a finished game shows under the next game at that court', async ({
  server,
  openApp,
}) => {
  const host = await server.newPlayer();
  server.travel(-12 * HOUR);
  const played = await server.newGame(host, { startAt: server.fromNow(HOUR) });
  server.travel(12 * HOUR);
  const next = await server.newGame(host, { courtId: played.court.id });

  const page = await openApp(host, `/game/${played.id}`);
  await button(page, 'Write a review').click();
  await page.getByRole('textbox').first().fill('Bright lights');
  await page.getByRole('textbox').last().fill('Easy to play past nine.');
  await button(page, 'Post').click();
  await expect(page).not.toHaveURL(/\/post\/new/);

  const guest = await openApp(null, `/game/${next.id}`);
  await expect(button(guest, /^Bright lights/)).toBeVisible();
});
