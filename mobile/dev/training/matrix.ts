import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';

/** In row-major order. */
export interface Matrix {
  height: number;
  width: number;
  values: Float32Array;
}

/** Must resolve before `multiplyMatrices` is called. */
export async function loadMatrixBackend(): Promise<void> {
  await tf.setBackend('wasm');
}

export function createMatrix(height: number, width: number): Matrix {
  return { height, width, values: new Float32Array(height * width) };
}

export function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  const toTensor = ({ height, width, values }: Matrix) => tf.tensor2d(values, [height, width]);
  const product = tf.tidy(() => tf.matMul(toTensor(left), toTensor(right)));
  const values = product.dataSync<'float32'>();
  product.dispose();
  return { height: left.height, width: right.width, values };
}

export function transposeMatrix({ height, width, values }: Matrix): Matrix {
  const result = createMatrix(width, height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      result.values[column * height + row] = values[row * width + column] ?? 0;
    }
  }
  return result;
}

/** Adds a row of `source`, times `factor`, to a row of `target`, as far as both have columns. */
export function addRow(target: Matrix, targetRow: number, source: Matrix, row: number, factor = 1) {
  const width = Math.min(target.width, source.width);
  const { values: targetValues } = target;
  const { values } = source;
  const targetOffset = targetRow * target.width;
  const offset = row * source.width;
  for (let column = 0; column < width; column += 1) {
    const index = targetOffset + column;
    targetValues[index] = (targetValues[index] ?? 0) + factor * (values[offset + column] ?? 0);
  }
}

/** Adds `source` to `target`, as far as both have columns. */
export function addMatrix(target: Matrix, source: Matrix): void {
  for (let row = 0; row < target.height; row += 1) addRow(target, row, source, row);
}

/** Multiplies each value of `matrix`, in place, by that of `factors`. */
export function multiplyValues(matrix: Matrix, { values: factors }: Matrix): Matrix {
  const { values } = matrix;
  for (let index = 0; index < values.length; index += 1) {
    values[index] = (values[index] ?? 0) * (factors[index] ?? 0);
  }
  return matrix;
}

/** Replaces each value of `matrix` in place. */
export function transformMatrix(
  matrix: Matrix,
  getValue: (value: number, index: number) => number,
): Matrix {
  const { values } = matrix;
  for (let index = 0; index < values.length; index += 1) {
    values[index] = getValue(values[index] ?? 0, index);
  }
  return matrix;
}
