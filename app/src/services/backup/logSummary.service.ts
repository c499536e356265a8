import { listPresetImages, listRecordImages } from '@/lib/images/imageNames';
import type { FileFormat, TaskOptions } from '@/types/transfer.types';

import { readPresets } from '../presets/preset.service';
import { getDayEntry, readDayRecords } from '../records/day.service';
import type { Persistence } from '../services.types';
import { listStoredDates } from './snapshot';
import { Task } from './task';

const BASE64_EXPANSION = 4 / 3;

/** What a stored record has and a CSV row lacks: the field names, the ids and two timestamps. */
const JSON_OVERHEAD_BYTES_PER_RECORD = 310;

export interface LogSummary {
  recordCount: number;
  /** The records that have a photo. */
  photoCount: number;
  customPresetCount: number;
  recordBytes: number;
  photoBytes: number;
  /** The presets with their stickers, as they are written to a backup. */
  presetBytes: number;
}

/** Reads the whole history. Rejects when `options.signal` aborts. */
export async function summarizeLog({ store, files }: Persistence, options: TaskOptions): Promise<LogSummary> {
  const sumImageBytes = (fileNames: string[]): number =>
    fileNames.reduce((sum, fileName) => sum + (files.documents.getSizeBytes(fileName) ?? 0), 0);

  const presets = readPresets(store);
  const summary = {
    recordCount: 0,
    photoCount: 0,
    customPresetCount: presets.filter(({ builtIn }) => !builtIn).length,
    recordBytes: 0,
    photoBytes: 0,
    presetBytes:
      JSON.stringify(presets).length + sumImageBytes(presets.flatMap(listPresetImages)) * BASE64_EXPANSION,
  };
  await new Task(options).visitItems(listStoredDates(store), (date) => {
    const records = readDayRecords(store, date);
    const recordsWithPhoto = records.filter(({ photoUri }) => photoUri !== null);
    summary.recordCount += records.length;
    summary.photoCount += recordsWithPhoto.length;
    summary.recordBytes += store.readText(getDayEntry(date).key)?.length ?? 0;
    summary.photoBytes += sumImageBytes(recordsWithPhoto.flatMap(listRecordImages));
  });
  return summary;
}

export function estimateExportBytes(
  summary: LogSummary,
  format: FileFormat,
  includesPhotos: boolean,
): number {
  const { recordCount, recordBytes, photoBytes, presetBytes } = summary;
  if (format === 'csv') return Math.max(recordBytes - recordCount * JSON_OVERHEAD_BYTES_PER_RECORD, 0);
  return recordBytes + presetBytes + (includesPhotos ? photoBytes * BASE64_EXPANSION : 0);
}
