import type { PostType } from '../../posts/post';
import type { LinearModel } from './linearModel';
import { predictLabels } from './linearModel';
import type { Token } from './tokens';
import { EDGE_TOKEN, toMagnitude } from './tokens';

/** A false question mark changes the meaning, whereas a missed one only looks careless. */
const MIN_QUESTION_PROBABILITY = 0.7;

export function listQuestionFeatures(
  statements: readonly Token[][],
  index: number,
  postType: PostType,
): string[] {
  const tokens = statements[index] ?? [];
  const [first = EDGE_TOKEN, second = EDGE_TOKEN, third = EDGE_TOKEN] = tokens;
  const position = `${index === 0} ${index === statements.length - 1}`;
  return [
    `type ${postType} ${position}`,
    `length ${toMagnitude(tokens.length)} ${position}`,
    `w1 ${first.key}`,
    `w2 ${second.key}`,
    `w1w2 ${first.key} ${second.key}`,
    `c1c2 ${first.wordClass} ${second.wordClass}`,
    `c1c3 ${first.wordClass} ${third.wordClass}`,
    `c1 ${first.wordClass} ${postType}`,
    `c1 ${first.wordClass} ${position}`,
    `ending ${first.key.slice(-2)}`,
    `last ${tokens.at(-1)?.key}`,
    `next ${statements[index + 1]?.[0]?.wordClass}`,
    ...new Set(
      tokens.flatMap(({ key, wordClass }, tokenIndex) => [
        `w ${key}`,
        `c ${wordClass}`,
        `cc ${wordClass} ${tokens[tokenIndex + 1]?.wordClass}`,
      ]),
    ),
  ];
}

/** Whether `statements[index]`, which has no final mark, is a question. */
export function predictQuestion(
  statements: readonly Token[][],
  index: number,
  postType: PostType,
  model: LinearModel<boolean>,
): boolean {
  const features = listQuestionFeatures(statements, index, postType);
  return predictLabels(model, features)(true) >= MIN_QUESTION_PROBABILITY;
}
