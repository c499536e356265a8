import { fireEventAsync, screen } from '@testing-library/react-native';
import { Image as ExpoImage } from 'expo-image';
import { Image, PixelRatio, Platform } from 'react-native';

import { files } from '../../device/fileSystem.device';
import { launchApp, resetPhone } from './support/launchApp';
import { expoModules, PERMISSIONS, reactNativeModules } from './support/nativeModules';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const VIEW_TAG = 42;

let user;

async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

async function placeHeart() {
  await pressButton('Camera');
  await pressButton('Decorate');
  await screen.findByRole('button', { name: 'Done', disabled: false });
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  await fireEventAsync(screen.getByTestId('sticker-canvas'), 'layout', { nativeEvent: { layout } });
  await pressButton('Add sticker: Heart');
}

function queryPlacedHeart() {
  return screen.queryByRole('button', { name: /^Heart,/ });
}

function performAction(actionName) {
  return fireEventAsync(queryPlacedHeart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(async () => {
  resetPhone();
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_uri, onSuccess) => onSuccess(PHOTO_SIZE.width, PHOTO_SIZE.height));
  user = await launchApp();
  await pressButton('Add record');
});

test('a refusal that the system would prompt for again still gets the message', async () => {
  const refusal = { ...PERMISSIONS.denied, canAskAgain: true };
  expoModules.ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValue(refusal);

  await pressButton('Camera');

  expect(await screen.findByText(/^Camera access is off/)).toBeOnTheScreen();
});

test('a screen reader moves, scales and rotates a sticker', async () => {
  await placeHeart();

  for (const actionName of ['moveLeft', 'moveDown', 'enlarge', 'rotateRight'])
    await performAction(actionName);

  expect(queryPlacedHeart()).toHaveAccessibleName(
    'Heart, 45% from the left, 55% from the top, size 44%, rotated 15°',
  );
});

test('a screen reader removes a sticker', async () => {
  await placeHeart();

  await performAction('remove');

  expect(queryPlacedHeart()).toBeNull();
});

test('Done captures at the pixel size of the photo, only after every image is displayed', async () => {
  const { captureRef } = reactNativeModules.RNViewShot;
  await placeHeart();
  await pressButton('Done');
  // Under Jest a view has no native tag.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => VIEW_TAG);
  const [photo, sticker] = screen.UNSAFE_getAllByType(ExpoImage).filter(({ props }) => props.onDisplay);

  await fireEventAsync(sticker, 'display');
  expect(captureRef).not.toHaveBeenCalled();
  await fireEventAsync(photo, 'display');

  expect(await screen.findByLabelText('Decorated photo of this cup')).toBeOnTheScreen();
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const [, { width, height }] = captureRef.mock.lastCall;
  expect({ width: width * pixelsPerUnit, height: height * pixelsPerUnit }).toEqual(PHOTO_SIZE);
  expect(files.documents.listFileNames()).toHaveLength(2);
});
