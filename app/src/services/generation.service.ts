import { createImageName, getImageNamePrefix } from '@/lib/imageNames';
import { runCatching } from '@/lib/result';
import type { ImageFormat } from '@/types/media.types';

import { buildYearIndex, YEAR_INDEX_ENTRY } from './day.service';
import { discardUnreferencedImages, UNREFERENCED_IMAGES_ENTRY } from './image.service';
import type { Persistence } from './services.types';
import { createChange, type StoreChange } from './store/entry';
import { COMPLETION_KEY, getKeyPrefix, parseGeneration } from './store/manifest';

/** Removes the keys of every generation but the current one, and the images of an uncommitted one. */
export function sweepGenerations({ store, storage, files }: Persistence): void {
  const { generation } = store.getManifest();
  for (const key of storage.getAllKeys()) {
    const keyGeneration = parseGeneration(key);
    if (keyGeneration !== null && keyGeneration !== generation) storage.remove(key);
  }
  for (const fileName of files.documents.listFileNames()) {
    if (fileName.startsWith(getImageNamePrefix(generation + 1))) files.documents.deleteFile(fileName);
  }
  storage.compact();
  store.updateManifest({ isSweepPending: false });
}

/**
 * A complete replacement for the store's data, written beside it and invisible until `commit`. The caller
 * calls `abort` when any method throws. After a kill, the next start does the same.
 */
export class StagedGeneration {
  private readonly generation: number;
  private readonly stagedKeys: string[] = [];

  constructor(private readonly persistence: Persistence) {
    sweepGenerations(persistence);
    persistence.store.updateManifest({ isSweepPending: true });
    this.generation = persistence.store.getManifest().generation + 1;
  }

  write({ entry, value }: StoreChange): void {
    if (value !== null) this.writeText(entry.key, JSON.stringify(value));
  }

  /** Carries the current value of `key` over, byte for byte. */
  copyKey(key: string): void {
    const text = this.persistence.store.readText(key);
    if (text !== undefined) this.writeText(key, text);
  }

  /** Resolves to the new file's name. */
  async writeImage(bytes: Uint8Array, format: ImageFormat): Promise<string> {
    const fileName = createImageName(this.generation, this.persistence.createId(), format);
    await this.persistence.files.documents.writeBytes(fileName, bytes);
    return fileName;
  }

  /** Switches to the staged data with one write, then deletes the old keys and `obsoleteImageNames`. */
  commit(obsoleteImageNames: readonly string[]): void {
    this.write(createChange(YEAR_INDEX_ENTRY, buildYearIndex(this.stagedKeys)));
    this.write(createChange(UNREFERENCED_IMAGES_ENTRY, obsoleteImageNames));
    this.writeText(COMPLETION_KEY, 'true');
    this.persistence.store.updateManifest({ generation: this.generation });
    discardUnreferencedImages(this.persistence);
    this.sweep();
  }

  abort(): void {
    this.sweep();
  }

  /** A failure leaves `isSweepPending` set, so the next start retries. */
  private sweep(): void {
    runCatching(() => sweepGenerations(this.persistence));
  }

  private writeText(key: string, text: string): void {
    this.persistence.storage.set(getKeyPrefix(this.generation) + key, text);
    this.stagedKeys.push(key);
  }
}
