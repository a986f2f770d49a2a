import { capitalizeNouns } from '../../src/domain/writing/capitalizeNouns';
import { repairWord } from '../../src/domain/writing/cleanText';
import type { Spelling } from '../../src/domain/writing/lexicon';
import { encodeList } from '../../src/domain/writing/models/frontCoding';
import type { Token } from '../../src/domain/writing/models/tokens';
import {
  listEndingKeys,
  RARE_WORD_CLASS,
  type Vocabulary,
} from '../../src/domain/writing/models/vocabulary';
import { clusterWords } from './clusterWords';

const CLASS_COUNT = 48;
const MIN_CLASSIFIED_COUNT = 5;
const MAX_WORD_COUNT = 9500;
/** German's word endings take room, and tell the case of most rare words. */
const MAX_WORD_COUNT_WITH_ENDINGS = 6500;
const MIN_ENDING_COUNT = 12;
const MAX_EXCEPTION_COUNT = 2;
const MAX_LINKING_MARK_RATE = 0.007;

function countValues(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Returns the class of each common word, and of each common ending of rare words. */
export function classifyWords(notes: { tokens: Token[] }[]): Map<string, number> {
  const keys = notes
    .flatMap(({ tokens }) => tokens)
    .flatMap(({ key, mark }) => (mark ? [key, mark] : key));
  const keyCounts = countValues(keys);
  const isRare = (key: string) => (keyCounts.get(key) ?? 0) < MIN_CLASSIFIED_COUNT;
  const endingCounts = countValues(keys.filter(isRare).flatMap(listEndingKeys));
  const toEnding = (key: string) =>
    listEndingKeys(key).find(ending => (endingCounts.get(ending) ?? 0) >= MIN_ENDING_COUNT) ?? '~';
  const classes = clusterWords(
    keys.map(key => (isRare(key) ? toEnding(key) : key)),
    CLASS_COUNT,
  );
  return new Map([...classes].map(([key, wordClass]) => [key, RARE_WORD_CLASS + 1 + wordClass]));
}

export function listLinkingWords(notes: { tokens: Token[] }[]): string[] {
  const tokens = notes.flatMap(note => note.tokens);
  const markCounts = countValues(tokens.flatMap(({ key, mark }) => (mark ? key : [])));
  return [...countValues(tokens.map(({ key }) => key))]
    .filter(([key, count]) => (markCounts.get(key) ?? 0) + 1 <= count * MAX_LINKING_MARK_RATE)
    .sort((a, b) => b[1] - a[1])
    .map(([key]) => key);
}

export function isSentenceStart(tokens: readonly Token[], index: number): boolean {
  return ['.', '?', ':', undefined].includes(tokens[index - 1]?.mark);
}

function findMostCommon(values: string[]): string | undefined {
  return [...countValues(values)].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Has the word's accents unless they are an exception, and its capitals if they are usual. */
function selectSpelling(key: string, forms: string[], innerForms: string[]): string {
  const accentedForms = forms.map(form => form.toLowerCase()).filter(form => form !== key);
  const isAccented = accentedForms.length > Math.min(forms.length / 2, MAX_EXCEPTION_COUNT);
  const lowerCaseForm = (isAccented && findMostCommon(accentedForms)) || key;
  const usualForm = findMostCommon(innerForms);
  return usualForm?.toLowerCase() === lowerCaseForm ? usualForm : lowerCaseForm;
}

/** Users leave out accents, but not umlauts. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u0303\u0327]|(?<=[ei])\u0308/g, '')
    .normalize('NFC');
}

/** Whether the pack's own rules fail to restore the accents and capitals of `word`. */
function needsEntry(word: string, rules: Spelling): boolean {
  const typedWord = removeAccents(word.toLowerCase());
  return typedWord !== word && repairWord(capitalizeNouns(typedWord, rules), rules) !== word;
}

export function buildVocabulary(
  notes: { tokens: Token[] }[],
  classes: Map<string, number>,
  rules: Spelling,
): Vocabulary {
  const formsByKey = new Map<string, { forms: string[]; innerForms: string[] }>();
  for (const { tokens } of notes) {
    tokens.forEach(({ key, text }, index) => {
      if (!/^[a-zßœ']+$/.test(key)) return;
      const entry = formsByKey.get(key) ?? { forms: [], innerForms: [] };
      formsByKey.set(key, entry);
      entry.forms.push(text);
      if (!isSentenceStart(tokens, index)) entry.innerForms.push(text);
    });
  }

  const entries = [...new Set([...classes.keys(), ...formsByKey.keys()])].map(key => {
    const { forms = [], innerForms = [] } = formsByKey.get(key) ?? {};
    const spelling = selectSpelling(key, forms, innerForms);
    // Of two equally rare words, the shorter is cheaper to list and likelier to be typed.
    const value = forms.length + (needsEntry(spelling, rules) ? 0.9 : 0) - key.length / 10;
    return {
      spelling,
      wordClass: classes.get(key) ?? RARE_WORD_CLASS,
      value: classes.has(key) ? Infinity : value,
    };
  });
  const wordCount =
    rules.capitalizedSuffixes.length > 0 ? MAX_WORD_COUNT_WITH_ENDINGS : MAX_WORD_COUNT;
  const listedEntries = entries.sort((a, b) => b.value - a.value).slice(0, wordCount);
  return Array.from({ length: CLASS_COUNT + 1 }, (_, wordClass) =>
    encodeList(
      listedEntries.flatMap(entry => (entry.wordClass === wordClass ? entry.spelling : [])).sort(),
    ),
  );
}
