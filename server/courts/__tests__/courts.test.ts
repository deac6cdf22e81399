import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM, reachOf } from '@core/courts/distance';
import { DEFAULT_DISTRICT } from '@core/courts/districts';
import { SEOUL } from '@testing/testSite';
import { siteForTests } from '@testing/vitestSite';
import { seedCourts } from '../../demo/courts';
import { eraseCourts } from '../erase';

const server = await siteForTests();

async function allPages(query) {
  const courts = [];
  let cursor = '';
  do {
    const page = await server.must(
      null,
      `GET /courts?${new URLSearchParams({ ...query, cursor })}`,
    );
    courts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return courts;
}

const namesFor = async (query) => (await allPages(query)).map(({ name }) => name);

test('a radius search finds what brute force finds, anywhere on Earth', async () => {
  const share = fc.double({ min: -1.2, max: 1.2, noNaN: true });
  const centres = fc.record({
    lat: fc.integer({ min: -84_000, max: 84_000 }).map((value) => value / 1000),
    lng: fc.oneof(
      fc.constantFrom(-180, -179.99, 0, 179.99, 180),
      fc.integer({ min: -179, max: 179 }),
    ),
  });
  const offsets = fc.array(fc.tuple(share, share), { minLength: 8, maxLength: 12 });
  const known = [];
  await fc.assert(
    fc.asyncProperty(
      centres,
      fc.constantFrom(1, 3, 5, 10),
      offsets,
      async (centre, radiusKm, spread) => {
        const reach = reachOf(centre, radiusKm * 1000);
        for (const [north, east] of spread) {
          const lng = ((centre.lng + east * reach.lng + 540) % 360) - 180;
          known.push(await server.newCourt({ lat: centre.lat + north * reach.lat, lng }));
        }
        const expected = known
          .map((court) => ({ ...court, distanceM: distanceM(centre, court) }))
          .filter((court) => court.distanceM <= radiusKm * 1000)
          .sort((one, other) => one.distanceM - other.distanceM || (one.id < other.id ? -1 : 1));
        expect(await allPages({ ...centre, radiusKm, limit: 4 })).toEqual(expected);
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test('a court across a cell edge is found, and one in the corner of the box is not', async () => {
  await server.newCourt({ name: 'Edge', lat: 37.55, lng: 126.915 });
  await server.newCourt({ name: 'Corner', lat: 37.578, lng: 126.913 });
  const user = { lat: 37.55, lng: 126.913 };
  expect(await allPages({ ...user, radiusKm: 1 })).toMatchObject([
    { name: 'Edge', distanceM: 176 },
  ]);
  expect(await namesFor({ ...user, radiusKm: 3 })).toEqual(['Edge']);
  expect(await allPages(user)).toMatchObject([{ name: 'Edge' }, { distanceM: 3113 }]);
  expect(await namesFor({ lat: 90, lng: 0, radiusKm: 50 })).toEqual([]);
});

test('search finds every word in the name or address, however it is spaced, cased or composed', async () => {
  await server.newCourt({ name: '뚝섬한강공원 Ttukseom', addressText: '서울 광진구' });
  await server.newCourt({ name: '100% court' });
  for (const q of ['뚝섬', '한강 공원', '광진구 뚝섬', 'TTUK', '뚝섬'.normalize('NFD')])
    expect(await namesFor({ q }), q).toEqual(['뚝섬한강공원 Ttukseom']);
  expect(await namesFor({ q: '%' })).toEqual(['100% court']);
  for (const q of ['_', '\\', '뚝섬 마포']) expect(await namesFor({ q }), q).toEqual([]);
});

test('with a point and no radius, paging goes on from the close courts to the far ones', async () => {
  const names = ['0.01', '0.02', '0.03', '0.04', '0.2', '3'];
  for (const name of names.toReversed())
    await server.newCourt({ name, lat: SEOUL.lat + Number(name) });
  expect(await namesFor({ ...SEOUL, limit: 2 })).toEqual(names);
});

test('with no query every court is listed once, by name', async () => {
  for (const name of ['b', 'a', '가'.repeat(80), 'a', 'c']) await server.newCourt({ name });
  expect(await namesFor({ limit: 1 })).toEqual(['a', 'a', 'b', 'c', '가'.repeat(80)]);
});

test.each([
  ['lat=37.5', 'lng'],
  ['radiusKm=3', 'lat'],
  ['lat=91&lng=127', 'lat'],
  ['lat=37.5&lng=127&radiusKm=0', 'radiusKm'],
  ['q=%00', 'q'],
  ['cursor=nonsense', 'cursor'],
])('GET /courts?%s is refused at %s', async (query, field) => {
  const { status, body } = await server.call(null, `GET /courts?${query}`);
  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty(field);
});

test('a player adds a court once, and a guest or an account with no card cannot', async () => {
  const player = await server.newPlayer();
  const court = { name: ' 새 코트 ', ...SEOUL, addressText: '', indoor: true };
  const add = (caller, body = court) =>
    server.call(caller, 'POST /courts', body, { 'idempotency-key': 'k' });
  const added = await add(player);
  expect(added.status).toBe(201);
  expect(added.body).toEqual({ ...court, name: '새 코트', id: expect.any(String) });
  expect((await add(player)).body).toEqual(added.body);
  expect(await allPages({})).toEqual([added.body]);

  expect((await add(null)).status).toBe(401);
  expect((await add(await server.newAccount())).code).toBe('card_required');
  const { body } = await add(player, { name: ' ', lat: '37', lng: 200 });
  expect(Object.keys(body.error.fields).sort()).toEqual(['lat', 'lng', 'name']);
});

test('erasing a player keeps their courts, unlinked', async () => {
  const player = await server.newPlayer();
  await server.must(player, 'POST /courts', { name: 'Riverside', ...SEOUL });
  await server.site.transact((tx) => eraseCourts(tx, player.id));
  expect(
    await server.site.db.selectFrom('courts').select(['name', 'createdById']).execute(),
  ).toEqual([{ name: 'Riverside', createdById: null }]);
});

test('the demo has thirty courts however often it starts, several of them near its first area', async () => {
  const seed = () => server.site.transact((tx) => seedCourts(tx, server.site.now()));
  expect(await seed()).toEqual(await seed());
  expect(await allPages({ limit: 100 })).toHaveLength(30);
  const { lat, lng } = DEFAULT_DISTRICT;
  expect((await allPages({ lat, lng, radiusKm: 3 })).length).toBeGreaterThanOrEqual(5);
});
