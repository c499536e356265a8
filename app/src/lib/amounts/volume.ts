import type { VolumeUnit } from '@/schemas/settings.schema';

import { roundToTenth } from './rounding';

const ML_PER_US_FLUID_OUNCE = 29.5735295625;
const MIN_DISPLAYED_FLUID_OUNCES = 0.1;

export function toDisplayVolume(sizeMl: number, unit: VolumeUnit): number {
  if (unit === 'ml') return sizeMl;
  return Math.max(roundToTenth(sizeMl / ML_PER_US_FLUID_OUNCE), MIN_DISPLAYED_FLUID_OUNCES);
}

export function toMilliliters(volume: number, unit: VolumeUnit): number {
  return unit === 'ml' ? volume : Math.round(volume * ML_PER_US_FLUID_OUNCE);
}
