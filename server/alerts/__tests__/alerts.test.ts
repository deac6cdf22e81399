import { expect, test } from 'vitest';
import { MAX_ALERTS } from '@core/alerts/schemas';
import { DEFAULT_DISTRICT } from '@core/courts/districts';
import { DAY } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { tableFor } from '../../games/__tests__/table';
import { eraseAlerts } from '../erase';

const server = await siteForTests();
const { newPlayer, newPlayers, noticesOf, block } = tableFor(server);
const ALWAYS = {
  districtCode: DEFAULT_DISTRICT.code,
  radiusKm: 3,
  days: [0, 1, 2, 3, 4, 5, 6],
  fromHour: 0,
  toHour: 24,
};

test('a series alerts once, and only those whose level, area, day and hours it fits', async () => {
  const host = await newPlayer();
  const day = server.fromNow(3 * DAY).slice(0, 10);
  const weekday = new Date(day).getUTCDay();
  const watcher = async (alert: object, player = newPlayer()) => {
    await server.must(await player, 'POST /me/alerts', { ...ALWAYS, ...alert });
    return player;
  };
  const twice = await watcher({});
  await server.must(twice, 'POST /me/alerts', ALWAYS);
  const blocker = await watcher({});
  await block(blocker, host);
  const told = [twice, await watcher({ days: [weekday], fromHour: 7, toHour: 8 })];
  const untold = [
    blocker,
    await watcher({ radiusKm: 1 }),
    await watcher({ days: [(weekday + 6) % 7] }),
    await watcher({ toHour: 7 }),
    await watcher({}, newPlayer('beginner')),
    await watcher({}, Promise.resolve(host)),
  ];

  const court = await server.newCourt({
    lat: DEFAULT_DISTRICT.lat + 0.02,
    lng: DEFAULT_DISTRICT.lng,
  });
  await server.newGame(host, { courtId: court.id, startAt: `${day}T07:00:00+09:00`, weeks: 4 });
  expect(await Promise.all(told.map(noticesOf))).toEqual(told.map(() => ['alert']));
  expect(await Promise.all(untold.map(noticesOf))).toEqual(untold.map(() => []));
});

test('a point is stored only as its coarse cell, and only its owner can change an alert', async () => {
  const [owner, other] = await newPlayers(2);
  const alert = await server.must(owner, 'POST /me/alerts', {
    ...ALWAYS,
    districtCode: null,
    lat: 37.54461,
    lng: 127.05591,
  });
  expect(alert).toMatchObject({ lat: 37.54, lng: 127.06, districtCode: null });
  for (const method of ['PUT', 'DELETE'])
    expect((await server.call(other, `${method} /me/alerts/${alert.id}`, ALWAYS)).status).toBe(404);
  await server.must(owner, `PUT /me/alerts/${alert.id}`, ALWAYS);
  expect((await server.must(owner, 'GET /me/alerts')).items).toMatchObject([ALWAYS]);
  await server.must(owner, `DELETE /me/alerts/${alert.id}`);
  expect((await server.must(owner, 'GET /me/alerts')).items).toEqual([]);
});

test('bad alerts are refused at their field, there is a limit, and erasing removes them all', async () => {
  const player = await newPlayer();
  for (const bad of [
    { districtCode: '0' },
    { districtCode: null },
    { days: [] },
    { days: [7] },
    { toHour: 9, fromHour: 9 },
    { toHour: 0 },
  ]) {
    const { body } = await server.call(player, 'POST /me/alerts', { ...ALWAYS, ...bad });
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(bad).slice(0, 1));
  }
  for (let made = 0; made < MAX_ALERTS; made++)
    await server.must(player, 'POST /me/alerts', ALWAYS);
  expect((await server.call(player, 'POST /me/alerts', ALWAYS)).code).toBe('wrong_state');
  await server.site.transact((tx) => eraseAlerts(tx, player.id));
  expect((await server.must(player, 'GET /me/alerts')).items).toEqual([]);
});
