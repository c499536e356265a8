import { millisecondsInHour } from 'date-fns/constants';

// A one-compartment model with first-order absorption and elimination. See docs/caffeine.md.

const ABSORPTION_RATE_PER_HOUR = 4.268;

export interface Dose {
  timeMs: number;
  caffeineMg: number;
}

export interface LevelSample {
  timeMs: number;
  levelMg: number;
}

function getEliminationRate(halfLifeHours: number): number {
  return Math.LN2 / halfLifeHours;
}

/** Returns Σ D·e^(−rate·t) over the doses taken at or before `timeMs`. */
function sumDecayedDoses(doses: readonly Dose[], timeMs: number, ratePerHour: number): number {
  let sumMg = 0;
  for (const dose of doses) {
    const elapsedHours = (timeMs - dose.timeMs) / millisecondsInHour;
    if (elapsedHours >= 0) sumMg += dose.caffeineMg * Math.exp(-ratePerHour * elapsedHours);
  }
  return sumMg;
}

/** Returns the absorbed caffeine that `doses` leave in the body at `timeMs`. */
export function getLevelMg(doses: readonly Dose[], timeMs: number, halfLifeHours: number): number {
  const eliminationRate = getEliminationRate(halfLifeHours);
  const eliminationTerm = sumDecayedDoses(doses, timeMs, eliminationRate);
  const absorptionTerm = sumDecayedDoses(doses, timeMs, ABSORPTION_RATE_PER_HOUR);
  const factor = ABSORPTION_RATE_PER_HOUR / (ABSORPTION_RATE_PER_HOUR - eliminationRate);
  return factor * (eliminationTerm - absorptionTerm);
}

/** Returns the time at which the level stops rising, given only the doses taken at or before `fromMs`. */
function getNextPeakTimeMs(doses: readonly Dose[], fromMs: number, halfLifeHours: number): number {
  const eliminationRate = getEliminationRate(halfLifeHours);
  const risingTerm = ABSORPTION_RATE_PER_HOUR * sumDecayedDoses(doses, fromMs, ABSORPTION_RATE_PER_HOUR);
  const fallingTerm = eliminationRate * sumDecayedDoses(doses, fromMs, eliminationRate);
  if (risingTerm <= fallingTerm) return fromMs;
  // The root of the derivative, which is proportional to risingTerm·e^(−ka·t) − fallingTerm·e^(−ke·t).
  const hoursToPeak = Math.log(risingTerm / fallingTerm) / (ABSORPTION_RATE_PER_HOUR - eliminationRate);
  return fromMs + hoursToPeak * millisecondsInHour;
}

/** Returns the highest level at or after `fromMs`. The level has at most one local maximum between two doses. */
export function findPeak(doses: readonly Dose[], fromMs: number, halfLifeHours: number): LevelSample {
  const laterDoseTimesMs = doses.map(({ timeMs }) => timeMs).filter((timeMs) => timeMs > fromMs);
  return [fromMs, ...laterDoseTimesMs]
    .map((startMs) => getNextPeakTimeMs(doses, startMs, halfLifeHours))
    .map((timeMs) => ({ timeMs, levelMg: getLevelMg(doses, timeMs, halfLifeHours) }))
    .reduce((peak, sample) => (sample.levelMg > peak.levelMg ? sample : peak));
}

/** Returns the time from a single dose to its peak, which does not depend on the dose's size. */
export function getTimeToPeakMs(halfLifeHours: number): number {
  return getNextPeakTimeMs([{ timeMs: 0, caffeineMg: 1 }], 0, halfLifeHours);
}
