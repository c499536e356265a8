import { getCalendars, getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

import { readSystemSettings } from '../../../device/systemSettings.device';

const [defaultLocale] = getLocales();
const [defaultCalendar] = getCalendars();

test('reads every language, and the region settings of the first one', () => {
  const swissLocale = {
    languageTag: 'de-CH',
    regionCode: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: '.',
    digitGroupingSeparator: '’',
  };
  getLocales.mockReturnValueOnce([swissLocale, defaultLocale]);
  expect(readSystemSettings()).toMatchObject({
    languageTags: ['de-CH', 'en-US'],
    regionCode: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: '.',
    groupingSeparator: '’',
  });
});

test('reads a language without a region as having no currency', () => {
  getLocales.mockReturnValueOnce([{ ...defaultLocale, regionCode: null, currencyCode: null }]);
  expect(readSystemSettings()).toMatchObject({ regionCode: null, currencyCode: null });
});

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('converts %s from firstWeekday %i to weekStartsOn %i', (_name, firstWeekday, expected) => {
  getCalendars.mockReturnValueOnce([{ ...defaultCalendar, firstWeekday }]);
  expect(readSystemSettings().weekStartsOn).toBe(expected);
});

test('reads a changed time zone without a restart', () => {
  readSystemSettings();
  getCalendars.mockReturnValueOnce([{ ...defaultCalendar, timeZone: 'Asia/Tokyo' }]);
  expect(readSystemSettings().timeZone).toBe('Asia/Tokyo');
});

test('reads the font scale', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(1.35);
  expect(readSystemSettings().fontScale).toBe(1.35);
});
