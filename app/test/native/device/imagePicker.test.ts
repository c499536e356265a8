import { imagePicker } from '../../../device/imagePicker.device';
import { createCodedError, expoModules, PERMISSIONS } from '../support/nativeModules';

const nativePicker = expoModules.ExponentImagePicker;

describe.each([
  ['camera', nativePicker.launchCameraAsync],
  ['library', nativePicker.launchImageLibraryAsync],
])('pickImage from the %s', (source, launchPicker) => {
  test('resolves to the picked file', async () => {
    expect(await imagePicker.pickImage(source)).toEqual({
      status: 'picked',
      uri: expect.stringContaining('/ImagePicker/'),
    });
  });

  test('requests an uncompressed still image', async () => {
    await imagePicker.pickImage(source);
    expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  test('reports a cancellation', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await imagePicker.pickImage(source)).toEqual({ status: 'canceled' });
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_IMAGE'));
    await expect(imagePicker.pickImage(source)).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
  });
});

describe('the camera permission', () => {
  test.each(['granted', 'undetermined', 'denied'])('is read as %s without a prompt', async (status) => {
    nativePicker.getCameraPermissionsAsync.mockResolvedValue(PERMISSIONS[status]);
    expect(await imagePicker.getPermissionStatus('camera')).toBe(status);
    expect(nativePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('keeps the camera closed when it is denied', async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
    expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});
