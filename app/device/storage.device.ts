import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/types/storage.types';

const PADDING_KEY = 'padding';
const MAX_PAGE_SIZE_BYTES = 16_384;

// The default recovery strategy discards the whole store after a failed checksum.
const mmkv = createMMKV({ id: 'cupfolio', recoveryStrategy: 'recover-on-error' });

function removeKey(key: string): void {
  // `mmkv.remove` returns false both for an absent key and for a failed write.
  if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Failed to remove key "${key}"`);
}

function compactFile(): void {
  mmkv.trim();
  // `trim` keeps at least one memory page, with removed values still in its unused part. This overwrites them.
  mmkv.set(PADDING_KEY, ' '.repeat(MAX_PAGE_SIZE_BYTES));
  removeKey(PADDING_KEY);
}

export const storage: KeyValueStorage = {
  getString: (key) => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: removeKey,
  getAllKeys: () => mmkv.getAllKeys(),
  compact: compactFile,
};
