import { useTranslation } from 'react-i18next';

import { useStoreQuery } from '@/contexts/useStoreQuery';
import { hasBuiltInName } from '@/lib/presets/builtInPresets';
import type { NamedPreset } from '@/lib/records/drinkIdentity';
import type { Preset } from '@/schemas/preset.schema';
import { readPresets } from '@/services/presets/preset.service';

/** Every preset, hidden ones included, in the user's order. */
export function usePresets(): Preset[] {
  return useStoreQuery(['presets'], readPresets);
}

export function useVisiblePresets(): Preset[] {
  return usePresets().filter(({ isHidden }) => !isHidden);
}

export function usePreset(presetId: string | null | undefined): Preset | undefined {
  return usePresets().find(({ id }) => id === presetId);
}

/** Returns a function that gives a preset's name, translated unless the user has named it. */
export function usePresetName(): (preset: Preset) => string {
  const { t } = useTranslation();
  return (preset) => (hasBuiltInName(preset) ? t(`drinks.${preset.id}`) : preset.name);
}

export function useNamedPresets(): NamedPreset[] {
  const getPresetName = usePresetName();
  return usePresets().map((preset) => ({ ...preset, displayName: getPresetName(preset) }));
}
