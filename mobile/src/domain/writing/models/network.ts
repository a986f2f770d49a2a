import { cacheByKey } from '../../cacheByKey';
import type { PackedVector } from './packedVector';
import {
  createRectifier,
  createSlicer,
  packColumn,
  packOnes,
  packVector,
  sumLanes,
  unpackVector,
} from './packedVector';

export const EMBEDDING_LENGTH = 48;
/** The convolutions read this many values of an embedding. The rest go straight to `noteLayer`. */
export const CHANNEL_COUNT = 32;
/** The number of neighbouring tokens that a convolution reads. */
export const TAP_COUNT = 5;
/** Weights and activations are integers, in units of 1 / `WEIGHT_SCALE`. */
export const WEIGHT_SCALE = 32;
export const EMBEDDING_SCALE = 8;

const WEIGHT_SHIFT = BigInt(Math.log2(WEIGHT_SCALE));

/** For each output: its bias, then the weights of each input channel's taps. */
export type Layer = readonly (readonly number[])[];

/** A convolutional network over the tokens of one note. It is the same for all languages. */
export interface Network {
  /** Each adds its rectified output to its input. */
  hiddenLayers: readonly Layer[];
  /** Scores each token. */
  tokenLayer: Layer;
  /** Scores the whole note from the sum of its tokens. It has one tap. */
  noteLayer: Layer;
}

export interface Logits {
  /** For each output of `tokenLayer`, a value for each token. */
  tokenLogits: number[][];
  noteLogits: number[];
}

const packLayer = cacheByKey((layer: Layer) =>
  layer.map(([bias = 0, ...weights]) => ({
    bias: BigInt(bias * WEIGHT_SCALE),
    kernels: Array.from({ length: CHANNEL_COUNT }, (_, channel) =>
      packVector(weights.slice(channel * TAP_COUNT, (channel + 1) * TAP_COUNT).reverse()),
    ),
  })),
);

/** Returns a vector for each output of `layer`, in units of 1 / `WEIGHT_SCALE`². */
function convolveChannels(channels: PackedVector[], tokenCount: number, layer: Layer) {
  const ones = packOnes(tokenCount);
  const removeMargins = createSlicer((TAP_COUNT - 1) / 2, tokenCount);
  return packLayer(layer).map(({ bias, kernels }) => {
    let sum = 0n;
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      sum += (kernels[channel] ?? 0n) * (channels[channel] ?? 0n);
    }
    return removeMargins(sum) + bias * ones;
  });
}

function scoreNote(channels: PackedVector[], embeddings: readonly number[][], layer: Layer) {
  const sums = channels.map(channel => sumLanes(channel) / WEIGHT_SCALE);
  for (let index = CHANNEL_COUNT; index < EMBEDDING_LENGTH; index += 1) {
    sums.push(embeddings.reduce((sum, values) => sum + (values[index] ?? 0), 0) / EMBEDDING_SCALE);
  }
  // A plain sum would give a long note a false certainty.
  const inputs = [1, ...sums.map(sum => sum / Math.sqrt(embeddings.length))];
  return layer.map(weights => {
    let sum = 0;
    for (let index = 0; index < inputs.length; index += 1) {
      sum += (weights[index] ?? 0) * (inputs[index] ?? 0);
    }
    return sum / WEIGHT_SCALE;
  });
}

/** `embeddings` has one entry for each token, and at least one. */
export function runNetwork(network: Network, embeddings: readonly number[][]): Logits {
  const tokenCount = embeddings.length;
  let channels = Array.from(
    { length: CHANNEL_COUNT },
    (_, channel) => packColumn(embeddings, channel) * BigInt(WEIGHT_SCALE / EMBEDDING_SCALE),
  );
  const rectifyVector = createRectifier(tokenCount, WEIGHT_SHIFT);
  for (const layer of network.hiddenLayers) {
    const outputs = convolveChannels(channels, tokenCount, layer);
    channels = channels.map((channel, index) => channel + rectifyVector(outputs[index] ?? 0n));
  }
  return {
    tokenLogits: convolveChannels(channels, tokenCount, network.tokenLayer).map(output =>
      unpackVector(output, tokenCount).map(value => value / WEIGHT_SCALE ** 2),
    ),
    noteLogits: scoreNote(channels, embeddings, network.noteLayer),
  };
}
