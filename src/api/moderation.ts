import type { ReportListQuery } from '@core/moderation/schemas';
import type { Decision, Report } from '@core/moderation/types';
import { api } from './client';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { reloadEverything } from './safety';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

export function useReports(state: ReportListQuery['state']): PagedQuery<Report> {
  return usePaged({ queryKey: ['reports', state], path: '/reports', params: { state } });
}

/** Reloads after a refusal too: another moderator may have been quicker. */
export function useDecide(): Write<{ id: string; decision: Decision }, void> {
  return useWrite(({ id, decision }) => api.post(`/reports/${id}/${decision}`), {
    onSettled: reloadEverything,
  });
}
