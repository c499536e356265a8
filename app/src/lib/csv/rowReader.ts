import type { CellIssue } from '@/types/transfer.types';

import { TransferError } from '../backup/transferError';
import { getCell } from './columns';
import type { CellResult, CsvColumns, CsvField, CsvRow } from './csv.types';
import { unescapeFormula } from './formulas';

const MAX_QUOTED_LENGTH = 40;

/** What people and other programs write in a cell that has no value. `$ -` is an accountant's zero. */
const PLACEHOLDER_PATTERN = /^([$€£¥]?\s*[-–—]+\s*[$€£¥]?|#?n\/?a|null|none|nan)$/i;

/** Reads the cells of one row by field, and names the row and the column of an invalid one. */
export class RowReader {
  constructor(
    private readonly row: CsvRow,
    private readonly columns: CsvColumns,
  ) {}

  /** Returns the text of a cell that holds a number, a date or a code, or an empty string for a placeholder. */
  getValueText(field: CsvField): string {
    const cell = getCell(this.row, this.columns[field]);
    return PLACEHOLDER_PATTERN.test(cell) ? '' : cell.replace(/^'/, '');
  }

  /** Returns the user's own text. Its outer spaces are kept, unless the row pads its other cells too. */
  getFreeText(field: CsvField): string {
    const isPadded =
      this.getRawCell('date') !== this.getValueText('date') ||
      this.getRawCell('caffeine') !== this.getValueText('caffeine');
    const cell = this.getRawCell(field);
    return unescapeFormula(isPadded ? cell.trim() : cell);
  }

  getHeaderUnit(field: CsvField): string {
    return this.columns[field]?.unit ?? '';
  }

  unwrapResult<Value>(field: CsvField, result: CellResult<Value>): Value {
    return result.ok ? result.value : this.rejectCell(field, result.error);
  }

  rejectCell(field: CsvField, issue: CellIssue): never {
    const column = this.columns[field];
    const cell = getCell(this.row, column);
    throw new TransferError({
      kind: 'invalidCell',
      rowNumber: this.row.rowNumber,
      columnName: column?.name ?? field,
      text: cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell,
      issue,
    });
  }

  private getRawCell(field: CsvField): string {
    const column = this.columns[field];
    return column === undefined ? '' : (this.row.cells[column.index] ?? '');
  }
}
