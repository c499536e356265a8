import { imagePicker } from '../../../device/imagePicker.device';
import { expoModules, PERMISSIONS } from '../support/nativeModules';

const nativePicker = expoModules.ExponentImagePicker;

test('keeps the library closed when its permission is denied', async () => {
  nativePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
  expect(await imagePicker.pickImage('library')).toEqual({ status: 'denied' });
  expect(nativePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('reads limited library access as granted', async () => {
  nativePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({
    ...PERMISSIONS.granted,
    accessPrivileges: 'limited',
  });
  expect(await imagePicker.getPermissionStatus('library')).toBe('granted');
});

test('has no pending image', async () => {
  expect(await imagePicker.getPendingImageUri()).toBeNull();
});
