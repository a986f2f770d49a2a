import type { LanguagePack } from '../languagePack';
import { capitalizeText } from '../prose';
import { predictLabels } from './linearModel';
import type { Token } from './tokens';
import { EDGE_TOKEN } from './tokens';
import type { TypingHabits } from './typingHabits';

const MIN_ACCENT_PROBABILITY = 0.65;
const MIN_CAPITAL_PROBABILITY = 0.8;
/** A writer who typed one accent or capital has probably typed the others. */
const MIN_OVERSIGHT_PROBABILITY = 0.93;

/** `evidence` summarises what the vocabulary says about the word. */
function listSpellingFeatures(tokens: readonly Token[], index: number, evidence: string): string[] {
  const getToken = (offset: number) => tokens[index + offset] ?? EDGE_TOKEN;
  const { key, wordClass, mark } = getToken(0);
  const previous = getToken(-1);
  const next = getToken(1);
  const nextClass = mark || next.wordClass;
  return [
    `e ${evidence} ${tokens.at(-1)?.mark === '?'}`,
    `ec-1 ${evidence} ${previous.wordClass}`,
    `ec+1 ${evidence} ${nextClass}`,
    `ew-1 ${evidence} ${previous.key}`,
    `w ${key}`,
    `ww-1 ${key} ${previous.key}`,
    `ww+1 ${key} ${next.key}`,
    `wc-1 ${key} ${previous.wordClass}`,
    `wc+1 ${key} ${nextClass}`,
    `w-1 ${previous.key}`,
    `w+1 ${next.key}`,
    `c ${wordClass}`,
    `c-2c-1 ${getToken(-2).wordClass} ${previous.wordClass}`,
    `c-1c+1 ${previous.wordClass} ${nextClass}`,
    `ending ${key.slice(-3)}`,
    `shape ${evidence} ${key.slice(-1)} ${key.length > 7}`,
  ];
}

/** Returns null unless the word was typed without its vocabulary accents, and is no acronym. */
export function listAccentFeatures(tokens: readonly Token[], index: number): string[] | null {
  const { text, key, spelling = key } = tokens[index] ?? EDGE_TOKEN;
  const accentedWord = spelling.toLowerCase();
  if (accentedWord === key || text.slice(1) !== key.slice(1) || text.toLowerCase() !== key)
    return null;
  // An accent near the end is often an inflection, so that the word is also correct without it.
  const accentedEnding = accentedWord.replace(/^[a-z]*/, '').replace(/.[a-z]{3}.*/, '');
  return listSpellingFeatures(tokens, index, accentedEnding);
}

function isOrdinaryWord({ spelling }: Token = EDGE_TOKEN): boolean {
  return spelling !== undefined && spelling === spelling.toLowerCase();
}

/** Returns null unless the word was typed in lower case, and it or a neighbour may be a name. */
export function listCapitalFeatures(tokens: readonly Token[], index: number): string[] | null {
  const token = tokens[index] ?? EDGE_TOKEN;
  const isOrdinary = isOrdinaryWord(token);
  if (isOrdinary && isOrdinaryWord(tokens[index - 1]) && isOrdinaryWord(tokens[index + 1]))
    return null;
  if (!/^[a-zà-ÿœ][a-zß-ÿœ'’]*$/.test(token.text)) return null;
  const knownCase = isOrdinary ? 'lower' : 'upper';
  return listSpellingFeatures(tokens, index, token.spelling ? knownCase : 'unknown');
}

/** Returns the text of `tokens[index]` with any missing accents and capitals. */
export function predictSpelling(
  tokens: readonly Token[],
  index: number,
  { lexicon, models }: LanguagePack,
  { typesAccents, typesCapitals }: TypingHabits,
): string {
  const { unsafeAccents } = lexicon.spelling;
  const { text, spelling = text } = tokens[index] ?? EDGE_TOKEN;
  const accentFeatures = listAccentFeatures(tokens, index);
  const needsAccents =
    accentFeatures &&
    !unsafeAccents?.test(spelling) &&
    predictLabels(models.accents, accentFeatures)(true) >=
      (typesAccents ? MIN_OVERSIGHT_PROBABILITY : MIN_ACCENT_PROBABILITY);
  const word = needsAccents ? copyCase(text, spelling.toLowerCase()) : text;

  const capitalFeatures = listCapitalFeatures(tokens, index);
  const mayBeShorthand = text.length <= 2;
  const needsCapital =
    capitalFeatures &&
    predictLabels(models.capitals, capitalFeatures)(true) >=
      (typesCapitals || mayBeShorthand ? MIN_OVERSIGHT_PROBABILITY : MIN_CAPITAL_PROBABILITY);
  if (!needsCapital) return word;
  // "ISO" and "iPhone" have other capitals than the first.
  return /.[A-Z]/.test(spelling) ? copyCase(spelling, word) : capitalizeText(word);
}

function copyCase(source: string, word: string): string {
  return word.replace(/./g, (letter, index: number) =>
    source.charAt(index) === source.charAt(index).toLowerCase() ? letter : letter.toUpperCase(),
  );
}
