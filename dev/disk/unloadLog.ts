import { runCatching } from '@/lib/result';

/** A key and its new text, or null when the key was removed. */
type ValueWrite = [key: string, text: string | null];

const STORAGE_KEY = 'cupfolio-preview-unload-log';

/**
 * Unloading a page aborts its queued IndexedDB transactions, so their writes wait in localStorage for the next
 * load. Writes that exceed its quota are all dropped, which the app treats like a kill before them.
 */
export function saveUnloadLog(writes: ValueWrite[]): void {
  if (writes.length > 0) runCatching(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(writes)));
}

export function takeUnloadLog(): ValueWrite[] {
  const text = localStorage.getItem(STORAGE_KEY) ?? '[]';
  localStorage.removeItem(STORAGE_KEY);
  return JSON.parse(text);
}
