import { BackupParser } from '@/lib/backup/backupParser';
import type { BackupContents } from '@/lib/backup/importedItems';
import { MAX_RECORD_COUNT } from '@/lib/backup/limits';
import { RecordCounter } from '@/lib/backup/recordCounter';
import { parseField, TransferError } from '@/lib/backup/transferError';
import { BACKUP_SCHEMA_VERSION, backupHeaderSchema } from '@/schemas/backup.schema';
import type { FileSystem } from '@/types/storage.types';
import type { TaskOptions, TransferFailure, TransferResult } from '@/types/transfer.types';

import { readPresets } from '../presets/preset.service';
import type { Persistence } from '../services.types';
import { StagedGeneration } from '../store/generation.service';
import { type BackupPreview, previewBackup } from './backupPreview';
import { assertFreeSpace, readChunks, readFileSize } from './fileStreams';
import { ItemStager } from './itemStager';
import { readSnapshot } from './snapshot';
import { runTask, type Task } from './task';

/** No valid record is shorter. */
const MIN_RECORD_BYTES = 230;

/** A valid backup whose images are staged. The caller passes it to `applyBackup` or aborts `generation`. */
export interface StagedBackup extends BackupContents {
  generation: StagedGeneration;
  preview: BackupPreview;
}

async function assertRecordCount(files: FileSystem, uri: string, task: Task): Promise<void> {
  const counter = new RecordCounter();
  await readChunks(files, uri, task, (chunk) => {
    counter.writeChunk(chunk);
    if (counter.recordCount > MAX_RECORD_COUNT) throw new TransferError({ kind: 'tooManyRecords' });
  });
}

function assertVersion(schemaVersion: unknown): void {
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION)
    throw new TransferError({ kind: 'newerVersion' });
  parseField(backupHeaderSchema.shape.schemaVersion, schemaVersion, ['schemaVersion']);
}

async function readContents(
  files: FileSystem,
  uri: string,
  stager: ItemStager,
  task: Task,
): Promise<BackupContents> {
  const parser = new BackupParser();
  let itemFailure: TransferFailure | null = null;

  function throwFirstFailure(): void {
    const failure = itemFailure ?? parser.failure;
    if (failure !== null) throw new TransferError(failure);
  }

  await readChunks(files, uri, task, async (chunk) => {
    const items = parser.writeChunk(chunk);
    const hasVersion = 'schemaVersion' in parser.header;
    if (hasVersion) assertVersion(parser.header.schemaVersion);
    try {
      if (itemFailure === null) for (const item of items) await stager.stageItem(item);
    } catch (error) {
      if (!(error instanceof TransferError)) throw error;
      itemFailure = error.failure;
    }
    // An invalid item may be valid in a newer version, so it is reported only once the version is known.
    if (hasVersion || parser.failure !== null) throwFirstFailure();
  });
  parser.endInput();
  if (parser.failure === null && !('schemaVersion' in parser.header))
    throw new TransferError({ kind: 'notBackup' });
  throwFirstFailure();

  const header = parseField(backupHeaderSchema, parser.header, []);
  stager.applyHeader(header);
  return {
    header,
    records: [...stager.records.values()],
    presets: [...stager.presets.values()],
    duplicateCount: stager.countDuplicates(),
  };
}

/** Parses the picked file at `uri` once, stages its images and deletes the file. No stored data changes. */
export function stageBackup(
  persistence: Persistence,
  uri: string,
  options: TaskOptions,
): Promise<TransferResult<StagedBackup>> {
  const { store, files } = persistence;
  return runTask(options, async (task) => {
    const sizeBytes = await readFileSize(files, uri);
    assertFreeSpace(files, sizeBytes);
    task.startPhase(0, 0.05);
    if (sizeBytes > MAX_RECORD_COUNT * MIN_RECORD_BYTES) await assertRecordCount(files, uri, task);

    const generation = new StagedGeneration(persistence);
    try {
      task.startPhase(0.05, 0.9);
      const contents = await readContents(files, uri, new ItemStager(generation), task);
      task.startPhase(0.9, 0.95);
      const { records } = await readSnapshot(store, task);
      const local = { records, presets: readPresets(store) };
      task.startPhase(0.95, 1);
      const preview = await previewBackup(contents, local, files.documents.getSizeBytes, task);
      return { ...contents, generation, preview };
    } catch (error) {
      generation.abort();
      throw error;
    }
  }).finally(() => files.deleteTemporaryFile(uri));
}
