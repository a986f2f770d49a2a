import { isDateOrTime } from './facts';
import type { Lexicon } from './lexicon';
import { isAbbreviation } from './prose';

const DASH = /^[-–—•|](?: |$)/;

function isSentenceEnd(word: string, nextWord: string, { spelling }: Lexicon): boolean {
  if (!/[.!?]$/.test(word) || !/^[\wÀ-ž¿¡"“„«$€£@]/.test(nextWord)) return false;
  return !word.endsWith('.') || !isAbbreviation(word.slice(0, -1), spelling);
}

/** Splits `text` before each word at which `isBoundary` holds. */
function splitWords(
  text: string,
  isBoundary: (words: string[], index: number) => boolean,
): string[] {
  const words = text.split(' ');
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 1; index <= words.length; index += 1) {
    if (index === words.length || isBoundary(words, index)) {
      parts.push(words.slice(startIndex, index).join(' '));
      startIndex = index;
    }
  }
  return parts;
}

/** Splits one line at its punctuation. "7.30am", "z.B." and "3. März" end no sentence. */
export function splitSentences(line: string, lexicon: Lexicon): string[] {
  return splitWords(line, (words, index) =>
    isSentenceEnd(words[index - 1] ?? '', words[index] ?? '', lexicon),
  );
}

/** True in "9 - 5" and "Vienna - Venice", but not in "starts May 6 - 3 classes - £40". */
function isRangeDash(words: string[], index: number, lexicon: Lexicon): boolean {
  const [from = '', , to = '', unit = '-'] = words.slice(index - 1, index + 3);
  const isEndpoint = (word: string) =>
    /^[A-ZÀ-Þ][a-zß-ÿ]/.test(word) || isDateOrTime(word, lexicon);
  if (!/\d/.test(from + to)) return isEndpoint(from) && isEndpoint(to);
  const isNumeric =
    /\d/.test(from) && /^[$€£]?\d/.test(to) && /[$€£]/.test(from) === /[$€£]/.test(to);
  const isOnlyDash = words.filter(word => DASH.test(word)).length === 1;
  return isNumeric && (isOnlyDash || DASH.test(unit) || isDateOrTime(`${to} ${unit}`, lexicon));
}

/** Splits at spaced dashes, bullets and bars. */
export function splitAtDashes(text: string, lexicon: Lexicon): string[] {
  if (!/ [-–—•|] /.test(text)) return [text];
  const parts = splitWords(
    text,
    (words, index) => DASH.test(words[index] ?? '') && !isRangeDash(words, index, lexicon),
  );
  return parts.map(part => part.replace(DASH, ''));
}
