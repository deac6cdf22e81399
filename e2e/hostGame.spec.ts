import { DAY, HOUR } from '@core/time';
import { expect, test } from './fixtures';
import { answer, button, dayInSeoul, heading, inTwoDaysAt, shownText } from './gameHelpers';

async function pickCourt(page, name) {
  await page.getByLabel('Search courts').fill(name);
  await button(page, new RegExp(`^${name}`))
    .first()
    .click();
}

test('a host and three players go from a new weekly game to its finish, with no reload', async ({
  server,
  openApp,
}) => {
  test.slow();
  await server.newCourt({ name: 'Riverside' });
  const hostAccount = await server.newPlayer();
  const host = await openApp(hostAccount, '/game/new');
  await pickCourt(host, 'Riverside');
  await host.getByLabel('Date').fill(dayInSeoul(2));
  await host.getByRole('radio', { name: '3v3' }).click();
  for (let seats = 6; seats > 3; seats--) await button(host, 'Players: less').click();
  await host.getByRole('switch', { name: 'Repeat weekly' }).click();
  await button(host, 'Publish 4 games').click();
  await expect(heading(host, '3v3 at Riverside')).toBeVisible();
  await expect(heading(host, 'Roster 1/3')).toBeVisible();
  const { items: series } = await server.must(hostAccount, 'GET /me/games');
  expect(series).toHaveLength(4);

  const arrive = async (nickname, position) =>
    openApp(await server.newPlayer({ nickname, position }), `/game/${series[0].id}`);
  const [guard, wing, center] = [
    await arrive('guard', 'PG'),
    await arrive('wing', 'SF'),
    await arrive('center', 'C'),
  ];
  let reloads = 0;
  for (const page of [host, guard, wing, center]) page.on('load', () => reloads++);

  await test.step('requests fill the game', async () => {
    for (const page of [guard, wing]) {
      await button(page, 'Request to join').click();
      await expect(button(page, 'Request sent')).toBeDisabled();
    }
    await expect(host.getByRole('group', { name: 'guard' })).toContainText(
      /4\.0Etiquette0Games0No-shows/,
    );
    await button(host, 'Approve guard').click();
    await button(host, 'Approve wing').click();
    for (const page of [guard, wing]) await expect(button(page, "You're in")).toBeVisible();
    await expect(button(center, 'Full')).toBeDisabled();
  });

  await test.step('the waitlist moves up when a player leaves', async () => {
    await button(center, 'Join waitlist').click();
    await expect(button(center, 'No. 1 in line')).toBeVisible();
    await expect(heading(host, 'Waitlist 1')).toBeVisible();
    await button(wing, 'Leave').click();
    await answer(wing, 'Leave');
    await expect(button(center, 'Request sent')).toBeVisible();
    await button(host, 'Approve center').click();
    await expect(button(center, "You're in")).toBeVisible();
    await expect(button(wing, 'Full')).toBeDisabled();
  });

  await test.step('an announcement reaches the roster alone', async () => {
    await button(host, 'Announce').click();
    await host.getByRole('textbox', { name: 'Announcement' }).fill('Door code 4821');
    await button(host, 'Send to the roster').click();
    await expect(heading(guard, 'Announcements')).toBeVisible();
    await expect(shownText(guard, 'Door code 4821')).toBeVisible();
    await expect(wing.getByText('Door code 4821')).toHaveCount(0);
  });

  await test.step('the teams hold the whole roster', async () => {
    await button(guard, 'Fair teams').click();
    await expect(shownText(guard, 'The fairest split')).toBeVisible();
    await expect(guard.getByRole('group', { name: /team$/ }).getByRole('button')).toHaveCount(3);
    await button(guard, 'Next-best split').click();
    await expect(shownText(guard, 'Split 2 of 3')).toBeVisible();
    await button(guard, 'Back').click();
  });

  await test.step('the host finishes, and ratings open', async () => {
    const tipOff = Date.parse(series[0].startAt) + 1000;
    server.travel(tipOff - Date.now());
    await host.clock.setSystemTime(tipOff);
    await host.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
    await button(host, 'Finish game').click();
    await answer(host, 'Finish');
    for (const page of [host, guard, center])
      await expect(button(page, 'Rate players')).toBeEnabled();
    await expect(button(wing, 'Finished')).toBeDisabled();
  });
  expect(reloads).toBe(0);
});

