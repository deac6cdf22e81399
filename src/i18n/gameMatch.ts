/** A match's reasons as sentences. */
import type { Position } from '@core/card/types';
import type { Match, MatchReason } from '@core/games/types';
import type { Language } from '@core/language';
import { gameRowStrings } from './gameRow';
import { wordsOf } from './strings';
import type { Strings } from './strings';

const matchStrings = {
  good: { en: 'Good match', ko: '잘 맞는 게임' },
  fair: { en: 'Fair match', ko: '해 볼 만한 게임' },
  poor: { en: 'Not your best match', ko: '잘 맞지는 않는 게임' },
  sameLevel: { en: 'Your level.', ko: '내 레벨이에요.' },
  otherLevel: {
    en: (levels: string) => `${levels} from you.`,
    ko: (levels: string) => `내 레벨보다 ${levels}예요.`,
  },
  even: {
    en: (roster: number, mine: number) => `The roster averages ${roster}, and you are ${mine}.`,
    ko: (roster: number, mine: number) => `참가자 평균(${roster})이 나(${mine})와 비슷해요.`,
  },
  stronger: {
    en: (roster: number, mine: number) => `The roster averages ${roster}, well above your ${mine}.`,
    ko: (roster: number, mine: number) => `참가자 평균(${roster})이 나(${mine})보다 꽤 높아요.`,
  },
  weaker: {
    en: (roster: number, mine: number) => `The roster averages ${roster}, well below your ${mine}.`,
    ko: (roster: number, mine: number) => `참가자 평균(${roster})이 나(${mine})보다 꽤 낮아요.`,
  },
  needed: {
    en: (position: string) => `It has no ${position} yet.`,
    ko: (position: string) => `아직 ${position} 자리가 비어 있어요.`,
  },
  covered: {
    en: (position: string) => `It already has a ${position}.`,
    ko: (position: string) => `${position} 포지션은 이미 있어요.`,
  },
  clash: { en: 'It clashes with another game of yours.', ko: '내 다른 게임과 시간이 겹쳐요.' },
} satisfies Strings;

const positionWords: Record<Position, Record<Language, string>> = {
  PG: { en: 'point guard', ko: '포인트 가드' },
  SG: { en: 'shooting guard', ko: '슈팅 가드' },
  SF: { en: 'small forward', ko: '스몰 포워드' },
  PF: { en: 'power forward', ko: '파워 포워드' },
  C: { en: 'center', ko: '센터' },
};

/** `gap` is the game's level less the player's. */
export function levelGapInWords(gap: number, language: Language): string {
  const words = wordsOf(gameRowStrings, language);
  if (gap === 0) return words.yourLevel;
  return gap > 0 ? words.levelsUp(gap) : words.levelsDown(-gap);
}

function sentenceOf(reason: MatchReason, language: Language): string {
  const words = wordsOf(matchStrings, language);
  switch (reason.kind) {
    case 'level':
      return reason.gap === 0
        ? words.sameLevel
        : words.otherLevel(levelGapInWords(reason.gap, language));
    case 'overall':
      return words[reason.fit](reason.roster, reason.mine);
    case 'position':
      return (reason.needed ? words.needed : words.covered)(
        positionWords[reason.position][language],
      );
    case 'clash':
      return words.clash;
  }
}

export function matchInWords(
  match: Match,
  language: Language,
): { verdict: string; reasons: string } {
  return {
    verdict: wordsOf(matchStrings, language)[match.grade],
    reasons: match.reasons.map((reason) => sentenceOf(reason, language)).join(' '),
  };
}
