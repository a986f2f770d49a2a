import type { Language } from '../schemas/language.ts';

/** Errors in `date-holidays`, by country and English title: the right title, or null to omit. */
export const HOLIDAY_CORRECTIONS: Record<string, Record<string, string | null>> = {
  // The library lists 24 April, a day of mourning, as Mother's Day.
  AM: { 'Mother’s Day': 'Genocide Remembrance Day' },
  // The library has the second Monday of May; occasions.ts supplies the Sunday.
  HN: { 'Mother’s Day': null },
};

/** Translations by English title. They fill the languages that `date-holidays` lacks. */
export const HOLIDAY_TITLES: Record<string, Partial<Record<Language, string>>> = {};
