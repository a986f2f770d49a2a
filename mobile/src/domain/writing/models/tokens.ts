import type { Spelling } from '../lexicon';
import { isAbbreviation, isLiteral } from '../prose';
import type { Vocabulary, WordEntry } from './vocabulary';
import { lookUpWord, toWordKey } from './vocabulary';

export type Mark = '' | '-' | ',' | ':' | '.' | '?';

/** A word, a part of a hyphenated or elided word, or any other run of characters. */
export interface Token {
  text: string;
  start: number;
  end: number;
  /** See `toWordKey`. Every number is `0`, and a URL or mention `@`. */
  key: string;
  /** Undefined for an unknown word. */
  entry: WordEntry | undefined;
  /** The punctuation that follows it. */
  mark: Mark;
}

const LETTER = 'A-Za-zÀ-ÖØ-öø-ž';
const CHUNK_END = '[,.;:!?…]*(?:\\s|$)';
const ELISION = `[${LETTER}]+['’](?=[${LETTER}]{3})`;
const WORD = `[${LETTER}][${LETTER}'’]*(?=-[${LETTER}]|${CHUNK_END})`;
const TOKEN = new RegExp(
  `((?=[${LETTER}'’-]+${CHUNK_END})(?:${ELISION}|${WORD})|\\S+?(?=${CHUNK_END}))` +
    `(-|\\s?[,.;:!?…]+(?=\\s|$)|)`,
  'g',
);

const MARKS: Record<string, Mark> = { '': '', '-': '-', ',': ',', ';': ',', ':': ':', '?': '?' };

function toKey(text: string): string {
  if (/^[a-z]+$/.test(text)) return text;
  if (isLiteral(text) && !/^\d/.test(text)) return '@';
  return toWordKey(text)
    .replace(/^[¿¡]+/, '')
    .replace(/\d+(?:[.,]\d+)*/g, '0')
    .replace('’', "'");
}

export function splitTokens(text: string, vocabulary: Vocabulary, rules: Spelling): Token[] {
  return [...text.matchAll(TOKEN)].map(({ 1: word = '', 2: punctuation = '', index }) => {
    const key = toKey(word);
    const includesPeriod = punctuation === '.' && isAbbreviation(word, rules);
    return {
      text: includesPeriod ? `${word}.` : word,
      start: index,
      end: index + word.length + (includesPeriod ? 1 : 0),
      key,
      entry: lookUpWord(key, vocabulary),
      mark: includesPeriod ? '' : (MARKS[punctuation.slice(-1)] ?? '.'),
    };
  });
}

/** Returns the words of `tokens`, with no mark but hyphens. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, key, mark }) => (mark === '-' || key.endsWith("'") ? text + mark : `${text} `))
    .join('')
    .trim();
}
