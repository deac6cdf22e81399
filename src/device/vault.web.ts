/** Browsers have no keychain, so the tokens are in this origin's storage, shared by its tabs. */
const KEY = 'courtmate.tokens';

export async function readVault(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeVault(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
}

export function onVaultChangedElsewhere(listener: () => void): void {
  window.addEventListener('storage', ({ key }) => key === KEY && listener());
}
