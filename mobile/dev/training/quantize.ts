import { EMBEDDING_SCALE, WEIGHT_SCALE, type Layer } from '../../src/domain/writing/models/network';
import type { Matrix } from './matrix';

/** Returns one embedding for each of `rowLists`: the sum of those rows of `table`. */
export function quantizeEmbeddings({ width, values }: Matrix, rowLists: number[][]): Int8Array {
  return Int8Array.from(
    rowLists.flatMap(rows =>
      Array.from({ length: width }, (_, column) => {
        const sum = rows.reduce((a, row) => a + (values[row * width + column] ?? 0), 0);
        return Math.round(sum * EMBEDDING_SCALE);
      }),
    ),
  );
}

/** Converts from the layout of `Layers` to that of `Layer`. */
export function quantizeLayer({ height, width, values }: Matrix, tapCount: number): Layer {
  const biasRow = height - 1;
  const weightRows = Array.from(
    { length: biasRow },
    (_, index) => (index % tapCount) * (biasRow / tapCount) + Math.floor(index / tapCount),
  );
  return Array.from({ length: width }, (_, output) =>
    [biasRow, ...weightRows].map(row =>
      Math.round((values[row * width + output] ?? 0) * WEIGHT_SCALE),
    ),
  );
}
