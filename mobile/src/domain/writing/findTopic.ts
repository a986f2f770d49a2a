import { foldText } from '../text/fold';
import type { LanguagePack } from './languagePack';
import type { Lexicon } from './lexicon';
import type { Token } from './models/tokens';
import { joinTokens } from './models/tokens';
import { predictTopicSpan } from './models/topics';
import { hasNegation } from './negation';
import { findPhrases, toStemText } from './words';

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

/** Returns the noun phrase that the idea is about. In "no make-up", make-up is not the topic. */
export function findTopic(
  tokens: readonly Token[],
  { models, lexicon }: LanguagePack,
): string | undefined {
  const span = predictTopicSpan(tokens, lexicon.grammar, models.topics);
  if (!span) return findKnownSubject(getAffirmedOpening(tokens, lexicon), lexicon);
  const precedingTokens = tokens.slice(0, span[0]).slice(-NEGATION_DISTANCE);
  return hasNegation(precedingTokens, lexicon) ? undefined : joinTokens(tokens.slice(...span));
}
