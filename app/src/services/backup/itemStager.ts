import type { ListItem } from '@/lib/backup/backupParser';
import { type ImportedItem, toImportedPreset, toImportedRecord } from '@/lib/backup/importedItems';
import {
  compareUpdateTimes,
  hasSameContent,
  type ItemKind,
  PRESET_KIND,
  RECORD_KIND,
  type VersionedItem,
} from '@/lib/backup/merge';
import { formatPath, parseField, TransferError } from '@/lib/backup/transferError';
import { detectImageFormat, isValidBase64 } from '@/lib/images/imageData';
import { type BackupHeader, backupPresetSchema, backupRecordSchema } from '@/schemas/backup.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

import type { StagedGeneration } from '../store/generation.service';

type Path = readonly PropertyKey[];

/** Of two items with one id, the later update stays. Two different items of the same instant are refused. */
function addItem<Item extends VersionedItem>(
  kind: ItemKind<Item>,
  itemsById: Map<string, ImportedItem<Item>>,
  imported: ImportedItem<Item>,
  path: Path,
): void {
  const { item } = imported;
  const previous = itemsById.get(item.id)?.item;
  if (previous === undefined || compareUpdateTimes(item, previous) > 0) {
    itemsById.set(item.id, imported);
  } else if (compareUpdateTimes(item, previous) === 0 && !hasSameContent(kind, item, previous)) {
    throw new TransferError({ kind: 'duplicate', path: formatPath([...path, 'id']) });
  }
}

/** Validates the items of a backup file, writes their images to `generation` and keeps the rest by id. */
export class ItemStager {
  readonly records = new Map<string, ImportedItem<CoffeeRecord>>();
  readonly presets = new Map<string, ImportedItem<Preset>>();
  private itemCount = 0;

  constructor(private readonly generation: StagedGeneration) {}

  stageItem({ listName, index, value }: ListItem): Promise<void> {
    this.itemCount += 1;
    const path = [listName, index];
    return listName === 'records' ? this.stageRecord(value, path) : this.stagePreset(value, path);
  }

  countDuplicates(): number {
    return this.itemCount - this.records.size - this.presets.size;
  }

  /** Fills in the defaults that depend on the header, which a file may have after its lists. */
  applyHeader({ includesPhotos, settings }: BackupHeader): void {
    for (const record of this.records.values()) record.isImageOmitted ??= includesPhotos !== true;
    for (const { item: preset } of this.presets.values()) {
      if (preset.priceMinor !== null) preset.currency ??= settings.currency;
    }
  }

  private async stageRecord(value: unknown, path: Path): Promise<void> {
    const source = parseField(backupRecordSchema, value, path);
    const imported = toImportedRecord(source, {
      originalName: await this.stageImage(source.photoBase64, [...path, 'photoBase64']),
      derivedName: await this.stageImage(source.decoratedPhotoBase64, [...path, 'decoratedPhotoBase64']),
    });
    addItem(RECORD_KIND, this.records, imported, path);
  }

  private async stagePreset(value: unknown, path: Path): Promise<void> {
    const source = parseField(backupPresetSchema, value, path);
    const imported = toImportedPreset(source, {
      originalName: await this.stageImage(source.stickerOriginalBase64, [...path, 'stickerOriginalBase64']),
      derivedName: await this.stageImage(source.stickerExtractedBase64, [...path, 'stickerExtractedBase64']),
    });
    addItem(PRESET_KIND, this.presets, imported, path);
  }

  private async stageImage(base64: string | null | undefined, path: Path): Promise<string | null> {
    if (!base64) return null;
    const format = detectImageFormat(base64);
    if (format === null || !isValidBase64(base64))
      throw new TransferError({ kind: 'invalidImage', path: formatPath(path) });
    return this.generation.writeImage(base64, format);
  }
}
