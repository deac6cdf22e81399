/** Turns the site's events, from whichever server, into frames for the sockets of this one. */
import { CLOSE_CODES } from '@core/live/frames';
import type { SiteEvent } from '../platform/events';
import type { Site } from '../platform/site';
import { Batcher } from './batcher';
import { countBadges, findEndedSessions, findMessages, findUnreadFrom } from './lookups';
import type { Peer, Peers } from './peers';

type MessageEvent = Extract<SiteEvent, { type: 'message' }>;

export interface Relay {
  /** Sends a new socket its badges. */
  welcome(peer: Peer): void;
  /** Drops the sockets of this slot that did not answer the last ping, and pings the rest. */
  heartbeat(slot: number): void;
  stop(): Promise<void>;
}

export function startRelay(site: Site, peers: Peers): Relay {
  /** A socket that cannot be told what it should know is closed, and its client catches up. */
  const batcher = <Item>(
    work: (items: Item[]) => Promise<void>,
    affected: (items: Item[]) => Peer[] = () => [],
  ): Batcher<Item> =>
    new Batcher((items) =>
      work(items).catch((error: unknown) => {
        site.log.error({ err: error }, 'live update failed');
        peers.close(affected(items), CLOSE_CODES.outOfStep);
      }),
    );

  const badges = batcher<string>(
    async (userIds) => {
      for (const { userId, ...data } of await countBadges(site.db, [...new Set(userIds)]))
        peers.send(peers.ofUsers([userId]), { type: 'badge.count', data });
    },
    (userIds) => peers.ofUsers(userIds),
  );
  const recount = (userIds: string[]): void => {
    for (const { userId } of peers.ofUsers(userIds)) badges.add(userId);
  };

  const messages = batcher<MessageEvent>(
    async (events) => {
      const stored = await findMessages(
        site.db,
        events.map(({ messageId }) => messageId),
      );
      for (const { messageId, userIds } of events) {
        const data = stored.get(messageId);
        if (!data) continue;
        peers.send(peers.ofUsers(userIds), { type: 'message.new', data });
        recount(userIds.filter((userId) => userId !== data.senderId));
      }
    },
    (events) => peers.ofUsers(events.flatMap(({ userIds }) => userIds)),
  );

  // What a hidden or deleted user sent stops counting for everyone else.
  const changedAccounts = batcher<string[]>(async (userIds) =>
    recount(await findUnreadFrom(site.db, userIds.flat())),
  );

  // No event tells of a sign-in that expires, or of one that ended during the handshake.
  const signIns = batcher<Peer>(async (checked) => {
    const ended = await findEndedSessions(
      site.db,
      checked.map(({ sessionId }) => sessionId),
    );
    peers.close(
      checked.filter(({ sessionId }) => ended.has(sessionId)),
      CLOSE_CODES.signedOut,
    );
  });

  const onEvent = (event: SiteEvent): void => {
    const concerned = peers.ofUsers(event.userIds);
    switch (event.type) {
      case 'game': {
        const { gameId, status, joinedCount } = event;
        return peers.send(new Set([...concerned, ...peers.watching(gameId)]), {
          type: 'game.updated',
          data: { gameId, status, joinedCount },
        });
      }
      case 'badge':
        return recount(event.userIds);
      case 'message':
        return concerned.length > 0 ? messages.add(event) : undefined;
      case 'account':
        peers.send(concerned, { type: 'account.updated', data: {} });
        return changedAccounts.add(event.userIds);
      case 'signOut': {
        const ended = concerned.filter(
          ({ sessionId }) => sessionId === (event.sessionId ?? sessionId),
        );
        peers.close(ended, CLOSE_CODES.signedOut);
        return event.sessionId ? undefined : changedAccounts.add(event.userIds);
      }
    }
  };
  const onGap = (): void => peers.close(peers.all, CLOSE_CODES.outOfStep);
  site.events.on('event', onEvent).on('gap', onGap);

  return {
    welcome(peer) {
      signIns.add(peer);
      badges.add(peer.userId);
    },
    heartbeat(slot) {
      for (const peer of peers.all) {
        if (peer.slot !== slot) continue;
        if (!peer.answeredPing) {
          peers.drop(peer);
          continue;
        }
        peer.answeredPing = false;
        peer.socket.ping();
        signIns.add(peer);
      }
    },
    async stop() {
      site.events.off('event', onEvent).off('gap', onGap);
      for (const queue of [messages, changedAccounts, signIns, badges]) await queue.finished();
    },
  };
}
