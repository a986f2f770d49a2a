/** Returns a repeatable replacement for `Math.random`: a linear congruential generator. */
export function createSeededRandom(): () => number {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
