import {
  buildBackup,
  createJpegData,
  createPhone,
  createPngData,
  importFile,
  readState,
  restartPhone,
  stageFile,
} from '@test/backupSupport';
import { buildCustomPreset, buildRecord } from '@test/builders';
import { importCsvFile } from '@test/csvSupport';

import { runCatching } from '@/lib/result';

import { applyBackup } from './backupImport.service';
import { deleteAllData } from './reset.service';

const LOCAL_LOG = {
  records: [
    buildRecord({ id: 'a', localDate: '2026-12-30', photoBase64: createJpegData('local a') }),
    buildRecord({ id: 'b', photoBase64: createJpegData('local b') }),
  ],
  presets: [buildCustomPreset({ stickerState: 'original', stickerOriginalBase64: createPngData('local') })],
  settings: { appearance: 'dark' },
};

const BACKUP = buildBackup({
  settings: { dailyCaffeineGoalMg: 300 },
  records: [
    buildRecord({ id: 'b', localDate: '2027-01-14', photoBase64: createJpegData('file b') }),
    buildRecord({ id: 'c', localDate: '2025-06-01', photoBase64: createJpegData('file c') }),
  ],
});

const OPERATIONS = [
  ['Merge', (phone) => importFile(phone, BACKUP, 'merge')],
  ['Replace', (phone) => importFile(phone, BACKUP, 'replace')],
  ['CSV import', (phone) => importCsvFile(phone, 'date,caffeine\n2027-01-13,80\n2025-06-01,60')],
  ['Delete all data', async (phone) => runCatching(() => deleteAllData(phone))],
];

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-15T12:00:00Z')));
afterEach(() => jest.restoreAllMocks());

describe.each(OPERATIONS)('%s', (_, runOperation) => {
  test.each([
    ['one failed write', 'failWrite'],
    ['a full disk or a kill', 'failWritesFrom'],
  ])('is atomic after %s at every write in turn', async (_, faultMethod) => {
    const referencePhone = await createPhone(LOCAL_LOG);
    const previousState = readState(referencePhone);
    const initialWriteCount = referencePhone.disk.writeCount;
    await runOperation(referencePhone);
    const nextState = readState(referencePhone);
    expect(nextState.orphanedNames).toEqual([]);

    const outcomes = new Set();
    for (let offset = 0; offset < referencePhone.disk.writeCount - initialWriteCount; offset++) {
      const phone = await createPhone(LOCAL_LOG);
      phone.disk[faultMethod](offset);
      const { ok } = await runOperation(phone);
      const expectedState = ok ? nextState : previousState;
      expect({ ...readState(phone), orphanedNames: [] }).toEqual(expectedState);
      expect(readState(restartPhone(phone))).toEqual(expectedState);
      outcomes.add(ok);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });
});

test('Cancel at every checkpoint in turn changes nothing', async () => {
  const phone = await createPhone(LOCAL_LOG);
  const previousState = readState(phone);
  let canceledCount = 0;
  for (; ; canceledCount++) {
    let checkCount = 0;
    const signal = Object.defineProperty({}, 'aborted', { get: () => checkCount++ >= canceledCount });
    const result = await importFile(phone, BACKUP, 'replace', { signal });
    if (result.ok) break;
    expect(result.error).toEqual({ kind: 'canceled' });
    expect(readState(phone)).toEqual(previousState);
  }
  expect(canceledCount).toBeGreaterThan(3);
});

test('a kill at the preview leaves no staged image', async () => {
  const phone = await createPhone(LOCAL_LOG);
  const previousState = readState(phone);
  await stageFile(phone, BACKUP);
  expect(readState(restartPhone(phone))).toEqual(previousState);
});

test('a late abort of an earlier import does not affect the current one', async () => {
  const phone = await createPhone();
  const earlier = await stageFile(phone, BACKUP);
  const current = await stageFile(phone, BACKUP);
  earlier.value.generation.abort();
  await applyBackup(phone, current.value, 'merge', {});
  expect(readState(phone).records.map(({ photoUri }) => photoUri)).toEqual(
    BACKUP.records.map(({ photoBase64 }) => photoBase64),
  );
});
