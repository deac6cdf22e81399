import type { EtiquetteTag } from '@core/ratings/types';
import type { Phrase } from '@core/language';
import type { Strings } from './strings';

export const tagNames: Record<EtiquetteTag, Phrase> = {
  'on-time': { en: 'On time', ko: '시간 엄수' },
  'fair-play': { en: 'Fair play', ko: '페어플레이' },
  'good-communication': { en: 'Good communication', ko: '소통이 좋아요' },
  'no-show': { en: 'No-show', ko: '노쇼' },
};

export const profileStrings = {
  player: { en: 'Player', ko: '선수' },
  pitch: {
    en: 'Your card gets you into games at your level. It takes under a minute to build.',
    ko: '카드가 있으면 내 레벨에 맞는 게임에 들어갈 수 있어요. 1분이면 만들어요.',
  },
  etiquette: { en: 'Etiquette', ko: '매너 점수' },
  games: { en: 'Games', ko: '게임' },
  noShows: { en: 'No-shows', ko: '노쇼' },
  reviews: { en: 'Recent reviews', ko: '최근 받은 평가' },
  noReviews: {
    en: 'No tags yet. Co-players give them after a game.',
    ko: '아직 받은 태그가 없어요. 게임이 끝나면 함께 뛴 선수들이 남겨요.',
  },
  showBack: { en: 'Flip card', ko: '카드 뒤집기' },
  showFront: { en: 'Flip back', ko: '앞면 보기' },
  edit: { en: 'Edit card', ko: '카드 수정' },
  myGames: { en: 'My games', ko: '내 게임' },
  myListings: { en: 'My listings', ko: '내 판매 글' },
  savedPosts: { en: 'Saved posts', ko: '저장한 글' },
  tips: {
    en: (skill: string) => `Tips to improve: ${skill}`,
    ko: (skill: string) => `${skill} 실력을 키우는 팁`,
  },
  settings: { en: 'Settings', ko: '설정' },
  message: { en: 'Message', ko: '메시지 보내기' },
  compare: { en: 'Compare', ko: '비교하기' },
  compareTitle: { en: 'Compared with my card', ko: '내 카드와 비교' },
  me: { en: 'Me', ko: '나' },
  overall: { en: 'Overall', ko: '종합' },
  shareImage: { en: 'Share as an image', ko: '이미지로 공유' },
  shareLink: { en: 'Share a link', ko: '링크로 공유' },
  imageFailed: {
    en: 'Could not make the image. Try again.',
    ko: '이미지를 만들지 못했어요. 다시 시도해 주세요.',
  },
  feltTitle: { en: 'Only you can see this', ko: '나에게만 보여요' },
  felt: {
    en: (level: string) =>
      `Most of your co-players felt you play closer to ${level}. Games there may be more fun.`,
    ko: (level: string) =>
      `함께 뛴 선수 대부분이 ${level}에 더 가깝다고 느꼈어요. 그 레벨의 게임이 더 재미있을 수 있어요.`,
  },
  changeLevel: { en: 'Review my level', ko: '내 레벨 살펴보기' },
} satisfies Strings;
