import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DateRange, LocalDate, PeriodUnit, Weekday } from '@/types/time.types';

const DAY_NUMBERS = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

/** The inverse of `parseISO`. Both use the engine's zone, so the zone and its clock changes cancel out. */
function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function containsDate({ startDate, endDate }: DateRange, date: LocalDate): boolean {
  return date >= startDate && date <= endDate;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Joins strings, because a `Date` for each day of a year is slow without a JIT. */
function listMonthDates(month: Date): LocalDate[] {
  const monthPrefix = toLocalDate(month).slice(0, 8);
  return DAY_NUMBERS.slice(0, getDaysInMonth(month)).map((dayNumber) => monthPrefix + dayNumber);
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return eachMonthOfInterval({ start: parseISO(startDate), end: parseISO(endDate) })
    .flatMap(listMonthDates)
    .filter((date) => date >= startDate && date <= endDate);
}

export function getWeekRange(date: LocalDate, weekStartsOn: Weekday): DateRange {
  const startDate = toLocalDate(startOfWeek(parseISO(date), { weekStartsOn }));
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return { startDate: `${date.slice(0, 7)}-01`, endDate: toLocalDate(lastDayOfMonth(parseISO(date))) };
}

export function getYearRange(date: LocalDate): DateRange {
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the week, month or year that contains `date`. */
export function getPeriodRange(unit: PeriodUnit, date: LocalDate, weekStartsOn: Weekday): DateRange {
  if (unit === 'week') return getWeekRange(date, weekStartsOn);
  return unit === 'month' ? getMonthRange(date) : getYearRange(date);
}

/** Moves `date` by whole periods. A day that the target month lacks becomes that month's last day. */
export function shiftPeriod(unit: PeriodUnit, date: LocalDate, periodCount: number): LocalDate {
  if (unit === 'week') return shiftDate(date, periodCount * 7);
  return toLocalDate(addMonths(parseISO(date), unit === 'month' ? periodCount : periodCount * 12));
}

/** Returns the weeks of the month that contains `date`, with null for the days of adjacent months. */
export function listMonthWeeks(date: LocalDate, weekStartsOn: Weekday): (LocalDate | null)[][] {
  const month = getMonthRange(date);
  const cells = listDates({
    startDate: getWeekRange(month.startDate, weekStartsOn).startDate,
    endDate: getWeekRange(month.endDate, weekStartsOn).endDate,
  }).map((cell) => (containsDate(month, cell) ? cell : null));
  return Array.from({ length: cells.length / 7 }, (_, index) => cells.slice(index * 7, index * 7 + 7));
}
