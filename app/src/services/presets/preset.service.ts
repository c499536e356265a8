import { indexById } from '@/lib/grouping';
import { listPresetImages } from '@/lib/images/imageNames';
import { BUILT_IN_PRESETS, isBuiltInPresetId } from '@/lib/presets/builtInPresets';
import { listMovedPresets, type PresetMove } from '@/lib/presets/presetOrder';
import { type Preset, presetSchema } from '@/schemas/preset.schema';

import { createImageReferenceChanges, discardImages } from '../images/image.service';
import type { Persistence } from '../services.types';
import { createChange, defineListEntry, type StoreChange } from '../store/entry';
import type { Store } from '../store/store';

/** The custom presets and the built-in presets that the user has changed. */
export const PRESETS_ENTRY = defineListEntry('presets', presetSchema);

/** Returns every preset, hidden ones included, in the user's order. */
export function readPresets(store: Store): Preset[] {
  return overridePresets(BUILT_IN_PRESETS, store.read(PRESETS_ENTRY)).sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
}

/** An override keeps the index of the preset that it replaces, which breaks ties in `sortOrder`. */
function overridePresets(presets: readonly Preset[], overrides: readonly Preset[]): Preset[] {
  return [...indexById([...presets, ...overrides]).values()];
}

function createUpsertChange(store: Store, presets: readonly Preset[]): StoreChange {
  const validPresets = presets.map((preset) => presetSchema.parse(preset));
  return createChange(PRESETS_ENTRY, overridePresets(store.read(PRESETS_ENTRY), validPresets));
}

/** Commits `change`, after which the preset owns `imageNames`, and deletes its other images. */
function commitPresetChange(
  persistence: Persistence,
  presetId: string,
  change: StoreChange,
  imageNames: readonly string[],
): void {
  const { store } = persistence;
  const storedPreset = store.read(PRESETS_ENTRY).find(({ id }) => id === presetId);
  const previousNames = storedPreset === undefined ? [] : listPresetImages(storedPreset);
  store.write([change, ...createImageReferenceChanges(store, previousNames, imageNames)]);
  discardImages(persistence, previousNames);
}

/** Creates or replaces a preset in one transaction, and throws when it could not be stored. */
export function savePreset(persistence: Persistence, preset: Preset, nowMs: number): void {
  const change = createUpsertChange(persistence.store, [
    { ...preset, updatedAt: new Date(nowMs).toISOString() },
  ]);
  commitPresetChange(persistence, preset.id, change, listPresetImages(preset));
}

/** Deletes a custom preset and its sticker files. Its records keep their values and their `presetId`. */
export function deletePreset(persistence: Persistence, presetId: string): void {
  if (isBuiltInPresetId(presetId)) throw new Error(`Built-in preset ${presetId} cannot be deleted`);
  const otherPresets = persistence.store.read(PRESETS_ENTRY).filter(({ id }) => id !== presetId);
  commitPresetChange(persistence, presetId, createChange(PRESETS_ENTRY, otherPresets), []);
}

/** The indexes of `move` refer to the result of `readPresets`. */
export function movePreset(store: Store, move: PresetMove, nowMs: number): void {
  const movedPresets = listMovedPresets(readPresets(store), move, new Date(nowMs).toISOString());
  store.write([createUpsertChange(store, movedPresets)]);
}
