import { roundToTenth } from './rounding';

/** Scales a caffeine or sugar amount from `baseSizeMl` to `sizeMl`. */
export function scaleAmount(baseAmount: number, baseSizeMl: number, sizeMl: number): number {
  return roundToTenth((baseAmount * sizeMl) / baseSizeMl);
}
