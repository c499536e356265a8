import type { BackupContents } from '@/lib/backup/importedItems';
import {
  compareUpdateTimes,
  type GetImageSize,
  hasSameContent,
  type ItemKind,
  PRESET_KIND,
  RECORD_KIND,
  type VersionedItem,
} from '@/lib/backup/merge';
import { indexById } from '@/lib/grouping';
import type { CoffeeRecord } from '@/schemas/record.schema';

import type { Snapshot } from './snapshot';
import type { Task } from './task';

export interface BackupPreview {
  /** The records of the file that have a photo. */
  photoCount: number;
  /** The records of the file whose id is not on this device. */
  newRecordCount: number;
  /** The records and presets that are on both sides with different content. */
  conflictCount: number;
  /** What Replace would remove from this device. */
  losses: {
    recordCount: number;
    photoCount: number;
    customPresetCount: number;
    /** The conflicts in which the local copy is the later one. */
    editCount: number;
  };
}

function isPhotoLost(
  local: CoffeeRecord,
  imported: CoffeeRecord | undefined,
  getImageSize: GetImageSize,
): boolean {
  const localSize = local.photoUri === null ? null : getImageSize(local.photoUri);
  if (localSize === null) return false;
  return !imported?.photoUri || getImageSize(imported.photoUri) !== localSize;
}

export async function previewBackup(
  contents: BackupContents,
  local: Pick<Snapshot, 'records' | 'presets'>,
  getImageSize: GetImageSize,
  task: Task,
): Promise<BackupPreview> {
  const importedRecords = indexById(contents.records.map(({ item }) => item));
  const importedPresets = indexById(contents.presets.map(({ item }) => item));
  const losses = { recordCount: 0, photoCount: 0, customPresetCount: 0, editCount: 0 };
  let conflictCount = 0;

  function countConflict<Item extends VersionedItem>(
    kind: ItemKind<Item>,
    localItem: Item,
    imported: Item,
  ): void {
    if (hasSameContent(kind, localItem, imported)) return;
    conflictCount += 1;
    if (compareUpdateTimes(localItem, imported) > 0) losses.editCount += 1;
  }

  await task.visitItems(local.records, (record) => {
    const imported = importedRecords.get(record.id);
    if (imported === undefined) losses.recordCount += 1;
    else countConflict(RECORD_KIND, record, imported);
    if (isPhotoLost(record, imported, getImageSize)) losses.photoCount += 1;
  });
  for (const preset of local.presets) {
    const imported = importedPresets.get(preset.id);
    if (imported !== undefined) countConflict(PRESET_KIND, preset, imported);
    else if (!preset.builtIn) losses.customPresetCount += 1;
  }

  const sharedRecordCount = local.records.length - losses.recordCount;
  return {
    photoCount: contents.records.filter(({ item }) => item.photoUri !== null).length,
    newRecordCount: importedRecords.size - sharedRecordCount,
    conflictCount,
    losses,
  };
}
