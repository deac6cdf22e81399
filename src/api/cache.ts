/** The query cache. Queries marked `meta: keptOffline` are also stored on the device, for one account. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { DAY, SECOND } from '@core/time';
import { ACCOUNT_PREFIX } from '@/storage/stores';
import { isWorthRetrying } from './failure';

const KEPT_FOR = 7 * DAY;
/** Android reads back at most 2 MB under one key. */
const KEPT_PAGES = 3;

export const keptOffline = { keptOffline: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * SECOND,
      gcTime: DAY,
      retry: (failures, error) => failures < 2 && isWorthRetrying(error),
    },
    // A write fails at once when offline; it is never sent later behind the user's back.
    mutations: { networkMode: 'always' },
  },
});

function firstPagesOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : data;
}

export async function restoreCache(accountId: () => string | undefined): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${ACCOUNT_PREFIX}queries`,
    retry: removeOldestQuery,
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: KEPT_FOR,
    buster: accountId() ?? '',
  });
  persistQueryClientSubscribe({
    queryClient,
    persister,
    get buster() {
      return accountId() ?? '';
    },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined,
      serializeData: firstPagesOf,
    },
  });
}

/** Drops every answer; the screens on show ask again as the new account. */
export function forgetCache(): void {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
}
