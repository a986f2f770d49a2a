import { repairWord } from '../cleanText';
import type { Spelling } from '../lexicon';
import { capitalizeText } from '../prose';
import { mayHaveAccent } from './features';
import type { PredictedToken } from './predict';
import type { TypingHabits } from './typingHabits';

const MIN_ACCENT_PROBABILITY = 0.75;
/** A writer who typed one accent has probably typed the others. */
const MIN_OVERSIGHT_PROBABILITY = 0.95;
const MIN_CAPITAL_PROBABILITY = 0.7;
/** A word this short may be shorthand. */
const MAX_SHORTHAND_LENGTH = 2;
const MIN_SHORTHAND_CAPITAL_PROBABILITY = 0.9;
/** Below this, a capital that `capitalizeNouns` added is removed. */
const MIN_KEPT_CAPITAL_PROBABILITY = 0.2;

function copyCase(source: string, word: string): string {
  return word.replace(/./g, (letter, index: number) =>
    source.charAt(index) === source.charAt(index).toLowerCase() ? letter : letter.toUpperCase(),
  );
}

function restoreAccents(token: PredictedToken, rules: Spelling, typesAccents: boolean): string {
  const minProbability = typesAccents ? MIN_OVERSIGHT_PROBABILITY : MIN_ACCENT_PROBABILITY;
  const { text, key, entry, prediction } = token;
  if (!entry || prediction.accent < minProbability || !mayHaveAccent(token)) return text;
  const isPlainWord = text.slice(1) === key.slice(1) && text.toLowerCase() === key;
  return isPlainWord && !rules.unsafeAccents?.test(entry.spelling)
    ? repairWord(copyCase(text, entry.spelling.toLowerCase()), rules)
    : text;
}

function restoreCapitals(word: string, { entry, prediction }: PredictedToken): string {
  const minProbability =
    word.length <= MAX_SHORTHAND_LENGTH
      ? MIN_SHORTHAND_CAPITAL_PROBABILITY
      : MIN_CAPITAL_PROBABILITY;
  if (prediction.capital < minProbability || !/^[a-zà-ÿœ][a-zß-ÿœ'’]*$/.test(word)) return word;
  // "ISO" and "iPhone" have other capitals than the first.
  return entry && /.[A-Z]/.test(entry.spelling)
    ? copyCase(entry.spelling, word)
    : capitalizeText(word);
}

/** Returns the text of `token` with its accents and capitals. `previous` is in the same sentence. */
export function restoreSpelling(
  token: PredictedToken,
  previous: PredictedToken | undefined,
  rules: Spelling,
  { typesAccents, typesCapitals }: TypingHabits,
): string {
  // A single capital, as in "Livret A", is a name.
  if (previous && /^[A-Z]$/.test(token.text)) return token.text;
  const word = restoreAccents(token, rules, typesAccents);
  // The first word of a sentence gets its capital later, unless it is a name such as "iPhone".
  if (!previous && token.entry?.spelling === token.entry?.spelling.toLowerCase()) return word;
  const isMisjudgedNoun =
    previous &&
    rules.capitalizedSuffixes.length > 0 &&
    !typesCapitals &&
    token.prediction.capital < MIN_KEPT_CAPITAL_PROBABILITY &&
    /^[A-ZÀ-Þ][a-zß-ÿ]{2,}$/.test(word);
  return isMisjudgedNoun ? word.toLowerCase() : restoreCapitals(word, token);
}
