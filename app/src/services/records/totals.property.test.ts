import { buildRecord } from '@test/builders';
import { createFakeDisk, openFakeServices } from '@test/fakeDevice';
import fc from 'fast-check';

import { sumRecords } from '@/lib/records/totals';
import { summarizePeriod, summarizeSubperiods } from '@/lib/stats/periodSummary';
import { getMonthRange, getPeriodRange } from '@/lib/time/dates';

import { readDayRecords, readDays } from './day.service';
import { deleteRecord, saveRecord } from './record.service';

/** Dates on both sides of a week, month and year boundary. */
const DATES = [
  '2026-12-27',
  '2026-12-31',
  '2027-01-01',
  '2027-01-03',
  '2027-01-04',
  '2027-01-31',
  '2027-02-01',
];
const CURRENCIES = ['JPY', 'KWD', 'USD'];

const fieldsArbitrary = fc.record({
  localDate: fc.constantFrom(...DATES),
  caffeineMg: fc.nat(10_000).map((tenths) => tenths / 10),
  sugarG: fc.nat(2000).map((tenths) => tenths / 10),
  priceMinor: fc.nat(999_999),
  currency: fc.constantFrom(...CURRENCIES),
});
const operationsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('create', 'create', 'edit', 'delete', 'restart'),
    index: fc.nat(),
    fields: fieldsArbitrary,
  }),
  { maxLength: 25, size: 'max' },
);

/** Applies `operations` to a store, and to a plain array that serves as the reference. */
function applyOperations(operations) {
  const disk = createFakeDisk();
  let { store } = openFakeServices(disk);
  const records = [];
  for (const { kind, index, fields } of operations) {
    const targetIndex = index % records.length;
    const target = records[targetIndex];
    if (kind === 'restart') {
      store = openFakeServices(disk).store;
    } else if (kind === 'create' || target === undefined) {
      records.push(buildRecord(fields));
      saveRecord(store, records.at(-1));
    } else if (kind === 'edit') {
      records[targetIndex] = buildRecord({ ...fields, id: target.id });
      saveRecord(store, records[targetIndex], target.localDate);
    } else {
      records.splice(targetIndex, 1);
      deleteRecord(store, target);
    }
  }
  return { store, records };
}

/** Sums in integers, without any of the app's code. */
function getExpectedTotals(allRecords, { startDate, endDate = startDate }) {
  const records = allRecords.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
  const sumValues = (getValue) => records.reduce((sum, record) => sum + getValue(record), 0);
  return {
    cupCount: records.length,
    caffeineMg: sumValues(({ caffeineMg }) => Math.round(caffeineMg * 10)) / 10,
    sugarG: sumValues(({ sugarG }) => Math.round(sugarG * 10)) / 10,
    spend: CURRENCIES.map((currency) => ({
      currency,
      amountMinor: sumValues((record) => (record.currency === currency ? record.priceMinor : 0)),
    })).filter(({ amountMinor }) => amountMinor > 0),
  };
}

describe('after any run of creates, edits, deletes and restarts', () => {
  test('day totals equal a plain sum', () => {
    fc.assert(
      fc.property(operationsArbitrary, (operations) => {
        const { store, records } = applyOperations(operations);
        expect(DATES.map((date) => sumRecords(readDayRecords(store, date)))).toEqual(
          DATES.map((date) => getExpectedTotals(records, { startDate: date })),
        );
      }),
    );
  });

  test('calendar totals equal a plain sum', () => {
    fc.assert(
      fc.property(operationsArbitrary, fc.constantFrom(...DATES), (operations, date) => {
        const { store, records } = applyOperations(operations);
        const days = readDays(store, getMonthRange(date));
        expect(days.map((day) => sumRecords(day.records))).toEqual(
          days.map((day) => getExpectedTotals(records, { startDate: day.date })),
        );
      }),
    );
  });

  test('period and bar totals equal a plain sum', () => {
    const units = fc.constantFrom('week', 'month', 'year');
    fc.assert(
      fc.property(
        operationsArbitrary,
        units,
        fc.constantFrom(...DATES),
        fc.nat(6),
        (operations, unit, today, weekStartsOn) => {
          const { store, records } = applyOperations(operations);
          const range = getPeriodRange(unit, today, weekStartsOn);
          const storedRecords = readDays(store, range).flatMap((day) => day.records);
          const summaries = [
            summarizePeriod(storedRecords, range, today),
            ...summarizeSubperiods(storedRecords, unit, range, today),
          ];
          expect(summaries.map(({ totals }) => totals)).toEqual(
            summaries.map((summary) => getExpectedTotals(records, summary.range)),
          );
        },
      ),
    );
  });
});
