import { buildRecord } from '@test/builders';
import { createFakeDisk, openFakeServices, SYSTEM_SETTINGS } from '@test/fakeDevice';

import { iterateDaysDescending, readDayRecords } from '../records/day.service';
import { saveRecord } from '../records/record.service';
import { readSettings } from '../settings.service';
import { UnsupportedStoreVersionError } from './manifest';
import { dismissUnreadableNotice, hasNewUnreadableValues } from './unreadable.service';

const TODAY = '2027-01-13';
const TRUNCATED_TEXT = '[{"id":"a","drinkNa';
const yesterdayRecord = buildRecord({ localDate: '2027-01-12' });

/** Returns a disk that holds `yesterdayRecord`, with `key` overwritten by `text`. */
function createDiskWithText(key, text) {
  const disk = createFakeDisk();
  saveRecord(openFakeServices(disk).store, yesterdayRecord);
  disk.values.set(key, text);
  return disk;
}

describe('an unreadable day', () => {
  it('leaves the other days readable', () => {
    const { store } = openFakeServices(createDiskWithText(`0/day/${TODAY}`, TRUNCATED_TEXT));
    expect([...iterateDaysDescending(store)]).toEqual([{ date: '2027-01-12', records: [yesterdayRecord] }]);
  });

  it('is reported when it is read', () => {
    const { store } = openFakeServices(createDiskWithText(`0/day/${TODAY}`, TRUNCATED_TEXT));
    readDayRecords(store, TODAY);
    expect(hasNewUnreadableValues(store)).toBe(true);
  });

  it('is kept when a record is saved on the same day', () => {
    const disk = createDiskWithText(`0/day/${TODAY}`, TRUNCATED_TEXT);
    saveRecord(openFakeServices(disk).store, buildRecord({ localDate: TODAY }));
    expect(openFakeServices(disk).store.listUnreadableValues()).toEqual([
      { key: `day/${TODAY}`, text: TRUNCATED_TEXT },
    ]);
  });

  it('is kept after its notice is dismissed', () => {
    const { store } = openFakeServices(createDiskWithText(`0/day/${TODAY}`, TRUNCATED_TEXT));
    readDayRecords(store, TODAY);
    dismissUnreadableNotice(store);
    expect(hasNewUnreadableValues(store)).toBe(false);
    expect(store.listUnreadableValues()).toHaveLength(1);
  });

  it('keeps the valid records beside an invalid one', () => {
    const record = buildRecord({ localDate: TODAY });
    const { store } = openFakeServices(
      createDiskWithText(`0/day/${TODAY}`, JSON.stringify([{ id: 7 }, record])),
    );
    expect(readDayRecords(store, TODAY)).toEqual([record]);
  });
});

it('keeps the valid settings beside an invalid one', () => {
  const text = JSON.stringify({ dailyCaffeineGoalMg: 300, appearance: 'sepia' });
  const { store } = openFakeServices(createDiskWithText('0/settings', text));
  expect(readSettings(store, SYSTEM_SETTINGS)).toMatchObject({
    dailyCaffeineGoalMg: 300,
    appearance: 'system',
  });
});

it.each(['manifest', '0/years', '0/journal'])('finds every record when the key %s is unreadable', (key) => {
  const { store } = openFakeServices(createDiskWithText(key, '{'));
  expect([...iterateDaysDescending(store)]).toEqual([{ date: '2027-01-12', records: [yesterdayRecord] }]);
});

it('refuses a store of a newer format version without writing to it', () => {
  const disk = createDiskWithText('manifest', '{"formatVersion":2}');
  const { writeCount } = disk;
  expect(() => openFakeServices(disk)).toThrow(UnsupportedStoreVersionError);
  expect(disk.writeCount).toBe(writeCount);
});

it('opens on a disk that accepts no writes', () => {
  const disk = createFakeDisk();
  disk.failWritesFrom(0);
  expect(readSettings(openFakeServices(disk).store, SYSTEM_SETTINGS).currency).toBe('USD');
});
