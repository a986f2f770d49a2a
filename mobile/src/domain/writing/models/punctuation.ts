import type { PredictedToken } from './predict';
import type { Mark } from './tokens';
import type { TypingHabits } from './typingHabits';

const MIN_HYPHEN_PROBABILITY = 0.65;
const MIN_COLON_PROBABILITY = 0.5;
const MIN_PERIOD_PROBABILITY = 0.55;
/** A comma in place of a period is harmless, but a period inside a sentence changes the meaning. */
const MIN_SENTENCE_END_CERTAINTY = 0.88;
/** For replacing a comma that the user typed. */
const MIN_REPLACEMENT_PROBABILITY = 0.7;
/** A false question mark changes the meaning, whereas a missed one only looks careless. */
const MIN_QUESTION_PROBABILITY = 0.55;

/** A writer who types marks has probably typed all that matter. */
function getMinBreakProbability({ typesCommas, typesPeriods }: TypingHabits): number {
  if (typesCommas && typesPeriods) return 0.85;
  return typesCommas || typesPeriods ? 0.75 : 0.6;
}

/** Returns the mark that belongs between a token and the `next`. Only a comma is ever replaced. */
export function selectMark(
  { mark: typedMark, prediction: { marks, question } }: PredictedToken,
  next: PredictedToken,
  habits: TypingHabits,
): Mark {
  if (typedMark === ',' && !habits.typesPeriods) {
    if (marks.period >= MIN_REPLACEMENT_PROBABILITY) return '.';
    if (marks.colon >= MIN_REPLACEMENT_PROBABILITY) return ':';
  }
  if (typedMark !== '') return typedMark;
  if (marks.hyphen >= MIN_HYPHEN_PROBABILITY) return '-';
  const breakProbability = marks.comma + marks.colon + marks.period;
  if (breakProbability < getMinBreakProbability(habits)) return '';

  const endsQuestion =
    question >= MIN_QUESTION_PROBABILITY && next.prediction.question < 1 - MIN_QUESTION_PROBABILITY;
  const mayEndSentence = !habits.typesPeriods && breakProbability >= MIN_SENTENCE_END_CERTAINTY;
  if (mayEndSentence && (marks.period >= MIN_PERIOD_PROBABILITY || endsQuestion)) return '.';
  return marks.colon >= MIN_COLON_PROBABILITY ? ':' : ',';
}

function isQuestion(tokens: readonly PredictedToken[]): boolean {
  const probabilitySum = tokens.reduce((sum, { prediction }) => sum + prediction.question, 0);
  return probabilitySum / tokens.length >= MIN_QUESTION_PROBABILITY;
}

/** Returns the token that starts the question at the end of `sentence`, if it ends with one. */
export function findQuestionStart(sentence: readonly PredictedToken[]): PredictedToken | undefined {
  const clauseStarts = sentence.flatMap((_, index) =>
    index === 0 || /[,:]/.test(sentence[index - 1]?.mark ?? '') ? index : [],
  );
  const startIndex = clauseStarts.find(
    (start, index) =>
      isQuestion(sentence.slice(start, clauseStarts[index + 1])) &&
      isQuestion(sentence.slice(start)),
  );
  return startIndex === undefined ? undefined : sentence[startIndex];
}
