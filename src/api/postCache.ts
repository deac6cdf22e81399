/** One post can sit in many cached lists and in its own query. A change reaches every copy. */
import type { Post } from '@core/posts/types';
import { queryClient } from './cache';
import { editItems, itemsOf } from './paged';
import type { Pages } from './paged';

export const POST_LISTS = { queryKey: ['posts'] };
export const postKey = (id: string): string[] => ['post', id];

/** Keeps each query's age, since the rest of it is no fresher than before. */
function editEach<Data>(queryKey: string[], edit: (data: Data) => Data | undefined): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (!data) continue;
    queryClient.setQueryData(query.queryKey, edit(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

function editLists(edit: (posts: Post[]) => Post[]): void {
  editEach<Pages<Post>>(POST_LISTS.queryKey, (data) => editItems(data, edit));
}

/** An answer that is already under way knows nothing of a change, so the change is made again after it. */
function nowAndAfterAnswers(change: () => void): void {
  change();
  for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
    if (query.queryKey[0] === 'posts' || query.queryKey[0] === 'post')
      query.promise?.then(change, () => {});
  }
}

/** `edit` may run more than once. */
export function editCachedPosts(edit: (post: Post) => Post): void {
  nowAndAfterAnswers(() => {
    editLists((posts) => posts.map(edit));
    editEach<Post>(['post'], edit);
  });
}

export function patchPost(id: string, patch: Partial<Post>): void {
  editCachedPosts((post) => (post.id === id ? { ...post, ...patch } : post));
}

/** Gives the lists a copy that has just come from the server. */
export function renewInLists(fresh: Post): void {
  editLists((posts) => posts.map((post) => (post.id === fresh.id ? fresh : post)));
}

export function dropFromLists(id: string): void {
  nowAndAfterAnswers(() => editLists((posts) => posts.filter((post) => post.id !== id)));
}

export function listedPost(id: string): Post | undefined {
  return queryClient
    .getQueriesData<Pages<Post>>(POST_LISTS)
    .flatMap(([, data]) => itemsOf(data))
    .find((post) => post.id === id);
}
