import { cacheByKey } from '../../cacheByKey';
import type { PostType } from '../../posts/post';
import type { Intent } from '../intent';
import { INTENTS } from '../intent';
import { listFormFeatures, listNoteFeatures, listWordFeatures } from './features';
import { decodeList } from './frontCoding';
import { EMBEDDING_LENGTH, runNetwork } from './network';
import type { TextModels } from './textModels';
import type { Mark, Token } from './tokens';
import type { TypingHabits } from './typingHabits';

/** The first outputs of the token layer. A sentence end is `.`, even that of a question. */
export const PREDICTED_MARKS = ['', '-', ',', ':', '.'] as const satisfies Mark[];
/** Its other outputs, each a yes-or-no question about the token. */
export const PREDICTED_FLAGS = ['question', 'capital', 'accent', 'topic'] as const;

/** Probabilities. `question` is that of being in a question, and `topic` in a hashtag's phrase. */
export interface TokenPrediction extends Record<(typeof PREDICTED_FLAGS)[number], number> {
  marks: Record<'hyphen' | 'comma' | 'colon' | 'period', number>;
}

export interface PredictedToken extends Token {
  prediction: TokenPrediction;
}

export type IntentProbabilities = Record<Intent, number>;

const indexFeatures = cacheByKey(
  ({ features }: TextModels) =>
    new Map(decodeList(features).map((feature, row) => [feature, row] as const)),
);

function addRow(embedding: number[], table: Int8Array, row: number | undefined): void {
  if (row === undefined) return;
  const { length } = embedding;
  const offset = row * length;
  for (let index = 0; index < length; index += 1) {
    embedding[index] = (embedding[index] ?? 0) + (table[offset + index] ?? 0);
  }
}

/** A token's embedding is the sum of those of its features. */
function embedTokens(tokens: readonly Token[], noteFeatures: string[], models: TextModels) {
  const { featureEmbeddings, glossEmbeddings } = models;
  const rows = indexFeatures(models);
  const noteEmbedding = new Array<number>(EMBEDDING_LENGTH).fill(0);
  for (const feature of noteFeatures) addRow(noteEmbedding, featureEmbeddings, rows.get(feature));
  return tokens.map(token => {
    const embedding = noteEmbedding.slice();
    const wordFeature = listWordFeatures(token).find(feature => rows.has(feature));
    if (wordFeature) addRow(embedding, featureEmbeddings, rows.get(wordFeature));
    else addRow(embedding, glossEmbeddings, token.entry?.glossIndex);
    for (const feature of listFormFeatures(token)) {
      addRow(embedding, featureEmbeddings, rows.get(feature));
    }
    return embedding;
  });
}

export function applySoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const odds = logits.map(logit => Math.exp(logit - maxLogit));
  const oddsSum = odds.reduce((sum, value) => sum + value);
  return odds.map(value => value / oddsSum);
}

/** `outputs` are in the order of `PREDICTED_MARKS`, then `PREDICTED_FLAGS`. */
function toTokenPrediction(outputs: number[][], tokenIndex: number): TokenPrediction {
  const [
    none = 0,
    hyphen = 0,
    comma = 0,
    colon = 0,
    period = 0,
    question = 0,
    capital = 0,
    accent = 0,
    topic = 0,
  ] = outputs.map(logits => Math.exp(logits[tokenIndex] ?? 0));
  const sum = none + hyphen + comma + colon + period;
  return {
    marks: { hyphen: hyphen / sum, comma: comma / sum, colon: colon / sum, period: period / sum },
    question: question / (1 + question),
    capital: capital / (1 + capital),
    accent: accent / (1 + accent),
    topic: topic / (1 + topic),
  };
}

/** Runs the network once over the `tokens` of a whole note. Null if there are none. */
export function predictNote(
  tokens: readonly Token[],
  postType: PostType,
  habits: TypingHabits,
  models: TextModels,
): { tokens: PredictedToken[]; intents: IntentProbabilities } | null {
  if (tokens.length === 0) return null;
  const embeddings = embedTokens(tokens, listNoteFeatures(postType, habits), models);
  const { tokenLogits, noteLogits } = runNetwork(models.network, embeddings);
  const probabilities = applySoftmax(noteLogits);
  return {
    tokens: tokens.map((token, index) => ({
      ...token,
      prediction: toTokenPrediction(tokenLogits, index),
    })),
    intents: Object.fromEntries(
      INTENTS.map((intent, index) => [intent, probabilities[index]]),
    ) as IntentProbabilities,
  };
}
