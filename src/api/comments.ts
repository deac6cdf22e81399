import type { CommentInput } from '@core/posts/schemas';
import type { Comment, Post } from '@core/posts/types';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { editItems, usePaged } from './paged';
import type { PagedQuery, Pages } from './paged';
import { postKey } from './postCache';
import { postPath } from './posts';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

const commentsKey = (postId: string): string[] => ['comments', postId];

export function useComments(postId: string): PagedQuery<Comment> {
  return usePaged({
    queryKey: commentsKey(postId),
    path: `${postPath(postId)}/comments`,
    params: { threaded: true, limit: 50 },
    staleTime: 0,
    meta: keptOffline,
  });
}

/** Shows a change at once. `added` is what it does to the post's count. */
async function showChange(
  postId: string,
  added: number,
  edit: (comments: Comment[]) => Comment[],
): Promise<void> {
  const queryKey = commentsKey(postId);
  const wasLoading = queryClient.isFetching({ queryKey }) > 0;
  // An answer that is already under way would undo the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Pages<Comment>>(queryKey, (data) => editItems(data, edit));
  queryClient.setQueryData<Post>(
    postKey(postId),
    (post) => post && { ...post, commentCount: post.commentCount + added },
  );
  void queryClient.invalidateQueries({ queryKey: postKey(postId) });
  if (wasLoading) void queryClient.invalidateQueries({ queryKey });
}

/** Its place may be on a page that has not loaded, so it goes on every page: threading keeps one copy. */
export function useAddComment(postId: string): Write<CommentInput, Comment> {
  return useWrite(
    (input: CommentInput, key) => api.post<Comment>(`${postPath(postId)}/comments`, input, key),
    {
      onSuccess: (comment) => showChange(postId, 1, (comments) => [...comments, comment]),
    },
  );
}

export function useEditComment(postId: string): Write<Pick<Comment, 'id' | 'body'>, Comment> {
  return useWrite(
    ({ id, body }: Pick<Comment, 'id' | 'body'>) => api.patch<Comment>(`/comments/${id}`, { body }),
    {
      onSuccess: (edited) =>
        showChange(postId, 0, (comments) =>
          comments.map((comment) => (comment.id === edited.id ? edited : comment)),
        ),
    },
  );
}

export function useDeleteComment(postId: string): Write<string, void> {
  return useWrite((id: string) => api.delete(`/comments/${id}`), {
    onSuccess: (_nothing, id) =>
      showChange(postId, -1, (comments) => comments.filter((comment) => comment.id !== id)),
  });
}
