import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '@core/courts/distance';
import type { Point } from '@core/courts/types';
import { RADII_KM } from '@core/games/types';
import { DAY, HOUR, MINUTE } from '@core/time';
import { SEOUL } from '@testing/testSite';
import { siteForTests } from '@testing/vitestSite';
import { tableFor } from './table';
import type { Someone } from './table';

const server = await siteForTests();
const { newPlayer, newPlayers, enter, block } = tableFor(server);

const route = (query: object) =>
  `GET /games?${new URLSearchParams({ ...SEOUL, radiusKm: 3, ...query } as any).toString()}`;
const search = (viewer: Someone | null, query: object = {}) => server.must(viewer, route(query));
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
const found = async (viewer: Someone | null, query: object = {}) =>
  idsOf((await search(viewer, query)).items);
const northBy = (km: number): Point => ({ lat: SEOUL.lat + km / 111.195, lng: SEOUL.lng });

async function gameAt(point: Point, game: Record<string, unknown> = {}) {
  return server.newGame(await newPlayer(), { courtId: (await server.newCourt(point)).id, ...game });
}

test('a court in the next geohash cell is found, and one just outside the circle is not', async () => {
  const user = { lat: 37.55, lng: 126.913 };
  const edge = await gameAt({ lat: 37.55, lng: 126.915 });
  await gameAt({ lat: 37.578, lng: 126.913 });
  for (const radiusKm of [1, 3])
    expect((await search(null, { ...user, radiusKm })).items).toMatchObject([
      { id: edge.id, distanceM: 176 },
    ]);
});

test('paging through any search gives what brute force gives, nearest and then soonest', async () => {
  const offset = fc.integer({ min: -1000, max: 1000 }).map((step) => step / 12_000);
  const point = fc
    .tuple(offset, offset)
    .map(([north, east]) => ({ lat: SEOUL.lat + north, lng: SEOUL.lng + east }));
  const hosts = await newPlayers(3);
  const games: any[] = [];
  // Each place has two courts, and games share their starts, so that ties fall on page breaks.
  for (const [index, place] of fc.sample(point, { seed: 7, numRuns: 30 }).entries()) {
    const startAt = server.fromNow(DAY + index * 3 * HOUR);
    const courts = [await server.newCourt(place), await server.newCourt(place)];
    for (const [seat, host] of hosts.entries())
      games.push(await server.newGame(host, { courtId: courts[seat % 2]?.id, startAt }));
  }
  await fc.assert(
    fc.asyncProperty(
      point,
      fc.constantFrom(...RADII_KM),
      fc.integer({ min: 2, max: 30 }),
      async (centre, radiusKm, limit) => {
        const expected = games
          .map(({ id, startAt, court }) => ({ id, startAt, distanceM: distanceM(centre, court) }))
          .filter((game) => game.distanceM <= radiusKm * 1000)
          .sort(
            (a, b) => a.distanceM - b.distanceM || (a.startAt + a.id < b.startAt + b.id ? -1 : 1),
          );
        const rows = [];
        for (let cursor = ''; cursor !== null;) {
          const page = await search(null, { ...centre, radiusKm, limit, cursor });
          rows.push(...page.items);
          cursor = page.nextCursor;
        }
        expect(rows).toMatchObject(expected);
      },
    ),
    { seed: 7, numRuns: 80 },
  );
});

test('a game at 07:00 in Seoul is listed under that day, not the day before', async () => {
  const day = server.fromNow(5 * DAY).slice(0, 10);
  const midnight = Date.parse(`${day}T00:00:00+09:00`);
  const game = await gameAt(SEOUL, { startAt: `${day}T07:00:00+09:00` });
  const dayFrom = (start: number) => ({
    from: new Date(start).toISOString(),
    to: new Date(start + DAY).toISOString(),
  });
  expect(await found(null, dayFrom(midnight))).toEqual([game.id]);
  expect(await found(null, dayFrom(midnight - DAY))).toEqual([]);
});

