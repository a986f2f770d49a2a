export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the current time in milliseconds since the Unix epoch. */
export type Clock = () => number;