test('bad input and a clash are shown at their fields, and nothing typed is lost', async ({
  server,
  openApp,
}) => {
  const host = await server.newPlayer();
  await server.newGame(host, { startAt: inTwoDaysAt('18:00') });
  const page = await openApp(host, '/game/new');
  await page.getByLabel('Title').fill('농구 한 판');
  await page.getByLabel(/^Fee/).fill('5천');
  await button(page, 'Publish game').click();
  await expect(shownText(page, 'Pick a court.')).toBeVisible();
  await expect(shownText(page, /whole number from 0/)).toBeVisible();

  await pickCourt(page, 'Test court');
  await page.getByLabel(/^Fee/).fill('5,000원');
  await page.getByLabel('Date').fill(dayInSeoul(2));
  await page.getByLabel('Time').fill('19:00');
  await button(page, 'Publish game').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'another game at that time' }),
  ).toBeVisible();

  await page.getByLabel('Time').fill('20:00');
  await button(page, 'Publish game').click();
  await expect(heading(page, '농구 한 판')).toBeVisible();
  await expect(shownText(page, /20:00 – 22:00/)).toBeVisible();
  await expect(shownText(page, '₩5,000 a player')).toBeVisible();
});

test('a host edits this and the later games of a series, then cancels just one', async ({
  server,
  openApp,
}) => {
  const host = await server.newPlayer();
  await server.newGame(host, { weeks: 3 });
  const titles = async () =>
    (await server.must(host, 'GET /me/games')).items.map(({ title }) => title);
  const second = (await server.must(host, 'GET /me/games')).items[1];
  const page = await openApp(host, `/game/${second.id}`);

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'This and the 1 after it' }).click();
  await page.getByLabel('Title').fill('Winter run');
  await button(page, 'Save changes').click();
  await expect(heading(page, 'Winter run')).toBeVisible();
  expect(await titles()).toEqual(['Evening run', 'Winter run', 'Winter run']);

  await button(page, 'Cancel game').click();
  await button(page, 'This game only').click();
  await answer(page, 'Yes, cancel');
  await expect(button(page, 'Cancelled')).toBeDisabled();
  expect(await titles()).toEqual(['Evening run', 'Winter run']);
});

test('a declined or removed player is told why they cannot join', async ({ server, openApp }) => {
  const host = await server.newPlayer();
  const game = await server.newGame(host, { autoApprove: false });
  const [asker, seated] = [
    await server.newPlayer({ nickname: 'asker' }),
    await server.newPlayer({ nickname: 'seated' }),
  ];
  for (const player of [asker, seated])
    await server.must(player, `POST /games/${game.id}/join`, {});
  await server.must(host, `POST /games/${game.id}/entries/${seated.id}/approve`);
  const page = await openApp(host, `/game/${game.id}`);
  const askerPage = await openApp(asker, `/game/${game.id}`);

  await button(page, 'Decline asker').click();
  await expect(button(askerPage, 'Not on this roster')).toBeDisabled();
  await button(page, 'Remove seated').click();
  await answer(page, 'Remove');
  await expect(heading(page, 'Roster 1/10')).toBeVisible();
});

test('a past game is run back from My games, and its roster is invited', async ({
  server,
  openApp,
}) => {
  const [host, regular] = [await server.newPlayer(), await server.newPlayer()];
  server.travel(-2 * DAY);
  const past = await server.newGame(host, { startAt: server.fromNow(HOUR), feeKrw: 3000 });
  await server.must(regular, `POST /games/${past.id}/join`, {});
  server.travel(2 * DAY);

  const page = await openApp(host, '/my-games');
  await expect(shownText(page, 'No games ahead')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await button(page, /Evening run/).click();
  await button(page, 'Run it back').click();
  await button(page, 'Publish game').click();
  await expect(button(page, 'Invite players')).toBeVisible();

  const [rematch] = (await server.must(host, 'GET /me/games')).items;
  expect(rematch).toMatchObject({ title: past.title, feeKrw: 3000, joinedCount: 1 });
  expect(Date.parse(rematch.startAt) - Date.parse(past.startAt)).toBe(7 * DAY);
  const { items: notices } = await server.must(regular, 'GET /me/notifications');
  expect(notices).toContainEqual(
    expect.objectContaining({ type: 'invitation', gameId: rematch.id }),
  );
});
