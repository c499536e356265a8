import { MAX_RECORD_COUNT } from '@/lib/backup/limits';
import { TransferError } from '@/lib/backup/transferError';
import { groupByKey } from '@/lib/grouping';
import { listPresetImages, listRecordImages } from '@/lib/images/imageNames';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { Settings } from '@/schemas/settings.schema';
import type { LocalDate } from '@/types/time.types';

import { UNREFERENCED_IMAGES_ENTRY } from '../images/image.service';
import { PRESETS_ENTRY } from '../presets/preset.service';
import { createDayChange, parseDayKey, readDayRecords } from '../records/day.service';
import { CHANGED_SETTINGS_ENTRY } from '../settings.service';
import { createChange } from '../store/entry';
import type { StagedGeneration } from '../store/generation.service';
import { COMPLETION_KEY } from '../store/manifest';
import { type Store, UNREADABLE_VALUES_ENTRY } from '../store/store';
import type { Task } from './task';

/** All the stored data that an import can change. */
export interface Snapshot {
  records: readonly CoffeeRecord[];
  /** Without the built-in presets that are unchanged. */
  presets: readonly Preset[];
  changedSettings: Partial<Settings>;
}

/** Returns the dates that have a key, ascending. Unlike the year index, the keys cannot omit a day. */
export function listStoredDates(store: Store): LocalDate[] {
  return store
    .listKeys()
    .map(parseDayKey)
    .filter((date) => date !== null)
    .sort();
}

export async function readSnapshot(store: Store, task: Task): Promise<Snapshot> {
  const days: (readonly CoffeeRecord[])[] = [];
  await task.visitItems(listStoredDates(store), (date) => days.push(readDayRecords(store, date)));
  return {
    records: days.flat(),
    presets: store.read(PRESETS_ENTRY),
    changedSettings: store.read(CHANGED_SETTINGS_ENTRY),
  };
}

function listSnapshotImages({ records, presets }: Snapshot): string[] {
  const recordsWithImages = records.filter((record) => record.photoUri ?? record.decoratedPhotoUri);
  return [...recordsWithImages.flatMap(listRecordImages), ...presets.flatMap(listPresetImages)];
}

/**
 * Replaces `previous` with `next` in one switch. `previous` must come from `readSnapshot`, which has found
 * every unreadable day: the copies of those are carried over, and the images that they name are not deleted.
 */
export async function commitSnapshot(
  store: Store,
  generation: StagedGeneration,
  { previous, next }: { previous: Snapshot; next: Snapshot },
  task: Task,
): Promise<void> {
  // A longer history could be exported, but never imported again.
  if (next.records.length > MAX_RECORD_COUNT) throw new TransferError({ kind: 'tooManyRecords' });

  const recordsByDate = groupByKey(next.records, ({ localDate }) => localDate);
  await task.visitItems([...recordsByDate], ([date, records]) =>
    generation.write(createDayChange(date, records)),
  );
  for (const key of store.listKeys()) {
    if (parseDayKey(key) === null && key !== COMPLETION_KEY) generation.copyKey(key);
  }
  generation.write(createChange(PRESETS_ENTRY, next.presets));
  generation.write(createChange(CHANGED_SETTINGS_ENTRY, next.changedSettings));
  // `commit` rewrites this entry, so it is read first in case it is unreadable.
  store.read(UNREFERENCED_IMAGES_ENTRY);
  generation.write(createChange(UNREADABLE_VALUES_ENTRY, store.listUnreadableValues()));

  const referencedNames = new Set(listSnapshotImages(next));
  const candidateNames = [...listSnapshotImages(previous), ...generation.stagedImageNames];
  generation.commit(candidateNames.filter((name) => !referencedNames.has(name)));
}
