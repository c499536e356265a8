import { renderAsync } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { DateTimePicker } from '../../../device/dateTimePicker.device';

/** Renders the picker on a phone in `timeZone`. The engine keeps its own zone, as Hermes does after travel. */
export async function renderDateTimePicker({ timeZone = 'Asia/Kathmandu', ...overrides } = {}) {
  getCalendars.mockReturnValue([{ ...getCalendars()[0], timeZone }]);
  const props = {
    mode: 'datetime',
    value: '2027-01-13T09:45',
    accessibilityLabel: 'Date and time',
    locale: 'en-US',
    uses24HourClock: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  const { rerenderAsync } = await renderAsync(<DateTimePicker {...props} />);
  return { ...props, updateProps: (changes) => rerenderAsync(<DateTimePicker {...props} {...changes} />) };
}
