/** One conversation's messages: its pages, what was missed during a drop, what arrives live, and what is unsent. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Message } from '@core/chat/types';
import { MAX_PAGE_SIZE } from '@core/paging';
import type { Page } from '@core/paging';
import { SECOND } from '@core/time';
import { accountStore } from '@/storage/stores';
import { keptOffline, queryClient } from './cache';
import { conversationPath } from './chat';
import { api } from './client';
import { Outbox } from './outbox';
import type { OutboxState, Unsent } from './outbox';
import { itemsOf, usePaged } from './paged';
import type { PagedQuery, Pages } from './paged';
import { onSocket, sendFrame } from './socket';
import { inOrder } from './thread';

const PAGE_SIZE = 40;
const CATCH_UP_RETRY = 5 * SECOND;

const useOutbox = accountStore<OutboxState>('outbox', { unsent: [] });
export const outbox = new Outbox(useOutbox, sendFrame);

onSocket('open', () => outbox.resume());
onSocket('message.new', (message) => outbox.confirm([message]));
onSocket('error', (error) => outbox.fail(error));

/** Everything after one message, or all of a conversation that was empty. */
async function fetchMissed(id: string, after: string | undefined): Promise<Message[]> {
  const missed: Message[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { after, cursor, limit: MAX_PAGE_SIZE };
    const page = await api.get<Page<Message>>(`${conversationPath(id)}/messages`, params);
    missed.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return missed;
}

/** Leaves one page in the cache, with all that came since: the next visit, even offline, starts from it. */
function keepNewestPage(id: string, messages: Message[]): void {
  queryClient.setQueryData<Pages<Message>>(['messages', id], (data) => {
    const [page] = data?.pages ?? [];
    if (!page) return data;
    const from = page.items.at(-1)?.seq ?? 0;
    const items = messages.filter(({ seq }) => seq >= from).reverse();
    return { pages: [{ ...page, items }], pageParams: [null] };
  });
}

export interface Thread {
  /** Its next page is the older one. */
  history: PagedQuery<Message>;
  /** Oldest first, each once. */
  messages: Message[];
  unsent: Unsent[];
}

export function useThread(id: string): Thread {
  const history = usePaged<Message>({
    queryKey: ['messages', id],
    path: `${conversationPath(id)}/messages`,
    params: { limit: PAGE_SIZE },
    staleTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    meta: keptOffline,
  });

  const [heard, setHeard] = useState<Message[]>([]);
  const [openedAt, setOpenedAt] = useState(0);
  useEffect(() => {
    const hear = (message: Message): void => {
      if (message.conversationId === id) setHeard((before) => [...before, message]);
    };
    const stops = [onSocket('message.new', hear), onSocket('open', () => setOpenedAt(Date.now()))];
    return () => stops.forEach((stop) => stop());
  }, [id]);

  // Asked from the end of the history, never from a live message: one may have come after the gap.
  const newestId = history.data?.pages[0]?.items[0]?.id;
  const { data: missed } = useQuery({
    queryKey: ['missed-messages', id, newestId, openedAt],
    queryFn: () => fetchMissed(id, newestId),
    enabled: openedAt > 0 && history.data !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && CATCH_UP_RETRY,
  });

  const messages = useMemo(
    () => inOrder(itemsOf(history.data), missed ?? [], heard),
    [history.data, missed, heard],
  );
  useEffect(() => outbox.confirm(messages), [messages]);
  const leave = useEffectEvent(() => keepNewestPage(id, messages));
  useEffect(() => () => leave(), []);

  const all = useOutbox((state) => state.unsent);
  const unsent = useMemo(() => {
    const stored = new Set(messages.map(({ clientId }) => clientId));
    return all.filter(
      ({ conversationId, clientId }) => conversationId === id && !stored.has(clientId),
    );
  }, [all, messages, id]);
  return { history, messages, unsent };
}

/** A failure needs no word: the count stays, and the next message or visit tries again. */
export function markMessagesRead(id: string, upTo: string): void {
  api.post(`${conversationPath(id)}/read`, { upTo }).catch(() => {});
}
