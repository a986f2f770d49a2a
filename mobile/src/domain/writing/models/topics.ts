import type { Grammar } from '../lexicon';
import { isStopWord } from '../words';
import type { PredictedToken } from './predict';

const MAX_TOPIC_TOKEN_COUNT = 3;
/** A token with this probability continues a phrase. */
const MIN_MEMBER_PROBABILITY = 0.3;

/** A half-open range of token indices. */
export interface TopicSpan {
  start: number;
  end: number;
  probability: number;
}

/** An unknown word is usually a noun or a name. */
function mayBeNoun({ entry }: PredictedToken): boolean {
  return !entry || /[nsglb]/.test(entry.tags);
}

/** Returns the short noun phrases that `tokens` may be about, likeliest first. */
export function listTopicSpans(tokens: readonly PredictedToken[], grammar: Grammar): TopicSpan[] {
  const spans: TopicSpan[] = [];
  tokens.forEach(({ prediction: { topic: probability } }, index) => {
    if (probability < MIN_MEMBER_PROBABILITY) return;
    const span = spans.at(-1);
    if (span?.end === index && /^-?$/.test(tokens[index - 1]?.mark ?? '')) {
      span.end += 1;
      span.probability = Math.min(span.probability, probability);
    } else {
      spans.push({ start: index, end: index + 1, probability });
    }
  });

  const isWholePhrase = ({ start, end }: TopicSpan) =>
    end - start <= MAX_TOPIC_TOKEN_COUNT &&
    tokens.slice(start, end).every(({ text }) => /^[A-Za-zÀ-ž]+['’]?$/.test(text)) &&
    tokens.slice(start, end).some(mayBeNoun) &&
    [start, end - 1].every(index => !isStopWord(tokens[index]?.key ?? '', grammar)) &&
    [start - 1, end - 1].every(index => tokens[index]?.mark !== '-');
  return spans.filter(isWholePhrase).sort((a, b) => b.probability - a.probability);
}
