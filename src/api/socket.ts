/** The app's one socket, open while someone is signed in and online, and what its frames do to the cache. */
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import type { DownFrame, DownFrames, UpFrame } from '@core/live/frames';
import { SECOND } from '@core/time';
import { serverUrl } from '@/device/serverAddress';
import { currentLanguage, useLanguage } from '@/i18n/language';
import { queryClient } from './cache';
import { api } from './client';
import { reloadMe } from './me';
import { useIsOnline } from './online';
import { currentMe, currentTokens, useMe } from './session';
import { SocketLink } from './socketLink';

/** A guest has no socket, so the game on their screen is asked for again this often. */
const GUEST_REFRESH = 15 * SECOND;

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

export function sendFrame(frame: UpFrame): void {
  link.send(frame);
}

/** The cache lets a query's first fetch run on, though it may predate the news, so that one is repeated. */
function reload(...queryKey: string[]): void {
  const onFirstFetch = queryClient.isFetching({ queryKey, predicate: ({ state }) => !state.data });
  const invalidate = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  void invalidate().then(() => (onFirstFetch ? invalidate() : undefined));
}

let watchedGameId: string | null = null;

function watch(gameId: string | null): void {
  watchedGameId = gameId;
  sendFrame({ type: 'game.watch', data: { gameId } });
}

let openedBefore = false;

// The badges that follow each opening reload their lists. At launch, the rest has only just been asked for.
onSocket('open', () => {
  if (watchedGameId) watch(watchedGameId);
  for (const key of openedBefore ? ['game', 'games', 'me'] : ['game']) reload(key);
  openedBefore = true;
});
onSocket('game.updated', ({ gameId }) => {
  reload('game', gameId);
  reload('games');
});
onSocket('badge.count', () => {
  reload('notifications');
  reload('conversations');
});
// Another's message is followed by new badges; one's own is not.
onSocket('message.new', ({ senderId }) => senderId === currentMe()?.id && reload('conversations'));
onSocket('account.updated', () => void reloadMe());

/** Mounted once, at the root. */
export function useSocket(): void {
  const userId = useMe()?.id;
  const online = useIsOnline();
  const language = useLanguage();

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
