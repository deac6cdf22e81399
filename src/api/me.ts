import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Me } from '@core/accounts/types';
import { queryClient } from './cache';
import { api } from './client';
import { keepMe, useSession } from './session';

const meQuery = queryOptions({
  queryKey: ['me'],
  async queryFn() {
    const me = await api.get<Me>('/me');
    await keepMe(me);
    return me;
  },
});

/** Keeps `useMe()` current. Mounted once, at the root. */
export function useFreshMe(): void {
  useQuery({ ...meQuery, enabled: useSession(({ tokens }) => tokens !== null) });
}

/** After a change to the account or its card. */
export function reloadMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
}
