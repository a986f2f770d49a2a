import { cleanText, separateHashtags } from './cleanText';
import { hasCue, removeCues, toSearchText } from './cues';
import type { FactKind } from './facts';
import { findFactKinds } from './facts';
import type { Lexicon } from './lexicon';
import { applyMarks } from './prose';
import type { Segment } from './splitIdea';
import { splitIdea } from './splitIdea';
import { countWords } from './words';

/** Its `text` is cleaned, but has no final period and is not yet capitalised. */
export interface Statement extends Segment {
  /** Without idioms, so that their words match no cue. */
  searchText: string;
  factKinds: FactKind[];
  isQuestion: boolean;
  isNegated: boolean;
}

export interface ParsedIdea {
  statements: Statement[];
  /** The instruction or label that was removed from the start, such as "tip:". */
  preamble: string;
  hashtags: string[];
}

const MAX_CHOICE_WORDS = 6;

/** The period of "a.m." or of the date "24.12." is part of the word. */
function trimPunctuation(text: string, { spelling }: Lexicon): string {
  const trimmedText = text.trim().replace(/^[,;] ?|[,;]$/g, '');
  const endsWithDate = spelling.hasOrdinalPeriod && /\d\.(?:0?[1-9]|1[0-2])\.$/.test(trimmedText);
  return endsWithDate || /\.[a-z]\.$/i.test(trimmedText)
    ? trimmedText
    : trimmedText.replace(/\.$/, '');
}

/** "tea or coffee" is a question; "call or message" and "2 or 3 left" are not. */
function isChoice(text: string, searchText: string, { grammar }: Lexicon): boolean {
  return (
    hasCue(searchText, grammar.choiceWords) &&
    countWords(text) <= MAX_CHOICE_WORDS &&
    !searchText.includes('0') &&
    !hasCue(searchText, grammar.sentenceOpeners) &&
    !hasCue(searchText, grammar.finiteVerbs)
  );
}

export function createStatement({ text, listStyle }: Segment, lexicon: Lexicon): Statement {
  const searchText = removeCues(toSearchText(text), lexicon.signals.idioms);
  return {
    text,
    listStyle,
    searchText,
    factKinds: findFactKinds(text, searchText, lexicon),
    isQuestion: /\?[^\w=]*$/.test(text),
    isNegated: hasCue(searchText, lexicon.grammar.negations),
  };
}

function addQuestionMarks(segment: Segment, isFirst: boolean, lexicon: Lexicon): Segment {
  const { text, listStyle } = segment;
  if (listStyle || /[!:]$|\?./.test(text)) return segment;
  const searchText = toSearchText(text);
  const isQuestion =
    text.endsWith('?') ||
    hasCue(searchText, lexicon.grammar.questionOpeners) ||
    (isFirst && isChoice(text, searchText, lexicon));
  return isQuestion
    ? { text: applyMarks(text, lexicon.spelling.questionMarks), listStyle }
    : segment;
}

export function parseIdea(idea: string, lexicon: Lexicon): ParsedIdea {
  const { text, hashtags } = separateHashtags(idea);
  const cleanedText = cleanText(text, lexicon.spelling);
  const body = cleanedText.replace(lexicon.spelling.preamble, '') || cleanedText;
  const statements = splitIdea(body, lexicon)
    .map(segment => ({ ...segment, text: trimPunctuation(segment.text, lexicon) }))
    .filter(segment => segment.text !== '')
    .map((segment, index) =>
      createStatement(addQuestionMarks(segment, index === 0, lexicon), lexicon),
    );
  return { statements, preamble: cleanedText.slice(0, cleanedText.length - body.length), hashtags };
}
