import { cardSchema, nicknameSchema } from '@core/card/schemas';
import type { Area } from '../platform/area';
import { found, idParams } from '../platform/http/api';
import { readCardBack } from './cardBack';
import { describePlayer } from './preview';
import { findPlayer } from './profile';
import { isNicknameFree, saveCard } from './saveCard';

export const players: Area = {
  routes(api, site) {
    api.put('/me/card', { schema: { body: cardSchema } }, ({ viewer, body }) =>
      site.transact(async (tx) => {
        await saveCard(tx, site.now(), viewer.id, body);
        return findPlayer(tx, site.now(), viewer.id, viewer.id);
      }),
    );

    api.get(
      '/players/:id',
      { config: { access: 'guest' }, schema: { params: idParams } },
      async ({ viewerId, params }) =>
        found(await findPlayer(site.db, site.now(), viewerId, params.id)),
    );

    api.get(
      '/players/:id/card-back',
      { config: { access: 'guest' }, schema: { params: idParams } },
      async ({ viewerId, params }) => {
        const { card } = found(await findPlayer(site.db, site.now(), viewerId, params.id));
        return readCardBack(site.db, params.id, card);
      },
    );

    api.get(
      '/me/nickname-check',
      { schema: { querystring: nicknameSchema } },
      async ({ viewer, query }) => ({
        available: await isNicknameFree(site.db, viewer.id, query.nickname),
      }),
    );
  },
  preview: { page: 'player', describe: describePlayer },
};
