import { id } from '@core/fields';
import {
  announcementSchema,
  cancelSchema,
  gameEditSchema,
  gameSchema,
  joinSchema,
} from '@core/games/schemas';
import type { Game } from '@core/games/types';
import { idParams } from '../platform/http/api';
import type { Api } from '../platform/http/api';
import { createOnce } from '../platform/http/createOnce';
import type { Site } from '../platform/site';
import { announce, deleteAnnouncement } from './announcements';
import { createGame } from './create';
import { readGame } from './detail';
import { editGame } from './edit';
import { cancelGame, finishGame } from './endings';
import { approveEntry, joinGame, leaveGame, removeEntry } from './entries';
import type { Action } from './hostOnly';

const params = idParams;
const entryParams = idParams.shape({ userId: id().required() });
const announcementParams = idParams.shape({ announcementId: id().required() });

export function writeRoutes(api: Api, site: Site): void {
  const config = { access: 'player' } as const;

  /** The answer is read once the locks are let go, so that the next in the queue need not wait for it. */
  async function act(
    request: { viewer: { id: string }; params: { id: string } },
    work: (action: Action) => Promise<void>,
  ): Promise<Game> {
    const [userId, gameId] = [request.viewer.id, request.params.id];
    await site.transact((tx) => work({ tx, now: site.now(), userId, gameId }));
    return readGame(site.db, site.now(), userId, gameId);
  }

  api.post('/games', { config, schema: { body: gameSchema } }, ({ viewer, body }, reply) =>
    createOnce(site, reply, async (tx) => {
      const now = site.now();
      return readGame(tx, now, viewer.id, await createGame(tx, now, viewer.id, body));
    }),
  );

  api.patch('/games/:id', { config, schema: { params, body: gameEditSchema } }, (request) =>
    act(request, (action) => editGame(action, request.body)),
  );

  api.post('/games/:id/join', { config, schema: { params, body: joinSchema } }, (request) =>
    act(request, (action) => joinGame(action, request.body)),
  );

  api.post('/games/:id/leave', { config, schema: { params } }, (request) =>
    act(request, leaveGame),
  );

  api.post('/games/:id/cancel', { config, schema: { params, body: cancelSchema } }, (request) =>
    act(request, (action) => cancelGame(action, request.body.scope)),
  );

  api.post('/games/:id/finish', { config, schema: { params } }, (request) =>
    act(request, finishGame),
  );

  api.post(
    '/games/:id/entries/:userId/approve',
    { config, schema: { params: entryParams } },
    (request) => act(request, (action) => approveEntry(action, request.params.userId)),
  );

  api.post(
    '/games/:id/entries/:userId/remove',
    { config, schema: { params: entryParams } },
    (request) => act(request, (action) => removeEntry(action, request.params.userId)),
  );

  api.post(
    '/games/:id/announcements',
    { config, schema: { params, body: announcementSchema } },
    (request, reply) =>
      createOnce(site, reply, async (tx) => {
        const [now, userId, gameId] = [site.now(), request.viewer.id, request.params.id];
        await announce({ tx, now, userId, gameId }, request.body.body);
        return readGame(tx, now, userId, gameId);
      }),
  );

  api.delete(
    '/games/:id/announcements/:announcementId',
    { config, schema: { params: announcementParams } },
    (request) =>
      act(request, (action) => deleteAnnouncement(action, request.params.announcementId)),
  );
}
