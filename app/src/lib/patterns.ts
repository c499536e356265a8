import type { CoffeeRecord } from '@/schemas/record.schema';

import { groupByKey } from './grouping';
import { getMeasureValue, type Measure } from './measures';
import type { Money } from './money';
import { normalizeSearchText } from './searchText';
import { getConsumedTime } from './timeZone';
import { sumRecords } from './totals';

export interface RankedDrink {
  drinkName: string;
  presetId: string | null;
  value: number;
}

/**
 * Ranks the drinks of time-sorted `records` by `measure`, without those whose value is zero. Names that differ
 * only in case or accents are one drink, which takes the name and preset of its latest record.
 */
export function rankDrinks(records: readonly CoffeeRecord[], measure: Measure): RankedDrink[] {
  // Grouping by the exact name first normalizes each name once, instead of once for each record.
  const spellings = [...groupByKey([...records].reverse(), ({ drinkName }) => drinkName).values()];
  const drinks = groupByKey(spellings, ([{ drinkName }]) => normalizeSearchText(drinkName));
  return [...drinks.values()]
    .map((drinkSpellings) => {
      const [[{ drinkName, presetId }]] = drinkSpellings;
      return { drinkName, presetId, value: getMeasureValue(sumRecords(drinkSpellings.flat()), measure) };
    })
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value);
}

/** Returns 24 counts, indexed by the clock hour at which the cups were drunk. */
export function countCupsByHour(records: readonly CoffeeRecord[], timeZone: string): number[] {
  const recordsByHour = groupByKey(records, ({ consumedAt }) =>
    Number(getConsumedTime(consumedAt, timeZone).slice(0, 2)),
  );
  return Array.from({ length: 24 }, (_, hour) => recordsByHour.get(hour)?.length ?? 0);
}

/** Divides the spend in each currency by the number of cups logged in that currency, free ones included. */
export function listSpendPerCup(records: readonly CoffeeRecord[]): Money[] {
  return sumRecords(records).spend.map(({ amountMinor, currency }) => ({
    amountMinor: Math.round(amountMinor / records.filter((record) => record.currency === currency).length),
    currency,
  }));
}
