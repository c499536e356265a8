import { Platform } from 'react-native';

import { saveToPhotos } from '../../../device/mediaLibrary.device';
import { createCodedError, createPhotoAsset, expoModules, PERMISSIONS } from '../support/nativeModules';

const CARD_URI = 'file:///card.png';
const { requestPermissionsAsync } = expoModules.ExpoMediaLibraryNext;

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ ios: '26.0', android: 29 }));

test('adds the file to the photo library', async () => {
  expect(await saveToPhotos(CARD_URI)).toBe('saved');
  expect(createPhotoAsset).toHaveBeenCalledWith(CARD_URI);
});

test('requests write-only access', async () => {
  await saveToPhotos(CARD_URI);
  const [isWriteOnly] = requestPermissionsAsync.mock.lastCall;
  expect(isWriteOnly).toBe(true);
});

test('saves nothing when the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
  expect(await saveToPhotos(CARD_URI)).toBe('denied');
  expect(createPhotoAsset).not.toHaveBeenCalled();
});

test('rejects when the photo library fails', async () => {
  createPhotoAsset.mockRejectedValue(createCodedError('ERR_FAILED_TO_CREATE_ASSET'));
  await expect(saveToPhotos(CARD_URI)).rejects.toThrow('ERR_FAILED_TO_CREATE_ASSET');
});
