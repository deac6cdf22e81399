/** Court searches hold the player's position in their keys, so none is kept offline. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { SAME_COURT_M } from '@core/courts/schemas';
import type { CourtInput } from '@core/courts/schemas';
import type { Court, FoundCourt, Point } from '@core/courts/types';
import { MAX_PAGE_SIZE } from '@core/paging';
import type { Page } from '@core/paging';
import { queryClient } from './cache';
import { api } from './client';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

async function fetchCourts(params: object, signal: AbortSignal): Promise<FoundCourt[]> {
  return (await api.get<Page<FoundCourt>>('/courts', params, signal)).items;
}

/** The hundred nearest courts, or the nearest that match `q`. */
export function useCourts({ lat, lng }: Point, q: string): UseQueryResult<FoundCourt[]> {
  const params = { lat, lng, q, limit: MAX_PAGE_SIZE };
  return useQuery({
    queryKey: ['courts', params],
    queryFn: ({ signal }) => fetchCourts(params, signal),
    placeholderData: keepPreviousData,
  });
}

/** Known courts so close to `point` that a new one there is probably one of them. */
export function useCourtsAt(point: Point | undefined): UseQueryResult<FoundCourt[]> {
  const params = { ...point, radiusKm: SAME_COURT_M / 1000, limit: 3 };
  return useQuery({
    queryKey: ['courts', params],
    queryFn: ({ signal }) => fetchCourts(params, signal),
    enabled: point !== undefined,
  });
}

export function useAddCourt(): Write<CourtInput, Court> {
  return useWrite((court: CourtInput, key) => api.post<Court>('/courts', court, key), {
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['courts'] }),
  });
}
