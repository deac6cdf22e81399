import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import type { Message } from '@core/chat/types';
import { Outbox, SEND_PATIENCE, hasFailed } from '../outbox';
import type { OutboxState } from '../outbox';
import { inOrder } from '../thread';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start() {
  const store = createStore<OutboxState>(() => ({ unsent: [] }));
  const sentIds: unknown[] = [];
  const outbox = new Outbox(store, ({ data }) => sentIds.push('clientId' in data && data.clientId));
  const send = (clientId: string) => outbox.send({ clientId, conversationId: 'c', body: 'hi' });
  return { outbox, send, sentIds, unsent: () => store.getState().unsent };
}

it('fails a message that is not confirmed in time, and retries it under the same id', () => {
  const { outbox, send, sentIds, unsent } = start();
  send('a');
  expect(unsent().map(hasFailed)).toEqual([false]);
  vi.advanceTimersByTime(SEND_PATIENCE);
  expect(unsent().map(hasFailed)).toEqual([true]);
  outbox.send(unsent()[0]!);
  expect(unsent().map(hasFailed)).toEqual([false]);
  expect(sentIds).toEqual(['a', 'a']);
  outbox.confirm([{ clientId: 'a' }]);
  expect(unsent()).toEqual([]);
});

it('sends again after a reconnect what was on its way, and never what had failed', () => {
  const { outbox, send, sentIds, unsent } = start();
  for (const clientId of ['refused', 'first', 'second']) send(clientId);
  outbox.fail({ clientId: 'refused', message: 'No.' });
  sentIds.length = 0;
  outbox.resume();
  expect(sentIds).toEqual(['first', 'second']);
  expect(unsent().map(({ refusal }) => refusal)).toEqual(['No.', undefined, undefined]);
});

it('shows history, missed and live messages once and in order, however they overlap', () => {
  const all = Array.from({ length: 30 }, (_none, index) => ({ seq: index + 1 }) as Message);
  fc.assert(
    fc.property(fc.nat(30), fc.shuffledSubarray(all), (known, heard) => {
      expect(inOrder(all.slice(0, known).reverse(), all.slice(known), heard)).toEqual(all);
    }),
    { seed: 3 },
  );
});

it('drops a live message that the history, read again, no longer holds', () => {
  const [first, hidden, third] = [1, 2, 3].map((seq) => ({ seq }) as Message);
  expect(inOrder([third!, first!], [hidden!, third!])).toEqual([first, third]);
});
