import type { Preset } from '@/schemas/preset.schema';

import { SORT_ORDER_STEP } from './presetOrder';

/** Typical values. docs/caffeine.md gives their sources. */
const BUILT_IN_DRINKS = {
  espresso: { name: 'Espresso', defaultSizeMl: 30, caffeineMg: 63, sugarG: 0 },
  latte: { name: 'Latte', defaultSizeMl: 360, caffeineMg: 129.6, sugarG: 14.6 },
  americano: { name: 'Americano', defaultSizeMl: 240, caffeineMg: 126, sugarG: 0 },
  cappuccino: { name: 'Cappuccino', defaultSizeMl: 180, caffeineMg: 64.8, sugarG: 4.4 },
  'pour-over': { name: 'Pour over', defaultSizeMl: 240, caffeineMg: 96, sugarG: 0 },
  'cold-brew': { name: 'Cold brew', defaultSizeMl: 354, caffeineMg: 150, sugarG: 0 },
  'flat-white': { name: 'Flat white', defaultSizeMl: 160, caffeineMg: 126, sugarG: 6.5 },
  'double-espresso': { name: 'Double espresso', defaultSizeMl: 60, caffeineMg: 126, sugarG: 0 },
  macchiato: { name: 'Macchiato', defaultSizeMl: 45, caffeineMg: 63.9, sugarG: 0.7 },
  mocha: { name: 'Mocha', defaultSizeMl: 360, caffeineMg: 118.8, sugarG: 33.5 },
  drip: { name: 'Drip coffee', defaultSizeMl: 240, caffeineMg: 96, sugarG: 0 },
  'french-press': { name: 'French press', defaultSizeMl: 240, caffeineMg: 96, sugarG: 0 },
  instant: { name: 'Instant', defaultSizeMl: 240, caffeineMg: 62.4, sugarG: 0 },
  decaf: { name: 'Decaf', defaultSizeMl: 240, caffeineMg: 2.4, sugarG: 0 },
  'black-tea': { name: 'Black tea', defaultSizeMl: 240, caffeineMg: 48, sugarG: 0 },
  'green-tea': { name: 'Green tea', defaultSizeMl: 240, caffeineMg: 28.8, sugarG: 0 },
};

export type BuiltInPresetId = keyof typeof BUILT_IN_DRINKS;

export const BUILT_IN_PRESETS: readonly Preset[] = Object.entries(BUILT_IN_DRINKS).map(
  ([id, drink], index) => ({
    id,
    ...drink,
    builtIn: true,
    priceMinor: null,
    sortOrder: index * SORT_ORDER_STEP,
    stickerState: 'builtin',
    stickerOriginalUri: null,
    stickerExtractedUri: null,
    // The epoch, so that an unedited preset loses every merge conflict.
    updatedAt: '1970-01-01T00:00:00.000Z',
  }),
);

export function findBuiltInPreset(presetId: string): Preset | undefined {
  return BUILT_IN_PRESETS.find(({ id }) => id === presetId);
}

export function isBuiltInPresetId(id: string): id is BuiltInPresetId {
  return Object.hasOwn(BUILT_IN_DRINKS, id);
}

/** True for a built-in preset that the user has not renamed, whose name is therefore translated. */
export function hasBuiltInName(preset: Preset): preset is Preset & { id: BuiltInPresetId } {
  return isBuiltInPresetId(preset.id) && preset.name === BUILT_IN_DRINKS[preset.id].name;
}
