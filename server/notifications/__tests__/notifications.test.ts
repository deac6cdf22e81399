import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY } from '@core/time';
import { hideGame } from '@server/games/takedown';
import { countBadges } from '@server/live/lookups';
import { runSweep } from '@server/platform/sweeps';
import { setCommentHidden, setPostHidden } from '@server/posts/hide';
import { newPost } from '@testing/posts';
import { TestSocket } from '@testing/testSocket';
import { siteForTests } from '@testing/vitestSite';
import { eraseNotifications } from '../erase';
import { NOTICE_LIFETIME, dropOldNotices } from '../inbox';

const server = await siteForTests();
const origin = await server.listen();
const { site } = server;

/** The list, having checked that the badge counts exactly its unread notices. */
async function inboxOf(player) {
  const { items } = await server.must(player, 'GET /me/notifications?limit=100');
  const [badges] = await countBadges(site.db, [player.id]);
  expect(badges?.notifications).toBe(items.filter(({ read }) => !read).length);
  return items;
}

async function postWithComment() {
  const [author, fan] = [await server.newPlayer(), await server.newPlayer()];
  const post = await newPost(server, author, { title: 'New rims' });
  const comment = () => server.must(fan, `POST /posts/${post.id}/comments`, { body: 'Nice' });
  return { author, fan, post, comment, first: await comment() };
}

async function approvedGame() {
  const [host, player] = [await server.newPlayer(), await server.newPlayer()];
  const game = await server.newGame(host, { autoApprove: false });
  await server.must(player, `POST /games/${game.id}/join`);
  await server.must(host, `POST /games/${game.id}/entries/${player.id}/approve`);
  return { host, player, game };
}

describe('the list', () => {
  it('names the actor and the subject as they are now, newest first', async () => {
    const { host, player, game } = await approvedGame();
    await server.must(host, `PATCH /games/${game.id}`, { title: 'Late run' });
    const about = { gameId: game.id, title: 'Late run', startAt: game.startAt, read: false };
    expect(await inboxOf(player)).toMatchObject([
      { type: 'change', changed: ['title'], ...about },
      { type: 'approval', actor: { id: host.id }, ...about },
    ]);
    expect(await inboxOf(host)).toMatchObject([{ type: 'request', actor: { id: player.id } }]);
  });

  it('pages with no repeat while more arrive', async () => {
    const { author, comment, first } = await postWithComment();
    const second = await comment();
    const page = await server.must(author, 'GET /me/notifications?limit=1');
    await comment();
    const next = await server.must(author, `GET /me/notifications?cursor=${page.nextCursor}`);
    expect([...page.items, ...next.items].map(({ commentId }) => commentId)).toEqual([
      second.id,
      first.id,
    ]);
  });

  it('marks some or all as read, and only one’s own', async () => {
    const { author, fan, comment } = await postWithComment();
    await comment();
    const ids = [(await inboxOf(author))[0].id, randomUUID()];
    const readAfter = async (caller, body) => {
      await server.must(caller, 'POST /me/notifications/read', body);
      return (await inboxOf(author)).map(({ read }) => read);
    };
    expect(await readAfter(fan, { ids })).toEqual([false, false]);
    expect(await readAfter(author, { ids: [] })).toEqual([false, false]);
    expect(await readAfter(author, { ids })).toEqual([true, false]);
    expect(await readAfter(author, {})).toEqual([true, true]);
  });

  it('folds a post’s likes into one notice, which liking again and again does not raise', async () => {
    const [author, ann, bo] = [
      await server.newPlayer(),
      await server.newPlayer(),
      await server.newPlayer(),
    ];
    const like = `/posts/${(await newPost(server, author)).id}/like`;
    for (const fan of [ann, bo]) await server.must(fan, `PUT ${like}`);
    expect(await inboxOf(author)).toMatchObject([{ type: 'like', count: 2, actor: { id: bo.id } }]);
    await server.must(author, 'POST /me/notifications/read');
    for (const method of ['DELETE', 'PUT']) await server.must(bo, `${method} ${like}`);
    expect(await inboxOf(author)).toMatchObject([{ read: true }]);
  });

  it('drops old notices', async () => {
    const { author, comment } = await postWithComment();
    server.travel(2 * DAY);
    const recent = await comment();
    server.travel(NOTICE_LIFETIME - DAY);
    await runSweep(site, dropOldNotices);
    expect(await inboxOf(author)).toMatchObject([{ commentId: recent.id }]);
  });
});

describe('a notice neither shows nor counts, and an open badge drops', () => {
  it.each<[string, (scene: Awaited<ReturnType<typeof postWithComment>>) => Promise<unknown>]>([
    ['its actor is blocked', ({ author, fan }) => server.must(author, `PUT /me/blocks/${fan.id}`)],
    [
      'its actor is deleted',
      ({ fan }) => server.must(fan, 'DELETE /me', { nickname: fan.nickname }),
    ],
    [
      'its comment is deleted',
      ({ fan, first }) => server.must(fan, `DELETE /comments/${first.id}`),
    ],
    [
      'its comment is hidden',
      ({ first }) => site.transact((tx) => setCommentHidden(tx, first.id, true, site.now())),
    ],
    ['its post is deleted', ({ author, post }) => server.must(author, `DELETE /posts/${post.id}`)],
    ['its post is hidden', ({ post }) => site.transact((tx) => setPostHidden(tx, post.id, true))],
  ])('once %s', async (_when, act) => {
    const scene = await postWithComment();
    const socket = await TestSocket.open(origin, scene.author.accessToken);
    expect((await socket.next('badge.count')).notifications).toBe(1);
    await act(scene);
    await socket.next('badge.count', ({ notifications }) => notifications === 0);
    expect(await inboxOf(scene.author)).toEqual([]);
  });
});

describe('a cancellation still shows, with no names', () => {
  it('when a moderator hides the game', async () => {
    const { player, game } = await approvedGame();
    await site.transact((tx) => hideGame(tx, site.now(), game.id));
    expect(await inboxOf(player)).toMatchObject([
      { type: 'cancellation', title: null, startAt: game.startAt },
    ]);
  });

  it('when the host cancels, leaves and is erased', async () => {
    const { host, player, game } = await approvedGame();
    await server.must(host, `POST /games/${game.id}/cancel`);
    await server.must(host, 'PATCH /me/notification-settings', { alerts: false });
    await server.must(host, 'DELETE /me', { nickname: host.nickname });
    const nameless = [{ type: 'cancellation', title: null, actor: null }];
    expect(await inboxOf(player)).toMatchObject(nameless);

    await site.transact((tx) => eraseNotifications(tx, host.id));
    expect(await inboxOf(player)).toMatchObject(nameless);
    for (const table of ['notifications', 'notificationSettings'] as const)
      expect(JSON.stringify(await site.db.selectFrom(table).selectAll().execute())).not.toContain(
        host.id,
      );
  });
});

describe('settings', () => {
  it('keeps each change, and lists a muted topic’s notices without raising the badge', async () => {
    const { author, comment } = await postWithComment();
    const change = (body) => server.must(author, 'PATCH /me/notification-settings', body);
    await change({ community: false, reminders: false });
    await comment();
    await change({ community: true, games: false });
    await comment();
    expect((await inboxOf(author)).map(({ read }) => read)).toEqual([false, true, false]);
    expect(await server.must(author, 'GET /me/notification-settings')).toEqual({
      games: false,
      reminders: false,
      alerts: true,
      messages: true,
      community: true,
    });
    await expect(change({ games: 'no' })).rejects.toThrow('400');
  });
});
