import type { CoffeeRecord } from '@/schemas/record.schema';

import type { Money } from '../amounts/money';
import { groupByKey } from '../grouping';
import { createDrinkIdentifier, type NamedPreset } from '../records/drinkIdentity';
import { sumRecords } from '../records/totals';
import { getConsumedTime } from '../time/timeZone';
import { getMeasureValue, type Measure } from './measures';

export interface RankedDrink {
  drinkName: string;
  presetId: string | null;
  value: number;
}

/**
 * Ranks the drinks of time-sorted `records` by `measure`, without those whose value is zero. A drink takes its
 * preset's current name, else that of its latest record.
 */
export function rankDrinks(
  records: readonly CoffeeRecord[],
  measure: Measure,
  presets: readonly NamedPreset[],
): RankedDrink[] {
  const identifyDrink = createDrinkIdentifier(presets);
  // Grouping equal variants first identifies each of them once, instead of once for each record.
  const variants = groupByKey(
    [...records].reverse(),
    ({ presetId, hasPresetName, drinkName }) => `${presetId} ${hasPresetName} ${drinkName}`,
  );
  const drinks = groupByKey([...variants.values()], ([record]) => identifyDrink(record).key);
  return [...drinks.values()]
    .map((drinkVariants) => {
      const [[latestRecord]] = drinkVariants;
      return {
        drinkName: identifyDrink(latestRecord).preset?.displayName ?? latestRecord.drinkName,
        presetId: latestRecord.presetId,
        value: getMeasureValue(sumRecords(drinkVariants.flat()), measure),
      };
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
