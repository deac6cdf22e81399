import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import * as yup from 'yup';
import { pagingFields } from '@core/pagingFields';
import {
  attachedGamesSchema,
  commentEditSchema,
  commentListSchema,
  commentSchema,
  postEditSchema,
  postSchema,
  postSearchSchema,
} from '@core/posts/schemas';
import type { Area } from '../platform/area';
import type { Tx } from '../platform/database/types';
import { idParams } from '../platform/http/api';
import type { Api } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import { sendJsonFromSql } from '../platform/http/jsonFromSql';
import type { Site } from '../platform/site';
import { createPost, deletePost, editPost } from './changePosts';
import type { Act } from './changePosts';
import { addComment, deleteComment, editComment, listComments } from './comments';
import { savedPostsJson, sendFeed } from './feed';
import { setLiked, setSaved } from './marks';
import { attachedGameJson, selectPost } from './postSql';
import type { Reader } from './postSql';
import { describePost } from './preview';
import { dropOldRanks } from './ranking';

function readRoutes(api: Api, site: Site): void {
  const config = { access: 'guest-in-sql' } as const;
  const readerOf = ({ viewerId }: FastifyRequest): Reader => ({ viewerId, now: site.now() });

  api.get('/posts', { config, schema: { querystring: postSearchSchema } }, (request, reply) =>
    sendFeed(site, reply, request.query),
  );

  api.get(
    '/me/saved-posts',
    { schema: { querystring: yup.object(pagingFields) } },
    (request, reply) =>
      sendJsonFromSql(site, reply, savedPostsJson(readerOf(request), request.query)),
  );

  api.get('/posts/:id', { config, schema: { params: idParams } }, (request, reply) =>
    sendJsonFromSql(site, reply, selectPost(readerOf(request), request.params.id)),
  );

  // Keeps the seats under a whole list of posts current, in one request.
  api.get(
    '/attached-games',
    { config, schema: { querystring: attachedGamesSchema } },
    (request, reply) =>
      sendJsonFromSql(
        site,
        reply,
        sql`select coalesce(json_object_agg(games.id, ${attachedGameJson(readerOf(request))}), '{}')
        from games where games.id = any(${request.query.ids}::uuid[])`,
      ),
  );

  api.get(
    '/posts/:id/comments',
    { config: { access: 'guest' }, schema: { params: idParams, querystring: commentListSchema } },
    ({ viewerId, params, query }) => listComments(site.db, viewerId, params.id, query),
  );
}

function writeRoutes(api: Api, site: Site): void {
  const byId = { schema: { params: idParams } };
  const actOf = ({ viewer }: FastifyRequest, tx: Tx): Act => ({
    tx,
    now: site.now(),
    userId: viewer.id,
  });
  const perform = <Result>(
    request: FastifyRequest,
    work: (act: Act) => Promise<Result>,
  ): Promise<Result> => site.transact((tx) => work(actOf(request, tx)));

  api.post(
    '/posts',
    { config: { access: 'player', rate: 'posts' }, schema: { body: postSchema } },
    (request, reply) =>
      createOnce(site, reply, (tx) => createPost(actOf(request, tx), request.body)),
  );

  api.patch('/posts/:id', { schema: { params: idParams, body: postEditSchema } }, (request) =>
    perform(request, (act) => editPost(act, request.params.id, request.body)),
  );

  api.delete('/posts/:id', byId, async (request, reply) => {
    await perform(request, (act) => deletePost(act, request.params.id));
    return reply.code(204).send();
  });

  for (const [method, on] of [
    ['put', true],
    ['delete', false],
  ] as const) {
    api[method]('/posts/:id/like', { ...byId, config: { access: 'player' } }, (request) =>
      perform(request, (act) => setLiked(act, request.params.id, on)),
    );

    api[method]('/me/saved-posts/:id', byId, async (request, reply) => {
      await perform(request, (act) => setSaved(act, request.params.id, on));
      return reply.code(204).send();
    });
  }

  api.post(
    '/posts/:id/comments',
    {
      config: { access: 'player', rate: 'comments' },
      schema: { params: idParams, body: commentSchema },
    },
    (request, reply) =>
      createOnce(site, reply, (tx) =>
        addComment(actOf(request, tx), request.params.id, request.body),
      ),
  );

  api.patch('/comments/:id', { schema: { params: idParams, body: commentEditSchema } }, (request) =>
    perform(request, (act) => editComment(act, request.params.id, request.body.body)),
  );

  api.delete('/comments/:id', byId, async (request, reply) => {
    await perform(request, (act) => deleteComment(act, request.params.id));
    return reply.code(204).send();
  });
}

export const posts: Area = {
  routes(api, site) {
    readRoutes(api, site);
    writeRoutes(api, site);
  },
  sweeps: [dropOldRanks],
  preview: { page: 'post', describe: describePost },
};
