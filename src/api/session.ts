/** Who is signed in on this device. Changing accounts leaves nothing of the last one behind. */
import type { Me, Tokens } from '@core/accounts/types';
import { onVaultChangedElsewhere, readVault, writeVault } from '@/device/vault';
import { clearAccountStores } from '@/storage/stores';
import { create } from 'zustand';
import { forgetCache } from './cache';

/** `tokens.user` is the last known Me, so the app opens signed in while offline. */
export const useSession = create<{ tokens: Tokens | null }>(() => ({ tokens: null }));

export function useMe(): Me | null {
  return useSession(({ tokens }) => tokens?.user ?? null);
}

export function currentTokens(): Tokens | null {
  return useSession.getState().tokens;
}

export function currentMe(): Me | null {
  return currentTokens()?.user ?? null;
}

async function adopt(tokens: Tokens | null): Promise<void> {
  const previousId = currentMe()?.id;
  useSession.setState({ tokens });
  if (previousId === tokens?.user.id) return;
  forgetCache();
  if (previousId) await clearAccountStores();
}

export async function storedTokens(): Promise<Tokens | null> {
  return JSON.parse((await readVault()) ?? 'null') as Tokens | null;
}

/** Null signs this device out. */
export async function keepTokens(tokens: Tokens | null): Promise<void> {
  await writeVault(tokens && JSON.stringify(tokens));
  await adopt(tokens);
}

export async function keepMe(user: Me): Promise<void> {
  const tokens = currentTokens();
  if (tokens?.user.id === user.id) await keepTokens({ ...tokens, user });
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ tokens: await storedTokens() });
  onVaultChangedElsewhere(() => void storedTokens().then(adopt));
}
