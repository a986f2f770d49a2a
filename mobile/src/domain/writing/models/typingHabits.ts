import type { Spelling } from '../lexicon';
import { isAbbreviation } from '../prose';

/** Which marks and letters the writer types. One who typed a comma has probably typed all that matter. */
export interface TypingHabits {
  typesCommas: boolean;
  /** Or other marks, line breaks or dashes between sentences. */
  typesPeriods: boolean;
  typesAccents: boolean;
  typesCapitals: boolean;
}

const ACCENTED_LETTER = /[à-æè-ðò-öù-ÿ]/i;
const INNER_CAPITAL = /[a-zß-ÿ\d,] [A-ZÀ-Þ][a-zß-ÿ]/;
const SENTENCE_SEPARATOR = /\n| [-–—] \D|[!?] +\S/;
const WORD_BEFORE_INNER_PERIOD = /(?<!\S)\S+(?=\.\s+\S)/g;

export function detectTypingHabits(text: string, spelling: Spelling): TypingHabits {
  return {
    typesCommas: /[,;](?!\d)/.test(text),
    typesPeriods:
      SENTENCE_SEPARATOR.test(text) ||
      (text.match(WORD_BEFORE_INNER_PERIOD) ?? []).some(word => !isAbbreviation(word, spelling)),
    typesAccents: ACCENTED_LETTER.test(text.normalize('NFC')),
    typesCapitals: INNER_CAPITAL.test(text),
  };
}
