import type { Sex } from '@/types/records';

/** Widmark's r: the share of body weight that alcohol spreads through. */
export const DISTRIBUTION_RATIO: Record<Sex, number> = { female: 0.55, male: 0.68 };

export const ABSORPTION_MINUTES = 30;
export const HIGH_SIDE_ELIMINATION_PCT_PER_H = 0.01;
export const PACING_STEP_MINUTES = 5;
export const DRAWN_AHEAD_MINUTES = 12 * 60;

/** From here on, the signal adds its emergency line. */
export const VERY_HIGH_PCT = 0.2;
