/** A moderator's decisions. Each changes nothing if it is repeated, or if its subject is gone. */
import { recountNotices } from '../notifications/notify';
import type { Tx } from '../platform/database/types';
import { addToCounts, lockPostOfComment } from './counts';

export async function setPostHidden(tx: Tx, id: string, hidden: boolean): Promise<void> {
  await tx.updateTable('posts').set({ hidden }).where('id', '=', id).execute();
  await recountNotices(tx, { postId: id });
}

export async function setCommentHidden(
  tx: Tx,
  id: string,
  hidden: boolean,
  now: Date,
): Promise<void> {
  await lockPostOfComment(tx, id);
  const changed = await tx
    .updateTable('comments')
    .set({ hidden })
    .where('id', '=', id)
    .where('hidden', '!=', hidden)
    .returning('postId')
    .executeTakeFirst();
  if (!changed) return;
  await recountNotices(tx, { commentId: id });
  await addToCounts(tx, now, changed.postId, { comments: hidden ? -1 : 1 });
}
