import { groupByKey } from '@/lib/grouping';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { Settings } from '@/schemas/settings.schema';
import { PRESETS_ENTRY } from '@/services/presets/preset.service';
import { createDayChange } from '@/services/records/day.service';
import type { Persistence } from '@/services/services.types';
import { CHANGED_SETTINGS_ENTRY } from '@/services/settings.service';
import { createChange } from '@/services/store/entry';
import { StagedGeneration } from '@/services/store/generation.service';

interface Dataset {
  records: readonly CoffeeRecord[];
  presets?: readonly Preset[];
  settings?: Partial<Settings>;
}

/** Replaces the store's data with `dataset`. */
export function writeDataset(persistence: Persistence, dataset: Dataset): void {
  const recordsByDate = groupByKey(dataset.records, ({ localDate }) => localDate);

  const generation = new StagedGeneration(persistence);
  recordsByDate.forEach((records, date) => generation.write(createDayChange(date, records)));
  generation.write(createChange(PRESETS_ENTRY, dataset.presets ?? null));
  generation.write(createChange(CHANGED_SETTINGS_ENTRY, dataset.settings ?? null));
  generation.commit([]);
}
