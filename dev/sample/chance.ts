const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export interface Chance {
  /** A whole number from 0 to one less than `limit`. */
  below(limit: number): number;
  oneOf<T>(choices: readonly T[]): T;
}

/** A Lehmer generator: one seed always gives the same data. */
export function seededChance(seed: number): Chance {
  let state = (seed % (MODULUS - 1)) + 1;
  const below = (limit: number) => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  };
  return { below, oneOf: choices => choices[below(choices.length)]! };
}
