/** Small pieces of state that outlive the app: preferences belong to the device, drafts to the account. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import type { Mutate, StoreApi, UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ACCOUNT_PREFIX = 'account.';

export type StoredState<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

const accountResets: (() => void)[] = [];

function storedState<State extends object>(key: string, initial: State): StoredState<State> {
  return create<State>()(
    persist(() => initial, { name: key, storage: createJSONStorage(() => AsyncStorage) }),
  );
}

export function deviceStore<State extends object>(
  name: string,
  initial: State,
): StoredState<State> {
  return storedState(`device.${name}`, initial);
}

/** Emptied when the account signs out. */
export function accountStore<State extends object>(
  name: string,
  initial: State,
): StoredState<State> {
  const store = storedState(ACCOUNT_PREFIX + name, initial);
  accountResets.push(() => store.setState(initial, true));
  return store;
}

/** Goes by key as well, since a screen that was not opened this time has not made its store. */
export async function clearAccountStores(): Promise<void> {
  for (const reset of accountResets) reset();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
}

/** False until the store has been read from the device. */
export function useIsRestored<State>(store: StoredState<State>): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
