import { deletionSchema } from '@core/accounts/schemas';
import type { Area } from '../platform/area';
import { closeAccount } from './closeAccount';
import { eraseDeleted } from './eraseDeleted';

export const deletion: Area = {
  sweeps: [eraseDeleted],
  routes(api, site) {
    api.delete(
      '/me',
      { config: { whileSuspended: true }, schema: { body: deletionSchema(null) } },
      async ({ viewer, body }, reply) => {
        await site.transact((tx) => closeAccount(tx, site.now(), viewer.id, body));
        return reply.code(204).send();
      },
    );
  },
};
