import { normalizeSearchText } from '../searchText';
import type { CsvColumn, CsvColumns, CsvContext, CsvField, CsvRow } from './csv.types';
import { findUnitConverter, listCurrencies } from './units';

const MAX_HEADER_LENGTH = 60;

const TIMESTAMP_NAMES = 'datetime dateandtime consumedat timestamp loggedat startdate when';

/** The usual names of each field, normalized, the most specific first. */
const NAMES_BY_FIELD: Record<CsvField, string> = {
  date: `date localdate dateconsumed ${TIMESTAMP_NAMES} day`,
  time: `time localtime timeofday timeconsumed starttime ${TIMESTAMP_NAMES} hour`,
  utcOffset: 'utcoffset',
  drink: 'drinkname drink beveragename beverage coffee name drinktype product item title type',
  size: 'cupsize size volume servingsize',
  caffeine: 'caffeine caffeineamount caffeinecontent caffeineintake dietarycaffeine totalcaffeine',
  sugar: 'sugar sugars totalsugar totalsugars',
  price: 'price cost paid spent spend amountpaid',
  currency: 'currency currencycode',
  notes: 'notes note comments comment memo remarks description',
};

/** Names that say which field they hold only through their unit: `Amount (mg)`. */
const GENERIC_NAMES = ['amount', 'dose', ''];

/** Grams could measure sugar, beans or the drink, so no generic column is matched by them. */
const GENERIC_UNIT_PATTERNS: Partial<Record<CsvField, RegExp>> = { caffeine: /^mg$/, size: /^(ml|floz)$/ };

interface Header {
  column: Omit<CsvColumn, 'unit'>;
  /** The name without case, accents, spaces and punctuation: `caffeinemg`. */
  key: string;
  /** `key` without the part in brackets: `caffeine`. */
  baseKey: string;
}

function toKey(name: string): string {
  return normalizeSearchText(name).replace(/[\s_\-.,:/&()[\]"'*]/g, '');
}

function isUnitOf(field: CsvField, unit: string, context: CsvContext): boolean {
  if (field === 'price') return listCurrencies(unit).length > 0;
  const isMeasured = field === 'caffeine' || field === 'sugar' || field === 'size';
  return isMeasured && findUnitConverter(field, unit, context) !== undefined;
}

/** Returns the unit beside `name` in the header, an empty string for none, or undefined for another column. */
function matchHeader(
  { key, baseKey }: Header,
  field: CsvField,
  name: string,
  context: CsvContext,
): string | undefined {
  // The brackets after a date or a time hold its format: `Time (hh:mm)`.
  if (key === name || (baseKey === name && (field === 'date' || field === 'time')))
    return key.slice(name.length);
  if (!key.startsWith(name) && !key.endsWith(name)) return undefined;
  const remainder = key.startsWith(name) ? key.slice(name.length) : key.slice(0, -name.length);
  return [remainder, remainder.replace(/^in|of$/, '')].find((unit) => isUnitOf(field, unit, context));
}

function findColumn(headers: readonly Header[], field: CsvField, context: CsvContext): CsvColumn | undefined {
  const names = [...NAMES_BY_FIELD[field].split(' '), ...(context.labels[field] ?? []).map(toKey)];
  for (const name of names) {
    for (const header of headers) {
      const unit = matchHeader(header, field, name, context);
      if (unit !== undefined) return { ...header.column, unit };
    }
  }
  for (const { key, column } of headers) {
    const unit = key.slice(GENERIC_NAMES.find((name) => key.startsWith(name))?.length);
    if (GENERIC_UNIT_PATTERNS[field]?.test(unit)) return { ...column, unit };
  }
  return undefined;
}

/** Finds the column of each field among the cells of a header row. */
export function matchColumns(cells: readonly string[], context: CsvContext): CsvColumns {
  let headers = cells
    .map((cell, index) => ({ index, name: cell.trim() }))
    .filter(({ name }) => name !== '' && name.length <= MAX_HEADER_LENGTH)
    .map((column) => ({
      column,
      key: toKey(column.name),
      baseKey: toKey(column.name.replace(/[([（].*/, '')),
    }));

  const columns: CsvColumns = {};
  for (const field of Object.keys(NAMES_BY_FIELD) as CsvField[]) {
    const column = findColumn(headers, field, context);
    if (column === undefined) continue;
    columns[field] = column;
    headers = headers.filter((header) => header.column.index !== column.index);
  }
  return columns;
}

/** Returns the cell without the spaces around it, or an empty string when the row or the file lacks it. */
export function getCell(row: CsvRow, column: Pick<CsvColumn, 'index'> | undefined): string {
  return column === undefined ? '' : (row.cells[column.index] ?? '').trim();
}
