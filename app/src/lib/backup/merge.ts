import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { listPresetImages, listRecordImages } from '../images/imageNames';
import type { ImportedItem } from './importedItems';

export interface VersionedItem {
  id: string;
  updatedAt: string;
}

/** What differs between records and presets in a merge. */
export interface ItemKind<Item> {
  /** The fields that belong with the item's image and are only ever taken together. */
  imageFields: readonly (keyof Item)[];
  listImages(item: Item): string[];
}

/** Returns null for an image whose file is missing. */
export type GetImageSize = (fileName: string) => number | null;

export const RECORD_KIND: ItemKind<CoffeeRecord> = {
  imageFields: ['photoUri', 'decoratedPhotoUri', 'stickerPlacements'],
  listImages: listRecordImages,
};

export const PRESET_KIND: ItemKind<Preset> = {
  imageFields: ['stickerState', 'stickerOriginalUri', 'stickerExtractedUri', 'stickerRevision'],
  listImages: listPresetImages,
};

/** Positive when `first` was updated later than `second`. */
export function compareUpdateTimes(first: VersionedItem, second: VersionedItem): number {
  return first.updatedAt === second.updatedAt
    ? 0
    : Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
}

/** Skips the image fields, whose file names differ between devices. A changed image changes `updatedAt`. */
export function hasSameContent<Item extends VersionedItem>(
  kind: ItemKind<Item>,
  first: Item,
  second: Item,
): boolean {
  const isSameField = (field: keyof Item): boolean =>
    first[field] === second[field] ||
    field === 'updatedAt' ||
    kind.imageFields.includes(field) ||
    JSON.stringify(first[field]) === JSON.stringify(second[field]);
  const fields = Object.keys({ ...first, ...second }) as (keyof Item)[];
  return compareUpdateTimes(first, second) === 0 && fields.every(isSameField);
}

function copyImageFields<Item>(kind: ItemKind<Item>, source: Item, target: Item): Item {
  return { ...target, ...Object.fromEntries(kind.imageFields.map((field) => [field, source[field]])) };
}

/** True when `imported` has every image file of `local`, judged by size, and at least one more. */
function hasMoreImages<Item>(
  kind: ItemKind<Item>,
  imported: Item,
  local: Item,
  getImageSize: GetImageSize,
): boolean {
  const importedSizes = kind.listImages(imported).map(getImageSize);
  if (importedSizes.length === 0) return false;
  const localSizes = kind
    .listImages(local)
    .map(getImageSize)
    .filter((size) => size !== null);
  return importedSizes.length > localSizes.length && localSizes.every((size) => importedSizes.includes(size));
}

/** Returns `local` itself when the merge leaves it unchanged. */
export function mergeItem<Item extends VersionedItem>(
  kind: ItemKind<Item>,
  local: Item | undefined,
  { item: imported, isImageOmitted }: ImportedItem<Item>,
  getImageSize: GetImageSize,
): Item {
  if (local === undefined) return imported;
  const order = compareUpdateTimes(imported, local);
  if (order > 0) {
    const keepsLocalImage = isImageOmitted && kind.listImages(local).length > 0;
    return keepsLocalImage ? copyImageFields(kind, local, imported) : imported;
  }
  const fillsImages = order === 0 && hasMoreImages(kind, imported, local, getImageSize);
  return fillsImages ? copyImageFields(kind, imported, local) : local;
}
