import type { NumberSeparators } from '@/types/device.types';
import type { LocalDate, LocalTime } from '@/types/time.types';

import { getFractionDigits, type Money, toMajorUnits } from '../amounts/money';
import { memoizeByJson } from '../memoize';

const DATE_STYLES = {
  /** Wednesday, January 13 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** Wed, Jan 13 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  mediumWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 13 */
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthWithYear: { month: 'long', year: 'numeric' },
  narrowMonth: { month: 'narrow' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatPercent(percent: number): string;
  formatMoney(money: Money): string;
  formatCurrencyName(currency: string): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(time: LocalTime): string;
}

/** With its default matcher, Hermes on Android replaces a tag such as `de-US` with the device's language. */
const LOCALE_MATCHING = { localeMatcher: 'lookup' } as const;

function createNumberFormat(locale: string, options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
  return new Intl.NumberFormat(locale, { ...options, ...LOCALE_MATCHING });
}

function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, {
    ...options,
    ...LOCALE_MATCHING,
    timeZone: 'UTC',
    calendar: 'gregory',
  });
}

export function createFormatter(locale: string, uses24HourClock: boolean): Formatter {
  // Creating an Intl formatter costs far more than using one, above all on Hermes.
  const getNumberFormat = memoizeByJson((options: Intl.NumberFormatOptions) =>
    createNumberFormat(locale, options),
  );
  const getDateFormat = memoizeByJson((options: Intl.DateTimeFormatOptions) =>
    createDateFormat(locale, options),
  );
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  const formatCurrency = (amount: number, options: Intl.NumberFormatOptions, digitCount: number): string =>
    getNumberFormat({
      ...options,
      style: 'currency',
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).format(amount);

  return {
    formatNumber: (value, maximumFractionDigits = 1) =>
      getNumberFormat({ maximumFractionDigits }).format(value),
    formatPercent: (percent) => getNumberFormat({ style: 'percent' }).format(percent / 100),
    formatMoney: ({ amountMinor, currency }) =>
      formatCurrency(toMajorUnits(amountMinor, currency), { currency }, getFractionDigits(currency)),
    // Hermes has no Intl.DisplayNames, so the name is cut from an amount such as "1 euro".
    formatCurrencyName: (currency) =>
      formatCurrency(1, { currency, currencyDisplay: 'name' }, 0).replace('1', '').trim(),
    formatDate: (date, style) => getDateFormat(DATE_STYLES[style]).format(Date.parse(date)),
    formatTime: (time) => getDateFormat(timeOptions).format(Date.parse(`2000-01-01T${time}:00Z`)),
  };
}

export function getLocaleSeparators(locale: string): NumberSeparators {
  const marks = createNumberFormat(locale).format(12345.6).match(/\D/g) ?? [];
  return { groupingSeparator: marks.at(-2) ?? ' ', decimalSeparator: marks.at(-1) ?? '.' };
}

export function is24HourLocale(locale: string): boolean {
  const format = createDateFormat(locale, { hour: 'numeric' });
  return format.format(Date.parse('2000-01-01T13:00:00Z')).includes('13');
}

/** Many languages write month and weekday names in lower case, except at the start of a title. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
