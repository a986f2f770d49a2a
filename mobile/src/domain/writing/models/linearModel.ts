import { cacheByKey } from '../../cacheByKey';
import type { FrontCodedList } from './frontCoding';
import { decodeList } from './frontCoding';

/** Weights are stored as integers, in units of 1 / `WEIGHT_SCALE`. */
export const WEIGHT_SCALE = 4;

/** A sparse multinomial logistic regression. */
export interface LinearModel<Label> {
  labels: readonly Label[];
  features: FrontCodedList;
  /** For each feature: a label's index, its weight, the next label's index, and so on. */
  weights: readonly (readonly number[])[];
}

const indexWeights = cacheByKey(
  ({ features, weights }: LinearModel<unknown>) =>
    new Map(decodeList(features).map((feature, index) => [feature, weights[index]])),
);

/** Returns a function that gives the probability of each label, given `features` of value `scale`. */
export function predictLabels<Label>(
  model: LinearModel<Label>,
  features: readonly string[],
  scale = 1,
): (label: Label) => number {
  const { labels } = model;
  const weightsByFeature = indexWeights(model);
  const scores = new Array<number>(labels.length).fill(0);
  for (const feature of features) {
    const pairs = weightsByFeature.get(feature);
    if (!pairs) continue;
    for (let index = 0; index < pairs.length; index += 2) {
      const labelIndex = pairs[index] ?? 0;
      scores[labelIndex] = (scores[labelIndex] ?? 0) + (pairs[index + 1] ?? 0);
    }
  }
  const odds = scores.map(score => Math.exp((scale * score) / WEIGHT_SCALE));
  const oddsSum = odds.reduce((sum, value) => sum + value);
  return label => (odds[labels.indexOf(label)] ?? 0) / oddsSum;
}
