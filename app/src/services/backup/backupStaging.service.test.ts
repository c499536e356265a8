import {
  buildBackup,
  createJpegData,
  createPhone,
  importFile,
  readState,
  stageFile,
} from '@test/backupSupport';
import { buildCustomPreset, buildRecord } from '@test/builders';

import { stageBackup } from './backupStaging.service';

const RECORD = buildRecord({ id: 'a', drinkName: 'Café crème', photoBase64: createJpegData('photo') });
const BACKUP = buildBackup({
  settings: { currency: 'EUR' },
  records: [RECORD],
  presets: [buildCustomPreset({ priceMinor: 50 })],
});
const TEXT = JSON.stringify(BACKUP);

const withLastRecord = (fields) => buildBackup({ records: [RECORD, buildRecord(fields)] });
const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());
const createNestedArray = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const createFieldFailure = (path, issue) => ({ kind: 'invalidField', path, issue });

test.each([
  [
    'a value out of range',
    withLastRecord({ caffeineMg: 1500 }),
    createFieldFailure('records[1].caffeineMg', { rule: 'range', min: 0, max: 1000 }),
  ],
  [
    'a missing field',
    withLastRecord({ drinkName: undefined }),
    createFieldFailure('records[1].drinkName', { rule: 'required' }),
  ],
  [
    'a date that does not exist',
    withLastRecord({ consumedAt: '2027-01-13T09:00:00Z', localDate: '2027-02-30' }),
    createFieldFailure('records[1].localDate', { rule: 'date' }),
  ],
  [
    'an invalid setting',
    buildBackup({ settings: { currency: 'XYZ' } }),
    createFieldFailure('settings.currency', { rule: 'currency' }),
  ],
  [
    'no list of records',
    buildBackup({ records: undefined }),
    createFieldFailure('records', { rule: 'required' }),
  ],
  [
    'an object as its records',
    buildBackup({ records: { a: RECORD } }),
    createFieldFailure('records', { rule: 'invalid' }),
  ],
  [
    'an unknown older version',
    buildBackup({ schemaVersion: 0 }),
    createFieldFailure('schemaVersion', { rule: 'invalid' }),
  ],
  ['a newer version', buildBackup({ schemaVersion: 2 }), { kind: 'newerVersion' }],
  [
    'a newer version far after records of a new shape',
    { records: [{ drink: 1 }], padding: ' '.repeat(500_000), schemaVersion: 2 },
    { kind: 'newerVersion' },
  ],
  [
    'image data of another format',
    withLastRecord({ photoBase64: 'R0lGODlh' }),
    { kind: 'invalidImage', path: 'records[1].photoBase64' },
  ],
  [
    'damaged base64',
    withLastRecord({ photoBase64: '/9j/4A*Q' }),
    { kind: 'invalidImage', path: 'records[1].photoBase64' },
  ],
  [
    'two different records with one id and update time',
    withLastRecord({ id: 'a' }),
    { kind: 'duplicate', path: 'records[1].id' },
  ],
  ['two lists of records', `${TEXT.slice(0, -1)},"records":[]}`, { kind: 'duplicate', path: 'records' }],
  ['its end cut off', TEXT.slice(0, -1), { kind: 'truncated' }],
  [
    'a syntax error',
    TEXT.replace('"drinkName":', '"drinkName"'),
    { kind: 'invalidJson', path: 'records[0]' },
  ],
  ['a second document after it', TEXT + TEXT, { kind: 'invalidJson', path: 'records' }],
  ['text that is not UTF-8', Buffer.from(TEXT, 'latin1'), { kind: 'invalidJson', path: 'records[0]' }],
  ['no content', '', { kind: 'notBackup' }],
  ['CSV content', 'date,caffeine', { kind: 'notBackup' }],
  ['the JSON of another app', { records: [{ title: 'a' }] }, { kind: 'notBackup' }],
  ['17 levels of nesting', buildBackup({ extra: createNestedArray(16) }), { kind: 'tooDeep', path: 'extra' }],
  [
    'a value over 20 MB',
    withLastRecord({ extra: 'a'.repeat(20_000_000) }),
    { kind: 'valueTooLarge', path: 'records[1]' },
  ],
  [
    'a value of over a million tokens',
    withLastRecord({ extra: Array(500_000).fill(0) }),
    { kind: 'valueTooLarge', path: 'records[1]' },
  ],
])('a file with %s is refused and changes nothing', async (_, file, expectedFailure) => {
  const phone = await createPhone({ records: [buildRecord()] });
  const previousState = readState(phone);
  expect(await importFile(phone, file, 'replace')).toEqual({ ok: false, error: expectedFailure });
  expect(readState(phone)).toEqual(previousState);
});

test.each([
  ['indented with CRLF', JSON.stringify(BACKUP, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered', reverseKeys({ ...BACKUP, records: [reverseKeys(RECORD)] })],
  ['saved with a byte-order mark', `\ufeff${TEXT}`],
  ['escaped to ASCII', TEXT.replaceAll('é', '\\u00e9').replaceAll('/', '\\/')],
  [
    'extended with unknown fields, 16 levels deep',
    {
      extra: createNestedArray(15),
      other: { records: [1] },
      ...BACKUP,
      records: [{ ...RECORD, mood: 'good' }],
    },
  ],
])('a file that was %s imports the same', async (_, file) => {
  const [phone, referencePhone] = [await createPhone(), await createPhone()];
  await importFile(referencePhone, BACKUP);
  expect(await importFile(phone, file)).toEqual({
    ok: true,
    value: { addedRecordCount: 1, updatedRecordCount: 0 },
  });
  expect(readState(phone)).toEqual(readState(referencePhone));
});

test('a file larger than the free space is refused before any write', async () => {
  const phone = await createPhone();
  const { writeCount } = phone.disk;
  phone.disk.freeBytes = 100;
  expect(await stageFile(phone, BACKUP)).toEqual({ ok: false, error: { kind: 'storageFull' } });
  expect(phone.disk.writeCount).toBe(writeCount);
});

test('a file that cannot be opened is reported as unreadable', async () => {
  expect(await stageBackup(await createPhone(), 'file:///absent', {})).toEqual({
    ok: false,
    error: { kind: 'unreadableFile' },
  });
});
