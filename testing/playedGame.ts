import { HOUR } from '@core/time';
import type { TestPlayer, TestSite } from './testSite';

export async function newPlayers(server: TestSite, count: number): Promise<TestPlayer[]> {
  const players = [];
  while (players.length < count) players.push(await server.newPlayer());
  return players;
}

/** The first player hosts, the rest join, and the host finishes it two hours later by the server's clock. */
export async function playGame(
  server: TestSite,
  players: TestPlayer[],
  { finish = true } = {},
): Promise<string> {
  const [host = null, ...entrants] = players;
  const { id } = await server.newGame(host, {
    startAt: server.fromNow(HOUR),
    durationMin: 60,
    capacity: 20,
  });
  for (const entrant of entrants)
    await server.must(entrant, `POST /games/${id}/join`, { acceptLevelGap: true });
  server.travel(2 * HOUR);
  if (finish) await server.must(host, `POST /games/${id}/finish`);
  return id;
}
