/** When things happen to a game. Times are epoch milliseconds. */
import type { Phrase } from '../language';
import { DAY, HOUR, MINUTE } from '../time';
import type { GameStatus } from './types';

export const JOIN_CUT_OFF = 30 * MINUTE;
export const AUTO_FINISH_AFTER = 6 * HOUR;
export const FURTHEST_START = 90 * DAY;
export const REMINDER_BEFORE = 2 * HOUR;

export interface Timed {
  startAt: string | Date;
  durationMin: number;
}

export interface Scheduled extends Timed {
  status: GameStatus;
}

export function startOf({ startAt }: Pick<Timed, 'startAt'>): number {
  return new Date(startAt).getTime();
}

export function endOf(game: Timed): number {
  return startOf(game) + game.durationMin * MINUTE;
}

/** The first moment at which joining is closed. */
export function cutOffOf(game: Pick<Timed, 'startAt'>): number {
  return startOf(game) - JOIN_CUT_OFF;
}

export function autoFinishOf(game: Timed): number {
  return endOf(game) + AUTO_FINISH_AFTER;
}

/** Neither cancelled nor finished. */
export function isLive(status: GameStatus): boolean {
  return status === 'open' || status === 'full';
}

/** A game is finished from its moment on, whether or not that has been stored yet. */
export function statusAt(game: Scheduled, now: number): GameStatus {
  return isLive(game.status) && now >= autoFinishOf(game) ? 'finished' : game.status;
}

export function isUpcoming(game: Scheduled, now: number): boolean {
  return isLive(game.status) && now < startOf(game);
}

/** Why a game cannot be set to start then, if it cannot. */
export function startProblem(startAt: string | Date, now: number): Phrase | null {
  if (cutOffOf({ startAt }) <= now) {
    return {
      en: 'Pick a start more than 30 minutes from now.',
      ko: '지금부터 30분이 지난 뒤의 시간을 골라 주세요.',
    };
  }
  if (startOf({ startAt }) > now + FURTHEST_START) {
    return { en: 'Pick a start within 90 days.', ko: '90일 안의 날짜를 골라 주세요.' };
  }
  return null;
}
