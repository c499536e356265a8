import type { BackupHeader, BackupPreset, BackupRecord } from '@/schemas/backup.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { isBuiltInPresetId } from '../presets/builtInPresets';

/** A record or preset of a backup file, whose image fields name staged files. */
export interface ImportedItem<Item> {
  item: Item;
  /**
   * True when the item had an image that the file lacks, false when the file has it or it was removed, and
   * undefined when the item does not specify it.
   */
  isImageOmitted: boolean | undefined;
}

export interface BackupContents {
  header: BackupHeader;
  records: readonly ImportedItem<CoffeeRecord>[];
  presets: readonly ImportedItem<Preset>[];
  /** The items that were dropped for another item of the file with the same id. */
  duplicateCount: number;
}

/** The file names of an item's image and of the one derived from it: the decorated photo or the cut-out. */
interface StagedImages {
  originalName: string | null;
  derivedName: string | null;
}

/** A derived image without its original becomes the original, which the app requires. */
function ensureOriginal({ originalName, derivedName }: StagedImages): StagedImages {
  return originalName === null
    ? { originalName: derivedName, derivedName: null }
    : { originalName, derivedName };
}

export function toImportedRecord(source: BackupRecord, images: StagedImages): ImportedItem<CoffeeRecord> {
  const { hasPhoto, photoBase64, decoratedPhotoBase64, ...fields } = source;
  const { originalName, derivedName } = ensureOriginal(images);
  const item = {
    ...fields,
    presetId: fields.presetId ?? null,
    photoUri: originalName,
    decoratedPhotoUri: derivedName,
  };
  if (images.originalName !== null) return { item, isImageOmitted: false };

  delete item.stickerPlacements;
  return { item, isImageOmitted: hasPhoto ?? (fields.photoUri ? true : undefined) };
}

function resolveStickerState(source: BackupPreset, images: StagedImages): Preset['stickerState'] {
  const { id, stickerState } = source;
  if (stickerState === 'none') return stickerState;
  if (stickerState === 'builtin' || images.originalName === null)
    return isBuiltInPresetId(id) ? 'builtin' : 'none';
  return images.derivedName === null ? 'original' : stickerState;
}

export function toImportedPreset(source: BackupPreset, images: StagedImages): ImportedItem<Preset> {
  const { stickerOriginalBase64, stickerExtractedBase64, ...fields } = source;
  const storedImages = ensureOriginal(images);
  const item = {
    ...fields,
    builtIn: isBuiltInPresetId(fields.id),
    priceMinor: fields.priceMinor ?? null,
    stickerState: resolveStickerState(source, storedImages),
    stickerOriginalUri: storedImages.originalName,
    stickerExtractedUri: storedImages.derivedName,
  };
  // Without a revision, placements would refer to `updatedAt`, which any later edit changes.
  if (storedImages.originalName !== null) item.stickerRevision ??= item.updatedAt;
  else delete item.stickerRevision;

  const hadSticker = fields.stickerState === 'original' || fields.stickerState === 'extracted';
  return { item, isImageOmitted: hadSticker && images.originalName === null };
}
