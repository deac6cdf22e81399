import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import * as yup from 'yup';
import { wholeNumber } from '@core/fields';
import type { Page } from '@core/paging';
import type { CommentInput, CommentList } from '@core/posts/schemas';
import type { Comment } from '@core/posts/types';
import { Refusal } from '@core/refusal';
import { notify, recountNotices } from '../notifications/notify';
import { readCursor, toPage } from '../platform/cursors';
import { isoTime, visibleTo } from '../platform/database/fragments';
import type { Db, Tables } from '../platform/database/types';
import { found } from '../platform/http/api';
import { NOT_THE_AUTHOR, lockPost, refuseIfHidden } from './changePosts';
import type { Act } from './changePosts';
import { addToCounts, lockPostOfComment } from './counts';
import { openableBy } from './postSql';

type CommentRow = Selectable<Tables['comments']>;

const NO_SUCH_PARENT = {
  en: 'The comment that you are replying to is gone. Cancel the reply to send this as a comment.',
  ko: '답글을 달려던 댓글이 사라졌어요. 답글을 취소하면 댓글로 보낼 수 있어요.',
};

const sequence = wholeNumber(0, Number.MAX_SAFE_INTEGER).required();
const position = yup.object({ thread: sequence, seq: sequence });

const THREAD = sql`coalesce(parent_seq, seq)`;
const COMMENT_COLUMNS = sql`id, parent_id, body, (select mini from cards where user_id = author_id) as author,
  edited_at is not null as edited, ${isoTime('created_at')} as created_at`;

export async function listComments(
  db: Db,
  viewerId: string | null,
  postId: string,
  { cursor, limit, threaded }: CommentList,
): Promise<Page<Comment>> {
  const after = readCursor(cursor, position) ?? { thread: 0, seq: 0 };
  found(
    await db
      .selectFrom('posts')
      .select('id')
      .where('id', '=', postId)
      .where(openableBy(viewerId))
      .executeTakeFirst(),
  );
  const inOrder = threaded
    ? sql`(${THREAD}, seq) > (${after.thread}, ${after.seq}) order by ${THREAD}, seq`
    : sql`seq > ${after.seq} order by seq`;
  const { rows } = await sql<Comment & { thread: number; seq: number }>`
    select ${COMMENT_COLUMNS}, ${THREAD} as thread, seq from comments
    where post_id = ${postId} and not hidden and ${visibleTo(viewerId, 'comments.author_id')}
      and ${inOrder} limit ${limit + 1}`.execute(db);
  return toPage(
    rows,
    limit,
    ({ thread, seq }) => ({ thread, seq }),
    ({ thread: _thread, seq: _seq, ...comment }) => comment,
  );
}

function findShown({ tx, userId }: Act, id: string): Promise<CommentRow | undefined> {
  return tx
    .selectFrom('comments')
    .selectAll()
    .where('id', '=', id)
    .where('hidden', '=', false)
    .where(visibleTo(userId, 'comments.authorId'))
    .executeTakeFirst();
}

/** A reply to a reply joins the same thread. Someone who is both answered and the post's author is told once. */
export async function addComment(
  act: Act,
  postId: string,
  { body, parentId }: CommentInput,
): Promise<Comment> {
  const { tx, now, userId } = act;
  const post = await lockPost(act, postId);
  refuseIfHidden(post);
  const answered = parentId ? await findShown(act, parentId) : undefined;
  if (parentId && answered?.postId !== postId) throw Refusal.ofFields({ parentId: NO_SUCH_PARENT });

  const commentId = randomUUID();
  const { rows } = await sql<Comment>`
    insert into comments (id, post_id, author_id, parent_id, parent_seq, body, created_at)
    values (${commentId}, ${postId}, ${userId}, ${answered?.parentId ?? answered?.id ?? null},
      ${answered?.parentSeq ?? answered?.seq ?? null}, ${body}, ${now})
    returning ${COMMENT_COLUMNS}`.execute(tx);

  const about = { actorId: userId, postId, commentId };
  if (answered) await notify(tx, now, [answered.authorId], { type: 'reply', ...about });
  if (answered?.authorId !== post.authorId)
    await notify(tx, now, [post.authorId], { type: 'comment', ...about });
  await addToCounts(tx, now, postId, { comments: 1 });
  return found(rows[0]);
}

async function lockOwnComment(act: Act, id: string): Promise<CommentRow> {
  await lockPostOfComment(act.tx, id);
  const comment = found(await findShown(act, id));
  if (comment.authorId !== act.userId) throw new Refusal('forbidden', NOT_THE_AUTHOR);
  return comment;
}

export async function editComment(act: Act, id: string, body: string): Promise<Comment> {
  const before = await lockOwnComment(act, id);
  const editedAt = body === before.body ? before.editedAt : act.now;
  const { rows } = await sql<Comment>`update comments set body = ${body}, edited_at = ${editedAt}
    where id = ${id} returning ${COMMENT_COLUMNS}`.execute(act.tx);
  return found(rows[0]);
}

export async function deleteComment(act: Act, id: string): Promise<void> {
  const { tx, now } = act;
  const { postId } = await lockOwnComment(act, id);
  await tx.deleteFrom('comments').where('id', '=', id).execute();
  await recountNotices(tx, { commentId: id });
  await addToCounts(tx, now, postId, { comments: -1 });
}
