import type { Strings } from './strings';

/** The words on the card, front and back. */
export const cardStrings = {
  bronze: { en: 'Bronze card', ko: '브론즈 카드' },
  silver: { en: 'Silver card', ko: '실버 카드' },
  gold: { en: 'Gold card', ko: '골드 카드' },
  diamond: { en: 'Diamond card', ko: '다이아 카드' },
  unnamed: { en: 'Your name', ko: '내 닉네임' },
  levelConfirmed: {
    en: (count: number) => `Level confirmed by ${count} co-players`,
    ko: (count: number) => `함께 뛴 ${count}명이 레벨을 인정했어요`,
  },
  confirmedBy: {
    en: (count: number) => `confirmed by ${count}`,
    ko: (count: number) => `${count}명 인정`,
  },
  played: { en: (count: number) => `${count}+ games`, ko: (count: number) => `${count}게임+` },
  hosted: {
    en: (count: number) => `Hosted ${count}+`,
    ko: (count: number) => `호스트 ${count}회+`,
  },
  onTime: {
    en: (count: number) => `On time ${count}+`,
    ko: (count: number) => `시간 엄수 ${count}+`,
  },
  history: { en: 'Overall over time', ko: '종합 점수 변화' },
  unchangedSince: {
    en: (day: string) => `No change yet. Card made: ${day}`,
    ko: (day: string) => `아직 변화가 없어요. 만든 날: ${day}`,
  },
  gamesPlayed: { en: 'Played', ko: '뛴 게임' },
  gamesHosted: { en: 'Hosted', ko: '연 게임' },
  ratings: { en: 'Ratings', ko: '받은 평가' },
  among: {
    en: (count: number, level: string) => `Among ${count.toLocaleString('en')} ${level} players`,
    ko: (count: number, level: string) => `${level} 선수 ${count.toLocaleString('ko')}명 중`,
  },
  top: { en: (percent: number) => `Top ${percent}%`, ko: (percent: number) => `상위 ${percent}%` },
  tooFewPeers: {
    en: (count: number, least: number) =>
      `Rankings appear once this level has ${least} players. It has ${count}.`,
    ko: (count: number, least: number) =>
      `같은 레벨 선수가 ${least}명이 되면 순위가 나와요. 지금은 ${count}명이에요.`,
  },
  nextBadges: { en: 'Next badges', ko: '다음 배지' },
} satisfies Strings;
