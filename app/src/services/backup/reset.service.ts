import { runCatching } from '@/lib/result';
import { IMAGE_FILE_NAME_PATTERN } from '@/schemas/fields.schema';

import type { Services } from '../services.types';
import { storeInitialCurrency } from '../settings.service';
import { deleteExpiredExports } from '../sharing/exportFile.service';
import { StagedGeneration } from '../store/generation.service';

/** Deletes all data except exports under an hour old. When it throws, the store is unchanged. */
export function deleteAllData(services: Services): void {
  const { store, files } = services;
  // The caches are deleted first, which frees space on a full disk for the writes below.
  files.clearTemporaryFiles();
  deleteExpiredExports(files, Date.now());

  const generation = new StagedGeneration(services);
  try {
    generation.commit(files.documents.listFileNames().filter((name) => IMAGE_FILE_NAME_PATTERN.test(name)));
  } finally {
    generation.abort();
  }
  // The next start repeats this step when it fails.
  runCatching(() => storeInitialCurrency(store, services.readSystemSettings()));
}
