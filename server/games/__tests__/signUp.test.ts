import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { tableFor } from './table';

const server = await siteForTests();
const { newPlayer, newPlayers, view, post, edit, enter, statesOf, noticesOf, block } =
  tableFor(server);

test('a join is a request until the host approves it, and only the host sees it', async () => {
  const [host, ana, bo] = await newPlayers();
  const game = await server.newGame(host, { autoApprove: undefined, capacity: 2 });
  await enter(game, ana, ana, bo);
  expect(await view(null, game)).toMatchObject({ entries: [], joinedCount: 1, myState: null });
  expect((await view(host, game)).entries).toMatchObject([
    { player: { id: ana.id }, state: 'pending', etiquette: { score: 4 }, gamesPlayed: 0 },
    { player: { id: bo.id } },
  ]);
  expect((await post(bo, game, `entries/${ana.id}/approve`)).code).toBe('forbidden');
  expect((await post(host, game, `entries/${ana.id}/approve`)).body).toMatchObject({
    status: 'full',
    seatsLeft: 0,
  });
  expect((await post(host, game, `entries/${bo.id}/approve`)).code).toBe('full');
  expect([await noticesOf(host), await noticesOf(ana)]).toEqual([
    ['request', 'request'],
    ['approval'],
  ]);
});

test('one who left can rejoin, one who was removed cannot, and the host can only cancel', async () => {
  const [host, ana] = await newPlayers();
  const game = await server.newGame(host, { capacity: 2 });
  await enter(game, ana);
  expect((await post(ana, game, 'leave')).body).toMatchObject({ status: 'open', myState: 'left' });
  await enter(game, ana);
  await post(host, game, `entries/${ana.id}/remove`);
  expect((await post(ana, game, 'join')).code).toBe('removed');
  expect((await post(host, game, 'leave')).code).toBe('wrong_state');
});

test('one level away needs a confirmation, and two away is refused to players and hosts', async () => {
  const [beginner, middle, advanced] = [
    await newPlayer('beginner'),
    await newPlayer(),
    await newPlayer('advanced'),
  ];
  const game = await server.newGame(advanced, { level: 'advanced' });
  expect((await post(middle, game, 'join')).code).toBe('level_gap');
  expect((await post(middle, game, 'join', { acceptLevelGap: true })).status).toBe(200);
  expect((await post(beginner, game, 'join', { acceptLevelGap: true })).code).toBe('level_too_far');
  await expect(server.newGame(beginner, { level: 'advanced' })).rejects.toThrow('level_too_far');
});

test('games may be back to back but not overlap, and a cancelled one frees its time', async () => {
  const [one, two, three, ana] = await newPlayers();
  const start = Date.parse(server.fromNow(DAY));
  const at = (hours: number) => ({ startAt: new Date(start + hours * HOUR).toISOString() });
  const first = await server.newGame(one, { ...at(0), autoApprove: false });
  const overlapping = await server.newGame(two, at(-1));
  await enter(first, ana);
  await enter(await server.newGame(three, at(2)), ana);
  expect((await view(ana, overlapping)).clash).toEqual({ id: first.id, title: first.title });
  expect((await post(ana, overlapping, 'join')).code).toBe('overlap');
  await expect(server.newGame(ana, at(-1))).rejects.toThrow('overlap');
  await post(one, first, 'cancel');
  expect((await post(ana, overlapping, 'join')).status).toBe(200);
  expect(await noticesOf(ana)).toEqual(['cancellation']);
});

test('bad input is refused at its field', async () => {
  const host = await newPlayer();
  for (const bad of [
    { startAt: server.fromNow(29 * MINUTE) },
    { startAt: server.fromNow(91 * DAY) },
    { startAt: 'tomorrow' },
    { capacity: 21 },
    { title: ' ' },
    { feeKrw: -1 },
    { timeZone: 'Mars/Olympus' },
    { courtId: host.id },
    { inviteFrom: host.id },
    { weeks: 12, startAt: server.fromNow(20 * DAY) },
  ])
    await expect(server.newGame(host, bad)).rejects.toThrow(`"fields":{"${Object.keys(bad)[0]}"`);
  const game = await server.newGame(host);
  for (const bad of [
    { title: ' ' },
    { title: null },
    { capacity: null },
    { startAt: '' },
    { courtId: '' },
    { level: '' },
  ])
    expect(Object.keys((await edit(host, game, bad)).body.error.fields)).toEqual(Object.keys(bad));
});

