import { findUrls } from '../text/urls';
import { hasCue, toSearchText } from './cues';
import type { Lexicon } from './lexicon';
import { isStopWord } from './words';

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

const MIN_SUBJECT_WORDS = 2;

/** Splits "20% off rye this Saturday" into its subject and its closing date phrase. */
export function splitClosingDate(
  text: string,
  lexicon: Lexicon,
): { what: string; when: string } | null {
  const words = text.replace(/[.!]$/, '').split(' ');
  const isConnector = (word: string) =>
    lexicon.calendar.dateConnectors.includes(word.toLowerCase());
  const isDatePart = (word: string) =>
    isConnector(word) || /^\d[\d:.–-]*[a-z]{0,2}$/.test(word) || isDateOrTime(word, lexicon);

  let startIndex = words.length;
  while (startIndex > 0 && isDatePart(words[startIndex - 1] ?? '')) startIndex -= 1;
  const what = words.slice(0, startIndex).join(' ');
  const when = words.slice(startIndex).join(' ');
  const isSeparable =
    startIndex >= MIN_SUBJECT_WORDS &&
    isConnector(words[startIndex] ?? '') &&
    isDateOrTime(when, lexicon) &&
    !isStopWord(words[startIndex - 1] ?? '', lexicon.grammar) &&
    !/[,:–]/.test(what) &&
    !isDateOrTime(what, lexicon);
  return isSeparable ? { what, when } : null;
}
