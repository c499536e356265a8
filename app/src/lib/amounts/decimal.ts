import type { NumberSeparators } from '@/types/device.types';
import type { Result } from '@/types/result.types';
import type { ValidationIssue } from '@/types/validation.types';

/** The code point of the digit zero in each script that phone keyboards offer. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0de6,
  0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0xff10, 0x1e950,
];

/** Maps other scripts' decimal marks to ASCII, and every mark that can only be grouping to a space. */
const SEPARATOR_REPLACEMENTS: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '。': '.',
  '，': ',',
  '،': ',',
  '٬': ' ',
  "'": ' ',
  '’': ' ',
  '−': '-',
};

/** Plain digits, groups of three (1,234,567) or Indian groups (12,34,567). */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([ .,])(\d{2,3}\2)*\d{3})$/;

/** `1.250` and `1,250`: the separator could be a decimal mark or grouping. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Rewrites digits and separators of any script as ASCII. */
export function normalizeNumerals(text: string): string {
  return text.replace(/[^\d.,]/gu, (character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
    if (zero !== undefined) return String(codePoint - zero);
    return /\s/.test(character) ? ' ' : (SEPARATOR_REPLACEMENTS[character] ?? character);
  });
}

/** Returns the decimal mark in `digits`, null when it has none, or `ambiguous`. */
function findDecimalMark(
  digits: string,
  separators: NumberSeparators,
  maxFractionDigits: number,
): string | null {
  const lastMark = digits.match(/[.,](?=\d*$)/)?.[0];
  if (lastMark === undefined) return null;
  const isRepeated = digits.indexOf(lastMark) !== digits.lastIndexOf(lastMark);
  if (isRepeated) return null;
  if (!AMBIGUOUS_PATTERN.test(digits)) return lastMark;
  if (lastMark === normalizeNumerals(separators.groupingSeparator)) return null;
  const isRegionalDecimalMark = lastMark === normalizeNumerals(separators.decimalSeparator);
  return isRegionalDecimalMark && maxFractionDigits >= 3 ? lastMark : 'ambiguous';
}

/** Parses a number as people type it: with a decimal comma or point, regional grouping and any digits. */
export function parseDecimal(
  text: string,
  separators: NumberSeparators,
  maxFractionDigits: number = Infinity,
): Result<number, ValidationIssue> {
  const normalized = normalizeNumerals(text).trim();
  if (normalized === '') return { ok: false, error: { rule: 'required' } };

  const isNegative = normalized.startsWith('-');
  const digits = isNegative ? normalized.slice(1) : normalized;
  const decimalMark = findDecimalMark(digits, separators, maxFractionDigits);
  if (decimalMark === 'ambiguous') return { ok: false, error: { rule: 'ambiguousNumber' } };

  const [integerPart = '', fractionPart = ''] = decimalMark === null ? [digits] : digits.split(decimalMark);
  if (!/\d/.test(digits) || !INTEGER_PATTERN.test(integerPart))
    return { ok: false, error: { rule: 'number' } };

  if (fractionPart.replace(/0+$/, '').length > maxFractionDigits) {
    if (maxFractionDigits === 0) return { ok: false, error: { rule: 'integer' } };
    return { ok: false, error: { rule: 'maxFractionDigits', max: maxFractionDigits } };
  }

  const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return { ok: true, value: isNegative ? 0 - magnitude : magnitude };
}

/** Writes `value` for a text field, without grouping, so that `parseDecimal` reads the same value back. */
export function toDecimalText(value: number, separators: NumberSeparators, fractionDigits?: number): string {
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  return text.replace('.', separators.decimalSeparator);
}
