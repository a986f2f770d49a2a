import { foldText } from '../text/fold';
import type { Lexicon } from './lexicon';
import type { PredictedToken } from './models/predict';
import type { Token } from './models/tokens';
import { joinTokens } from './models/tokens';
import { listTopicSpans } from './models/topics';
import { hasNegation } from './negation';
import { findPhrases, toStemText } from './words';

/** Noun phrases of an idea, likeliest first. */
export interface Topics {
  /** What the idea is about. */
  topics: string[];
  /** What it may mention only in passing. */
  minorTopics: string[];
}

const MIN_TOPIC_PROBABILITY = 0.55;
/** A second topic is more often a word in passing. */
const MIN_FURTHER_TOPIC_PROBABILITY = 0.7;
const MIN_MINOR_TOPIC_PROBABILITY = 0.45;
const NEGATION_DISTANCE = 2;
/** Later words often name something only in passing: "two nights with breakfast". */
const OPENING_TOKEN_COUNT = 8;

/** Returns the first words of the idea, or nothing if they are negated. */
export function getAffirmedOpening(tokens: readonly Token[], lexicon: Lexicon): string {
  const opening = tokens.slice(0, OPENING_TOKEN_COUNT);
  return hasNegation(opening, lexicon) ? '' : joinTokens(opening);
}

function findKnownSubject(text: string, { grammar, hashtagSubjects }: Lexicon) {
  // A stem can be shared by unrelated words, such as the Italian "pizzo" and "pizza".
  return findPhrases(toStemText(text, grammar), hashtagSubjects, grammar).find(subject =>
    foldText(text).includes(foldText(subject)),
  );
}

/** In "no make-up", make-up is not a topic. */
export function findTopics(tokens: readonly PredictedToken[], lexicon: Lexicon): Topics {
  const result: Topics = { topics: [], minorTopics: [] };
  for (const { start, end, probability } of listTopicSpans(tokens, lexicon.grammar)) {
    if (hasNegation(tokens.slice(Math.max(0, start - NEGATION_DISTANCE), start), lexicon)) continue;
    const phrase = joinTokens(tokens.slice(start, end));
    const minProbability =
      result.topics.length === 0 ? MIN_TOPIC_PROBABILITY : MIN_FURTHER_TOPIC_PROBABILITY;
    if (probability >= minProbability) result.topics.push(phrase);
    else if (probability >= MIN_MINOR_TOPIC_PROBABILITY) result.minorTopics.push(phrase);
  }
  if (result.topics.length > 0) return result;
  const subject = findKnownSubject(getAffirmedOpening(tokens, lexicon), lexicon);
  return { ...result, topics: subject ? [subject] : [] };
}
