import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';

import { files } from '../../../device/fileSystem.device';
import { captureView } from '../../../device/viewCapture.device';
import { reactNativeModules, viewShotDirectory } from '../support/nativeModules';

const VIEW_TAG = 42;
const OPTIONS = { format: 'jpg', widthPx: 1201, heightPx: 1600, quality: 0.8 };
const { captureRef } = reactNativeModules.RNViewShot;

test.each([2, 3])('captures the exact pixel size on a screen of scale %d', async (screenScale) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(screenScale);
  await captureView(VIEW_TAG, OPTIONS);
  const [, { width, height }] = captureRef.mock.lastCall;
  const rendererScale = Platform.select({ ios: screenScale, android: 1 });
  expect([width * rendererScale, height * rendererScale]).toEqual([1201, 1600]);
});

test('passes the format and the quality', async () => {
  await captureView(VIEW_TAG, OPTIONS);
  expect(captureRef).toHaveBeenCalledWith(VIEW_TAG, expect.objectContaining({ format: 'jpg', quality: 0.8 }));
});

test('resolves to the URI of an existing file', async () => {
  const uri = await captureView(VIEW_TAG, OPTIONS);
  expect(uri).toMatch(/^file:\/\/\/.+\.jpg$/);
  expect(new File(uri).exists).toBe(true);
});

test('leaves no file after clearTemporaryFiles', async () => {
  const uri = await captureView(VIEW_TAG, OPTIONS);
  files.clearTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
  expect(viewShotDirectory.list()).toEqual([]);
});

test('rejects when the view cannot be captured', async () => {
  captureRef.mockRejectedValue(new Error('No view found with reactTag: 42'));
  await expect(captureView(VIEW_TAG, OPTIONS)).rejects.toThrow('No view found');
});

test('deletes a capture that cannot be moved', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left on device'));
  await expect(captureView(VIEW_TAG, OPTIONS)).rejects.toThrow('No space left on device');
  expect(viewShotDirectory.list()).toEqual([]);
});
