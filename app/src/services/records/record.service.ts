import { listRecordImages } from '@/lib/images/imageNames';
import { type CoffeeRecord, recordSchema } from '@/schemas/record.schema';
import type { LocalDate } from '@/types/time.types';

import { createImageReferenceChanges } from '../images/image.service';
import type { Store } from '../store/store';
import { createDayChange, createYearIndexChanges, readDayRecords } from './day.service';

function listStoredImages(store: Store, date: LocalDate, recordId: string): string[] {
  const record = readDayRecords(store, date).find(({ id }) => id === recordId);
  return record === undefined ? [] : listRecordImages(record);
}

function listOtherRecords(store: Store, date: LocalDate, recordId: string): CoffeeRecord[] {
  return readDayRecords(store, date).filter(({ id }) => id !== recordId);
}

/**
 * Creates or replaces a record in one transaction, and throws when it could not be stored. `previousDate` is
 * the `localDate` of the stored version. Images that the record no longer uses become unreferenced.
 */
export function saveRecord(
  store: Store,
  input: CoffeeRecord,
  previousDate: LocalDate = input.localDate,
): void {
  const record = recordSchema.parse(input);
  const changes = [
    createDayChange(record.localDate, [...listOtherRecords(store, record.localDate, record.id), record]),
    ...createYearIndexChanges(store, record.localDate),
    ...createImageReferenceChanges(
      store,
      listStoredImages(store, previousDate, record.id),
      listRecordImages(record),
    ),
  ];
  if (previousDate !== record.localDate) {
    changes.push(createDayChange(previousDate, listOtherRecords(store, previousDate, record.id)));
  }
  store.write(changes);
}

/** The record's images become unreferenced but stay on disk, so `saveRecord` can undo the delete. */
export function deleteRecord(store: Store, { id, localDate }: CoffeeRecord): void {
  store.write([
    createDayChange(localDate, listOtherRecords(store, localDate, id)),
    ...createImageReferenceChanges(store, listStoredImages(store, localDate, id), []),
  ]);
}
