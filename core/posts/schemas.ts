import * as yup from 'yup';
import { ATTRIBUTES } from '../card/types';
import { choice, flag, id, listOf, text } from '../fields';
import { photoList } from '../media/schemas';
import { MAX_PAGE_SIZE } from '../paging';
import { pagingFields } from '../pagingFields';
import { MAX_SEARCH_LENGTH } from '../search';
import { POST_LIMITS } from './rules';
import { POST_SORTS, POST_TABS } from './types';

export const postSchema = yup.object({
  tab: choice(POST_TABS).required({ en: 'Pick a tab.', ko: '게시판을 골라 주세요.' }),
  title: text(2, POST_LIMITS.title).required(),
  body: text(1, POST_LIMITS.body).required(),
  images: photoList(0, POST_LIMITS.images),
  /** Kept only on a tip. */
  attribute: choice(ATTRIBUTES).nullable(),
  gameId: id().nullable(),
});
export type PostInput = yup.InferType<typeof postSchema>;

export const postEditSchema = postSchema.partial();
export type PostEdit = yup.InferType<typeof postEditSchema>;

export const postSearchSchema = yup.object({
  ...pagingFields,
  sort: choice(POST_SORTS).default('latest'),
  tab: choice(POST_TABS),
  attribute: choice(ATTRIBUTES),
  authorId: id(),
  courtId: id(),
  q: text(1, MAX_SEARCH_LENGTH),
});
export type PostSearch = yup.InferType<typeof postSearchSchema>;

export const attachedGamesSchema = yup.object({
  ids: listOf(id().required(), 1, MAX_PAGE_SIZE)
    .transform((cast: unknown, sent: unknown) =>
      typeof sent === 'string' ? sent.split(',') : cast,
    )
    .required(),
});

export const commentEditSchema = yup.object({ body: text(1, POST_LIMITS.comment).required() });

export const commentSchema = commentEditSchema.shape({ parentId: id().nullable() });
export type CommentInput = yup.InferType<typeof commentSchema>;

export const commentListSchema = yup.object({
  ...pagingFields,
  /** Puts each reply right after its thread's earlier comments. */
  threaded: flag(),
});
export type CommentList = yup.InferType<typeof commentListSchema>;
