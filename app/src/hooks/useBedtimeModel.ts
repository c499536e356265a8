import { useSettings } from '@/contexts/useSettings';
import { useSystemSettings } from '@/contexts/useSystem';
import { type BedtimeModel, getBedtimeWindow, getDoseDateRange, toDose } from '@/lib/caffeine/bedtime';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { useDays } from './useDays';

export interface StoredBedtimeModel extends BedtimeModel {
  /** The records inside the window. */
  records: CoffeeRecord[];
}

/** The model for the bedtime whose window contains `instantMs`, from every record but `excludedRecordId`. */
export function useBedtimeModel(instantMs: number, excludedRecordId?: string): StoredBedtimeModel {
  const { bedtime, halfLifeHours } = useSettings();
  const { timeZone } = useSystemSettings();
  const timeWindow = getBedtimeWindow(instantMs, bedtime, timeZone);
  const records = useDays(getDoseDateRange(timeWindow, halfLifeHours))
    .flatMap((day) => day.records)
    .filter(({ id, consumedAt }) => id !== excludedRecordId && Date.parse(consumedAt) < timeWindow.endMs);
  return {
    timeWindow,
    halfLifeHours,
    doses: records.map(toDose),
    records: records.filter(({ consumedAt }) => Date.parse(consumedAt) >= timeWindow.startMs),
  };
}
