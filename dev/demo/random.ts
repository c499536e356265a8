import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

const DEFAULT_SEED = 20_270_113;

/** Instances with the same `seed` yield the same sequence. */
export function createRandom(seed: number = DEFAULT_SEED): Random {
  const generator = xoroshiro128plus(seed);
  const drawInteger = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, generator);
  return {
    drawInteger,
    drawBoolean: (probability) => drawInteger(0, 999) < probability * 1000,
    drawItem: (items) => items[drawInteger(0, items.length - 1)]!,
  };
}
