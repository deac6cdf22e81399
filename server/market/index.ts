import * as yup from 'yup';
import { listingEditSchema, listingSchema, listingSearchSchema } from '@core/market/schemas';
import { pagingFields } from '@core/pagingFields';
import type { Area } from '../platform/area';
import { found, idParams } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import { sendJsonFromSql } from '../platform/http/jsonFromSql';
import { createListing, deleteListing, editListing } from './changeListings';
import { findListing, marketJson, ownListingsJson } from './findListings';
import { describeListing } from './preview';

export const market: Area = {
  routes(api, site) {
    api.get(
      '/listings',
      { config: { access: 'guest-in-sql' }, schema: { querystring: listingSearchSchema } },
      ({ viewerId, query }, reply) => sendJsonFromSql(site, reply, marketJson(viewerId, query)),
    );

    api.get(
      '/me/listings',
      { schema: { querystring: yup.object(pagingFields) } },
      ({ viewer, query }, reply) => sendJsonFromSql(site, reply, ownListingsJson(viewer.id, query)),
    );

    api.get(
      '/listings/:id',
      { config: { access: 'guest' }, schema: { params: idParams } },
      async ({ viewerId, params }) => found(await findListing(site.db, viewerId, params.id)),
    );

    api.post(
      '/listings',
      { config: { access: 'player' }, schema: { body: listingSchema } },
      ({ viewer, body }, reply) =>
        createOnce(site, reply, (tx) => createListing(tx, site.now(), viewer.id, body)),
    );

    api.patch(
      '/listings/:id',
      { schema: { params: idParams, body: listingEditSchema } },
      ({ viewer, params, body }) =>
        site.transact((tx) => editListing(tx, viewer.id, params.id, body)),
    );

    api.delete(
      '/listings/:id',
      { schema: { params: idParams } },
      async ({ viewer, params }, reply) => {
        await site.transact((tx) => deleteListing(tx, viewer.id, params.id));
        return reply.code(204).send();
      },
    );
  },
  preview: { page: 'listing', describe: describeListing },
};
