/** Absorbs binary floating-point error: 4.1 × 1.5 evaluates to 6.149999999999999 and must round to 6.2. */
const EPSILON = 1e-7;

/** Rounds a non-negative value half up to one decimal. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10 + EPSILON) / 10;
}
