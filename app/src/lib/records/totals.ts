import type { CoffeeRecord } from '@/schemas/record.schema';

import { type Money, MoneyAccumulator } from '../amounts/money';
import { roundToTenth } from '../amounts/rounding';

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
  const spend = new MoneyAccumulator();
  for (const record of records) {
    caffeineMg += record.caffeineMg;
    sugarG += record.sugarG;
    if (record.priceMinor > 0) spend.addAmount(record.priceMinor, record.currency);
  }

  return {
    cupCount: records.length,
    caffeineMg: roundToTenth(caffeineMg),
    sugarG: roundToTenth(sugarG),
    spend: spend.listSums(),
  };
}
