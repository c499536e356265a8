// Import and export depend on the text codecs and file handles that Expo provides on a phone.
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { installFixtureData, mockPickedDocument } from './support/fixtureData';
import { launchApp, pressControls, resetPhone } from './support/launchApp';
import { expoModules } from './support/nativeModules';

test.each([
  { format: 'JSON', confirmLabel: 'Merge' },
  { format: 'CSV', confirmLabel: 'Import' },
])('a $format export can be imported into a fresh install', async ({ format, confirmLabel }) => {
  resetPhone();
  await installFixtureData();
  await launchApp();
  await pressControls('Settings', new RegExp(`^Export ${format}`), 'Export');
  await screen.findByRole('button', { name: 'Export' });
  const [exportUri] = expoModules.ExpoSharing.shareAsync.mock.lastCall;
  mockPickedDocument(format.toLowerCase(), await new File(exportUri).text());
  await screen.unmountAsync();
  resetPhone();

  await launchApp();
  await pressControls('Settings', `Import ${format}`, 'Import', confirmLabel, 'Home', /January 4, 1 cup$/);

  expect(screen.getByText('ハウスブレンド')).toBeOnTheScreen();
});
