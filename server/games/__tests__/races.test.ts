import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@core/time';
import type { Answer } from '@testing/testSite';
import { describeOnPostgres } from '@testing/vitestSite';
import { Model, randomRolls } from './model';
import { tableFor } from './table';

const AT_ONCE = 10;

async function outcomesOf(calls: Promise<Answer>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { code = 'ok' } of await Promise.all(calls)) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

describeOnPostgres('Simultaneous sign-ups', (server) => {
  const { newPlayer, newPlayers, post, view, enter } = tableFor(server);

  test.each([
    [200, 3],
    [10, 1],
  ])('%i joins for %i seats admit exactly that many', async (joins, seats) => {
    const game = await server.newGame(await newPlayer(), { capacity: seats + 1 });
    const players = await newPlayers(joins);
    expect(await outcomesOf(players.map((player) => post(player, game, 'join')))).toEqual({
      ok: seats,
      full: joins - seats,
    });
    expect((await view(null, game)).entries).toHaveLength(seats);
  });

  test('one player’s overlapping joins admit exactly one', async () => {
    const [player, ...hosts] = await newPlayers(21);
    const games = await Promise.all(
      hosts.map((host, index) =>
        server.newGame(host, { startAt: server.fromNow(DAY + index * MINUTE) }),
      ),
    );
    expect(await outcomesOf(games.map((game) => post(player, game, 'join')))).toEqual({
      ok: 1,
      overlap: 19,
    });
  });

  test('approvals for one seat admit exactly one', async () => {
    const [host, ...players] = await newPlayers(9);
    const game = await server.newGame(host, { capacity: 2, autoApprove: false });
    await enter(game, ...players);
    expect(
      await outcomesOf(players.map(({ id }) => post(host, game, `entries/${id}/approve`))),
    ).toEqual({ ok: 1, full: 7 });
  });

  test('random operations, ten at a time, break no rule', { timeout: 10 * MINUTE }, async () => {
    const model = await Model.open(server);
    const rolls = randomRolls(2028, 3000);
    while (rolls.length > 0) {
      const waits = await Promise.all(rolls.splice(0, AT_ONCE).map((roll) => model.act(roll)));
      await model.wait(Math.max(...waits));
      await model.check();
    }
    await model.checkAtEnd();
  });
});
