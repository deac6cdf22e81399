import type { Strings } from './strings';

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A post, wherever it appears. */
export const postStrings = {
  review: { en: 'Reviews', ko: '후기' },
  tip: { en: 'Tips', ko: '팁' },
  free: { en: 'Free talk', ko: '자유' },
  edited: { en: 'Edited', ko: '수정됨' },
  hidden: {
    en: 'Hidden by a moderator. Only you can see it.',
    ko: '운영진이 숨긴 글이에요. 나에게만 보여요.',
  },
  played: { en: 'Played in this game', ko: '이 게임에서 뛰었어요' },
  seatsLeft: {
    en: (count: number) => `${counted(count, 'seat')} left`,
    ko: (count: number) => `${count}자리 남음`,
  },
  like: {
    en: (count: number) => `Like, ${counted(count, 'like')}`,
    ko: (count: number) => `좋아요, ${count}개`,
  },
  unlike: {
    en: (count: number) => `Unlike, ${counted(count, 'like')}`,
    ko: (count: number) => `좋아요 취소, ${count}개`,
  },
  comments: {
    en: (count: number) => counted(count, 'comment'),
    ko: (count: number) => `댓글 ${count}개`,
  },
  save: { en: 'Save post', ko: '글 저장' },
  unsave: { en: 'Remove from saved', ko: '저장 취소' },
  photo: {
    en: (number: number, of: number) => `Photo ${number} of ${of}`,
    ko: (number: number, of: number) => `사진 ${of}장 중 ${number}번째`,
  },
  menu: { en: 'Post options', ko: '글 메뉴' },
  deleteTitle: { en: 'Delete this post?', ko: '이 글을 삭제할까요?' },
  deleteBody: { en: 'Its comments and likes go with it.', ko: '댓글과 좋아요도 함께 사라져요.' },
  deleted: { en: 'Post deleted.', ko: '글을 삭제했어요.' },
  write: { en: 'Write a post', ko: '글쓰기' },
  posts: { en: 'Posts', ko: '작성한 글' },
  myPosts: { en: 'My posts', ko: '내 글' },
  saved: { en: 'Saved', ko: '저장한 글' },
  courtReviews: { en: 'Reviews of this court', ko: '이 코트 후기' },
  seeAll: { en: 'See all', ko: '모두 보기' },
} satisfies Strings;
