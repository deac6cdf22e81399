import { expect, test } from 'vitest';
import { DEFAULT_DISTRICT } from '@core/courts/districts';
import { DAY } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { UPCOMING } from '../sampleGames';
import { seedDemo } from '../seed';

const server = await siteForTests({ demo: true });
const NEARBY = `GET /games?lat=${DEFAULT_DISTRICT.lat}&lng=${DEFAULT_DISTRICT.lng}&radiusKm=3&limit=100&includeFull=true&overview=true`;

const allGames = () => server.site.db.selectFrom('games').selectAll().orderBy('id').execute();

test('the demo has every kind of game, and starting it again adds none', async () => {
  await seedDemo(server.site);
  const sample = await server.must(null, 'POST /auth/sample');
  const { items, overview } = await server.must(sample, NEARBY);
  expect(new Set(items.map((game: any) => game.level)).size).toBe(3);
  expect(items.some((game: any) => game.seriesId)).toBe(true);
  expect(overview.matches).toHaveLength(3);
  expect(overview.nextGame.myState).toBe('approved');

  const full = items.find((game: any) => game.status === 'full');
  expect((await server.must(null, `GET /games/${full.id}`)).waitlistCount).toBe(2);
  expect((await server.must(sample, 'GET /me/games?when=hosting')).items[0].pendingCount).toBe(3);
  expect((await server.must(sample, 'GET /me/games?when=past')).items[0].status).toBe('finished');

  const games = await allGames();
  for (const { title, roster } of UPCOMING) {
    const first = games.find((game) => game.title === title && game.seriesWeek === 0);
    expect(first?.joinedCount, title).toBe(roster.length);
  }
  await seedDemo(server.site);
  expect(await allGames()).toEqual(games);
});

test('the demo has games at every level when it is started again months later', async () => {
  await seedDemo(server.site);
  server.travel(100 * DAY);
  await seedDemo(server.site);
  const { items } = await server.must(null, NEARBY);
  expect(new Set(items.map((game: any) => game.level)).size).toBe(3);
});
