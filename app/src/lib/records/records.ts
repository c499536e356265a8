import { millisecondsInDay } from 'date-fns/constants';

import type { CoffeeRecord, DrinkValues } from '@/schemas/record.schema';
import type { LocalDate } from '@/types/time.types';

import { getDatePart, getTimePart, toInstantMs, toLocalDateTime, toZonedTimestamp } from '../time/timeZone';

export type RecordTime = Pick<CoffeeRecord, 'consumedAt' | 'localDate'>;

/** Returns the latest instant that a record's time may be set to. */
export function getMaxConsumedAtMs(nowMs: number): number {
  return nowMs + millisecondsInDay;
}

export function toRecordTime(instantMs: number, timeZone: string): RecordTime {
  const consumedAt = toZonedTimestamp(instantMs, timeZone);
  return { consumedAt, localDate: getDatePart(consumedAt) };
}

/** Returns the instant on `date` that has the current time of day. */
export function getInstantOnDate(date: LocalDate, nowMs: number, timeZone: string): number {
  const now = toLocalDateTime(nowMs, timeZone);
  return date === getDatePart(now) ? nowMs : toInstantMs(`${date}T${getTimePart(now)}`, timeZone);
}

/** Builds a record without notes or a photo. Copies only the drink's fields when `drink` is itself a record. */
export function createRecord(id: string, drink: DrinkValues, time: RecordTime, nowMs: number): CoffeeRecord {
  const timestamp = new Date(nowMs).toISOString();
  return {
    id,
    drinkName: drink.drinkName,
    consumedAt: time.consumedAt,
    localDate: time.localDate,
    cupSizeMl: drink.cupSizeMl,
    caffeineMg: drink.caffeineMg,
    sugarG: drink.sugarG,
    priceMinor: drink.priceMinor,
    currency: drink.currency,
    notes: '',
    photoUri: null,
    decoratedPhotoUri: null,
    presetId: drink.presetId,
    hasPresetName: drink.hasPresetName,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function sortRecordsByTime(records: readonly CoffeeRecord[]): CoffeeRecord[] {
  return [...records].sort(
    (first, second) =>
      Date.parse(first.consumedAt) - Date.parse(second.consumedAt) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}
