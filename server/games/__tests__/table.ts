/** Short ways to set games up and to look at them. */
import { randomUUID } from 'node:crypto';
import type { Level } from '@core/card/types';
import { startSession } from '@server/accounts/sessions';
import { saveCard } from '@server/players/saveCard';
import type { TestSite } from '@testing/testSite';

export interface Someone {
  id: string;
  accessToken: string;
}
type Id = { id: string };
type Crowd = [Someone, Someone, Someone, Someone, Someone, ...Someone[]];

export function tableFor(server: TestSite) {
  /** Made without sign-up, whose password hashing would take most of the time. */
  const newPlayer = (level: Level = 'intermediate', skill = 6): Promise<Someone> =>
    server.site.transact(async (tx) => {
      const [id, now] = [randomUUID(), server.site.now()];
      await tx.insertInto('users').values({ id, createdAt: now }).execute();
      await saveCard(tx, now, id, {
        nickname: id.slice(0, 13),
        position: 'SG',
        playstyle: 'shooter',
        level,
        three: skill,
        mid: skill,
        dribble: skill,
        pass: skill,
        speed: skill,
        stamina: skill,
        defense: skill,
      });
      return { id, accessToken: (await startSession(tx, server.site, id)).accessToken };
    });
  const view = (viewer: Someone | null, game: Id) => server.must(viewer, `GET /games/${game.id}`);
  const post = (caller: Someone, game: Id, action: string, body?: object) =>
    server.call(caller, `POST /games/${game.id}/${action}`, body);

  return {
    newPlayer,
    view,
    post,
    newPlayers: (count = 5) =>
      Promise.all(Array.from({ length: count }, () => newPlayer())) as Promise<Crowd>,
    edit: (caller: Someone, game: Id, body: object) =>
      server.call(caller, `PATCH /games/${game.id}`, body),
    /** Each joins in turn, or takes a place in line once the game is full. */
    async enter(game: Id, ...players: Someone[]) {
      for (const player of players)
        await server.must(player, `POST /games/${game.id}/join`, {
          waitlist: true,
          acceptLevelGap: true,
        });
    },
    statesOf: (game: Id, ...players: Someone[]) =>
      Promise.all(players.map(async (player) => (await view(player, game)).myState)),
    async noticesOf({ id }: Id) {
      const rows = await server.site.db
        .selectFrom('notifications')
        .select('type')
        .where('userId', '=', id)
        .orderBy('seq')
        .execute();
      return rows.map(({ type }) => type);
    },
    block: (blocker: Someone, blocked: Id) => server.must(blocker, `PUT /me/blocks/${blocked.id}`),
  };
}
