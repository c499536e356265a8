import type { CoffeeRecord } from '@/schemas/record.schema';

import type { Money } from './money';
import { roundToTenth } from './rounding';

export interface Totals {
  cupCount: number;
  caffeineMg: number;
  sugarG: number;
  /** One entry for each currency in which something was paid, sorted by code. */
  spend: Money[];
}

export function sumRecords(records: readonly CoffeeRecord[]): Totals {
  let caffeineMg = 0;
  let sugarG = 0;
  const amountsByCurrency = new Map<string, number>();
  for (const record of records) {
    caffeineMg += record.caffeineMg;
    sugarG += record.sugarG;
    if (record.priceMinor > 0) {
      amountsByCurrency.set(
        record.currency,
        (amountsByCurrency.get(record.currency) ?? 0) + record.priceMinor,
      );
    }
  }
  const spend = Array.from(amountsByCurrency, ([currency, amountMinor]) => ({ currency, amountMinor }));
  return {
    cupCount: records.length,
    caffeineMg: roundToTenth(caffeineMg),
    sugarG: roundToTenth(sugarG),
    spend: spend.sort((first, second) => (first.currency < second.currency ? -1 : 1)),
  };
}
