import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import type { ConversationInput } from '@core/chat/schemas';
import type { Conversation } from '@core/chat/types';
import { requireCard } from '@/navigation/gate';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

/** Ids come from links too, so they are escaped. */
export const conversationPath = (id: string): string => `/conversations/${encodeURIComponent(id)}`;
export const conversationPage = (id: string): string => `/conversation/${id}`;

export function conversationQuery(
  id: string,
): UseQueryOptions<Conversation, Error, Conversation, string[]> {
  return queryOptions({
    queryKey: ['conversation', id],
    queryFn: () => api.get<Conversation>(conversationPath(id)),
    meta: keptOffline,
  });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery(conversationQuery(id));
}

export function useConversations(): PagedQuery<Conversation> {
  return usePaged({ queryKey: ['conversations'], path: '/conversations', meta: keptOffline });
}

/** The screen draws its header at once, while the messages load. */
export function openConversation(conversation: Conversation): void {
  queryClient.setQueryData(['conversation', conversation.id], conversation);
  router.push(conversationPage(conversation.id));
}

/** Opens the chat with a player about a game, a listing or nothing in particular. A guest signs in first. */
export function useOpenChat(): Write<ConversationInput, Conversation> {
  const path = usePathname();
  const { run, isPending } = useWrite(
    (input: ConversationInput) => api.post<Conversation>('/conversations', input),
    {
      onSuccess(conversation) {
        void queryClient.invalidateQueries({ queryKey: ['conversations'] });
        openConversation(conversation);
      },
    },
  );
  return {
    isPending,
    run(input, outcomes) {
      if (!isPending && requireCard(path)) run(input, outcomes);
    },
  };
}
