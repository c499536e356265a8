import { buildRecord } from '@test/builders';
import { addTemporaryFile, createFakeDisk, openFakeServices } from '@test/fakeDevice';
import { buildEditDraft, buildNewDraft, pickPhoto } from '@test/photos';

import { createUndecoratedPhoto } from '@/lib/records/recordPhoto';

import {
  discardStoredDraft,
  readRestorableDraft,
  refreshStoredDraft,
  storeDraft,
  storeDraftPhoto,
} from './draft.service';
import { deleteRecord, saveRecord } from './record.service';

let disk;
let services;

beforeEach(() => {
  disk = createFakeDisk();
  services = openFakeServices(disk);
});

function restartAndReadDraft() {
  return readRestorableDraft(openFakeServices(disk).store);
}

describe('the draft of a new record', () => {
  test('is restored as typed, including invalid fields', () => {
    const draft = { ...buildNewDraft(buildRecord()), drinkName: '', caffeineText: '12,x' };
    storeDraft(services.store, draft);

    expect(restartAndReadDraft()).toEqual(draft);
  });

  test('keeps its photo, and no other unreferenced image, through the start-up sweep', async () => {
    const photoUri = await pickPhoto(services, disk);
    await pickPhoto(services, disk);
    storeDraft(services.store, buildNewDraft(buildRecord({ photoUri })));

    openFakeServices(disk);

    expect([...disk.documents.keys()]).toEqual([photoUri]);
  });

  test('keeps the temporary files at start, where its pending photo may be', () => {
    storeDraft(services.store, buildNewDraft(buildRecord()));
    const pendingUri = addTemporaryFile(disk, [1]);

    openFakeServices(disk);

    expect(disk.temporaryFiles.has(pendingUri)).toBe(true);
  });

  test('is not stored by a refresh alone', () => {
    refreshStoredDraft(services.store, buildNewDraft(buildRecord()));

    expect(restartAndReadDraft()).toBeNull();
  });

  test('takes later edits through a refresh', () => {
    const draft = buildNewDraft(buildRecord());
    storeDraft(services.store, draft);

    refreshStoredDraft(services.store, { ...draft, notes: 'Oat milk' });

    expect(restartAndReadDraft().notes).toBe('Oat milk');
  });
});

describe('the draft that replaces the photo of a stored record', () => {
  let record;
  let newPhotoUri;

  beforeEach(async () => {
    record = buildRecord({ photoUri: await pickPhoto(services, disk) });
    saveRecord(services.store, record);
    newPhotoUri = await pickPhoto(services, disk);
    storeDraftPhoto(services, buildEditDraft(record), createUndecoratedPhoto(newPhotoUri));
  });

  test('is restored with both photos', () => {
    expect(restartAndReadDraft()).toMatchObject({ photoUri: newPhotoUri, storedRecord: record });
    expect([...disk.documents.keys()]).toEqual([record.photoUri, newPhotoUri]);
  });

  test('is not restored after the record was deleted', () => {
    deleteRecord(services.store, record);

    expect(restartAndReadDraft()).toBeNull();
    expect(disk.documents.size).toBe(0);
  });

  test('is not restored after the record was changed', () => {
    saveRecord(services.store, { ...record, updatedAt: '2027-02-01T00:00:00.000Z' });

    expect(restartAndReadDraft()).toBeNull();
  });

  test('leaves the photo of the deleted record for Undo when it is discarded', () => {
    deleteRecord(services.store, record);

    discardStoredDraft(services);

    expect([...disk.documents.keys()]).toEqual([record.photoUri]);
  });
});
