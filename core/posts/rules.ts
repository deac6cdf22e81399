import { HOUR } from '../time';

export const POST_LIMITS = { title: 60, body: 5000, images: 4, comment: 1000 };

/** In Popular a comment counts as two likes, and both lose half their weight each day. */
export const POPULARITY = { likesPerComment: 2, halfLife: 24 * HOUR };

/** How long the cursors of one first page of Popular keep its ranking. */
export const RANKING_PINNED_FOR = HOUR;
