/** Messages that this server's sockets send at the same moment share one transaction. */
import type { Message } from '@core/chat/types';
import { Refusal } from '@core/refusal';
import { sendMessages } from '../chat/send';
import type { Draft, SendOutcome } from '../chat/send';
import { spendRateOfEach } from '../platform/rateLimits';
import type { Site } from '../platform/site';
import { Batcher } from './batcher';

/** Resolves as `sendMessages` does for one draft, and rejects with its refusal. */
export type PostMessage = (draft: Draft) => Promise<Message | undefined>;

interface Letter extends Draft {
  resolve(earlier: Message | undefined): void;
  reject(error: unknown): void;
}

function settle(letter: Letter, outcome: SendOutcome): void {
  if (outcome instanceof Refusal) letter.reject(outcome);
  else letter.resolve(outcome);
}

async function deliver(site: Site, letters: Letter[]): Promise<void> {
  const overLimit = await spendRateOfEach(
    site,
    'messages',
    letters.map(({ senderId }) => senderId),
  );
  const allowed: Letter[] = [];
  for (const letter of letters) {
    const refusal = overLimit.get(letter.senderId);
    if (refusal) letter.reject(refusal);
    else allowed.push(letter);
  }
  if (allowed.length === 0) return;
  const outcomes = await site.transact((tx) => sendMessages(tx, site.now(), allowed));
  allowed.forEach((letter, place) => settle(letter, outcomes[place]));
}

export function openMailroom(site: Site): PostMessage {
  const letters = new Batcher<Letter>((batch) =>
    deliver(site, batch).catch((error: unknown) => batch.forEach((letter) => letter.reject(error))),
  );
  return (draft) => new Promise((resolve, reject) => letters.add({ ...draft, resolve, reject }));
}
