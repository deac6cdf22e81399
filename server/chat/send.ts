import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { MessageInput } from '@core/chat/schemas';
import type { Message } from '@core/chat/types';
import { Refusal } from '@core/refusal';
import { blockedEitherWay } from '../platform/database/fragments';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { found } from '../platform/http/api';
import { conversationShows, messageJson } from './chatSql';

/** Checks the sender, and locks the conversation so that its messages commit in the order of their `seq`. */
async function lockForSending(tx: Tx, senderId: string, conversationId: string): Promise<string> {
  const { rows } = await sql<{
    otherId: string;
    suspended: boolean;
    blocked: boolean;
    shows: boolean;
  }>`
    select mine.other_id, sender.status <> 'active' as suspended, ${conversationShows} as shows,
      ${blockedEitherWay(sql`mine.user_id`, sql`mine.other_id`)} as blocked
    from conversation_members mine
    join conversations on conversations.id = mine.conversation_id
    join users sender on sender.id = mine.user_id
    where mine.conversation_id = ${conversationId} and mine.user_id = ${senderId}
    for no key update of conversations`.execute(tx);
  const { otherId, suspended, blocked, shows } = found(rows[0]);
  if (suspended) throw new Refusal('suspended');
  if (blocked) throw new Refusal('blocked');
  if (!shows) throw new Refusal('not_found');
  return otherId;
}

/** Stores a message and announces it. If its `clientId` was stored before, returns that message instead. */
export async function sendMessage(
  tx: Tx,
  now: Date,
  senderId: string,
  { conversationId, body, clientId = null }: MessageInput,
): Promise<Message | undefined> {
  const otherId = await lockForSending(tx, senderId, conversationId);
  const messageId = randomUUID();
  const { rows } = await sql<{ earlier: Message }>`
    with earlier as (
      select ${messageJson} as earlier from messages
      where conversation_id = ${conversationId} and sender_id = ${senderId} and client_id = ${clientId}
    ), counted as (
      update conversations set last_seq = last_seq + 1
      where id = ${conversationId} and not exists (select from earlier)
      returning id, last_seq
    ), stored as (
      insert into messages (id, conversation_id, seq, sender_id, body, client_id, created_at)
      select ${messageId}, id, last_seq, ${senderId}, ${body}, ${clientId}, ${now} from counted
    ), raised as (
      update conversation_members set active_at = ${now}, unread = unread + (user_id <> ${senderId})::int
      where conversation_id = ${conversationId} and not exists (select from earlier)
    )
    select earlier from earlier`.execute(tx);
  if (!rows[0]) await publish(tx, { type: 'message', userIds: [senderId, otherId], messageId });
  return rows[0]?.earlier;
}
