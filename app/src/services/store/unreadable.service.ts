import * as z from 'zod/mini';

import type { Services } from '../services.types';
import { createExportFileName } from '../sharing/exportFile.service';
import { createChange, defineValueEntry } from './entry';
import type { Store } from './store';

const DISMISSED_COUNT_ENTRY = defineValueEntry('dismissedUnreadableCount', z.int());

export function hasNewUnreadableValues(store: Store): boolean {
  return store.listUnreadableValues().length > (store.read(DISMISSED_COUNT_ENTRY) ?? 0);
}

/** Hides the notice until another unreadable value is found. The values themselves stay. */
export function dismissUnreadableNotice(store: Store): void {
  store.write([createChange(DISMISSED_COUNT_ENTRY, store.listUnreadableValues().length)]);
}

export async function shareUnreadableValues({ store, files, shareFile }: Services): Promise<void> {
  const fileName = createExportFileName('unreadable-data', 'json', Date.now());
  const json = JSON.stringify(store.listUnreadableValues(), null, 2);
  await files.exports.writeBytes(fileName, new TextEncoder().encode(json));
  await shareFile(files.exports.getUri(fileName), 'application/json');
}
