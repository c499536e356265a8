import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate, LocalDateTime, LocalTime } from '@/types/time.types';

import { memoizeByJson } from '../memoize';

/** Uses numeric fields only: Hermes has no `longOffset` zone names, which time zone libraries depend on. */
const getNumericFormat = memoizeByJson(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

function getOffsetMinutes(instantMs: number, timeZone: string): number {
  const fields = getNumericFormat(timeZone).format(instantMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With `hour12: false`, some engines write midnight as hour 24.
  const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localMs / millisecondsInMinute - Math.floor(instantMs / millisecondsInMinute);
}

/** Returns an ISO timestamp that keeps the zone's UTC offset: `2026-01-31T20:25:00-08:00`. */
export function toZonedTimestamp(instantMs: number, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(instantMs, timeZone);
  const localPart = new Date(instantMs + offsetMinutes * millisecondsInMinute).toISOString().slice(0, 19);
  const offsetPart = new Date(Math.abs(offsetMinutes) * millisecondsInMinute).toISOString().slice(11, 16);
  return `${localPart}${offsetMinutes < 0 ? '-' : '+'}${offsetPart}`;
}

export function toLocalDateTime(instantMs: number, timeZone: string): LocalDateTime {
  return toZonedTimestamp(instantMs, timeZone).slice(0, 16);
}

/** A time that a clock change repeats resolves to its first occurrence, and a skipped time moves forward. */
export function toInstantMs(dateTime: LocalDateTime, timeZone: string): number {
  const localMs = Date.parse(`${dateTime}:00Z`);
  const offsetBefore = getOffsetMinutes(localMs - millisecondsInDay, timeZone);
  const offsetAfter = getOffsetMinutes(localMs + millisecondsInDay, timeZone);
  const isInEffect = (offset: number): boolean =>
    getOffsetMinutes(localMs - offset * millisecondsInMinute, timeZone) === offset;
  const isAfterChange = offsetBefore !== offsetAfter && !isInEffect(offsetBefore) && isInEffect(offsetAfter);
  return localMs - (isAfterChange ? offsetAfter : offsetBefore) * millisecondsInMinute;
}

/** Returns the clock time at which a cup was drunk. A `Z` timestamp has none, so it uses `timeZone`. */
export function getConsumedDateTime(consumedAt: string, timeZone: string): LocalDateTime {
  return consumedAt.endsWith('Z')
    ? toLocalDateTime(Date.parse(consumedAt), timeZone)
    : consumedAt.slice(0, 16);
}

export function getConsumedTime(consumedAt: string, timeZone: string): LocalTime {
  return getTimePart(getConsumedDateTime(consumedAt, timeZone));
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}
