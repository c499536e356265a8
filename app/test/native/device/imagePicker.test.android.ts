import { imagePicker } from '../../../device/imagePicker.device';
import {
  createCodedError,
  createImagePickerResult,
  expoModules,
  PERMISSIONS,
} from '../support/nativeModules';

const nativePicker = expoModules.ExponentImagePicker;

test('reads the library permission as granted', async () => {
  expect(await imagePicker.getPermissionStatus('library')).toBe('granted');
});

test('opens the library without a permission request', async () => {
  expect(await imagePicker.pickImage('library')).toMatchObject({ status: 'picked' });
  expect(nativePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('reads a denial as undetermined while the system still prompts', async () => {
  nativePicker.getCameraPermissionsAsync.mockResolvedValue({ ...PERMISSIONS.denied, canAskAgain: true });
  expect(await imagePicker.getPermissionStatus('camera')).toBe('undetermined');
});

test('reports a denial of the storage access that the camera needs before Android 10', async () => {
  nativePicker.launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

test('returns the image that was picked while the activity was destroyed', async () => {
  const result = await createImagePickerResult();
  nativePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await imagePicker.getPendingImageUri()).toBe(result.assets[0].uri);
});

test('has no pending image after an ordinary start', async () => {
  expect(await imagePicker.getPendingImageUri()).toBeNull();
});
