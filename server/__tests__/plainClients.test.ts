/** What ordinary HTTP clients send without meaning anything by it. */
import { expect, it } from 'vitest';
import { siteForTests } from '@testing/vitestSite';

const server = await siteForTests();

it('reads null in a POST as a field left out', async () => {
  const [host, player] = [await server.newPlayer(), await server.newPlayer()];
  const game = await server.newGame(host, { note: null, autoApprove: null });
  expect(game).toMatchObject({ note: '', autoApprove: false });

  const joined = await server.must(player, `POST /games/${game.id}/join`, { waitlist: null });
  expect(joined.myState).toBe('pending');

  const post = { tab: 'free', title: 'New nets', body: 'At last.', images: null };
  expect((await server.must(host, 'POST /posts', post)).images).toEqual([]);
  const untitled = await server.call(host, 'POST /posts', { ...post, title: null });
  expect(Object.keys(untitled.body.error.fields)).toEqual(['title']);
});

it('refuses null in a PATCH for a field that cannot be cleared', async () => {
  const host = await server.newPlayer();
  const { id } = await server.newGame(host);
  expect((await server.call(host, `PATCH /games/${id}`, { title: null })).code).toBe('invalid');
});

it('takes a zone in a query whose plus was not escaped', async () => {
  const { startAt, court } = await server.newGame(await server.newPlayer());
  const search = `GET /games?lat=${court.lat}&lng=${court.lng}&radiusKm=1`;
  const nineHoursBefore = startAt.replace('Z', '+09:00');
  expect((await server.must(null, `${search}&from=${nineHoursBefore}`)).items).toHaveLength(1);
  expect((await server.must(null, `${search}&to=${nineHoursBefore}`)).items).toHaveLength(0);
});
