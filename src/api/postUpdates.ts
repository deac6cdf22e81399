/** What keeps a list of posts current without moving it. */
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { isLive } from '@core/games/timing';
import { MAX_PAGE_SIZE } from '@core/paging';
import type { Page } from '@core/paging';
import type { AttachedGame, Post } from '@core/posts/types';
import { SECOND } from '@core/time';
import { queryClient } from './cache';
import { api } from './client';
import type { Pages } from './paged';
import { editCachedPosts } from './postCache';
import { postListKey } from './posts';
import type { PostFilters, PostSource } from './posts';

const NEW_POSTS_EVERY = 30 * SECOND;
const SEATS_EVERY = 15 * SECOND;

/** The list has only just loaded, so the first look waits for its turn. */
const polling = (
  every: number,
): { initialData: null; staleTime: number; refetchInterval: number; gcTime: number } => ({
  initialData: null,
  staleTime: every,
  refetchInterval: every,
  gcTime: 0,
});

const newestKey = (source: PostSource): unknown[] => ['newest-post', source];

export function keepFirstPages(source: PostSource, count: number): void {
  const key = postListKey(source);
  const state = queryClient.getQueryState<Pages<Post>>(key);
  if (!state?.data || state.data.pages.length <= count) return;
  const { pages, pageParams } = state.data;
  queryClient.setQueryData(
    key,
    { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) },
    { updatedAt: state.dataUpdatedAt },
  );
}

/** Loads the first page anew, in one request however far the reader had scrolled. */
export function restartList(source: PostSource): Promise<void> {
  keepFirstPages(source, 1);
  queryClient.setQueryData(newestKey(source), (newest) => newest && null);
  return queryClient.refetchQueries({ queryKey: postListKey(source), exact: true });
}

/** Whether a post has arrived that is newer than `top`, the first one on show. */
export function useHasNewerPost(filters: PostFilters, top: Post | undefined): boolean {
  const { data: newestAt } = useQuery({
    ...polling(NEW_POSTS_EVERY),
    initialDataUpdatedAt: () => queryClient.getQueryState(postListKey(filters))?.dataUpdatedAt,
    queryKey: newestKey(filters),
    queryFn: async ({ signal }) =>
      (await api.get<Page<Post>>('/posts', { ...filters, limit: 1 }, signal)).items[0]?.createdAt ??
      null,
    enabled: useIsFocused(),
  });
  return newestAt !== null && newestAt > (top?.createdAt ?? '');
}

const gamesOnShow = new Set<AttachedGame>();

/** Keeps this game's seats current until the returned function is called. */
export function followSeats(game: AttachedGame): () => void {
  if (isLive(game.status)) gamesOnShow.add(game);
  return () => void gamesOnShow.delete(game);
}

async function refreshSeats(): Promise<null> {
  const ids = [...new Set([...gamesOnShow].map(({ id }) => id))].slice(0, MAX_PAGE_SIZE);
  if (ids.length === 0) return null;
  const games = await api.get<Record<string, AttachedGame | null>>('/attached-games', {
    ids: ids.join(),
  });
  editCachedPosts((post) =>
    post.game && ids.includes(post.game.id) ? { ...post, game: games[post.game.id] ?? null } : post,
  );
  return null;
}

/** Once per screen. Its key is among the game lists', so a join or a socket event refreshes it too. */
export function useLiveSeats(): void {
  useQuery({
    ...polling(SEATS_EVERY),
    queryKey: ['games', 'attached'],
    queryFn: refreshSeats,
    enabled: useIsFocused(),
  });
}
