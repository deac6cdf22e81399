/** The WebSocket. It holds no state that another server needs: all news arrives as site events. */
import websocket from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import * as yup from 'yup';
import { choice, exactText } from '@core/fields';
import { LANGUAGES } from '@core/language';
import type { Language } from '@core/language';
import { CLOSE_CODES } from '@core/live/frames';
import { Refusal } from '@core/refusal';
import { SECOND } from '@core/time';
import type { Area } from '../platform/area';
import { findViewer } from '../platform/http/access';
import { languageOf } from '../platform/http/api';
import type { Site } from '../platform/site';
import { answer } from './answer';
import { Batcher } from './batcher';
import { openMailroom } from './mailroom';
import { Peers } from './peers';
import type { Peer } from './peers';
import { startRelay } from './relay';

export const MAX_FRAME_BYTES = 128 * 1024;
export const HEARTBEAT = 30 * SECOND;
/** Pinging thousands of sockets at once would hold up their messages. */
const HEARTBEAT_SLOTS = 100;
/** A client that ignores the closing handshake holds up a shutdown for this long. */
const CLOSE_PATIENCE = 2 * SECOND;
const SOCKET_OPTIONS = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_PATIENCE };

/** A browser can set no header on a socket, so both of these travel in its URL. */
const socketQuery = yup.object({ token: exactText(), lang: choice(LANGUAGES) });

async function admit(site: Site, request: FastifyRequest): Promise<void> {
  const { token } = request.query as { token?: unknown };
  const claims = typeof token === 'string' ? site.accessTokens.read(token) : null;
  request.signedIn = (claims && (await findViewer(site.db, claims))) ?? null;
  if (!request.signedIn) throw new Refusal('unauthenticated');
}

export const live: Area = {
  async routes(api, site) {
    const peers = new Peers();
    const relay = startRelay(site, peers);
    const hub = { site, peers, post: openMailroom(site) };
    const inboxes = new Set<Batcher<string>>();
    let beats = 0;
    const beat = (): void => relay.heartbeat(beats++ % HEARTBEAT_SLOTS);
    const heartbeat = setInterval(beat, HEARTBEAT / HEARTBEAT_SLOTS).unref();

    const accept = (socket: WebSocket, request: FastifyRequest, language: Language): void => {
      const { id: userId, sessionId } = request.viewer;
      const slot = Math.floor(Math.random() * HEARTBEAT_SLOTS);
      const peer: Peer = {
        socket,
        userId,
        sessionId,
        language,
        slot,
        gameId: null,
        answeredPing: true,
      };
      // One frame at a time keeps a sender's order, and pausing keeps a flood in the sender's buffers.
      const inbox = new Batcher<string>(async (frames) => {
        inboxes.add(inbox);
        socket.pause();
        for (const frame of frames) await answer(hub, peer, frame);
        socket.resume();
        inboxes.delete(inbox);
      });
      socket.on('message', (frame: Buffer) => inbox.add(frame.toString()));
      socket.on('pong', () => (peer.answeredPing = true));
      peers.add(peer);
      relay.welcome(peer);
    };

    await api.register(websocket, {
      options: SOCKET_OPTIONS,
      // A broken or oversized frame is the client's fault, and the library is already closing.
      errorHandler: (error) => site.log.debug({ err: error }, 'socket failed'),
      async preClose() {
        clearInterval(heartbeat);
        api.websocketServer.close();
        peers.close(peers.all, CLOSE_CODES.shuttingDown);
        await Promise.all([...inboxes].map((inbox) => inbox.finished()));
        await relay.stop();
      },
    });

    api.get(
      '/ws',
      {
        websocket: true,
        config: { access: 'open' },
        schema: { querystring: socketQuery },
        onRequest: (request) => admit(site, request),
      },
      (socket, request) => accept(socket, request, request.query.lang ?? languageOf(request)),
    );

    // The library would accept a socket on any route, and then log its URL.
    api.addHook('onRequest', async (request) => {
      if (request.ws && request.routeOptions.url !== '/ws') throw new Refusal('not_found');
    });
  },
};
