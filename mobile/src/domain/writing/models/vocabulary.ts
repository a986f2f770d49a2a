import { cacheByKey } from '../../cacheByKey';
import { foldText } from '../../text/fold';
import type { FrontCodedList } from './frontCoding';
import { decodeList } from './frontCoding';

/** The words of one language. A gloss is an English lemma, which all languages share. */
export interface Vocabulary {
  /** In their usual spelling: those of the first gloss, of the second, and lastly those of none. */
  words: FrontCodedList;
  /** The parts of speech of each word, separated by spaces. `docs/training.md` lists them. */
  tags: string;
  /** The number of words of each gloss. */
  glossSizes: readonly number[];
}

export interface WordEntry {
  spelling: string;
  tags: string;
  glossIndex: number | undefined;
}

/** Returns `text` in lower case, without accents or inner apostrophes. */
export function toWordKey(text: string): string {
  return foldText(text).replace(/['’](?=[a-z])/g, '');
}

const indexVocabulary = cacheByKey(({ words, tags, glossSizes }: Vocabulary) => {
  const spellings = decodeList(words);
  const keys = toWordKey(spellings.join(' ')).split(' ');
  const tagList = tags.split(' ');
  const glossIndices = glossSizes.flatMap((size, index) => new Array<number>(size).fill(index));
  const entries = new Map<string | undefined, WordEntry>();
  spellings.forEach((spelling, index) =>
    entries.set(keys[index], {
      spelling,
      tags: tagList[index] ?? '',
      glossIndex: glossIndices[index],
    }),
  );
  return entries;
});

export function lookUpWord(key: string, vocabulary: Vocabulary): WordEntry | undefined {
  return indexVocabulary(vocabulary).get(key);
}
