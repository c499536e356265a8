import type { LocalDate } from '@/types/time.types';

import { type RecordTime, toRecordTime } from '../records/records';
import { shiftDate } from '../time/dates';
import { toInstantMs } from '../time/timeZone';
import type { DateOrder, DateReader } from './dateCell';
import type { RowReader } from './rowReader';
import {
  type ClockTime,
  convertDayFraction,
  parseClockTime,
  parseUtcOffset,
  splitDateTime,
} from './timeCell';

const DEFAULT_TIME: ClockTime = { time: '12:00:00', utcOffset: null };

/** A spreadsheet's unformatted date, from 1982 to 2064: the days since `SPREADSHEET_EPOCH`. */
const SERIAL_DATE_PATTERN = /^([3-5]\d{4})(?:[.,](\d+))?$/;
const SPREADSHEET_EPOCH = '1899-12-30';

/** Seconds or milliseconds since 1970. */
const UNIX_TIME_PATTERN = /^(1\d{9})(?:\d{3}|\.\d+)?$/;

interface TimeFormat {
  dateReader: DateReader;
  dateOrder: DateOrder;
  timeZone: string;
}

function readDateCell(row: RowReader, format: TimeFormat): { date: LocalDate; clockTime: ClockTime | null } {
  const { dateText, timeText } = splitDateTime(row.getValueText('date'));
  const [, dayCount, fraction] = SERIAL_DATE_PATTERN.exec(dateText) ?? [];
  if (dayCount !== undefined) {
    return {
      date: shiftDate(SPREADSHEET_EPOCH, Number(dayCount)),
      clockTime: fraction === undefined ? null : convertDayFraction(Number(`0.${fraction}`)),
    };
  }

  const readings = format.dateReader.readDate(dateText);
  const date =
    readings[format.dateOrder] ??
    row.rejectCell('date', { rule: Object.values(readings).some(Boolean) ? 'mixedDateOrder' : 'date' });
  if (timeText === '') return { date, clockTime: null };
  return { date, clockTime: parseClockTime(timeText) ?? row.rejectCell('date', { rule: 'timestamp' }) };
}

function readTimeCell(row: RowReader): ClockTime | null {
  const cell = row.getValueText('time');
  if (cell === '') return null;
  // A timestamp, or a spreadsheet's time, has a date before it.
  const { dateText, timeText } = splitDateTime(cell);
  const hasDate = timeText !== '' && /\d[ ,T]*$/.test(dateText);
  return parseClockTime(hasDate ? timeText : dateText + timeText) ?? row.rejectCell('time', { rule: 'time' });
}

function readUtcOffset(row: RowReader): string | null {
  const cell = row.getValueText('utcOffset');
  if (cell !== '') return parseUtcOffset(cell) ?? row.rejectCell('utcOffset', { rule: 'invalid' });
  return parseUtcOffset(row.getHeaderUnit('time') || row.getHeaderUnit('date')) === 'Z' ? 'Z' : null;
}

/** A time keeps the UTC offset that it names. One in UTC or without an offset takes the device's zone. */
export function readRowTime(row: RowReader, format: TimeFormat): RecordTime {
  const { timeZone } = format;
  const [, unixSeconds] = UNIX_TIME_PATTERN.exec(row.getValueText('time') || row.getValueText('date')) ?? [];
  if (unixSeconds !== undefined) return toRecordTime(Number(unixSeconds) * 1000, timeZone);

  const dateCell = readDateCell(row, format);
  const clockTime = readTimeCell(row) ?? dateCell.clockTime ?? DEFAULT_TIME;
  const { time } = clockTime;
  const utcOffset = clockTime.utcOffset ?? readUtcOffset(row);
  // A UTC timestamp beside a date column can fall on another day than the local date does.
  const timestampDate =
    utcOffset === 'Z'
      ? format.dateReader.readDate(splitDateTime(row.getValueText('time')).dateText)[format.dateOrder]
      : null;
  const date = timestampDate ?? dateCell.date;

  if (utcOffset === 'Z') return toRecordTime(Date.parse(`${date}T${time}Z`), timeZone);
  if (utcOffset !== null) return { consumedAt: `${date}T${time}${utcOffset}`, localDate: date };
  const minuteMs = toInstantMs(`${date}T${time.slice(0, 5)}`, timeZone);
  return toRecordTime(minuteMs + Number(time.slice(6)) * 1000, timeZone);
}
