import type * as z from 'zod/mini';

import { priceMinorSchema, sizeMlSchema } from '@/schemas/fields.schema';
import type { VolumeUnit } from '@/schemas/settings.schema';
import type { NumberSeparators } from '@/types/device.types';
import type { Result } from '@/types/result.types';
import type { ValidationIssue } from '@/types/validation.types';

import { validateValue } from '../validation';
import { parseDecimal, toDecimalText } from './decimal';
import { getFractionDigits, toMajorUnits, toMinorUnits } from './money';
import { toDisplayVolume, toMilliliters } from './volume';

/** How the user types numbers and sizes. */
export interface InputFormat extends NumberSeparators {
  volumeUnit: VolumeUnit;
}

export type AmountResult = Result<number, ValidationIssue>;

/** Restates the bounds of a range issue in the unit that the user types. */
function convertRangeIssue(result: AmountResult, convert: (storedValue: number) => number): AmountResult {
  if (result.ok || result.error.rule !== 'range') return result;
  return {
    ok: false,
    error: { rule: 'range', min: convert(result.error.min), max: convert(result.error.max) },
  };
}

export function parseNumberInput(
  text: string,
  format: NumberSeparators,
  schema: z.ZodMiniType<number>,
  maxFractionDigits?: number,
): AmountResult {
  const parsed = parseDecimal(text, format, maxFractionDigits);
  return parsed.ok ? validateValue(schema, parsed.value) : parsed;
}

/** Returns the size in milliliters. */
export function parseSizeInput(text: string, format: InputFormat): AmountResult {
  const parsed = parseDecimal(text, format, format.volumeUnit === 'ml' ? 0 : 2);
  if (!parsed.ok) return parsed;
  const result = validateValue(sizeMlSchema, toMilliliters(parsed.value, format.volumeUnit));
  return convertRangeIssue(result, (sizeMl) => toDisplayVolume(sizeMl, format.volumeUnit));
}

/** Returns the amount in minor units. */
export function parseMoneyInput(
  text: string,
  currency: string,
  format: NumberSeparators,
  schema: z.ZodMiniType<number> = priceMinorSchema,
): AmountResult {
  const parsed = parseDecimal(text, format, getFractionDigits(currency));
  if (!parsed.ok) return parsed;
  const result = validateValue(schema, toMinorUnits(parsed.value, currency));
  return convertRangeIssue(result, (amountMinor) => toMajorUnits(amountMinor, currency));
}

export function toSizeText(sizeMl: number, format: InputFormat): string {
  return toDecimalText(toDisplayVolume(sizeMl, format.volumeUnit), format);
}

export function toMoneyText(amountMinor: number, currency: string, format: NumberSeparators): string {
  return toDecimalText(toMajorUnits(amountMinor, currency), format, getFractionDigits(currency));
}
