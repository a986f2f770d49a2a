import type { PostType } from '../posts/post';
import { cleanText, separateHashtags } from './cleanText';
import { hasCue } from './cues';
import type { FactKind } from './facts';
import { findFactKinds } from './facts';
import type { LanguagePack } from './languagePack';
import type { Lexicon } from './lexicon';
import type { IntentProbabilities, PredictedToken } from './models/predict';
import { predictNote } from './models/predict';
import type { Token } from './models/tokens';
import { splitTokens } from './models/tokens';
import { detectTypingHabits } from './models/typingHabits';
import { toLiteralSearchText } from './negation';
import { hasTerminator } from './prose';
import type { TypedSegment } from './restoreSentences';
import { restoreSentences } from './restoreSentences';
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
  tokens: PredictedToken[];
  /** Undefined without `tokens`. */
  intents: IntentProbabilities | undefined;
  hashtags: string[];
  /** True if the idea has a "haha" or "lol", which cleaning removes. */
  hasLaughter: boolean;
}

const LAUGHTER = /\b(?:a?(?:ha){2,}h?|(?:ja){3,}|k{3,}|lol|lmao|mdr|ptdr)\b|😂|🤣/i;
const FINISHED_SENTENCE = /^[¿¡]?[A-ZÀ-Þ].*[.!]$/;

/** The period of "a.m." or of the date "24.12." is part of the word. */
function trimPunctuation(text: string, { spelling }: Lexicon): string {
  const trimmedText = text.trim().replace(/^[,;] ?|[,;]$/g, '');
  const endsWithDate = spelling.hasOrdinalPeriod && /\d\.(?:0?[1-9]|1[0-2])\.$/.test(trimmedText);
  return endsWithDate || /\.[a-z]\.$/i.test(trimmedText)
    ? trimmedText
    : trimmedText.replace(/\.$/, '');
}

export function createStatement({ text, listStyle }: Segment, lexicon: Lexicon): Statement {
  const searchText = toLiteralSearchText(text, lexicon);
  return {
    text,
    listStyle,
    searchText,
    factKinds: findFactKinds(text, searchText, lexicon),
    isQuestion: /\?[^\w=]*$/.test(text),
    isNegated: hasCue(searchText, lexicon.grammar.negations),
  };
}

function listTypedSegments(text: string, lexicon: Lexicon): TypedSegment[] {
  return splitIdea(text, lexicon)
    .map(segment => ({ ...segment, trimmedText: trimPunctuation(segment.text, lexicon) }))
    .filter(({ trimmedText }) => trimmedText !== '')
    .map((segment, index, segments) => ({
      text: segment.trimmedText,
      listStyle: segment.listStyle,
      mayBeQuestion:
        !hasTerminator(segment.text) && !(segment.listStyle ?? segments[index + 1]?.listStyle),
      isFinished: FINISHED_SENTENCE.test(segment.text),
    }));
}

/** The network must see where a segment ends, whether the user typed a period or a line break. */
function markSegmentEnd(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  return lastToken?.mark === '' ? [...tokens.slice(0, -1), { ...lastToken, mark: '.' }] : tokens;
}

export function parseIdea(idea: string, postType: PostType, pack: LanguagePack): ParsedIdea {
  const { lexicon, models } = pack;
  const { spelling } = lexicon;
  const { text: prose, hashtags } = separateHashtags(idea);
  const habits = detectTypingHabits(prose, spelling);
  const cleanedText = cleanText(prose, spelling);
  const body = cleanedText.replace(spelling.preamble, '') || cleanedText;
  const segments = listTypedSegments(body, lexicon);
  const tokenLists = segments.map(({ text, mayBeQuestion }, index) => {
    const tokens = splitTokens(text, models.vocabulary, spelling);
    return mayBeQuestion && index === segments.length - 1 ? tokens : markSegmentEnd(tokens);
  });
  const prediction = predictNote(tokenLists.flat(), postType, habits, models);

  const remainingTokens = [...(prediction?.tokens ?? [])];
  const sentences = segments.flatMap((segment, index) => {
    const tokens = remainingTokens.splice(0, tokenLists[index]?.length);
    return restoreSentences(segment, tokens, spelling, habits);
  });
  return {
    statements: sentences.map(sentence => createStatement(sentence, lexicon)),
    tokens: sentences.flatMap(({ tokens }) => tokens),
    intents: prediction?.intents,
    hashtags,
    hasLaughter: LAUGHTER.test(prose),
  };
}
