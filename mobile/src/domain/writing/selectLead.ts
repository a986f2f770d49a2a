import { isHookWithinLimits } from '../networks/limits';
import { hasCue, toSearchText } from './cues';
import { splitClosingDate } from './facts';
import type { Statement } from './parseIdea';
import { createStatement } from './parseIdea';
import { capitalizeText, hasTerminator } from './prose';
import type { Style } from './style';
import { countWords, isStopWord } from './words';

interface LeadSplit {
  /** The statement for the hook, or null if none fits. */
  lead: Statement | null;
  /** The statements for the caption. */
  body: Statement[];
}

type Cut = [lead: string, remainder: string];

const MAX_LABEL_WORDS = 2;
const MIN_LEAD_WORDS = 3;
/** The length that a lead should leave free for the words of a hook pattern. */
const FRAME_LENGTH = 22;
/** A longer hook reads as a paragraph, even where the network shows all of it. */
const MAX_LEAD_LENGTH = 100;

/** Cuts after which both parts stand alone: at a colon, a comma or a closing date. */
function listCleanCuts(
  { text, searchText, isQuestion, isNegated }: Statement,
  { pack: { lexicon }, tone }: Style,
): Cut[] {
  const { continuations, subordinators } = lexicon.grammar;
  if (isQuestion || hasCue(searchText, subordinators)) return [];
  const cuts: Cut[] = [];
  // "We're closed" without its date would be a different statement.
  const dateSplit = tone === 'bright' && !isNegated ? splitClosingDate(text, lexicon) : null;
  if (dateSplit) cuts.push([dateSplit.what, dateSplit.when]);
  const [, start = '', mark, rest = ''] = /^([^("]+?) ?([,:]) (.+)$/.exec(text) ?? [];
  const isEnumeration = mark === ',' && countWords(rest.split(', ')[0] ?? '') < MIN_LEAD_WORDS;
  if (
    countWords(start) >= MAX_LABEL_WORDS &&
    !isEnumeration &&
    !hasCue(toSearchText(rest), continuations)
  )
    cuts.push([start, rest]);
  return cuts;
}

/** The longest cut before a conjunction, where the hook trails off and the caption continues. */
function findTrailingCut({ text }: Statement, maxLength: number, { pack }: Style): Cut | undefined {
  const { grammar } = pack.lexicon;
  const words = text.split(' ');
  for (let index = countWords(text.slice(0, maxLength)) - 1; index > MIN_LEAD_WORDS; index -= 1) {
    const nextWords = toSearchText(words.slice(index, index + 2).join(' '));
    if (!isStopWord(words[index - 1] ?? '', grammar) && hasCue(nextWords, grammar.continuations)) {
      return [
        `${words.slice(0, index).join(' ').replace(/,$/, '')}…`,
        `…${words.slice(index).join(' ')}`,
      ];
    }
  }
  return undefined;
}

/** Joins a label such as "Flash sale" to the next statement, which holds the actual news. */
function joinLabel(label: Statement, next: Statement, { pack: { lexicon } }: Style): string {
  const { colon, capitalizesAfterColon } = lexicon.spelling;
  if (hasTerminator(label.text)) return `${label.text} ${capitalizeText(next.text)}`;
  const isClause = [label, next].some(({ searchText }) =>
    hasCue(searchText, lexicon.grammar.sentenceOpeners),
  );
  if (isClause || next.text.includes(': ')) return `${label.text}. ${capitalizeText(next.text)}`;
  return `${label.text}${colon} ${capitalizesAfterColon ? capitalizeText(next.text) : next.text}`;
}

/** Divides the statements between the hook and the caption, so that neither repeats the other. */
export function selectLead(statements: Statement[], style: Style): LeadSplit {
  const { limits, pack } = style;
  const [first, ...rest] = statements;
  if (!first || first.listStyle) return { lead: null, body: statements };
  const toStatement = (text: string) => createStatement({ text, listStyle: null }, pack.lexicon);
  const preferredLength = Math.min(limits.hookVisibleChars - FRAME_LENGTH, MAX_LEAD_LENGTH);

  const [second] = rest;
  if (second && !second.listStyle && countWords(first.text) <= MAX_LABEL_WORDS) {
    const text = joinLabel(first, second, style);
    if (text.length <= preferredLength) return { lead: toStatement(text), body: rest.slice(1) };
  }
  if (first.text.length <= preferredLength) return { lead: first, body: rest };

  const isWithinLimit = isHookWithinLimits(first.text, limits);
  if (isWithinLimit && first.text.length <= MAX_LEAD_LENGTH) return { lead: first, body: rest };
  const cut =
    listCleanCuts(first, style).find(([lead]) => isHookWithinLimits(lead, limits)) ??
    (limits.titleMax
      ? undefined
      : findTrailingCut(first, Math.min(limits.hookVisibleChars, MAX_LEAD_LENGTH), style));
  if (cut) return { lead: toStatement(cut[0]), body: [toStatement(cut[1]), ...rest] };
  return isWithinLimit ? { lead: first, body: rest } : { lead: null, body: statements };
}
