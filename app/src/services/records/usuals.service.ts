import type { NamedPreset } from '@/lib/records/drinkIdentity';
import { getUsualDrink, rankUsualCandidates, selectUsuals } from '@/lib/records/usuals';
import { shiftDate } from '@/lib/time/dates';
import type { DrinkValues } from '@/schemas/record.schema';
import { type UsualsOrder, usualsOrderSchema } from '@/schemas/usuals.schema';
import type { LocalDate } from '@/types/time.types';

import { readPresetDrink } from '../presets/presetDrink.service';
import { createChange, defineValueEntry } from '../store/entry';
import type { Store } from '../store/store';
import { hasAnyRecord, readDays } from './day.service';

const RANKED_DAY_COUNT = 30;

/** Pins the usuals for one day, so that no new, edited or deleted record moves them. */
const USUALS_ORDER_ENTRY = defineValueEntry('usualsOrder', usualsOrderSchema);

interface Usuals {
  drinks: DrinkValues[];
  /** The order of `drinks`, when it has yet to be passed to `saveUsualsOrder`. */
  unsavedOrder: UsualsOrder | null;
}

export function readUsuals(
  store: Store,
  today: LocalDate,
  presets: readonly NamedPreset[],
  currency: string,
): Usuals {
  const range = { startDate: shiftDate(today, 1 - RANKED_DAY_COUNT), endDate: today };
  const recentRecords = readDays(store, range).flatMap(({ records }) => records);
  const storedOrder = store.read(USUALS_ORDER_ENTRY);
  const pinnedKeys = storedOrder?.date === today ? storedOrder.drinkKeys : [];
  const usuals = selectUsuals(rankUsualCandidates(recentRecords, presets), pinnedKeys);

  const drinkKeys = usuals.map(({ key }) => key);
  // An empty log pins nothing, so that the first cup becomes the first usual.
  const isUnsaved = drinkKeys.some((key, index) => key !== pinnedKeys[index]) && hasAnyRecord(store, today);
  return {
    drinks: usuals.map(({ records, preset }) =>
      records === null
        ? readPresetDrink(store, preset, preset.displayName, currency)
        : getUsualDrink(records, preset, currency),
    ),
    unsavedOrder: isUnsaved ? { date: today, drinkKeys } : null,
  };
}

export function saveUsualsOrder(store: Store, order: UsualsOrder): void {
  store.write([createChange(USUALS_ORDER_ENTRY, order)]);
}
