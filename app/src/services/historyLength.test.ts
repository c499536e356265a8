import { buildRecord } from '@test/builders';
import { openFakeServices } from '@test/fakeDevice';

import { BUILT_IN_PRESETS } from '@/lib/presets/builtInPresets';
import { getYearRange, listDates, shiftDate } from '@/lib/time/dates';

import { readExportStatus } from './backup/lastExport.service';
import { hasAnyRecord, readDays } from './records/day.service';
import { saveRecord } from './records/record.service';
import { readUsuals } from './records/usuals.service';
import { openServices } from './startup.service';

const TODAY = '2026-12-31';
const PRESETS = BUILT_IN_PRESETS.map((preset) => ({ ...preset, displayName: preset.name }));

/** Returns the storage calls of a start, the three tabs and one save, each as its method and key. */
function listStorageCalls(dayCount) {
  const device = openFakeServices();
  for (const localDate of listDates({ startDate: shiftDate(TODAY, 1 - dayCount), endDate: TODAY })) {
    saveRecord(device.store, buildRecord({ localDate }));
  }
  const spies = Object.keys(device.storage).map((method) => [method, jest.spyOn(device.storage, method)]);

  const { store } = openServices(device);
  hasAnyRecord(store, TODAY);
  readUsuals(store, TODAY, PRESETS, 'USD');
  readDays(store, getYearRange(TODAY));
  readExportStatus(store, TODAY);
  saveRecord(store, buildRecord({ localDate: TODAY }));

  return spies.flatMap(([method, spy]) => spy.mock.calls.map(([key]) => `${method} ${key}`));
}

it('accesses the same keys on an ordinary day, however long the history is', () => {
  expect(listStorageCalls(10_000)).toEqual(listStorageCalls(1000));
});

it('never lists all keys on an ordinary day', () => {
  expect(listStorageCalls(1000)).not.toContainEqual(expect.stringContaining('getAllKeys'));
});
