import { listRecordImages } from '@/lib/images/imageNames';
import { runCatching } from '@/lib/result';
import type { Device } from '@/types/device.types';

import { discardUnreferencedImages } from './images/image.service';
import { readPendingUpload } from './presets/pendingUpload.service';
import { discardStoredDraft, readRestorableDraft } from './records/draft.service';
import type { Services } from './services.types';
import { storeInitialCurrency } from './settings.service';
import { deleteExpiredExports } from './sharing/exportFile.service';
import { Store } from './store/store';
import { sweepGenerations } from './store/sweep.service';

/** Deletes the images that neither an owner nor a restorable draft needs, and the temporary files. */
function sweepImages(services: Services): void {
  const draft = readRestorableDraft(services.store);
  if (draft === null) discardStoredDraft(services);
  discardUnreferencedImages(services, draft === null ? [] : listRecordImages(draft));

  // A pending image is a temporary file too. `storePendingImage` clears them once it has collected it.
  const mayHavePendingImage = draft !== null || readPendingUpload(services.store) !== null;
  if (!mayHavePendingImage) runCatching(() => services.files.clearTemporaryFiles());
}

/** Opens the store and finishes the cleanup that the previous process left undone. */
export function openServices(device: Device): Services {
  const store = new Store(device.storage);
  const services = { ...device, store };

  // The app must open on a full disk too, so a step that fails is left for the next start.
  if (store.getManifest().isSweepPending) runCatching(() => sweepGenerations(services));
  sweepImages(services);
  runCatching(() => deleteExpiredExports(device.files, Date.now()));
  runCatching(() => storeInitialCurrency(store, device.readSystemSettings()));
  return services;
}
