/**
 * Small signed integers as the digits ("lanes") of one BigInt, the first in the lowest bits.
 * Adding two such numbers adds their lanes, and multiplying them convolves their lanes (Kronecker
 * substitution). Without a JIT, that is about 50 times as fast as a loop over the lanes.
 */
export type PackedVector = bigint;

const LANE_DIGIT_COUNT = 6;
const LANE_BITS = 24n;
const PAIR_BITS = 2n * LANE_BITS;
const LANE_RADIX = 0x1000000;
/** A lane's magnitude must stay below this. Adding it makes the lane an unsigned digit. */
const LANE_OFFSET = LANE_RADIX / 2;
const PACKED_OFFSET = BigInt(LANE_OFFSET);
const LANE_MASK = (1n << LANE_BITS) - 1n;

/** Returns `length` lanes of 1. */
export function packOnes(length: number): PackedVector {
  return ((1n << (LANE_BITS * BigInt(length))) - 1n) / LANE_MASK;
}

/** Packs the values that `rows` have in one `column`. */
export function packColumn(rows: readonly (readonly number[])[], column: number): PackedVector {
  let vector = 0n;
  // A number holds two lanes exactly, which halves the BigInt operations.
  for (let index = rows.length - (rows.length % 2); index >= 0; index -= 2) {
    const pair = (rows[index]?.[column] ?? 0) + (rows[index + 1]?.[column] ?? 0) * LANE_RADIX;
    vector = (vector << PAIR_BITS) + BigInt(pair);
  }
  return vector;
}

export function packVector(values: readonly number[]): PackedVector {
  return values.reduceRight((vector, value) => (vector << LANE_BITS) + BigInt(value), 0n);
}

export function unpackVector(vector: PackedVector, length: number): number[] {
  const digits = (vector + packOnes(length) * PACKED_OFFSET)
    .toString(16)
    .padStart(length * LANE_DIGIT_COUNT, '0');
  const values: number[] = [];
  for (let end = length * LANE_DIGIT_COUNT; end > 0; end -= LANE_DIGIT_COUNT) {
    values.push(parseInt(digits.slice(end - LANE_DIGIT_COUNT, end), 16) - LANE_OFFSET);
  }
  return values;
}

/** Returns a function that extracts `length` lanes of a vector, from `startIndex`. */
export function createSlicer(startIndex: number, length: number) {
  const offsets = packOnes(startIndex + length) * PACKED_OFFSET;
  const shift = LANE_BITS * BigInt(startIndex);
  const mask = packOnes(length) * LANE_MASK;
  const slicedOffsets = offsets >> shift;
  return (vector: PackedVector): PackedVector =>
    (((vector + offsets) >> shift) & mask) - slicedOffsets;
}

/** Returns a function that replaces each of `length` lanes with `Math.max(lane, 0) >> shift`. */
export function createRectifier(length: number, shift: bigint) {
  const ones = packOnes(length);
  const offsets = ones * PACKED_OFFSET;
  const valueMask = (PACKED_OFFSET >> shift) - 1n;
  return (vector: PackedVector): PackedVector => {
    const unsignedVector = vector + offsets;
    const nonNegativeFlags = (unsignedVector >> (LANE_BITS - 1n)) & ones;
    return (unsignedVector >> shift) & (nonNegativeFlags * valueMask);
  };
}

/** Modulo the radix minus 1, a number equals the sum of its digits. */
export function sumLanes(vector: PackedVector): number {
  return Number((((vector % LANE_MASK) + LANE_MASK + PACKED_OFFSET) % LANE_MASK) - PACKED_OFFSET);
}
