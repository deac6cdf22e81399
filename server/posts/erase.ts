import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';
import { rerank } from './ranking';

/** Their posts, comments, likes and saves. Others' replies to their comments stay; photos go with `eraseMedia`. */
export async function erasePosts(tx: Tx, userId: string, now: Date): Promise<void> {
  await tx.deleteFrom('posts').where('authorId', '=', userId).execute();
  await tx.deleteFrom('savedPosts').where('userId', '=', userId).execute();

  const { rows } = await sql<{ id: string }>`select id from posts
    where id in (select post_id from likes where user_id = ${userId}
      union select post_id from comments where author_id = ${userId})
    order by id for no key update`.execute(tx);
  const postIds = rows.map(({ id }) => id);
  await sql`delete from likes where user_id = ${userId} and post_id = any(${postIds}::uuid[])`.execute(
    tx,
  );
  await sql`delete from comments where author_id = ${userId} and post_id = any(${postIds}::uuid[])`.execute(
    tx,
  );
  await sql`update posts set
      like_count = (select count(*) from likes where post_id = posts.id),
      comment_count = (select count(*) from comments where post_id = posts.id and not comments.hidden)
    where id = any(${postIds}::uuid[])`.execute(tx);
  await rerank(tx, now, postIds);
}
