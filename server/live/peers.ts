/** This server's open sockets, by user and by the game that each one watches. */
import type { WebSocket } from 'ws';
import type { Language } from '@core/language';
import { CLOSE_CODES } from '@core/live/frames';
import type { DownFrame } from '@core/live/frames';
import type { Claims } from '../platform/accessTokens';

export const SOCKETS_PER_USER = 10;
/** What may wait for a reader, beyond the system's own buffers, before it is dropped. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Peer extends Claims {
  socket: WebSocket;
  language: Language;
  gameId: string | null;
  /** Its turn within each heartbeat. */
  slot: number;
  answeredPing: boolean;
}

class Groups {
  private readonly members = new Map<string, Set<Peer>>();

  add(key: string, peer: Peer): void {
    this.members.set(key, (this.members.get(key) ?? new Set<Peer>()).add(peer));
  }

  remove(key: string, peer: Peer): void {
    const group = this.members.get(key);
    if (group?.delete(peer) && group.size === 0) this.members.delete(key);
  }

  /** Oldest first. */
  of(key: string): Peer[] {
    return [...(this.members.get(key) ?? [])];
  }
}

export class Peers {
  readonly all = new Set<Peer>();
  private readonly byUser = new Groups();
  private readonly byGame = new Groups();

  /** The oldest socket gives way, since a phone that changes networks leaves dead ones behind. */
  add(peer: Peer): void {
    this.all.add(peer);
    this.byUser.add(peer.userId, peer);
    peer.socket.once('close', () => this.remove(peer));
    this.close(this.byUser.of(peer.userId).slice(0, -SOCKETS_PER_USER), CLOSE_CODES.replaced);
  }

  watch(peer: Peer, gameId: string | null): void {
    if (peer.gameId) this.byGame.remove(peer.gameId, peer);
    peer.gameId = gameId;
    if (gameId) this.byGame.add(gameId, peer);
  }

  ofUsers(userIds: string[]): Peer[] {
    return userIds.flatMap((userId) => this.byUser.of(userId));
  }

  watching(gameId: string): Peer[] {
    return this.byGame.of(gameId);
  }

  send(peers: Iterable<Peer>, frame: DownFrame): void {
    const text = JSON.stringify(frame);
    for (const peer of peers) {
      if (peer.socket.bufferedAmount > MAX_UNSENT_BYTES) this.drop(peer);
      else peer.socket.send(text);
    }
  }

  /** From this moment they get no event, and their frames are ignored. */
  close(peers: Iterable<Peer>, code: number): void {
    for (const peer of peers) {
      this.remove(peer);
      peer.socket.close(code);
    }
  }

  /** For a socket that would not answer a closing handshake. */
  drop(peer: Peer): void {
    this.remove(peer);
    peer.socket.terminate();
  }

  private remove(peer: Peer): void {
    this.all.delete(peer);
    this.byUser.remove(peer.userId, peer);
    this.watch(peer, null);
  }
}
