import { type SerializedResponse, serializeResponse } from '../core/serializedResponse.ts';
import { type Clock, HOUR_MS } from '../core/time.ts';
import { listKeyDates } from './keyDates.ts';

const MAX_AGE_SECONDS = 3600;

/** Returns a getter for the key dates of this year and the next, computed once a year. */
export function createKeyDateCache(clock: Clock) {
  const entries = new Map<string, { year: number; response: SerializedResponse }>();

  return function getKeyDates(country: string): SerializedResponse {
    // The year of the last time zone, so that New Year's Eve stays listed until it ends everywhere.
    const year = new Date(clock() - 12 * HOUR_MS).getUTCFullYear();
    const entry = entries.get(country);
    if (entry?.year === year) return entry.response;

    const keyDates = [...listKeyDates(country, year), ...listKeyDates(country, year + 1)];
    const response = serializeResponse(keyDates, MAX_AGE_SECONDS);
    entries.set(country, { year, response });
    return response;
  };
}
