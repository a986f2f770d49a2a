/** A half-open range of UTF-16 indices. */
export interface TextRange {
  start: number;
  end: number;
}

/** `ranges` must be sorted and must not overlap. */
export function replaceRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
  getReplacement: (range: Range) => string,
): string {
  let result = '';
  let index = 0;
  for (const range of ranges) {
    result += text.slice(index, range.start) + getReplacement(range);
    index = range.end;
  }
  return result + text.slice(index);
}
