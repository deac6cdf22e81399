import { DAY } from '../time';
import type { RatingWindow } from './types';

export const RATING_PERIOD = 7 * DAY;
/** This many raters in one game make a no-show. */
export const NO_SHOW_WITNESSES = 2;
export const MOST_STANDOUTS = 2;
/** "Recent reviews" count the tags of this many latest ratings. */
export const RECENT_RATINGS = 20;

export function ratingWindow(finishedAt: Date | null, now: Date): RatingWindow {
  if (!finishedAt) return 'early';
  return now.getTime() < finishedAt.getTime() + RATING_PERIOD ? 'open' : 'closed';
}

export function ratingsCloseAt(finishedAt: Date): string {
  return new Date(finishedAt.getTime() + RATING_PERIOD).toISOString();
}
