/** Every route, called in turn by a guest, a stranger, the owner while suspended, and the owner. */
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { DAY } from '@core/time';
import { makeResetLink } from '@server/accounts/operations';
import { ALERT_FIELDS, busyPlayer } from '@testing/busyPlayer';
import { openMailGateway } from '@testing/gateways';
import { LISTING_FIELDS } from '@testing/listings';
import { multipartOf, plainImage } from '@testing/photos';
import { SEOUL, TEST_PASSWORD } from '@testing/testSite';
import { siteForTests } from '@testing/vitestSite';

type Scene = Awaited<ReturnType<typeof busyPlayer>>;
/** `ids` fill the route's `{…}` in order. */
type Call = { ids?: string[]; query?: string; body?: object; headers?: Record<string, string> };
type Statuses = [guest: number, stranger: number, suspended: number, owner: number];

const mail = await openMailGateway();
afterAll(() => mail.close());
const server = await siteForTests({
  demo: true,
  settings: { SMTP_URL: mail.url, RATE_LIMIT_SCALE: '10' },
});

const anyone = (status = 200): Statuses => [status, status, status, status];
const OWN_READ: Statuses = [401, 200, 200, 200];
const PRIVATE_READ: Statuses = [401, 404, 200, 200];
const anyActive = (status: number): Statuses => [401, status, 403, status];
const ownerOnly = (status: number, stranger = 403): Statuses => [401, stranger, 403, status];

const of = (...ids: string[]): Call => ({ ids });
const hosted = ({ games }: Scene) => of(games.hosted.id);
const applicant = (scene: Scene) => of(scene.games.hosted.id, scene.applicant.id);
const friendsPost = (scene: Scene) => of(scene.friendsPost.id);
const conversation = ({ message }: Scene) => of(message.conversationId);
const newSession = async () => ({ body: await server.newAccount() });
const phone = '010-1234-5678';

