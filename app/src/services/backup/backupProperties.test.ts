import {
  createPhone,
  createPngData,
  exportBytes,
  importFile,
  readState,
  recordsArbitrary,
  restartPhone,
} from '@test/backupSupport';
import { buildCustomPreset } from '@test/builders';
import fc from 'fast-check';

import { BUILT_IN_PRESETS } from '@/lib/presets/builtInPresets';

const logArbitrary = fc.record({
  records: recordsArbitrary,
  presets: fc.subarray([
    {
      ...BUILT_IN_PRESETS[1],
      isHidden: true,
      priceMinor: 480,
      currency: 'JPY',
      updatedAt: '2027-01-02T00:00:00.000Z',
    },
    buildCustomPreset({
      stickerState: 'extracted',
      stickerOriginalBase64: createPngData('original'),
      stickerExtractedBase64: createPngData('cut-out'),
      stickerRevision: 'revision-1',
    }),
  ]),
  settings: fc.record(
    {
      dailyCaffeineGoalMg: fc.integer({ min: 1, max: 1000 }),
      currency: fc.constantFrom('USD', 'EUR'),
      aiExtractionConsent: fc.boolean(),
      monthlyBudget: fc.constantFrom(null, { amountMinor: 5000, currency: 'EUR' }),
    },
    { requiredKeys: [] },
  ),
});

/** Overwrites or removes a few bytes. `position` is a fraction of the file's length. */
const mutationArbitrary = fc.record({
  position: fc.noBias(fc.integer({ min: 0, max: 9999 })).map((value) => value / 10_000),
  removedLength: fc.constantFrom(0, 1, 1, 5, Infinity),
  insertedText: fc.constantFrom('', '9', '"', '{', ']', ',', 'null', '\\', '\xff', '-'),
});

function mutateFile(file, { position, removedLength, insertedText }) {
  const index = Math.floor(position * file.length);
  return Buffer.concat([
    file.subarray(0, index),
    Buffer.from(insertedText, 'latin1'),
    file.subarray(index + removedLength),
  ]);
}

function limitChunkSize(phone, chunkSize) {
  const { openReader } = phone.files;
  phone.files.openReader = async (uri) => {
    const reader = await openReader(uri);
    return { ...reader, read: () => reader.read(chunkSize) };
  };
}

test('export then Replace gives back everything but the consent', () =>
  fc.assert(
    fc.asyncProperty(logArbitrary, logArbitrary, async (sourceLog, targetLog) => {
      const source = await createPhone(sourceLog);
      const target = await createPhone({
        ...targetLog,
        settings: { ...targetLog.settings, aiExtractionConsent: false },
      });
      await importFile(target, await exportBytes(source), 'replace');

      const expectedState = readState(source);
      expectedState.settings.aiExtractionConsent = false;
      expect(readState(restartPhone(target))).toEqual(expectedState);
    }),
  ));

test('Merge twice equals Merge once', () =>
  fc.assert(
    fc.asyncProperty(
      logArbitrary,
      logArbitrary,
      fc.boolean(),
      async (sourceLog, targetLog, includesPhotos) => {
        const file = await exportBytes(await createPhone(sourceLog), { includesPhotos });
        const target = await createPhone(targetLog);
        await importFile(target, file);
        const expectedState = readState(target);

        expect(await importFile(target, file)).toEqual({
          ok: true,
          value: { addedRecordCount: 0, updatedRecordCount: 0 },
        });
        expect(readState(target)).toEqual({ ...expectedState, orphanedNames: [] });
      },
    ),
  ));

test('two phones that merge each other’s files have the same records, except for ties', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (firstRecords, secondRecords) => {
      const [first, second] = [
        await createPhone({ records: firstRecords }),
        await createPhone({ records: secondRecords }),
      ];
      const [firstFile, secondFile] = [await exportBytes(first), await exportBytes(second)];
      await importFile(first, secondFile);
      await importFile(second, firstFile);

      const isTie = ({ id, updatedAt }) =>
        [firstRecords, secondRecords].every((records) =>
          records.some((record) => record.id === id && record.updatedAt === updatedAt),
        );
      const readUntiedRecords = (phone) => readState(phone).records.filter((record) => !isTie(record));
      expect(readUntiedRecords(first)).toEqual(readUntiedRecords(second));
    }),
  ));

test('the result does not depend on where the chunks split', () =>
  fc.assert(
    fc.asyncProperty(
      logArbitrary,
      fc.option(mutationArbitrary, { freq: 2 }),
      fc.integer({ min: 1, max: 200 }),
      async (log, mutation, chunkSize) => {
        const exportedFile = await exportBytes(await createPhone(log));
        const file = mutation ? mutateFile(exportedFile, mutation) : exportedFile;
        const [phone, referencePhone] = [await createPhone(), await createPhone()];
        limitChunkSize(phone, chunkSize);

        expect(await importFile(phone, file)).toEqual(await importFile(referencePhone, file));
        expect(readState(phone)).toEqual(readState(referencePhone));
      },
    ),
  ));

test('a mutated file imports whole, or is refused by name and changes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      logArbitrary,
      recordsArbitrary,
      mutationArbitrary,
      async (sourceLog, records, mutation) => {
        const file = mutateFile(await exportBytes(await createPhone(sourceLog)), mutation);
        const phone = await createPhone({ records });
        const previousState = readState(phone);
        const result = await importFile(phone, file, 'replace');

        const state = readState(restartPhone(phone));
        if (result.ok) {
          expect(state.records.map(({ id }) => id)).toEqual(
            JSON.parse(file)
              .records.map(({ id }) => id)
              .sort(),
          );
        } else {
          // An unexpected exception would be reported as a full disk.
          expect(result.error.kind).not.toBe('storageFull');
          expect(state).toEqual(previousState);
        }
      },
    ),
  ));
