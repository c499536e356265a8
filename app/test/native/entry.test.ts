import { screen } from '@testing-library/react-native';

import { launchApp, resetPhone } from './support/launchApp';
import { expoModules, sendHttpRequest } from './support/nativeModules';

async function logLatte(user) {
  await user.press(screen.getAllByRole('button', { name: 'Add record' })[0]);
  await user.press(await screen.findByText('Latte'));
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(resetPhone);

test('opens on Home', async () => {
  await launchApp();
  expect(screen.getByLabelText('0 of 400 mg, 0%')).toBeOnTheScreen();
});

test('hides the splash screen after the first render', async () => {
  await launchApp();
  expect(expoModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('logs a cup', async () => {
  await logLatte(await launchApp());
  expect(await screen.findByLabelText('Wednesday, January 13, 1 cup')).toBeOnTheScreen();
});

test('keeps a cup across a restart', async () => {
  await logLatte(await launchApp());
  await screen.unmountAsync();
  await launchApp();
  expect(screen.getByLabelText('Wednesday, January 13, 1 cup')).toBeOnTheScreen();
});

test('sends no request to log a cup', async () => {
  await logLatte(await launchApp());
  expect(sendHttpRequest).not.toHaveBeenCalled();
});

test('runs without the built-ins that Hermes lacks', async () => {
  await launchApp();
  expect(Intl).not.toHaveProperty('Locale');
  expect(Array.prototype).not.toHaveProperty('toSorted');
  expect(globalThis.crypto).toBeUndefined();
});
