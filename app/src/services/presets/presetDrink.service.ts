import type { Preset } from '@/schemas/preset.schema';
import type { DrinkValues } from '@/schemas/record.schema';

import { iterateDaysDescending } from '../records/day.service';
import type { Store } from '../store/store';

/** Bounds the search, so that its cost does not grow with the history. An older price is likely outdated. */
const MAX_SEARCHED_DAYS = 180;

function findLastPaidPrice(store: Store, presetId: string, currency: string): number {
  let searchedDayCount = 0;
  for (const { records } of iterateDaysDescending(store)) {
    const lastPaid = records
      .filter(
        (record) => record.presetId === presetId && record.currency === currency && record.priceMinor > 0,
      )
      .at(-1);
    if (lastPaid !== undefined) return lastPaid.priceMinor;
    searchedDayCount += 1;
    if (searchedDayCount === MAX_SEARCHED_DAYS) break;
  }
  return 0;
}

/** Returns the drink that a preset logs. Its price is the preset's when in `currency`, else the last one paid. */
export function readPresetDrink(
  store: Store,
  preset: Preset,
  drinkName: string,
  currency: string,
): DrinkValues {
  const presetPriceMinor = preset.currency === currency ? preset.priceMinor : null;
  return {
    drinkName,
    cupSizeMl: preset.defaultSizeMl,
    caffeineMg: preset.caffeineMg,
    sugarG: preset.sugarG,
    priceMinor: presetPriceMinor ?? findLastPaidPrice(store, preset.id, currency),
    currency,
    presetId: preset.id,
    hasPresetName: true,
  };
}
