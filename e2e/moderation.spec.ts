import { newListing } from '@testing/listings';
import { newModerator, report, strike } from '@testing/staff';
import { expect, test } from './fixtures';
import { button } from './gameHelpers';

test('a report reaches the moderator, who hides the listing and then undoes it', async ({
  server,
  openApp,
}) => {
  const moderator = await newModerator(server);
  const listing = await newListing(server, await server.newPlayer(), { title: 'Replica kit' });
  const page = await openApp(await server.newPlayer(), `/listing/${listing.id}`);
  const openReport = async () => {
    await button(page, 'More').click();
    await button(page, 'Report').click();
  };
  await openReport();
  await button(page, 'Send report').click();
  await expect(page.getByText('Say what is wrong with it.')).toBeVisible();
  await page.getByRole('radio', { name: 'Scam or fake' }).click();
  await page.getByLabel('Details (optional)').fill('Sold as genuine');
  await button(page, 'Close').click();
  await openReport();
  await expect(page.getByLabel('Details (optional)')).toHaveValue('Sold as genuine');
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent.')).toBeVisible();

  const desk = await openApp(moderator, '/settings');
  await button(desk, 'Reports').click();
  await expect(desk.getByRole('article')).toContainText(
    /Scam or fake\s+Sold as genuine.*Replica kit/,
  );
  await button(desk, 'Hide').click();
  await expect(desk.getByText('The queue is clear')).toBeVisible();
  expect((await server.call(null, `GET /listings/${listing.id}`)).status).toBe(404);

  await desk.getByRole('tab', { name: 'Decided' }).click();
  await expect(desk.getByText(`Hidden by ${moderator.nickname}`)).toBeVisible();
  await button(desk.getByRole('article'), 'Undo').click();
  await expect(desk.getByText('No decisions yet')).toBeVisible();
  expect((await server.call(null, `GET /listings/${listing.id}`)).status).toBe(200);
});

test('the third strike is confirmed first, and the suspended player sees why', async ({
  server,
  openApp,
}) => {
  const [moderator, offender] = [await newModerator(server), await server.newPlayer()];
  await strike(server, moderator, offender);
  await strike(server, moderator, offender);
  await report(server, moderator, 'listing', (await newListing(server, offender)).id);
  const page = await openApp(offender, '/settings');

  const desk = await openApp(moderator, '/moderation');
  await button(desk, 'Hide').click();
  await expect(desk.getByRole('alertdialog')).toContainText('This suspends the player');
  await button(desk.getByRole('alertdialog'), 'Hide').click();

  await expect(page.getByRole('alert')).toContainText('Your account is suspended');
  await expect(page.getByText('Moderators acted on 3 reports about you.')).toBeVisible();
});

test('a block clears the screens underneath at once, and Settings lifts it', async ({
  server,
  openApp,
}) => {
  const seller = await server.newPlayer({ nickname: 'pushy' });
  await newListing(server, seller, { title: 'Replica kit' });
  const page = await openApp(await server.newPlayer(), '/market');
  const shown = page.getByText('Replica kit').filter({ visible: true });
  await shown.click();
  await button(page, 'More').click();
  await button(page, 'Block pushy').click();
  await button(page.getByRole('alertdialog'), 'Block').click();
  await expect(page).toHaveURL('/market');
  await expect(shown).toHaveCount(0);

  await page.goto('/settings');
  await button(page, 'Blocked players').click();
  await button(page, 'Unblock pushy').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await page.goto('/market');
  await expect(shown).toHaveCount(1);
});
