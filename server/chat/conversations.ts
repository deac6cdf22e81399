import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import type { ConversationInput } from '@core/chat/schemas';
import type { Conversation } from '@core/chat/types';
import { id, instant } from '@core/fields';
import type { Page } from '@core/paging';
import { Refusal } from '@core/refusal';
import { readCursor, toPage } from '../platform/cursors';
import {
  blockedEitherWay,
  isoTime,
  visibleTo,
  visibleToColumn,
} from '../platform/database/fragments';
import type { Db, Tx } from '../platform/database/types';
import { found } from '../platform/http/api';
import { conversationShows, messageJson } from './chatSql';

const NOT_WITH_YOURSELF = {
  en: 'Pick another player to chat with.',
  ko: '나 자신과는 채팅할 수 없어요.',
};
const NOT_THEIR_SUBJECT = {
  en: 'Neither of you is part of this game or listing.',
  ko: '두 사람과 관계없는 게임이나 판매 글이에요.',
};

const position = yup.object({ at: instant().required(), id: id().required() });

const subjectJson = sql`case conversations.subject_type
  when 'game' then (select json_build_object('title', title, 'startAt', ${isoTime('start_at')})
    from games where games.id = conversations.subject_id and not games.hidden
      and ${visibleToColumn('mine.user_id', 'games.host_id')})
  when 'listing' then (select json_build_object('title', title, 'priceKrw', price_krw, 'state', state)
    from listings where listings.id = conversations.subject_id and state <> 'hidden')
  end`;

/** `narrowing` filters, and may order and limit, the viewer's rows of `conversation_members`. */
async function findConversations(
  db: Db,
  viewerId: string,
  narrowing: RawBuilder<unknown>,
): Promise<(Conversation & { activeAt: Date })[]> {
  const { rows } = await sql<Conversation & { activeAt: Date }>`
    select conversations.id, json_build_array(conversations.low_id, conversations.high_id) as participant_ids,
      conversations.subject_type, conversations.subject_id, ${subjectJson} as subject,
      (select mini from cards where cards.user_id = mine.other_id) as other,
      (select ${messageJson} from messages where messages.conversation_id = conversations.id and not hidden
        order by seq desc limit 1) as last_message,
      mine.unread as unread_count, mine.active_at
    from (select * from conversation_members mine
      where mine.user_id = ${viewerId} and ${conversationShows} and ${narrowing}) mine
    join conversations on conversations.id = mine.conversation_id
    order by mine.active_at desc, mine.conversation_id desc`.execute(db);
  return rows;
}

function withoutPosition({
  activeAt: _activeAt,
  ...conversation
}: Conversation & { activeAt: Date }): Conversation {
  return conversation;
}

export async function readConversation(
  db: Db,
  viewerId: string,
  conversationId: string,
): Promise<Conversation> {
  const [row] = await findConversations(
    db,
    viewerId,
    sql`mine.conversation_id = ${conversationId}`,
  );
  return withoutPosition(found(row));
}

export async function listConversations(
  db: Db,
  viewerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Conversation>> {
  const last = readCursor(cursor, position);
  const older = last
    ? sql`(mine.active_at, mine.conversation_id) < (${new Date(last.at)}, ${last.id}::uuid)`
    : sql`mine.active_at is not null`;
  const rows = await findConversations(
    db,
    viewerId,
    sql`${older} order by mine.active_at desc, mine.conversation_id desc limit ${limit + 1}`,
  );
  return toPage(rows, limit, (row) => ({ at: row.activeAt, id: row.id }), withoutPosition);
}

async function requireReachable(tx: Tx, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw Refusal.ofFields({ userId: NOT_WITH_YOURSELF });
  const { rows } = await sql<{ blocked: boolean; visible: boolean }>`
    select ${blockedEitherWay(viewerId, userId)} as blocked, ${visibleTo(viewerId, 'cards.user_id')} as visible
    from cards where user_id = ${userId}`.execute(tx);
  const { blocked, visible } = found(rows[0]);
  if (blocked) throw new Refusal('blocked');
  if (!visible) throw new Refusal('not_found');
}

/** The subject is shown to both as what they are talking about, so it must concern one of them. */
async function requireTheirSubject(
  tx: Tx,
  pair: string[],
  { subjectType, subjectId }: ConversationInput,
): Promise<void> {
  if (subjectType === 'direct') return;
  const { rows } = await sql<{ theirs: boolean }>`${
    subjectType === 'game'
      ? sql`select exists (select from entries where game_id = games.id and user_id = any(${pair}::uuid[])) as theirs
          from games where id = ${subjectId} and not hidden`
      : sql`select seller_id = any(${pair}::uuid[]) as theirs from listings where id = ${subjectId} and state <> 'hidden'`
  }`.execute(tx);
  if (!found(rows[0]).theirs) throw Refusal.ofFields({ subjectId: NOT_THEIR_SUBJECT });
}

/** Finds the one conversation of this pair on this subject, or starts it. */
export async function openConversation(
  tx: Tx,
  now: Date,
  viewerId: string,
  input: ConversationInput,
): Promise<{ id: string; isNew: boolean }> {
  const { userId, subjectType } = input;
  await requireReachable(tx, viewerId, userId);
  const [lowId, highId] = viewerId < userId ? [viewerId, userId] : [userId, viewerId];
  const subjectId = subjectType === 'direct' ? null : input.subjectId;
  const freshId = randomUUID();
  const { id: conversationId } = await tx
    .insertInto('conversations')
    .values({ id: freshId, lowId, highId, subjectType, subjectId })
    .onConflict((conflict) =>
      conflict.constraint('conversations_one_per_subject').doUpdateSet({ subjectType }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const isNew = conversationId === freshId;
  if (isNew) await requireTheirSubject(tx, [lowId, highId], input);

  await sql`
    insert into conversation_members as mine (conversation_id, user_id, other_id, active_at)
    values (${conversationId}, ${viewerId}, ${userId}, ${now}), (${conversationId}, ${userId}, ${viewerId}, null)
    on conflict (conversation_id, user_id) do update set active_at = excluded.active_at
    where mine.active_at is null`.execute(tx);
  return { id: conversationId, isNew };
}
