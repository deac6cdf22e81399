import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { RatingInput } from '@core/ratings/schemas';
import type { RatingDue, RatingSheet } from '@core/ratings/types';
import { queryClient } from './cache';
import { api } from './client';
import { useMe } from './session';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

const sheetKey = (gameId: string): string[] => ['ratings', gameId];
/** Among the game lists, so that a finish refreshes it with them. */
const DUE_KEY = ['games', 'ratings-due'];

export function useRatingSheet(gameId: string): UseQueryResult<RatingSheet> {
  return useQuery({
    queryKey: sheetKey(gameId),
    queryFn: ({ signal }) => api.get<RatingSheet>(`/games/${gameId}/ratings`, undefined, signal),
    staleTime: 0,
  });
}

export function useRatingsDue(): RatingDue[] {
  const me = useMe();
  const { data } = useQuery({
    queryKey: DUE_KEY,
    queryFn: ({ signal }) => api.get<{ games: RatingDue[] }>('/me/ratings-due', undefined, signal),
    enabled: Boolean(me?.card) && me?.status === 'active',
  });
  return data?.games ?? [];
}

export function useRatePlayers(gameId: string): Write<RatingInput[], void> {
  return useWrite((ratings: RatingInput[]) => api.post(`/games/${gameId}/ratings`, { ratings }), {
    // Also after a refusal, which means that the sheet is out of date.
    onSettled() {
      for (const queryKey of [sheetKey(gameId), DUE_KEY, ['game', gameId], ['player']]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
