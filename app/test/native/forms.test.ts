import { fireEventAsync, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { launchApp, pressControls, resetPhone } from './support/launchApp';

const GOAL_LABEL = 'Daily caffeine goal, mg';

function performSliderAction(actionName) {
  return fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

let user;

beforeEach(async () => {
  resetPhone();
  user = await launchApp();
  await pressControls('Settings', /^Daily caffeine goal/);
});

test('a screen reader steps a slider and its field', async () => {
  await performSliderAction('increment');

  expect(screen.getByLabelText(GOAL_LABEL)).toHaveDisplayValue('410');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '410 mg' });
});

test("a screen reader cannot step below a slider's minimum", async () => {
  await user.paste(screen.getByLabelText(GOAL_LABEL), '15');

  await performSliderAction('decrement');

  expect(screen.getByLabelText(GOAL_LABEL)).toHaveDisplayValue('10');
});

test('a form avoids the keyboard with scroll insets on iOS and with padding on Android', () => {
  const layout = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);

  expect(layout.findByType(ScrollView).props.automaticallyAdjustKeyboardInsets).toBe(Platform.OS === 'ios');
  expect(layout.props.enabled).toBe(Platform.OS === 'android');
});

test('a number pad has a Done button', () => {
  expect(screen.getByLabelText(GOAL_LABEL)).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});
