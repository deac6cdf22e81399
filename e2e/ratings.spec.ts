import { DAY } from '@core/time';
import { newPlayers, playGame } from '@testing/playedGame';
import { expect, test } from './fixtures';
import { button } from './gameHelpers';

test('Acceptance check 6: Rating window', async ({ server, openApp }) => {
  const [host, guest] = await newPlayers(server, 2);
  const game = await playGame(server, [host, guest]);
  server.travel(8 * DAY);
  const page = await openApp(guest, `/game/${game}/rate`);
  await expect(page.getByText('Ratings are closed')).toBeVisible();
  await expect(page.getByRole('radio', { name: '5 stars' })).toHaveCount(0);
});

test('Acceptance check 7: Etiquette score', async ({ server, openApp }) => {
  const [rated, ...raters] = await newPlayers(server, 3);
  const game = await playGame(server, [rated, ...raters]);
  const own = await openApp(rated, '/profile');
  await expect(own.getByRole('group', { name: 'Etiquette 4.0' })).toBeVisible();
  for (const rater of raters) {
    const page = await openApp(rater, `/game/${game}/rate`);
    const panel = page.getByRole('group', { name: rated.nickname, exact: true });
    await panel.getByRole('radio', { name: '5 stars' }).click();
    await panel.getByRole('checkbox', { name: 'Fair play' }).click();
    await button(page, 'Submit 1 rating').click();
    await expect(page.getByText('Ratings sent')).toBeVisible();
  }
  await own.getByRole('tab', { name: 'Games' }).click();
  await own.getByRole('tab', { name: 'My card' }).click();
  await expect(own.getByRole('group', { name: 'Etiquette 4.3' })).toContainText('4.3');
  await expect(own.getByText('Fair play 2')).toBeVisible();
});

test("Home's prompt leads to nine co-players, rated in two taps, and then goes", async ({
  server,
  openApp,
}) => {
  const players = await newPlayers(server, 10);
  await playGame(server, players);
  const page = await openApp(players[1]);
  const prompt = page.getByRole('button', { name: /^Rate \d co-players/ });
  await prompt.click();
  await button(page, 'Give everyone 5 stars').click();
  await button(page, 'Submit 9 ratings').click();
  await expect(page).toHaveURL('/');
  await expect(prompt).toBeHidden();
  expect((await server.must(null, `GET /players/${players[9].id}`)).etiquette.count).toBe(1);
});

test('the third answer confirms the level on the card, and an answer needs its stars', async ({
  server,
  openApp,
}) => {
  const [player, last, ...earlier] = await newPlayers(server, 4);
  const game = await playGame(server, [player, last, ...earlier]);
  for (const rater of earlier) {
    const ratings = [{ rateeId: player.id, stars: 4, levelFelt: 'right', standouts: ['pass'] }];
    await server.must(rater, `POST /games/${game}/ratings`, { ratings });
  }
  const page = await openApp(last, `/game/${game}/rate`);
  const panel = page.getByRole('group', { name: player.nickname, exact: true });
  await button(panel, 'Level and strengths (optional)').click();
  await panel.getByRole('radio', { name: 'About right' }).click();
  for (const name of ['Pass', 'Speed']) await panel.getByRole('checkbox', { name }).click();
  await expect(panel.getByRole('checkbox', { name: 'Defense' })).toBeDisabled();
  await expect(panel.getByRole('alert')).toHaveText('Add stars to send this rating.');
  await panel.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Submit 1 rating').click();
  await expect(page.getByText('Ratings sent')).toBeVisible();

  await page.goto(`/player/${player.id}`);
  await expect(page.getByRole('img', { name: /overall 60/ })).toHaveAccessibleName(
    /Pass 6 \(confirmed by 3\), Speed 6, .*Level confirmed by 3 co-players/,
  );
});

test('when most co-players disagree, only the owner is told', async ({ server, openApp }) => {
  const [player, ...raters] = await newPlayers(server, 4);
  const game = await playGame(server, [player, ...raters]);
  for (const rater of raters) {
    await server.must(rater, `POST /games/${game}/ratings`, {
      ratings: [{ rateeId: player.id, stars: 5, levelFelt: 'higher' }],
    });
  }
  const own = await openApp(player, '/profile');
  await expect(own.getByText('you play closer to Advanced')).toBeVisible();
  const other = await openApp(raters[0], `/player/${player.id}`);
  await expect(other.getByRole('img', { name: /overall 60/ })).toBeVisible();
  await expect(other.getByText(/closer to|Level confirmed/)).toHaveCount(0);
});
