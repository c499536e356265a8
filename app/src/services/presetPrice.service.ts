import type { Preset } from '@/schemas/preset.schema';

import { iterateDaysDescending } from './day.service';
import type { Store } from './store/store';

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

/** Returns the preset's own price when it is in `currency`, else the price last paid in it, else 0. */
export function readPresetPrice(store: Store, preset: Preset, currency: string): number {
  if (preset.priceMinor !== null && preset.currency === currency) return preset.priceMinor;
  return findLastPaidPrice(store, preset.id, currency);
}
