import type { Comment } from './types';

export interface ThreadedComment extends Comment {
  /** The first reply of a thread whose own first comment is gone. */
  orphaned: boolean;
}

/** Each comment once, at its last appearance, with replies right after the comment that they answer. */
export function inThreads(comments: Comment[]): ThreadedComment[] {
  const lastPlace = new Map(comments.map(({ id }, place) => [id, place]));
  const threads = new Map<string, Comment[]>();
  for (const [place, comment] of comments.entries()) {
    if (lastPlace.get(comment.id) !== place) continue;
    const threadId = comment.parentId ?? comment.id;
    const thread = threads.get(threadId) ?? [];
    threads.set(threadId, thread);
    thread.push(comment);
  }
  return [...threads.values()].flatMap((thread) =>
    thread
      .sort(
        (one, other) =>
          Number(one.parentId !== null) - Number(other.parentId !== null) ||
          Date.parse(one.createdAt) - Date.parse(other.createdAt),
      )
      .map((comment, place) => ({
        ...comment,
        orphaned: place === 0 && comment.parentId !== null,
      })),
  );
}
