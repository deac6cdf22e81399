import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Message } from '@core/chat/types';
import { isoTime, visibleToColumn } from '../platform/database/fragments';

/** The API's Message, for the alias `messages`. */
export const messageJson = sql<Message>`json_strip_nulls(json_build_object(
  'id', messages.id, 'conversationId', messages.conversation_id, 'senderId', messages.sender_id,
  'body', messages.body, 'clientId', messages.client_id, 'seq', messages.seq,
  'createdAt', ${isoTime('messages.created_at')}))`;

/** Whether the conversation of the alias `mine`, a row of `conversation_members`, shows to that member. */
export const conversationShows = visibleToColumn('mine.user_id', 'mine.other_id');

export function unreadMessagesOf(userColumn: string): RawBuilder<number> {
  return sql<number>`(select coalesce(sum(mine.unread), 0)::int from conversation_members mine
    where mine.user_id = ${sql.ref(userColumn)} and mine.unread > 0 and ${conversationShows})`;
}
