import { millisecondsInHour } from 'date-fns/constants';

import { createRecord, toRecordTime } from '@/lib/records/records';
import { shiftDate } from '@/lib/time/dates';
import { toInstantMs } from '@/lib/time/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { createDrink, type DemoContext } from './drinks';
import { WORKDAY_HABITS } from './habits';
import { createRandom } from './random';

interface HistoryOptions extends DemoContext {
  /** From 1 to 8. The default is 5. */
  cupsPerDay?: number;
  seed?: number;
}

const LAST_CUP_TIME = '15:00';
const CUP_INTERVAL_MS = 2 * millisecondsInHour;

/**
 * Returns `recordCount` records, oldest first, ending at `options.nowMs`. They are generated backwards,
 * so histories of different lengths have identical recent days.
 */
export function createHistory(recordCount: number, options: HistoryOptions): CoffeeRecord[] {
  const { nowMs, timeZone, currency, cupsPerDay = 5, seed } = options;
  const random = createRandom(seed);
  const today = toRecordTime(nowMs, timeZone).localDate;
  const records: CoffeeRecord[] = [];

  for (let date = today; records.length < recordCount; date = shiftDate(date, -1)) {
    const lastCupMs = toInstantMs(`${date}T${LAST_CUP_TIME}`, timeZone);
    for (let index = 0; index < cupsPerDay && records.length < recordCount; index++) {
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
