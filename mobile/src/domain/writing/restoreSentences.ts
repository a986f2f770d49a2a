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
  return !isAfterPeriod && /[a-z0-9@%€]\)?$/.test(left.key) && /^[a-z0-9@$€£¿]/.test(right.key);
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
    const isOpenGap = next && !isFinished && maskedText[next.start - 1] === ' ';
    const selectedMark = isOpenGap ? selectMark(token, habits) : token.mark;
    // A list item is one line.
    const mark = listStyle && selectedMark === '.' ? ',' : selectedMark;
    if (!next || selectedMark === token.mark || !allowsMark(token, next, mark, spelling)) {
      sentences.at(-1)?.push({ token, separator: text.slice(token.end, next?.start) });
      return;
    }
    sentences
      .at(-1)
      ?.push({ token: { ...token, mark }, separator: SEPARATORS[mark] ?? `${spelling.colon} ` });
    if (mark === '.') sentences.push([]);
  });
  return sentences;
}

/** Writes out one sentence. `isOpen` is false if the user's own final mark must stay. */
function joinSentence(
  sentence: SpacedToken[],
  isOpen: boolean,
  spelling: Spelling,
  habits: TypingHabits,
): Omit<Sentence, 'listStyle'> {
  const tokens = sentence.map(({ token }) => token);
  const isAsked = sentence.at(-1)?.separator.endsWith('?');
  const questionStart =
    isOpen || isAsked ? (findQuestionStart(tokens) ?? (isAsked && tokens[0])) : null;
  const [openingMark, closingMark] = spelling.questionMarks;

  let text = '';
  const correctedTokens = sentence.map(({ token, separator }, index): PredictedToken => {
    const word = restoreSpelling(token, tokens[index - 1], spelling, habits);
    const needsOpeningMark =
      token === questionStart && !tokens.some(other => other.text.includes(openingMark));
    const isLast = index === tokens.length - 1;
    text +=
      (needsOpeningMark ? openingMark : '') +
      word +
      (isLast && questionStart ? closingMark : separator);
    if (isLast) return { ...token, text: word, mark: questionStart ? '?' : '.' };
    return word === token.text ? token : { ...token, text: word };
  });
  return { text, tokens: correctedTokens };
}

/** Returns the sentences of `segment`, with marks, accents and capitals but no final period. */
export function restoreSentences(
  segment: TypedSegment,
  tokens: readonly PredictedToken[],
  spelling: Spelling,
  habits: TypingHabits,
): Sentence[] {
  return splitRunOn(segment, tokens, spelling, habits).map((sentence, index, sentences) => {
    const isOpen = segment.mayBeQuestion || index < sentences.length - 1;
    return { ...joinSentence(sentence, isOpen, spelling, habits), listStyle: segment.listStyle };
  });
}
