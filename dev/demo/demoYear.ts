import { millisecondsInMinute } from 'date-fns/constants';

import { createRecord, toRecordTime } from '@/lib/records/records';
import { listDates, shiftDate } from '@/lib/time/dates';
import { toInstantMs } from '@/lib/time/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { LocalDate } from '@/types/time.types';

import { createDrink, type DemoContext } from './drinks';
import { getWeekdayHabits, type Habit, NOTES_BY_VENUE, TODAY_HABITS, TRIP_HABITS } from './habits';
import { createRandom, type Random } from './random';

interface DayPlan {
  date: LocalDate;
  habits: Habit[];
  timeZone: string;
  currency: string;
}

const DAY_COUNT = 365;
const TRIP_START_DAYS_AGO = 40;
const TRIP_END_DAYS_AGO = 34;
const MAX_TIME_OFFSET_MINUTES = 25;
const NOTE_PROBABILITY = 0.15;

function planDay(date: LocalDate, today: LocalDate, { timeZone, currency }: DemoContext): DayPlan {
  if (date >= shiftDate(today, -TRIP_START_DAYS_AGO) && date <= shiftDate(today, -TRIP_END_DAYS_AGO)) {
    return currency === 'EUR'
      ? { date, habits: TRIP_HABITS, timeZone: 'Europe/London', currency: 'GBP' }
      : { date, habits: TRIP_HABITS, timeZone: 'Europe/Vienna', currency: 'EUR' };
  }
  return { date, habits: date === today ? TODAY_HABITS : getWeekdayHabits(date), timeZone, currency };
}

function createDayRecords({ date, habits, timeZone, currency }: DayPlan, random: Random): CoffeeRecord[] {
  return habits
    .filter(({ probability }) => random.drawBoolean(probability))
    .map(({ time, venue, presetIds }, index) => {
      const offsetMinutes = random.drawInteger(-MAX_TIME_OFFSET_MINUTES, MAX_TIME_OFFSET_MINUTES);
      const instantMs = toInstantMs(`${date}T${time}`, timeZone) + offsetMinutes * millisecondsInMinute;
      const drink = createDrink(random.drawItem(presetIds), venue, currency);
      return {
        ...createRecord(`demo-${date}-${index}`, drink, toRecordTime(instantMs, timeZone), instantMs),
        notes: random.drawBoolean(NOTE_PROBABILITY) ? random.drawItem(NOTES_BY_VENUE[venue]) : '',
      };
    });
}

/** Returns a year of one person's cups that ends at `context.nowMs`. */
export function createDemoYear(context: DemoContext): CoffeeRecord[] {
  const random = createRandom();
  const today = toRecordTime(context.nowMs, context.timeZone).localDate;
  return listDates({ startDate: shiftDate(today, 1 - DAY_COUNT), endDate: today })
    .flatMap((date) => createDayRecords(planDay(date, today, context), random))
    .filter(({ consumedAt }) => Date.parse(consumedAt) <= context.nowMs);
}
