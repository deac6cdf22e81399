import assert from 'node:assert/strict';
import type { Court } from '@core/courts/types';
import type { GameRow } from '@core/games/types';
import { RemoteApi } from '@testing/apiDriver';

/** Opens the web app, then creates, finds and joins a game: at a court that the site has, or at a new one. */
export async function runMainJob(origin: string, court?: Court): Promise<void> {
  const api = new RemoteApi(origin);
  const script = /<script src="([^"]+)"/.exec(String(await api.must(null, 'GET /')))?.[1];
  assert.ok((await api.must(null, `GET ${script}`)).length > 0, 'the web app is served');

  const [host, player] = [await api.newPlayer(), await api.newPlayer()];
  const game: GameRow = await api.newGame(host, { courtId: court?.id });
  const nearby: GameRow[] = await api.all(
    player,
    `/games?lat=${game.court.lat}&lng=${game.court.lng}&radiusKm=1&myLevel=true`,
  );
  assert.ok(
    nearby.some(({ id }) => id === game.id),
    'the game is found',
  );
  const joined: GameRow = await api.must(player, `POST /games/${game.id}/join`);
  assert.deepEqual([joined.myState, joined.joinedCount], ['approved', 2]);
  console.log(`Created, found and joined a game at ${game.court.name}.`);
}
