import { runCatching } from '@/lib/result';
import type { Device } from '@/types/device.types';

import { deleteExpiredExports } from './exportFile.service';
import { sweepGenerations } from './generation.service';
import { discardUnreferencedImages } from './image.service';
import type { Services } from './services.types';
import { storeInitialCurrency } from './settings.service';
import { Store } from './store/store';

/** Opens the store and finishes the cleanup that the previous process left undone. */
export function openServices(device: Device): Services {
  const store = new Store(device.storage);
  const services = { ...device, store };

  // The app must open on a full disk too, so a step that fails is left for the next start.
  if (store.getManifest().isSweepPending) runCatching(() => sweepGenerations(services));
  discardUnreferencedImages(services);
  runCatching(() => deleteExpiredExports(device.files, Date.now()));
  runCatching(() => storeInitialCurrency(store, device.readSystemSettings()));
  return services;
}
