import * as z from 'zod/mini';

import { sortRecordsByTime } from '@/lib/records/records';
import { getYearRange, listDates } from '@/lib/time/dates';
import { type CoffeeRecord, recordSchema } from '@/schemas/record.schema';
import type { DateRange, LocalDate } from '@/types/time.types';

import {
  createChange,
  defineListEntry,
  defineValueEntry,
  type StoreChange,
  type StoreEntry,
} from '../store/entry';
import type { Store } from '../store/store';

export interface DayRecords {
  date: LocalDate;
  /** Sorted by time. */
  records: readonly CoffeeRecord[];
}

const DAY_KEY_PREFIX = 'day/';

/** Without a JIT, the uncompiled schema takes most of the time that reading a day costs. */
const compiledRecordSchema = z.compile(recordSchema);

/** The years that have had a record, ascending. It lets the history be iterated without listing every key. */
export const YEAR_INDEX_ENTRY = defineValueEntry('years', z.array(z.string().check(z.regex(/^\d{4}$/))));

export function getDayEntry(date: LocalDate): StoreEntry<readonly CoffeeRecord[]> {
  return defineListEntry(DAY_KEY_PREFIX + date, compiledRecordSchema);
}

/** Returns the date whose records `key` holds, or null for any other key. */
export function parseDayKey(key: string): LocalDate | null {
  return key.startsWith(DAY_KEY_PREFIX) ? key.slice(DAY_KEY_PREFIX.length) : null;
}

export function buildYearIndex(keys: readonly string[]): string[] {
  const years = keys.map((key) => parseDayKey(key)?.slice(0, 4)).filter((year) => year !== undefined);
  return [...new Set(years)].sort();
}

function readYears(store: Store): string[] {
  return store.read(YEAR_INDEX_ENTRY) ?? buildYearIndex(store.listKeys());
}

/** Returns the changes to write together with a record on `date`. */
export function createYearIndexChanges(store: Store, date: LocalDate): StoreChange[] {
  const year = date.slice(0, 4);
  if (store.read(YEAR_INDEX_ENTRY)?.includes(year)) return [];
  return [createChange(YEAR_INDEX_ENTRY, [...new Set([...readYears(store), year])].sort())];
}

export function createDayChange(date: LocalDate, records: readonly CoffeeRecord[]): StoreChange {
  return createChange(getDayEntry(date), records.length === 0 ? null : sortRecordsByTime(records));
}

export function readDayRecords(store: Store, date: LocalDate): readonly CoffeeRecord[] {
  return store.read(getDayEntry(date));
}

/** Returns every day of `range` in order, including the days without records. */
export function readDays(store: Store, range: DateRange): DayRecords[] {
  return listDates(range).map((date) => ({ date, records: readDayRecords(store, date) }));
}

/** Lazily yields the days that have records, newest first, starting at `maxDate`. */
export function* iterateDaysDescending(
  store: Store,
  maxDate: LocalDate = '9999-12-31',
): Generator<DayRecords> {
  for (const year of [...readYears(store)].reverse()) {
    const { startDate, endDate } = getYearRange(`${year}-01-01`);
    if (startDate > maxDate) continue;
    for (const date of listDates({ startDate, endDate: endDate < maxDate ? endDate : maxDate }).reverse()) {
      const records = readDayRecords(store, date);
      if (records.length > 0) yield { date, records };
    }
  }
}

/** Searches backwards from `today` first, where a record is found soonest. */
export function hasAnyRecord(store: Store, today: LocalDate): boolean {
  return !iterateDaysDescending(store, today).next().done || !iterateDaysDescending(store).next().done;
}
