import { getCalendars, getLocales, Weekday as CalendarWeekday } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { SystemSettings } from '@/types/device.types';
import type { Weekday } from '@/types/time.types';

export function readSystemSettings(): SystemSettings {
  const locales = getLocales();
  const [locale] = locales;
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
    timeZone: calendar.timeZone ?? 'UTC',
    weekStartsOn: ((calendar.firstWeekday ?? CalendarWeekday.SUNDAY) - CalendarWeekday.SUNDAY) as Weekday,
    uses24HourClock: calendar.uses24hourClock,
    fontScale: PixelRatio.getFontScale(),
  };
}
