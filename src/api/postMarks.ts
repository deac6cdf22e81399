/**
 * Likes and saves show at once. What the user wants is laid over what the server last said, and one
 * request at a time works towards it, so rapid taps cannot drift and a failure just lifts the overlay.
 */
import { create } from 'zustand';
import type { Likes, Post } from '@core/posts/types';
import { commonStrings } from '@/i18n/common';
import { wordsOf } from '@/i18n/strings';
import { queryClient } from './cache';
import { request } from './client';
import { isWorthRetrying } from './failure';
import { isOnline } from './online';
import { patchPost } from './postCache';
import { postListKey, postPath } from './posts';
import { showToast } from './toasts';

const SENDERS = {
  like: (id: string, method: string): Promise<Partial<Post>> =>
    request<Likes>({ method, url: `${postPath(id)}/like` }),
  async save(id: string, method: string): Promise<Partial<Post>> {
    await request({ method, url: `/me/saved-posts/${id}` });
    void queryClient.invalidateQueries({ queryKey: postListKey('saved') });
    return { savedByMe: method === 'PUT' };
  },
};

type Mark = keyof typeof SENDERS;

const useWanted = create<Record<string, boolean | undefined>>(() => ({}));

async function sendUntilSettled(mark: Mark, id: string): Promise<void> {
  const key = `${mark} ${id}`;
  let sent: boolean | undefined;
  try {
    while (sent !== useWanted.getState()[key]) {
      sent = useWanted.getState()[key];
      patchPost(id, await SENDERS[mark](id, sent ? 'PUT' : 'DELETE'));
    }
  } catch (error) {
    const wanted = useWanted.getState()[key] === true;
    const retry = { label: wordsOf(commonStrings).retry, onPress: () => setMark(mark, id, wanted) };
    showToast((error as Error).message, 'bad', isWorthRetrying(error) ? retry : undefined);
  }
  // Screens hear of the cache's change on a timer, and the overlay must outlast that.
  const settled = useWanted.getState()[key];
  await new Promise((resolve) => setTimeout(resolve));
  if (useWanted.getState()[key] !== settled) return sendUntilSettled(mark, id);
  useWanted.setState(({ [key]: _lifted, ...others }) => others, true);
}

export function setMark(mark: Mark, id: string, on: boolean): void {
  if (!isOnline()) return showToast(wordsOf(commonStrings).offline, 'bad');
  const key = `${mark} ${id}`;
  const sending = key in useWanted.getState();
  useWanted.setState({ [key]: on });
  if (!sending) void sendUntilSettled(mark, id);
}

export function useMarks(post: Post): Likes & { savedByMe: boolean } {
  const likedByMe = useWanted((wanted) => wanted[`like ${post.id}`]) ?? post.likedByMe;
  const savedByMe = useWanted((wanted) => wanted[`save ${post.id}`]) ?? post.savedByMe;
  return {
    likedByMe,
    savedByMe,
    likeCount: post.likeCount + Number(likedByMe) - Number(post.likedByMe),
  };
}
