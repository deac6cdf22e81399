import { expect, it } from 'vitest';
import { DEFAULT_LOOK } from '@core/card/look';
import { DAY } from '@core/time';
import { newPhoto } from '@testing/photos';
import { newPlayers } from '@testing/playedGame';
import { siteForTests } from '@testing/vitestSite';
import { erasePlayers } from '../erase';
import { describePlayer } from '../preview';

const server = await siteForTests();
const save = (player, changes) =>
  server.call(player, 'PUT /me/card', {
    ...player.user.card,
    look: undefined,
    nickname: player.nickname,
    ...changes,
  });
const back = (player) => server.must(null, `GET /players/${player.id}/card-back`);
const check = (player, nickname) =>
  server.call(player, `GET /me/nickname-check?nickname=${encodeURIComponent(nickname)}`);

it.each([
  ['농구왕', '농구왕'.normalize('NFD')],
  ['Hooper', ' hOOPER '],
  ['MJ23', 'ＭＪ２３'],
])(
  '%s is taken in every case, width and normal form, except for its owner',
  async (nickname, twin) => {
    const [owner, other] = [await server.newPlayer({ nickname }), await server.newPlayer()];
    expect((await check(other, twin)).body).toEqual({ available: false });
    expect((await save(other, { nickname: twin })).code).toBe('nickname_taken');
    expect((await check(owner, twin)).body).toEqual({ available: true });
    expect((await save(owner, { nickname: twin })).status).toBe(200);
  },
);

it('each bad value is refused at its own field, and overall cannot be set', async () => {
  const player = await server.newPlayer();
  const faults = [
    ['nickname', 'a'],
    ['nickname', '가'.repeat(17)],
    ['nickname', 'a\u200Bb'],
    ['nickname', '\u3164\u3164'],
    ['three', 0],
    ['mid', 11],
    ['pass', 5.5],
    ['speed', '7'],
    ['defense', null],
    ['position', 'GK'],
    ['level', 'pro'],
    ['look', { ...DEFAULT_LOOK, number: 100 }],
    ['look', 'tall'],
    ['look', null],
  ] as const;
  for (const [field, value] of faults) {
    expect(
      Object.keys((await save(player, { [field]: value })).body.error?.fields ?? {}),
      JSON.stringify(value),
    ).toEqual([field]);
  }
  expect((await save(player, { overall: 100 })).body.card.overall).toBe(60);
});

it('a save without a look keeps the present one', async () => {
  const look = { ...DEFAULT_LOOK, hair: 'ponytail', number: 0 } as const;
  const player = await server.newPlayer({ look });
  expect((await save(player, { three: 9 })).body.card.look).toEqual(look);
});

it('a photo must be my own upload, stays until it is removed, and is then gone', async () => {
  const [player, other] = await newPlayers(server, 2);
  const photo = await newPhoto(server, player);
  for (const stolen of [photo, 'https://example.com/me.jpg', '']) {
    expect((await save(other, { photo: stolen })).body.error.fields).toHaveProperty('photo');
  }
  await save(player, { photo });
  expect((await save(player, { three: 9 })).body.photoUrl).toBe(photo);
  expect((await server.newGame(player)).host.photoUrl).toBe(photo);
  expect((await save(player, { photo: null })).body.photoUrl).toBeNull();
  expect((await server.call(null, `GET ${photo}`)).status).toBe(404);
});

it('the back of the card lists each change of overall, oldest first', async () => {
  const player = await server.newPlayer();
  for (const changes of [{ three: 10 }, { three: 10, position: 'C' }, { three: 1 }]) {
    server.travel(DAY);
    await save(player, changes);
  }
  expect((await back(player)).history.map(({ overall }) => overall)).toEqual([60, 66, 53]);
});

it('rankings appear at twenty players of a level, and follow edits and erasures', async () => {
  const [sniper, leaver] = await newPlayers(server, 19);
  await save(sniper, { three: 10, defense: 1 });
  const mover = await server.newPlayer({ level: 'beginner' });
  expect(await back(sniper)).toMatchObject({ peerCount: 19, topPercent: null });
  await save(mover, { level: 'intermediate' });
  expect(await back(sniper)).toMatchObject({
    peerCount: 20,
    topPercent: { three: 3, mid: 50, defense: 98 },
  });

  await server.site.transact((tx) => erasePlayers(tx, leaver.id));
  expect(await back(sniper)).toMatchObject({ peerCount: 19, topPercent: null });
  expect((await server.call(null, `GET /players/${leaver.id}/card-back`)).status).toBe(404);
  expect((await check(sniper, leaver.nickname)).body.available).toBe(true);
});

it('a link preview gives the card in the language asked for, and nothing of a hidden player', async () => {
  const { id } = await server.newPlayer({ nickname: '뚝섬가드', three: 9 });
  expect(await describePlayer(server.site, id, 'ko')).toMatchObject({
    title: '뚝섬가드 · 64 OVR SG',
    description: expect.stringContaining('중급 슈터 · 3점슛 9'),
  });
  await server.site.db.updateTable('users').set({ hidden: true }).execute();
  expect(await describePlayer(server.site, id, 'ko')).toBeNull();
});

it('a change of level lets a skipped player move up a waitlist', async () => {
  const [host, seated, waiting] = await newPlayers(server, 3);
  const { id } = await server.newGame(host, { level: 'advanced', capacity: 2 });
  await server.must(seated, `POST /games/${id}/join`, { acceptLevelGap: true });
  await server.must(waiting, `POST /games/${id}/join`, { acceptLevelGap: true, waitlist: true });
  await save(waiting, { level: 'beginner' });
  await server.must(seated, `POST /games/${id}/leave`);
  expect((await server.must(waiting, `GET /games/${id}`)).myState).toBe('waitlisted');
  await save(waiting, { level: 'advanced' });
  expect((await server.must(waiting, `GET /games/${id}`)).myState).toBe('approved');
});
