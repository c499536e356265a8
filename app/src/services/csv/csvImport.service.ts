import { MAX_CSV_BYTES } from '@/lib/backup/limits';
import { TransferError } from '@/lib/backup/transferError';
import type { CsvContext, CsvTable } from '@/lib/csv/csv.types';
import type { DateOrder } from '@/lib/csv/dateCell';
import { type DateOrderQuestion, RecordConverter } from '@/lib/csv/recordConverter';
import { parseTable } from '@/lib/csv/table';
import { runCatching } from '@/lib/result';
import { normalizeSearchText } from '@/lib/searchText';
import { getConsumedTime } from '@/lib/time/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { FileSystem } from '@/types/storage.types';
import type { LocalDate } from '@/types/time.types';
import type { TaskOptions, TransferResult } from '@/types/transfer.types';

import { assertFreeSpace, readChunks, readFileSize } from '../backup/fileStreams';
import { commitSnapshot, readSnapshot } from '../backup/snapshot';
import { runTask, type Task } from '../backup/task';
import { readDayRecords } from '../records/day.service';
import type { Persistence } from '../services.types';
import { StagedGeneration } from '../store/generation.service';
import type { Store } from '../store/store';

const SAMPLE_ROW_COUNT = 3;
const STORED_BYTES_PER_RECORD = 400;

export interface CsvPreview extends Pick<CsvTable, 'ignoredRowCount' | 'ignoredColumns'> {
  /** The first rows of the file as they were read, including any that are skipped. */
  sampleRecords: CoffeeRecord[];
  newRecords: CoffeeRecord[];
  /** The rows that match a stored record. */
  skippedRowCount: number;
}

interface CsvPreviewOptions extends TaskOptions {
  context: CsvContext;
  /** Called only when the order of the file's dates is ambiguous. */
  askDateOrder(question: DateOrderQuestion): Promise<DateOrder>;
}

async function readText(files: FileSystem, uri: string, task: Task): Promise<string> {
  if ((await readFileSize(files, uri)) > MAX_CSV_BYTES) throw new TransferError({ kind: 'fileTooLarge' });
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  const decodeChunk = (chunk?: Uint8Array): void => {
    const part = runCatching(() => decoder.decode(chunk, { stream: chunk !== undefined }));
    if (!part.ok) throw new TransferError({ kind: 'notText' });
    parts.push(part.value);
  };
  await readChunks(files, uri, task, decodeChunk);
  decodeChunk();
  return parts.join('');
}

/** Returns a function that is true for a row that matches a stored record. Each record matches one row only. */
function createStoredRecordMatcher(store: Store, timeZone: string): (row: CoffeeRecord) => boolean {
  const loadedDates = new Set<LocalDate>();
  const unmatchedCounts = new Map<string, number>();
  const getMatchKey = ({ localDate, consumedAt, caffeineMg, drinkName }: CoffeeRecord): string =>
    `${localDate} ${getConsumedTime(consumedAt, timeZone)} ${caffeineMg} ${normalizeSearchText(drinkName)}`;

  return (row) => {
    if (!loadedDates.has(row.localDate)) {
      loadedDates.add(row.localDate);
      for (const key of readDayRecords(store, row.localDate).map(getMatchKey))
        unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
    }
    const key = getMatchKey(row);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount > 0;
  };
}

/** Reads the picked file at `uri` into records and deletes the file. No stored data changes. */
export function previewCsv(
  { store, files, createId }: Persistence,
  uri: string,
  options: CsvPreviewOptions,
): Promise<TransferResult<CsvPreview>> {
  const { context } = options;
  return runTask(options, async (task) => {
    task.startPhase(0, 0.05);
    const text = await readText(files, uri, task).finally(() => files.deleteTemporaryFile(uri));
    task.startPhase(0.05, 0.1);
    const table = await parseTable(text, context, (fraction) => task.reportProgress(fraction));

    task.startPhase(0.1, 0.25);
    const converter = new RecordConverter(table, context);
    await task.visitItems(table.rows, (row) => converter.inspectRow(row));
    const resolution = converter.resolveDateOrder();
    const dateOrder = typeof resolution === 'string' ? resolution : await options.askDateOrder(resolution);

    task.startPhase(0.25, 1);
    const nowMs = Date.now();
    const matchStoredRecord = createStoredRecordMatcher(store, context.timeZone);
    const sampleRecords: CoffeeRecord[] = [];
    const newRecords: CoffeeRecord[] = [];
    await task.visitItems(table.rows, (row) => {
      const record = converter.convertRow(row, dateOrder, createId(), nowMs);
      if (sampleRecords.length < SAMPLE_ROW_COUNT) sampleRecords.push(record);
      if (!matchStoredRecord(record)) newRecords.push(record);
    });

    const { rows, ignoredRowCount, ignoredColumns } = table;
    return {
      sampleRecords,
      newRecords,
      skippedRowCount: rows.length - newRecords.length,
      ignoredRowCount,
      ignoredColumns,
    };
  });
}

/** Stores all of `records` or none of them. */
export function addRecords(
  persistence: Persistence,
  records: readonly CoffeeRecord[],
  options: TaskOptions,
): Promise<TransferResult<void>> {
  const { store, files } = persistence;
  return runTask(options, async (task) => {
    task.startPhase(0, 0.4);
    const previous = await readSnapshot(store, task);
    const next = { ...previous, records: previous.records.concat(records) };
    assertFreeSpace(files, next.records.length * STORED_BYTES_PER_RECORD);

    task.startPhase(0.4, 1);
    const generation = new StagedGeneration(persistence);
    await commitSnapshot(store, generation, { previous, next }, task).finally(() => generation.abort());
  });
}
