import { caffeineMgSchema, sizeMlSchema, sugarGSchema } from '@/schemas/fields.schema';
import type { NumberSeparators } from '@/types/device.types';

import { parseMoneyInput } from '../amounts/amountInput';
import { parseDecimal } from '../amounts/decimal';
import { getFractionDigits, type Money } from '../amounts/money';
import { validateValue } from '../validation';
import type { CsvContext } from './csv.types';
import type { RowReader } from './rowReader';
import { normalizeCellNumerals } from './timeCell';
import { findUnitConverter, listCurrencies, type MeasuredField, normalizeUnit } from './units';

const MEASURE_SCHEMAS = { caffeine: caffeineMgSchema, sugar: sugarGSchema, size: sizeMlSchema };
const MAX_AMOUNT_LENGTH = 60;

/** A number with a sign or a unit before or after it. */
const AMOUNT_PATTERN = /^([^\d.,-]*(?:[a-z]\.)?) ?(-?[.,]?\d(?:[\d.,' ]*\d)?(?:e[+-]?\d+)?)(?:[.,]-)?(\D*)$/i;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]?\d+$/i;

/** A mark that cannot be grouping: it has other than three digits after it, or only a zero before it. */
const DECIMAL_MARK_PATTERN = /^0?([.,])\d+$|([.,])(?:\d{1,2}|\d{4,})$/;

interface AmountFormat {
  context: CsvContext;
  delimiter: string;
  /** The decimal mark of the file's unambiguous numbers, or null when they show none or both. */
  decimalMark: string | null;
}

function splitAmount(cell: string): { numberText: string; units: string[] } {
  const match = cell.length > MAX_AMOUNT_LENGTH ? null : AMOUNT_PATTERN.exec(normalizeCellNumerals(cell));
  const [, prefix = '', numberText = cell, suffix = ''] = match ?? [];
  return { numberText, units: [normalizeUnit(prefix), normalizeUnit(suffix)].filter(Boolean) };
}

export function detectDecimalMark(cell: string): string | undefined {
  const match = DECIMAL_MARK_PATTERN.exec(splitAmount(cell).numberText);
  return match?.[1] ?? match?.[2];
}

/** Resolves the mark in a number such as `1.250`. While it stays ambiguous, parsing rejects the cell. */
function chooseSeparators(
  numberText: string,
  fractionDigits: number,
  format: AmountFormat,
): NumberSeparators {
  const { decimalMark, delimiter } = format;
  if (decimalMark !== null)
    return { decimalSeparator: decimalMark, groupingSeparator: decimalMark === '.' ? ',' : '.' };
  const mark = numberText.includes(',') ? ',' : '.';
  if (fractionDigits === 0) return { decimalSeparator: '', groupingSeparator: mark };
  if (fractionDigits === 3) return { decimalSeparator: mark, groupingSeparator: '' };
  return { decimalSeparator: delimiter === ';' ? ',' : '.', groupingSeparator: '' };
}

/** Returns the amount in the stored unit, or null for an empty cell. */
export function readMeasure(row: RowReader, field: MeasuredField, format: AmountFormat): number | null {
  const cell = row.getValueText(field);
  if (cell === '') return null;

  const { numberText, units } = splitAmount(cell);
  const defaultUnits = { caffeine: 'mg', sugar: 'g', size: format.context.settings.volumeUnit.toLowerCase() };
  const unit = units.join('') || row.getHeaderUnit(field) || defaultUnits[field];
  const convertUnit =
    findUnitConverter(field, unit, format.context) ?? row.rejectCell(field, { rule: 'unknownUnit' });

  const separators = chooseSeparators(numberText, unit === 'ml' ? 0 : Infinity, format);
  const value = EXPONENT_PATTERN.test(numberText)
    ? Number(numberText.replace(',', '.'))
    : row.unwrapResult(field, parseDecimal(numberText, separators));
  const amount = field === 'size' ? Math.round(convertUnit(value)) : convertUnit(value);
  return row.unwrapResult(field, validateValue(MEASURE_SCHEMAS[field], amount));
}

/** Takes the currency that all of the row's codes and signs allow, and the user's own when that is one. */
function readCurrency(row: RowReader, priceUnits: readonly string[], { settings }: CsvContext): string {
  const currencyUnit = normalizeUnit(row.getValueText('currency'));
  if (currencyUnit !== '' && listCurrencies(currencyUnit).length === 0)
    row.rejectCell('currency', { rule: 'currency' });
  if (priceUnits.some((unit) => listCurrencies(unit).length === 0))
    row.rejectCell('price', { rule: 'unknownUnit' });

  const [firstUnit = row.getHeaderUnit('price'), ...otherUnits] = [currencyUnit, ...priceUnits].filter(
    Boolean,
  );
  if (firstUnit === '') return settings.currency;
  const candidates = listCurrencies(firstUnit).filter((code) =>
    otherUnits.every((unit) => listCurrencies(unit).includes(code)),
  );
  if (candidates.includes(settings.currency)) return settings.currency;
  return candidates[0] ?? row.rejectCell('price', { rule: 'currencyMismatch' });
}

export function readPrice(row: RowReader, format: AmountFormat): Money {
  const { numberText, units } = splitAmount(row.getValueText('price'));
  const currency = readCurrency(row, units, format.context);
  if (numberText === '') return { amountMinor: 0, currency };
  const separators = chooseSeparators(numberText, getFractionDigits(currency), format);
  return {
    amountMinor: row.unwrapResult('price', parseMoneyInput(numberText, currency, separators)),
    currency,
  };
}