const ROUTES: Record<string, [Statuses, ((scene: Scene) => Call | Promise<Call>)?]> = {
  'GET /health': [anyone()],
  'GET /site': [anyone()],
  'GET /openapi.json': [anyone()],

  'POST /auth/signup': [
    anyone(201),
    () => ({
      body: { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, acceptTerms: true },
    }),
  ],
  'POST /auth/login': [
    anyone(),
    ({ owner }) => ({ body: { email: owner.email, password: TEST_PASSWORD } }),
  ],
  'POST /auth/refresh': [anyone(), newSession],
  'POST /auth/logout': [anyone(204), newSession],
  'POST /auth/sample': [anyone(404)],
  'POST /auth/phone/request': [anyone(), () => ({ body: { phone } })],
  'POST /auth/phone/verify': [
    anyone(),
    async () => ({
      body: {
        phone,
        acceptTerms: true,
        ...(await server.must(null, 'POST /auth/phone/request', { phone })),
      },
    }),
  ],
  'POST /auth/password/request': [anyone(204), () => ({ body: { email: 'nobody@example.com' } })],
  'POST /auth/password/reset': [
    anyone(204),
    async ({ friend }) => ({
      body: {
        token: (await makeResetLink(server.site, friend, () => {})).split('=')[1],
        password: TEST_PASSWORD,
      },
    }),
  ],

  'GET /me': [OWN_READ],
  // The stranger does not know their own nickname; the suspended owner may leave, and is then gone.
  'DELETE /me': [[401, 400, 204, 401], ({ card }) => ({ body: card })],
  'PUT /me/card': [
    anyActive(200),
    ({ card }) => ({ body: { ...card, nickname: randomUUID().slice(0, 12) } }),
  ],
  'GET /me/nickname-check': [OWN_READ, () => ({ query: 'nickname=free' })],
  'GET /players/{id}': [anyone(), ({ owner }) => of(owner.id)],
  'GET /players/{id}/card-back': [anyone(), ({ owner }) => of(owner.id)],
  'POST /uploads': [anyActive(201), async () => multipartOf(await plainImage().jpeg().toBuffer())],
  'GET /uploads/{key}': [anyone(), ({ photos }) => of(photos[0].replace('/uploads/', ''))],

  'GET /courts': [anyone()],
  'POST /courts': [anyActive(201), () => ({ body: { name: 'New court', ...SEOUL } })],
  'GET /games': [anyone(), () => ({ query: `lat=${SEOUL.lat}&lng=${SEOUL.lng}&radiusKm=3` })],
  'POST /games': [
    anyActive(201),
    ({ games, court }) => ({
      body: { ...games.hosted, courtId: court.id, startAt: server.fromNow(9 * DAY) },
    }),
  ],
  'GET /games/{id}': [anyone(), hosted],
  'PATCH /games/{id}': [
    ownerOnly(200),
    (scene) => ({ ...hosted(scene), body: { title: 'Renamed' } }),
  ],
  'GET /games/{id}/teams': [anyone(), ({ games }) => of(games.joined.id)],
  'GET /games/{id}/calendar.ics': [anyone(), hosted],
  'POST /games/{id}/join': [anyActive(200), ({ games }) => of(games.open.id)],
  'POST /games/{id}/leave': [ownerOnly(200, 409), ({ games }) => of(games.joined.id)],
  'POST /games/{id}/cancel': [ownerOnly(200), hosted],
  'POST /games/{id}/finish': [ownerOnly(200), ({ games }) => of(games.unfinished.id)],
  'POST /games/{id}/entries/{userId}/approve': [ownerOnly(200), applicant],
  'POST /games/{id}/entries/{userId}/remove': [ownerOnly(200), applicant],
  'POST /games/{id}/announcements': [
    ownerOnly(201),
    (scene) => ({ ...hosted(scene), body: { body: 'Court 2' } }),
  ],
  'DELETE /games/{id}/announcements/{announcementId}': [
    ownerOnly(200),
    ({ games, announcement }) => of(games.hosted.id, announcement.id),
  ],
  'GET /games/{id}/ratings': [[401, 403, 200, 200], ({ games }) => of(games.played.id)],
  'POST /games/{id}/ratings': [
    ownerOnly(204),
    (scene) => ({
      ids: [scene.games.played.id],
      body: { ratings: [{ rateeId: scene.applicant.id, stars: 4 }] },
    }),
  ],
  'GET /me/games': [OWN_READ],
  'GET /me/ratings-due': [OWN_READ],
  'GET /me/alerts': [OWN_READ],
  'POST /me/alerts': [anyActive(201), () => ({ body: ALERT_FIELDS })],
  'PUT /me/alerts/{id}': [
    ownerOnly(200, 404),
    ({ alert }) => ({ ids: [alert.id], body: ALERT_FIELDS }),
  ],
  'DELETE /me/alerts/{id}': [ownerOnly(204, 404), ({ alert }) => of(alert.id)],

  'GET /posts': [anyone()],
  'POST /posts': [anyActive(201), () => ({ body: { tab: 'free', title: 'Hello', body: 'Hi' } })],
  'GET /posts/{id}': [anyone(), ({ post }) => of(post.id)],
  'PATCH /posts/{id}': [
    ownerOnly(200),
    ({ post }) => ({ ids: [post.id], body: { title: 'Renamed' } }),
  ],
  'DELETE /posts/{id}': [ownerOnly(204), ({ post }) => of(post.id)],
  'PUT /posts/{id}/like': [anyActive(200), friendsPost],
  'DELETE /posts/{id}/like': [anyActive(200), friendsPost],
  'PUT /me/saved-posts/{id}': [anyActive(204), friendsPost],
  'DELETE /me/saved-posts/{id}': [anyActive(204), friendsPost],
  'GET /me/saved-posts': [OWN_READ],
  'GET /attached-games': [anyone(), ({ games }) => ({ query: `ids=${games.hosted.id}` })],
  'GET /posts/{id}/comments': [anyone(), friendsPost],
  'POST /posts/{id}/comments': [
    anyActive(201),
    (scene) => ({ ...friendsPost(scene), body: { body: 'Nice' } }),
  ],
  'PATCH /comments/{id}': [
    ownerOnly(200),
    ({ comment }) => ({ ids: [comment.id], body: { body: 'Edited' } }),
  ],
  'DELETE /comments/{id}': [ownerOnly(204), ({ comment }) => of(comment.id)],

  'GET /listings': [anyone()],
  // The photo is the owner's, so the stranger cannot attach it.
  'POST /listings': [
    ownerOnly(201, 400),
    ({ photos }) => ({ body: { ...LISTING_FIELDS, photos: [photos[3]] } }),
  ],
  'GET /listings/{id}': [anyone(), ({ listing }) => of(listing.id)],
  'PATCH /listings/{id}': [
    ownerOnly(200),
    ({ listing }) => ({ ids: [listing.id], body: { state: 'reserved' } }),
  ],
  'DELETE /listings/{id}': [ownerOnly(204), ({ listing }) => of(listing.id)],
  'GET /me/listings': [OWN_READ],

  // It takes its token from the URL, and ignores the header.
  'GET /ws': [anyone(401)],
  'GET /conversations': [OWN_READ],
  'POST /conversations': [
    anyActive(201),
    (scene) => ({ body: { userId: scene.applicant.id, subjectType: 'direct' } }),
  ],
  'GET /conversations/{id}': [PRIVATE_READ, conversation],
  'GET /conversations/{id}/messages': [PRIVATE_READ, conversation],
  'POST /conversations/{id}/read': [[401, 404, 204, 204], conversation],
  'GET /me/notifications': [OWN_READ],
  'POST /me/notifications/read': [[401, 204, 204, 204]],
  'GET /me/notification-settings': [OWN_READ],
  'PATCH /me/notification-settings': [anyActive(200), () => ({ body: { reminders: true } })],

  'GET /me/blocks': [OWN_READ],
  'PUT /me/blocks/{userId}': [anyActive(204), ({ friend }) => of(friend.id)],
  'DELETE /me/blocks/{userId}': [anyActive(204), ({ friend }) => of(friend.id)],
  'POST /reports': [
    anyActive(201),
    ({ friend }) => ({ body: { targetType: 'user', targetId: friend.id, reason: 'Spam' } }),
  ],
  'GET /reports': [[401, 403, 200, 200]],
  'POST /reports/{id}/hide': [ownerOnly(204), ({ openReport }) => of(openReport)],
  'POST /reports/{id}/dismiss': [ownerOnly(204), ({ openReport }) => of(openReport)],
  'POST /reports/{id}/undo': [ownerOnly(204), ({ actionedReport }) => of(actionedReport)],
};

