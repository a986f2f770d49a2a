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
/** Up to this length, a whole sentence reads better than one that trails off. */
const MAX_UNCUT_LEAD_LENGTH = 140;

/** The cut at the first comma or colon, if both parts can stand alone. */
function findPunctuationCut(
  { text, searchText, isQuestion }: Statement,
  { pack }: Style,
): Cut | undefined {
  const { continuations, subordinators } = pack.lexicon.grammar;
  const [, start = '', mark, rest = ''] = /^([^("]+?)\s?([,:]) (.+)$/.exec(text) ?? [];
  const isEnumeration =
    mark === ',' &&
    (rest.includes(', ') ||
      rest.split(' ', 4).some(word => pack.lexicon.grammar.andWords.includes(word)));
  const isDependent =
    isQuestion || hasCue(searchText, subordinators) || hasCue(toSearchText(rest), continuations);
  return countWords(start) >= MAX_LABEL_WORDS && !isEnumeration && !isDependent
    ? [start, rest]
    : undefined;
}

/** The cut before a closing date or price. Not in a notice: "we're closed" needs its date. */
function findDetailCut(
  { text, isNegated, isQuestion }: Statement,
  { pack: { lexicon }, tone }: Style,
): Cut | undefined {
  if (tone !== 'bright' || isNegated || isQuestion) return undefined;
  const dateSplit = splitClosingDate(text, lexicon);
  const [, subject = dateSplit?.what, detail = dateSplit?.when] =
    /^([^,:$€£]+) ([$€£]\d[\d.,]*|\d[\d.,]*\s?€)$/.exec(text) ?? [];
  if (!subject || !detail) return undefined;
  const isComplete =
    !isStopWord(subject.split(' ').at(-1) ?? '', lexicon.grammar) &&
    !hasCue(toSearchText(subject), lexicon.grammar.finiteVerbs);
  return isComplete ? [subject, detail] : undefined;
}

/** The longest cut before a conjunction or preposition, where the hook can trail off. */
function findTrailingCut({ text }: Statement, maxLength: number, { pack }: Style): Cut | undefined {
  const { grammar, calendar } = pack.lexicon;
  const words = text.split(' ');
  for (let index = countWords(text.slice(0, maxLength)) - 1; index >= MIN_LEAD_WORDS; index -= 1) {
    const nextWords = toSearchText(words.slice(index, index + 2).join(' '));
    const startsPhrase =
      hasCue(nextWords, grammar.continuations) ||
      calendar.dateConnectors.includes(words[index] ?? '');
    if (
      startsPhrase &&
      !isStopWord(words[index - 1] ?? '', grammar) &&
      !/\d$/.test(words[index - 1] ?? '')
    ) {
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
  const applyCut = ([lead, remainder]: Cut) => ({
    lead: toStatement(lead),
    body: [toStatement(remainder), ...rest],
  });
  const preferredLength = Math.min(limits.hookVisibleChars - FRAME_LENGTH, MAX_LEAD_LENGTH);

  const [second] = rest;
  if (second && !second.listStyle && countWords(first.text) <= MAX_LABEL_WORDS) {
    const text = joinLabel(first, second, style);
    if (text.length <= preferredLength) return { lead: toStatement(text), body: rest.slice(1) };
  }
  const isWithinLimit = isHookWithinLimits(first.text, limits);
  if (isWithinLimit && first.text.length <= MAX_LEAD_LENGTH) {
    // A lone sentence is divided at its comma, so that the caption has some of its substance.
    const cut = rest.length === 0 ? findPunctuationCut(first, style) : undefined;
    return cut?.every(part => countWords(part) >= MIN_LEAD_WORDS)
      ? applyCut(cut)
      : { lead: first, body: rest };
  }
  const cut = [findDetailCut(first, style), findPunctuationCut(first, style)].find(
    candidate => candidate && isHookWithinLimits(candidate[0], limits),
  );
  if (cut) return applyCut(cut);
  if (isWithinLimit && first.text.length <= MAX_UNCUT_LEAD_LENGTH)
    return { lead: first, body: rest };
  const trailingCut = findTrailingCut(
    first,
    Math.min(limits.hookVisibleChars, MAX_LEAD_LENGTH),
    style,
  );
  if (trailingCut) return applyCut(trailingCut);
  return isWithinLimit ? { lead: first, body: rest } : { lead: null, body: statements };
}
