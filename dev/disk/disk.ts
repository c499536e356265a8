import type { FileSystem, KeyValueStorage } from '@/types/storage.types';

import { type Database, openDatabase } from './database';
import { createFileSystem } from './fileSystem';
import { saveUnloadLog, takeUnloadLog } from './unloadLog';

/** The simulated phone's persistent state. */
export interface Disk {
  database: Database;
  storage: KeyValueStorage;
  files: FileSystem;
}

/** MMKV's own browser fallback is localStorage, which is full at about 13,500 records. */
function createKeyValueStorage(database: Database): KeyValueStorage {
  return {
    getString: (key) => database.get('values', key),
    set: (key, value) => database.set('values', key, value),
    remove: (key) => {
      // MMKV removes a key by appending to its file.
      database.assertWritable();
      database.delete('values', key);
    },
    getAllKeys: () => database.listKeys('values'),
    // IndexedDB reclaims space by itself.
    compact: () => {},
  };
}

export async function openDisk(): Promise<Disk> {
  const database = await openDatabase();
  const storage = createKeyValueStorage(database);

  for (const [key, text] of takeUnloadLog()) {
    if (text === null) storage.remove(key);
    else storage.set(key, text);
  }
  // Replaces the handler of a disk that this page opened earlier, so that its tables can be collected.
  window.onpagehide = () => {
    saveUnloadLog(database.listUncommittedKeys('values').map((key) => [key, storage.getString(key) ?? null]));
  };
  return { database, storage, files: createFileSystem(database) };
}