it('has a row for every route of the server, and no other', async () => {
  const { paths } = await server.must(null, 'GET /openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  // OpenAPI leaves out sockets.
  expect(Object.keys(ROUTES).sort()).toEqual([...served, 'GET /ws'].sort());
});

async function check(route: string, scene: Scene, stranger): Promise<void> {
  const [expected, prepare] = ROUTES[route];
  const { owner, friend } = scene;
  const call = async (caller) => {
    const { ids = [], query, body, headers } = (await prepare?.(scene)) ?? {};
    const url = route.replace(/\{\w+\}/g, () => ids.shift()) + (query ? `?${query}` : '');
    const answer = await server.call(caller, url, body, headers);
    expect
      .soft(JSON.stringify(answer.body), `${route} keeps addresses private`)
      .not.toMatch(new RegExp(`${owner.email}|${friend.email}`));
    return answer;
  };
  // Set directly: a real suspension would also cancel the games that the owner is about to act on.
  const setStatus = (from, to) =>
    server.site.db
      .updateTable('users')
      .set({ status: to })
      .where('id', '=', owner.id)
      .where('status', '=', from)
      .execute();

  const [asGuest, asStranger] = [await call(null), await call(stranger)];
  await setStatus('active', 'suspended');
  const asSuspended = await call(owner);
  await setStatus('suspended', 'active');
  const answers = [asGuest, asStranger, asSuspended, await call(owner)];

  expect
    .soft(
      answers.map(({ status }) => status),
      route,
    )
    .toEqual(expected);
  if (asSuspended.status === 403) expect.soft(asSuspended.code, route).toBe('suspended');
}

describe('a guest, a stranger, the suspended owner and the owner get what the table says from', () => {
  const routes = Object.keys(ROUTES);
  const needsNoFreshScene = (route: string) => /^GET |^POST \/auth\//.test(route);

  it('every read and every way of signing in', async () => {
    const [scene, stranger] = [await busyPlayer(server), await server.newPlayer()];
    for (const route of routes.filter(needsNoFreshScene)) await check(route, scene, stranger);
  });

  it.each(routes.filter((route) => !needsNoFreshScene(route)))('%s', async (route) =>
    check(route, await busyPlayer(server), await server.newPlayer()),
  );
});
