import type { Page, WebSocketRoute } from '@playwright/test';
import { HOUR } from '@core/time';
import { newChat, say } from '@testing/chat';
import { newListing } from '@testing/listings';
import type { TestSite } from '@testing/testSite';
import { expect, test } from './fixtures';

const boxOf = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const bubbleOf = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function send(page: Page, text: string) {
  await boxOf(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function chatOfTwo(server: TestSite) {
  const ann = await server.newPlayer({ nickname: 'Ann' });
  const bo = await server.newPlayer({ nickname: 'Bo' });
  const id = await newChat(server, ann, bo);
  const stored = async () =>
    (await server.must(bo, `GET /conversations/${id}/messages`)).items
      .map(({ body }) => body)
      .reverse();
  return { ann, bo, id, path: `/conversation/${id}`, stored };
}

/** Puts a line that the test can cut, or make deaf, between the page and the server. */
async function lineOf(page: Page) {
  const line = { up: true, deaf: false, sockets: [] as WebSocketRoute[] };
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    if (!line.up) return socket.close();
    line.sockets.push(socket);
    socket.connectToServer().onMessage((frame) => line.deaf || socket.send(frame));
  });
  await page.reload();
  await expect.poll(() => line.sockets.length).toBe(1);
  return line;
}

test('Acceptance check 9: Listing chat', async ({ server, openApp }) => {
  const seller = await server.newPlayer({ nickname: 'Seller' });
  const buyer = await server.newPlayer({ nickname: 'Buyer' });
  const listing = await newListing(server, seller, { title: 'Size 7 game ball' });
  const sellerPage = await openApp(seller, '/chat');
  const buyerPage = await openApp(buyer, `/listing/${listing.id}`);

  await buyerPage.getByRole('button', { name: 'Chat with seller' }).click();
  await send(buyerPage, 'Still available?');

  await sellerPage
    .getByRole('button', { name: /^Buyer, 1 unread, Size 7 game ball, Still available\?/ })
    .click();
  await expect(bubbleOf(sellerPage, 'Buyer: Still available?')).toBeVisible();
  await sellerPage.getByRole('button', { name: /^Size 7 game ball Listing/ }).click();
  await expect(sellerPage).toHaveURL(`/listing/${listing.id}`);
});

test('a player messages a game’s host, and the chat shows the game', async ({
  server,
  openApp,
}) => {
  const [host, player] = [await server.newPlayer(), await server.newPlayer()];
  const game = await server.newGame(host);
  const page = await openApp(player, `/game/${game.id}`);
  await page.getByRole('button', { name: 'Message host' }).click();
  await expect(page.getByRole('button', { name: /^Evening run Game/ })).toBeVisible();
  await send(page, 'Is there parking?');
  await expect
    .poll(async () => (await server.must(host, 'GET /conversations')).items)
    .toMatchObject([{ subjectType: 'game', subjectId: game.id, unreadCount: 1 }]);
});

