import Holidays from 'date-holidays';
import { z } from 'zod';
import { HOLIDAY_CORRECTIONS, HOLIDAY_TITLES } from '../data/holidayTitles.ts';
import type { KeyDate } from '../schemas/keyDate.ts';
import { LANGUAGES } from '../schemas/language.ts';

export interface Holiday extends Pick<KeyDate, 'date' | 'title' | 'titles'> {
  isDayOff: boolean;
}

/** The library's types omit the fields of a rule. `name` holds the titles by language. */
const rulesSchema = z.array(
  z.object({ rule: z.string(), name: z.record(z.string(), z.string()).catch({}) }),
);

/** Lists the nationwide holidays and observances that `date-holidays` knows. */
export function listHolidays(country: string, year: number): Holiday[] {
  const calendar = new Holidays(country);
  const rules = rulesSchema.parse(calendar.getRules());
  const namesByRule = new Map(rules.map(({ rule, name }) => [rule, name]));
  const entries = calendar.getHolidays(year, 'en');
  const names = new Set(entries.map(entry => entry.name));

  return entries.flatMap(({ date, name: entryName, rule, type }) => {
    const name = entryName.replace(' (substitute day)', '');
    const corrections = HOLIDAY_CORRECTIONS[country] ?? {};
    const correctedTitle = corrections[rule] ?? corrections[name];
    // A substitute day would list its occasion a second time, on a date that is not the occasion's.
    if (correctedTitle === null || (name !== entryName && names.has(name))) return [];

    const title = correctedTitle ?? name;
    const translations: KeyDate['titles'] = {
      ...HOLIDAY_TITLES[title],
      ...(correctedTitle ? {} : namesByRule.get(rule)),
      en: title,
    };
    return {
      date: date.slice(0, 10),
      title,
      titles: Object.fromEntries(LANGUAGES.map(code => [code, translations[code] ?? title])),
      isDayOff: type === 'public' || type === 'bank',
    };
  });
}

/** Returns the dates in `year` of a `date-holidays` rule, such as `2nd sunday in May`. */
export function resolveDateRule(rule: string, year: number): string[] {
  const calendar = new Holidays();
  calendar.setHoliday(rule, rule);
  return calendar.getHolidays(year).map(({ date }) => date.slice(0, 10));
}
