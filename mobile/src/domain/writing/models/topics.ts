import type { Grammar } from '../lexicon';
import { isStopWord } from '../words';
import type { LinearModel } from './linearModel';
import { predictLabels } from './linearModel';
import type { Token } from './tokens';
import { EDGE_TOKEN, toMagnitude } from './tokens';

const MAX_TOPIC_TOKEN_COUNT = 3;
/** A topic is named early or not at all. */
const MAX_TOPIC_START = 20;
const MIN_WORD_PROBABILITY = 0.5;
/** A wrong phrase, such as "#toddlercrying", makes a worse hashtag than a wrong word. */
const MIN_PHRASE_PROBABILITY = 0.65;

/** A half-open range of token indices. */
export type Span = [start: number, end: number];

/** Lists the runs of words that neither start nor end with a stop word, nor cross a comma. */
export function listTopicSpans(tokens: readonly Token[], grammar: Grammar): Span[] {
  const spans: Span[] = [];
  const isContentWord = tokens
    .slice(0, MAX_TOPIC_START + MAX_TOPIC_TOKEN_COUNT)
    .map(({ key }) => /^[a-zßœ]+$/.test(key) && !isStopWord(key, grammar));
  for (let start = 0; start < MAX_TOPIC_START; start += 1) {
    if (!isContentWord[start] || tokens[start - 1]?.mark === '-') continue;
    for (const [offset, { text, key, mark }] of tokens
      .slice(start, start + MAX_TOPIC_TOKEN_COUNT)
      .entries()) {
      // A capital shows a name, or the next noun in German.
      if (!/^[a-zßœ']+$/.test(key) || (offset > 0 && text !== text.toLowerCase())) break;
      if (isContentWord[start + offset] && mark !== '-') spans.push([start, start + offset + 1]);
      if (mark !== '' && mark !== '-') break;
    }
  }
  return spans;
}

export function listTopicFeatures(tokens: readonly Token[], [start, end]: Span): string[] {
  const getToken = (index: number) => tokens[index] ?? EDGE_TOKEN;
  const span = tokens.slice(start, end);
  const previous = getToken(start - 1);
  const first = getToken(start);
  const last = getToken(end - 1);
  return [
    `position ${span.length} ${toMagnitude(start)}`,
    `length ${toMagnitude(tokens.length)}`,
    `shape ${span.length} ${Math.min(last.key.length, 12)} ${last.spelling === undefined}`,
    `name ${span.some(({ spelling = '' }) => spelling !== spelling.toLowerCase())}`,
    `w ${span.map(({ key }) => key).join(' ')}`,
    `c ${span.map(({ wordClass }) => wordClass).join(' ')}`,
    `first ${first.key}`,
    `first ${first.wordClass} ${span.length}`,
    `second ${span[1]?.wordClass} ${span.length}`,
    `last ${last.key}`,
    `last ${last.wordClass} ${span.length > 1}`,
    `ending ${last.key.slice(-3)}`,
    `w-1 ${previous.key}`,
    `w+1 ${getToken(end).key}`,
    `c-1 ${previous.mark || previous.wordClass}`,
    `c+1 ${last.mark || getToken(end).wordClass}`,
  ];
}

/** Returns the noun phrase that `tokens` are about, or undefined rather than a guess. */
export function predictTopicSpan(
  tokens: readonly Token[],
  grammar: Grammar,
  model: LinearModel<boolean>,
): Span | undefined {
  return listTopicSpans(tokens, grammar)
    .map(span => ({
      span,
      probability: predictLabels(model, listTopicFeatures(tokens, span))(true),
    }))
    .filter(
      ({ span: [start, end], probability }) =>
        probability >= (end - start > 1 ? MIN_PHRASE_PROBABILITY : MIN_WORD_PROBABILITY),
    )
    .sort((a, b) => b.probability - a.probability)[0]?.span;
}
