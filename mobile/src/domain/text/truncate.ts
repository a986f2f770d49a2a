import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { findUrls } from './urls';

// Excludes no-break spaces, which hold `5 €` and French punctuation together.
const BREAKING_SPACE = /[^\S\u00A0\u202F]/;

/** Returns the ascending indices of `text` that lie inside neither a grapheme nor a URL. */
function findCutIndices(text: string): number[] {
  const urls = findUrls(text);
  const cutIndices: number[] = [];
  let urlIndex = 0;
  let index = 0;
  for (const grapheme of splitGraphemes(text)) {
    while ((urls[urlIndex]?.end ?? Infinity) <= index) urlIndex += 1;
    if (index <= (urls[urlIndex]?.start ?? Infinity)) cutIndices.push(index);
    index += grapheme.length;
  }
  return cutIndices;
}

function searchLongestPrefix(
  text: string,
  cutIndices: number[],
  isWithinLimit: (prefix: string) => boolean,
): string {
  let longestPrefix = '';
  let low = 0;
  let high = cutIndices.length - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const prefix = text.slice(0, cutIndices[middle]).trimEnd();
    if (isWithinLimit(prefix)) {
      longestPrefix = prefix;
      low = middle + 1;
    } else {
      high = middle - 1;
    }
  }
  return longestPrefix;
}

/**
 * Returns the longest prefix of whole words that satisfies `isWithinLimit`. If the first word is
 * already too long, it is cut between graphemes. A URL is never cut.
 */
export function truncateToFit(text: string, isWithinLimit: (prefix: string) => boolean): string {
  if (isWithinLimit(text)) return text;
  const cutIndices = findCutIndices(text);
  const wordEnds = cutIndices.filter(index => BREAKING_SPACE.test(text.charAt(index)));
  return (
    searchLongestPrefix(text, wordEnds, isWithinLimit) ||
    searchLongestPrefix(text, cutIndices, isWithinLimit)
  );
}
