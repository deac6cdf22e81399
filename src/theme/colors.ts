/** The one dark theme. No colour is written outside this folder. */
import type { Level, Position } from '@core/card/types';
import type { Match } from '@core/games/types';

export const grounds = {
  ground: '#1A1A2E',
  panel: '#0E0E1A',
  raised: '#262842',
} as const;

/** Each reaches 4.5:1 on every ground, and on its own wash. */
export const inks = {
  text: '#F5F5F5',
  muted: '#A9A9C2',
  gold: '#FFD54F',
  orange: '#FF9F2E',
  green: '#6FCF7A',
  blue: '#5AB2FF',
  coral: '#FF847A',
} as const;

export const colors = {
  ...grounds,
  ...inks,
  line: '#44476B',
  /** The border of a field or control, at 3:1 or more. */
  edge: '#7A7DA3',
  goldShadow: '#A8841A',
  scrim: '#000000B3',
  clear: 'transparent',
} as const;

export type Ink = keyof typeof inks;

export const levelInks: Record<Level, Ink> = {
  beginner: 'green',
  intermediate: 'blue',
  advanced: 'coral',
};
export const positionInks: Record<Position, Ink> = {
  PG: 'blue',
  SG: 'green',
  SF: 'gold',
  PF: 'orange',
  C: 'coral',
};

export const matchInks: Record<Match['grade'], Ink> = {
  good: 'green',
  fair: 'blue',
  poor: 'orange',
};

/** The faint fill behind an outlined control of that ink. */
export function wash(ink: Ink): string {
  return `${inks[ink]}1F`;
}
