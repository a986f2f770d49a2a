// Each function turns a correct note back into what a user might have typed, and pairs the features
// of that text with the correct answer.
import type { PostType } from '../../src/domain/posts/post';
import { capitalizeNouns } from '../../src/domain/writing/capitalizeNouns';
import { classifyAs, type Intent } from '../../src/domain/writing/intent';
import type { Grammar, Signals, Spelling } from '../../src/domain/writing/lexicon';
import { describeIntent } from '../../src/domain/writing/models/intents';
import { decideMarks } from '../../src/domain/writing/models/punctuation';
import { listQuestionFeatures } from '../../src/domain/writing/models/questions';
import { listAccentFeatures, listCapitalFeatures } from '../../src/domain/writing/models/spelling';
import { splitTokens, type Mark, type Token } from '../../src/domain/writing/models/tokens';
import { listTopicFeatures, listTopicSpans } from '../../src/domain/writing/models/topics';
import type { Vocabulary } from '../../src/domain/writing/models/vocabulary';
import { isSentenceStart, removeAccents } from './buildVocabulary';
import type { Note } from './notes';
import { createRandom, type Sample } from './trainLinearModel';

export interface TokenizedNote extends Note {
  tokens: Token[];
}

export function tokenizeNote(
  note: Note,
  vocabulary: Vocabulary,
  spelling: Spelling,
): TokenizedNote {
  return { ...note, tokens: splitTokens(note.text, vocabulary, spelling) };
}

interface TypingStyle {
  /** The chance that a sentence end is typed as such. */
  periodRate: number;
  /** The chance that it is typed as a comma. */
  spliceRate: number;
  /** The chance that a comma or a hyphen is typed, and that a colon is typed as a comma. */
  commaRate: number;
}

const TYPING_STYLES: TypingStyle[] = [
  { periodRate: 0, spliceRate: 0, commaRate: 0 },
  { periodRate: 0.1, spliceRate: 0.85, commaRate: 0.6 },
  { periodRate: 0.7, spliceRate: 0.28, commaRate: 0.8 },
];
const FINAL_MARK_RATES: Partial<Record<Mark, number>> = { '.': 0.1, '?': 0.5 };
const MISSED_QUESTION_RATE = 0.15;
const DEFAULT_POST_TYPE_RATE = 0.3;

function isSentenceEnd(mark: Mark): boolean {
  return mark === '.' || mark === '?';
}

function splitAtSentenceEnds<Item extends Token>(tokens: Item[]): Item[][] {
  const sentences: Item[][] = [[]];
  for (const token of tokens) {
    sentences.at(-1)?.push(token);
    if (isSentenceEnd(token.mark)) sentences.push([]);
  }
  return sentences.filter(sentence => sentence.length > 0);
}

function typeInnerMark(mark: Mark, chance: number, style: TypingStyle): Mark {
  if (isSentenceEnd(mark)) {
    if (chance < style.periodRate) return mark;
    return chance < style.periodRate + style.spliceRate ? ',' : '';
  }
  if (chance >= style.commaRate) return '';
  return mark === ':' ? ',' : mark;
}

function typeFinalMark(mark: Mark, chance: number): Mark {
  return chance < (FINAL_MARK_RATES[mark] ?? 0) ? mark : '';
}

export function createPunctuationSamples(
  { text, tokens }: TokenizedNote,
  linkingWords: string[],
): Sample<Mark>[] {
  const getRandom = createRandom(text);
  const samples: Sample<Mark>[] = [];
  for (const style of TYPING_STYLES) {
    const typedTokens = tokens.map((token, index) => ({
      ...token,
      mark:
        index === tokens.length - 1
          ? typeFinalMark(token.mark, getRandom())
          : typeInnerMark(token.mark, getRandom(), style),
      label: isSentenceEnd(token.mark) ? '.' : token.mark,
    }));
    for (const sentence of splitAtSentenceEnds(typedTokens)) {
      decideMarks(sentence, linkingWords, (features, _, index) => {
        const label = sentence[index]?.label ?? '';
        samples.push({ features, label });
        return label;
      });
    }
  }
  return samples;
}

/** Many users keep the default post type, whatever they write. */
function typePostType({ text, postType }: Note): PostType {
  return createRandom(`type ${text}`)() < DEFAULT_POST_TYPE_RATE ? 'engage' : postType;
}

export function createQuestionSamples(note: TokenizedNote): Sample<boolean>[] {
  const postType = typePostType(note);
  return splitAtSentenceEnds(note.tokens).map((sentence, index, sentences) => ({
    features: listQuestionFeatures(sentences, index, postType),
    label: sentence.at(-1)?.mark === '?',
  }));
}

export function createAccentSamples({ tokens }: TokenizedNote): Sample<boolean>[] {
  return splitAtSentenceEnds(tokens).flatMap(sentence => {
    const typedTokens = sentence.map(token => ({ ...token, text: removeAccents(token.text) }));
    return sentence.flatMap(({ text, spelling }, index) => {
      const features = listAccentFeatures(typedTokens, index);
      return features ? { features, label: text.toLowerCase() === spelling?.toLowerCase() } : [];
    });
  });
}

export function createCapitalSamples(
  { text, tokens }: TokenizedNote,
  spelling: Spelling,
): Sample<boolean>[] {
  const typedText = capitalizeNouns(text.toLowerCase(), spelling);
  return splitAtSentenceEnds(tokens).flatMap(sentence => {
    const typedTokens = sentence.map(token => ({
      ...token,
      text: typedText.slice(token.start, token.end),
    }));
    return sentence.flatMap((token, index) => {
      const features = !isSentenceStart(sentence, index) && listCapitalFeatures(typedTokens, index);
      return features ? { features, label: token.text !== token.text.toLowerCase() } : [];
    });
  });
}

export function createTopicSamples(
  { intent, tokens, topicRange }: TokenizedNote,
  grammar: Grammar,
): Sample<boolean>[] {
  if (classifyAs(intent).tone === 'serious') return [];
  return listTopicSpans(tokens, grammar).map(([start, end]) => ({
    features: listTopicFeatures(tokens, [start, end]),
    label: tokens[start]?.start === topicRange?.start && tokens[end - 1]?.end === topicRange?.end,
  }));
}

/** The question model misses some questions. */
export function createIntentSamples(note: TokenizedNote, signals: Signals): Sample<Intent>[] {
  const getRandom = createRandom(note.text);
  const unmarkedTokens = note.tokens.map((token): Token => ({ ...token, mark: '' }));
  const tokens = getRandom() < MISSED_QUESTION_RATE ? unmarkedTokens : note.tokens;
  return [{ ...describeIntent(tokens, typePostType(note), signals), label: note.intent }];
}
