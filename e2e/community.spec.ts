import type { Page } from '@playwright/test';
import { SECOND } from '@core/time';
import { newComment, newPost } from '@testing/posts';
import { expect, test } from './fixtures';
import { answer, button, heading, shownText } from './gameHelpers';
import { photoFile, pickFiles } from './photoFiles';

const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const row = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

test('Acceptance check 10: Offline', async ({ server, openApp }) => {
  const player = await server.newPlayer();
  await newPost(server, player, { tab: 'review', title: 'Seen before' });
  const page = await openApp(player, '/community');
  await expect(row(page, 'Seen before')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await button(page, /^Seen before/).click();
  await expect(heading(page, 'Seen before')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Write a post').click();
  await box(page, 'Title').fill('From the subway');
  await expect(button(page, "You're offline.")).toBeDisabled();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline." })).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Post')).toBeEnabled();
});

test('two players post with images, like, reply, follow a notification, edit, search and block', async ({
  server,
  openApp,
}) => {
  test.slow();
  const writer = await openApp(await server.newPlayer({ nickname: 'writer' }), '/post/new');
  await box(writer, 'Title').fill('농구화를 바꿨어요');
  await box(writer, 'Body').fill('Grip test: https://example.com/grip <b>bold</b>');
  await pickFiles(writer, await photoFile(), await photoFile());
  await button(writer, 'Post').click();
  await expect(shownText(writer, 'Pick a tab.')).toBeVisible();
  await writer.getByRole('radio', { name: 'Reviews' }).click();
  await expect(writer.getByRole('progressbar')).toHaveCount(0);
  await button(writer, 'Post').click();
  await expect(writer.getByRole('link')).toHaveAttribute('href', 'https://example.com/grip');
  await expect(shownText(writer, '<b>bold</b>')).toBeVisible();
  await box(writer, 'Add a comment').fill('Ask me anything');
  await button(writer, 'Send').click();
  await expect(row(writer, 'Ask me anything')).toContainText('Author');
  await writer.goto('/notifications');

  const reader = await openApp(await server.newPlayer({ nickname: 'reader' }), '/community');
  await button(reader, 'Photo 2 of 2').click();
  await button(reader, 'Close').click();
  await button(reader, /^농구화를/).click();
  await button(reader, 'Like, 0 likes').click();
  await button(reader, 'Save post').click();
  await button(reader, 'Reply to writer').click();
  await box(reader, 'Add a comment').fill('How is the fit?');
  await button(reader, 'Send').click();
  await expect(box(reader, 'Add a comment')).toBeEmpty();
  await button(reader, 'Back').click();
  await expect(button(reader, 'Unlike, 1 like')).toBeVisible();
  await expect(button(reader, '2 comments')).toBeVisible();

  await button(writer, /reader.*replied/).click();
  await expect(row(writer, 'How is the fit?')).toHaveAttribute('aria-current', 'true');
  await button(writer, 'Post options').click();
  await button(writer, 'Edit').click();
  await box(writer, 'Title').fill('새 농구화를 샀어요');
  await button(writer, 'Save').click();
  await expect(heading(writer, '새 농구화를 샀어요')).toBeVisible();
  await expect(shownText(writer, /Edited/)).toBeVisible();

  await button(reader, 'Saved and my posts').click();
  await expect(row(reader, '샀어요')).toBeVisible();
  await button(reader, 'Back').click();
  await button(reader, 'Search posts').click();
  await reader.getByRole('searchbox').fill('농구'.normalize('NFD'));
  await expect(row(reader, '샀어요').getByText('농구', { exact: true })).toBeVisible();
  await button(reader, 'Post options').click();
  await button(reader, 'Block writer').click();
  await answer(reader, 'Block');
  await expect(shownText(reader, 'No posts match')).toBeVisible();
  await button(reader, 'Back').click();
  await expect(shownText(reader, 'No posts yet')).toBeVisible();
});

test('five quick taps on a slow server leave one like, and a failure rolls back', async ({
  server,
  openApp,
}) => {
  const { id } = await newPost(server, await server.newPlayer());
  const page = await openApp(await server.newPlayer(), `/post/${id}`);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/like', (route) => held.then(() => route.continue()));
  for (let taps = 0; taps < 5; taps++)
    await button(page, taps % 2 ? 'Unlike, 1 like' : 'Like, 0 likes').click();
  const answered = page.waitForResponse('**/like');
  release();
  await answered;
  expect((await server.must(null, `GET /posts/${id}`)).likeCount).toBe(1);

  await page.route('**/like', (route) => route.abort());
  await button(page, 'Unlike, 1 like').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
});

test('a draft outlives a lost reply and a closed app, and makes one post', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.newPlayer(), '/post/new?tab=tip&attribute=pass');
  await box(page, 'Title').fill('Bounce passes');
  await box(page, 'Body').fill('Aim two thirds of the way.');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.goto('/post/new');
  await button(page, 'Post').click();
  await expect(heading(page, 'Bounce passes')).toBeVisible();
  expect((await server.must(null, 'GET /posts')).items).toMatchObject([
    { tab: 'tip', attribute: 'pass' },
  ]);
  await page.goto('/post/new');
  await expect(box(page, 'Title')).toBeEmpty();
});

