import type { Message } from '@core/chat/types';

/**
 * Oldest first, each once. What came later only extends the history, so a message that a moderator
 * has hidden since is gone once the history has been read again.
 */
export function inOrder(history: Message[], ...later: Message[][]): Message[] {
  const newestSeq = history[0]?.seq ?? 0;
  const extension = later.flat().filter(({ seq }) => seq > newestSeq);
  const bySeq = new Map([...history, ...extension].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}
