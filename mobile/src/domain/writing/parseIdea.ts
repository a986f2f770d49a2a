import type { PostType } from '../posts/post';
import { replaceRanges } from '../text/ranges';
import { cleanText, separateHashtags } from './cleanText';
import { hasCue, removeCues, toSearchText } from './cues';
import type { FactKind } from './facts';
import { findFactKinds } from './facts';
import type { LanguagePack } from './languagePack';
import type { Lexicon } from './lexicon';
import { predictQuestion } from './models/questions';
import { predictSpelling } from './models/spelling';
import type { Token } from './models/tokens';
import { splitTokens } from './models/tokens';
import { detectTypingHabits } from './models/typingHabits';
import { applyMarks, hasTerminator } from './prose';
import type { Segment } from './splitIdea';
import { splitIdea } from './splitIdea';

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
  /** Those of all statements, with corrected `text` and a `mark` at the end of each statement. */
  tokens: Token[];
  hashtags: string[];
  /** True if the idea has a "haha" or "lol", which cleaning removes. */
  hasLaughter: boolean;
}

const LAUGHTER = /\b(?:a?(?:ha){2,}h?|(?:ja){3,}|k{3,}|lol|lmao|mdr|ptdr)\b|😂|🤣/i;

/** The period of "a.m." or of the date "24.12." is part of the word. */
function trimPunctuation(text: string, { spelling }: Lexicon): string {
  const trimmedText = text.trim().replace(/^[,;] ?|[,;]$/g, '');
  const endsWithDate = spelling.hasOrdinalPeriod && /\d\.(?:0?[1-9]|1[0-2])\.$/.test(trimmedText);
  return endsWithDate || /\.[a-z]\.$/i.test(trimmedText)
    ? trimmedText
    : trimmedText.replace(/\.$/, '');
}

function hasQuestionMark(text: string): boolean {
  return /\?[^\w=]*$/.test(text);
}

export function createStatement({ text, listStyle }: Segment, lexicon: Lexicon): Statement {
  const searchText = removeCues(toSearchText(text), lexicon.signals.idioms);
  return {
    text,
    listStyle,
    searchText,
    factKinds: findFactKinds(text, searchText, lexicon),
    isQuestion: hasQuestionMark(text),
    isNegated: hasCue(searchText, lexicon.grammar.negations),
  };
}

function setFinalMark(tokens: readonly Token[], mark: Token['mark']): Token[] {
  return tokens.map((token, index) => (index === tokens.length - 1 ? { ...token, mark } : token));
}

export function parseIdea(idea: string, postType: PostType, pack: LanguagePack): ParsedIdea {
  const { lexicon, models } = pack;
  const { spelling } = lexicon;
  const { text: prose, hashtags } = separateHashtags(idea);
  const habits = detectTypingHabits(prose, spelling);
  const cleanedText = cleanText(prose, spelling);
  const body = cleanedText.replace(spelling.preamble, '') || cleanedText;
  const segments = splitIdea(body, { lexicon, models, habits })
    .map(segment => ({
      ...segment,
      text: trimPunctuation(segment.text, lexicon),
      hasFinalMark: hasTerminator(segment.text),
    }))
    .filter(segment => segment.text !== '');
  const tokenLists = segments.map(({ text }) => splitTokens(text, models.vocabulary, spelling));

  const parts = segments.map(({ text, listStyle, hasFinalMark }, index) => {
    const needsQuestionMarks = hasFinalMark
      ? text.endsWith('?')
      : !(listStyle ?? segments[index + 1]?.listStyle) &&
        predictQuestion(tokenLists, index, postType, models.questions);
    const finalMark = needsQuestionMarks || hasQuestionMark(text) ? '?' : '.';
    const tokens = setFinalMark(tokenLists[index] ?? [], finalMark).map(
      (token, tokenIndex, typedTokens) => ({
        ...token,
        text: predictSpelling(typedTokens, tokenIndex, pack, habits),
      }),
    );
    const spelledText = replaceRanges(text, tokens, token => token.text);
    const markedText = needsQuestionMarks
      ? applyMarks(spelledText, spelling.questionMarks)
      : spelledText;
    return { tokens, statement: createStatement({ text: markedText, listStyle }, lexicon) };
  });
  return {
    statements: parts.map(({ statement }) => statement),
    tokens: parts.flatMap(({ tokens }) => tokens),
    hashtags,
    hasLaughter: LAUGHTER.test(prose),
  };
}
