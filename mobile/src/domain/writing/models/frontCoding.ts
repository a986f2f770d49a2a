/**
 * Sorted strings, one on each line. A line starts with a digit: the number of characters that it
 * takes from the string before it.
 */
export type FrontCodedList = string;

const MAX_SHARED_LENGTH = 35;
const RADIX = MAX_SHARED_LENGTH + 1;

export function encodeList(sortedTexts: readonly string[]): FrontCodedList {
  return sortedTexts
    .map((text, index) => {
      const previousText = sortedTexts[index - 1] ?? '';
      let length = Math.min(text.length, MAX_SHARED_LENGTH);
      while (!previousText.startsWith(text.slice(0, length))) length -= 1;
      return length.toString(RADIX) + text.slice(length);
    })
    .join('\n');
}

export function decodeList(list: FrontCodedList): string[] {
  let text = '';
  return list
    .split('\n')
    .filter(Boolean)
    .map(line => (text = text.slice(0, parseInt(line.charAt(0), RADIX)) + line.slice(1)));
}
