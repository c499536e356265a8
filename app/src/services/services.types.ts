import type { Device } from '@/types/device.types';

import type { Store } from './store/store';

/** What the services that change both the store and its files depend on. */
export interface Persistence extends Pick<Device, 'storage' | 'files' | 'createId'> {
  store: Store;
}

/** The device adapters and the open store. */
export interface Services extends Device, Persistence {}
