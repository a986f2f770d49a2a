import { hashText } from '../../src/domain/writing/rotation';

/** Returns a number in [0, 1). */
export type Random = () => number;

/** Marsaglia's xorshift32, so that the same notes always give the same models. */
export function createRandom(seedText: string): Random {
  // A typed array keeps the state a 32-bit integer, which needs no allocation.
  const states = Int32Array.of(hashText(seedText) | 1);
  return () => {
    let state = states[0] ?? 1;
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    states[0] = state;
    return (state >>> 8) / 2 ** 24;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: Random): Item[] {
  return items
    .map(item => ({ item, order: getRandom() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}
