/** Returns the next number of a repeatable sequence, from 0 up to but excluding 1. */
export type Random = () => number;

/** Creates a Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer from `min` to `max`, both included. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Returns one of `items`, with a probability in proportion to its `weight`. */
export function pickWeighted<Item extends { weight: number }>(
  random: Random,
  items: readonly Item[],
): Item {
  let remainingWeight = random() * items.reduce((total, item) => total + item.weight, 0);
  for (const item of items) {
    remainingWeight -= item.weight;
    if (remainingWeight < 0) return item;
  }
  throw new RangeError('items must contain an item with a positive weight.');
}
