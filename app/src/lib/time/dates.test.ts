import { countDays, getPeriodRange, listDates, listMonthWeeks, shiftPeriod } from './dates';

it('moves from January 31 to February', () => {
  expect(shiftPeriod('month', '2027-01-31', 1)).toBe('2027-02-28');
});

it('ends a Monday week on its Sunday', () => {
  expect(getPeriodRange('week', '2027-01-17', 1)).toEqual({ startDate: '2027-01-11', endDate: '2027-01-17' });
});

it('starts a Sunday week on its Sunday', () => {
  expect(getPeriodRange('week', '2027-01-17', 0)).toEqual({ startDate: '2027-01-17', endDate: '2027-01-23' });
});

it('counts the days of a leap year', () => {
  expect(countDays(getPeriodRange('year', '2028-06-01', 1))).toBe(366);
});

it('lists each date once across a clock change', () => {
  expect(listDates({ startDate: '2026-03-28', endDate: '2026-03-30' })).toEqual([
    '2026-03-28',
    '2026-03-29',
    '2026-03-30',
  ]);
});

it.each([
  [1, [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']],
  [0, [null, null, null, null, null, '2027-01-01', '2027-01-02']],
])('pads the first row of the month grid when the week starts on day %d', (weekStartsOn, expected) => {
  expect(listMonthWeeks('2027-01-13', weekStartsOn)[0]).toEqual(expected);
});
