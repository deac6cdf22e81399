/** Likes and saves. Each sets a state, so sending it twice changes nothing. */
import { sql } from 'kysely';
import type { Likes } from '@core/posts/types';
import { notify } from '../notifications/notify';
import { lockPost, refuseIfHidden } from './changePosts';
import type { Act } from './changePosts';
import { addToCounts } from './counts';

export async function setLiked(act: Act, postId: string, liked: boolean): Promise<Likes> {
  const { tx, now, userId } = act;
  const post = await lockPost(act, postId);
  refuseIfHidden(post);
  const change = liked
    ? sql`insert into likes values (${userId}, ${postId}) on conflict do nothing`
    : sql`delete from likes where user_id = ${userId} and post_id = ${postId}`;
  const { rows } = await sql`${change} returning post_id`.execute(tx);
  const likes = liked ? rows.length : -rows.length;

  if (likes > 0) await notify(tx, now, [post.authorId], { type: 'like', actorId: userId, postId });
  if (likes !== 0) await addToCounts(tx, now, postId, { likes });
  return { likeCount: post.likeCount + likes, likedByMe: liked };
}

export async function setSaved(act: Act, postId: string, saved: boolean): Promise<void> {
  const { tx, now, userId } = act;
  await lockPost(act, postId);
  const change = saved
    ? sql`insert into saved_posts values (${userId}, ${postId}, ${now}) on conflict do nothing`
    : sql`delete from saved_posts where user_id = ${userId} and post_id = ${postId}`;
  await change.execute(tx);
}
