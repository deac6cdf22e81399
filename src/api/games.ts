/** One game, the caller's own games, and every change to a game. Each list's key starts with `games`. */
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { JoinChoices } from '@core/games/rules';
import type { GameEdit, GameInput } from '@core/games/schemas';
import type { Game, GameRow, MyGameRow, MyGamesList, SeriesScope, Teams } from '@core/games/types';
import { keptOffline, queryClient } from './cache';
import { api, onServer } from './client';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

/** Ids come from links too, so they are escaped. */
const pathOf = (id: string): string => `/games/${encodeURIComponent(id)}`;

export const gamePage = (id: string): string => `/game/${id}`;
export const calendarUrlOf = (id: string): string => onServer(`${pathOf(id)}/calendar.ics`);

/** Game Detail draws the row at once, while the rest of the game loads. */
export function openGame(row: GameRow): void {
  queryClient.setQueryData(['game-row', row.id], row);
  router.push(gamePage(row.id));
}

export function openedRowOf(id: string): GameRow | undefined {
  return queryClient.getQueryData<GameRow>(['game-row', id]);
}

export function useGame(id: string, options?: { refetchOnMount: false }): UseQueryResult<Game> {
  return useQuery({
    ...options,
    queryKey: ['game', id],
    queryFn: ({ signal }) => api.get<Game>(pathOf(id), undefined, signal),
    staleTime: 0,
    meta: keptOffline,
  });
}

export function useTeams(id: string): UseQueryResult<Teams> {
  return useQuery({
    queryKey: ['game', id, 'teams'],
    queryFn: ({ signal }) => api.get<Teams>(`${pathOf(id)}/teams`, undefined, signal),
    staleTime: 0,
    meta: keptOffline,
  });
}

export function useMyGames(when: MyGamesList): PagedQuery<MyGameRow> {
  return usePaged({
    queryKey: ['games', 'mine', when],
    path: '/me/games',
    params: { when },
    meta: keptOffline,
  });
}

/** A change to one game can reach others: a clash, a series. A refusal means that the screen was behind. */
function useGameWrite<Input = void>(
  send: (input: Input, idempotencyKey: string) => Promise<Game>,
): Write<Input, Game> {
  return useWrite(send, {
    onSuccess: (game) => void queryClient.setQueryData(['game', game.id], game),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['game'] });
      void queryClient.invalidateQueries({ queryKey: ['games'] });
    },
  });
}

export const useCreateGame = (): Write<GameInput, Game> =>
  useGameWrite((input: GameInput, key) => api.post('/games', input, key));

export const useEditGame = (id: string): Write<GameEdit, Game> =>
  useGameWrite((edit: GameEdit) => api.patch(pathOf(id), edit));

export const useJoinGame = (id: string): Write<JoinChoices, Game> =>
  useGameWrite((choices: JoinChoices) => api.post(`${pathOf(id)}/join`, choices));

export const useLeaveGame = (id: string): Write<void, Game> =>
  useGameWrite(() => api.post(`${pathOf(id)}/leave`));

export const useCancelGame = (id: string): Write<SeriesScope, Game> =>
  useGameWrite((scope: SeriesScope) => api.post(`${pathOf(id)}/cancel`, { scope }));

export const useFinishGame = (id: string): Write<void, Game> =>
  useGameWrite(() => api.post(`${pathOf(id)}/finish`));

/** Declining a request is `remove` too. */
export const useDecideEntry = (
  id: string,
  userId: string,
  decision: 'approve' | 'remove',
): Write<void, Game> => useGameWrite(() => api.post(`${pathOf(id)}/entries/${userId}/${decision}`));

export const useAnnounce = (id: string): Write<{ body: string }, Game> =>
  useGameWrite((input: { body: string }, key) =>
    api.post(`${pathOf(id)}/announcements`, input, key),
  );

export const useDeleteAnnouncement = (id: string): Write<string, Game> =>
  useGameWrite((announcementId: string) =>
    api.delete(`${pathOf(id)}/announcements/${announcementId}`),
  );
