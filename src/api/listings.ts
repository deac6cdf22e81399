/** The market. Each list's key starts with `listings`, and one listing's is `['listing', id]`. */
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ListingEdit, ListingInput } from '@core/market/schemas';
import type { Category, Listing } from '@core/market/types';
import { MINUTE } from '@core/time';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { codeOf } from './failure';
import { editItems, itemsOf, usePaged } from './paged';
import type { PagedQuery, Pages } from './paged';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

const LISTS = { queryKey: ['listings'] };

/** Ids come from links too, so they are escaped. */
const pathOf = (id: string): string => `/listings/${encodeURIComponent(id)}`;

export const listingPage = (id: string): string => `/listing/${id}`;

export function useListings(category: Category | undefined, q: string): PagedQuery<Listing> {
  return usePaged({
    queryKey: ['listings', 'market', category, q],
    path: '/listings',
    params: { category, q: q || undefined },
    meta: q ? undefined : keptOffline,
  });
}

/** A tab stays mounted, so coming back to it is what brings new listings. */
export function reloadAgedListings(): void {
  void queryClient.invalidateQueries({
    ...LISTS,
    predicate: ({ state }) => state.data !== undefined && Date.now() - state.dataUpdatedAt > MINUTE,
  });
}

export function useMyListings(): PagedQuery<Listing> {
  return usePaged({ queryKey: ['listings', 'mine'], path: '/me/listings', meta: keptOffline });
}

function listedCopyOf(id: string): Listing | undefined {
  return queryClient
    .getQueriesData<Pages<Listing>>(LISTS)
    .flatMap(([, pages]) => itemsOf(pages))
    .find((listing) => listing.id === id);
}

/** Writing to a list marks it as fresh, so those without this listing are left alone. */
function replaceInLists(id: string, replacement: Listing[]): void {
  queryClient.setQueriesData<Pages<Listing>>(LISTS, (pages) =>
    itemsOf(pages).some((listing) => listing.id === id)
      ? editItems<Listing, Pages<Listing>>(pages, (items) =>
          items.flatMap((listing) => (listing.id === id ? replacement : listing)),
        )
      : undefined,
  );
}

/** The lists learn the answer too, so that going back never shows an older state than the detail did. */
async function fetchListing(id: string, signal: AbortSignal): Promise<Listing> {
  try {
    const listing = await api.get<Listing>(pathOf(id), undefined, signal);
    replaceInLists(id, [listing]);
    return listing;
  } catch (error) {
    if (codeOf(error) === 'not_found') replaceInLists(id, []);
    throw error;
  }
}

/** A row holds the whole listing, so one that was listed opens at once, offline too. */
export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: ['listing', id],
    queryFn: ({ signal }) => fetchListing(id, signal),
    initialData: () => listedCopyOf(id),
    staleTime: 0,
  });
}

function keep(listing: Listing): void {
  queryClient.setQueryData(['listing', listing.id], listing);
  replaceInLists(listing.id, [listing]);
}

/** After a refusal too, which means that the screen was behind. Chats show their listing. */
function reload(): void {
  for (const kind of ['listings', 'listing', 'conversations', 'conversation'])
    void queryClient.invalidateQueries({ queryKey: [kind] });
}

export function useCreateListing(): Write<ListingInput, Listing> {
  return useWrite((input: ListingInput, key) => api.post<Listing>('/listings', input, key), {
    onSuccess: keep,
    onSettled: reload,
  });
}

export function useEditListing(id: string): Write<ListingEdit, Listing> {
  return useWrite((edit: ListingEdit) => api.patch<Listing>(pathOf(id), edit), {
    onSuccess: keep,
    onSettled: reload,
  });
}

export function useDeleteListing(id: string): Write<void, void> {
  return useWrite(() => api.delete(pathOf(id)), {
    onSuccess: () => replaceInLists(id, []),
    onSettled: reload,
  });
}
