// Deterministic pseudo-random numbers, so that generated sample data is the same on every run.
import { createHash } from 'node:crypto';

/** Returns a generator of numbers in [minimum, maximum) whose sequence depends only on `seed`. */
export function createSeededRandom(seed: string | number) {
  let callCount = 0;
  return (minimum = 0, maximum = 1): number => {
    const digest = createHash('sha256').update(`${seed}:${callCount++}`).digest();
    return minimum + (digest.readUInt32BE() / 2 ** 32) * (maximum - minimum);
  };
}
