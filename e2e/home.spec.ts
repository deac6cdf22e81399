import { DAY, HOUR } from '@core/time';
import { expect, test } from './fixtures';
import { button, dayInSeoul, heading } from './gameHelpers';
import { choose, courtNorth, pin, row } from './homeHelpers';

const hostGame = async (server, court, game = {}) =>
  server.newGame(await server.newPlayer({ level: game.level ?? 'intermediate' }), {
    courtId: court.id,
    ...game,
  });

test('Acceptance check 2: Map radius', async ({ server, openApp }) => {
  const game = await hostGame(server, await courtNorth(server, 2));
  await hostGame(server, await courtNorth(server, 3.2), { title: 'Too far' });
  const page = await openApp(null);
  await expect(button(page, '3 km')).toBeVisible();
  await expect(row(page, 'Evening run')).toContainText('2.0 km');
  await expect(pin(page, 'Court 2')).toBeInViewport();
  await expect(row(page, 'Too far')).toHaveCount(0);
  await expect(pin(page, 'Court 3.2')).toHaveCount(0);

  await pin(page, 'Court 2').click();
  await expect(page).toHaveURL(`/game/${game.id}`);
});

test('Acceptance check 3: Level filter', async ({ server, openApp }) => {
  await hostGame(server, await courtNorth(server, 1), { title: 'First steps', level: 'beginner' });
  await hostGame(server, await courtNorth(server, -2), {
    title: 'Above the rim',
    level: 'advanced',
  });
  const page = await openApp(await server.newPlayer({ level: 'beginner' }));
  await expect(row(page, 'Above the rim')).toBeVisible();
  await expect(pin(page, 'Court -2')).toBeVisible();

  await page.getByRole('checkbox', { name: 'My level only' }).click();
  await expect(heading(page, '1 game nearby')).toBeVisible();
  await expect(pin(page, 'Court 1')).toBeVisible();
  await expect(page.getByText('Above the rim')).toHaveCount(0);
  await expect(pin(page, 'Court -2')).toHaveCount(0);

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'My level only' })).toBeChecked();
  await expect(heading(page, '1 game nearby')).toBeVisible();
});

test('a game at 07:00 in Seoul is listed under its day there, not the day before', async ({
  server,
  openApp,
}) => {
  await hostGame(server, await courtNorth(server, 1), {
    startAt: `${dayInSeoul(2)}T07:00:00+09:00`,
  });
  const page = await openApp(null);
  await choose(page, 'Any day', 'Tomorrow');
  await expect(heading(page, 'No games fit these filters')).toBeVisible();

  const day = new Date(`${dayInSeoul(2)}T12:00Z`).toLocaleDateString('en', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  await button(page, `1 game on ${day}`).click();
  await expect(row(page, 'Evening run')).toContainText(`${day} 07:00`);
  await expect(button(page, day)).toBeVisible();
});

test('a court with several games shows their count and opens a chooser', async ({
  server,
  openApp,
}) => {
  const court = await courtNorth(server, 1, '<b>Twin</b> hoops');
  await hostGame(server, court);
  const late = await hostGame(server, court, {
    title: 'Late run',
    startAt: server.fromNow(2 * DAY),
  });
  const page = await openApp(null);
  await expect(pin(page, court.name)).toHaveText('2');
  await pin(page, court.name).click();
  await expect(heading(page, court.name)).toBeVisible();
  await row(page.getByRole('dialog'), 'Late run').click();
  await expect(page).toHaveURL(`/game/${late.id}`);
});

test('courts that share a spot on the map part when their pin is tapped', async ({
  server,
  openApp,
}) => {
  for (const km of [1, 1.2]) await hostGame(server, await courtNorth(server, km));
  const page = await openApp(null);
  await button(page, '2 courts').click();
  await expect(pin(page, 'Court 1')).toBeInViewport();
  await expect(pin(page, 'Court 1.2')).toBeInViewport();
  await button(page, 'Recenter the map').click();
  await expect(button(page, '2 courts')).toBeVisible();
});

test('an empty search offers a wider radius, and full games, in one tap each', async ({
  server,
  openApp,
}) => {
  await hostGame(server, await courtNorth(server, 8));
  const full = await hostGame(server, await courtNorth(server, 0.5), {
    title: 'One on one',
    capacity: 2,
  });
  await server.must(await server.newPlayer(), `POST /games/${full.id}/join`, {});
  const page = await openApp(null);
  await button(page, '1 game within 10 km').click();
  await expect(row(page, 'Evening run')).toContainText('8.0 km');

  await choose(page, '10 km', '1 km');
  await button(page, '1 game with a waitlist').click();
  await expect(row(page, 'One on one')).toContainText('Full');
  await button(page, 'Filter').click();
  await expect(page.getByRole('switch', { name: 'Show full games' })).toBeChecked();
});

test('the list pages on, nearest first, from one search at the start', async ({
  server,
  openApp,
}) => {
  const host = await server.newPlayer();
  for (let place = 1; place <= 45; place++) {
    const { id } = await courtNorth(server, place / 20);
    await server.newGame(host, {
      courtId: id,
      title: `Run no.${place}`,
      startAt: server.fromNow(place * 3 * HOUR),
    });
  }
  const page = await openApp(null, '/health');
  const searches = [];
  page.on(
    'request',
    (request) => request.url().includes('/games?') && searches.push(request.url()),
  );
  await page.goto('/');
  await expect(heading(page, '45 games nearby')).toBeVisible();
  await expect(row(page, 'Run no.1')).toBeInViewport();
  expect(searches).toHaveLength(1);

  await row(page, 'Run no.1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(row(page, 'Run no.45')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('best matches and the next game sit above a list that stays in view', async ({
  server,
  openApp,
}) => {
  const player = await server.newPlayer();
  const mine = await hostGame(server, await courtNorth(server, 9), {
    title: 'Booked',
    startAt: server.fromNow(3 * HOUR),
  });
  await server.must(player, `POST /games/${mine.id}/join`, {});
  await hostGame(server, await courtNorth(server, 0.5), {
    title: 'Close but hard',
    level: 'advanced',
  });
  for (const km of [1, 1.5, 2, 2.5]) await hostGame(server, await courtNorth(server, km));
  const page = await openApp(player);
  const matches = page.getByRole('group', { name: 'Best matches for you' }).getByRole('button');
  await expect(matches).toHaveText(Array(3).fill(/Good match.*Evening run.*Your level\./));
  await expect(button(page, /Your next game.*Booked/)).toBeInViewport();
  await expect(row(page, 'Close but hard')).toBeInViewport({ ratio: 1 });
});
