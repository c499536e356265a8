import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { CoffeeRecord } from '@/schemas/record.schema';
import type { DateRange, LocalDate, LocalTime } from '@/types/time.types';

import { shiftDate } from '../time/dates';
import { getDatePart, toInstantMs, toLocalDateTime } from '../time/timeZone';
import { type Dose, findPeak, getTimeToPeakMs } from './caffeineModel';

export const LOW_LEVEL_LIMIT_MG = 27;
export const MODERATE_LEVEL_LIMIT_MG = 60;

/** A cup up to this long after a bedtime counts toward that night, and a later one toward the next. */
const ROLLOVER_DELAY_MS = 5 * millisecondsInHour;

/** After this many half-lives, less than 0.01% of a dose remains. */
const LOOKBACK_HALF_LIFE_COUNT = 14;

export type BedtimeBand = 'low' | 'moderate' | 'high';

/** The time span that belongs to one bedtime. `endMs` is exclusive, and is the next window's `startMs`. */
export interface BedtimeWindow {
  bedtimeDate: LocalDate;
  startMs: number;
  bedtimeMs: number;
  endMs: number;
}

/** Everything that an estimate for one bedtime depends on. */
export interface BedtimeModel {
  timeWindow: BedtimeWindow;
  /** The doses before `timeWindow.endMs`, earlier days included. */
  doses: readonly Dose[];
  halfLifeHours: number;
}

/** Returns the window that contains `instantMs`. */
export function getBedtimeWindow(instantMs: number, bedtime: LocalTime, timeZone: string): BedtimeWindow {
  const getBedtimeMs = (date: LocalDate): number => toInstantMs(`${date}T${bedtime}`, timeZone);
  let bedtimeDate = shiftDate(getDatePart(toLocalDateTime(instantMs, timeZone)), -1);
  while (getBedtimeMs(bedtimeDate) + ROLLOVER_DELAY_MS <= instantMs) bedtimeDate = shiftDate(bedtimeDate, 1);
  const bedtimeMs = getBedtimeMs(bedtimeDate);
  return {
    bedtimeDate,
    startMs: getBedtimeMs(shiftDate(bedtimeDate, -1)) + ROLLOVER_DELAY_MS,
    bedtimeMs,
    endMs: bedtimeMs + ROLLOVER_DELAY_MS,
  };
}

/** Returns the dates whose records can affect `timeWindow`, with a margin for records dated in another zone. */
export function getDoseDateRange({ bedtimeDate }: BedtimeWindow, halfLifeHours: number): DateRange {
  const lookbackDayCount = Math.ceil((LOOKBACK_HALF_LIFE_COUNT * halfLifeHours) / 24);
  return { startDate: shiftDate(bedtimeDate, -lookbackDayCount - 2), endDate: shiftDate(bedtimeDate, 2) };
}

export function toDose({ consumedAt, caffeineMg }: Pick<CoffeeRecord, 'consumedAt' | 'caffeineMg'>): Dose {
  return { timeMs: Date.parse(consumedAt), caffeineMg };
}

export function addDose(model: BedtimeModel, dose: Dose): BedtimeModel {
  return { ...model, doses: [...model.doses, dose] };
}

/** Returns the highest level from bedtime on, because a cup just before bedtime is not absorbed yet. */
export function getBedtimeLevelMg({ timeWindow, doses, halfLifeHours }: BedtimeModel): number {
  return findPeak(doses, timeWindow.bedtimeMs, halfLifeHours).levelMg;
}

export function getBedtimeBand(levelMg: number): BedtimeBand {
  if (levelMg < LOW_LEVEL_LIMIT_MG) return 'low';
  return levelMg <= MODERATE_LEVEL_LIMIT_MG ? 'moderate' : 'high';
}

/** Rounds to the nearest integer in the same band, so that a displayed level never contradicts its band. */
export function roundLevelMg(levelMg: number): number {
  const nearestMg = Math.round(levelMg);
  const band = getBedtimeBand(levelMg);
  if (band === 'low') return Math.min(nearestMg, LOW_LEVEL_LIMIT_MG - 1);
  return band === 'high' ? Math.max(nearestMg, MODERATE_LEVEL_LIMIT_MG + 1) : nearestMg;
}

/**
 * Returns the last minute at which a dose of `caffeineMg` keeps the bedtime level low: `timeWindow.bedtimeMs` when
 * every time up to bedtime does, and null when no time in the window does.
 */
export function findLatestDoseTimeMs(model: BedtimeModel, caffeineMg: number): number | null {
  const { timeWindow, doses, halfLifeHours } = model;
  if (caffeineMg === 0) return timeWindow.bedtimeMs;
  const toMinute = (timeMs: number): number => Math.round(timeMs / millisecondsInMinute);
  const isLevelLow = (minute: number): boolean =>
    getBedtimeLevelMg(addDose(model, { timeMs: minute * millisecondsInMinute, caffeineMg })) <
    LOW_LEVEL_LIMIT_MG;

  // The level grows with the dose's time until the dose peaks together with the other doses.
  const worstTimeMs =
    findPeak(doses, timeWindow.bedtimeMs, halfLifeHours).timeMs - getTimeToPeakMs(halfLifeHours);
  let passingMinute = toMinute(timeWindow.startMs);
  let failingMinute = toMinute(Math.min(worstTimeMs, timeWindow.bedtimeMs));
  if (isLevelLow(failingMinute)) return timeWindow.bedtimeMs;
  if (!isLevelLow(passingMinute)) return null;

  while (failingMinute - passingMinute > 1) {
    const middleMinute = Math.floor((passingMinute + failingMinute) / 2);
    if (isLevelLow(middleMinute)) passingMinute = middleMinute;
    else failingMinute = middleMinute;
  }
  return passingMinute * millisecondsInMinute;
}
