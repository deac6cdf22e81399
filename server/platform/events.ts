/** Tells every server of a site what changed. An event is sent with its transaction, or not at all. */
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type { GameStatus } from '@core/games/types';
import type { Engine, Tx } from './database/types';

const CHANNEL = 'courtmate';
/** A NOTIFY payload stops at 8,000 bytes, and an id takes 39. */
const IDS_PER_EVENT = 150;

export type SiteEvent =
  /** `userIds` are the host and entrants; watchers are known to each server. */
  | { type: 'game'; userIds: string[]; gameId: string; status: GameStatus; joinedCount: number }
  | { type: 'badge'; userIds: string[] }
  | { type: 'message'; userIds: string[]; messageId: string }
  /** The account's status or role changed. */
  | { type: 'account'; userIds: string[] }
  /** With no `sessionId`, all of these users' sign-ins ended. */
  | { type: 'signOut'; userIds: string[]; sessionId?: string };

/** `gap` follows a break in listening, during which events may have been missed. */
export type SiteEvents = EventEmitter<{ event: [SiteEvent]; gap: [] }>;

export async function publish(tx: Tx, ...events: SiteEvent[]): Promise<void> {
  const payloads: string[] = [];
  for (const event of events) {
    for (let start = 0; start < event.userIds.length; start += IDS_PER_EVENT) {
      const userIds = event.userIds.slice(start, start + IDS_PER_EVENT);
      payloads.push(JSON.stringify({ ...event, userIds }));
    }
  }
  if (payloads.length > 0)
    await sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(tx);
}

export async function subscribe(engine: Engine): Promise<SiteEvents> {
  const events: SiteEvents = new EventEmitter();
  await engine.listen(
    CHANNEL,
    (payload) => events.emit('event', JSON.parse(payload) as SiteEvent),
    () => events.emit('gap'),
  );
  return events;
}
