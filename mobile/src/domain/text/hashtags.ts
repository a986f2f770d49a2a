import type { NetworkId } from '../networks/network';
import type { TextRange } from './ranges';
import { replaceRanges } from './ranges';
import { findUrls } from './urls';

export interface HashtagMatch extends TextRange {
  /** As typed, without `#`. The range includes the `#`. */
  tag: string;
}

// Joiners and punctuation that are part of a word in Persian, Hebrew, Japanese, Tibetan or Catalan.
const WORD_PUNCTUATION =
  '_\\uA67E\\u05BE\\u05F3\\u05F4\\uFF5E\\u301C\\u309B\\u309C\\u30A0\\u30FB\\u3003\\u0F0B\\u0F0C\\u00B7\\u200C\\u200D';
const TAG_CHARACTERS = `\\p{L}\\p{M}\\p{Nd}${WORD_PUNCTUATION}`;

// The lookahead excludes the keycap emoji.
const HASHTAG = new RegExp(`#(?![\\uFE0F\\u20E3])[${TAG_CHARACTERS}]+`, 'uy');
// A variation selector is a mark, but it ends an emoji. `&#` starts an HTML entity.
const ENDS_INSIDE_WORD = new RegExp(`(?![\\uFE0E\\uFE0F])[&${TAG_CHARACTERS}]$`, 'u');
const NON_TAG_CHARACTER = new RegExp(`[^${TAG_CHARACTERS}]\\uFE0F?\\u200D?|[\\uFE0F\\u20E3]`, 'gu');
const LETTER_OR_MARK = /[\p{L}\p{M}]/u;
const ASCII_TAG = /^\w*$/;
const INPUT_SEPARATOR = /[\s#＃,;|/，、；،•]+/;

/** Without a JIT, `indexOf` skips text much faster than a regular expression scans it. */
function findCandidates(originalText: string): TextRange[] {
  const text = originalText.replaceAll('＃', '#');
  const candidates: TextRange[] = [];
  for (let start = text.indexOf('#'); start !== -1; start = text.indexOf('#', start + 1)) {
    HASHTAG.lastIndex = start;
    if (HASHTAG.test(text)) candidates.push({ start, end: HASHTAG.lastIndex });
  }
  return candidates;
}

/**
 * Finds the hashtags outside URLs. The grammar is X's, except that on other networks a hashtag
 * may directly follow another (`#rye#bakery`).
 */
export function findHashtags(text: string, networkId: NetworkId = 'x'): HashtagMatch[] {
  const candidates = findCandidates(text);
  if (!candidates[0]) return [];

  const allowsAdjacentTags = networkId !== 'x';
  // A URL has no space, so one that starts before this space cannot contain a hashtag.
  const urls = findUrls(text, text.lastIndexOf(' ', candidates[0].start) + 1);
  const hashtags: HashtagMatch[] = [];
  let urlIndex = 0;
  for (const { start, end } of candidates) {
    while ((urls[urlIndex]?.end ?? Infinity) <= start) urlIndex += 1;
    const isInsideUrl = (urls[urlIndex]?.start ?? Infinity) < end;
    const hasValidStart =
      text[start - 1] === ' ' ||
      (allowsAdjacentTags && hashtags.at(-1)?.end === start) ||
      !ENDS_INSIDE_WORD.test(text.substring(start - 2, start));
    const hasValidEnd =
      !text.startsWith('://', end) &&
      (allowsAdjacentTags || (text[end] !== '#' && text[end] !== '＃'));
    const tag = text.slice(start + 1, end);
    if (!isInsideUrl && hasValidStart && hasValidEnd && LETTER_OR_MARK.test(tag)) {
      hashtags.push({ tag, start, end });
    }
  }
  return hashtags;
}

/** Returns the hashtags of `text` as typed, without `#`. */
export function extractHashtags(text: string, networkId: NetworkId = 'x'): string[] {
  return findHashtags(text, networkId).map(hashtag => hashtag.tag);
}

/** Returns a comparison key, not display text: the case round trip folds `ß` to `ss`. */
export function normalizeHashtag(tag: string): string {
  if (ASCII_TAG.test(tag)) return tag.toLowerCase();
  return tag
    .trim()
    .replace(/^[#＃]/, '')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
}

/** Keeps the first spelling of each tag. */
export function deduplicateHashtags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = normalizeHashtag(tag);
    if (!tagsByKey.has(key)) tagsByKey.set(key, tag);
  }
  return [...tagsByKey.values()];
}

/** Parses typed or pasted tags: `#a #b`, `a, b`, `#a#b` and one per line give the same result. */
export function parseHashtagInput(input: string): string[] {
  const urls = findUrls(input).filter(({ start, end }) => input.slice(start, end).includes('/'));
  const tags = replaceRanges(input, urls, () => ' ')
    .normalize('NFC')
    .split(INPUT_SEPARATOR)
    .map(token => token.replace(NON_TAG_CHARACTER, ''))
    .filter(tag => LETTER_OR_MARK.test(tag));
  return deduplicateHashtags(tags);
}
