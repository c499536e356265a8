import { screen } from '@testing-library/react-native';

import { launchApp, resetPhone } from './support/launchApp';

async function openSetting(name) {
  const user = await launchApp();
  await user.press(screen.getByText('Settings'));
  await user.press(await screen.findByRole('button', { name }));
  return user;
}

beforeEach(resetPhone);

test('edits a preset from the reorderable list', async () => {
  const user = await openSetting('Coffee Presets');
  await user.press(await screen.findByRole('button', { name: 'Latte, 360 ml, 129.6 mg' }));
  await user.paste(await screen.findByLabelText('Caffeine, mg'), '90');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('button', { name: 'Latte, 360 ml, 90 mg' })).toBeOnTheScreen();
});

test('gives consent under Privacy through the consent dialog', async () => {
  const user = await openSetting('Privacy');
  await user.press(await screen.findByRole('switch'));
  await user.press(await screen.findByRole('button', { name: 'Allow' }));
  expect(await screen.findByRole('switch')).toBeChecked();
});
