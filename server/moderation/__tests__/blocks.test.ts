import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, SECOND } from '@core/time';
import { ALERT_FIELDS, BUSY_WORD, busyPlayer } from '@testing/busyPlayer';
import { newChat, say } from '@testing/chat';
import { report } from '@testing/staff';
import { SEOUL } from '@testing/testSite';
import { TestSocket } from '@testing/testSocket';
import { siteForTests } from '@testing/vitestSite';

const server = await siteForTests();
const origin = await server.listen();
const block = (blocker, { id }) => server.call(blocker, `PUT /me/blocks/${id}`);
const unblock = (blocker, { id }) => server.call(blocker, `DELETE /me/blocks/${id}`);

test('the blocked list is paged, latest first, and blocking or unblocking twice changes nothing', async () => {
  const blocker = await server.newAccount();
  const players = [await server.newPlayer(), await server.newPlayer(), await server.newPlayer()];
  for (const player of [...players, players[0]]) {
    expect((await block(blocker, player)).status).toBe(204);
    server.travel(SECOND);
  }
  const first = await server.must(blocker, 'GET /me/blocks?limit=2');
  const second = await server.must(blocker, `GET /me/blocks?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    players.map(({ id }) => id).reverse(),
  );

  for (const player of [players[1], players[1]])
    expect((await unblock(blocker, player)).status).toBe(204);
  expect((await server.must(blocker, 'GET /me/blocks')).items).toHaveLength(2);
  expect((await block(blocker, blocker)).status).toBe(400);
  expect((await block(blocker, { id: randomUUID() })).status).toBe(404);
});

test('a block clears every list of the blocker, and only theirs, until it is lifted', async () => {
  const { owner, friend, applicant, friendsPost, post } = await busyPlayer(server);
  const shared = [
    `/games?lat=${SEOUL.lat}&lng=${SEOUL.lng}&radiusKm=3&overview=true`,
    '/posts',
    '/posts?tab=tip',
    `/posts/${friendsPost.id}/comments`,
    '/listings',
  ];
  const lists = [...shared, '/conversations', '/me/notifications'];
  const showing = async (viewer, routes) => {
    const pages = await Promise.all(routes.map((route) => server.must(viewer, `GET ${route}`)));
    return routes.filter((_route, index) => JSON.stringify(pages[index]).includes(BUSY_WORD));
  };

  await block(friend, owner);
  expect(await showing(friend, lists)).toEqual([]);
  expect(await showing(applicant, shared)).toEqual(shared);
  expect(await report(server, friend, 'post', post.id)).toBeTypeOf('string');
  await unblock(friend, owner);
  expect(await showing(friend, lists)).toEqual(lists);
});

test('a blocked player who messages, comments, likes, joins and hosts raises no event, badge or notification', async () => {
  const [blocker, pest, bystander] = [
    await server.newPlayer(),
    await server.newPlayer(),
    await server.newPlayer(),
  ];
  const post = await server.must(blocker, 'POST /posts', {
    tab: 'free',
    title: 'Hello',
    body: 'Hi',
  });
  const comment = await server.must(blocker, `POST /posts/${post.id}/comments`, { body: 'First' });
  const game = await server.newGame(blocker);
  await server.must(blocker, 'POST /me/alerts', ALERT_FIELDS);
  const conversationId = await newChat(server, blocker, pest);
  await block(blocker, pest);
  const [ears, mouth] = [
    await TestSocket.open(origin, server.tokenOf(blocker)),
    await TestSocket.open(origin, server.tokenOf(pest)),
  ];

  mouth.send('message.send', { conversationId, body: 'Hey' });
  expect((await mouth.next('error')).code).toBe('blocked');
  expect(
    (
      await server.call(pest, 'POST /conversations', {
        userId: blocker.id,
        subjectType: 'game',
        subjectId: game.id,
      })
    ).code,
  ).toBe('blocked');
  expect((await server.call(pest, `POST /games/${game.id}/join`)).code).toBe('blocked');
  await server.call(pest, `POST /posts/${post.id}/comments`, { body: 'Hey' });
  await server.call(pest, `POST /posts/${post.id}/comments`, { body: 'Hey', parentId: comment.id });
  await server.call(pest, `PUT /posts/${post.id}/like`);
  const pestsGame = await server.newGame(pest, { startAt: server.fromNow(2 * DAY) });
  expect((await server.call(blocker, `POST /games/${pestsGame.id}/join`)).code).toBe('blocked');
  await server.sweep();
  expect((await server.must(blocker, 'GET /me/notifications')).items).toEqual([]);

  // Events arrive in order, so anything that the blocked player caused would come before this one.
  await say(server, bystander, await newChat(server, bystander, blocker), 'Game on?');
  expect((await ears.next('message.new')).senderId).toBe(bystander.id);
  await ears.next('badge.count', ({ messages }) => messages === 1);
  expect(
    ears.frames.filter(
      ({ type, data }) => type !== 'badge.count' || data.messages + data.notifications > 0,
    ),
  ).toEqual([]);
  for (const { socket } of [ears, mouth]) socket.close();
});

test('lifting a block moves up a player whom the waitlist had skipped', async () => {
  const [host, seated, waiting] = [
    await server.newPlayer(),
    await server.newPlayer(),
    await server.newPlayer(),
  ];
  const { id } = await server.newGame(host, { capacity: 2 });
  await server.must(seated, `POST /games/${id}/join`);
  await server.must(waiting, `POST /games/${id}/join`, { waitlist: true });
  await block(host, waiting);
  await server.must(seated, `POST /games/${id}/leave`);
  expect((await server.must(waiting, `GET /games/${id}`)).myState).toBe('waitlisted');
  await unblock(host, waiting);
  expect((await server.must(waiting, `GET /games/${id}`)).myState).toBe('approved');
});
