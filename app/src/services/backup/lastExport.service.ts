import { shiftDate } from '@/lib/time/dates';
import { getDatePart, toZonedTimestamp } from '@/lib/time/timeZone';
import { timestampSchema } from '@/schemas/fields.schema';
import type { LocalDate } from '@/types/time.types';

import { iterateDaysDescending } from '../records/day.service';
import { createChange, defineValueEntry } from '../store/entry';
import type { Store } from '../store/store';

const REMINDER_DAY_COUNT = 30;

/** When a backup was last handed to the share sheet, with the UTC offset of that moment. */
const LAST_EXPORT_ENTRY = defineValueEntry('lastExportedAt', timestampSchema);

interface ExportStatus {
  lastExportDate: LocalDate | null;
  isReminderDue: boolean;
}

export function storeExportTime(store: Store, nowMs: number, timeZone: string): void {
  store.write([createChange(LAST_EXPORT_ENTRY, toZonedTimestamp(nowMs, timeZone))]);
}

/** Reads only the days from `exportedAt` on, and stops at the first match. */
function hasRecordSince(store: Store, exportedAt: string, today: LocalDate): boolean {
  for (const { date, records } of iterateDaysDescending(store, today)) {
    if (records.some(({ updatedAt }) => Date.parse(updatedAt) > Date.parse(exportedAt))) return true;
    if (date < getDatePart(exportedAt)) break;
  }
  return false;
}

/** Without any export, the reminder's 30 days count from the first record. */
export function readExportStatus(store: Store, today: LocalDate): ExportStatus {
  const exportedAt = store.read(LAST_EXPORT_ENTRY);
  const thresholdDate = shiftDate(today, -REMINDER_DAY_COUNT);
  if (exportedAt === null)
    return { lastExportDate: null, isReminderDue: !iterateDaysDescending(store, thresholdDate).next().done };

  const lastExportDate = getDatePart(exportedAt);
  return {
    lastExportDate,
    isReminderDue: lastExportDate <= thresholdDate && hasRecordSince(store, exportedAt, today),
  };
}
