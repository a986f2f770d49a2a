import { foldText } from '../text/fold';
import { cacheByKey } from '../cacheByKey';
import type { Cues } from './lexicon';

// Folded cues are ASCII but for a few letters, and an explicit class is far faster than `\p{L}`.
const NON_CUE_CHARACTERS = /[^a-z0-9%ßæœø]+/g;

function normalizeCueText(text: string): string {
  return foldText(text)
    .replace(/\d+/g, '0')
    .replace(/%/g, ' % ')
    .replace(NON_CUE_CHARACTERS, ' ')
    .trim();
}

/** Returns the form of a statement that `hasCue` searches. Results can be concatenated. */
export function toSearchText(text: string): string {
  return ` ^ ${normalizeCueText(text)} $ `;
}

const CUE_PREFIXES: Record<string, string> = { '^': ' ^ ', '*': '' };
const CUE_SUFFIXES: Record<string, string> = { $: ' $ ', '*': '' };

const compileCues = cacheByKey((cues: Cues) =>
  cues.map(cue => {
    const prefix = CUE_PREFIXES[cue.charAt(0)] ?? ' ';
    const suffix = CUE_SUFFIXES[cue.slice(-1)] ?? ' ';
    return prefix + normalizeCueText(cue) + suffix;
  }),
);

/** For fewer cues, searching for each is faster than splitting the text into words. */
const MIN_INDEXED_CUE_COUNT = 10;

/** Groups cues by their first word, so that a search costs little more for a longer list. */
const indexCues = cacheByKey((cues: Cues) => {
  const cuesByWord = new Map<string, string[]>();
  const otherCues: string[] = [];
  for (const cue of compileCues(cues)) {
    const word = / ([^ ^$]+) /.exec(cue)?.[1];
    if (word && cues.length >= MIN_INDEXED_CUE_COUNT)
      cuesByWord.set(word, [...(cuesByWord.get(word) ?? []), cue]);
    else otherCues.push(cue);
  }
  return { cuesByWord, otherCues };
});

export function hasCue(searchText: string, cues: Cues): boolean {
  const { cuesByWord, otherCues } = indexCues(cues);
  const isPresent = (cue: string) => searchText.includes(cue);
  return (
    otherCues.some(isPresent) ||
    (cuesByWord.size > 0 &&
      searchText.split(' ').some(word => cuesByWord.get(word)?.some(isPresent)))
  );
}

export function countCues(searchText: string, cues: Cues): number {
  if (!hasCue(searchText, cues)) return 0;
  return compileCues(cues).reduce((count, cue) => count + searchText.split(cue).length - 1, 0);
}

export function removeCues(searchText: string, cues: Cues): string {
  if (!hasCue(searchText, cues)) return searchText;
  return compileCues(cues).reduce((text, cue) => text.replaceAll(cue, ' _ '), searchText);
}
