/** Where the sign-in tokens are kept: the keychain or keystore. */
import * as SecureStore from 'expo-secure-store';

const KEY = 'courtmate.tokens';

export function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function writeVault(value: string | null): Promise<void> {
  return value === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, value);
}

/** Only a browser has other tabs that can change it. */
export function onVaultChangedElsewhere(_listener: () => void): void {}
