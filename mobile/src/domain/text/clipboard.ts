import type { PostContent } from '../posts/post';

const SECTION_SEPARATOR = '\n\n';

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n');
}

export function formatHashtags(tags: readonly string[]): string {
  return tags.map(tag => `#${tag}`).join(' ');
}

/** Joins the non-empty sections of a post with blank lines. Network limits apply to this text. */
export function buildClipboardText({ hook, caption, cta, hashtags }: PostContent): string {
  return [hook, caption, cta, formatHashtags(hashtags)]
    .map(section => normalizeLineBreaks(section).trim())
    .filter(section => section !== '')
    .join(SECTION_SEPARATOR);
}
