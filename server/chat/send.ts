/** Stores messages, from any number of senders and conversations, in a fixed number of statements. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { MessageInput } from '@core/chat/schemas';
import type { Message } from '@core/chat/types';
import { Refusal } from '@core/refusal';
import type { RefusalCode } from '@core/refusal';
import { blockedEitherWay, rowsOf } from '../platform/database/fragments';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { conversationShows, messageJson } from './chatSql';

export interface Draft extends MessageInput {
  senderId: string;
}

/** Undefined for a new message. A draft whose `clientId` was stored before gets that message back. */
export type SendOutcome = Refusal | Message | undefined;

interface Sender {
  place: number;
  otherId: string;
  lastSeq: number;
  refusal: RefusalCode | null;
}

type Numbered = Draft & { id: string; seq: number; otherId: string };

/** Checks each sender, and locks the conversations so that their messages commit in the order of `seq`. */
async function lockForSending(tx: Tx, drafts: Draft[]): Promise<Map<number, Sender>> {
  const asked = rowsOf(drafts, { conversationId: 'uuid', senderId: 'uuid' });
  const { rows } = await sql<Sender>`
    select asked.place, mine.other_id, conversations.last_seq,
      case when sender.status <> 'active' then 'suspended'
        when sender.hidden then 'forbidden'
        when ${blockedEitherWay(sql`mine.user_id`, sql`mine.other_id`)} then 'blocked'
        when not ${conversationShows} then 'not_found' end as refusal
    from ${asked} asked
    join conversation_members mine on mine.conversation_id = asked.conversation_id and mine.user_id = asked.sender_id
    join conversations on conversations.id = mine.conversation_id
    join users sender on sender.id = mine.user_id
    order by conversations.id for no key update of conversations`.execute(tx);
  return new Map(rows.map((sender) => [sender.place, sender]));
}

/** Returns the ids of those that were not repeats. */
async function store(tx: Tx, now: Date, messages: Numbered[]): Promise<Set<string>> {
  const fresh = rowsOf(messages, {
    id: 'uuid',
    conversationId: 'uuid',
    seq: 'int',
    senderId: 'uuid',
    body: 'text',
    clientId: 'text',
  });
  const { rows } = await sql<{ id: string }>`
    with stored as (
      insert into messages (id, conversation_id, seq, sender_id, body, client_id, created_at)
      select id, conversation_id, seq, sender_id, body, client_id, ${now} from ${fresh} fresh
      on conflict (conversation_id, sender_id, client_id) do nothing
      returning id, conversation_id, seq, sender_id
    ), added as (
      select conversation_id, max(seq) as last_seq, array_agg(sender_id) as senders from stored group by conversation_id
    ), counted as (
      update conversations set last_seq = added.last_seq from added where conversations.id = added.conversation_id
    ), raised as (
      update conversation_members mine
      set active_at = ${now}, unread = unread + cardinality(array_remove(added.senders, mine.user_id))
      from added where mine.conversation_id = added.conversation_id
    )
    select id from stored`.execute(tx);
  return new Set(rows.map(({ id }) => id));
}

async function findEarlier(tx: Tx, repeats: Numbered[]): Promise<Map<string, Message>> {
  if (repeats.length === 0) return new Map();
  const asked = rowsOf(repeats, {
    id: 'uuid',
    conversationId: 'uuid',
    senderId: 'uuid',
    clientId: 'text',
  });
  const { rows } = await sql<{ id: string; message: Message }>`
    select asked.id, ${messageJson} as message
    from ${asked} asked join messages using (conversation_id, sender_id, client_id)`.execute(tx);
  return new Map(rows.map(({ id, message }) => [id, message]));
}

/** Stores and announces the drafts that may be sent. Returns one outcome for each draft. */
export async function sendMessages(tx: Tx, now: Date, drafts: Draft[]): Promise<SendOutcome[]> {
  const senders = await lockForSending(tx, drafts);
  const lastSeqs = new Map<string, number>();
  const judged = drafts.map((draft, place): Numbered | Refusal => {
    const sender = senders.get(place);
    if (!sender || sender.refusal) return new Refusal(sender?.refusal ?? 'not_found');
    const seq = (lastSeqs.get(draft.conversationId) ?? sender.lastSeq) + 1;
    lastSeqs.set(draft.conversationId, seq);
    return { ...draft, id: randomUUID(), seq, otherId: sender.otherId };
  });
  const allowed = judged.filter((draft): draft is Numbered => !(draft instanceof Refusal));

  const storedIds = await store(tx, now, allowed);
  await publish(
    tx,
    ...allowed
      .filter(({ id }) => storedIds.has(id))
      .map(({ id, senderId, otherId }) => ({
        type: 'message' as const,
        userIds: [senderId, otherId],
        messageId: id,
      })),
  );
  const earlier = await findEarlier(
    tx,
    allowed.filter(({ id }) => !storedIds.has(id)),
  );
  return judged.map((draft) => (draft instanceof Refusal ? draft : earlier.get(draft.id)));
}

/** One message, whose refusal is thrown. */
export async function sendMessage(
  tx: Tx,
  now: Date,
  senderId: string,
  input: MessageInput,
): Promise<void> {
  const [outcome] = await sendMessages(tx, now, [{ ...input, senderId }]);
  if (outcome instanceof Refusal) throw outcome;
}
