import { detectImageFormat } from '@/lib/images/imageData';
import { BACKUP_SCHEMA_VERSION, type BackupPreset, type BackupRecord } from '@/schemas/backup.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { FileDirectory } from '@/types/storage.types';
import type { ExportedFile, TaskOptions, TransferResult } from '@/types/transfer.types';

import { readPresets } from '../presets/preset.service';
import { readDayRecords } from '../records/day.service';
import type { Services } from '../services.types';
import { readSettings } from '../settings.service';
import { createExportFileName } from '../sharing/exportFile.service';
import { assertFreeSpace, writeExportFile } from './fileStreams';
import { listStoredDates } from './snapshot';
import { runTask } from './task';

interface BackupExportOptions extends TaskOptions {
  includesPhotos: boolean;
  /** From `estimateExportBytes`. */
  expectedBytes: number;
}

/** Adds the image data to records and presets, and counts the images that could not be read. */
class ImageEmbedder {
  missingPhotoCount = 0;
  missingStickerCount = 0;

  constructor(
    private readonly documents: FileDirectory,
    private readonly includesPhotos: boolean,
  ) {}

  async embedPhotos(record: CoffeeRecord): Promise<BackupRecord> {
    const hasPhoto = record.photoUri !== null;
    if (!hasPhoto || !this.includesPhotos) return { ...record, hasPhoto };
    const photoBase64 = await this.readImage(record.photoUri);
    const decoratedPhotoBase64 = await this.readImage(record.decoratedPhotoUri);
    if (photoBase64 === null || decoratedPhotoBase64 === null) this.missingPhotoCount += 1;
    return { ...record, hasPhoto, photoBase64, decoratedPhotoBase64 };
  }

  async embedStickers(preset: Preset): Promise<BackupPreset> {
    const stickerOriginalBase64 = await this.readImage(preset.stickerOriginalUri);
    const stickerExtractedBase64 = await this.readImage(preset.stickerExtractedUri);
    if (stickerOriginalBase64 === null || stickerExtractedBase64 === null) this.missingStickerCount += 1;
    return { ...preset, stickerOriginalBase64, stickerExtractedBase64 };
  }

  /** Resolves to null for a missing file, and for a damaged one, which would make an import refuse the backup. */
  private async readImage(fileName: string | null): Promise<string | null | undefined> {
    if (fileName === null) return undefined;
    const base64 = await this.documents.readBase64(fileName).catch(() => '');
    return detectImageFormat(base64) === null ? null : base64;
  }
}

/** Writes a backup to `files.exports`, one item per line, with one item's images in memory at a time. */
export function exportBackup(
  services: Services,
  options: BackupExportOptions,
): Promise<TransferResult<ExportedFile>> {
  const { store, files } = services;
  const { includesPhotos, expectedBytes } = options;
  const nowMs = Date.now();
  const fileName = createExportFileName('backup', 'json', nowMs);
  const embedder = new ImageEmbedder(files.documents, includesPhotos);

  return runTask(options, async (task) => {
    assertFreeSpace(files, expectedBytes);
    await writeExportFile(files, fileName, async (writeText) => {
      let writtenLength = 0;
      let separator = '\n';
      const writeItem = (item: BackupPreset | BackupRecord): Promise<void> => {
        const text = separator + JSON.stringify(item);
        writeText(text);
        separator = ',\n';
        writtenLength += text.length;
        return task.reportProgress(Math.min(writtenLength / expectedBytes, 1));
      };

      const headerText = JSON.stringify({
        schemaVersion: BACKUP_SCHEMA_VERSION,
        exportedAt: new Date(nowMs).toISOString(),
        includesPhotos,
        settings: readSettings(store, services.readSystemSettings()),
      });
      writeText(`${headerText.slice(0, -1)},\n"presets":[`);
      for (const preset of readPresets(store)) await writeItem(await embedder.embedStickers(preset));

      writeText('\n],\n"records":[');
      separator = '\n';
      for (const date of listStoredDates(store)) {
        for (const record of readDayRecords(store, date)) await writeItem(await embedder.embedPhotos(record));
      }
      writeText('\n]}\n');
    });
    const { missingPhotoCount, missingStickerCount } = embedder;
    return { fileName, missingPhotoCount, missingStickerCount };
  });
}
