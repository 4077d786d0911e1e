/** Returns a repeatable source of values in [0, 1), from a 32-bit linear congruential generator. */
export function createRandomSequence(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
