import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

const SEED = 20_270_113;

/** Every instance yields the same sequence. */
export function createRandom(): Random {
  const generator = xoroshiro128plus(SEED);
  const drawInteger = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, generator);
  return {
    drawInteger,
    drawBoolean: (probability) => drawInteger(0, 999) < probability * 1000,
    drawItem: (items) => items[drawInteger(0, items.length - 1)]!,
  };
}
