import { buildRecord } from '@test/builders';
import { addTemporaryFile, createFakeDisk, openFakeServices } from '@test/fakeDevice';
import { pickPhoto } from '@test/photos';

import { saveRecord } from '../records/record.service';
import { createImage, createImageFromTemporaryFile, discardImages } from './image.service';

let disk;
let services;

beforeEach(() => {
  disk = createFakeDisk();
  services = openFakeServices(disk);
});

test('a partly written image is deleted', async () => {
  const creation = createImage(services, 'jpg', async (fileName) => {
    await services.files.documents.writeBytes(fileName, [1]);
    throw new Error('Disk full');
  });

  await expect(creation).rejects.toThrow('Disk full');
  expect(disk.documents.size).toBe(0);
});

test('the temporary file is deleted when moving it fails', async () => {
  const temporaryUri = addTemporaryFile(disk, [1]);
  disk.failWrite(1);

  await expect(createImageFromTemporaryFile(services, 'jpg', temporaryUri)).rejects.toThrow();
  expect(disk.temporaryFiles.size).toBe(0);
});

test('discardImages keeps an image that a record references', async () => {
  const photoUri = await pickPhoto(services, disk);
  saveRecord(services.store, buildRecord({ photoUri }));

  discardImages(services, [photoUri]);

  expect([...disk.documents.keys()]).toEqual([photoUri]);
});

test('the next start retries a failed discard', async () => {
  const photoUri = await pickPhoto(services, disk);
  disk.failWrite(0);
  discardImages(services, [photoUri]);
  expect(disk.documents.size).toBe(1);

  openFakeServices(disk);

  expect(disk.documents.size).toBe(0);
});

test('a record cannot reference a discarded image', async () => {
  const photoUri = await pickPhoto(services, disk);
  discardImages(services, [photoUri]);

  expect(() => saveRecord(services.store, buildRecord({ photoUri }))).toThrow(photoUri);
});

test('two records cannot share one image', async () => {
  const photoUri = await pickPhoto(services, disk);
  saveRecord(services.store, buildRecord({ photoUri }));

  expect(() => saveRecord(services.store, buildRecord({ photoUri }))).toThrow(photoUri);
});
