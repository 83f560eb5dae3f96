import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  let state = 1 + (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1));

  /** Returns a number in the open interval (0, 1). */
  function sampleUniform() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function sampleNormal() {
    return Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
  }

  return {
    sampleUniform,
    sampleNormal,
    /** Returns a positive number with mean 1, whose logarithm has the standard deviation `sigma`. */
    sampleLogNormal: (sigma) => Math.exp(sigma * sampleNormal() - sigma ** 2 / 2),
    /** Returns the next value of a standard normal series with the given `correlation` per step. */
    sampleCorrelated: (previousValue, correlation) =>
      correlation * previousValue + Math.sqrt(1 - correlation ** 2) * sampleNormal(),
  };
}
