/** What any player can do about another: block and report. */
import type { Mini } from '@core/card/types';
import type { ReportInput } from '@core/moderation/schemas';
import { queryClient } from './cache';
import { api } from './client';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

/** For a change to who or what can be seen: screens on show ask again, and stored answers go. */
export function reloadEverything(): void {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
}

export function useBlockedPlayers(): PagedQuery<Mini> {
  return usePaged({ queryKey: ['blocks'], path: '/me/blocks' });
}

export function useSetBlocked(): Write<{ userId: string; blocked: boolean }, void> {
  return useWrite(
    ({ userId, blocked }) => api[blocked ? 'put' : 'delete'](`/me/blocks/${userId}`),
    { onSuccess: reloadEverything },
  );
}

export function useFileReport(): Write<ReportInput, { id: string }> {
  return useWrite((input: ReportInput, key) => api.post<{ id: string }>('/reports', input, key));
}
