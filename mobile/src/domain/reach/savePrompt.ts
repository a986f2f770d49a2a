import { SAVE_PROMPT_RULES } from '../../data/savePrompts';
import type { Language } from '../language';
import { foldText } from '../text/fold';
import { replaceRanges } from '../text/ranges';
import { findUrls } from '../text/urls';
import { cacheByKey } from '../cacheByKey';

const HASHTAG_OR_MENTION = /[#@]\w+/g;

function compileWordPattern(alternatives: RegExp[], flags?: string): RegExp {
  return new RegExp(`\\b(?:${alternatives.map(({ source }) => source).join('|')})\\b`, flags);
}

const compileRules = cacheByKey(
  ({ verbs, otherMeanings }: (typeof SAVE_PROMPT_RULES)[Language]) => ({
    verb: compileWordPattern(verbs),
    otherMeaning: compileWordPattern(otherMeanings, 'g'),
  }),
);

/** Whether `cta` asks the reader to save or share the post in one of `languages`. */
export function hasSaveOrSharePrompt(cta: string, languages: readonly Language[]): boolean {
  const words = foldText(replaceRanges(cta, findUrls(cta), () => ' '))
    .replace(HASHTAG_OR_MENTION, ' ')
    .replace(/[^\S\n]+/g, ' ');
  return languages.some(language => {
    const { verb, otherMeaning } = compileRules(SAVE_PROMPT_RULES[language]);
    return verb.test(words.replace(otherMeaning, ' '));
  });
}
