import type { Strings } from './strings';

export const feedStrings = {
  order: { en: 'Order', ko: '정렬' },
  latest: { en: 'Latest', ko: '최신' },
  popular: { en: 'Popular', ko: '인기' },
  skill: { en: 'Skill', ko: '능력치' },
  anySkill: { en: 'All skills', ko: '전체' },
  newPosts: { en: 'New posts', ko: '새 글' },
  mine: { en: 'Saved and my posts', ko: '저장한 글과 내 글' },
  minePitch: {
    en: 'Keep the tips that you want to try, and find your own posts.',
    ko: '따라 해 볼 팁을 저장하고, 내가 쓴 글을 모아 보세요.',
  },
  nothingYet: { en: 'No posts yet', ko: '아직 글이 없어요' },
  reviewHint: {
    en: 'Played somewhere lately? Tell others how it was.',
    ko: '최근에 뛴 게임은 어땠나요? 첫 후기를 남겨 보세요.',
  },
  tipHint: {
    en: 'Share a drill or a habit that made you better.',
    ko: '실력이 늘었던 연습법이나 습관을 나눠 보세요.',
  },
  freeHint: {
    en: 'Ask a question, or find players for your next game.',
    ko: '궁금한 걸 묻거나 같이 뛸 사람을 찾아보세요.',
  },
  nothingSaved: { en: 'Nothing saved yet', ko: '저장한 글이 없어요' },
  savedHint: {
    en: 'Tap the bookmark on a post to keep it here.',
    ko: '글의 북마크를 누르면 여기에 모여요.',
  },
  browse: { en: 'Browse the community', ko: '커뮤니티 둘러보기' },
  searchPosts: { en: 'Search posts', ko: '글 검색' },
  searchHint: {
    en: 'A court, a skill, a shoe: any part of a title or body.',
    ko: '코트, 기술, 농구화 등 제목이나 내용의 일부로 찾아요.',
  },
  noMatch: { en: 'No posts match', ko: '검색 결과가 없어요' },
  noMatchHint: { en: 'Try fewer or shorter words.', ko: '더 짧은 단어로 검색해 보세요.' },
} satisfies Strings;
