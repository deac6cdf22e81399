import { expect, test } from 'vitest';
import { DAY, HOUR } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { eraseGames } from '../erase';
import { previewGame } from '../sharing';
import { hideGame, unhideGame, withdrawFromFutureGames } from '../takedown';
import { tableFor } from './table';
import type { Someone } from './table';

const server = await siteForTests();
const { site } = server;
const { newPlayer, newPlayers, view, post, edit, enter, statesOf, noticesOf } = tableFor(server);
const listOf = async (player: Someone, when: string) =>
  (await server.must(player, `GET /me/games?when=${when}`)).items;

test('an edit that would put an entrant out is refused, and any other tells them what changed', async () => {
  const [host, other, ana] = await newPlayers();
  const game = await server.newGame(host);
  await enter(game, ana, await newPlayer('beginner'));
  await enter(await server.newGame(other, { startAt: server.fromNow(DAY + 3 * HOUR) }), ana);
  expect((await edit(host, game, { capacity: 2 })).code).toBe('full');
  expect((await edit(host, game, { level: 'advanced' })).code).toBe('level_gap');
  expect((await edit(host, game, { durationMin: 240 })).code).toBe('overlap');
  expect((await edit(ana, game, { title: 'Mine now' })).code).toBe('forbidden');

  const { body } = await edit(host, game, {
    title: game.title,
    startAt: game.startAt,
    capacity: 3,
    feeKrw: 5000,
  });
  expect(body).toMatchObject({
    status: 'full',
    feeKrw: 5000,
    durationMin: 120,
    level: 'intermediate',
  });
  const { items } = await server.must(ana, 'GET /me/notifications');
  expect(items).toHaveLength(1);
  expect(items[0].changed.sort()).toEqual(['capacity', 'feeKrw']);
});

test('a series is edited and cancelled from one game onward, and can move by a whole week', async () => {
  const host = await newPlayer();
  expect((await server.newGame(host, { weeks: 4 })).laterInSeries).toBe(3);
  const before = await listOf(host, 'hosting');
  await edit(host, before[0], { title: 'Only this' });
  await edit(host, before[1], { scope: 'later', title: 'From here', startAt: before[2].startAt });
  expect(
    (await listOf(host, 'hosting')).map((game: any) => [
      game.title,
      (Date.parse(game.startAt) - Date.parse(before[0].startAt)) / DAY,
    ]),
  ).toEqual([
    ['Only this', 0],
    ['From here', 14],
    ['From here', 21],
    ['From here', 28],
  ]);
  await post(host, before[2], 'cancel', { scope: 'later' });
  expect((await listOf(host, 'past')).map((game: any) => game.id)).toEqual([
    before[3].id,
    before[2].id,
  ]);
});

test('a series with one week that overlaps is not made at all', async () => {
  const host = await newPlayer();
  await server.newGame(host, { startAt: server.fromNow(15 * DAY) });
  await expect(server.newGame(host, { weeks: 4 })).rejects.toThrow('Week 3 overlaps');
  expect(await listOf(host, 'upcoming')).toHaveLength(1);
});

test('announcements reach the roster and nobody else', async () => {
  const [host, ana, bo] = await newPlayers();
  const game = await server.newGame(host, { capacity: 2 });
  await enter(game, ana, bo);
  expect((await post(ana, game, 'announcements', { body: 'Hi' })).code).toBe('forbidden');
  const { body } = await post(host, game, 'announcements', { body: 'Door code 4821' });
  expect((await view(ana, game)).announcements).toMatchObject([{ body: 'Door code 4821' }]);
  for (const outsider of [bo, null]) expect((await view(outsider, game)).announcements).toEqual([]);
  expect([await noticesOf(ana), await noticesOf(bo)]).toEqual([['announcement'], []]);
  await server.must(host, `DELETE /games/${game.id}/announcements/${body.announcements[0].id}`);
  expect((await view(ana, game)).announcements).toEqual([]);
});

test('the host finishes a game from its start, and running it back invites its roster', async () => {
  const [host, ana, bo] = await newPlayers();
  const game = await server.newGame(host);
  await enter(game, ana);
  expect((await post(host, game, 'finish')).code).toBe('wrong_state');
  server.travel(DAY);
  expect((await post(host, game, 'cancel')).code).toBe('wrong_state');
  expect((await post(host, game, 'finish')).body).toMatchObject({
    status: 'finished',
    hostStanding: { gamesPlayed: 1 },
  });
  await expect(server.newGame(bo, { inviteFrom: game.id })).rejects.toThrow('inviteFrom');
  const again = await server.newGame(host, { inviteFrom: game.id });
  expect(await noticesOf(ana)).toEqual(['game_finished', 'invitation']);
  expect(await statesOf(again, ana)).toEqual([null]);
});

