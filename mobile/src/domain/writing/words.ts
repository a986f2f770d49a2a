import { foldText } from '../text/fold';
import { cacheByKey } from '../cacheByKey';
import type { Grammar } from './lexicon';

/** Counts space-separated tokens, so that a price or a URL is one word. */
export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Returns the words of `text` in lower case, without diacritics or punctuation. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9\u00DF-\u1FFF\u3040-\uD7FF]+/g) ?? [];
}

const getStopWords = cacheByKey((grammar: Grammar) => new Set(grammar.stopWords.map(foldText)));

export function isStopWord(word: string, grammar: Grammar): boolean {
  return getStopWords(grammar).has(foldText(word));
}

export function listContentWords(text: string, grammar: Grammar): string[] {
  const stopWords = getStopWords(grammar);
  return splitFoldedWords(text).filter(word => !stopWords.has(word));
}

const MIN_STEM_LENGTH = 3;

export function stemWord(word: string, { nounSuffixes }: Grammar): string {
  for (const suffix of nounSuffixes) {
    if (word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH) {
      return word.slice(0, -suffix.length);
    }
  }
  return word;
}

export function listStems(text: string, grammar: Grammar): string[] {
  return listContentWords(text, grammar).map(word => stemWord(word, grammar));
}

/** Moves the `phrases` that repeat a content word of `text` behind the others. */
export function moveRepetitionsLast<Item extends { text: string }>(
  phrases: readonly Item[],
  text: string,
  grammar: Grammar,
): Item[] {
  const stems = new Set(listStems(text, grammar));
  const distinctPhrases = phrases.filter(
    phrase => !listStems(phrase.text, grammar).some(stem => stems.has(stem)),
  );
  return [...new Set([...distinctPhrases, ...phrases])];
}

/** One result includes another exactly when the text mentions that phrase, in either number. */
export function toStemText(text: string, grammar: Grammar): string {
  return ` ${splitFoldedWords(text)
    .map(word => stemWord(word, grammar))
    .join(' ')} `;
}

/** Groups phrases by their first stem, so that a search costs little more for a longer list. */
const getPhraseIndexer = cacheByKey((grammar: Grammar) =>
  cacheByKey((phrases: readonly string[]) => {
    const entriesByStem = new Map<string | undefined, { phrase: string; stems: string }[]>();
    for (const phrase of phrases) {
      const stems = toStemText(phrase, grammar);
      const [firstStem] = stems.trim().split(' ');
      entriesByStem.set(firstStem, [...(entriesByStem.get(firstStem) ?? []), { phrase, stems }]);
    }
    return entriesByStem;
  }),
);

/** Returns the `phrases` in `stemText`, in order of appearance, without those inside a longer one. */
export function findPhrases(
  stemText: string,
  phrases: readonly string[],
  grammar: Grammar,
): string[] {
  const entriesByStem = getPhraseIndexer(grammar)(phrases);
  const matches = [...new Set(stemText.split(' '))]
    .flatMap(stem => entriesByStem.get(stem) ?? [])
    .filter(({ stems }) => stemText.includes(stems));
  return matches
    .filter(
      ({ stems }) => !matches.some(other => other.stems !== stems && other.stems.includes(stems)),
    )
    .sort((a, b) => stemText.indexOf(a.stems) - stemText.indexOf(b.stems))
    .map(({ phrase }) => phrase);
}
