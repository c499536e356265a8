import { useNowMs, useSystemSettings } from '@/contexts/useSystem';
import { useDayRecords } from '@/hooks/useDays';
import { useUnreadableValues } from '@/hooks/useUnreadableValues';
import { getInstantOnDate, getMaxConsumedAtMs } from '@/lib/records/records';
import type { CoffeeRecord } from '@/schemas/record.schema';
import { parseDayKey } from '@/services/records/day.service';
import type { LocalDate } from '@/types/time.types';

interface Day {
  records: readonly CoffeeRecord[];
  hasUnreadableData: boolean;
  canAddRecord: boolean;
}

export function useDay(date: LocalDate): Day {
  const nowMs = useNowMs();
  const { timeZone } = useSystemSettings();
  const records = useDayRecords(date);
  const hasUnreadableData = useUnreadableValues().some(({ key }) => parseDayKey(key) === date);
  const canAddRecord = getInstantOnDate(date, nowMs, timeZone) <= getMaxConsumedAtMs(nowMs);
  return { records, hasUnreadableData, canAddRecord };
}
