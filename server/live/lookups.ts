/** What the sockets ask of the database, each for many users in one statement. */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Message } from '@core/chat/types';
import type { Badges } from '@core/live/frames';
import { messageJson, unreadMessagesOf } from '../chat/chatSql';
import { unreadNoticesOf } from '../notifications/noticeSql';
import { rowsOf } from '../platform/database/fragments';
import type { Db } from '../platform/database/types';

function idRows(ids: string[]): RawBuilder<unknown> {
  return rowsOf(
    ids.map((id) => ({ id })),
    { id: 'uuid' },
  );
}

export async function findMessages(db: Db, ids: string[]): Promise<Map<string, Message>> {
  const { rows } = await sql<{ message: Message }>`
    select ${messageJson} as message from ${idRows(ids)} asked join messages using (id)`.execute(
    db,
  );
  return new Map(rows.map(({ message }) => [message.id, message]));
}

export async function countBadges(
  db: Db,
  userIds: string[],
): Promise<(Badges & { userId: string })[]> {
  const { rows } = await sql<Badges & { userId: string }>`
    select reader.id as user_id, ${unreadMessagesOf('reader.id')} as messages, ${unreadNoticesOf('reader.id')} as notifications
    from ${idRows(userIds)} reader`.execute(db);
  return rows;
}

/** Those whose badges count something from these users. */
export async function findUnreadFrom(db: Db, userIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from notifications where actor_id = any(${userIds}::uuid[]) and not read
    union
    select theirs.user_id from conversation_members mine
    join conversation_members theirs on theirs.conversation_id = mine.conversation_id and theirs.user_id = mine.other_id
    where mine.user_id = any(${userIds}::uuid[]) and theirs.unread > 0`.execute(db);
  return rows.map(({ userId }) => userId);
}

export async function findEndedSessions(db: Db, sessionIds: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select asked.id from ${idRows(sessionIds)} asked
    where not exists (select from sessions where sessions.id = asked.id)`.execute(db);
  return new Set(rows.map(({ id }) => id));
}
