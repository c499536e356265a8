import { FRACTION_DIGITS_BY_CURRENCY } from '@/schemas/currency.schema';

export interface Money {
  amountMinor: number;
  currency: string;
}

export function getFractionDigits(currency: string): number {
  const digitCount = FRACTION_DIGITS_BY_CURRENCY.get(currency);
  if (digitCount === undefined) throw new RangeError(`Unknown currency code: ${currency}`);
  return digitCount;
}

export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getFractionDigits(currency);
}

export function toMinorUnits(amountMajor: number, currency: string): number {
  return Math.round(amountMajor * 10 ** getFractionDigits(currency));
}

/** Sums amounts separately for each currency. */
export class MoneyAccumulator {
  private readonly amountsByCurrency = new Map<string, number>();

  addAmount(amountMinor: number, currency: string): void {
    this.amountsByCurrency.set(currency, (this.amountsByCurrency.get(currency) ?? 0) + amountMinor);
  }

  /** Returns one sum for each currency, sorted by code. */
  listSums(): Money[] {
    const sums = Array.from(this.amountsByCurrency, ([currency, amountMinor]) => ({ currency, amountMinor }));
    return sums.sort((first, second) => (first.currency < second.currency ? -1 : 1));
  }
}
