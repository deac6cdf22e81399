import type { Strings } from './strings';

/** The words of a player in a list. */
export const playerStrings = {
  overall: {
    en: (overall: number) => `overall ${overall}`,
    ko: (overall: number) => `종합 ${overall}`,
  },
  etiquette: {
    en: (score: string) => `etiquette ${score}`,
    ko: (score: string) => `매너 점수 ${score}`,
  },
  games: {
    en: (count: number) => (count === 1 ? '1 game' : `${count} games`),
    ko: (count: number) => `${count}게임`,
  },
  noShows: {
    en: (count: number) => (count === 1 ? '1 no-show' : `${count} no-shows`),
    ko: (count: number) => `노쇼 ${count}회`,
  },
} satisfies Strings;
