import { createImageName } from '@/lib/images/imageNames';
import { runCatching } from '@/lib/result';
import { imageFileNameSchema } from '@/schemas/fields.schema';
import type { ImageFormat } from '@/types/media.types';

import type { Persistence } from '../services.types';
import { createChange, defineListEntry, type StoreChange } from '../store/entry';
import type { Store } from '../store/store';

/**
 * Every image file is referenced by exactly one record or preset, or is listed here. A name is listed before
 * its file is created, and moves to or from its owner in the transaction that writes the owner. Only listed
 * files are ever deleted, so a kill at any step neither leaks a file nor breaks a reference.
 */
export const UNREFERENCED_IMAGES_ENTRY = defineListEntry('unreferencedImages', imageFileNameSchema);

/** Returns the changes to write together with an owner whose images go from `previousNames` to `nextNames`. */
export function createImageReferenceChanges(
  store: Store,
  previousNames: readonly string[],
  nextNames: readonly string[],
): StoreChange[] {
  const addedNames = nextNames.filter((name) => !previousNames.includes(name));
  const removedNames = previousNames.filter((name) => !nextNames.includes(name));
  if (addedNames.length === 0 && removedNames.length === 0) return [];

  const unreferencedNames = store.read(UNREFERENCED_IMAGES_ENTRY);
  const unavailableName = addedNames.find((name) => !unreferencedNames.includes(name));
  if (unavailableName !== undefined)
    throw new Error(`Image ${unavailableName} is deleted or already referenced`);

  const remainingNames = unreferencedNames.filter((name) => !addedNames.includes(name));
  return [createChange(UNREFERENCED_IMAGES_ENTRY, [...remainingNames, ...removedNames])];
}

/** Deletes those of `fileNames` that nothing references. Never throws: the next start retries a failure. */
export function discardImages({ store, files }: Persistence, fileNames: readonly string[]): void {
  const candidateNames = new Set(fileNames);
  const unreferencedNames = store.read(UNREFERENCED_IMAGES_ENTRY);
  const discardedNames = unreferencedNames.filter((name) => candidateNames.has(name));
  if (discardedNames.length === 0) return;

  runCatching(() => {
    discardedNames.forEach((name) => files.documents.deleteFile(name));
    const remainingNames = unreferencedNames.filter((name) => !candidateNames.has(name));
    store.write([createChange(UNREFERENCED_IMAGES_ENTRY, remainingNames)]);
  });
}

export function discardUnreferencedImages(
  persistence: Persistence,
  retainedNames: readonly string[] = [],
): void {
  const unreferencedNames = persistence.store.read(UNREFERENCED_IMAGES_ENTRY);
  discardImages(
    persistence,
    unreferencedNames.filter((name) => !retainedNames.includes(name)),
  );
}

/**
 * Creates an unreferenced image in the document directory through `writeFile`, and resolves to its name.
 * The caller saves an owner for it or passes it to `discardImages`.
 */
export async function createImage(
  persistence: Persistence,
  format: ImageFormat,
  writeFile: (fileName: string) => Promise<void>,
): Promise<string> {
  const { store, createId } = persistence;
  const fileName = createImageName(store.getManifest().generation, createId(), format);
  store.write([
    createChange(UNREFERENCED_IMAGES_ENTRY, [...store.read(UNREFERENCED_IMAGES_ENTRY), fileName]),
  ]);
  try {
    await writeFile(fileName);
    return fileName;
  } catch (error) {
    discardImages(persistence, [fileName]);
    throw error;
  }
}

/** Like `createImage`, from a temporary file. The temporary file is gone afterwards, also on failure. */
export async function createImageFromTemporaryFile(
  persistence: Persistence,
  format: ImageFormat,
  temporaryUri: string,
): Promise<string> {
  const { files } = persistence;
  try {
    return await createImage(persistence, format, (fileName) =>
      files.documents.moveFrom(temporaryUri, fileName),
    );
  } finally {
    files.deleteTemporaryFile(temporaryUri);
  }
}
