import { BUILT_IN_PRESETS } from '@/lib/builtInPresets';
import { type Preset, presetSchema } from '@/schemas/preset.schema';

import { defineListEntry } from './store/entry';
import type { Store } from './store/store';

/** The custom presets and the built-in presets that the user has changed. */
export const PRESETS_ENTRY = defineListEntry('presets', presetSchema);

/** Returns every preset, hidden ones included, in the user's order. */
export function readPresets(store: Store): Preset[] {
  const storedPresets = store.read(PRESETS_ENTRY);
  const unchangedPresets = BUILT_IN_PRESETS.filter(
    (preset) => !storedPresets.some(({ id }) => id === preset.id),
  );
  return [...unchangedPresets, ...storedPresets].sort((first, second) => first.sortOrder - second.sortOrder);
}
