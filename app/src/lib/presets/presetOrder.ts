import type { Preset } from '@/schemas/preset.schema';

/** Leaves gaps between `sortOrder` values, so that a move usually changes only the moved preset. */
export const SORT_ORDER_STEP = 1024;

/** Returns the `sortOrder` that puts a preset at `index` of the sorted `presets`. */
export function getInsertionSortOrder(presets: readonly Preset[], index: number): number {
  const previous = presets[index - 1];
  const next = presets[index];
  if (next === undefined) return (previous?.sortOrder ?? 0) + SORT_ORDER_STEP;
  if (previous === undefined) return next.sortOrder - SORT_ORDER_STEP;
  return Math.max(previous.sortOrder + 1, Math.floor((previous.sortOrder + next.sortOrder) / 2));
}

export interface PresetMove {
  fromIndex: number;
  toIndex: number;
}

/**
 * Returns those of the sorted `presets` that a move changes. Presets that are only renumbered keep their
 * `updatedAt`, so they cannot win a merge against a real edit.
 */
export function listMovedPresets(
  presets: readonly Preset[],
  { fromIndex, toIndex }: PresetMove,
  updatedAt: string,
): Preset[] {
  const movedPreset = presets[fromIndex];
  if (movedPreset === undefined || fromIndex === toIndex) return [];

  const otherPresets = presets.filter((preset) => preset !== movedPreset);
  let sortOrder = getInsertionSortOrder(otherPresets, toIndex);
  const changedPresets = [{ ...movedPreset, sortOrder, updatedAt }];
  for (const preset of otherPresets.slice(toIndex)) {
    if (preset.sortOrder > sortOrder) break;
    sortOrder += 1;
    changedPresets.push({ ...preset, sortOrder });
  }
  return changedPresets;
}
