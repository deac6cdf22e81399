import type { Strings } from './strings';

export const ratingStrings = {
  title: { en: 'Rate players', ko: '매너 평가' },
  pitch: {
    en: 'Sign in to rate the people you played with.',
    ko: '로그인하면 함께 뛴 선수를 평가할 수 있어요.',
  },
  intro: {
    en: (until: string) =>
      `Stars are for etiquette, not skill. Nobody sees who gave them, and they cannot be changed. Open until ${until}.`,
    ko: (until: string) =>
      `실력이 아닌 매너에 주는 별이에요. 누가 줬는지는 보이지 않고, 나중에 바꿀 수 없어요. ${until}까지 평가할 수 있어요.`,
  },
  fillAll: { en: 'Give everyone 5 stars', ko: '모두에게 별 5개' },
  fillRest: { en: 'Give the rest 5 stars', ko: '나머지에게 별 5개' },
  starsFor: { en: (name: string) => `Stars for ${name}`, ko: (name: string) => `${name} 별점` },
  stars: {
    en: (count: number) => (count === 1 ? '1 star' : `${count} stars`),
    ko: (count: number) => `별 ${count}개`,
  },
  needsStars: { en: 'Add stars to send this rating.', ko: '별점을 골라야 보낼 수 있어요.' },
  more: { en: 'Level and strengths (optional)', ko: '레벨과 강점 (선택)' },
  felt: {
    en: (level: string) => `Their card says ${level}. It felt…`,
    ko: (level: string) => `카드에는 ${level}이에요. 실제로는…`,
  },
  lower: { en: 'Lower', ko: '더 낮아요' },
  right: { en: 'About right', ko: '딱 맞아요' },
  higher: { en: 'Higher', ko: '더 높아요' },
  standouts: { en: 'What stood out? Up to two.', ko: '돋보인 능력은? 2개까지' },
  concealed: { en: 'Hidden player', ko: '표시되지 않는 선수' },
  submit: {
    en: (count: number) =>
      count === 0 ? 'Submit' : count === 1 ? 'Submit 1 rating' : `Submit ${count} ratings`,
    ko: (count: number) => (count === 0 ? '평가 보내기' : `${count}명 평가 보내기`),
  },
  sent: { en: 'Ratings sent. Thank you!', ko: '평가를 보냈어요. 고마워요!' },
  ratedAlready: {
    en: (count: number) => `You have already rated ${count}.`,
    ko: (count: number) => `${count}명은 이미 평가했어요.`,
  },
  closed: { en: 'Ratings are closed', ko: '평가 기간이 끝났어요' },
  closedHint: {
    en: 'They are open for 7 days after a game finishes.',
    ko: '게임이 끝난 뒤 7일 동안만 평가할 수 있어요.',
  },
  early: { en: 'Not finished yet', ko: '아직 끝나지 않았어요' },
  earlyHint: { en: 'Ratings open when the game finishes.', ko: '게임이 끝나면 평가할 수 있어요.' },
  allRated: { en: 'Nobody is left to rate', ko: '평가할 선수가 더 없어요' },
  allRatedHint: {
    en: 'Ratings keep games friendly. Thank you.',
    ko: '평가 덕분에 코트가 더 즐거워져요. 고마워요.',
  },
  outsider: { en: 'For the players of this game', ko: '함께 뛴 선수만 평가할 수 있어요' },
  toGame: { en: 'Open the game', ko: '게임 보기' },
} satisfies Strings;
