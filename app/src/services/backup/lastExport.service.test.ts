import { createPhone } from '@test/backupSupport';
import { buildRecord } from '@test/builders';

import { readExportStatus, storeExportTime } from './lastExport.service';

test.each([
  ['not due 29 days after an export', '2027-01-05', '2027-01-30', false],
  ['due 30 days after an export with a new record', '2027-01-05', '2027-01-31', true],
  ['not due without a new record', '2027-01-01', '2027-06-01', false],
])('the reminder is %s', async (_, recordDate, today, isReminderDue) => {
  const { store } = await createPhone({ records: [buildRecord({ localDate: recordDate })] });
  storeExportTime(store, Date.parse('2027-01-02T03:00:00Z'), 'America/New_York');
  expect(readExportStatus(store, today)).toEqual({ lastExportDate: '2027-01-01', isReminderDue });
});

test('without an export, the reminder is due 30 days after the first record', async () => {
  const { store } = await createPhone({ records: [buildRecord({ localDate: '2027-01-01' })] });
  expect(readExportStatus(store, '2027-01-30')).toEqual({ lastExportDate: null, isReminderDue: false });
  expect(readExportStatus(store, '2027-01-31')).toEqual({ lastExportDate: null, isReminderDue: true });
});
