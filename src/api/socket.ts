/** The app's one socket, open while someone is signed in and online, and what its frames do to the cache. */
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import type { DownFrame, DownFrames, UpFrame } from '@core/live/frames';
import { SECOND } from '@core/time';
import { serverUrl } from '@/device/serverAddress';
import { currentLanguage, useLanguage } from '@/i18n/language';
import { useBadges } from './badges';
import { queryClient } from './cache';
import { api } from './client';
import { reloadMe } from './me';
import { useIsOnline } from './online';
import { currentTokens, useMe } from './session';
import { SocketLink } from './socketLink';

/** A guest has no socket, so the game on their screen is asked for again this often. */
const GUEST_REFRESH = 15 * SECOND;
/** What frames keep current, and is therefore read again after a break. */
const LIVE_QUERIES = ['me', 'game', 'games', 'conversations', 'notifications'];

type SocketEvents = DownFrames & { open: undefined };
type SocketEvent = DownFrame | { type: 'open'; data: undefined };

const listeners = new Set<(event: SocketEvent) => void>();

/** Hears one type of frame, or each `open`. Returns the function that stops it. */
export function onSocket<Type extends keyof SocketEvents>(
  type: Type,
  hear: (data: SocketEvents[Type]) => void,
): () => void {
  const listener = (event: SocketEvent): void => {
    if (event.type === type) hear(event.data as SocketEvents[Type]);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function emit(event: SocketEvent): void {
  for (const listener of listeners) listener(event);
}

const link = new SocketLink({
  openSocket: () =>
    new WebSocket(
      `${serverUrl.replace(/^http/, 'ws')}/ws?token=${currentTokens()?.accessToken}&lang=${currentLanguage()}`,
    ),
  checkSignIn: () => api.get('/me'),
  onOpen: () => emit({ type: 'open', data: undefined }),
  onFrame: emit,
});

/** False if the socket is not open. */
export function sendFrame(frame: UpFrame): boolean {
  return link.send(frame);
}

function reload(...queryKey: string[]): void {
  void queryClient.invalidateQueries({ queryKey });
}

let watchedGameId: string | null = null;

function watch(gameId: string | null): void {
  watchedGameId = gameId;
  sendFrame({ type: 'game.watch', data: { gameId } });
}

onSocket('open', () => {
  if (watchedGameId) watch(watchedGameId);
  for (const key of LIVE_QUERIES) reload(key);
});
onSocket('game.updated', ({ gameId }) => {
  reload('game', gameId);
  reload('games');
});
onSocket('badge.count', (badges) => useBadges.setState(badges));
onSocket('account.updated', () => void reloadMe());

/** Mounted once, at the root. */
export function useSocket(): void {
  const userId = useMe()?.id;
  const online = useIsOnline();
  const language = useLanguage();

  useEffect(() => () => useBadges.setState(useBadges.getInitialState()), [userId]);
  useEffect(() => {
    if (!userId || !online) return undefined;
    link.wake();
    const stopFollowing = focusManager.subscribe((inFront) => inFront && link.wake());
    return () => {
      stopFollowing();
      link.stop();
    };
  }, [userId, online, language]);
}

/** Keeps `['game', id]` current for as long as the calling screen is in front. */
export function useWatchGame(id: string): void {
  const isGuest = useMe() === null;
  useFocusEffect(
    useCallback(() => {
      watch(id);
      const timer = isGuest
        ? setInterval(() => focusManager.isFocused() && reload('game', id), GUEST_REFRESH)
        : undefined;
      return () => {
        clearInterval(timer);
        if (watchedGameId === id) watch(null);
      };
    }, [id, isGuest]),
  );
}
