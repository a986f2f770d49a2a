import { isHookWithinLimits } from '../networks/limits';
import { hasCue, toSearchText } from './cues';
import type { Statement } from './parseIdea';
import { createStatement } from './parseIdea';
import { toSentence } from './prose';
import { splitSentences } from './splitSentences';
import type { Style } from './style';
import { countWords, isStopWord } from './words';

export interface LeadSplit {
  /** The user's text for the hook. */
  lead: string;
  /** The statements for the caption. */
  body: Statement[];
}

export const MAX_LABEL_WORDS = 2;
const MIN_LEAD_WORDS = 3;
/** A longer hook reads as a paragraph, even where the network shows all of it. */
const MAX_LEAD_LENGTH = 110;

function cutStatement(
  [lead, remainder]: [string, string],
  rest: Statement[],
  { pack }: Style,
): LeadSplit {
  return {
    lead,
    body: [createStatement({ text: remainder, listStyle: null }, pack.lexicon), ...rest],
  };
}

/** Cuts at the first comma or colon, if both parts can stand alone. */
function cutAtPunctuation(first: Statement, rest: Statement[], style: Style): LeadSplit | null {
  const { andWords, continuations, subordinators } = style.pack.lexicon.grammar;
  const [, start = '', mark, end = ''] = /^([^("]+?)\s?([,:]) (.+)$/.exec(first.text) ?? [];
  const isEnumeration =
    mark === ',' && (end.includes(', ') || end.split(' ', 4).some(word => andWords.includes(word)));
  const isDependent =
    first.isQuestion ||
    hasCue(first.searchText, subordinators) ||
    hasCue(toSearchText(end), continuations);
  const isUsable =
    countWords(start) >= MAX_LABEL_WORDS &&
    countWords(end) > MIN_LEAD_WORDS &&
    isHookWithinLimits(start, style.limits);
  return isUsable && !isEnumeration && !isDependent
    ? cutStatement([start, end], rest, style)
    : null;
}

/** Divides the statements between the hook and the caption. Null if the first makes no hook. */
export function selectLead([first, ...rest]: Statement[], style: Style): LeadSplit | null {
  if (!first || first.listStyle) return null;
  const isUsable = (text: string) =>
    text.length <= MAX_LEAD_LENGTH && isHookWithinLimits(text, style.limits);

  // After a label such as "Flash sale", the next statement holds the actual news.
  const [second, ...others] = rest;
  if (
    second &&
    !second.listStyle &&
    others.length > 0 &&
    countWords(first.text) <= MAX_LABEL_WORDS
  ) {
    const lead = `${toSentence(first.text)} ${toSentence(second.text)}`;
    if (isUsable(lead)) return { lead, body: others };
  }
  // "So sorry" alone says nothing.
  const { apology } = style.pack.lexicon.signals.themes;
  if (second && countWords(first.text) <= MIN_LEAD_WORDS && hasCue(first.searchText, apology))
    return null;
  if (isUsable(first.text)) return { lead: first.text.replace(/(?<=\S)\s?:$/, ''), body: rest };
  // Only a title, which must name the topic, is worth the risk of a bad cut.
  return style.limits.titleMax ? cutAtPunctuation(first, rest, style) : null;
}

/** For when no teaser fits. The hook may trail off, preferably before a conjunction, preposition or article. */
export function forceLead([first, ...rest]: Statement[], style: Style): LeadSplit | null {
  if (!first || first.listStyle) return null;
  if (isHookWithinLimits(first.text, style.limits)) return { lead: first.text, body: rest };
  const split = cutAtPunctuation(first, rest, style);
  if (split) return split;

  const { grammar } = style.pack.lexicon;
  const words = first.text.split(' ');
  const maxWordCount = countWords(first.text.slice(0, style.limits.hookVisibleChars));
  const phraseIndex = words
    .slice(0, maxWordCount)
    .findLastIndex(
      (word, wordIndex) =>
        isStopWord(word, grammar) && !isStopWord(words[wordIndex - 1] ?? '', grammar),
    );
  const index = phraseIndex < MIN_LEAD_WORDS ? maxWordCount - 1 : phraseIndex;
  if (index < MIN_LEAD_WORDS) return null;
  const start = words.slice(0, index).join(' ').replace(/,$/, '');
  return cutStatement([`${start}…`, `…${words.slice(index).join(' ')}`], rest, style);
}

/** Divides a finished `hook` that exceeds the network's limit. `lead` is empty if no part fits. */
export function fitHook(hook: string, style: Style): LeadSplit {
  if (isHookWithinLimits(hook, style.limits)) return { lead: hook, body: [] };
  const { lexicon } = style.pack;
  const statements = splitSentences(hook, lexicon).map(text =>
    createStatement({ text, listStyle: null }, lexicon),
  );
  return (
    selectLead(statements, style) ?? forceLead(statements, style) ?? { lead: '', body: statements }
  );
}
