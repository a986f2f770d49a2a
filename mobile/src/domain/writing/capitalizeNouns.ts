import { cacheByKey } from '../cacheByKey';
import type { HomographRule, Spelling } from './lexicon';

const WORD = /[\wÀ-ÖØ-öø-ž'’*]+/g;
const LOWER_CASE_WORD = /^[a-zà-öø-ÿ][a-zß-öø-ÿ*_]+$/;
const INNER_CAPITAL = /[a-zß-ÿ] [A-ZÀ-Þ]/;
const CONTEXT_LENGTH = 40;

const indexRules = cacheByKey(
  ({ capitalizedSuffixes, lowerCaseSuffixes = [], homographs = [] }: Spelling) => {
    const isCapitalizedBySuffix = new Map<string, boolean>();
    for (const suffix of capitalizedSuffixes) isCapitalizedBySuffix.set(suffix, true);
    for (const suffix of lowerCaseSuffixes) isCapitalizedBySuffix.set(suffix, false);
    return {
      isCapitalizedBySuffix,
      homographWords: new Set(homographs.flatMap(({ words }) => words)),
    };
  },
);

function hasCapitalizedSuffix(word: string, spelling: Spelling): boolean {
  const { isCapitalizedBySuffix } = indexRules(spelling);
  const anchoredWord = `^${word}`;
  for (let index = 0; index < anchoredWord.length; index += 1) {
    const isCapitalized = isCapitalizedBySuffix.get(anchoredWord.slice(index));
    if (isCapitalized !== undefined) return isCapitalized;
  }
  return false;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

const getRuleWords = cacheByKey(({ words }: HomographRule) => new Set(words));

function applyHomographRule(text: string, rule: HomographRule): string {
  const ruleWords = getRuleWords(rule);
  if (!text.match(WORD)?.some(word => ruleWords.has(word))) return text;
  return text.replace(WORD, (word, index: number) => {
    if (!ruleWords.has(word)) return word;
    const endIndex = index + word.length;
    const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const after = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
    const isException = rule.exceptionContext.test(`${before}_${after}`);
    return rule.isUsuallyNoun === isException ? word : capitalizeWord(word);
  });
}

/** Restores the capitals of nouns and names in `prose`, by word ending and then by context. */
export function capitalizeNouns(prose: string, spelling: Spelling): string {
  if (spelling.capitalizedSuffixes.length === 0) return prose;
  const { homographWords } = indexRules(spelling);
  const text = prose.replace(WORD, word => {
    const isCandidate = LOWER_CASE_WORD.test(word) && !homographWords.has(word);
    return isCandidate && hasCapitalizedSuffix(word, spelling) ? capitalizeWord(word) : word;
  });
  // A writer who capitalised every certain noun is a better judge of the homographs.
  if (text === prose && INNER_CAPITAL.test(prose)) return prose;
  return (spelling.homographs ?? []).reduce(applyHomographRule, text);
}
