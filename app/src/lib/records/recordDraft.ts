import type { AmountsDraft, RecordDraft } from '@/schemas/draft.schema';
import { drinkNameSchema, notesSchema } from '@/schemas/fields.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord, DrinkValues } from '@/schemas/record.schema';
import type { Result } from '@/types/result.types';
import type { ValidationIssue } from '@/types/validation.types';

import type { InputFormat } from '../amounts/amountInput';
import { parseAmountsDraft, parseDraftSize, toAmountsDraft } from '../amounts/amountsDraft';
import { toDecimalText } from '../amounts/decimal';
import { scaleAmount } from '../amounts/scaling';
import { combineFieldResults, type FieldIssues, validateValue } from '../validation';
import { getMaxConsumedAtMs } from './records';

export type RecordIssues = FieldIssues<CoffeeRecord>;

/** An amount keeps scaling only while it equals the preset's scaled value, so a typed figure never changes. */
function getScalingBase(drink: DrinkValues, preset: Preset | undefined): RecordDraft['scalingBase'] {
  if (preset === undefined) return null;
  const getBaseAmount = (field: 'caffeineMg' | 'sugarG'): number | null => {
    const isPresetValue = drink.cupSizeMl === preset.defaultSizeMl && drink[field] === preset[field];
    const isScaledValue = drink[field] === scaleAmount(preset[field], preset.defaultSizeMl, drink.cupSizeMl);
    return isPresetValue || isScaledValue ? preset[field] : null;
  };
  return {
    sizeMl: preset.defaultSizeMl,
    caffeineMg: getBaseAmount('caffeineMg'),
    sugarG: getBaseAmount('sugarG'),
  };
}

type DrinkDraft = AmountsDraft &
  Pick<RecordDraft, 'drinkName' | 'presetId' | 'hasPresetName' | 'scalingBase'>;

/** `preset` is the preset that `drink.presetId` refers to, when it still exists. */
export function toDrinkDraft(
  drink: DrinkValues,
  preset: Preset | undefined,
  format: InputFormat,
): DrinkDraft {
  return {
    ...toAmountsDraft(drink, drink.currency, format),
    drinkName: drink.drinkName,
    presetId: drink.presetId,
    hasPresetName: drink.hasPresetName,
    scalingBase: getScalingBase(drink, preset),
  };
}

/** Returns the draft of a record that is not stored yet. */
export function toRecordDraft(
  record: CoffeeRecord,
  preset: Preset | undefined,
  format: InputFormat,
): RecordDraft {
  return {
    ...toDrinkDraft(record, preset, format),
    id: record.id,
    consumedAt: record.consumedAt,
    localDate: record.localDate,
    notes: record.notes,
    photoUri: record.photoUri,
    decoratedPhotoUri: record.decoratedPhotoUri,
    stickerPlacements: record.stickerPlacements,
    storedRecord: null,
  };
}

function rescaleAmounts(draft: RecordDraft, format: InputFormat): RecordDraft {
  const base = draft.scalingBase;
  const size = parseDraftSize(draft, format);
  if (base === null || !size.ok) return draft;
  const toScaledText = (baseAmount: number): string =>
    toDecimalText(scaleAmount(baseAmount, base.sizeMl, size.value), format);
  return {
    ...draft,
    caffeineText: base.caffeineMg === null ? draft.caffeineText : toScaledText(base.caffeineMg),
    sugarText: base.sugarG === null ? draft.sugarText : toScaledText(base.sugarG),
  };
}

/** Applies the user's edit. A new size scales caffeine and sugar, and typing in one stops it from scaling. */
export function editDraftAmounts(
  draft: RecordDraft,
  edit: Partial<AmountsDraft>,
  format: InputFormat,
): RecordDraft {
  const scalingBase = draft.scalingBase && {
    sizeMl: draft.scalingBase.sizeMl,
    caffeineMg: edit.caffeineText === undefined ? draft.scalingBase.caffeineMg : null,
    sugarG: edit.sugarText === undefined ? draft.scalingBase.sugarG : null,
  };
  const editedDraft = { ...draft, ...edit, scalingBase };
  return edit.sizeText === undefined ? editedDraft : rescaleAmounts(editedDraft, format);
}

/** The 24-hour limit applies only to a time that the user has set, never to an imported one. */
function validateConsumedAt(draft: RecordDraft, nowMs: number): Result<string, ValidationIssue> {
  const isUnchanged = draft.consumedAt === draft.storedRecord?.consumedAt;
  if (isUnchanged || Date.parse(draft.consumedAt) <= getMaxConsumedAtMs(nowMs)) {
    return { ok: true, value: draft.consumedAt };
  }
  return { ok: false, error: { rule: 'future' } };
}

export function parseRecordDraft(
  draft: RecordDraft,
  format: InputFormat,
  nowMs: number,
): Result<CoffeeRecord, RecordIssues> {
  const fields = combineFieldResults({
    ...parseAmountsDraft(draft, format),
    drinkName: validateValue(drinkNameSchema, draft.drinkName),
    notes: validateValue(notesSchema, draft.notes),
    consumedAt: validateConsumedAt(draft, nowMs),
  });
  if (!fields.ok) return fields;

  const updatedAt = new Date(nowMs).toISOString();
  const record = {
    ...fields.value,
    id: draft.id,
    localDate: draft.localDate,
    currency: draft.currency,
    photoUri: draft.photoUri,
    decoratedPhotoUri: draft.decoratedPhotoUri,
    stickerPlacements: draft.stickerPlacements,
    presetId: draft.presetId,
    hasPresetName: draft.hasPresetName,
    createdAt: draft.storedRecord?.createdAt ?? updatedAt,
    updatedAt,
  };
  return { ok: true, value: record };
}
