import { countGraphemes as countSegments, splitGraphemes } from 'unicode-segmenter/grapheme';

// Below U+0300 every code unit is a grapheme, except in CR LF.
const NEEDS_SEGMENTATION = /[\u0300-\uFFFF\r]/;

export function countGraphemes(text: string): number {
  return NEEDS_SEGMENTATION.test(text) ? countSegments(text) : text.length;
}

/** Returns the first `maxCount` graphemes of `text`. */
export function sliceGraphemes(text: string, maxCount: number): string {
  if (text.length <= maxCount) return text;
  let endIndex = 0;
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount >= maxCount) break;
    endIndex += grapheme.length;
    graphemeCount += 1;
  }
  return text.slice(0, endIndex);
}
