import { createImageName } from '@/lib/images/imageNames';
import { runCatching } from '@/lib/result';
import type { ImageFormat } from '@/types/media.types';

import { discardUnreferencedImages, UNREFERENCED_IMAGES_ENTRY } from '../images/image.service';
import { buildYearIndex, YEAR_INDEX_ENTRY } from '../records/day.service';
import type { Persistence } from '../services.types';
import { createChange, type StoreChange } from './entry';
import { COMPLETION_KEY, getKeyPrefix } from './manifest';
import type { Store } from './store';
import { removeOtherGenerations, sweepGenerations } from './sweep.service';

/** Staged generations share their keys and file names, so each store has at most one that is open. */
const openGenerations = new WeakMap<Store, StagedGeneration>();

/**
 * A complete replacement for the store's data, written beside it and invisible until `commit`. The caller
 * calls `abort` when any method throws. After a kill, the next start does the same. Creating one closes the
 * previous one.
 */
export class StagedGeneration {
  private readonly generation: number;
  private readonly stagedKeys: string[] = [];
  readonly stagedImageNames: string[] = [];

  constructor(private readonly persistence: Persistence) {
    openGenerations.set(persistence.store, this);
    removeOtherGenerations(persistence);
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
  async writeImage(base64: string, format: ImageFormat): Promise<string> {
    this.assertOpen();
    const fileName = createImageName(this.generation, this.persistence.createId(), format);
    await this.persistence.files.documents.writeBase64(fileName, base64);
    this.stagedImageNames.push(fileName);
    return fileName;
  }

  /** Switches to the staged data with one write, then deletes the old keys and `obsoleteImageNames`. */
  commit(obsoleteImageNames: readonly string[]): void {
    const { store } = this.persistence;
    const unreferencedNames = new Set([...store.read(UNREFERENCED_IMAGES_ENTRY), ...obsoleteImageNames]);
    this.write(createChange(YEAR_INDEX_ENTRY, buildYearIndex(this.stagedKeys)));
    this.write(createChange(UNREFERENCED_IMAGES_ENTRY, [...unreferencedNames]));
    this.writeText(COMPLETION_KEY, 'true');
    store.updateManifest({ generation: this.generation });
    discardUnreferencedImages(this.persistence);
    this.close();
  }

  /** Does nothing when the generation is already closed, so it is safe in a `finally` after `commit`. */
  abort(): void {
    if (this.isOpen()) this.close();
  }

  private isOpen(): boolean {
    return openGenerations.get(this.persistence.store) === this;
  }

  private assertOpen(): void {
    if (!this.isOpen()) throw new Error(`Staged generation ${this.generation} is closed`);
  }

  /** A failed sweep leaves `isSweepPending` set, so the next start retries. */
  private close(): void {
    openGenerations.delete(this.persistence.store);
    runCatching(() => sweepGenerations(this.persistence));
  }

  private writeText(key: string, text: string): void {
    this.assertOpen();
    this.persistence.storage.set(getKeyPrefix(this.generation) + key, text);
    this.stagedKeys.push(key);
  }
}
