import { act, screen } from '@testing-library/react-native';

import { createCodedError, reactNativeModules } from '../support/nativeModules';
import { renderDateTimePicker } from '../support/renderDateTimePicker';

const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = reactNativeModules;

/** Keeps `dialog` open until the returned function confirms it. */
function deferDialog(dialog, action) {
  let resolveDialog;
  dialog.open.mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
  return (timestamp) => act(async () => resolveDialog({ action, timestamp: Date.parse(timestamp) }));
}

test("opens the date dialog on the value and its maximum in the system's zone", async () => {
  await renderDateTimePicker({ maximumValue: '2027-01-14T10:00' });
  expect(dateDialog.open).toHaveBeenCalledWith(
    expect.objectContaining({
      timeZoneName: 'Asia/Kathmandu',
      value: Date.parse('2027-01-13T09:45+05:45'),
      maximumDate: Date.parse('2027-01-14T10:00+05:45'),
    }),
  );
});

test('opens the time dialog on the confirmed date', async () => {
  const confirmDate = deferDialog(dateDialog, 'dateSetAction');
  await renderDateTimePicker({ uses24HourClock: true });
  expect(timeDialog.open).not.toHaveBeenCalled();
  await confirmDate('2027-01-10T09:45+05:45');
  expect(timeDialog.open).toHaveBeenCalledWith(
    expect.objectContaining({
      timeZoneName: 'Asia/Kathmandu',
      value: Date.parse('2027-01-10T09:45+05:45'),
      is24Hour: true,
    }),
  );
});

test('reports one wall-clock time and closes after both dialogs', async () => {
  const confirmTime = deferDialog(timeDialog, 'timeSetAction');
  const { onChange, onClose } = await renderDateTimePicker();
  await confirmTime('2027-01-13T00:05+05:45');
  expect(onChange.mock.calls).toEqual([['2027-01-13T00:05']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opens only the time dialog in time mode', async () => {
  const { onChange } = await renderDateTimePicker({ mode: 'time' });
  expect(dateDialog.open).not.toHaveBeenCalled();
  expect(onChange).toHaveBeenCalledWith('2027-01-13T09:45');
});

describe.each([
  ['date', dateDialog],
  ['time', timeDialog],
])('the %s dialog', (mode, dialog) => {
  test('closes the picker without a change when it is canceled', async () => {
    dialog.open.mockResolvedValue({ action: 'dismissedAction' });
    const { onChange, onClose } = await renderDateTimePicker();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes the picker when it cannot open', async () => {
    dialog.open.mockRejectedValue(createCodedError('E_NO_ACTIVITY'));
    const { onClose } = await renderDateTimePicker();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('is dismissed when the picker unmounts', async () => {
    deferDialog(dialog, `${mode}SetAction`);
    await renderDateTimePicker();
    await screen.unmountAsync();
    expect(dialog.dismiss).toHaveBeenCalled();
  });
});

test('keeps an open dialog across a render, and reports to the latest onChange', async () => {
  const confirmDate = deferDialog(dateDialog, 'dateSetAction');
  const { updateProps } = await renderDateTimePicker();
  const onChange = jest.fn();
  await updateProps({ onChange });
  await confirmDate('2027-01-10T09:45+05:45');
  expect(dateDialog.open).toHaveBeenCalledTimes(1);
  expect(onChange).toHaveBeenCalledWith('2027-01-10T09:45');
});
