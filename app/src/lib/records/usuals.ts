import { CAFFEINE_MG_RANGE, SUGAR_G_RANGE } from '@/schemas/fields.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord, DrinkValues } from '@/schemas/record.schema';

import { scaleAmount } from '../amounts/scaling';
import { groupByKey } from '../grouping';
import { createDrinkIdentifier, type NamedPreset } from './drinkIdentity';

const USUAL_COUNT = 3;

type Amounts = Pick<DrinkValues, 'caffeineMg' | 'sugarG'>;

/** Oldest first. */
type RecordGroup = [CoffeeRecord, ...CoffeeRecord[]];

export type UsualCandidate =
  | { key: string; preset: NamedPreset | undefined; records: RecordGroup }
  | { key: string; preset: NamedPreset; records: null };

/** Groups time-sorted `records`, largest group first. Of equal groups, the one logged last comes first. */
function groupByFrequency(
  records: readonly CoffeeRecord[],
  getKey: (record: CoffeeRecord) => string | number,
): RecordGroup[] {
  const groups = [...groupByKey([...records].reverse(), getKey).values()];
  groups.forEach((group) => group.reverse());
  return groups.sort((first, second) => second.length - first.length);
}

/** Lists the drinks of `records`, most logged first, and then the visible presets that are not among them. */
export function rankUsualCandidates(
  records: readonly CoffeeRecord[],
  presets: readonly NamedPreset[],
): UsualCandidate[] {
  const identifyDrink = createDrinkIdentifier(presets);
  const loggedDrinks = groupByFrequency(records, (record) => identifyDrink(record).key).map((group) => ({
    ...identifyDrink(group[0]),
    records: group,
  }));
  const otherPresets = presets
    .filter((preset) => !preset.isHidden && !loggedDrinks.some(({ key }) => key === preset.id))
    .map((preset) => ({ key: preset.id, preset, records: null }));
  return [...loggedDrinks, ...otherPresets];
}

/** Keeps each of `pinnedKeys` at its index while it is a candidate. The best of the others fill the rest. */
export function selectUsuals(
  candidates: readonly UsualCandidate[],
  pinnedKeys: readonly string[],
): UsualCandidate[] {
  const unpinnedCandidates = candidates.filter(({ key }) => !pinnedKeys.includes(key));
  return Array.from(
    { length: USUAL_COUNT },
    (_, index) => candidates.find(({ key }) => key === pinnedKeys[index]) ?? unpinnedCandidates.shift(),
  ).filter((candidate) => candidate !== undefined);
}

/** Returns null when a scaled amount exceeds what a record may hold. */
function scalePresetAmounts(preset: Preset, sizeMl: number): Amounts | null {
  const caffeineMg = scaleAmount(preset.caffeineMg, preset.defaultSizeMl, sizeMl);
  const sugarG = scaleAmount(preset.sugarG, preset.defaultSizeMl, sizeMl);
  return caffeineMg <= CAFFEINE_MG_RANGE.max && sugarG <= SUGAR_G_RANGE.max ? { caffeineMg, sugarG } : null;
}

/** Returns the amounts most often logged. An edit of the preset's amounts overrides those logged before it. */
function getUsualAmounts(records: RecordGroup, preset: Preset | undefined): Amounts {
  const editedAtMs = preset?.amountsUpdatedAt ? Date.parse(preset.amountsUpdatedAt) : -Infinity;
  const [amountRecords] = groupByFrequency(
    records.filter(({ createdAt }) => Date.parse(createdAt) >= editedAtMs),
    ({ caffeineMg, sugarG }) => `${caffeineMg} ${sugarG}`,
  );
  const presetAmounts = preset && scalePresetAmounts(preset, records[0].cupSizeMl);
  const { caffeineMg, sugarG } = amountRecords?.[0] ?? presetAmounts ?? records[0];
  return { caffeineMg, sugarG };
}

/** Returns the drink at its most logged size, with the price most often logged for that size in `currency`. */
export function getUsualDrink(
  records: RecordGroup,
  preset: NamedPreset | undefined,
  currency: string,
): DrinkValues {
  const currencyRecords = records.filter((record) => record.currency === currency);
  const sampleRecords = currencyRecords.length > 0 ? currencyRecords : records;
  const [sizeRecords = records] = groupByFrequency(sampleRecords, ({ cupSizeMl }) => cupSizeMl);
  const [[record] = sizeRecords] = groupByFrequency(sizeRecords, ({ priceMinor }) => priceMinor);
  return {
    drinkName: preset?.displayName ?? record.drinkName,
    cupSizeMl: record.cupSizeMl,
    ...getUsualAmounts(sizeRecords, preset),
    priceMinor: record.currency === currency ? record.priceMinor : 0,
    currency,
    presetId: preset?.id ?? record.presetId,
    hasPresetName: preset !== undefined,
  };
}
