export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** A night ends by itself this long after its start. */
export const LONGEST_NIGHT_MS = 24 * HOUR_MS;
