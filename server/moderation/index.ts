import * as yup from 'yup';
import { id } from '@core/fields';
import { reportListSchema, reportSchema } from '@core/moderation/schemas';
import { DECISIONS } from '@core/moderation/types';
import { pagingFields } from '@core/pagingFields';
import type { Area } from '../platform/area';
import { idParams } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import { block, listBlocked, unblock } from './blocks';
import { decide } from './decisions';
import { fileReport } from './fileReport';
import { listReports } from './queue';

export const moderation: Area = {
  routes(api, site) {
    const ofUser = { schema: { params: yup.object({ userId: id().required() }) } };

    api.get(
      '/me/blocks',
      { schema: { querystring: yup.object(pagingFields) } },
      ({ viewer, query }) => listBlocked(site.db, viewer.id, query),
    );

    api.put('/me/blocks/:userId', ofUser, async ({ viewer, params }, reply) => {
      await site.transact((tx) => block(tx, site.now(), viewer.id, params.userId));
      return reply.code(204).send();
    });

    api.delete('/me/blocks/:userId', ofUser, async ({ viewer, params }, reply) => {
      await site.transact((tx) => unblock(tx, site.now(), viewer.id, params.userId));
      return reply.code(204).send();
    });

    api.post(
      '/reports',
      { config: { rate: 'reports' }, schema: { body: reportSchema } },
      ({ viewer, body }, reply) =>
        createOnce(site, reply, (tx) => fileReport(tx, site.now(), viewer.id, body)),
    );

    const config = { access: 'moderator' } as const;

    api.get(
      '/reports',
      { config, schema: { querystring: reportListSchema } },
      ({ viewer, query }) => listReports(site.db, viewer.id, query),
    );

    for (const decision of DECISIONS) {
      api.post(
        `/reports/:id/${decision}`,
        { config, schema: { params: idParams } },
        async ({ viewer, params }, reply) => {
          await site.transact((tx) => decide(tx, site.now(), viewer.id, params.id, decision));
          return reply.code(204).send();
        },
      );
    }
  },
};
