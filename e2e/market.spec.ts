import type { Page } from '@playwright/test';
import { newListing } from '@testing/listings';
import { expect, test } from './fixtures';
import { answer, button } from './gameHelpers';
import { photoFile, pickFiles } from './photoFiles';

const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const tiles = (page: Page) => page.getByRole('button', { name: /₩|Free/ });

test('Acceptance check 8: Listing state', async ({ server, openApp }) => {
  const [seller, buyer] = [await server.newPlayer(), await server.newPlayer()];
  const { id } = await newListing(server, seller);
  const page = await openApp(seller, '/market');
  await tiles(page).click();
  await expect(button(page, 'Edit')).toBeEnabled();
  await button(page, 'Mark sold').click();
  await answer(page, 'Mark sold');

  await expect(page.getByText('This item is sold, so the listing is read-only.')).toBeVisible();
  await expect(shown(page, 'Sold').last()).toBeVisible();
  await expect(button(page, 'Edit')).toBeDisabled();
  await expect(button(page, 'Delete')).toBeDisabled();
  await expect(button(page, /^Mark /)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(tiles(page)).toContainText('Sold');

  const other = await openApp(buyer, `/listing/${id}`);
  await expect(shown(other, 'Sold')).toBeVisible();
  await expect(button(other, 'Edit')).toHaveCount(0);
  for (const [player, visitor, code] of [
    [seller, page, 'sold'],
    [buyer, other, 'forbidden'],
  ] as const) {
    await visitor.goto(`/listing/${id}/edit`);
    await expect(visitor.getByText('This listing cannot be edited')).toBeVisible();
    expect((await server.call(player, `PATCH /listings/${id}`, { priceKrw: 1 })).code).toBe(code);
  }
});

test('a seller lists, edits, reserves and deletes, and a failed save loses nothing', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.newPlayer(), '/market');
  await button(page, 'Sell something').first().click();
  await box(page, 'Title').fill('농구화를 팝니다');
  await box(page, 'Price (KRW)').fill('3만');
  await button(page, 'Publish').click();
  await expect(page.getByText('Add 1 to 6 photos.')).toBeVisible();
  await expect(page.getByText('Enter a whole number from 0 to 10,000,000.')).toBeVisible();
  await expect(
    page.getByText('Check: Photos, Category, Price (KRW), Condition, Area'),
  ).toBeVisible();

  await pickFiles(page, await photoFile());
  await page.getByRole('radio', { name: 'Shoes' }).click();
  await box(page, 'Price (KRW)').fill('35,000원');
  await page.getByRole('radio', { name: 'Like new' }).click();
  await box(page, 'Area').fill('성수동');
  await box(page, 'Description').fill('<b>Worn twice</b>');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.route('**/listings', (route) => route.abort(), { times: 1 });
  await button(page, 'Publish').click();
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: '농구화를 팝니다' })).toBeVisible();
  await expect(page.getByText('<b>Worn twice</b>')).toBeVisible();
  await expect(page.getByText('not a party to the sale and handles no payment')).toBeVisible();

  await button(page, 'Edit').click();
  await expect(box(page, 'Price (KRW)')).toHaveValue('35000');
  await box(page, 'Price (KRW)').fill('0');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Mark reserved').click();
  await expect(button(page, 'Back on sale')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tiles(page)).toHaveText([/Reserved.*Free.*농구화를 팝니다/]);

  await page.getByRole('tab', { name: 'My card' }).click();
  await button(page, 'My listings').click();
  await tiles(page).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(page.getByText('You have no listings')).toBeVisible();
});

test('a guest filters and searches, and is sent to sign in to chat', async ({
  server,
  openApp,
}) => {
  const seller = await server.newPlayer();
  await newListing(server, seller, { title: '농구화를 팝니다' });
  await newListing(server, seller, { title: '농구공 7호', category: 'ball' });
  const page = await openApp(null, '/market');
  await expect(tiles(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Ball' }).click();
  await expect(tiles(page)).toHaveText([/농구공 7호/]);

  await page.getByLabel('Search the market').fill('농구화');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(tiles(page)).toHaveText([/농구화를 팝니다/]);
  await tiles(page).click();
  await button(page, 'Chat with seller').click();
  await expect(page).toHaveURL(/sign-in/);
});

test('offline, a listed item still opens, and chatting is off', async ({ server, openApp }) => {
  const seller = await server.newPlayer();
  const seen = await newListing(server, seller, { title: 'Seen' });
  await newListing(server, seller, { title: 'Not opened yet' });
  const page = await openApp(await server.newPlayer(), '/market');
  await button(page, new RegExp(seen.title)).click();
  await expect(button(page, 'Chat with seller')).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await button(page, /Not opened yet/).click();
  await expect(page.getByRole('heading', { name: 'Not opened yet' })).toBeVisible();
  await expect(button(page, "You're offline.")).toBeDisabled();
});

test('blocking a seller from a listing takes their things off the grid', async ({
  server,
  openApp,
}) => {
  const seller = await server.newPlayer();
  await newListing(server, seller);
  const page = await openApp(await server.newPlayer(), '/market');
  await tiles(page).click();
  await button(page, 'More').click();
  await expect(button(page, 'Report')).toBeVisible();
  await button(page, `Block ${seller.nickname}`).click();
  await answer(page, 'Block');
  await expect(page.getByText('Nothing for sale yet')).toBeVisible();
});
