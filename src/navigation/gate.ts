/** Guests browse; any action leads through Sign-in and Card Builder, and then back to where they were going. */
import { router } from 'expo-router';
import { currentMe } from '@/api/session';
import { deviceStore } from '@/storage/stores';

const useDestination = deviceStore<{ path: string | null }>('destination', { path: null });

/** True if the user may act now. If not, they are sent to sign in or build a card, and `destination` opens afterwards. */
export function requireCard(destination: string): boolean {
  const me = currentMe();
  if (me?.card) return true;
  useDestination.setState({ path: destination });
  router.push(me ? '/card-builder' : '/sign-in');
  return false;
}

export function useIsHeadedForGame(): boolean {
  return useDestination(({ path }) => path !== null && /^\/game\/(?!new)/.test(path));
}

/** Opens a screen that only a player with a card can use. */
export function openAsPlayer(path: string): void {
  if (requireCard(path)) router.push(path);
}

/** After signing in, and after saving a new card. */
export function continueOnboarding(): void {
  if (!currentMe()?.card) return router.replace('/card-builder');
  const { path } = useDestination.getState();
  useDestination.setState({ path: null });
  router.dismissTo('/');
  if (path && path !== '/') router.navigate(path);
}

/** A shared link opens with nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
