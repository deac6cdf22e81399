import { sql } from 'kysely';
import type { Tx } from '../platform/database/types';
import { rerank } from './ranking';

/** Call it last, in the transaction that added or removed the rows, holding the post's lock. */
export async function addToCounts(
  tx: Tx,
  now: Date,
  postId: string,
  { likes = 0, comments = 0 }: { likes?: number; comments?: number },
): Promise<void> {
  await sql`update posts set like_count = like_count + ${likes}, comment_count = comment_count + ${comments}
    where id = ${postId}`.execute(tx);
  await rerank(tx, now, [postId]);
}

/** Comments change only under their post's lock. */
export async function lockPostOfComment(tx: Tx, commentId: string): Promise<void> {
  await sql`select from posts
    where id = (select post_id from comments where id = ${commentId}) for no key update`.execute(
    tx,
  );
}
