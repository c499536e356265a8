import { drinkNameSchema } from '@/schemas/fields.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { PresetDraft } from '@/schemas/presetDraft.schema';
import type { Result } from '@/types/result.types';

import { type InputFormat, toMoneyText } from '../amounts/amountInput';
import { type Amounts, parseAmountsDraft, toAmountsDraft } from '../amounts/amountsDraft';
import { combineFieldResults, type FieldIssues, validateValue } from '../validation';
import { findBuiltInPreset } from './builtInPresets';

type PresetValues = Pick<
  Preset,
  'name' | 'defaultSizeMl' | 'caffeineMg' | 'sugarG' | 'priceMinor' | 'currency'
>;

export type PresetIssues = FieldIssues<Amounts & { name: string }>;

/** How the editor presents a preset to this user. */
export interface PresetFormat {
  inputFormat: InputFormat;
  /** The currency of a preset that has none. */
  defaultCurrency: string;
  getPresetName: (preset: Preset) => string;
}

export function toPresetDraft(preset: Preset, format: PresetFormat): PresetDraft {
  const { priceMinor, currency = format.defaultCurrency } = preset;
  const amounts = { ...preset, cupSizeMl: preset.defaultSizeMl, priceMinor: 0 };
  return {
    ...toAmountsDraft(amounts, currency, format.inputFormat),
    priceText: priceMinor === null ? '' : toMoneyText(priceMinor, currency, format.inputFormat),
    name: format.getPresetName(preset),
  };
}

/** A built-in preset's translated name maps back to its English one, so that it stays translated. */
function toStoredName(typedName: string, preset: Preset, { getPresetName }: PresetFormat): string {
  const matchingPreset = [preset, findBuiltInPreset(preset.id)].find(
    (candidate) => candidate !== undefined && getPresetName(candidate) === typedName,
  );
  return matchingPreset?.name ?? typedName;
}

/** Parses the edited fields of `preset`. A blank price is null, which differs from a price of 0. */
export function parsePresetDraft(
  draft: PresetDraft,
  preset: Preset,
  format: PresetFormat,
): Result<PresetValues, PresetIssues> {
  const fields = combineFieldResults({
    ...parseAmountsDraft(draft, format.inputFormat),
    name: validateValue(drinkNameSchema, draft.name),
  });
  if (!fields.ok) return fields;

  const { name, cupSizeMl, caffeineMg, sugarG, priceMinor } = fields.value;
  const hasPrice = draft.priceText.trim() !== '';
  const values = {
    name: toStoredName(name, preset, format),
    defaultSizeMl: cupSizeMl,
    caffeineMg,
    sugarG,
    priceMinor: hasPrice ? priceMinor : null,
    currency: hasPrice ? draft.currency : undefined,
  };
  return { ok: true, value: values };
}

/** True when applying `changes` would leave `preset` as it is. */
export function hasPresetValues(preset: Preset, changes: Partial<Preset>): boolean {
  return (Object.keys(changes) as (keyof Preset)[]).every((field) => preset[field] === changes[field]);
}

export function applyPresetChanges(preset: Preset, changes: Partial<Preset>, nowMs: number): Preset {
  const changedPreset = { ...preset, ...changes };
  const { defaultSizeMl, caffeineMg, sugarG } = changedPreset;
  if (hasPresetValues(preset, { defaultSizeMl, caffeineMg, sugarG })) return changedPreset;
  return { ...changedPreset, amountsUpdatedAt: new Date(nowMs).toISOString() };
}
