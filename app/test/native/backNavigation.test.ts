import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { launchApp, pressControls, resetPhone } from './support/launchApp';

/** Sends the event of Android's back button, or of a back swipe that iOS has canceled on a guarded screen. */
function triggerSystemBack() {
  if (Platform.OS === 'android') return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  return fireEventAsync(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

beforeEach(async () => {
  resetPhone();
  await launchApp();
  await pressControls('Add record', 'Latte');
  await triggerSystemBack();
});

test("the system's back action keeps a changed form until the user answers", async () => {
  await pressControls('Keep editing');

  expect(screen.getByLabelText('Drink name')).toHaveDisplayValue('Latte');
});

test("Discard completes the system's back action", async () => {
  await pressControls('Discard');

  expect(screen.getByLabelText('0 of 400 mg, 0%')).toBeOnTheScreen();
});
