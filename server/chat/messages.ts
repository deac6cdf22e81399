/** Reading a conversation, and keeping its unread counts equal to its unread messages. */
import { sql } from 'kysely';
import * as yup from 'yup';
import type { MessagesQuery } from '@core/chat/schemas';
import type { Message } from '@core/chat/types';
import { wholeNumber } from '@core/fields';
import type { Page } from '@core/paging';
import { Refusal } from '@core/refusal';
import { readCursor, toPage } from '../platform/cursors';
import type { Db, Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { found } from '../platform/http/api';
import { conversationShows, messageJson } from './chatSql';

const LAST_SEQ = 2 ** 31 - 1;
const NOT_IN_CONVERSATION = {
  en: 'This conversation has no such message.',
  ko: '이 대화에 없는 메시지예요.',
};

/** A cursor keeps its direction, so the next page needs no `after`. */
const position = yup.object({
  below: wholeNumber(0, LAST_SEQ),
  above: wholeNumber(0, LAST_SEQ),
});

/** Refuses anyone but a member. Returns the place of the message that `field` names, if it names one. */
async function placeOf(
  db: Db,
  viewerId: string,
  conversationId: string,
  [field, messageId]: [string, string | undefined],
): Promise<number | undefined> {
  const { rows } = await sql<{ seq: number | null }>`
    select (select seq from messages where id = ${messageId ?? null} and conversation_id = mine.conversation_id) as seq
    from conversation_members mine
    where mine.conversation_id = ${conversationId} and mine.user_id = ${viewerId} and ${conversationShows}`.execute(
    db,
  );
  const { seq } = found(rows[0]);
  if (messageId && seq === null) throw Refusal.ofFields({ [field]: NOT_IN_CONVERSATION });
  return seq ?? undefined;
}

export async function listMessages(
  db: Db,
  viewerId: string,
  conversationId: string,
  { after, cursor, limit }: MessagesQuery,
): Promise<Page<Message>> {
  const afterSeq = await placeOf(db, viewerId, conversationId, ['after', after]);
  const { above, below = LAST_SEQ } = readCursor(cursor, position) ?? { above: afterSeq };
  const range =
    above === undefined ? sql`seq < ${below} order by seq desc` : sql`seq > ${above} order by seq`;
  const { rows } = await sql<{ message: Message }>`
    select ${messageJson} as message from messages
    where conversation_id = ${conversationId} and not hidden and ${range} limit ${limit + 1}`.execute(
    db,
  );
  return toPage(
    rows,
    limit,
    ({ message }) => (above === undefined ? { below: message.seq } : { above: message.seq }),
    ({ message }) => message,
  );
}

/** Waits for a send under way, so that the statements after it count that message too. */
async function lockConversation(tx: Tx, conversationId: string): Promise<number> {
  const conversation = await tx
    .selectFrom('conversations')
    .select('lastSeq')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(conversation).lastSeq;
}

async function recountUnread(tx: Tx, conversationId: string, userId: string): Promise<void> {
  await sql`
    update conversation_members mine set unread = (
      select count(*) from messages
      where conversation_id = mine.conversation_id and seq > mine.read_seq and sender_id <> mine.user_id and not hidden)
    where conversation_id = ${conversationId} and user_id = ${userId}`.execute(tx);
  await publish(tx, { type: 'badge', userIds: [userId] });
}

export async function markMessagesRead(
  tx: Tx,
  viewerId: string,
  conversationId: string,
  upTo: string | undefined,
): Promise<void> {
  const seen = await placeOf(tx, viewerId, conversationId, ['upTo', upTo]);
  const lastSeq = await lockConversation(tx, conversationId);
  await sql`
    update conversation_members set read_seq = greatest(read_seq, ${seen ?? lastSeq})
    where conversation_id = ${conversationId} and user_id = ${viewerId}`.execute(tx);
  await recountUnread(tx, conversationId, viewerId);
}

/** A hidden message is gone for both participants, and no longer counts as unread. */
export async function setMessageHidden(tx: Tx, messageId: string, hidden: boolean): Promise<void> {
  const message = await tx
    .selectFrom('messages')
    .innerJoin('conversationMembers as sender', (join) =>
      join
        .onRef('sender.conversationId', '=', 'messages.conversationId')
        .onRef('sender.userId', '=', 'messages.senderId'),
    )
    .select(['messages.conversationId', 'sender.otherId'])
    .where('messages.id', '=', messageId)
    .executeTakeFirst();
  if (!message) return;
  await lockConversation(tx, message.conversationId);
  await tx.updateTable('messages').set({ hidden }).where('id', '=', messageId).execute();
  await recountUnread(tx, message.conversationId, message.otherId);
}
