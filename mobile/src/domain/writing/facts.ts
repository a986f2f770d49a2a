import { findUrls } from '../text/urls';
import { hasCue, toSearchText } from './cues';
import type { Lexicon } from './lexicon';

export type FactKind = 'url' | 'mention' | 'price' | 'date' | 'time' | 'quantity';

export function findFactKinds(
  text: string,
  searchText: string,
  { calendar, signals }: Lexicon,
): FactKind[] {
  const hasDigit = searchText.includes('0');
  const kinds: FactKind[] = [];
  if (text.includes('.') && findUrls(text).length > 0) kinds.push('url');
  if (text.includes('@')) kinds.push('mention');
  if (hasDigit && (/[$€£¥₹]/.test(text) || hasCue(searchText, signals.currencyWords)))
    kinds.push('price');
  if (/\d[/.]\d\d?[/.]|\d\/\d\d/.test(text) || hasCue(searchText, calendar.dateWords))
    kinds.push('date');
  if (calendar.timePattern.test(text)) kinds.push('time');
  if (hasDigit && kinds.length === 0) kinds.push('quantity');
  return kinds;
}

/** Returns the URLs, mentions and numbers of `text`, which no rewrite may drop or invent. */
export function listLiteralFacts(text: string): string[] {
  const urls = findUrls(text).map(({ start, end }) => text.slice(start, end));
  return [...urls, ...(text.match(/@\w+|\d+/g) ?? [])].map(fact => fact.toLowerCase());
}

export function isDateOrTime(text: string, { calendar }: Lexicon): boolean {
  return calendar.timePattern.test(text) || hasCue(toSearchText(text), calendar.dateWords);
}
