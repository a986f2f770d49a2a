// A sample pairs what a user might have typed with the answers that the correct note gives.
import { POST_TYPES, type PostType } from '../../src/domain/posts/post';
import type { TextRange } from '../../src/domain/text/ranges';
import { capitalizeNouns } from '../../src/domain/writing/capitalizeNouns';
import { repairWord } from '../../src/domain/writing/cleanText';
import type { Intent } from '../../src/domain/writing/intent';
import type { Spelling } from '../../src/domain/writing/lexicon';
import { mayHaveAccent } from '../../src/domain/writing/models/features';
import type { PREDICTED_FLAGS, PREDICTED_MARKS } from '../../src/domain/writing/models/predict';
import { splitTokens, type Mark, type Token } from '../../src/domain/writing/models/tokens';
import type { TypingHabits } from '../../src/domain/writing/models/typingHabits';
import type { Vocabulary } from '../../src/domain/writing/models/vocabulary';
import { isSentenceStart } from './buildVocabulary';
import type { Note } from './notes';
import type { Random } from './random';

/** A null flag is one that the note says nothing about. */
export interface TokenLabels extends Record<(typeof PREDICTED_FLAGS)[number], boolean | null> {
  mark: (typeof PREDICTED_MARKS)[number];
}

export interface LabelledToken extends Token {
  labels: TokenLabels;
  /** `text` with only the capitals that `cleanText` would restore. */
  cleanedText: string;
}

export interface LabelledNote {
  intent: Intent;
  postType: PostType;
  tokens: LabelledToken[];
}

/** Its `tokens` have the `text` and `mark` that were typed. */
export interface Sample extends LabelledNote {
  habits: TypingHabits;
}

/** Users leave out accents and apostrophes, but not umlauts. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u0303\u0327]|(?<=[ei])\u0308/g, '')
    .replace(/'(?=[a-z])/g, '')
    .normalize('NFC');
}

export function labelNote(note: Note, vocabulary: Vocabulary, rules: Spelling): LabelledNote {
  const cleanedText = capitalizeNouns(note.text.toLowerCase(), rules);
  const tokens = splitTokens(note.text, vocabulary, rules).map((token, index, allTokens) => {
    const { text, start, end, key, entry, mark } = token;
    const isInside = (ranges: TextRange[]) =>
      ranges.some(range => range.start <= start && start < range.end);
    const cleanedWord = cleanedText.slice(start, end);
    const repairedWord = repairWord(cleanedWord, rules);
    const labels: TokenLabels = {
      mark: mark === '?' ? '.' : mark,
      question: isInside(note.questionRanges),
      capital: isSentenceStart(allTokens, index) ? null : text !== text.toLowerCase(),
      accent: mayHaveAccent(token) ? text.toLowerCase() === entry?.spelling.toLowerCase() : null,
      topic: note.topicRanges.length > 0 ? isInside(note.topicRanges) : null,
    };
    const isRecased = repairedWord.toLowerCase() === cleanedWord.toLowerCase();
    const typedText = isRecased ? repairedWord : cleanedWord;
    return { text, start, end, key, entry, mark, labels, cleanedText: typedText };
  });
  return { intent: note.intent, postType: note.postType, tokens };
}

interface MarkStyle {
  /** The chance that a sentence end is typed as such. */
  periodRate: number;
  /** The chance that it is typed as a comma. */
  spliceRate: number;
  /** The chance that a comma or a hyphen is typed, and that a colon is typed as a comma. */
  commaRate: number;
}

const NO_MARKS: MarkStyle = { periodRate: 0, spliceRate: 0, commaRate: 0 };
const MARK_STYLES: MarkStyle[] = [
  NO_MARKS,
  NO_MARKS,
  NO_MARKS,
  NO_MARKS,
  NO_MARKS,
  { periodRate: 0, spliceRate: 0.6, commaRate: 0.5 },
  { periodRate: 0.7, spliceRate: 0, commaRate: 0 },
  { periodRate: 0.7, spliceRate: 0.2, commaRate: 0.8 },
];
/** The shares of its accents or capitals that a writer types. */
const LETTER_RATES = [0, 0, 0, 0.6, 0.97];
/** It includes those that `cleanText` restores. */
const APOSTROPHE_RATE = 0.7;
const FINAL_MARK_RATES: Partial<Record<Mark, number>> = { '.': 0.15, '?': 0.3 };
/** Many users keep the default post type or try another, whatever they write. */
const RANDOM_POST_TYPE_RATE = 0.5;
const RANDOM_POST_TYPES: PostType[] = ['engage', ...POST_TYPES];

function typeInnerMark(mark: Mark, randomValue: number, style: MarkStyle): Mark {
  if (mark === '.' || mark === '?') {
    if (randomValue < style.periodRate) return mark;
    return randomValue < style.periodRate + style.spliceRate ? ',' : '';
  }
  if (randomValue >= style.commaRate) return '';
  return mark === ':' && style.periodRate === 0 ? ',' : mark;
}

function typeFinalMark(mark: Mark, randomValue: number): Mark {
  return randomValue < (FINAL_MARK_RATES[mark] ?? 0) ? mark : '';
}

/** Leaves out marks, accents and capitals as one kind of writer would. */
export function createSample(note: LabelledNote, getRandom: Random): Sample {
  const selectItem = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)];
  const markStyle = selectItem(MARK_STYLES) ?? NO_MARKS;
  const accentRate = selectItem(LETTER_RATES) ?? 0;
  const capitalRate = selectItem(LETTER_RATES) ?? 0;
  const habits = {
    typesCommas: false,
    typesPeriods: false,
    typesAccents: false,
    typesCapitals: false,
  };
  let isAfterPeriod = true;
  const tokens = note.tokens.map((token, index) => {
    const { text, start, end, key, entry, labels, cleanedText } = token;
    const isLast = index === note.tokens.length - 1;
    const mark = isLast
      ? typeFinalMark(token.mark, getRandom())
      : typeInnerMark(token.mark, getRandom(), markStyle);
    // A keyboard capitalises the start of a sentence only after a typed period.
    const hasCapital = (labels.capital ?? isAfterPeriod) && getRandom() < capitalRate;
    const hasApostrophe = text.includes("'");
    const hasAccent =
      labels.accent === true && getRandom() < (hasApostrophe ? APOSTROPHE_RATE : accentRate);
    const casedText = hasCapital ? text : cleanedText;
    isAfterPeriod = mark === '.' || mark === '?';
    habits.typesCommas ||= mark === ',';
    habits.typesPeriods ||= isAfterPeriod && !isLast;
    habits.typesAccents ||= hasAccent && !hasApostrophe;
    habits.typesCapitals ||= hasCapital && labels.capital === true;
    const needsRemoval = labels.accent !== null && !hasAccent;
    const typedText = needsRemoval ? removeAccents(casedText) : casedText;
    return { text: typedText, start, end, key, entry, mark, labels, cleanedText };
  });
  const postType = getRandom() < RANDOM_POST_TYPE_RATE ? selectItem(RANDOM_POST_TYPES) : undefined;
  return { intent: note.intent, postType: postType ?? note.postType, tokens, habits };
}
