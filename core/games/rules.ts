/** Who may do what to a game, and when. The server enforces these, and the app asks them too. */
import { LEVELS } from '../card/types';
import type { Level } from '../card/types';
import { cutOffOf, isLive, isUpcoming, startOf, statusAt } from './timing';
import type { Scheduled } from './timing';
import type { MyState } from './types';

export type JoinRefusal =
  | 'blocked'
  | 'wrong_state'
  | 'removed'
  | 'closed'
  | 'level_too_far'
  | 'full'
  | 'overlap'
  | 'level_gap';

export interface ViewedGame extends Scheduled {
  myState: MyState;
}

/** A `Game` fits as it is. A list's row lacks `blocked` and `clash`, which then count as absent. */
export interface JoinableGame extends ViewedGame {
  level: Level;
  blocked?: boolean;
  clash?: object | null;
}

export interface JoinChoices {
  acceptLevelGap?: boolean;
  waitlist?: boolean;
}

/** The game's level less the player's: 1 is one level up, -1 one level down. */
export function levelGap(gameLevel: Level, myLevel: Level): number {
  return LEVELS.indexOf(gameLevel) - LEVELS.indexOf(myLevel);
}

export function isTooFar(gameLevel: Level, myLevel: Level): boolean {
  return Math.abs(levelGap(gameLevel, myLevel)) > 1;
}

export function isOnRoster(state: MyState): boolean {
  return state === 'host' || state === 'approved';
}

/** Whether this state keeps the player from other games at the same time. */
export function holdsTime(state: MyState): boolean {
  return isOnRoster(state) || state === 'pending';
}

export function isEntered(state: MyState): boolean {
  return holdsTime(state) || state === 'waitlisted';
}

/**
 * The first reason that a player cannot join, or null. For one who is already in, joining again
 * changes nothing and is not refused. A place in line holds no time, so it cannot overlap.
 */
export function joinRefusal(
  game: JoinableGame,
  myLevel: Level,
  now: number,
  { acceptLevelGap, waitlist }: JoinChoices = {},
): JoinRefusal | null {
  const status = statusAt(game, now);
  if (game.blocked) return 'blocked';
  if (!isLive(status)) return 'wrong_state';
  if (game.myState === 'removed') return 'removed';
  if (holdsTime(game.myState)) return null;
  if (game.myState === 'waitlisted' && status === 'full') return null;
  if (now >= cutOffOf(game)) return 'closed';
  if (isTooFar(game.level, myLevel)) return 'level_too_far';
  if (status === 'full' && !waitlist) return 'full';
  if (status === 'open' && game.clash) return 'overlap';
  if (game.level !== myLevel && !acceptLevelGap) return 'level_gap';
  return null;
}

export function canLeave(game: ViewedGame, now: number): boolean {
  return game.myState !== 'host' && isEntered(game.myState) && isUpcoming(game, now);
}

/** Approving, removing, editing and cancelling are the host's, until the start. */
export function canManage(game: ViewedGame, now: number): boolean {
  return game.myState === 'host' && isUpcoming(game, now);
}

export function canAnnounce(game: ViewedGame, now: number): boolean {
  return game.myState === 'host' && isLive(statusAt(game, now));
}

export function canFinish(game: ViewedGame, now: number): boolean {
  return canAnnounce(game, now) && now >= startOf(game);
}

/** Anyone who was on a past game's roster may copy it and invite the others. */
export function canRunBack(game: ViewedGame, now: number): boolean {
  return isOnRoster(game.myState) && !isLive(statusAt(game, now));
}

export function canSplitTeams(game: { joinedCount: number }): boolean {
  return game.joinedCount >= 2;
}
