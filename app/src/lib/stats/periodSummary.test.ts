import { buildRecord } from '@test/builders';

import { getMonthRange, getPeriodRange, getWeekRange, getYearRange } from '../time/dates';
import { getDailyAverage } from './measures';
import {
  countDaysWithinGoal,
  getComparisonRange,
  summarizePeriod,
  summarizeSubperiods,
} from './periodSummary';

const CAFFEINE = { kind: 'caffeine' };
/** A Wednesday, the third day of `WEEK`. */
const TODAY = '2027-01-13';
const WEEK = getWeekRange(TODAY, 1);

const buildRecords = (caffeineByDate) =>
  Object.entries(caffeineByDate).map(([localDate, caffeineMg]) => buildRecord({ localDate, caffeineMg }));

describe('summarizePeriod', () => {
  test('the average divides by the elapsed days, today included', () => {
    const summary = summarizePeriod(buildRecords({ '2027-01-11': 100, '2027-01-13': 200 }), WEEK, TODAY);
    expect(summary).toMatchObject({ elapsedDayCount: 3, totals: { cupCount: 2, caffeineMg: 300 } });
    expect(getDailyAverage(summary, CAFFEINE)).toBe(100);
  });

  test('a record dated tomorrow counts in the totals but not in the average', () => {
    const records = buildRecords({ '2027-01-11': 100, '2027-01-13': 200, '2027-01-14': 90 });
    const summary = summarizePeriod(records, WEEK, TODAY);
    expect(summary.totals).toMatchObject({ cupCount: 3, caffeineMg: 390 });
    expect(getDailyAverage(summary, CAFFEINE)).toBe(100);
  });

  test('a finished period divides by all of its days', () => {
    const summary = summarizePeriod(buildRecords({ '2027-01-11': 700 }), WEEK, '2027-02-01');
    expect(getDailyAverage(summary, CAFFEINE)).toBe(100);
  });

  test('a period that has not started has no average', () => {
    const summary = summarizePeriod(buildRecords({ '2027-01-11': 90 }), WEEK, '2027-01-10');
    expect(getDailyAverage(summary, CAFFEINE)).toBeNull();
  });

  test('a leap year has 366 days', () => {
    expect(summarizePeriod([], getYearRange('2024-06-01'), TODAY).elapsedDayCount).toBe(366);
  });

  test('the average spend is in whole minor units of one currency', () => {
    const records = [buildRecord({ priceMinor: 100 }), buildRecord({ priceMinor: 480, currency: 'JPY' })];
    expect(getDailyAverage(summarizePeriod(records, WEEK, TODAY), { kind: 'spend', currency: 'USD' })).toBe(
      33,
    );
  });
});

describe('summarizeSubperiods', () => {
  test('a week has one summary for each day, days without records included', () => {
    const days = summarizeSubperiods(buildRecords({ '2027-01-12': 100 }), 'week', WEEK, TODAY);
    expect(days.map(({ totals }) => totals.caffeineMg)).toEqual([0, 100, 0, 0, 0, 0, 0]);
  });

  test('each month of a year averages over its own elapsed days', () => {
    const records = buildRecords({ '2027-01-05': 310, '2027-02-05': 560, '2027-03-05': 300 });
    const months = summarizeSubperiods(records, 'year', getYearRange(TODAY), '2027-03-10');
    expect(months.map((month) => getDailyAverage(month, CAFFEINE))).toEqual([
      10,
      20,
      30,
      ...Array(9).fill(null),
    ]);
  });
});

describe('getComparisonRange', () => {
  test.each([
    ['week', '2027-01-13', '2027-01-04', '2027-01-06'],
    ['month', '2027-01-13', '2026-12-01', '2026-12-13'],
    ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
    ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
  ])('the current %s on %s is compared with %s to %s', (unit, today, startDate, endDate) => {
    expect(getComparisonRange(unit, getPeriodRange(unit, today, 1), today)).toEqual({ startDate, endDate });
  });

  test('a finished period is compared with the whole period before it', () => {
    expect(getComparisonRange('month', getMonthRange('2026-11-01'), TODAY)).toEqual(
      getMonthRange('2026-10-01'),
    );
  });
});

describe('countDaysWithinGoal', () => {
  test.each([
    ['counts days without records', {}, 3],
    ['counts a day exactly at the goal', { '2027-01-11': 400 }, 3],
    ['excludes a day over the goal', { '2027-01-11': 400.1 }, 2],
    ['ignores days after today', { '2027-01-14': 500 }, 3],
  ])('%s', (_name, caffeineByDate, expected) => {
    expect(countDaysWithinGoal(buildRecords(caffeineByDate), WEEK, TODAY, 400)).toBe(expected);
  });
});
