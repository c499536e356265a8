import { millisecondsInHour } from 'date-fns/constants';

import { shiftDate } from '@/lib/dates';
import { createRecord, toRecordTime } from '@/lib/records';
import { toInstantMs } from '@/lib/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { createDrink, type DemoContext } from './drinks';
import { WORKDAY_HABITS } from './habits';
import { createRandom } from './random';

const CUPS_PER_DAY = 5;
const LAST_CUP_TIME = '15:00';
const CUP_INTERVAL_MS = 2 * millisecondsInHour;

/**
 * Returns `recordCount` records at five cups a day, oldest first, ending at `context.nowMs`. They are generated
 * backwards, so histories of different lengths have identical recent days.
 */
export function createHistory(recordCount: number, context: DemoContext): CoffeeRecord[] {
  const { nowMs, timeZone, currency } = context;
  const random = createRandom();
  const today = toRecordTime(nowMs, timeZone).localDate;
  const records: CoffeeRecord[] = [];

  for (let date = today; records.length < recordCount; date = shiftDate(date, -1)) {
    const lastCupMs = toInstantMs(`${date}T${LAST_CUP_TIME}`, timeZone);
    for (let index = 0; index < CUPS_PER_DAY && records.length < recordCount; index++) {
      const instantMs = Math.min(lastCupMs - index * CUP_INTERVAL_MS, nowMs);
      const { presetIds, venue } = random.drawItem(WORKDAY_HABITS);
      const drink = createDrink(random.drawItem(presetIds), venue, currency);
      records.push(
        createRecord(`history-${date}-${index}`, drink, toRecordTime(instantMs, timeZone), instantMs),
      );
    }
  }
  return records.reverse();
}
