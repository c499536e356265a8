import { secondsInDay } from 'date-fns/constants';

import { normalizeNumerals } from '../amounts/decimal';

export interface ClockTime {
  /** `08:05:00` */
  time: string;
  /** `+01:00`, `Z`, or null when the cell names none. */
  utcOffset: string | null;
}

const PM_SOURCE = 'p\\.? ?m\\.?|午後|下午|오후';
const MERIDIEM_SOURCE = `a\\.? ?m\\.?|午前|上午|오전|${PM_SOURCE}`;
const PM_PATTERN = new RegExp(PM_SOURCE, 'i');
/** The start of `8:05`, `8h05`, `8.05 pm` or `8pm`, or a final `8.05` after a space. */
const TIME_START_PATTERN = new RegExp(
  `(?:(?:${MERIDIEM_SOURCE}) ?)?\\d{1,2}(?:[:h時]\\d\\d|(?:\\.?\\d\\d)? ?[ap]\\.? ?m\\b)| \\d{1,2}\\.\\d\\d$`,
  'i',
);
const TIME_PATTERN = new RegExp(
  `^(${MERIDIEM_SOURCE})? ?(\\d{1,2})(?:[:.h時]?(\\d\\d)(?:[:.](\\d\\d)(?:[.,]\\d+)?)?)? ?(?:(${MERIDIEM_SOURCE})|uhr|h|分)? ?([zug+-].*)?$`,
  'i',
);
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;

/** A spreadsheet's unformatted time. Two decimals are left out, because `0.25` is also a clock time. */
const DAY_FRACTION_PATTERN = /^0[.,](\d|\d{3,})$/;

export function padDigits(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Skips the conversion for ASCII text, where it would cost a callback per character. */
export function normalizeCellNumerals(cell: string): string {
  return /[^ -~]/.test(cell) ? normalizeNumerals(cell.normalize('NFKC')) : cell;
}

/** Splits a cell at the start of its time of day. A part that the cell lacks is an empty string. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const text = normalizeCellNumerals(cell);
  const timeIndex = text.search(TIME_START_PATTERN);
  if (timeIndex === -1) return { dateText: text, timeText: '' };
  return { dateText: text.slice(0, timeIndex), timeText: text.slice(timeIndex).trim() };
}

/** Reads `Z`, `UTC`, `+0100` and `UTC+1`. Returns null for any other text. */
export function parseUtcOffset(text: string): string | null {
  if (/^(z|utc|gmt)$/i.test(text)) return 'Z';
  const [, sign, hours, minutes = '00'] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return hours === undefined ? null : `${sign}${padDigits(hours)}:${minutes}`;
}

export function convertDayFraction(fraction: number): ClockTime {
  const seconds = Math.min(Math.round(fraction * secondsInDay), secondsInDay - 1);
  return { time: new Date(seconds * 1000).toISOString().slice(11, 19), utcOffset: null };
}

/** Reads a time on the 12-hour or the 24-hour clock. Returns null for any other text. */
export function parseClockTime(text: string): ClockTime | null {
  if (DAY_FRACTION_PATTERN.test(text)) return convertDayFraction(Number(text.replace(',', '.')));

  const [, prefix, hourText, minutes = '00', seconds = '00', suffix, offsetText] =
    TIME_PATTERN.exec(text) ?? [];
  const meridiem = prefix ?? suffix;
  const clockHour = Number(hourText);
  const isInRange = clockHour <= (meridiem ? 12 : 23) && Number(minutes) < 60 && Number(seconds) < 60;
  const utcOffset = offsetText === undefined ? null : parseUtcOffset(offsetText);
  if (!isInRange || (offsetText !== undefined && utcOffset === null)) return null;

  const hour = meridiem ? (clockHour % 12) + (PM_PATTERN.test(meridiem) ? 12 : 0) : clockHour;
  return { time: `${padDigits(hour)}:${minutes}:${seconds}`, utcOffset };
}
