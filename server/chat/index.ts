/** One-to-one conversations. Messages are sent over the WebSocket, and read here. */
import * as yup from 'yup';
import { conversationSchema, messagesQuerySchema, readMessagesSchema } from '@core/chat/schemas';
import { pagingFields } from '@core/pagingFields';
import type { Area } from '../platform/area';
import { idParams } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import { listConversations, openConversation, readConversation } from './conversations';
import { listMessages, markMessagesRead } from './messages';

export const chat: Area = {
  routes(api, site) {
    api.post(
      '/conversations',
      { config: { access: 'player' }, schema: { body: conversationSchema } },
      async ({ viewer, body }, reply) => {
        const { id, isNew } = await createOnce(site, reply, (tx) =>
          openConversation(tx, site.now(), viewer.id, body),
        );
        if (!isNew) reply.code(200);
        return readConversation(site.db, viewer.id, id);
      },
    );

    api.get(
      '/conversations',
      { schema: { querystring: yup.object(pagingFields) } },
      ({ viewer, query }) => listConversations(site.db, viewer.id, query),
    );

    api.get('/conversations/:id', { schema: { params: idParams } }, ({ viewer, params }) =>
      readConversation(site.db, viewer.id, params.id),
    );

    api.get(
      '/conversations/:id/messages',
      { schema: { params: idParams, querystring: messagesQuerySchema } },
      ({ viewer, params, query }) => listMessages(site.db, viewer.id, params.id, query),
    );

    api.post(
      '/conversations/:id/read',
      {
        config: { whileSuspended: true, rate: 'readMarks' },
        schema: { params: idParams, body: readMessagesSchema },
      },
      async ({ viewer, params, body }, reply) => {
        await site.transact((tx) => markMessagesRead(tx, viewer.id, params.id, body.upTo));
        return reply.code(204).send();
      },
    );
  },
};
