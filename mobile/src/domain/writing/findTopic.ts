import { hasCue, toSearchText } from './cues';
import type { Lexicon } from './lexicon';
import type { Statement } from './parseIdea';
import { findPhrases, isStopWord, toStemText } from './words';

/** Returns the noun phrase that `statement` is about, or undefined rather than a guess. */
export function findTopic(
  { text, isNegated }: Statement,
  { grammar, signals, hashtagSubjects }: Lexicon,
): string | undefined {
  for (const pattern of isNegated ? [] : signals.topicPatterns) {
    const phrase = pattern.exec(text)?.[1];
    if (!phrase) continue;
    const words = phrase.split(' ');
    const hasLooseEnd = [words[0], words.at(-1)].some(word => isStopWord(word ?? '', grammar));
    if (!hasLooseEnd && !hasCue(toSearchText(phrase), grammar.finiteVerbs)) return phrase;
  }
  const subjects = findPhrases(toStemText(text, grammar), hashtagSubjects, grammar);
  return subjects.length === 1 ? subjects[0] : undefined;
}
