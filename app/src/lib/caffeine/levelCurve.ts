import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalTime } from '@/types/time.types';

import { shiftDate } from '../time/dates';
import { toInstantMs } from '../time/timeZone';
import type { BedtimeModel, BedtimeWindow } from './bedtime';
import { getLevelMg, type LevelSample } from './caffeineModel';

const SAMPLE_INTERVAL_MS = 5 * millisecondsInMinute;

/** Samples the level from `startMs` to `endMs`, both included. */
export function sampleLevels(
  { doses, halfLifeHours }: BedtimeModel,
  startMs: number,
  endMs: number,
): LevelSample[] {
  const intervalCount = Math.ceil((endMs - startMs) / SAMPLE_INTERVAL_MS);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const timeMs = Math.min(startMs + index * SAMPLE_INTERVAL_MS, endMs);
    return { timeMs, levelMg: getLevelMg(doses, timeMs, halfLifeHours) };
  });
}

/** Returns 0 at the start of the window and 1 at its end. */
export function toWindowFraction({ startMs, endMs }: BedtimeWindow, timeMs: number): number {
  return (timeMs - startMs) / (endMs - startMs);
}

/** The inverse of `toWindowFraction`, rounded to the sample interval. */
export function toWindowTimeMs({ startMs, endMs }: BedtimeWindow, fraction: number): number {
  return startMs + Math.round((fraction * (endMs - startMs)) / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
}

/** Returns the instants inside `timeWindow` at which the clock shows one of the ascending `times`. */
export function listClockInstants(
  timeWindow: BedtimeWindow,
  times: readonly LocalTime[],
  timeZone: string,
): number[] {
  return [-1, 0, 1]
    .map((dayOffset) => shiftDate(timeWindow.bedtimeDate, dayOffset))
    .flatMap((date) => times.map((time) => toInstantMs(`${date}T${time}`, timeZone)))
    .filter((instantMs) => instantMs >= timeWindow.startMs && instantMs < timeWindow.endMs);
}

/** Returns the level's direction over the next sample interval, or null while it rounds to zero. */
export function getLevelTrend(
  { doses, halfLifeHours }: BedtimeModel,
  timeMs: number,
): 'rising' | 'falling' | null {
  const levelMg = getLevelMg(doses, timeMs, halfLifeHours);
  if (getLevelMg(doses, timeMs + SAMPLE_INTERVAL_MS, halfLifeHours) > levelMg) return 'rising';
  return Math.round(levelMg) === 0 ? null : 'falling';
}
