import { encodeList } from './frontCoding';
import { predictLabels, WEIGHT_SCALE } from './linearModel';

const model = {
  labels: ['offer', 'notice'],
  features: encodeList(['closed', 'sale']),
  weights: [
    [1, WEIGHT_SCALE],
    [0, 2 * WEIGHT_SCALE, 1, -WEIGHT_SCALE],
  ],
};

describe('predictLabels', () => {
  it('gives the softmax of the summed weights', () => {
    expect(predictLabels(model, ['closed', 'sale'])('offer')).toBeCloseTo(1 / (1 + Math.exp(-2)));
  });

  it('ignores an unknown feature', () => {
    expect(predictLabels(model, ['constructor'])('offer')).toBe(0.5);
  });

  it('multiplies the weights by the scale', () => {
    expect(predictLabels(model, ['closed'], 3)('notice')).toBeCloseTo(1 / (1 + Math.exp(-3)));
  });
});
