/** The server's lists, as endless queries. */
import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@core/paging';
import { api } from './client';

export type Pages<Item, Extra = unknown> = InfiniteData<Page<Item> & Extra>;
export type PagedQuery<Item, Extra = unknown> = UseInfiniteQueryResult<Pages<Item, Extra>>;

interface PagedOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  enabled?: boolean;
  meta?: Record<string, unknown>;
  staleTime?: number;
  refetchOnWindowFocus?: boolean;
  refetchOnReconnect?: boolean;
}

export function usePaged<Item, Extra = unknown>({
  path,
  params,
  ...options
}: PagedOptions): PagedQuery<Item, Extra> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<Item> & Extra>(path, { ...params, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function itemsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** For `setQueriesData`: changes the items of every loaded page. */
export function editItems<Item, Data extends Pages<Item>>(
  data: Data | undefined,
  edit: (items: Item[]) => Item[],
): Data | undefined {
  return (
    data && { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) }
  );
}
