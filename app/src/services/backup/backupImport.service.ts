import { mergeSettings, replaceSettings } from '@/lib/backup/importedSettings';
import { mergeItem, PRESET_KIND, RECORD_KIND } from '@/lib/backup/merge';
import { indexById } from '@/lib/grouping';
import { BUILT_IN_PRESETS } from '@/lib/presets/builtInPresets';
import type { Preset } from '@/schemas/preset.schema';
import type { TaskOptions, TransferResult } from '@/types/transfer.types';

import type { Services } from '../services.types';
import { readSettings } from '../settings.service';
import type { StagedBackup } from './backupStaging.service';
import { commitSnapshot, readSnapshot } from './snapshot';
import { runTask } from './task';

export type ImportMode = 'merge' | 'replace';

export interface ImportCounts {
  addedRecordCount: number;
  updatedRecordCount: number;
}

/** Such a preset is not stored, so that it follows the values of later releases. */
function isUnchangedBuiltIn(preset: Preset): boolean {
  const fields = Object.keys(preset) as (keyof Preset)[];
  return BUILT_IN_PRESETS.some((builtIn) => fields.every((field) => preset[field] === builtIn[field]));
}

/** Stores all of `backup` or none of it, and closes its staged generation either way. */
export function applyBackup(
  services: Services,
  backup: StagedBackup,
  mode: ImportMode,
  options: TaskOptions,
): Promise<TransferResult<ImportCounts>> {
  const { store } = services;
  const getImageSize = services.files.documents.getSizeBytes;
  const isMerge = mode === 'merge';

  return runTask(options, async (task) => {
    // Read again, because the data may have changed since the preview.
    task.startPhase(0, 0.3);
    const previous = await readSnapshot(store, task);

    task.startPhase(0.3, 0.4);
    const counts = { addedRecordCount: 0, updatedRecordCount: 0 };
    const records = indexById(isMerge ? previous.records : []);
    await task.visitItems(backup.records, (imported) => {
      const local = records.get(imported.item.id);
      const merged = mergeItem(RECORD_KIND, local, imported, getImageSize);
      records.set(merged.id, merged);
      if (local === undefined) counts.addedRecordCount += 1;
      else if (merged !== local) counts.updatedRecordCount += 1;
    });

    const presets = indexById(previous.presets.filter(({ builtIn }) => isMerge || builtIn));
    for (const imported of backup.presets) {
      const local = isMerge ? presets.get(imported.item.id) : undefined;
      presets.set(imported.item.id, mergeItem(PRESET_KIND, local, imported, getImageSize));
    }

    const resolveSettings = isMerge ? mergeSettings : replaceSettings;
    const next = {
      records: [...records.values()],
      presets: [...presets.values()].filter((preset) => !isUnchangedBuiltIn(preset)),
      changedSettings: resolveSettings(backup.header.settings, {
        current: readSettings(store, services.readSystemSettings()),
        changed: previous.changedSettings,
      }),
    };
    task.startPhase(0.4, 1);
    await commitSnapshot(store, backup.generation, { previous, next }, task);
    return counts;
  }).finally(() => backup.generation.abort());
}