test('two players talk live, with unread counts and the tab badge', async ({ server, openApp }) => {
  const { ann, bo, path } = await chatOfTwo(server);
  const [annPage, boPage] = [await openApp(ann, path), await openApp(bo, '/chat')];
  await expect(boPage.getByText('No chats yet')).toBeVisible();

  await send(annPage, 'Got a spare ball?');
  await send(annPage, '<b>Size 7</b>');
  await expect(annPage.getByText('Sent', { exact: true })).toBeVisible();
  await expect(boPage.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();
  await boPage.getByRole('button', { name: /^Ann, 2 unread, <b>Size 7/ }).click();
  await expect(bubbleOf(boPage, 'Ann: Got a spare ball?')).toBeVisible();

  await boxOf(boPage).fill('Yes');
  await boxOf(boPage).press('Enter');
  await expect(bubbleOf(annPage, 'Bo: Yes')).toBeVisible();
  await boPage.getByRole('button', { name: 'Back' }).click();
  await expect(boPage.getByRole('button', { name: /^Ann, You: Yes/ })).toBeVisible();
  await expect(boPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('messages missed during a drop arrive once and in order, also when the token has expired', async ({
  server,
  openApp,
}) => {
  const { ann, bo, id, path } = await chatOfTwo(server);
  await say(server, bo, id, '1');
  const page = await openApp(ann, path);
  const line = await lineOf(page);
  await say(server, bo, id, '2');
  await expect(bubbleOf(page, 'Bo: 2')).toBeVisible();

  line.up = false;
  await line.sockets[0]!.close();
  for (const body of '345') await say(server, bo, id, body);
  server.travel(HOUR);
  line.up = true;
  await expect(bubbleOf(page, 'Bo: 5')).toBeVisible({ timeout: 20_000 });
  await say(server, bo, id, '6');
  await expect(bubbleOf(page, 'Bo: 6')).toBeVisible();

  // The list recycles its rows, so only their places tell their order.
  const fromTheTop = await page
    .getByRole('button', { name: /^Bo: / })
    .evaluateAll((bubbles) =>
      bubbles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((bubble) => bubble.textContent),
    );
  expect(fromTheTop.join('')).toBe('123456');
});

test('a message whose confirmation is lost shows as failed, and its retry does not double it', async ({
  server,
  openApp,
}) => {
  const { ann, path, stored } = await chatOfTwo(server);
  const page = await openApp(ann, path);
  const line = await lineOf(page);
  await send(page, 'First');
  await expect(bubbleOf(page, 'You: First')).toBeVisible();

  line.deaf = true;
  await send(page, 'Once');
  await expect(page.getByText('Sending…')).toBeVisible();
  await expect(page.getByText('Not sent.')).toBeVisible({ timeout: 20_000 });
  line.deaf = false;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(bubbleOf(page, 'You: Once')).toHaveCount(1);
  await expect(page.getByText('Not sent.')).toBeHidden();
  expect(await stored()).toEqual(['First', 'Once']);
});

test('offline, sending is disabled and the draft is kept', async ({ server, openApp }) => {
  const { ann, path, stored } = await chatOfTwo(server);
  const page = await openApp(ann, path);
  await boxOf(page).fill('On my way');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(page.getByText("You're offline.", { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect.poll(stored).toEqual(['On my way']);
});

test('a syllable still being composed is sent once, and leaves the box empty', async ({
  server,
  openApp,
}) => {
  const { ann, path, stored } = await chatOfTwo(server);
  const page = await openApp(ann, path);
  const ime = await page.context().newCDPSession(page);
  const compose = async (typed: string, syllable: string) => {
    await boxOf(page).fill(typed);
    await ime.send('Input.imeSetComposition', {
      text: syllable,
      selectionStart: 1,
      selectionEnd: 1,
    });
    await expect(boxOf(page)).toHaveValue(typed + syllable);
  };

  // A Korean keyboard reports Enter twice: once to end the syllable, and then as itself.
  await compose('안녕하세', '요');
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: '요' });
  await page.keyboard.press('Enter');
  await expect(boxOf(page)).toHaveValue('');

  await compose('반가워', '요');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(boxOf(page)).toHaveValue('');
  await expect(boxOf(page)).toBeFocused();
  await expect.poll(stored).toEqual(['안녕하세요', '반가워요']);
});

test('a long conversation opens at its end, and scrolls back to its start', async ({
  server,
  openApp,
}) => {
  const { ann, bo, id, path } = await chatOfTwo(server);
  for (let number = 1; number <= 130; number++) await say(server, bo, id, `No. ${number}`);
  const page = await openApp(ann, path);
  await expect(bubbleOf(page, 'Bo: No. 130')).toBeInViewport();
  await say(server, bo, id, 'No. 131');
  await expect(bubbleOf(page, 'Bo: No. 131')).toBeInViewport();

  // As when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(bubbleOf(page, 'Bo: No. 131')).toBeInViewport({ ratio: 1 });

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubbleOf(page, 'Bo: No. 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await send(page, 'Caught up');
  await expect(bubbleOf(page, 'You: Caught up')).toBeInViewport();
});

test('a refused message says why and is kept; one that is too long is not sent', async ({
  server,
  openApp,
}) => {
  const { ann, bo, path } = await chatOfTwo(server);
  const page = await openApp(ann, path);
  await boxOf(page).fill('가'.repeat(2001));
  await expect(page.getByText('Use at most 2,000 characters.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();

  await server.must(bo, `PUT /me/blocks/${ann.id}`);
  await send(page, 'Hello?');
  await expect(page.getByText(/Not sent\. A block between you/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('Hello?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a message can be reported from its bubble, and blocking its sender ends the chat', async ({
  server,
  openApp,
}) => {
  const { ann, bo, id } = await chatOfTwo(server);
  const rude = await say(server, bo, id, 'Stay home');
  const page = await openApp(ann, '/chat');
  await page.getByRole('button', { name: /^Bo, 1 unread/ }).click();
  await bubbleOf(page, 'Bo: Stay home').click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect
    .poll(() => server.site.db.selectFrom('reports').select(['targetType', 'targetId']).execute())
    .toEqual([{ targetType: 'message', targetId: rude.id }]);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Block Bo' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No chats yet')).toBeVisible();
});
