import type { Strings } from './strings';

export const gameTeamsStrings = {
  title: { en: 'Fair teams', ko: '팀 나누기' },
  gold: { en: 'Gold team', ko: '골드 팀' },
  blue: { en: 'Blue team', ko: '블루 팀' },
  average: { en: (mean: string) => `Average ${mean}`, ko: (mean: string) => `평균 ${mean}` },
  fairest: { en: 'The fairest split', ko: '가장 공평한 조합' },
  rank: {
    en: (rank: number, count: number) => `Split ${rank} of ${count}`,
    ko: (rank: number, count: number) => `${count}개 중 ${rank}번째 조합`,
  },
  gap: {
    en: (gap: string) =>
      `The averages are ${gap} apart, with positions spread as evenly as that allows.`,
    ko: (gap: string) => `두 팀의 평균 차이는 ${gap}점이에요. 포지션도 최대한 고르게 나눴어요.`,
  },
  next: { en: 'Next-best split', ko: '다음 조합 보기' },
  first: { en: 'Back to the fairest', ko: '첫 조합으로' },
  tooFew: { en: 'Not enough players yet', ko: '아직 인원이 부족해요' },
  tooFewHint: {
    en: 'Teams can be made once two players are on the roster.',
    ko: '참가자가 두 명 이상이면 팀을 나눌 수 있어요.',
  },
} satisfies Strings;
