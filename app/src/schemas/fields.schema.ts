import * as z from 'zod/mini';

import type { ValidationIssue } from '@/types/validation.types';

export interface NumberRange {
  min: number;
  max: number;
}

/** A refinement that reports `issue`, which `toValidationIssue` reads back. */
export function createRule<Value>(
  isValid: (value: Value) => boolean,
  issue: ValidationIssue,
): z.core.$ZodCheck<Value> {
  return z.refine<Value>(isValid, { params: issue, abort: true });
}

export function createNumberSchema({ min, max }: NumberRange): z.ZodMiniNumber<number> {
  return z.number().check(createRule((value) => value >= min && value <= max, { rule: 'range', min, max }));
}

export function createIntegerSchema(range: NumberRange): z.ZodMiniNumber<number> {
  return createNumberSchema(range).check(createRule<number>(Number.isInteger, { rule: 'integer' }));
}

/** Limits a string to `max` code points. */
export function createMaxLengthRule(max: number): z.core.$ZodCheck<string> {
  // A code point is one or two UTF-16 units, so most strings need no counting.
  const isWithinLimit = (text: string): boolean =>
    text.length <= max || (text.length <= max * 2 && Array.from(text).length <= max);
  return createRule(isWithinLimit, { rule: 'maxLength', max });
}

export const CAFFEINE_MG_RANGE: NumberRange = { min: 0, max: 1000 };
export const SUGAR_G_RANGE: NumberRange = { min: 0, max: 200 };
const SIZE_ML_RANGE: NumberRange = { min: 1, max: 2000 };
const PRICE_MINOR_RANGE: NumberRange = { min: 0, max: 999_999 };

const requiredTextRule = createRule<string>((text) => text !== '', { rule: 'required' });

export const idSchema = z.string().check(requiredTextRule, createMaxLengthRule(128));
export const drinkNameSchema = z.string().check(z.trim(), requiredTextRule, createMaxLengthRule(60));
export const notesSchema = z.string().check(createMaxLengthRule(1000));
export const caffeineMgSchema = createNumberSchema(CAFFEINE_MG_RANGE);
export const sugarGSchema = createNumberSchema(SUGAR_G_RANGE);
export const sizeMlSchema = createIntegerSchema(SIZE_ML_RANGE);
export const priceMinorSchema = createIntegerSchema(PRICE_MINOR_RANGE);
export const timestampSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();

/** Matches the names that the app gives its image files, and no file that the platform keeps beside them. */
export const IMAGE_FILE_NAME_PATTERN = /^image-[\w-]+\.(jpg|png)$/;

/** A file name relative to the document directory. */
export const imageFileNameSchema = z.string().check(z.regex(IMAGE_FILE_NAME_PATTERN));
