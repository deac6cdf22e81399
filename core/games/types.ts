import type { Attributes, Etiquette, Level, Mini, Position } from '../card/types';
import type { Court } from '../courts/types';
import type { Page } from '../paging';

export const FORMATS = ['3v3', '5v5', 'free'] as const;
export const RADII_KM = [1, 3, 5, 10] as const;
export const MY_GAMES_LISTS = ['upcoming', 'waiting', 'hosting', 'past'] as const;
/** In a weekly series: this game alone, or this and the later ones. */
export const SERIES_SCOPES = ['one', 'later'] as const;

export type Format = (typeof FORMATS)[number];
export type RadiusKm = (typeof RADII_KM)[number];
export type MyGamesList = (typeof MY_GAMES_LISTS)[number];
export type SeriesScope = (typeof SERIES_SCOPES)[number];
export type GameStatus = 'open' | 'full' | 'cancelled' | 'finished';
export type EntryState = 'pending' | 'approved' | 'waitlisted' | 'removed' | 'left';
export type MyState = EntryState | 'host' | null;

/** `concealed` marks a placeholder for someone blocked, hidden or deleted: only its `id` is theirs. */
export type SeatedPlayer = Mini & { concealed?: true };

export interface GameRow {
  id: string;
  title: string;
  level: Level;
  startAt: string;
  durationMin: number;
  capacity: number;
  format: Format;
  status: GameStatus;
  autoApprove: boolean;
  /** The host and the approved entrants. */
  joinedCount: number;
  seatsLeft: number;
  feeKrw: number | null;
  seriesId: string | null;
  court: Court;
  host: SeatedPlayer;
  myState: MyState;
  distanceM?: number;
}

export interface MyGameRow extends GameRow {
  /** From 1, while waitlisted. */
  placeInLine: number | null;
  /** Requests that wait for an answer. Zero for all but the host. */
  pendingCount: number;
}

export interface Standing {
  etiquette: Etiquette;
  gamesPlayed: number;
}

export interface Entry extends Standing {
  player: SeatedPlayer;
  state: EntryState;
}

export interface Announcement {
  id: string;
  body: string;
  createdAt: string;
}

/** The host and the approved entrants, less the viewer. */
export interface RosterSummary {
  /** Null when the viewer is alone on the roster. */
  meanOverall: number | null;
  positions: Position[];
}

export interface Game extends GameRow {
  note: string;
  finishedAt: string | null;
  hostStanding: Standing;
  /** Without the host, in the order they came. Pending and waitlisted entries are shown to the host alone. */
  entries: Entry[];
  roster: RosterSummary;
  /** Newest first, and empty for anyone who is not on the roster. */
  announcements: Announcement[];
  waitlistCount: number;
  /** From 1, while the viewer is waitlisted. */
  placeInLine: number | null;
  /** Another game of the viewer's at the same time. */
  clash: { id: string; title: string } | null;
  /** Whether a block stands between the viewer and the host. */
  blocked: boolean;
  /** How many games of its weekly series are still to come after it. */
  laterInSeries: number;
}

export type MatchReason =
  /** `gap` is the game's level less the player's: 1 is one level up. */
  | { kind: 'level'; gap: number }
  | { kind: 'overall'; fit: 'even' | 'stronger' | 'weaker'; roster: number; mine: number }
  | { kind: 'position'; position: Position; needed: boolean }
  | { kind: 'clash' };

export interface Match {
  grade: 'good' | 'fair' | 'poor';
  /** 0 to 100. */
  score: number;
  /** In `overall`, `stronger` and `weaker` describe the roster. */
  reasons: MatchReason[];
}

export interface MatchedGame extends GameRow {
  match: Match;
}

export interface CourtPin {
  court: Court;
  distanceM: number;
  count: number;
  levels: Level[];
  /** The soonest of its games. */
  gameId: string;
}

/** What one change to an empty search would find. Counts stop at `SUGGESTION_COUNT_LIMIT`. */
export interface Suggestions {
  /** The smallest wider radius that has games. */
  wider: { radiusKm: RadiusKm; count: number } | null;
  /** The first day after the search's `to` that has games, named by its first game's start. */
  later: { startAt: string; count: number } | null;
  anyLevel: number;
  full: number;
  /** The closest court anywhere that has an open game, whatever the filters. */
  nearest: { court: Court; distanceM: number } | null;
}

export const SUGGESTION_COUNT_LIMIT = 99;

/** All that Home shows beside the list. */
export interface Overview {
  /** The nearest courts that have games, nearest first. */
  pins: CourtPin[];
  /** The games under `pins`. With `moreCourts`, the radius holds more than these. */
  total: number;
  moreCourts: boolean;
  /** Up to three, best first. Empty without a card. */
  matches: MatchedGame[];
  /** The viewer's next game as host or approved entrant, or the one under way. */
  nextGame: MyGameRow | null;
  /** Only when the search found nothing. */
  suggestions: Suggestions | null;
}

export interface SearchPage extends Page<GameRow> {
  /** On the first page, when `overview=true` asks for it. */
  overview?: Overview;
}

export interface Team {
  /** `attributes` is null for a concealed player. */
  players: (SeatedPlayer & { attributes: Attributes | null })[];
  /** The team's mean. */
  overall: number;
  /** The team's mean of each. */
  attributes: Attributes;
}

export interface TeamSplit {
  teams: [Team, Team];
  /** The difference in mean overall. */
  gap: number;
}

export interface Teams extends TeamSplit {
  /** The next-best splits, in order. */
  alternatives: TeamSplit[];
}
