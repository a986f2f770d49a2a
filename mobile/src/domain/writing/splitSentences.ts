import { replaceRanges } from '../text/ranges';
import { isDateOrTime } from './facts';
import type { LanguagePack } from './languagePack';
import type { Lexicon } from './lexicon';
import { predictMarks } from './models/punctuation';
import type { Mark, Token } from './models/tokens';
import { splitTokens } from './models/tokens';
import type { TypingHabits } from './models/typingHabits';
import { isAbbreviation } from './prose';

export interface SplitContext extends Pick<LanguagePack, 'lexicon' | 'models'> {
  habits: TypingHabits;
}

const DASH = /^[-–—•|](?: |$)/;
const FINISHED_SENTENCE = /^[¿¡]?[A-ZÀ-Þ].*[.!]$/;
const ENCLOSED_TEXT = /\(.*?\)|["“„«].*?["”“»]|¿.*\?/g;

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

const SEPARATORS: Partial<Record<Mark, string>> = { '-': '-', ',': ', ', '.': '\n' };

/** No mark is added beside a symbol or an emoji. */
function isBetweenWords(left: Token, right: Token): boolean {
  return /[a-z0-9@%€]\)?$/.test(left.key) && /^[a-z0-9@$€£¿]/.test(right.key);
}

/** Restores the commas of a run-on `sentence` and splits it where a period is missing. */
export function splitRunOn(sentence: string, { lexicon, models, habits }: SplitContext): string[] {
  // A writer who types both marks, or a capital and a period, is a better judge than the model.
  const isPunctuated =
    (habits.typesCommas && habits.typesPeriods) || FINISHED_SENTENCE.test(sentence);
  if (isPunctuated) return [sentence];

  const { spelling } = lexicon;
  const tokens = splitTokens(sentence, models.vocabulary, spelling);
  const maskedSentence = sentence.replace(ENCLOSED_TEXT, text => text.replaceAll(' ', '_'));
  const gaps = predictMarks(tokens, models, habits).flatMap((mark, index) => {
    const [left, right] = [tokens[index], tokens[index + 1]];
    if (!left || !right || mark === left.mark || !isBetweenWords(left, right)) return [];
    const isEnclosed = maskedSentence[right.start - 1] !== ' ';
    // The period of "Jan." may also end the sentence.
    const isAfterPeriod = left.text.endsWith('.') && mark !== '.' && !spelling.hasOrdinalPeriod;
    return isEnclosed || isAfterPeriod ? [] : { start: left.end, end: right.start, mark };
  });
  return replaceRanges(
    sentence,
    gaps,
    ({ mark }) => SEPARATORS[mark] ?? `${spelling.colon} `,
  ).split('\n');
}
