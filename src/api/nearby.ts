/** Home's search: its remembered filters, its one request, and the copy that is kept for offline. */
import { useEffect } from 'react';
import type { Level } from '@core/card/types';
import type { Point } from '@core/courts/types';
import { dayFilterAt, dayRange } from '@core/games/days';
import type { DayFilter } from '@core/games/days';
import type { GameRow, Overview, RadiusKm, SearchPage } from '@core/games/types';
import { accountStore, deviceStore, useIsRestored } from '@/storage/stores';
import { queryClient } from './cache';
import { useIsOnline } from './online';
import type { Origin } from './origin';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { useMe } from './session';

export interface Filters {
  radiusKm: RadiusKm;
  day: DayFilter;
  level: Level | 'mine' | null;
  includeFull: boolean;
}

export interface Search extends Point {
  radiusKm: RadiusKm;
  level?: Level;
  from?: string;
  to?: string;
  includeFull?: true;
}

export const useStoredFilters = deviceStore<Filters>('filters', {
  radiusKm: 3,
  day: 'any',
  level: null,
  includeFull: false,
});

export const setFilters = (change: Partial<Filters>): void =>
  void useStoredFilters.setState(change);

/** The remembered filters as they apply now, to this player. */
export function useFilters(now: number): Filters {
  const { day, level, ...rest } = useStoredFilters();
  const hasCard = Boolean(useMe()?.card);
  return {
    ...rest,
    day: dayFilterAt(day, now),
    level: level === 'mine' && !hasCard ? null : level,
  };
}

/** Undefined until the place and the filters are known, so that Home asks only once. */
export function useSearch(origin: Origin, filters: Filters, now: number): Search | undefined {
  const myLevel = useMe()?.card?.level;
  if (!useIsRestored(useStoredFilters) || !origin.settled) return undefined;
  return {
    lat: origin.point.lat,
    lng: origin.point.lng,
    radiusKm: filters.radiusKm,
    level: filters.level === 'mine' ? myLevel : (filters.level ?? undefined),
    includeFull: filters.includeFull || undefined,
    ...dayRange(filters.day, now),
  };
}

const useSaved = accountStore<{ page: SearchPage | null }>('nearby', { page: null });

/** Three distances would give the player's position away, so the stored copy has none. */
function withoutDistances(page: SearchPage): SearchPage {
  const text = JSON.stringify(page, (key, value: unknown) =>
    key === 'distanceM' ? undefined : value,
  );
  return JSON.parse(text) as SearchPage;
}

export interface Nearby {
  query: PagedQuery<GameRow>;
  overview?: Overview;
  /** The list is the last one that was seen online. */
  saved: boolean;
}

/** Its key holds the position, so it is not `keptOffline`: `useSaved` stands in for that. */
export function useNearby(search: Search | undefined): Nearby {
  const query = usePaged<GameRow, SearchPage>({
    queryKey: ['games', 'nearby', search, useMe()?.card],
    path: '/games',
    params: { ...search, overview: true },
    enabled: search !== undefined,
  });
  const pages = query.data?.pages;
  useEffect(() => {
    if (!pages) return;
    const items = pages.slice(0, 3).flatMap((page) => page.items);
    useSaved.setState({ page: withoutDistances({ ...pages[0], items, nextCursor: null }) });
  }, [pages]);

  const { page } = useSaved();
  if (useIsOnline() || pages || !page?.items.length)
    return { query, overview: pages?.[0]?.overview, saved: false };
  const standIn = { ...query, data: { pages: [page], pageParams: [null] } };
  return { query: standIn as PagedQuery<GameRow>, overview: page.overview, saved: true };
}

/** The games of the same search at one court. */
export function useGamesAt(search: Search, courtId: string): PagedQuery<GameRow> {
  const params = { ...search, courtId };
  return usePaged({ queryKey: ['games', 'nearby', params], path: '/games', params });
}

/** Others host and join while the player is on another screen. */
export function refreshNearby(): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: ['games', 'nearby'], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}
