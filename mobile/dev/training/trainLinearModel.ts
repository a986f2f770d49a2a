import { encodeList } from '../../src/domain/writing/models/frontCoding';
import { WEIGHT_SCALE, type LinearModel } from '../../src/domain/writing/models/linearModel';
import { hashText } from '../../src/domain/writing/rotation';

export interface Sample<Label> {
  features: string[];
  /** The value of each feature; 1 by default. */
  scale?: number;
  label: Label;
}

export interface TrainingOptions {
  /** The number of weights that the model keeps. */
  weightCount: number;
  epochCount: number;
  /** The share of features that each step ignores, which prevents overfitting. */
  dropoutRate: number;
  learningRate: number;
}

interface EncodedSample {
  /** The offset of each feature's first weight. */
  offsets: number[];
  scale: number;
  labelIndex: number;
}

const MIN_FEATURE_COUNT = 2;
const MIN_GRADIENT = 0.002;
/** Pruning in steps lets the remaining weights take over from the removed ones. */
const PRUNING_FACTORS = [6, 2, 1];

/** Park and Miller's generator, so that the same samples always give the same model. */
export function createRandom(seedText: string): () => number {
  let state = (hashText(seedText) % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function countFeatures(samples: Sample<unknown>[]): [feature: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { features } of samples) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count >= MIN_FEATURE_COUNT)
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

/** Runs AdaGrad on the weights whose `mask` is 1. `importances` estimates the cost of removal. */
function fitWeights(
  samples: EncodedSample[],
  labelCount: number,
  mask: Uint8Array,
  { epochCount, dropoutRate, learningRate }: TrainingOptions,
) {
  const getRandom = createRandom('training');
  const weights = new Float32Array(mask.length);
  const squaredGradients = new Float32Array(mask.length);
  const odds = new Float64Array(labelCount);
  for (let step = 0; step < samples.length * epochCount; step += 1) {
    const sample = samples[Math.floor(getRandom() * samples.length)];
    if (!sample) break;
    const offsets = sample.offsets.filter(() => getRandom() >= dropoutRate);
    let oddsSum = 0;
    for (let label = 0; label < labelCount; label += 1) {
      let score = 0;
      for (const offset of offsets) score += weights[offset + label] ?? 0;
      oddsSum += odds[label] = Math.exp((sample.scale * score) / (1 - dropoutRate));
    }
    for (let label = 0; label < labelCount; label += 1) {
      const error = (odds[label] ?? 0) / oddsSum - Number(label === sample.labelIndex);
      const gradient = error * sample.scale;
      if (Math.abs(gradient) < MIN_GRADIENT) continue;
      for (const offset of offsets) {
        const index = offset + label;
        if (!mask[index]) continue;
        const squaredGradient = (squaredGradients[index] ?? 0) + gradient ** 2;
        squaredGradients[index] = squaredGradient;
        weights[index] =
          (weights[index] ?? 0) - (learningRate * gradient) / Math.sqrt(1 + squaredGradient);
      }
    }
  }
  const importances = weights.map(
    (weight, index) => weight ** 2 * Math.sqrt(squaredGradients[index] ?? 0),
  );
  return { weights, importances };
}

function selectLargest(values: Float32Array, count: number): Uint8Array {
  const threshold =
    values
      .slice()
      .sort()
      .at(-count - 1) ?? 0;
  return Uint8Array.from(values, value => Number(value > threshold));
}

export function trainLinearModel<Label>(
  samples: Sample<Label>[],
  labels: readonly Label[],
  options: TrainingOptions,
): LinearModel<Label> {
  const offsetsByFeature = new Map(
    countFeatures(samples).map(([feature], index) => [feature, index * labels.length]),
  );
  const encodedSamples = samples.map(({ features, scale = 1, label }) => ({
    scale,
    offsets: features.flatMap(feature => offsetsByFeature.get(feature) ?? []),
    labelIndex: labels.indexOf(label),
  }));

  const fullMask = new Uint8Array(offsetsByFeature.size * labels.length).fill(1);
  let fit = fitWeights(encodedSamples, labels.length, fullMask, options);
  for (const factor of PRUNING_FACTORS) {
    const mask = selectLargest(fit.importances, options.weightCount * factor);
    fit = fitWeights(encodedSamples, labels.length, mask, options);
  }

  const entries = [...offsetsByFeature].flatMap(([feature, offset]) => {
    const pairs = labels.flatMap((_, labelIndex) => {
      const weight = Math.round((fit.weights[offset + labelIndex] ?? 0) * WEIGHT_SCALE);
      return weight === 0 ? [] : [labelIndex, weight];
    });
    return pairs.length > 0 ? { feature, pairs } : [];
  });
  return {
    labels,
    features: encodeList(entries.map(({ feature }) => feature)),
    weights: entries.map(({ pairs }) => pairs),
  };
}
