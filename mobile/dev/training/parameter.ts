import type { Matrix } from './matrix';
import type { Random } from './random';

/**
 * A matrix that is being trained. Its `values` are rounded as in the app, so that the network
 * learns to work with them, while small steps add up in `exactValues`.
 */
export interface Parameter extends Matrix {
  /** Each of `values` is a multiple of 1 / `scale`. */
  scale: number;
  exactValues: Float32Array;
  /** Running means of the gradient and of its square. */
  means: Float32Array;
  squares: Float32Array;
}

const MEAN_DECAY = 0.9;
const SQUARE_DECAY = 0.999;
const EPSILON = 1e-8;
const MIN_MEAN = 1e-24;
const WEIGHT_DECAY = 0.05;

/** The initial values are uniform between −`range` and `range`. */
export function createParameter(
  height: number,
  width: number,
  { range, scale }: { range: number; scale: number },
  getRandom: Random,
): Parameter {
  const length = height * width;
  const exactValues = Float32Array.from({ length }, () => (2 * getRandom() - 1) * range);
  return {
    height,
    width,
    scale,
    exactValues,
    values: exactValues.map(value => Math.round(value * scale) / scale),
    means: new Float32Array(length),
    squares: new Float32Array(length),
  };
}

/** Takes one step of AdamW. `stepNumber` starts at 1. */
export function updateParameter(
  { values, scale, exactValues, means, squares }: Parameter,
  { values: gradients }: Matrix,
  learningRate: number,
  stepNumber: number,
): void {
  const stepSize =
    (learningRate * Math.sqrt(1 - SQUARE_DECAY ** stepNumber)) / (1 - MEAN_DECAY ** stepNumber);
  const retention = 1 - learningRate * WEIGHT_DECAY;
  for (let index = 0; index < values.length; index += 1) {
    const gradient = gradients[index] ?? 0;
    // A mean that decays towards 0 turns subnormal, which slows the processor down.
    const mean = MEAN_DECAY * (means[index] ?? 0) + (1 - MEAN_DECAY) * gradient + MIN_MEAN;
    const square = SQUARE_DECAY * (squares[index] ?? 0) + (1 - SQUARE_DECAY) * gradient * gradient;
    means[index] = mean;
    squares[index] = square;
    const value =
      retention * (exactValues[index] ?? 0) - (stepSize * mean) / (Math.sqrt(square) + EPSILON);
    exactValues[index] = value;
    values[index] = Math.floor(value * scale + 0.5) / scale;
  }
}
