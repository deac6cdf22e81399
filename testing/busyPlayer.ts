/** A player who has used every feature, for the tests that look across all areas. */
import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@core/time';
import { newChat, say } from './chat';
import { LISTING_FIELDS } from './listings';
import { newPhoto } from './photos';
import { newModerator, report } from './staff';
import { SEOUL } from './testSite';
import type { TestPlayer, TestSite } from './testSite';

/** In every piece of text that the busy player writes, and in nobody else's. */
export const BUSY_WORD = 'zebracorn';

export const ALERT_FIELDS = {
  ...SEOUL,
  radiusKm: 3,
  days: [0, 1, 2, 3, 4, 5, 6],
  fromHour: 0,
  toHour: 24,
  timeZone: 'Asia/Seoul',
};

/** `owner` is the busy player, and a moderator. `friend` has had to do with all that they made. */
export async function busyPlayer(server: TestSite) {
  const [owner, friend, applicant] = [
    await newModerator(server),
    await server.newPlayer(),
    await server.newPlayer(),
  ];
  const words = (what: string): string => `${BUSY_WORD} ${what}`;
  // With a key, as the app sends them, so that the replies are stored too.
  const create = async (caller: TestPlayer, path: string, body: object) => {
    const answer = await server.call(caller, `POST ${path}`, body, {
      'idempotency-key': randomUUID(),
    });
    if (answer.status >= 400) throw new Error(`POST ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  const host = (caller: TestPlayer, inMs: number, fields: object = {}) =>
    create(caller, '/games', {
      courtId: court.id,
      title: 'A run',
      level: 'intermediate',
      startAt: server.fromNow(inMs),
      durationMin: 60,
      capacity: 6,
      format: '3v3',
      autoApprove: true,
      ...fields,
    });
  const ownGame = { title: words('game'), note: words('note') };

  const photos = [
    await newPhoto(server, owner),
    await newPhoto(server, owner),
    await newPhoto(server, owner),
    await newPhoto(server, owner),
  ];
  const card = { ...owner.user.card, nickname: `${BUSY_WORD}${owner.id.slice(0, 6)}` };
  await server.must(owner, 'PUT /me/card', { ...card, photo: photos[0] });
  const court = await create(owner, '/courts', {
    name: 'Riverside',
    ...SEOUL,
    addressText: '',
    indoor: false,
  });
  const alert = await create(owner, '/me/alerts', ALERT_FIELDS);
  await create(friend, '/me/alerts', ALERT_FIELDS);
  await server.must(owner, 'PATCH /me/notification-settings', { reminders: false });

  const [played, unfinished] = [
    await host(owner, HOUR, ownGame),
    await host(owner, 2.5 * HOUR, ownGame),
  ];
  for (const player of [friend, applicant])
    await server.must(player, `POST /games/${played.id}/join`);
  server.travel(3 * HOUR);
  await server.must(owner, `POST /games/${played.id}/finish`);
  const rating = { stars: 5, tags: ['on-time'], levelFelt: 'right', standouts: ['pass'] };
  await server.must(owner, `POST /games/${played.id}/ratings`, {
    ratings: [{ ...rating, rateeId: friend.id }],
  });
  await server.must(friend, `POST /games/${played.id}/ratings`, {
    ratings: [{ ...rating, rateeId: owner.id }],
  });

  const hosted = await host(owner, DAY, { ...ownGame, autoApprove: false });
  await server.must(applicant, `POST /games/${hosted.id}/join`);
  const [announcement] = (
    await create(owner, `/games/${hosted.id}/announcements`, { body: words('announcement') })
  ).announcements;
  const [joined, open] = [await host(friend, 2 * DAY), await host(friend, 3 * DAY)];
  await server.must(owner, `POST /games/${joined.id}/join`);
  await create(friend, `/games/${joined.id}/announcements`, { body: 'Bring water' });

  const post = await create(owner, '/posts', {
    tab: 'tip',
    title: words('title'),
    body: words('body'),
    images: [photos[1]],
  });
  const friendsPost = await create(friend, '/posts', {
    tab: 'review',
    title: 'Good run',
    body: 'Close games.',
    gameId: played.id,
  });
  const comment = await create(owner, `/posts/${friendsPost.id}/comments`, {
    body: words('comment'),
  });
  await create(friend, `/posts/${friendsPost.id}/comments`, {
    body: 'Thanks',
    parentId: comment.id,
  });
  await create(friend, `/posts/${post.id}/comments`, { body: 'Useful' });
  for (const [reader, { id }] of [
    [owner, friendsPost],
    [friend, post],
  ]) {
    await server.must(reader, `PUT /posts/${id}/like`);
    await server.must(reader, `PUT /me/saved-posts/${id}`);
  }

  const listing = await create(owner, '/listings', {
    ...LISTING_FIELDS,
    title: words('shoes'),
    areaText: words('area'),
    description: words('worn'),
    photos: [photos[2]],
  });
  await create(friend, '/conversations', {
    userId: owner.id,
    subjectType: 'listing',
    subjectId: listing.id,
  });
  const message = await say(server, owner, await newChat(server, owner, friend), words('message'));

  await report(server, friend, 'message', message.id);
  await report(server, friend, 'user', owner.id);
  const openReport = await report(server, owner, 'user', friend.id, words('reason'));
  const spam = await create(applicant, '/posts', { tab: 'free', title: 'Buy now', body: 'Spam' });
  const actionedReport = await report(server, owner, 'post', spam.id, words('reason'));
  await server.must(owner, `POST /reports/${actionedReport}/hide`);
  await server.must(owner, `PUT /me/blocks/${(await server.newAccount()).id}`);

  const games = { played, unfinished, hosted, joined, open };
  return {
    owner,
    friend,
    applicant,
    card,
    photos,
    court,
    alert,
    games,
    announcement,
    post,
    friendsPost,
    comment,
    listing,
    message,
    openReport,
    actionedReport,
  };
}
