import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'react-native';

import { launchApp, resetPhone } from './support/launchApp';
import { createImagePickerResult, expoModules } from './support/nativeModules';

const { launchCameraAsync, getPendingResultAsync } = expoModules.ExponentImagePicker;

test('the form comes back with the photo after Android destroys the activity behind the camera', async () => {
  resetPhone();
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1200, 1600));
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const user = await launchApp();
  await user.press(screen.getByRole('button', { name: 'Add record' }));
  await user.paste(screen.getByLabelText('Drink name'), 'Cortad');
  await user.press(screen.getByRole('button', { name: 'Camera' }));

  await screen.unmountAsync();
  const cameraResult = await createImagePickerResult();
  getPendingResultAsync.mockResolvedValueOnce(cameraResult);
  await launchApp();

  expect(await screen.findByLabelText('Photo of this cup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Drink name')).toHaveDisplayValue('Cortad');
  expect(new File(cameraResult.assets[0].uri).exists).toBe(false);
});
