import { buildRecord } from '@test/builders';
import { openFakeServices } from '@test/fakeDevice';
import fc from 'fast-check';

import { sumRecords } from '@/lib/records/totals';
import { toSearchTerms } from '@/lib/searchText';
import { shiftDate } from '@/lib/time/dates';

import { createDayChange, createYearIndexChanges, readDayRecords } from './day.service';
import { HistoryFeed } from './historyFeed.service';
import { deleteRecord, saveRecord } from './record.service';

beforeEach(() => {
  jest.useFakeTimers();
  // Every reading of the clock takes a millisecond, so a time slice covers a few days.
  let nowMs = 0;
  Date.now = () => nowMs++;
});

afterEach(() => jest.useRealTimers());

function createStore(records) {
  const { store } = openFakeServices();
  for (const record of records) {
    const date = record.localDate;
    store.write([
      createDayChange(date, [...readDayRecords(store, date), record]),
      ...createYearIndexChanges(store, date),
    ]);
  }
  return store;
}

/** One record a day, newest first. */
function buildDailyRecords(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildRecord({ localDate: shiftDate('2027-01-13', -index) }),
  );
}

function startFeed(store, query = '', view = 'cups') {
  const feed = new HistoryFeed(store, { view, terms: toSearchTerms(query) });
  const snapshots = [];
  const unsubscribe = feed.subscribe(() => snapshots.push(feed.getSnapshot()));
  return { feed, snapshots, unsubscribe };
}

function listItems(feed) {
  jest.runAllTimers();
  return feed.getSnapshot().items.map((item) => item.recordId ?? item.date);
}

test('lists cups newest first under a header for each day', () => {
  const store = createStore([
    buildRecord({ id: 'old', localDate: '2024-06-01' }),
    buildRecord({ id: 'noon', consumedAt: '2027-01-13T12:00:00+00:00' }),
    buildRecord({ id: 'morning', consumedAt: '2027-01-13T08:00:00+00:00' }),
  ]);
  expect(listItems(startFeed(store).feed)).toEqual(['2027-01-13', 'noon', 'morning', '2024-06-01', 'old']);
});

test('lists photos under a header for each month', () => {
  const store = createStore([
    buildRecord({ id: 'a', localDate: '2027-01-13', photoUri: 'image-a.jpg' }),
    buildRecord({ id: 'without-photo', localDate: '2027-01-12' }),
    buildRecord({ id: 'b', localDate: '2027-01-02', photoUri: 'image-b.jpg' }),
    buildRecord({ id: 'c', localDate: '2026-12-31', photoUri: 'image-c.jpg' }),
  ]);
  expect(listItems(startFeed(store, '', 'photos').feed)).toEqual(['2027-01-01', 'a', 'b', '2026-12-01', 'c']);
});

test('requires every term, in the name or the notes', () => {
  const store = createStore([
    buildRecord({ id: 'both', drinkName: 'Café crème', notes: 'Lyon station' }),
    buildRecord({ id: 'name-only', drinkName: 'Café crème' }),
  ]);
  expect(listItems(startFeed(store, ' LYON  creme').feed)).toEqual(['2027-01-13', 'both']);
});

test('reads as many keys to open a long history as a short one', () => {
  const readCounts = [100, 2000].map((dayCount) => {
    const store = createStore(buildDailyRecords(dayCount));
    const read = jest.spyOn(store, 'read');
    listItems(startFeed(store).feed);
    return read.mock.calls.length;
  });
  expect(readCounts[1]).toBe(readCounts[0]);
});

test('publishes the first matches before the search has finished', () => {
  const { items, totals } = startFeed(createStore(buildDailyRecords(200)), 'latte').feed.getSnapshot();
  expect(items.length).toBeGreaterThan(0);
  expect(totals.isFinal).toBe(false);
});

test('totals every match but lists one page', () => {
  const { feed } = startFeed(createStore(buildDailyRecords(200)), 'latte');
  expect(listItems(feed)).toHaveLength(60);
  expect(feed.getSnapshot().totals).toEqual({
    cupCount: 200,
    spend: [{ currency: 'USD', amountMinor: 95_000 }],
    isFinal: true,
  });
});

test('stops searching when its listener leaves', () => {
  const { unsubscribe } = startFeed(createStore(buildDailyRecords(200)), 'latte');
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

test('never shortens the list while it catches up with a delete', () => {
  const records = buildDailyRecords(200);
  const store = createStore(records);
  const { feed, snapshots } = startFeed(store);
  listItems(feed);
  feed.loadNextPage();
  const itemCount = listItems(feed).length;
  snapshots.length = 0;

  deleteRecord(store, records[50]);

  expect(listItems(feed)).not.toContain(records[50].id);
  expect(snapshots.map(({ items }) => items.length)).toEqual([itemCount]);
});

test('updates the totals after an edit beyond the listed page', () => {
  const records = buildDailyRecords(200);
  const store = createStore(records);
  const { feed } = startFeed(store, 'latte');
  jest.runAllTimers();

  saveRecord(store, { ...records[150], drinkName: 'Mocha' });
  jest.runAllTimers();

  expect(feed.getSnapshot().totals).toMatchObject({ cupCount: 199, isFinal: true });
});

test('lists and counts each match once, however paging and totaling interleave', () => {
  const recordArbitrary = fc
    .record({
      localDate: fc.nat(120).map((dayCount) => shiftDate('2027-01-13', -dayCount)),
      drinkName: fc.constantFrom('Latte', 'Iced latte', 'Mocha'),
      currency: fc.constantFrom('USD', 'JPY'),
      priceMinor: fc.nat(900),
    })
    .map(buildRecord);
  const recordsArbitrary = fc.array(recordArbitrary, { minLength: 100, maxLength: 200 });

  fc.assert(
    fc.property(recordsArbitrary, fc.integer({ min: 1, max: 12 }), (records, slicesPerPage) => {
      const { feed } = startFeed(createStore(records), 'latte');
      while (!feed.getSnapshot().isListComplete) {
        jest.advanceTimersToNextTimer(slicesPerPage);
        feed.loadNextPage();
      }
      const matches = records.filter(({ drinkName }) => drinkName !== 'Mocha');
      const { items, totals } = feed.getSnapshot();
      expect(items.flatMap(({ recordId }) => recordId ?? []).sort()).toEqual(
        matches.map(({ id }) => id).sort(),
      );
      expect(totals).toEqual({ cupCount: matches.length, spend: sumRecords(matches).spend, isFinal: true });
    }),
    { numRuns: 25 },
  );
});
