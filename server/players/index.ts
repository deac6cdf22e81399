import { cardSchema } from '@core/card/schemas';
import type { Area } from '../platform/area';
import { found, idParams } from '../platform/http/api';
import { findPlayer } from './profile';
import { saveCard } from './saveCard';

export const players: Area = {
  routes(api, site) {
    api.put('/me/card', { schema: { body: cardSchema } }, ({ viewer, body }) =>
      site.transact(async (tx) => {
        await saveCard(tx, site.now(), viewer.id, body);
        return findPlayer(tx, viewer.id, viewer.id);
      }),
    );

    api.get(
      '/players/:id',
      { config: { access: 'guest' }, schema: { params: idParams } },
      async ({ viewerId, params }) => found(await findPlayer(site.db, viewerId, params.id)),
    );
  },
};
