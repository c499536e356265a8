import { fireEvent, screen } from '@testing-library/react-native';

import { renderDateTimePicker } from '../support/renderDateTimePicker';

function getNativePicker() {
  return screen.getByLabelText('Date and time');
}

function selectInstant(timestamp) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: Date.parse(timestamp) } });
}

test("shows the value and its maximum in the system's zone", async () => {
  await renderDateTimePicker({ maximumValue: '2027-01-14T10:00' });
  expect(getNativePicker().props).toMatchObject({
    mode: 'datetime',
    timeZoneName: 'Asia/Kathmandu',
    date: Date.parse('2027-01-13T09:45+05:45'),
    maximumDate: Date.parse('2027-01-14T10:00+05:45'),
  });
});

test.each([
  ['Asia/Kathmandu', '+05:45'],
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('reports the wall-clock time that is selected in %s', async (timeZone, offset) => {
  const { onChange } = await renderDateTimePicker({ timeZone });
  selectInstant(`2027-01-12T00:05${offset}`);
  expect(onChange).toHaveBeenCalledWith('2027-01-12T00:05');
});

test('stays open after a selection', async () => {
  const { onClose } = await renderDateTimePicker();
  selectInstant('2027-01-12T00:05Z');
  expect(onClose).not.toHaveBeenCalled();
});

test('shows a time of day that a clock change skips on its date', async () => {
  await renderDateTimePicker({ timeZone: 'America/New_York', mode: 'time', value: '2027-03-14T02:30' });
  expect(getNativePicker().props).toMatchObject({
    timeZoneName: 'UTC',
    date: Date.parse('2027-03-14T02:30Z'),
  });
});

test.each([
  [true, 'de-DE@hours=h23'],
  [false, 'de-DE@hours=h12'],
])('passes uses24HourClock %s as the locale identifier %s', async (uses24HourClock, expected) => {
  await renderDateTimePicker({ locale: 'de-DE', uses24HourClock });
  expect(getNativePicker().props.locale).toBe(expected);
});
