import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { groupByKey } from '../grouping';
import { normalizeSearchText } from '../searchText';

export interface NamedPreset extends Preset {
  /** The name in the user's language. */
  displayName: string;
}

interface DrinkIdentity {
  /** Equal for all records of one drink. */
  key: string;
  preset: NamedPreset | undefined;
}

/**
 * Returns a function that tells which drink a record is. A record that took its name from a preset follows
 * that preset through renames and changes of language. Any other is identified by its name, ignoring case and
 * accents: "Oat latte" is not "Latte", although both may come from one preset.
 */
export function createDrinkIdentifier(
  presets: readonly NamedPreset[],
): (record: CoffeeRecord) => DrinkIdentity {
  const presetsByName = groupByKey(presets, ({ name }) => normalizeSearchText(name));
  const presetsByDisplayName = groupByKey(presets, ({ displayName }) => normalizeSearchText(displayName));

  return ({ drinkName, presetId, hasPresetName }) => {
    const sourcePreset = presets.find(({ id }) => id === presetId);
    if (hasPresetName && sourcePreset !== undefined) return { key: sourcePreset.id, preset: sourcePreset };

    const name = normalizeSearchText(drinkName);
    const matches = [...(presetsByDisplayName.get(name) ?? []), ...(presetsByName.get(name) ?? [])];
    const preset = matches.find((match) => match === sourcePreset) ?? matches[0];
    return { key: preset === undefined ? `name:${name}` : preset.id, preset };
  };
}
