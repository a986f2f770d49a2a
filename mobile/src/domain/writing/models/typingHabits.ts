/** What the writer bothers to type. One who typed a comma has probably typed all that matter. */
export interface TypingHabits {
  /** The finest mark anywhere in the idea. */
  punctuation: 'none' | 'periods' | 'commas';
  typesAccents: boolean;
  typesCapitals: boolean;
}

const ACCENTED_LETTER = /[à-æè-ðò-öù-ÿ]/i;
const INNER_CAPITAL = /[a-zß-ÿ\d,] [A-ZÀ-Þ][a-zß-ÿ]/;
const INNER_SENTENCE_END = /[^\d\s]{4}[.!?]\s+\S|\n/;

export function detectTypingHabits(text: string): TypingHabits {
  const coarserHabit = INNER_SENTENCE_END.test(text) ? 'periods' : 'none';
  return {
    punctuation: /[,;](?!\d)/.test(text) ? 'commas' : coarserHabit,
    typesAccents: ACCENTED_LETTER.test(text.normalize('NFC')),
    typesCapitals: INNER_CAPITAL.test(text),
  };
}
