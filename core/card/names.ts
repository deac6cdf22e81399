/** What the card's terms are called, on screen and in link previews. */
import type { Phrase } from '../language';
import type { Attribute, Level, Playstyle } from './types';

export const levelNames: Record<Level, Phrase> = {
  beginner: { en: 'Beginner', ko: '초급' },
  intermediate: { en: 'Intermediate', ko: '중급' },
  advanced: { en: 'Advanced', ko: '상급' },
};

export const playstyleNames: Record<Playstyle, Phrase> = {
  shooter: { en: 'Shooter', ko: '슈터' },
  slasher: { en: 'Slasher', ko: '슬래셔' },
  playmaker: { en: 'Playmaker', ko: '플레이메이커' },
  lockdown: { en: 'Lockdown', ko: '전문 수비수' },
  rebounder: { en: 'Rebounder', ko: '리바운더' },
  'all-round': { en: 'All-round', ko: '올라운더' },
};

export const attributeNames: Record<Attribute, Phrase> = {
  three: { en: '3-point', ko: '3점슛' },
  mid: { en: 'Mid', ko: '중거리' },
  dribble: { en: 'Dribble', ko: '드리블' },
  pass: { en: 'Pass', ko: '패스' },
  speed: { en: 'Speed', ko: '스피드' },
  stamina: { en: 'Stamina', ko: '체력' },
  defense: { en: 'Defense', ko: '수비' },
};
