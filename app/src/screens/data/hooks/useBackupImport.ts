import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/useConfirm';
import { useServices } from '@/contexts/useServices';
import { useCountLabels } from '@/hooks/useCountLabels';
import { useFinalConfirm } from '@/hooks/useFinalConfirm';
import { applyBackup, type ImportCounts, type ImportMode } from '@/services/backup/backupImport.service';
import type { BackupPreview } from '@/services/backup/backupPreview';
import { stageBackup, type StagedBackup } from '@/services/backup/backupStaging.service';

import { type ImportFlow, useImportFlow } from './useImportFlow';

interface BackupImportState {
  flow: ImportFlow<StagedBackup>;
  mode: ImportMode;
  setMode(mode: ImportMode): void;
  importBackup(backup: StagedBackup): Promise<void>;
}

export function useBackupImport(uri: string): BackupImportState {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirm();
  const requestFinalConfirmation = useFinalConfirm();
  const getCountLabels = useCountLabels();
  const [mode, setMode] = useState<ImportMode>('merge');
  const flow = useImportFlow<StagedBackup>({
    readFile: (options) => stageBackup(services, uri, options),
    releasePreview: (backup) => backup.generation.abort(),
  });

  function confirmMerge({ newRecordCount }: BackupPreview): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.import.mergeTitle'),
      description: t('backup.import.mergeDescription', { count: newRecordCount }),
      confirmLabel: t('backup.import.merge'),
    });
  }

  async function confirmReplace({ losses }: BackupPreview): Promise<boolean> {
    const hasLosses = losses.recordCount + losses.photoCount + losses.customPresetCount > 0;
    const warnings = [
      hasLosses && t('backup.import.replaceLosses', getCountLabels(losses)),
      losses.editCount > 0 && t('backup.import.replaceEdits', { count: losses.editCount }),
    ].filter(Boolean);
    const isConfirmedOnce = await requestConfirmation({
      title: t('backup.import.replaceTitle'),
      description: [t('backup.import.replaceDescription'), ...warnings].join('\n\n'),
      confirmLabel: t('backup.import.replace'),
      isDestructive: true,
    });
    if (!isConfirmedOnce) return false;
    return requestFinalConfirmation({
      title: t('backup.import.replaceFinalTitle'),
      description: t('backup.import.replaceFinalDescription'),
      confirmLabel: t('backup.import.replaceFinalAction'),
    });
  }

  function describeCounts({ addedRecordCount, updatedRecordCount }: ImportCounts): string {
    if (updatedRecordCount > 0) {
      return t('backup.import.merged', {
        added: t('backup.recordCount', { count: addedRecordCount }),
        updated: t('backup.recordCount', { count: updatedRecordCount }),
      });
    }
    if (addedRecordCount === 0 && mode === 'merge') return t('backup.import.nothingNew');
    return t('backup.import.done', { count: addedRecordCount });
  }

  async function importBackup(backup: StagedBackup): Promise<void> {
    const confirmImport = mode === 'merge' ? confirmMerge : confirmReplace;
    if (!(await confirmImport(backup.preview))) return;
    await flow.finishImport((options) => applyBackup(services, backup, mode, options), describeCounts);
  }

  return { flow, mode, setMode, importBackup };
}
