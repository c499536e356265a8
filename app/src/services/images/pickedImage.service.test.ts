import { addTemporaryFile, createFakeDisk, openFakeServices } from '@test/fakeDevice';

import { IMAGE_FILE_NAME_PATTERN } from '@/schemas/fields.schema';

import { PHOTO_ENCODING, storePendingImage, storePickedImage } from './pickedImage.service';

let disk;
let services;
let pickedUri;

beforeEach(() => {
  disk = createFakeDisk();
  services = openFakeServices(disk);
  pickedUri = addTemporaryFile(disk, [1, 2, 3]);
});

describe('storePickedImage', () => {
  test('stores the encoded bytes under a relative name', async () => {
    services.encodeImage = async () => addTemporaryFile(disk, [9]);

    const { value: fileName } = await storePickedImage(services, pickedUri, PHOTO_ENCODING);

    expect(fileName).toMatch(IMAGE_FILE_NAME_PATTERN);
    expect([...disk.documents.get(fileName)]).toEqual([9]);
  });

  test('encodes a photo as JPEG 0.8 of at most 1600 px', async () => {
    const encodeImage = jest.spyOn(services, 'encodeImage');

    await storePickedImage(services, pickedUri, PHOTO_ENCODING);

    expect(encodeImage).toHaveBeenCalledWith(pickedUri, { format: 'jpg', quality: 0.8, maxEdgePx: 1600 });
  });

  test('deletes the picked original', async () => {
    await storePickedImage(services, pickedUri, PHOTO_ENCODING);

    expect(disk.temporaryFiles.size).toBe(0);
  });

  test.each([
    [
      'the encoder rejects',
      'unreadable',
      () => jest.spyOn(services, 'encodeImage').mockRejectedValue(new Error()),
    ],
    ['free space is low', 'storageFull', () => (disk.freeBytes = 1000)],
    ['the store write fails', 'storageFull', () => disk.failWrite(0)],
    ['the file write fails', 'storageFull', () => disk.failWrite(1)],
  ])('when %s, reports %s and leaves no file', async (_cause, error, injectFault) => {
    injectFault();

    expect(await storePickedImage(services, pickedUri, PHOTO_ENCODING)).toEqual({ ok: false, error });
    expect([...disk.documents, ...disk.temporaryFiles]).toEqual([]);
  });
});

describe('storePendingImage', () => {
  test('stores the pending image', async () => {
    services.imagePicker = { getPendingImageUri: async () => pickedUri };

    const { value: fileName } = await storePendingImage(services, PHOTO_ENCODING);

    expect([...disk.documents.get(fileName)]).toEqual([1, 2, 3]);
  });

  test.each([
    ['nothing is pending', async () => null],
    ['the picker rejects', () => Promise.reject(new Error())],
  ])('when %s, clears the temporary files', async (_cause, getPendingImageUri) => {
    services.imagePicker = { getPendingImageUri };

    expect(await storePendingImage(services, PHOTO_ENCODING)).toBeNull();
    expect(disk.temporaryFiles.size).toBe(0);
  });
});
