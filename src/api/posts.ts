import { useQuery } from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import type { PostInput, PostSearch } from '@core/posts/schemas';
import type { Post } from '@core/posts/types';
import { MINUTE } from '@core/time';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { codeOf } from './failure';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { POST_LISTS, dropFromLists, listedPost, postKey, renewInLists } from './postCache';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

export type PostFilters = Partial<Omit<PostSearch, 'cursor'>>;
/** Which list: the feed under some filters, or the viewer's saved posts. */
export type PostSource = PostFilters | 'saved';

/** Ids come from links too, so they are escaped. */
export const postPath = (id: string): string => `/posts/${encodeURIComponent(id)}`;
export const postPage = (id: string): string => `/post/${id}`;
export const postListKey = (source: PostSource): QueryKey => [...POST_LISTS.queryKey, source];

/** A list on show never reloads by itself: that would move it under the reader's thumb. */
export function usePosts(source: PostSource): PagedQuery<Post> {
  const saved = source === 'saved';
  return usePaged({
    queryKey: postListKey(source),
    path: saved ? '/me/saved-posts' : '/posts',
    params: saved ? undefined : source,
    meta: !saved && source.q ? undefined : keptOffline,
    staleTime: saved ? 0 : MINUTE / 2,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

async function fetchPost(id: string, signal: AbortSignal): Promise<Post> {
  try {
    const post = await api.get<Post>(postPath(id), undefined, signal);
    renewInLists(post);
    return post;
  } catch (error) {
    if (codeOf(error) === 'not_found') dropFromLists(id);
    throw error;
  }
}

/** Opens at once from a list's copy, which also serves while offline. */
export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: postKey(id),
    queryFn: ({ signal }) => fetchPost(id, signal),
    initialData: () => listedPost(id),
    staleTime: 0,
    meta: keptOffline,
  });
}

function showSaved(post: Post): void {
  queryClient.setQueryData(postKey(post.id), post);
  renewInLists(post);
  void queryClient.invalidateQueries(POST_LISTS);
}

export function useCreatePost(idempotencyKey: () => string): Write<PostInput, Post> {
  return useWrite((input: PostInput) => api.post<Post>('/posts', input, idempotencyKey()), {
    onSuccess: showSaved,
  });
}

export function useEditPost(id: string): Write<PostInput, Post> {
  return useWrite((input: PostInput) => api.patch<Post>(postPath(id), input), {
    onSuccess: showSaved,
  });
}

export function useDeletePost(): Write<string, void> {
  return useWrite((id: string) => api.delete(postPath(id)), {
    onSuccess(_nothing, id) {
      dropFromLists(id);
      queryClient.removeQueries({ queryKey: postKey(id) });
    },
  });
}
