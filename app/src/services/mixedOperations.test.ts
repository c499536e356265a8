import {
  buildBackup,
  createPhone,
  createPngData,
  exportBytes,
  importFile,
  readState,
  recordsArbitrary,
  restartPhone,
  storeImages,
} from '@test/backupSupport';
import { buildCustomPreset } from '@test/builders';
import fc from 'fast-check';

import { deleteAllData } from './backup/reset.service';
import { deletePreset, savePreset } from './presets/preset.service';
import { iterateDaysDescending } from './records/day.service';
import { saveDraftRecord } from './records/draft.service';
import { deleteRecord } from './records/record.service';

function listIndexedRecords({ store }) {
  return [...iterateDaysDescending(store)].flatMap(({ records }) => records);
}

function findRecord(phone, recordId) {
  return listIndexedRecords(phone).find(({ id }) => id === recordId) ?? null;
}

/** Each operation throws unless it was stored. */
const OPERATIONS = {
  async saveRecord(phone, { records: [record] }) {
    saveDraftRecord(phone, await storeImages(phone, record), findRecord(phone, record.id));
  },
  async deleteRecord(phone, { records: [record] }) {
    deleteRecord(phone.store, findRecord(phone, record.id) ?? record);
  },
  async savePreset(phone, { preset }) {
    savePreset(phone, await storeImages(phone, preset), Date.parse(preset.updatedAt));
  },
  async deletePreset(phone, { preset }) {
    deletePreset(phone, preset.id);
  },
  async importBackup(phone, { records, preset, importMode }) {
    const result = await importFile(phone, buildBackup({ records, presets: [preset] }), importMode);
    if (!result.ok) throw new Error(`Import failed: ${result.error.kind}`);
  },
  async deleteAllData(phone) {
    deleteAllData(phone);
  },
};

const presetArbitrary = fc
  .record({
    id: fc.constantFrom('house-blend', 'office'),
    stickerState: fc.constant('original'),
    stickerOriginalBase64: fc.string().map(createPngData),
    stickerRevision: fc.uuid(),
    updatedAt: fc.nat(5).map((hour) => `2027-01-14T0${hour}:00:00.000Z`),
  })
  .map(buildCustomPreset);

const stepsArbitrary = fc.array(
  fc.record({
    operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
    records: recordsArbitrary.filter((records) => records.length > 0),
    preset: presetArbitrary,
    importMode: fc.constantFrom('merge', 'replace'),
    faultMethod: fc.constantFrom('failWrite', 'failWritesFrom', 'clearFaults'),
    writeOffset: fc.oneof(fc.nat(8), fc.nat(40)),
    shouldRestart: fc.boolean(),
  }),
  { maxLength: 15, size: 'max' },
);

/** Runs `steps` with their faults, and those that reported success again on a phone without faults. */
async function runSteps(steps) {
  let phone = await createPhone();
  const referencePhone = await createPhone();
  for (const step of steps) {
    const runOperation = OPERATIONS[step.operationName];
    const { failedWriteCount } = phone.disk;
    phone.disk[step.faultMethod](step.writeOffset);
    const [outcome] = await Promise.allSettled([runOperation(phone, step)]);
    if (outcome.status === 'fulfilled') await runOperation(referencePhone, step);
    else if (phone.disk.failedWriteCount === failedWriteCount) throw outcome.reason;
    if (step.shouldRestart) phone = restartPhone(phone);
  }
  return { phone: restartPhone(phone), referencePhone: restartPhone(referencePhone) };
}

function assertAfterAnySteps(assertResult) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, async (steps) => assertResult(await runSteps(steps))));
}

describe('after any mix of records, photos, presets, imports, faults and restarts', () => {
  it('holds the result of exactly the operations that reported success', () =>
    assertAfterAnySteps(({ phone, referencePhone }) => {
      expect(readState(phone)).toEqual(readState(referencePhone));
    }));

  it('has no orphaned file or key', () =>
    assertAfterAnySteps(({ phone }) => {
      expect(readState(phone).orphanedNames).toEqual([]);
    }));

  it('reaches every record through the year index', () =>
    assertAfterAnySteps(({ phone }) => {
      expect(listIndexedRecords(phone)).toHaveLength(readState(phone).records.length);
    }));

  it('restores every record, preset and image from its own backup', () =>
    assertAfterAnySteps(async ({ phone }) => {
      const restoredPhone = await createPhone();
      await importFile(restoredPhone, await exportBytes(phone), 'replace');
      expect(readState(restoredPhone)).toEqual(readState(phone));
    }));
});
