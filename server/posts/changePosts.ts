import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import type { PostEdit, PostInput } from '@core/posts/schemas';
import type { Post } from '@core/posts/types';
import { Refusal } from '@core/refusal';
import { shortenText } from '@core/text';
import { IS_PUBLIC } from '../games/gameSql';
import { attachUploads } from '../media/attach';
import { recountNotices } from '../notifications/notify';
import type { Tables, Tx } from '../platform/database/types';
import { found } from '../platform/http/api';
import { searchTextOf } from '../platform/textSearch';
import { openableBy, selectPost } from './postSql';
import { rerank } from './ranking';

type PostRow = Selectable<Tables['posts']>;
type Content = Pick<PostRow, 'tab' | 'attribute' | 'title' | 'body' | 'images' | 'gameId'>;

/** Who is doing something, when, and in which transaction. */
export interface Act {
  tx: Tx;
  now: Date;
  userId: string;
}

const EXCERPT_LENGTH = 400;

export const NOT_THE_AUTHOR = {
  en: 'Only its author can change this.',
  ko: '쓴 사람만 바꿀 수 있어요.',
};
const HIDDEN = {
  en: 'A moderator hid this post. It can only be deleted.',
  ko: '운영자가 숨긴 글이에요. 삭제만 할 수 있어요.',
};
const NO_SUCH_GAME = {
  en: 'That game is no longer here. Remove it or pick another.',
  ko: '찾을 수 없는 게임이에요. 빼거나 다른 게임을 골라 주세요.',
};

function contentOf({
  tab,
  attribute,
  title,
  body,
  images = [],
  gameId = null,
}: PostInput): Content {
  return { tab, attribute: (tab === 'tip' && attribute) || null, title, body, images, gameId };
}

function derivedFrom(content: Content): Pick<PostRow, 'listedContent' | 'searchText'> {
  const { tab, attribute, title, body, images } = content;
  const excerpt = shortenText(body, EXCERPT_LENGTH);
  const listed = { tab, attribute, title, body: excerpt, shortened: excerpt !== body, images };
  return {
    listedContent: JSON.stringify(listed).slice(1, -1),
    searchText: searchTextOf(title, body),
  };
}

async function courtOf(tx: Tx, gameId: string | null): Promise<string | null> {
  if (!gameId) return null;
  const game = await tx
    .selectFrom('games')
    .select('courtId')
    .where('id', '=', gameId)
    .where(IS_PUBLIC)
    .executeTakeFirst();
  if (!game) throw Refusal.ofFields({ gameId: NO_SUCH_GAME });
  return game.courtId;
}

async function readBack({ tx, now, userId }: Act, id: string): Promise<Post> {
  const { rows } = await selectPost({ viewerId: userId, now }, id).execute(tx);
  return found(rows[0]).post;
}

/** Likes, comments, edits and deletion of one post take turns on this lock. */
export async function lockPost({ tx, userId }: Act, id: string): Promise<PostRow> {
  const { rows } = await sql<PostRow>`select * from posts
    where id = ${id} and ${openableBy(userId)} for no key update of posts`.execute(tx);
  return found(rows[0]);
}

export function refuseIfHidden({ hidden }: PostRow): void {
  if (hidden) throw new Refusal('wrong_state', HIDDEN);
}

async function lockOwnPost(act: Act, id: string): Promise<PostRow> {
  const post = await lockPost(act, id);
  if (post.authorId !== act.userId) throw new Refusal('forbidden', NOT_THE_AUTHOR);
  return post;
}

export async function createPost(
  act: Act,
  input: PostInput,
  id: string = randomUUID(),
): Promise<Post> {
  const { tx, now, userId } = act;
  const content = contentOf(input);
  const courtId = await courtOf(tx, content.gameId);
  await attachUploads(tx, userId, { type: 'post', id }, content.images);
  await tx
    .insertInto('posts')
    .values({ ...content, ...derivedFrom(content), id, authorId: userId, courtId, createdAt: now })
    .execute();
  const post = await readBack(act, id);
  await rerank(tx, now, [id]);
  return post;
}

/** Saving a post as it was does not mark it as edited. */
export async function editPost(act: Act, id: string, edit: PostEdit): Promise<Post> {
  const { tx, now, userId } = act;
  const before = await lockOwnPost(act, id);
  refuseIfHidden(before);
  const content = contentOf({ ...before, ...edit });
  if (!isDeepStrictEqual(content, contentOf(before))) {
    const courtId =
      content.gameId === before.gameId ? before.courtId : await courtOf(tx, content.gameId);
    if (edit.images) await attachUploads(tx, userId, { type: 'post', id }, content.images);
    await tx
      .updateTable('posts')
      .set({ ...content, ...derivedFrom(content), courtId, editedAt: now })
      .where('id', '=', id)
      .execute();
    await rerank(tx, now, [id]);
  }
  return readBack(act, id);
}

export async function deletePost(act: Act, id: string): Promise<void> {
  const { tx, userId } = act;
  await lockOwnPost(act, id);
  await tx.deleteFrom('posts').where('id', '=', id).execute();
  await attachUploads(tx, userId, { type: 'post', id }, []);
  await recountNotices(tx, { postId: id });
}
