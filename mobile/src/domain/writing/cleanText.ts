import { normalizeLineBreaks } from '../text/clipboard';
import { findHashtags } from '../text/hashtags';
import { replaceRanges } from '../text/ranges';
import { cacheByKey } from '../cacheByKey';
import { capitalizeNouns } from './capitalizeNouns';
import type { Spelling } from './lexicon';
import { capitalizeText, mapProse } from './prose';

const WORD = /[A-Za-z0-9À-ÖØ-öø-ž]+(?:['’][A-Za-zÀ-ÖØ-öø-ž]+)*/g;
const DOTTED_ABBREVIATION = /(?<=^|[\s(])[a-z]\.[a-z]\.?(?=\s|$)/gi;
const PROMO_CODE = /((?<=\b(?:CODE|C[OÓ]DIGO|CODICE|CUPOM|COUPON):? )\S+|\b[A-Z]{2,}\d\w*)/;
const UPPER_CASE_PHRASE = /[A-ZÀ-Þ'’]{2,}(?:[ ,\d%]+[A-ZÀ-Þ'’]+\b){2,}\d*/g;
const MIN_UPPER_CASE_SHARE = 0.7;
const MIN_UPPER_CASE_LETTERS = 4;

/** Removes the hashtags that end a line. A hashtag inside a sentence stays as a plain word. */
export function separateHashtags(text: string): { text: string; hashtags: string[] } {
  const hashtags: string[] = [];
  const lines = normalizeLineBreaks(text)
    .split('\n')
    .map(line => {
      const matches = findHashtags(line, 'instagram');
      hashtags.push(...matches.map(({ tag }) => tag));
      const proseLength = replaceRanges(line, matches, ({ start, end }) =>
        ' '.repeat(end - start),
      ).trimEnd().length;
      return replaceRanges(line, matches, ({ tag, start }) =>
        start < proseLength ? tag : '',
      ).trimEnd();
    });
  return { text: lines.join('\n').trim(), hashtags };
}

export function isUpperCaseText(text: string): boolean {
  const prose = text.replace(/\S*[@/]\S*|\S+\.[a-z]{2,}/g, '');
  const upperCount = prose.replace(/[^A-ZÀ-Þ]+/g, '').length;
  const lowerCount = prose.replace(/[^a-zà-ÿ]+/g, '').length;
  return (
    upperCount >= MIN_UPPER_CASE_LETTERS &&
    upperCount >= (upperCount + lowerCount) * MIN_UPPER_CASE_SHARE
  );
}

function lowerCaseExceptCodes(prose: string): string {
  return prose
    .split(PROMO_CODE)
    .map((part, index) => (index % 2 === 0 ? part.toLowerCase() : part))
    .join('');
}

const getCorrections = cacheByKey(
  ({ capitalizedWords, wordRepairs }: Spelling) =>
    new Map([
      ...capitalizedWords.map(word => [word.toLowerCase(), word] as const),
      ...Object.entries(wordRepairs),
    ]),
);

export function repairWord(word: string, spelling: Spelling): string {
  const lowerCaseWord = word.toLowerCase();
  const correction = getCorrections(spelling).get(lowerCaseWord.replace('’', "'"));
  if (word !== lowerCaseWord) {
    return correction && word.slice(1) === lowerCaseWord.slice(1) && word.length > 1
      ? capitalizeText(correction)
      : word;
  }
  if (correction) return correction;
  if (word.includes("'") || word.includes('’')) {
    return word.replace(/[^'’]{3,}/g, part => repairWord(part, spelling));
  }
  return word;
}

function repairProse(prose: string, spelling: Spelling): string {
  let text = capitalizeNouns(prose, spelling)
    .replace(/([!?])[!?]+/g, '$1')
    .replace(/\.{2,}/g, '…')
    .replace(/ ?,+(?=\D|$)/g, ',')
    .replace(/ \.(?= |$)/g, '.')
    .replace(/([,!?…])(?=[A-Za-zÀ-ÿ])/g, '$1 ')
    .replace(WORD, word => repairWord(word, spelling));
  for (const [pattern, replacement] of spelling.phraseRepairs)
    text = text.replace(pattern, replacement);
  for (const pattern of spelling.namePatterns) {
    text = text.replace(pattern, name => name.replace(/\S+/g, capitalizeText));
  }
  return text;
}

/** Repairs capitals, spacing, punctuation and common typing shortcuts. Line breaks are kept. */
export function cleanText(text: string, spelling: Spelling): string {
  const isUpperCase = /[A-Z]{2}/.test(text) && isUpperCaseText(text);
  const normalizedText = text
    .normalize('NFC')
    .replace(/[ \t]+/g, ' ')
    .replace(DOTTED_ABBREVIATION, word => spelling.wordRepairs[word.toLowerCase()] ?? word);
  const cleanedText = mapProse(normalizedText, prose =>
    repairProse(
      isUpperCase
        ? lowerCaseExceptCodes(prose)
        : prose.replace(UPPER_CASE_PHRASE, lowerCaseExceptCodes),
      spelling,
    ),
  );
  return cleanedText.replace(/ {2,}/g, ' ').trim();
}
