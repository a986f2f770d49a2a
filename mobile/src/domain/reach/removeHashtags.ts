import type { NetworkId } from '../networks/network';
import type { PostContent } from '../posts/post';
import { findHashtags, normalizeHashtag } from '../text/hashtags';
import { replaceRanges } from '../text/ranges';

const MID_SENTENCE_CHARACTER = /[\p{L}\p{N},&]/u;
const WORD_SEPARATOR = /[\s(["'“‘’«„¿¡]/;

function removeFromLine(line: string, keys: ReadonlySet<string>, network: NetworkId): string {
  const hashtags = findHashtags(line, network);
  const removals = hashtags.filter(({ tag }) => keys.has(normalizeHashtag(tag)));
  if (removals.length === 0) return line;

  const maskedLine = replaceRanges(line, hashtags, ({ start, end }) => '#'.repeat(end - start));
  const proseEnd = maskedLine.replace(/#/g, ' ').trimEnd().length;
  const edits = removals.map(({ tag, start, end }) => {
    const before = maskedLine.slice(0, start);
    const after = maskedLine.slice(end);
    const isInSentence = MID_SENTENCE_CHARACTER.test(before.trimEnd().slice(-1)) || end < proseEnd;
    if (!isInSentence) {
      return { start, end: line.length - after.trimStart().length, replacement: '' };
    }
    const leadingSpace = WORD_SEPARATOR.test(before.at(-1) ?? ' ') ? '' : ' ';
    const precedesKeptTag = after.startsWith('#') && !removals.some(next => next.start === end);
    return { start, end, replacement: leadingSpace + tag + (precedesKeptTag ? ' ' : '') };
  });
  return replaceRanges(line, edits, edit => edit.replacement).trimEnd();
}

/** Removes `tags` from every field. A tag that is a word of a sentence only loses its `#`. */
export function removeHashtags(
  content: PostContent,
  tags: readonly string[],
  network: NetworkId,
): PostContent {
  const keys = new Set(tags.map(normalizeHashtag));
  const removeFromText = (text: string) =>
    text.replace(/.+/g, line => removeFromLine(line, keys, network));
  return {
    hook: removeFromText(content.hook),
    caption: removeFromText(content.caption),
    cta: removeFromText(content.cta),
    hashtags: content.hashtags.filter(tag => !keys.has(normalizeHashtag(tag))),
  };
}