test('the list leaves out other levels, full and closed games, and blocked hosts', async () => {
  const me = await newPlayer('beginner');
  const mine = await gameAt(northBy(0.1), { level: 'beginner', startAt: server.fromNow(HOUR) });
  const hard = await gameAt(northBy(0.2), { level: 'advanced' });
  const full = await gameAt(northBy(0.3), { capacity: 2 });
  await enter(full, me);
  expect(await found(me, { myLevel: true })).toEqual([mine.id]);
  expect(await found(null, { myLevel: true })).toEqual([mine.id, hard.id]);
  expect(await found(me, { level: 'advanced' })).toEqual([hard.id]);
  expect(await found(me, { courtId: hard.court.id })).toEqual([hard.id]);
  await block(me, hard.host);
  server.travel(30 * MINUTE);
  expect((await search(me, { includeFull: true })).items).toMatchObject([
    { id: full.id, myState: 'approved', status: 'full', seatsLeft: 0 },
  ]);
});

test('bad queries are refused at their field', async () => {
  for (const bad of [
    { radiusKm: 2 },
    { lat: 91 },
    { from: 'today' },
    { cursor: 'e30' },
    { level: 'pro' },
  ])
    expect(Object.keys((await server.call(null, route(bad))).body.error.fields)).toEqual(
      Object.keys(bad),
    );
});

test('the overview pins courts beyond the page, and offers only games that I could join', async () => {
  const me = await newPlayer();
  const joined = await gameAt(northBy(0.5));
  const clashing = await server.newGame(await newPlayer(), {
    courtId: joined.court.id,
    level: 'beginner',
  });
  const oneUp = await gameAt(northBy(1), { level: 'advanced', startAt: server.fromNow(2 * DAY) });
  const best = await gameAt(northBy(2), { startAt: server.fromNow(3 * DAY) });
  await enter(joined, me);

  const { items, overview } = await search(me, { overview: true, limit: 1 });
  expect(items).toHaveLength(1);
  expect(overview).toMatchObject({
    total: 4,
    moreCourts: false,
    nextGame: { id: joined.id },
    suggestions: null,
  });
  expect(overview.pins).toMatchObject([
    { court: clashing.court, count: 2, levels: ['beginner', 'intermediate'], gameId: joined.id },
    { gameId: oneUp.id },
    { gameId: best.id, distanceM: 2000 },
  ]);
  expect(idsOf(overview.matches)).toEqual([best.id, oneUp.id]);
});

test('an empty search says what each change to it would find', async () => {
  const me = await newPlayer();
  const today = { startAt: server.fromNow(2 * HOUR) };
  const nearest = await gameAt(northBy(0.5), { ...today, level: 'advanced' });
  await enter(await gameAt(SEOUL, { ...today, capacity: 2 }), await newPlayer());
  for (const km of [7, 9]) await gameAt(northBy(km), today);
  const later = [];
  for (const hours of [40, 50, 60])
    later.push(await gameAt(northBy(1), { startAt: server.fromNow(hours * HOUR) }));

  const { overview } = await search(me, {
    overview: true,
    myLevel: true,
    to: server.fromNow(6 * HOUR),
  });
  expect(overview.suggestions).toEqual({
    wider: { radiusKm: 10, count: 2 },
    later: { startAt: later[0].startAt, count: 2 },
    anyLevel: 1,
    full: 1,
    nearest: { court: nearest.court, distanceM: 500 },
  });
});

test('My games pages without repeats or gaps', async () => {
  const host = await newPlayer();
  await server.newGame(host, { weeks: 5 });
  const first = await server.must(host, 'GET /me/games?limit=3');
  const second = await server.must(host, `GET /me/games?limit=3&cursor=${first.nextCursor}`);
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items]).toEqual(
    (await server.must(host, 'GET /me/games')).items,
  );
});
