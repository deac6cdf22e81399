/** A 4 px grid, square corners and hard borders. */

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const STROKE = 2;
/** The smallest thing that a thumb is asked to hit. */
export const TOUCH_SIZE = 44;
/** In a wide window the app stays a phone-width column. */
export const COLUMN_WIDTH = 480;

export const motionTimes = { tap: 80, short: 160, long: 260 } as const;
