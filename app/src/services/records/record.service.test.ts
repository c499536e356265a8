import { buildRecord } from '@test/builders';
import { createFakeDisk, openFakeServices } from '@test/fakeDevice';
import fc from 'fast-check';

import { indexById } from '@/lib/grouping';
import { runCatching } from '@/lib/result';
import { listDates } from '@/lib/time/dates';

import { hasAnyRecord, iterateDaysDescending, readDayRecords } from './day.service';
import { deleteRecord, saveRecord } from './record.service';

const DATES = ['2026-12-31', '2027-01-12', '2027-01-13'];

function listRecords(store) {
  return [...iterateDaysDescending(store)].flatMap(({ records }) => records);
}

it('keeps a saved record across a restart', () => {
  const disk = createFakeDisk();
  const record = buildRecord();
  saveRecord(openFakeServices(disk).store, record);
  expect(listRecords(openFakeServices(disk).store)).toEqual([record]);
});

it('stores one record when the same id is saved twice', () => {
  const { store } = openFakeServices();
  const record = buildRecord();
  saveRecord(store, record);
  saveRecord(store, record);
  expect(listRecords(store)).toEqual([record]);
});

it('sorts the records of a day by time', () => {
  const { store } = openFakeServices();
  saveRecord(store, buildRecord({ id: 'afternoon', consumedAt: '2027-01-13T15:00:00+00:00' }));
  saveRecord(store, buildRecord({ id: 'morning', consumedAt: '2027-01-13T07:00:00+00:00' }));
  expect(readDayRecords(store, '2027-01-13').map(({ id }) => id)).toEqual(['morning', 'afternoon']);
});

it('refuses a record that it could not read back', () => {
  const { store } = openFakeServices();
  expect(() => saveRecord(store, buildRecord({ caffeineMg: 1500 }))).toThrow();
  expect(listRecords(store)).toEqual([]);
});

it('has no record after the only one is deleted', () => {
  const { store } = openFakeServices();
  const record = buildRecord();
  saveRecord(store, record);
  deleteRecord(store, record);
  expect(hasAnyRecord(store, '2027-01-13')).toBe(false);
});

it('writes under 10 KB to move a record in a history of several years', () => {
  const { store, storage } = openFakeServices();
  for (const localDate of listDates({ startDate: '2024-01-01', endDate: '2027-01-13' })) {
    for (let cupIndex = 0; cupIndex < 4; cupIndex++) saveRecord(store, buildRecord({ localDate }));
  }
  const [record] = readDayRecords(store, '2027-01-13');
  const setSpy = jest.spyOn(storage, 'set');

  saveRecord(store, { ...record, localDate: '2027-01-12' }, record.localDate);

  expect(setSpy.mock.calls.flat().join('').length).toBeLessThan(10_000);
});

describe('a failing write', () => {
  it.each(['failWrite', 'failWritesFrom'])(
    'neither loses nor doubles a moved record: %s at every index',
    (fault) => {
      const record = buildRecord({ localDate: '2027-01-01' });
      const movedRecord = { ...record, localDate: '2026-12-31' };
      let writeOffset = 0;
      let disk;
      do {
        disk = createFakeDisk();
        const { store } = openFakeServices(disk);
        saveRecord(store, record);

        disk[fault](writeOffset++);
        const { ok } = runCatching(() => saveRecord(store, movedRecord, record.localDate));
        const expected = [ok ? movedRecord : record];

        expect(listRecords(store)).toEqual(expected);
        disk.clearFaults();
        expect(listRecords(openFakeServices(disk).store)).toEqual(expected);
      } while (disk.failedWriteCount > 0);
      expect(writeOffset).toBeGreaterThan(3);
    },
  );

  it('leaves exactly the acknowledged writes after any sequence of operations, faults and restarts', () => {
    const operations = fc.array(
      fc.record({
        id: fc.constantFrom('a', 'b', 'c'),
        localDate: fc.constantFrom(...DATES),
        caffeineMg: fc.nat(1000),
        isDelete: fc.boolean(),
        fault: fc.constantFrom('failWrite', 'failWritesFrom', 'clearFaults'),
        writeOffset: fc.nat(5),
        shouldRestart: fc.boolean(),
      }),
      { maxLength: 40, size: 'max' },
    );
    fc.assert(
      fc.property(operations, (sequence) => {
        const disk = createFakeDisk();
        const expected = new Map();
        let { store } = openFakeServices(disk);
        for (const { id, localDate, caffeineMg, isDelete, fault, writeOffset, shouldRestart } of sequence) {
          const storedRecord = expected.get(id);
          const record = buildRecord({ id, localDate, caffeineMg });
          disk[fault](writeOffset);
          if (isDelete && storedRecord) {
            if (runCatching(() => deleteRecord(store, storedRecord)).ok) expected.delete(id);
          } else if (runCatching(() => saveRecord(store, record, storedRecord?.localDate)).ok) {
            expected.set(id, record);
          }
          if (shouldRestart) store = openFakeServices(disk).store;

          const records = DATES.flatMap((date) => readDayRecords(store, date));
          expect(records).toHaveLength(expected.size);
          expect(indexById(records)).toEqual(expected);
        }
        expect(indexById(listRecords(store))).toEqual(expected);
      }),
    );
  });
});
