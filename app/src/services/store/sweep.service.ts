import { getImageNamePrefix } from '@/lib/images/imageNames';
import { runCatching } from '@/lib/result';
import type { KeyValueStorage } from '@/types/storage.types';

import type { Persistence } from '../services.types';
import { COMPLETION_KEY, getKeyPrefix, parseGeneration } from './manifest';

const KEYS_PER_BATCH = 500;

/** The timer of the next batch of each storage's unfinished sweep. */
const batchTimers = new WeakMap<KeyValueStorage, ReturnType<typeof setTimeout>>();

/**
 * Cancels an unfinished sweep, deletes the images of an uncommitted generation, and returns the keys of every
 * generation but the current one.
 */
function beginSweep({ store, storage, files }: Persistence): string[] {
  clearTimeout(batchTimers.get(storage));
  const { generation } = store.getManifest();
  // The images are deleted first: on a full disk, removing a key needs the space that they free.
  for (const fileName of files.documents.listFileNames()) {
    if (fileName.startsWith(getImageNamePrefix(generation + 1))) files.documents.deleteFile(fileName);
  }
  storage.remove(getKeyPrefix(generation + 1) + COMPLETION_KEY);
  return storage.getAllKeys().filter((key) => (parseGeneration(key) ?? generation) !== generation);
}

function removeKeysInBatches(persistence: Persistence, keys: string[]): void {
  const { store, storage } = persistence;
  keys.splice(-KEYS_PER_BATCH).forEach((key) => storage.remove(key));
  if (keys.length > 0) {
    const timer = setTimeout(() => runCatching(() => removeKeysInBatches(persistence, keys)), 0);
    batchTimers.set(storage, timer);
    return;
  }
  storage.compact();
  store.updateManifest({ isSweepPending: false });
}

/**
 * Removes what an import or a reset has left behind, whether it finished or was interrupted. Batches after the
 * first run in the background. `isSweepPending` stays set until the last, so the next start retries a failure.
 */
export function sweepGenerations(persistence: Persistence): void {
  removeKeysInBatches(persistence, beginSweep(persistence));
}

/** Removes the same keys and images at once, before a new generation reuses their names. */
export function removeOtherGenerations(persistence: Persistence): void {
  beginSweep(persistence).forEach((key) => persistence.storage.remove(key));
}
