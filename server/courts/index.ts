import { courtSchema, courtSearchSchema } from '@core/courts/schemas';
import type { Area } from '../platform/area';
import { createOnce } from '../platform/http/createOnce';
import { findCourts } from './findCourts';
import { COURT_COLUMNS, newCourtRow } from './newCourt';

export const courts: Area = {
  routes(api, site) {
    api.get(
      '/courts',
      { config: { access: 'guest' }, schema: { querystring: courtSearchSchema } },
      ({ query }) => findCourts(site.db, query),
    );

    api.post(
      '/courts',
      { config: { access: 'player', rate: 'courts' }, schema: { body: courtSchema } },
      ({ viewer, body }, reply) =>
        createOnce(site, reply, (tx) =>
          tx
            .insertInto('courts')
            .values(newCourtRow(body, site.now(), viewer.id))
            .returning(COURT_COLUMNS)
            .executeTakeFirstOrThrow(),
        ),
    );
  },
};
