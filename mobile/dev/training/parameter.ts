import type { Matrix } from './matrix';
import type { Random } from './random';

/** A matrix that is being trained. */
export interface Parameter extends Matrix {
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
  range: number,
  getRandom: Random,
): Parameter {
  const length = height * width;
  return {
    height,
    width,
    values: Float32Array.from({ length }, () => (2 * getRandom() - 1) * range),
    means: new Float32Array(length),
    squares: new Float32Array(length),
  };
}

/** Takes one step of AdamW. `stepNumber` starts at 1. */
export function updateParameter(
  { values, means, squares }: Parameter,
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
    values[index] =
      retention * (values[index] ?? 0) - (stepSize * mean) / (Math.sqrt(square) + EPSILON);
  }
}
