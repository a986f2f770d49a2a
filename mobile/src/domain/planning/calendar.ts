import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const DAYS_PER_WEEK = 7;

/** Returns the day of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function formatLocalDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/**
 * Returns a wall-clock time on `localDate`, by default its start. A time that a daylight saving
 * change skips moves forward by the length of the gap.
 */
export function parseLocalDate(localDate: string, hours = 0, minutes = 0): Date {
  const [year = NaN, month = NaN, day = NaN] = localDate.split('-').map(Number);
  if (formatLocalDate(new Date(year, month - 1, day)) !== localDate) {
    throw new RangeError(`localDate must be an existing day as YYYY-MM-DD: "${localDate}"`);
  }
  return new Date(year, month - 1, day, hours, minutes);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function listLocalDates(firstLocalDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(firstLocalDate, index));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: Date): string {
  return formatLocalDate(startOfISOWeek(date));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDays(date: Date): string[] {
  return listLocalDates(getWeekStart(date), DAYS_PER_WEEK);
}

/** Half-open, as ISO 8601 strings in UTC, which compare in time order. */
export interface InstantRange {
  start: string;
  end: string;
}

export function getWeekRange(date: Date): InstantRange {
  const monday = getWeekStart(date);
  return {
    start: parseLocalDate(monday).toISOString(),
    end: parseLocalDate(addLocalDays(monday, DAYS_PER_WEEK)).toISOString(),
  };
}

export function isInRange(instant: string | null, { start, end }: InstantRange): boolean {
  return instant !== null && instant >= start && instant < end;
}

/** Keeps the wall-clock time of `scheduledAt`, also across a daylight saving change. */
export function moveDateToDay(scheduledAt: Date, targetLocalDate: string): Date {
  const date = parseLocalDate(targetLocalDate, scheduledAt.getHours(), scheduledAt.getMinutes());
  date.setSeconds(scheduledAt.getSeconds(), scheduledAt.getMilliseconds());
  return date;
}
