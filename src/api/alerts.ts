import type { AlertInput } from '@core/alerts/schemas';
import type { Alert } from '@core/alerts/types';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

const PATH = '/me/alerts';
const queryKey = ['alerts'];
const reloading = { onSuccess: () => queryClient.invalidateQueries({ queryKey }) };

export function useAlerts(): PagedQuery<Alert> {
  return usePaged({ queryKey, path: PATH, meta: keptOffline });
}

/** Without an id, it adds one. */
export function useSaveAlert(id: string | undefined): Write<AlertInput, Alert> {
  return useWrite(
    (alert: AlertInput, key) =>
      id ? api.put<Alert>(`${PATH}/${id}`, alert) : api.post<Alert>(PATH, alert, key),
    reloading,
  );
}

export function useDeleteAlert(id: string): Write<void, void> {
  return useWrite(() => api.delete(`${PATH}/${id}`), reloading);
}