test('after downtime, games read as finished at their own moment and are counted once', async () => {
  const hosts = await newPlayers(3);
  const games = await Promise.all(hosts.map((host) => server.newGame(host, { weeks: 12 })));
  const finished = {
    status: 'finished',
    finishedAt: new Date(Date.parse(games[0].startAt) + 8 * HOUR).toISOString(),
  };
  server.travel(100 * DAY);
  expect(await view(null, games[0])).toMatchObject(finished);
  expect(await listOf(hosts[0], 'past')).toHaveLength(12);
  expect((await post(hosts[0], games[0], 'finish')).code).toBe('wrong_state');
  await server.sweep();
  await server.sweep();
  for (const game of games) expect((await view(null, game)).hostStanding.gamesPlayed).toBe(12);
  expect(await view(null, games[0])).toMatchObject(finished);
});

test('teams come with their means, attributes and the next-best splits', async () => {
  const host = await newPlayer('intermediate', 9);
  const game = await server.newGame(host);
  expect((await server.call(null, `GET /games/${game.id}/teams`)).code).toBe('wrong_state');
  for (const skill of [7, 5, 3]) await enter(game, await newPlayer('intermediate', skill));
  const { teams, gap, alternatives } = await server.must(null, `GET /games/${game.id}/teams`);
  expect(teams[0]).toMatchObject({
    overall: 60,
    attributes: { pass: 6 },
    players: [{ attributes: { pass: 9 } }, { overall: 30 }],
  });
  expect([gap, ...alternatives.map((split: any) => split.gap)]).toEqual([0, 20, 40]);
});

test('the calendar entry and the link preview carry the title, time, court and seats', async () => {
  const day = server.fromNow(3 * DAY).slice(0, 10);
  const game = await server.newGame(await newPlayer(), {
    title: 'Run; 3,3\nEND:VEVENT',
    startAt: `${day}T19:30:00+09:00`,
  });
  const { body, headers } = await server.call(null, `GET /games/${game.id}/calendar.ics`);
  expect(headers['content-type']).toContain('text/calendar');
  expect(body.split('\r\n')).toEqual(
    expect.arrayContaining([
      `DTSTART:${day.replaceAll('-', '')}T103000Z`,
      'SUMMARY:Run\\; 3\\,3\\nEND:VEVENT',
    ]),
  );
  expect((await previewGame(site, game.id, 'ko'))?.description).toMatch(
    /19:30 · Test court · 중급 · 9자리 남음$/,
  );
});

test('a hidden game is cancelled, and only its players can still open it', async () => {
  const [host, ana] = await newPlayers();
  const game = await server.newGame(host, { note: 'Spam' });
  await enter(game, ana);
  await site.transact((tx) => hideGame(tx, site.now(), game.id));
  expect(await view(ana, game)).toMatchObject({ status: 'cancelled', note: '' });
  for (const page of ['', '/teams', '/calendar.ics'])
    expect((await server.call(null, `GET /games/${game.id}${page}`)).status).toBe(404);
  expect(await previewGame(site, game.id, 'en')).toBeNull();
  await site.transact((tx) => unhideGame(tx, game.id));
  expect(await view(null, game)).toMatchObject({ status: 'cancelled', note: 'Spam' });
});

test('a withdrawn user has their games cancelled and their seats passed on, and erasing leaves none of their words', async () => {
  const [leaver, host, ana] = await newPlayers();
  const hosted = await server.newGame(leaver, { title: 'Secret', note: 'Secret' });
  const joined = await server.newGame(host, { capacity: 2, startAt: server.fromNow(2 * DAY) });
  await enter(hosted, ana);
  await enter(joined, leaver, ana);
  await post(leaver, hosted, 'announcements', { body: 'Secret' });
  await site.transact((tx) => withdrawFromFutureGames(tx, site.now(), leaver.id));
  expect(await noticesOf(ana)).toEqual(['announcement', 'cancellation', 'waitlist_move']);
  await site.transact((tx) => eraseGames(tx, leaver.id));
  expect(JSON.stringify(await view(ana, hosted))).not.toContain('Secret');
  expect(await statesOf(joined, leaver, ana)).toEqual([null, 'approved']);
});
