import { cacheByKey } from '../../cacheByKey';
import { foldText } from '../../text/fold';
import type { FrontCodedList } from './frontCoding';
import { decodeList } from './frontCoding';

/**
 * Words in their usual spelling, one list per word class. Words of one class
 * occur in similar contexts. `~ing` stands for the rare words with that ending, which are listed
 * under `RARE_WORD_CLASS` or not at all.
 */
export type Vocabulary = readonly FrontCodedList[];

export const RARE_WORD_CLASS = 0;

const indexVocabulary = cacheByKey((vocabulary: Vocabulary) => {
  const entries = new Map<string, { wordClass: number; spelling: string | undefined }>();
  vocabulary.forEach((words, wordClass) => {
    const spellings = decodeList(words);
    foldText(spellings.join(' '))
      .split(' ')
      .forEach((key, index) => entries.set(key, { wordClass, spelling: spellings[index] }));
  });
  return entries;
});

/** The keys that may stand for a rare word, most specific first. */
export function listEndingKeys(key: string): string[] {
  return [`~${key.slice(-3)}`, `~${key.slice(-2)}`, `~${key.slice(-1)}`];
}

/** `spelling` is undefined for an unknown word. */
export function lookUpWord(key: string, vocabulary: Vocabulary) {
  const entries = indexVocabulary(vocabulary);
  const entry = entries.get(key);
  if (entry && entry.wordClass !== RARE_WORD_CLASS) return entry;
  const spelling = entry?.spelling;
  for (const endingKey of listEndingKeys(key)) {
    const ending = entries.get(endingKey);
    if (ending) return { wordClass: ending.wordClass, spelling };
  }
  return { wordClass: RARE_WORD_CLASS, spelling };
}
