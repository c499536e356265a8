import { unparse } from 'papaparse';

import type { CoffeeRecord } from '@/schemas/record.schema';
import type { SystemSettings } from '@/types/device.types';

import { toMoneyText } from '../amounts/amountInput';
import { toDecimalText } from '../amounts/decimal';
import { toZonedTimestamp } from '../time/timeZone';
import { FORMULA_PATTERN } from './formulas';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Never translated, so that the file imports again in any language. */
const HEADER = [
  'Date',
  'Time',
  'Drink name',
  'Cup size (ml)',
  'Caffeine (mg)',
  'Sugar (g)',
  'Price',
  'Currency',
  'Notes',
  'UTC offset',
];

type Region = Pick<SystemSettings, 'decimalSeparator' | 'timeZone'>;

/** Where numbers have a decimal comma, spreadsheets expect semicolons between cells. */
function formatRows(rows: string[][], { decimalSeparator }: Region): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return rows.length === 0
    ? ''
    : `${unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN, quotes: isDelimited })}\r\n`;
}

/** A spreadsheet may split at another delimiter than the file's, and run what follows it as a formula. */
function isDelimited(cell: string): boolean {
  return /[;\t]|,(?!\d+$)/.test(cell);
}

function toCells(record: CoffeeRecord, { decimalSeparator, timeZone }: Region): string[] {
  const { consumedAt, currency } = record;
  const separators = { decimalSeparator: decimalSeparator === ',' ? ',' : '.', groupingSeparator: '' };
  const timestamp = consumedAt.endsWith('Z')
    ? toZonedTimestamp(Date.parse(consumedAt), timeZone)
    : consumedAt;
  return [
    record.localDate,
    timestamp.slice(11, -6).slice(0, 8),
    record.drinkName,
    String(record.cupSizeMl),
    toDecimalText(record.caffeineMg, separators),
    toDecimalText(record.sugarG, separators),
    toMoneyText(record.priceMinor, currency, separators),
    currency,
    record.notes,
    `UTC${timestamp.slice(-6)}`,
  ];
}

export function formatCsvHeader(region: Region): string {
  return BYTE_ORDER_MARK + formatRows([HEADER], region);
}

export function formatCsvRecords(records: readonly CoffeeRecord[], region: Region): string {
  return formatRows(
    records.map((record) => toCells(record, region)),
    region,
  );
}
