import type { Spelling } from './lexicon';
import type { PredictedToken } from './models/predict';
import { findQuestionStart, selectMark } from './models/punctuation';
import { restoreSpelling } from './models/spelling';
import type { Mark, Token } from './models/tokens';
import type { TypingHabits } from './models/typingHabits';
import type { Segment } from './splitIdea';

export interface TypedSegment extends Segment {
  /** False if the user typed a final mark, or if the segment is a list's heading or item. */
  mayBeQuestion: boolean;
  /** True if the user typed its capital and its period, and so is a better judge than the model. */
  isFinished: boolean;
}

export interface Sentence extends Segment {
  /** With corrected `text` and `mark`. The last `mark` is `.` or `?`. */
  tokens: PredictedToken[];
}

interface SpacedToken {
  token: PredictedToken;
  /** The punctuation and space that follow it. */
  separator: string;
}

const ENCLOSED_TEXT = /\(.*?\)|["“„«].*?["”“»]|¿.*\?/g;
const SEPARATORS: Partial<Record<Mark, string>> = { '-': '-', ',': ', ', '.': '' };

/** No mark is added beside a symbol or an emoji, or after the period of an abbreviation. */
function allowsMark(left: Token, right: Token, mark: Mark, spelling: Spelling): boolean {
  // The period of "Jan." may also end the sentence.
  const isAfterPeriod = left.text.endsWith('.') && mark !== '.' && !spelling.hasOrdinalPeriod;
  return !isAfterPeriod && /[a-z0-9@%€]\)?$/.test(left.key) && /^[a-z0-9@$€£]/.test(right.key);
}

/** Restores the marks between `tokens`, and splits them where a period is missing. */
function splitRunOn(
  { text, listStyle, isFinished }: TypedSegment,
  tokens: readonly PredictedToken[],
  spelling: Spelling,
  habits: TypingHabits,
): SpacedToken[][] {
  const maskedText = text.replace(ENCLOSED_TEXT, part => part.replaceAll(' ', '_'));
  const sentences: SpacedToken[][] = [[]];
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    const separator = text.slice(token.end, next?.start);
    const isEditableGap =
      next && !isFinished && /^,? $/.test(maskedText.slice(token.end, next.start));
    const selectedMark = isEditableGap ? selectMark(token, next, habits) : token.mark;
    // A list item is one line.
    const mark = listStyle && selectedMark === '.' ? ',' : selectedMark;
    if (!next || selectedMark === token.mark || !allowsMark(token, next, mark, spelling)) {
      sentences.at(-1)?.push({ token, separator });
      return;
    }
    sentences
      .at(-1)
      ?.push({ token: { ...token, mark }, separator: SEPARATORS[mark] ?? `${spelling.colon} ` });
    if (mark === '.') sentences.push([]);
  });
  return sentences;
}

/** Writes out one sentence. `mayBeQuestion` is false if it must not get a question mark. */
function joinSentence(
  sentence: SpacedToken[],
  mayBeQuestion: boolean,
  spelling: Spelling,
  habits: TypingHabits,
): Omit<Sentence, 'listStyle'> {
  const tokens = sentence.map(({ token }) => token);
  const hasQuestionMark = tokens.at(-1)?.mark === '?';
  const predictedStart = mayBeQuestion || hasQuestionMark ? findQuestionStart(tokens) : undefined;
  const questionStart = predictedStart ?? (hasQuestionMark ? tokens[0] : undefined);
  const [openingMark, closingMark] = spelling.questionMarks;

  let text = '';
  const correctedTokens = sentence.map(({ token, separator }, index): PredictedToken => {
    const word = restoreSpelling(token, tokens[index - 1], spelling, habits);
    if (token === questionStart && !tokens.some(other => /[¿¡]/.test(other.text)))
      text += openingMark;
    text += word + separator;
    if (index === tokens.length - 1)
      return { ...token, text: word, mark: questionStart ? '?' : '.' };
    return word === token.text ? token : { ...token, text: word };
  });
  return {
    text: questionStart ? text.replace(/\s?\?$/, '') + closingMark : text,
    tokens: correctedTokens,
  };
}

/** Returns the sentences of `segment`, with marks, accents and capitals but no final period. */
export function restoreSentences(
  segment: TypedSegment,
  tokens: readonly PredictedToken[],
  spelling: Spelling,
  habits: TypingHabits,
): Sentence[] {
  return splitRunOn(segment, tokens, spelling, habits).map((sentence, index, sentences) => {
    const mayBeQuestion = segment.mayBeQuestion || index < sentences.length - 1;
    return {
      ...joinSentence(sentence, mayBeQuestion, spelling, habits),
      listStyle: segment.listStyle,
    };
  });
}