test('a freed seat moves the first in line up, and the rest move forward', async () => {
  const [host, ana, bo, cy] = await newPlayers();
  const game = await server.newGame(host, { capacity: 2 });
  await enter(game, ana);
  expect((await post(bo, game, 'join')).code).toBe('full');
  await enter(game, bo, cy, bo);
  expect(await view(cy, game)).toMatchObject({ placeInLine: 2, waitlistCount: 2 });
  await post(ana, game, 'leave');
  expect(await statesOf(game, bo, cy)).toEqual(['approved', 'waitlisted']);
  expect(await noticesOf(bo)).toEqual(['waitlist_move']);
  await enter(game, ana);
  expect((await server.must(ana, 'GET /me/games?when=waiting')).items).toMatchObject([
    { placeInLine: 2 },
  ]);
});

test('the waitlist does not skip approval, and one seat moves one player', async () => {
  const [host, ana, bo, cy, dee] = await newPlayers();
  const game = await server.newGame(host, { capacity: 2 });
  await enter(game, ana, bo, cy, dee);
  await edit(host, game, { autoApprove: false });
  await post(ana, game, 'leave');
  await edit(host, game, { title: 'Looked at again' });
  expect(await statesOf(game, bo, cy, dee)).toEqual(['pending', 'waitlisted', 'waitlisted']);
  await post(host, game, `entries/${bo.id}/remove`);
  expect(await statesOf(game, cy, dee)).toEqual(['pending', 'waitlisted']);
  await edit(host, game, { autoApprove: true, capacity: 3 });
  expect(await statesOf(game, cy, dee)).toEqual(['approved', 'approved']);
});

test('a player with a clash is skipped, and moves up once it is gone', async () => {
  const [host, other, ana, bo, cy] = await newPlayers();
  const game = await server.newGame(host, { capacity: 2 });
  const clashing = await server.newGame(other);
  await enter(clashing, bo);
  await enter(game, ana, bo, cy);
  await edit(host, game, { capacity: 4 });
  expect(await statesOf(game, bo, cy)).toEqual(['waitlisted', 'approved']);
  await edit(other, clashing, { startAt: server.fromNow(2 * DAY) });
  expect(await statesOf(game, bo)).toEqual(['approved']);
});

test('at the cut-off joins and the line stop; at the start the waiting lapse and are told', async () => {
  const [host, ana, bo, cy, dee] = await newPlayers();
  const game = await server.newGame(host, { capacity: 2 });
  await enter(game, ana, bo, cy);
  server.travel(DAY - 30 * MINUTE);
  await post(ana, game, 'leave');
  expect((await post(dee, game, 'join')).code).toBe('closed');
  expect(await statesOf(game, bo)).toEqual(['waitlisted']);
  expect((await post(host, game, `entries/${bo.id}/approve`)).status).toBe(200);
  server.travel(30 * MINUTE);
  expect(await statesOf(game, bo, cy)).toEqual(['approved', 'left']);
  expect((await post(bo, game, 'leave')).code).toBe('wrong_state');
  await server.sweep();
  await server.sweep();
  expect(await noticesOf(cy)).toEqual(['lapse']);
});

test('a request that lapsed holds no time, even before the sweep', async () => {
  const [host, other, ana] = await newPlayers();
  await enter(await server.newGame(host, { autoApprove: false }), ana);
  const next = await server.newGame(other, { startAt: server.fromNow(DAY + HOUR) });
  server.travel(DAY);
  expect((await post(ana, next, 'join')).body.myState).toBe('approved');
});

test('a block stops joins either way, and leaves a placeholder on the roster of the blocker', async () => {
  const [host, ana, bo, cy, dee] = await newPlayers();
  const game = await server.newGame(host);
  await enter(game, ana, bo);
  await Promise.all([block(ana, bo), block(host, cy), block(dee, host)]);
  expect([(await post(cy, game, 'join')).code, (await post(dee, game, 'join')).code]).toEqual([
    'blocked',
    'blocked',
  ]);
  expect((await view(ana, game)).entries[1].player).toMatchObject({
    id: bo.id,
    concealed: true,
    nickname: '—',
  });
  expect((await view(bo, game)).entries[0].player.concealed).toBeUndefined();
});
