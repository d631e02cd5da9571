/** A seeded linear congruential generator, so that a run's writes and faults can be repeated. */
export function createRandom(seed: number) {
  let state = seed;
  const nextFraction = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const nextInteger = (upperBound: number) => Math.floor(nextFraction() * upperBound);
  const pick = <Value>(values: readonly Value[]): Value | undefined => values[nextInteger(values.length)];
  return { nextFraction, nextInteger, pick };
}

export type Random = ReturnType<typeof createRandom>;
