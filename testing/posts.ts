import type { PostInput } from '@core/posts/schemas';
import type { Comment, Post } from '@core/posts/types';
import type { TestAccount, TestSite } from './testSite';

/** Free talk, unless `fields` says otherwise. The clock moves on, so that posts have the order they were made in. */
export function newPost(
  server: TestSite,
  author: TestAccount,
  fields: Partial<PostInput> = {},
): Promise<Post> {
  server.travel(1);
  const defaults = { tab: 'free', title: 'Anyone up for a run?', body: 'The nets are new.' };
  return server.must(author, 'POST /posts', { ...defaults, ...fields });
}

export function newComment(
  server: TestSite,
  author: TestAccount,
  postId: string,
  body = 'Count me in.',
  parentId?: string,
): Promise<Comment> {
  return server.must(author, `POST /posts/${postId}/comments`, { body, parentId });
}
