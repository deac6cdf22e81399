import { expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@core/time';
import { newPlayers, playGame } from '@testing/playedGame';
import { siteForTests } from '@testing/vitestSite';
import { eraseRatings } from '../erase';

const server = await siteForTests();
const rate = (rater, gameId, ratee, more = {}) =>
  server.call(rater, `POST /games/${gameId}/ratings`, {
    ratings: [{ rateeId: ratee.id, stars: 5, ...more }],
  });
const profile = (player) => server.must(null, `GET /players/${player.id}`);
const due = async (player) => (await server.must(player, 'GET /me/ratings-due')).games;

it('two five-star ratings make 4.3, and the profile counts tags without naming a rater', async () => {
  const [ann, ben, cat] = await newPlayers(server, 3);
  const game = await playGame(server, [ann, ben, cat]);
  expect((await rate(ann, game, cat, { tags: ['on-time', 'on-time', 'fair-play'] })).status).toBe(
    204,
  );
  await rate(ben, game, cat, { tags: ['on-time'] });
  const seen = await profile(cat);
  const tags = { 'on-time': 2, 'fair-play': 1, 'good-communication': 0, 'no-show': 0 };
  expect(seen).toMatchObject({
    etiquette: { score: 4.3, count: 2, noShowCount: 0 },
    gamesPlayed: 1,
    tags,
    recentTags: tags,
  });
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${ann.id}|${ben.id}`));
});

it('ratings open at the finish and close seven days later', async () => {
  const [ann, ben, cat] = await newPlayers(server, 3);
  const game = await playGame(server, [ann, ben, cat], { finish: false });
  expect((await rate(ann, game, ben)).code).toBe('ratings_closed');
  expect(await due(ann)).toEqual([]);
  await server.must(ann, `POST /games/${game}/finish`);
  server.travel(7 * DAY - MINUTE);
  expect((await rate(ann, game, ben)).status).toBe(204);
  expect(await due(ann)).toMatchObject([{ gameId: game, unrated: 1 }]);
  server.travel(MINUTE);
  expect((await rate(ann, game, cat)).code).toBe('ratings_closed');
  expect(await due(ann)).toEqual([]);
});

it('a game that finished by itself counts and can be rated before any sweep, and counts once after it', async () => {
  const [ann, ben] = await newPlayers(server, 2);
  const game = await playGame(server, [ann, ben], { finish: false });
  server.travel(6 * HOUR);
  expect((await rate(ben, game, ann)).status).toBe(204);
  expect(await profile(ann)).toMatchObject({ gamesPlayed: 1, gamesHosted: 1 });
  await server.sweep();
  expect(await profile(ann)).toMatchObject({ gamesPlayed: 1, gamesHosted: 1 });
});

it('outsiders neither rate nor are rated, and nobody rates themselves', async () => {
  const [ann, ben, outsider] = await newPlayers(server, 3);
  const game = await playGame(server, [ann, ben]);
  for (const [rater, ratee] of [
    [outsider, ann],
    [ann, outsider],
    [ann, ann],
  ]) {
    expect((await rate(rater, game, ratee)).code).toBe('forbidden');
  }
  expect((await server.call(outsider, `GET /games/${game}/ratings`)).status).toBe(403);
  expect((await rate(await server.newAccount(), game, ann)).code).toBe('card_required');
});

it('some can be rated now and others later, but a batch with a repeat stores nothing', async () => {
  const [ann, ben, cat] = await newPlayers(server, 3);
  const game = await playGame(server, [ann, ben, cat]);
  await rate(ann, game, ben);
  const ratings = [cat, ben].map(({ id }) => ({ rateeId: id, stars: 1 }));
  expect((await server.call(ann, `POST /games/${game}/ratings`, { ratings })).code).toBe(
    'already_rated',
  );
  const { players } = await server.must(ann, `GET /games/${game}/ratings`);
  expect(players).toMatchObject([
    { player: { id: ben.id }, rated: true },
    { player: { id: cat.id }, rated: false },
  ]);
  await rate(ann, game, cat);
  expect((await profile(cat)).etiquette).toMatchObject({ count: 1, score: 4.2 });
  expect(await due(ann)).toEqual([]);
});

it('bad values are refused at their field', async () => {
  const [ann, ben] = await newPlayers(server, 2);
  const game = await playGame(server, [ann, ben]);
  const faults = [
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: '5' },
    { tags: ['rude'] },
    { tags: 'on-time' },
    { levelFelt: 'up' },
    { standouts: ['three', 'mid', 'pass'] },
    { rateeId: 'x' },
  ];
  for (const fault of faults) {
    expect(
      (await rate(ann, game, ben, fault)).body.error?.fields,
      JSON.stringify(fault),
    ).toHaveProperty('ratings');
  }
  for (const ratings of [[], [null], undefined]) {
    expect((await server.call(ann, `POST /games/${game}/ratings`, { ratings })).status).toBe(400);
  }
});

it('a no-show takes two raters, counts once a game, and is not a game played', async () => {
  const [absent, ...raters] = await newPlayers(server, 5);
  const game = await playGame(server, [...raters, absent]);
  const counts = [];
  for (const [place, rater] of raters.entries()) {
    await rate(rater, game, absent, { tags: place === 2 ? [] : ['no-show'] });
    counts.push((await profile(absent)).etiquette.noShowCount);
  }
  expect(counts).toEqual([0, 1, 1, 1]);
  expect((await profile(absent)).gamesPlayed).toBe(0);
});

it('recent tags cover the latest twenty ratings', async () => {
  const [star, ...raters] = await newPlayers(server, 12);
  for (const tag of ['on-time', 'fair-play']) {
    const game = await playGame(server, [star, ...raters]);
    for (const rater of raters) await rate(rater, game, star, { tags: [tag] });
  }
  expect(await profile(star)).toMatchObject({
    tags: { 'on-time': 11, 'fair-play': 11 },
    recentTags: { 'on-time': 9, 'fair-play': 11 },
  });
});

it('a block hides a name but does not stop a rating either way', async () => {
  const [ann, ben] = await newPlayers(server, 2);
  const game = await playGame(server, [ann, ben]);
  await server.site.db
    .insertInto('blocks')
    .values({ blockerId: ann.id, blockedId: ben.id, createdAt: new Date() })
    .execute();
  expect((await server.must(ann, `GET /games/${game}/ratings`)).players[0].player.concealed).toBe(
    true,
  );
  expect([(await rate(ann, game, ben)).status, (await rate(ben, game, ann)).status]).toEqual([
    204, 204,
  ]);
});

it("erasing a rater unlinks them and changes nobody else's card", async () => {
  const [star, leaver, ...others] = await newPlayers(server, 4);
  const game = await playGame(server, [star, leaver, ...others]);
  for (const rater of [leaver, ...others])
    await rate(rater, game, star, { stars: 2, tags: ['fair-play'], levelFelt: 'right' });
  await rate(star, game, leaver, { standouts: ['pass'] });
  const before = await profile(star);
  await server.site.transact((tx) => eraseRatings(tx, leaver.id));
  expect(await profile(star)).toEqual(before);
  for (const table of ['ratings', 'verdicts'] as const) {
    const rows = await server.site.db.selectFrom(table).selectAll().execute();
    expect(rows).toHaveLength(3);
    expect(JSON.stringify(rows)).not.toContain(leaver.id);
  }
});
