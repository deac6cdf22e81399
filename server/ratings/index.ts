import { ratingsSchema } from '@core/ratings/schemas';
import type { Area } from '../platform/area';
import { idParams } from '../platform/http/api';
import { ratePlayers } from './rate';
import { ratingsDue, readRatedGame } from './sheet';

export const ratings: Area = {
  routes(api, site) {
    api.get(
      '/games/:id/ratings',
      { config: { access: 'player' }, schema: { params: idParams } },
      async ({ viewer, params }) =>
        (await readRatedGame(site.db, site.now(), params.id, viewer.id)).sheet,
    );

    api.post(
      '/games/:id/ratings',
      { config: { access: 'player' }, schema: { params: idParams, body: ratingsSchema } },
      async ({ viewer, params, body }, reply) => {
        await site.transact((tx) =>
          ratePlayers(tx, site.now(), { gameId: params.id, raterId: viewer.id }, body.ratings),
        );
        return reply.code(204).send();
      },
    );

    api.get('/me/ratings-due', async ({ viewer }) => ({
      games: await ratingsDue(site.db, site.now(), viewer.id),
    }));
  },
};
