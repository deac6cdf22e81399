import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { CardInput } from '@core/card/schemas';
import type { CardBack, Player } from '@core/card/types';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { currentMe, keepMe, useMe } from './session';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

/** Waits while `id` is undefined. My own card is kept for offline. */
export function usePlayer(id: string | undefined): UseQueryResult<Player> {
  const isMine = useMe()?.id === id;
  return useQuery({
    queryKey: ['player', id],
    queryFn: ({ signal }) => api.get<Player>(`/players/${id}`, undefined, signal),
    enabled: id !== undefined,
    meta: isMine ? keptOffline : undefined,
  });
}

export function useCardBack(id: string): UseQueryResult<CardBack> {
  return useQuery({
    queryKey: ['player', id, 'back'],
    queryFn: ({ signal }) => api.get<CardBack>(`/players/${id}/card-back`, undefined, signal),
  });
}

/** Undefined until the server has answered, and while `nickname` is. */
export function useIsNicknameFree(nickname: string | undefined): boolean | undefined {
  return useQuery({
    queryKey: ['nickname', nickname],
    queryFn: ({ signal }) =>
      api.get<{ available: boolean }>('/me/nickname-check', { nickname }, signal),
    enabled: nickname !== undefined,
    gcTime: 0,
  }).data?.available;
}

export function useSaveCard(): Write<CardInput, Player> {
  return useWrite((input: CardInput) => api.put<Player>('/me/card', input), {
    async onSuccess(player) {
      const me = currentMe();
      if (me) await keepMe({ ...me, nickname: player.nickname, card: player.card });
      queryClient.setQueryData(['player', player.id], player);
      // The card is in rosters, posts, listings and chats, and its level decides which games match.
      void queryClient.invalidateQueries();
    },
  });
}
