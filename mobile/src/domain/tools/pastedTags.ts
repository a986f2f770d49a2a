import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import { sliceGraphemes } from '../text/graphemes';
import { deduplicateHashtags, extractHashtags, parseHashtagInput } from '../text/hashtags';
import { replaceRanges } from '../text/ranges';
import { findUrls } from '../text/urls';
import { isStopWord } from '../writing/words';

export const MAX_PASTED_LENGTH = 5000;
export const MAX_PASTED_TAG_COUNT = 100;

export interface PastedTags {
  /** As typed, without `#` or duplicates. */
  tags: string[];
  error: 'no_tags' | 'text_too_long' | 'too_many_tags' | null;
}

const LIST_SEPARATOR = /[\n\r\t,;|/•，、；]/;
const LIST_START = /^[^\s,;|]+ *[,;|] *[^\s,;|]+ *[,;|]/;
const BARE_TAG = /^[\p{L}\p{M}\p{Nd}_]*$/u;
const SENTENCE_END = /\p{L} +[\p{L}\p{Nd}]+[.!?…]/u;
const MIN_PROSE_STOP_WORD_COUNT = 2;

function isTagItem(item: string): boolean {
  if (!item.startsWith('#')) return BARE_TAG.test(item);
  return item.split('#').every(tag => BARE_TAG.test(tag.trimEnd()));
}

/** Whether `text` is a list such as `#rye, bread`, in which only some tags have their `#`. */
function isMixedList(text: string): boolean {
  // `Yum, #rye` is a caption, but `rye, #crust, bread` is a list.
  const startsAsList = text.startsWith('#') || LIST_START.test(text);
  return startsAsList && text.split(LIST_SEPARATOR).every(item => isTagItem(item.trim()));
}

function isProse(text: string, language: Language): boolean {
  const { grammar } = getLanguagePack(language).lexicon;
  const phrases = text.split(LIST_SEPARATOR).map(item => item.trim().split(/\s+/));
  const countStopWords = (words: string[]) =>
    words.filter(word => isStopWord(word, grammar)).length;
  return (
    SENTENCE_END.test(text) ||
    phrases.some(words => countStopWords(words) >= MIN_PROSE_STOP_WORD_COUNT)
  );
}

function extractTags(pastedText: string, language: Language): string[] {
  const text = replaceRanges(pastedText, findUrls(pastedText), () => ' ')
    .normalize('NFC')
    .replaceAll('＃', '#')
    .split('#')
    .join(' #')
    .trim();
  if (isMixedList(text)) return parseHashtagInput(text);
  const hashtags = deduplicateHashtags(extractHashtags(text));
  if (hashtags.length > 0 || isProse(text, language)) return hashtags;
  return parseHashtagInput(text.replace(/[.:·+&–—-]/g, ' '));
}

/** Parses a list of tags, with or without `#`, or a caption, in which only hashtags count. */
export function parsePastedTags(text: string, language: Language): PastedTags {
  if (sliceGraphemes(text, MAX_PASTED_LENGTH) !== text) return { tags: [], error: 'text_too_long' };
  const tags = extractTags(text, language);
  if (tags.length === 0) return { tags, error: 'no_tags' };
  return { tags, error: tags.length > MAX_PASTED_TAG_COUNT ? 'too_many_tags' : null };
}
