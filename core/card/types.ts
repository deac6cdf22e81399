import type { TagCounts } from '../ratings/types';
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

/** How many co-players vouch for the level (0 until enough do) and for each confirmed attribute. */
export interface Confirmation {
  level: number;
  attributes: Partial<Attributes>;
}

export interface Player {
  id: string;
  nickname: string;
  photoUrl: string | null;
  isSample: boolean;
  card: Card;
  etiquette: Etiquette;
  gamesPlayed: number;
  gamesHosted: number;
  tags: TagCounts;
  /** Over the latest ratings only. */
  recentTags: TagCounts;
  confirmed: Confirmation;
  /** Where most co-players would put this player. Null for everyone but the player. */
  suggestedLevel: Level | null;
}

export interface CardBack {
  /** The latest changes of overall, oldest first. */
  history: { at: string; overall: number }[];
  /** The players of the same level, this one included. */
  peerCount: number;
  /** 10 means the top tenth of them. Null while they are too few. */
  topPercent: Attributes | null;
}
