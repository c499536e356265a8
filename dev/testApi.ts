import { readPresets } from '@/services/presets/preset.service';
import { iterateDaysDescending } from '@/services/records/day.service';
import { readSettings } from '@/services/settings.service';
import { getKeyPrefix, readManifest } from '@/services/store/manifest';
import { Store } from '@/services/store/store';

import { setAppState } from './browser/appState';
import { listSpokenTexts } from './browser/screenReader';
import { applyControls, updateControls } from './controls';
import type { Disk } from './disk/disk';
import type { TestApi } from './preview.types';
import { getCallCount } from './standIns/callCounts';
import { readPreviewSystemSettings } from './standIns/systemSettings';

/** Each read opens a new `Store`, so it returns what is stored and not what the app has cached. */
export function createTestApi(disk: Disk): TestApi {
  const { database, storage, files } = disk;

  function toStorageKey(key: string): string {
    return key === 'manifest' ? key : getKeyPrefix(readManifest(storage).manifest.generation) + key;
  }

  return {
    setControls: (changes) => {
      updateControls(changes);
      applyControls(disk);
    },
    setAppState,
    getCallCount,
    listSpokenTexts,
    getDisk: () => disk,
    flushWrites: () => database.flushWrites(),
    readStorage: () =>
      Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key) ?? ''])),
    readRecords: () => [...iterateDaysDescending(new Store(storage))].reverse().flatMap((day) => day.records),
    readPresets: () => readPresets(new Store(storage)),
    readSettings: () => readSettings(new Store(storage), readPreviewSystemSettings()),
    readStoredValue: (key) => storage.getString(toStorageKey(key)),
    writeStoredValue: (key, text) => storage.set(toStorageKey(key), text),
    listFileNames: (directoryName) => files[directoryName].listFileNames(),
    readFile: (directoryName, fileName) => files[directoryName].readBytes(fileName),
  };
}
