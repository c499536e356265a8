import { parse, type ParseResult } from 'papaparse';

import { normalizeNumerals } from '../amounts/decimal';
import { MAX_RECORD_COUNT } from '../backup/limits';
import { TransferError } from '../backup/transferError';
import { getCell, matchColumns } from './columns';
import type { CsvColumns, CsvContext, CsvRow, CsvTable } from './csv.types';
import { splitDateTime } from './timeCell';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const CHUNK_LENGTH = 128 * 1024;
/** The length of a time such as `08.05`, which `splitDateTime` returns as `dateText`. */
const MAX_DOTTED_TIME_LENGTH = 5;
const SUMMARY_LABEL_PATTERN = /^((grand |sub)?totals?|sum|average):?$/i;

type ProgressReporter = (fraction: number) => Promise<void>;

interface HeaderRow extends CsvRow {
  delimiter: string;
  columns: CsvColumns;
}

/** Takes the row and the delimiter that give the most known names. A title row misleads the parser's own guess. */
function findHeaderRow(text: string, context: CsvContext): HeaderRow {
  let best: HeaderRow = { delimiter: ',', columns: {}, rowNumber: 0, cells: [] };
  for (const delimiter of DELIMITERS) {
    const { data } = parse(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [index, cells] of data.entries()) {
      if (cells.length <= Object.keys(best.columns).length) continue;
      const columns = matchColumns(cells, context);
      if (Object.keys(columns).length > Object.keys(best.columns).length)
        best = { delimiter, columns, rowNumber: index + 1, cells };
    }
  }
  return best;
}

/** Resolves to the rows that are not empty. */
function parseRows(text: string, header: HeaderRow, reportProgress: ProgressReporter): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let dataRowCount = 0;

  function addRow(cells: string[], hasError: boolean): void {
    rowNumber += 1;
    if (hasError) throw new TransferError({ kind: 'invalidQuotes', rowNumber });
    if (cells.every((cell) => cell.trim() === '')) return;
    if (rowNumber > header.rowNumber) dataRowCount += 1;
    if (dataRowCount > MAX_RECORD_COUNT) throw new TransferError({ kind: 'tooManyRecords' });
    rows.push({ rowNumber, cells });
  }

  async function addChunk({ data, errors, meta }: ParseResult): Promise<void> {
    data.forEach((cells, index) => addRow(cells, errors[0]?.row === index));
    await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    parse(text, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result, parser) => {
        parser.pause();
        addChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** False for a title, a row of totals, a remark beside the table, and the header, which joined files repeat. */
function isRecordRow(row: CsvRow, header: HeaderRow): boolean {
  if (row.rowNumber <= header.rowNumber) return false;
  if (SUMMARY_LABEL_PATTERN.test(getCell(row, header.columns.date))) return false;
  return Object.values(header.columns).some(
    (column) => column !== header.columns.notes && !['', column.name].includes(getCell(row, column)),
  );
}

/** Corrects the columns whose cells hold something other than their name suggests. */
function refineColumns(columns: CsvColumns, rows: readonly CsvRow[]): CsvColumns {
  const refined = { ...columns };
  const [firstRow] = rows;
  const firstTime = splitDateTime(firstRow === undefined ? '' : getCell(firstRow, columns.time));
  if (columns.date === undefined && firstTime.dateText.length > MAX_DOTTED_TIME_LENGTH) {
    refined.date = columns.time;
    delete refined.time;
  }
  // Sizes such as "Tall" and "Grande" name no volume.
  if (!rows.some((row) => /\d/.test(normalizeNumerals(getCell(row, columns.size))))) delete refined.size;
  return refined;
}

function assertRequiredColumns({ date, caffeine }: CsvColumns): void {
  if (date === undefined) throw new TransferError({ kind: caffeine ? 'missingDate' : 'missingHeader' });
  if (caffeine === undefined) throw new TransferError({ kind: 'missingCaffeine' });
}

/** Splits the text of a CSV file into rows and finds its columns, or throws a `TransferError`. */
export async function parseTable(
  fileText: string,
  context: CsvContext,
  reportProgress: ProgressReporter,
): Promise<CsvTable> {
  // A file that was edited on several systems mixes line endings, and the parser takes only one.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeaderRow(text, context);
  // A time column can hold timestamps, which `refineColumns` detects once the rows are parsed.
  assertRequiredColumns({ ...header.columns, date: header.columns.date ?? header.columns.time });

  const allRows = await parseRows(text, header, reportProgress);
  const rows = allRows.filter((row) => isRecordRow(row, header));
  const columns = refineColumns(header.columns, rows);
  assertRequiredColumns(columns);

  // A delimiter inside an unquoted cell would move every later cell to the wrong column.
  const columnCount = header.cells.length;
  const longRow = rows.find(
    ({ cells }) => cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '',
  );
  if (longRow !== undefined) throw new TransferError({ kind: 'tooManyCells', rowNumber: longRow.rowNumber });

  const usedIndexes = Object.values(columns).map(({ index }) => index);
  const ignoredColumns = header.cells
    .map((cell, index) => ({ index, name: cell.trim() }))
    .filter(
      (column) => !usedIndexes.includes(column.index) && rows.some((row) => getCell(row, column) !== ''),
    );
  return {
    delimiter: header.delimiter,
    columns,
    rows,
    ignoredRowCount: allRows.length - rows.length - 1,
    ignoredColumns,
  };
}
