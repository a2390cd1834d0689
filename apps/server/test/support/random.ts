import { createHash } from 'node:crypto';

/** A pseudo-random generator whose sequence is determined by `seed`. */
export function createRandom(seed) {
  let counter = 0;
  /** Returns an integer in [0, `limit`). */
  const getInteger = (limit) =>
    createHash('sha256').update(`${seed} ${counter++}`).digest().readUInt32BE() % limit;
  return {
    getInteger,
    hasChance: (percentage) => getInteger(100) < percentage,
    pick: (list) => list[getInteger(list.length || 1)],
  };
}
