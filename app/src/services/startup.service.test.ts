import { buildRecord } from '@test/builders';
import { addTemporaryFile, createFakeDisk, openFakeServices } from '@test/fakeDevice';
import { pickPhoto } from '@test/photos';

import { readDayRecords } from './records/day.service';
import { deleteRecord, saveRecord } from './records/record.service';

let disk;
let services;
let record;

beforeEach(async () => {
  disk = createFakeDisk();
  services = openFakeServices(disk);
  record = buildRecord({ photoUri: await pickPhoto(services, disk) });
  saveRecord(services.store, record);
});

test('a start without a draft deletes leftover temporary files', () => {
  addTemporaryFile(disk, [1]);

  openFakeServices(disk);

  expect(disk.temporaryFiles.size).toBe(0);
});

test('a start deletes the photo of a deleted record after a kill during its Undo window', () => {
  deleteRecord(services.store, record);

  openFakeServices(disk);

  expect(disk.documents.size).toBe(0);
});

test('a start keeps the photo of a record that cannot be read', () => {
  const dayKey = [...disk.values.keys()].find((key) => key.endsWith(record.localDate));
  disk.values.set(dayKey, '[{"id":');

  openFakeServices(disk);

  expect(disk.documents.has(record.photoUri)).toBe(true);
});

test('a start keeps the files that the platform stores in the document directory', () => {
  disk.documents.set('profileInstalled', new Uint8Array(1));

  openFakeServices(disk);

  expect(disk.documents.has('profileInstalled')).toBe(true);
});

test('a start with pending cleanup succeeds when every write fails', async () => {
  await pickPhoto(services, disk);
  disk.failWritesFrom(0);

  expect(readDayRecords(openFakeServices(disk).store, record.localDate)).toEqual([record]);
});
