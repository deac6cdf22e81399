import type { Page } from '@playwright/test';
import { newChat, say } from '@testing/chat';
import { playGame } from '@testing/playedGame';
import { newPost } from '@testing/posts';
import { expect, test } from './fixtures';

const bellOf = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const toastOf = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });

/** Answers the browser's permission, and keeps what would have been shown outside the page. */
async function answerPermission(page: Page, permission: NotificationPermission) {
  await page.addInitScript((answer) => {
    const shown: string[] = [];
    class Recorded extends EventTarget {
      static permission = answer;
      constructor(title: string, { body }: NotificationOptions) {
        super();
        shown.push(`${title}: ${body}`);
      }
    }
    Object.assign(window, { Notification: Recorded, shown });
  }, permission);
  await page.reload();
  return () => page.evaluate(() => Reflect.get(window, 'shown'));
}

function setInFront(page: Page, inFront: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    inFront ? 'visible' : 'hidden',
  );
}

test('Permission case: with notifications denied, the in-app badge still works', async ({
  server,
  openApp,
}) => {
  const [host, player] = [await server.newPlayer(), await server.newPlayer({ nickname: 'Bo' })];
  const game = await server.newGame(host, { autoApprove: false });
  const page = await openApp(host, '/chat');
  const shown = await answerPermission(page, 'denied');
  await setInFront(page, false);

  await server.must(player, `POST /games/${game.id}/join`);
  await say(server, player, await newChat(server, player, host), 'Room for one more?');
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await expect(bellOf(page, 'Notifications, 1 unread')).toBeVisible();
  expect(await shown()).toEqual([]);

  await setInFront(page, true);
  await bellOf(page, 'Notifications, 1 unread').click();
  await expect(page.getByRole('button', { name: /Bo asked to join your game.*New/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bellOf(page, 'Notifications')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText(/Notifications are off for Courtmate/)).toBeVisible();
});

test('news is a toast while the app is in front, and the system’s notification while it is not', async ({
  server,
  openApp,
}) => {
  const [me, friend] = [await server.newPlayer(), await server.newPlayer({ nickname: 'Bo' })];
  const chatId = await newChat(server, friend, me);
  await say(server, friend, chatId, 'Earlier');
  const page = await openApp(me, '/profile');
  const shown = await answerPermission(page, 'granted');
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();

  await setInFront(page, false);
  await say(server, friend, chatId, 'Away?');
  await expect.poll(shown).toEqual(['Bo: Away?']);

  await setInFront(page, true);
  await say(server, friend, chatId, 'Back?');
  await toastOf(page, 'Back?').getByRole('button', { name: 'Open' }).click();
  await expect(page).toHaveURL(`/conversation/${chatId}`);
  expect(await shown()).toHaveLength(1);
});

test('each notice opens the place that it is about', async ({ server, openApp }) => {
  const [host, me] = [await server.newPlayer({ nickname: 'Bo' }), await server.newPlayer()];
  const playedId = await playGame(server, [host, me]);
  const next = await server.newGame(host);
  await server.must(me, `POST /games/${next.id}/join`);
  await server.must(host, `PATCH /games/${next.id}`, { capacity: 8, feeKrw: 3000 });
  const post = await newPost(server, me);
  const comment = await server.must(host, `POST /posts/${post.id}/comments`, { body: 'Agreed' });

  const page = await openApp(me, '/notifications');
  for (const [name, path] of [
    ['Bo commented on your post.', `/post/${post.id}?comment=${comment.id}`],
    ['The host changed the game: number of players, fee.', `/game/${next.id}`],
    ['The game is over.', `/game/${playedId}/rate`],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }
});

test('a topic that is turned off raises no toast and no bell, and stays off', async ({
  server,
  openApp,
}) => {
  const [me, fan] = [await server.newPlayer(), await server.newPlayer({ nickname: 'Bo' })];
  const post = await newPost(server, me);
  const game = await server.newGame(me, { autoApprove: false });
  const chatId = await newChat(server, fan, me);
  const page = await openApp(me, '/settings');
  for (const name of ['Community', 'Chat messages'])
    await page.getByRole('switch', { name }).click();
  await expect
    .poll(() => server.must(me, 'GET /me/notification-settings'))
    .toMatchObject({ community: false, messages: false, games: true });

  await say(server, fan, chatId, 'Hello');
  await page.goto('/profile');
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await server.must(fan, `POST /posts/${post.id}/comments`, { body: 'Agreed' });
  await say(server, fan, chatId, 'Hello again');
  await expect(page.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(toastOf(page, 'Bo')).toHaveCount(0);

  await server.must(fan, `POST /games/${game.id}/join`);
  await expect(toastOf(page, 'Bo asked to join your game.')).toBeVisible();
  await page.goto('/chat');
  await expect(bellOf(page, 'Notifications, 1 unread')).toBeVisible();
});
