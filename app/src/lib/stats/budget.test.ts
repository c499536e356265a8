import { buildRecord } from '@test/builders';

import { getMonthRange } from '../time/dates';
import { getBudgetStatus } from './budget';
import { summarizePeriod } from './periodSummary';

/** The status of a $60 budget in April, which has 30 days. */
function getAprilStatus(records, today = '2027-04-10') {
  const aprilRecords = records.map((record) => buildRecord({ localDate: '2027-04-01', ...record }));
  const month = summarizePeriod(aprilRecords, getMonthRange('2027-04-01'), today);
  return getBudgetStatus({ amountMinor: 6000, currency: 'USD' }, month);
}

test('the projection extends the daily average to the end of the month', () => {
  expect(getAprilStatus([{ priceMinor: 1500 }])).toMatchObject({
    spentMinor: 1500,
    remainingMinor: 4500,
    projectedMinor: 4500,
  });
});

test('the remainder is negative over the budget', () => {
  expect(getAprilStatus([{ priceMinor: 6001 }]).remainingMinor).toBe(-1);
});

test('spend in another currency is listed and not counted', () => {
  expect(getAprilStatus([{ priceMinor: 1500 }, { priceMinor: 480, currency: 'JPY' }])).toMatchObject({
    spentMinor: 1500,
    excludedSpend: [{ amountMinor: 480, currency: 'JPY' }],
  });
});

test('a record dated tomorrow is spent but does not raise the average', () => {
  const status = getAprilStatus([{ priceMinor: 1000 }, { priceMinor: 500, localDate: '2027-04-11' }]);
  expect(status).toMatchObject({ spentMinor: 1500, projectedMinor: 3000 });
});

test('the projection is never below the amount spent', () => {
  expect(getAprilStatus([{ priceMinor: 500, localDate: '2027-04-11' }]).projectedMinor).toBe(500);
});

test.each(['2027-03-31', '2027-05-01'])('April has no projection on %s', (today) => {
  expect(getAprilStatus([{ priceMinor: 1500 }], today).projectedMinor).toBeNull();
});
