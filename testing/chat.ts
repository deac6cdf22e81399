import type { Message } from '@core/chat/types';
import { listMessages } from '@server/chat/messages';
import { sendMessage } from '@server/chat/send';
import type { TestAccount, TestSite } from './testSite';

/** A direct chat, unless `subject` says otherwise. Returns its id. */
export async function newChat(
  server: TestSite,
  opener: TestAccount,
  other: TestAccount,
  subject: Record<string, unknown> = { subjectType: 'direct' },
): Promise<string> {
  return (await server.must(opener, 'POST /conversations', { userId: other.id, ...subject })).id;
}

/** Stores a message as the socket would, without opening one. */
export function say(
  { site }: TestSite,
  sender: TestAccount,
  conversationId: string,
  body: string,
): Promise<Message> {
  return site.transact(async (tx) => {
    await sendMessage(tx, site.now(), sender.id, { conversationId, body });
    return (await listMessages(tx, sender.id, conversationId, { limit: 1 })).items[0] as Message;
  });
}
