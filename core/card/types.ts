import type { Look } from './look';

export const POSITIONS = ['PG', 'SG', 'SF', 'PF', 'C'] as const;
export const PLAYSTYLES = [
  'shooter',
  'slasher',
  'playmaker',
  'lockdown',
  'rebounder',
  'all-round',
] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const ATTRIBUTES = [
  'three',
  'mid',
  'dribble',
  'pass',
  'speed',
  'stamina',
  'defense',
] as const;

export type Position = (typeof POSITIONS)[number];
export type Playstyle = (typeof PLAYSTYLES)[number];
export type Level = (typeof LEVELS)[number];
export type Attribute = (typeof ATTRIBUTES)[number];
export type Attributes = Record<Attribute, number>;

export interface Card extends Attributes {
  position: Position;
  playstyle: Playstyle;
  level: Level;
  overall: number;
  look: Look;
}

/** A player inside another thing: a roster, a post, a chat. */
export interface Mini {
  id: string;
  nickname: string;
  photoUrl: string | null;
  position: Position;
  playstyle: Playstyle;
  level: Level;
  overall: number;
  look: Look;
  isSample: boolean;
}

export interface Etiquette {
  score: number;
  count: number;
  noShowCount: number;
}

export interface Player {
  id: string;
  nickname: string;
  photoUrl: string | null;
  isSample: boolean;
  card: Card;
  etiquette: Etiquette;
  gamesPlayed: number;
  tags: Record<string, number>;
}
