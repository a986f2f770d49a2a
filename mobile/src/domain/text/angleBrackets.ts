import { findUrls } from './urls';

const BRACKET_SEQUENCE = /<3(?![.,]?\d)|<-(?!\d)|[-=]>|[<>]=?/g;

const REPLACEMENTS: Record<string, string> = {
  '<3': '♥',
  '<-': '←',
  '->': '→',
  '=>': '→',
  '<=': '≤',
  '>=': '≥',
  '<': '‹',
  '>': '›',
};

/** Replaces `<` and `>`, which YouTube rejects, with symbols that read the same. */
export function replaceAngleBrackets(text: string): string {
  const urlBoundaries = new Set(findUrls(text).flatMap(url => [url.start, url.end]));
  return text.replace(BRACKET_SEQUENCE, (sequence, index: number) => {
    const overlapsUrl = urlBoundaries.has(index + 1);
    const parts = overlapsUrl ? [...sequence] : [sequence];
    return parts.map(part => REPLACEMENTS[part] ?? part).join('');
  });
}
