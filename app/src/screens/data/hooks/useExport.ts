import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/useServices';
import { useSystemSettings } from '@/contexts/useSystem';
import { useLogSummary } from '@/hooks/useLogSummary';
import { useShowToast } from '@/hooks/useShowToast';
import { runCatching } from '@/lib/result';
import { exportBackup } from '@/services/backup/backupExport.service';
import { storeExportTime } from '@/services/backup/lastExport.service';
import { estimateExportBytes, type LogSummary } from '@/services/backup/logSummary.service';
import { exportCsv } from '@/services/csv/csvExport.service';
import type { ExportedFile, FileFormat, TaskOptions } from '@/types/transfer.types';

import { useTask } from './useTask';

const EXPORTERS = {
  json: { writeFile: exportBackup, mimeType: 'application/json' },
  csv: { writeFile: exportCsv, mimeType: 'text/csv' },
} as const;

interface ExportState {
  summary: LogSummary | undefined;
  expectedBytes: number;
  includesPhotos: boolean;
  progress: number | null;
  /** Messages about the data that the last export omitted. */
  warnings: string[];
  setIncludesPhotos(includesPhotos: boolean): void;
  startExport(): void;
  cancelExport(): void;
}

export function useExport(format: FileFormat): ExportState {
  const { t } = useTranslation();
  const services = useServices();
  const { timeZone } = useSystemSettings();
  const showToast = useShowToast();
  const summary = useLogSummary();
  const { progress, startTask, cancelTask } = useTask();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [warnings, setWarnings] = useState<string[]>([]);

  const { writeFile, mimeType } = EXPORTERS[format];
  const expectedBytes = summary ? estimateExportBytes(summary, format, includesPhotos) : 0;

  function listWarnings({ missingPhotoCount, missingStickerCount }: ExportedFile): string[] {
    return [
      missingPhotoCount > 0 && t('backup.export.missingPhotos', { count: missingPhotoCount }),
      missingStickerCount > 0 && t('backup.export.missingStickers', { count: missingStickerCount }),
      services.store.listUnreadableValues().length > 0 && t('backup.export.unreadableData'),
    ].filter((warning) => warning !== false);
  }

  function completeExport(): void {
    // Only a backup counts as the last export. A failure to store its time does not fail the export.
    if (format === 'json') runCatching(() => storeExportTime(services.store, Date.now(), timeZone));
    showToast({ message: t('backup.export.done') });
  }

  async function exportFile(options: TaskOptions): Promise<void> {
    setWarnings([]);
    const result = await writeFile(services, { ...options, includesPhotos, expectedBytes });
    if (!result.ok) {
      const isError = result.error.kind !== 'canceled';
      showToast({ message: t(isError ? 'backup.export.storageFull' : 'backup.export.canceled'), isError });
      return;
    }
    options.onProgress?.(1);
    setWarnings(listWarnings(result.value));
    await services
      .shareFile(services.files.exports.getUri(result.value.fileName), mimeType)
      .then(completeExport, () => showToast({ message: t('backup.export.shareFailed'), isError: true }));
  }

  return {
    summary,
    expectedBytes,
    includesPhotos,
    progress,
    warnings,
    setIncludesPhotos,
    startExport: () => startTask(exportFile),
    cancelExport: cancelTask,
  };
}
