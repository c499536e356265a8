import { Platform } from 'react-native';

import { saveToPhotos } from '../../../device/mediaLibrary.device';
import { expoModules } from '../support/nativeModules';

test.each([30, 33, 36])('saves without a permission request on API level %i', async (apiLevel) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  expect(await saveToPhotos('file:///card.png')).toBe('saved');
  expect(expoModules.ExpoMediaLibraryNext.requestPermissionsAsync).not.toHaveBeenCalled();
});
