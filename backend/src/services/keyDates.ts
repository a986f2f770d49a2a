import { type Occasion, OCCASIONS } from '../data/occasions.ts';
import type { KeyDate } from '../schemas/keyDate.ts';
import { type Holiday, listHolidays, resolveDateRule } from '../sources/holidays.ts';

/** Matches the English titles of days of mourning, remembrance and penitence. */
const SOLEMN_TITLE =
  /memori|remembr|commemorat|mourn|martyr|genocide|holocaust|victim|fallen|\bdead\b|death|passing|armistice|veteran|anzac|slavery|reconciliation|repentance|all souls|all saints|good friday|maundy|holy (thursday|saturday)|ash wednesday|yom kippur|ashura|tisha|totensonntag|qingming|tomb/i;

/** Merges a country's holidays with the marketing occasions, sorted by date. */
export function listKeyDates(country: string, year: number): KeyDate[] {
  const holidays = listHolidays(country, year).map(holiday => describeHoliday(country, holiday));
  const listedTags = new Set(holidays.flatMap(holiday => holiday.tags));
  const occasions = OCCASIONS.filter(({ id }) => !listedTags.has(id)).flatMap(occasion =>
    listOccasionDates(occasion, country, year).map(date =>
      describeOccasion(country, date, occasion),
    ),
  );

  const keyDates = new Map([...holidays, ...occasions].map(item => [item.date + item.title, item]));
  return [...keyDates.values()].toSorted((a, b) => a.date.localeCompare(b.date));
}

function listOccasionDates({ rules }: Occasion, country: string, year: number): string[] {
  const match = rules.find(({ countries }) => countries?.includes(country) ?? true);
  return match ? resolveDateRule(match.rule, year) : [];
}

function describeOccasion(country: string, date: string, { id, titles, tags }: Occasion): KeyDate {
  return { date, country, title: titles.en, titles, tags: [...tags, id] };
}

function describeHoliday(country: string, { date, title, titles, isDayOff }: Holiday): KeyDate {
  const occasion = OCCASIONS.find(
    candidate => candidate.titles.en === title || candidate.aliases?.includes(title),
  );
  const keyDate = occasion
    ? describeOccasion(country, date, occasion)
    : { date, country, title, titles, tags: SOLEMN_TITLE.test(title) ? ['solemn'] : [] };
  return isDayOff ? { ...keyDate, tags: ['holiday', ...keyDate.tags] } : keyDate;
}
