import { expect, it } from 'vitest';
import { newPlayers, playGame } from '@testing/playedGame';
import { siteForTests } from '@testing/vitestSite';

const server = await siteForTests();
const NOTHING = { level: 0, attributes: {} };
const right = { levelFelt: 'right' };
const seenBy = (viewer, player) => server.must(viewer, `GET /players/${player.id}`);
const saveLevel = (player, level) =>
  server.must(player, 'PUT /me/card', { ...player.user.card, nickname: player.nickname, level });

/** Plays one game, after which each rater gives the answer at their place. */
async function answer(player, raters, answers) {
  const game = await playGame(server, [player, ...raters]);
  for (const [place, given] of answers.entries()) {
    await server.must(raters[place], `POST /games/${game}/ratings`, {
      ratings: [{ rateeId: player.id, stars: 4, ...given }],
    });
  }
  return (await seenBy(null, player)).confirmed;
}

it('nothing shows until three different people have answered, however often two do', async () => {
  const [player, ...raters] = await newPlayers(server, 4);
  const praise = { ...right, standouts: ['three', 'pass'] };
  await answer(player, raters, [praise, praise, {}]);
  expect(await answer(player, raters, [praise, praise])).toEqual(NOTHING);
  expect(
    await answer(player, raters, [{}, {}, { ...right, standouts: ['three', 'speed'] }]),
  ).toEqual({ level: 3, attributes: { three: 3, pass: 2 } });
  expect((await seenBy(null, player)).card).toEqual(player.user.card);
});

it("only a rater's latest answer counts, and only the owner sees that most disagree", async () => {
  const [player, ...raters] = await newPlayers(server, 4);
  const shooter = { ...right, standouts: ['three'] };
  await answer(player, raters, [shooter, shooter, right]);
  const changed = { levelFelt: 'higher', standouts: ['defense'] };
  expect(await answer(player, raters, [changed, changed])).toEqual({
    level: 0,
    attributes: { defense: 2 },
  });
  expect((await seenBy(player, player)).suggestedLevel).toBe('advanced');
  for (const viewer of [null, raters[0]])
    expect((await seenBy(viewer, player)).suggestedLevel).toBeNull();
});

it('co-players who disagree in both directions suggest nothing', async () => {
  const [player, ...raters] = await newPlayers(server, 4);
  expect(
    await answer(player, raters, [{ levelFelt: 'higher' }, { levelFelt: 'lower' }, right]),
  ).toEqual(NOTHING);
  expect((await seenBy(player, player)).suggestedLevel).toBeNull();
});

it('a change of level starts its confirmation afresh, also on changing back, and keeps the strengths', async () => {
  const [player, ...raters] = await newPlayers(server, 4);
  await answer(player, raters, Array(3).fill({ ...right, standouts: ['mid'] }));
  expect((await saveLevel(player, 'intermediate')).confirmed.level).toBe(3);
  await saveLevel(player, 'advanced');
  expect((await saveLevel(player, 'intermediate')).confirmed).toEqual({
    level: 0,
    attributes: { mid: 3 },
  });
  expect((await answer(player, raters, [right])).level).toBe(0);
});
