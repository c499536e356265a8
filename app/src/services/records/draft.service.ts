import { listRecordImages } from '@/lib/images/imageNames';
import { runCatching } from '@/lib/result';
import { type RecordDraft, recordDraftSchema } from '@/schemas/draft.schema';
import type { CoffeeRecord, RecordPhoto } from '@/schemas/record.schema';

import { discardImages } from '../images/image.service';
import type { Persistence } from '../services.types';
import { createChange, defineValueEntry } from '../store/entry';
import type { Store } from '../store/store';
import { readDayRecords } from './day.service';
import { saveRecord } from './record.service';

/** A copy of the open record form, because the system may kill the app while a picker is in front of it. */
const DRAFT_ENTRY = defineValueEntry('draft', recordDraftSchema);

function listUnsavedImages(draft: RecordDraft): string[] {
  const savedNames = draft.storedRecord === null ? [] : listRecordImages(draft.storedRecord);
  return listRecordImages(draft).filter((name) => !savedNames.includes(name));
}

function removeStoredDraft(store: Store): void {
  if (store.read(DRAFT_ENTRY) !== null) store.write([createChange(DRAFT_ENTRY, null)]);
}

/** Returns the stored draft, unless the record that it edits has since been changed or deleted. */
export function readRestorableDraft(store: Store): RecordDraft | null {
  const draft = store.read(DRAFT_ENTRY);
  if (!draft?.storedRecord) return draft;
  const { id, localDate, updatedAt } = draft.storedRecord;
  const currentRecord = readDayRecords(store, localDate).find((record) => record.id === id);
  return currentRecord?.updatedAt === updatedAt ? draft : null;
}

/** Returns whether `draft` was stored. A failure does not block the form. */
export function storeDraft(store: Store, draft: RecordDraft): boolean {
  return runCatching(() => store.write([createChange(DRAFT_ENTRY, draft)])).ok;
}

/** Like `storeDraft`, but only for a form whose draft is stored already. */
export function refreshStoredDraft(store: Store, draft: RecordDraft): void {
  if (store.read(DRAFT_ENTRY)?.id === draft.id) storeDraft(store, draft);
}

/** Stores `draft` with `photo`, then deletes the unsaved images that `photo` supersedes. */
export function storeDraftPhoto(persistence: Persistence, draft: RecordDraft, photo: RecordPhoto): void {
  if (!storeDraft(persistence.store, { ...draft, ...photo })) return;
  const retainedNames = listRecordImages(photo);
  const supersededNames = listUnsavedImages(draft).filter((name) => !retainedNames.includes(name));
  discardImages(persistence, supersededNames);
}

/** Saves `record` in place of `storedRecord` and deletes the images that it dropped. Throws on failure. */
export function saveDraftRecord(
  persistence: Persistence,
  record: CoffeeRecord,
  storedRecord: CoffeeRecord | null,
): void {
  // In this order no kill leaves both a record and its draft, which could be saved a second time.
  removeStoredDraft(persistence.store);
  saveRecord(persistence.store, record, storedRecord?.localDate);
  if (storedRecord !== null) discardImages(persistence, listRecordImages(storedRecord));
}

/** Removes the stored draft, if any, with its unsaved images. Never throws. */
export function discardStoredDraft(persistence: Persistence): void {
  const draft = persistence.store.read(DRAFT_ENTRY);
  if (draft === null) return;
  runCatching(() => {
    removeStoredDraft(persistence.store);
    discardImages(persistence, listUnsavedImages(draft));
  });
}