test('a tab keeps its place, and new posts wait behind a pill', async ({ server, openApp }) => {
  const author = await server.newPlayer();
  for (let number = 1; number <= 25; number++)
    await newPost(server, author, { tab: 'review', title: `Review ${number}.` });
  const page = await openApp(null, 'about:blank');
  await page.clock.install();
  await page.goto('/community');
  await row(page, 'Review 25.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row(page, 'Review 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await page.mouse.wheel(390, 0);
  await expect(tab(page, 'Tips')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Reviews').click();
  await expect(row(page, 'Review 1.')).toBeInViewport();

  await newPost(server, author, { tab: 'review', title: 'Just in' });
  await page.clock.fastForward(31 * SECOND);
  await expect(button(page, 'New posts')).toBeVisible();
  await expect(row(page, 'Review 1.')).toBeInViewport();
  await button(page, 'New posts').click();
  await expect(row(page, 'Just in')).toBeInViewport();
  await expect(button(page, 'New posts')).toBeHidden();
});

test('an attached game shows live seats to a guest and opens Game Detail', async ({
  server,
  openApp,
}) => {
  const host = await server.newPlayer();
  const game = await server.newGame(host);
  const writer = await openApp(host, '/post/new?tab=free');
  await box(writer, 'Title').fill('Need nine');
  await box(writer, 'Body').fill('Come along.');
  await button(writer, 'Attach a game').click();
  await button(writer, /Evening run/).click();
  await button(writer, 'Post').click();
  await expect(heading(writer, 'Need nine')).toBeVisible();

  const guest = await openApp(null, 'about:blank');
  await guest.clock.install();
  await guest.goto('/community?tab=free');
  await expect(button(guest, /9 seats left/)).toBeVisible();
  await server.must(await server.newPlayer(), `POST /games/${game.id}/join`);
  await guest.clock.fastForward(16 * SECOND);
  await button(guest, /8 seats left/).click();
  await expect(guest).toHaveURL(`/game/${game.id}`);
});

test('a link finds a comment on a later page, and a syllable being composed is sent once', async ({
  server,
  openApp,
}) => {
  const player = await server.newPlayer();
  const { id } = await newPost(server, player);
  const comments = [];
  for (let number = 1; number <= 60; number++)
    comments.push(await newComment(server, player, id, `Comment ${number}.`));
  const page = await openApp(player, `/post/${id}?comment=${comments[54].id}`);
  await expect(row(page, 'Comment 55.')).toBeInViewport();

  await box(page, 'Add a comment').fill('안녕하세');
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });
  await button(page, 'Send').click();
  await expect(row(page, '안녕하세요')).toBeInViewport();
  await expect(box(page, 'Add a comment')).toBeEmpty();

  await button(row(page, '안녕하세요'), 'Comment options').click();
  await button(page, 'Edit').click();
  await expect(box(page, 'Add a comment')).toHaveValue('안녕하세요');
  await box(page, 'Add a comment').fill('반가워요');
  await button(page, 'Save').click();
  await expect(row(page, '반가워요')).toContainText('Edited');
  await button(row(page, '반가워요'), 'Comment options').click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(row(page, '반가워요')).toBeHidden();
});
