import type { Language } from '../language';

export interface KeyDate {
  /** `YYYY-MM-DD`, without a time zone. */
  date: string;
  country: string;
  /** The English title. */
  title: string;
  /** A language can be absent; `getKeyDateTitle` then falls back to `title`. */
  titles: Partial<Record<Language, string>>;
  /** `holiday`, `celebration`, `commercial` and `solemn` as they apply, and the occasion's id. */
  tags: string[];
}

export function getKeyDateTitle(keyDate: KeyDate, language: Language): string {
  return keyDate.titles[language] ?? keyDate.title;
}

/** True only for a known happy or sales occasion: an untagged holiday can be a day of mourning. */
export function isPromotionalKeyDate({ tags }: KeyDate): boolean {
  return !tags.includes('solemn') && (tags.includes('celebration') || tags.includes('commercial'));
}
