import { predictLabels } from './linearModel';
import type { TextModels } from './textModels';
import type { Mark, Token } from './tokens';
import { EDGE_TOKEN, toMagnitude } from './tokens';
import type { TypingHabits } from './typingHabits';

const MIN_COLON_PROBABILITY = 0.6;
const MIN_HYPHEN_PROBABILITY = 0.7;
/** A comma in place of a period is harmless, but a period inside a sentence is not. */
const MIN_PERIOD_PROBABILITY = 0.96;
const MIN_COMMA_SPLICE_PROBABILITY = 0.78;
const MAX_INSERTION_LENGTH = 3;

/** Describes the gap after `tokens[index]`, in a clause that starts at `clauseIndex`. */
function listGapFeatures(tokens: readonly Token[], index: number, clauseIndex: number): string[] {
  const farLeft = tokens[index - 1] ?? EDGE_TOKEN;
  const left = tokens[index] ?? EDGE_TOKEN;
  const right = tokens[index + 1] ?? EDGE_TOKEN;
  const farRight = tokens[index + 2] ?? EDGE_TOKEN;
  const farthestRight = tokens[index + 3] ?? EDGE_TOKEN;
  const opener = tokens[clauseIndex] ?? EDGE_TOKEN;
  const clauseLength = Math.min(index - clauseIndex, 3) + toMagnitude(index - clauseIndex);
  const nextMarkOffset = [right, farRight, farthestRight].findIndex(({ mark }) => mark !== '');
  return [
    `w-2 ${farLeft.key}`,
    `w-1 ${left.key}`,
    `w+1 ${right.key}`,
    `w+2 ${farRight.key}`,
    `w-2w-1 ${farLeft.key} ${left.key}`,
    `w-1w+1 ${left.key} ${right.key}`,
    `w+1w+2 ${right.key} ${farRight.key}`,
    `c-1 ${left.wordClass}`,
    `c+1 ${right.wordClass}${left.mark}`,
    `c+2 ${farRight.wordClass}`,
    `c-2c-1 ${farLeft.wordClass} ${left.wordClass}`,
    `c-2c+1 ${farLeft.wordClass} ${right.wordClass}`,
    `c-1c+1 ${left.wordClass} ${right.wordClass}`,
    `c+1c+2 ${right.wordClass} ${farRight.wordClass}`,
    `c+1c+3 ${right.wordClass} ${farthestRight.wordClass}`,
    `ending-1 ${left.key.slice(-2)}`,
    `ending+1 ${right.key.slice(-3)}`,
    `opener ${opener.key}`,
    `opener ${opener.wordClass} ${right.wordClass}`,
    `clause ${clauseLength} ${opener.wordClass}`,
    `clause ${clauseLength}${left.mark} ${clauseIndex === 0}`,
    `rest ${nextMarkOffset}${left.mark}`,
  ];
}

/**
 * Returns the mark after each of `tokens`. From left to right, `decideMark` decides each gap that
 * was typed as a space or a comma.
 */
export function decideMarks(
  tokens: readonly Token[],
  linkingWords: readonly string[],
  decideMark: (features: string[], token: Token, index: number) => Mark,
): Mark[] {
  const typedStyle = `${tokens.some(({ mark }) => mark === ',')}${tokens.at(-1)?.mark}`;
  let clauseIndex = 0;
  return tokens.map((token, index) => {
    let { mark } = token;
    const isLinked = token.key.endsWith("'") || linkingWords.includes(token.key);
    if ((mark === ',' || (mark === '' && !isLinked)) && index < tokens.length - 1) {
      const features = listGapFeatures(tokens, index, clauseIndex);
      features.push(`typed ${mark}${typedStyle}`);
      mark = decideMark(features, token, index);
    }
    if (mark !== '' && mark !== '-') clauseIndex = index + 1;
    return mark;
  });
}

function getMinBreakProbability({ typesCommas, typesPeriods }: TypingHabits): number {
  if (typesCommas) return 0.88;
  return typesPeriods ? 0.75 : 0.55;
}

/** A sentence goes on after a colon, and after an insertion: "our loaf, the rye, is back". */
function canEndSentence(tokens: readonly Token[], index: number): boolean {
  const nextTokens = tokens.slice(index + 1, index + 1 + MAX_INSERTION_LENGTH);
  return (
    !tokens.slice(0, index).some(({ mark }) => mark === ':') &&
    !nextTokens.some(({ mark }) => mark === ',')
  );
}

export function predictMarks(
  tokens: readonly Token[],
  { linkingWords, punctuation }: TextModels,
  habits: TypingHabits,
): Mark[] {
  const minBreakProbability = getMinBreakProbability(habits);
  return decideMarks(tokens, linkingWords, (features, { mark: typedMark }, index) => {
    const getProbability = predictLabels(punctuation, features);
    if (typedMark === '') {
      if (getProbability('-') >= MIN_HYPHEN_PROBABILITY) return '-';
      if (1 - getProbability('') - getProbability('-') < minBreakProbability) return '';
    }
    const minPeriodProbability = typedMark ? MIN_COMMA_SPLICE_PROBABILITY : MIN_PERIOD_PROBABILITY;
    const needsPeriod = !habits.typesPeriods && getProbability('.') >= minPeriodProbability;
    if (needsPeriod && canEndSentence(tokens, index)) return '.';
    return getProbability(':') >= MIN_COLON_PROBABILITY ? ':' : ',';
  });
}
