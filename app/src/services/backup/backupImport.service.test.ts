import {
  buildBackup,
  createJpegData,
  createPhone,
  exportBytes,
  importFile,
  PLACEMENTS,
  readState,
  restartPhone,
  stageFile,
} from '@test/backupSupport';
import { buildCustomPreset, buildRecord } from '@test/builders';

import { BUILT_IN_PRESETS } from '@/lib/presets/builtInPresets';

import { readDayRecords } from '../records/day.service';
import { deleteRecord } from '../records/record.service';

const RECORD = buildRecord({ id: 'a', updatedAt: '2027-01-13T09:00:00.000Z' });
const LATER = '2027-01-13T10:00:00.000Z';
const PHOTO = createJpegData('photo');
const DECORATED = {
  photoBase64: PHOTO,
  decoratedPhotoBase64: createJpegData('decorated'),
  stickerPlacements: PLACEMENTS,
};
const STORED_DECORATED = {
  photoUri: PHOTO,
  decoratedPhotoUri: DECORATED.decoratedPhotoBase64,
  stickerPlacements: PLACEMENTS,
};
const EDITED_ESPRESSO = { ...BUILT_IN_PRESETS[0], caffeineMg: 80, updatedAt: LATER };

async function importInto(local, file, mode = 'merge') {
  const phone = await createPhone(local);
  expect(await importFile(phone, buildBackup(file), mode)).toMatchObject({ ok: true });
  const state = readState(restartPhone(phone));
  expect(state.orphanedNames).toEqual([]);
  return state;
}

describe('Merge', () => {
  test.each([
    ['a later copy wins', LATER, 'file'],
    ['an earlier copy loses', '2027-01-13T08:00:00.000Z', 'local'],
    ['a tie keeps the local copy', '2027-01-13T10:00:00+01:00', 'local'],
    ['updatedAt is compared as an instant, not as text', '2027-01-13T05:00:00-08:00', 'file'],
  ])('%s', async (_, updatedAt, expectedNotes) => {
    const { records } = await importInto(
      { records: [{ ...RECORD, notes: 'local' }] },
      { records: [{ ...RECORD, notes: 'file', updatedAt }] },
    );
    expect(records).toMatchObject([{ notes: expectedNotes }]);
  });

  test('a winner on another day moves the record', async () => {
    const { records } = await importInto(
      { records: [RECORD] },
      { records: [{ ...RECORD, localDate: '2026-05-01', updatedAt: LATER }] },
    );
    expect(records).toMatchObject([{ localDate: '2026-05-01' }]);
  });

  test('a tie fills in the images that the local copy lacks', async () => {
    const { records } = await importInto({ records: [RECORD] }, { records: [{ ...RECORD, ...DECORATED }] });
    expect(records).toMatchObject([STORED_DECORATED]);
  });

  test('a tie never swaps the local photo for another', async () => {
    const photoBase64 = createJpegData('another photo');
    const { records } = await importInto(
      { records: [{ ...RECORD, photoBase64 }] },
      { records: [{ ...RECORD, ...DECORATED }] },
    );
    expect(records).toMatchObject([{ photoUri: photoBase64, decoratedPhotoUri: null }]);
  });

  test('a tie restores a photo whose file is missing', async () => {
    const phone = await createPhone({ records: [{ ...RECORD, photoBase64: PHOTO }] });
    const file = await exportBytes(phone);
    phone.disk.documents.clear();
    await importFile(phone, file);
    expect(readState(phone).records).toMatchObject([{ photoUri: PHOTO }]);
  });

  test.each([
    ['marked as left out', { includesPhotos: false }, { hasPhoto: true }],
    ['missing at the export', { includesPhotos: true }, { hasPhoto: true }],
    ['only named by a URI', {}, { photoUri: 'file:///old/photo.jpg' }],
    ['not mentioned', {}, {}],
  ])('a winner whose photo is %s keeps the local photo and its placements', async (_, header, fields) => {
    const { records } = await importInto(
      { records: [{ ...RECORD, ...DECORATED }] },
      { records: [{ ...RECORD, ...fields, updatedAt: LATER }], ...header },
    );
    expect(records).toMatchObject([{ ...STORED_DECORATED, updatedAt: LATER }]);
  });

  test('a winner whose photo was removed removes the local photo', async () => {
    const { records } = await importInto(
      { records: [{ ...RECORD, ...DECORATED }] },
      { includesPhotos: false, records: [{ ...RECORD, hasPhoto: false, updatedAt: LATER }] },
    );
    expect(records).toEqual([{ ...RECORD, updatedAt: LATER }]);
  });

  test('takes only the settings that are unchanged on this device', async () => {
    const { settings } = await importInto(
      { settings: { dailyCaffeineGoalMg: 200 } },
      { settings: { dailyCaffeineGoalMg: 300, currency: 'EUR' } },
    );
    expect(settings).toMatchObject({ dailyCaffeineGoalMg: 200, currency: 'EUR' });
  });

  test('a default value in one file does not block a changed value in the next', async () => {
    const phone = await createPhone();
    await importFile(phone, buildBackup());
    await importFile(phone, buildBackup({ settings: { dailyCaffeineGoalMg: 300 } }));
    expect(readState(phone).settings.dailyCaffeineGoalMg).toBe(300);
  });

  test('an edited built-in preset beats a fresh install in either direction', async () => {
    expect((await importInto({}, { presets: [EDITED_ESPRESSO] })).presets[0]).toEqual(EDITED_ESPRESSO);
    expect(
      (await importInto({ presets: [EDITED_ESPRESSO] }, { presets: BUILT_IN_PRESETS })).presets[0],
    ).toEqual(EDITED_ESPRESSO);
  });
});

describe('Replace', () => {
  test('removes the records, photos and custom presets that the file lacks, and keeps the built-ins', async () => {
    const state = await importInto(
      { records: [{ ...RECORD, ...DECORATED }], presets: [EDITED_ESPRESSO, buildCustomPreset()] },
      {},
      'replace',
    );
    expect(state).toMatchObject({ records: [], presets: [EDITED_ESPRESSO, ...BUILT_IN_PRESETS.slice(1)] });
  });

  test('takes every setting', async () => {
    const { settings } = await importInto(
      { settings: { dailyCaffeineGoalMg: 200, volumeUnit: 'flOz' } },
      {},
      'replace',
    );
    expect(settings).toMatchObject({ dailyCaffeineGoalMg: 400, volumeUnit: 'ml' });
  });

  test('the preview counts the conflicts and what would be lost', async () => {
    const [same, edited, absent] = ['a', 'b', 'c'].map((id) => ({ ...RECORD, id }));
    const phone = await createPhone({
      records: [same, { ...edited, updatedAt: LATER }, absent].map((record) => ({
        ...record,
        photoBase64: PHOTO,
      })),
      presets: [buildCustomPreset()],
    });
    const { value } = await stageFile(
      phone,
      buildBackup({ records: [{ ...same, photoBase64: PHOTO }, edited, buildRecord()] }),
    );
    expect(value.preview).toEqual({
      photoCount: 1,
      newRecordCount: 1,
      conflictCount: 1,
      losses: { recordCount: 1, photoCount: 2, customPresetCount: 1, editCount: 1 },
    });
  });
});

describe.each(['merge', 'replace'])('%s', (mode) => {
  test('never turns the consent on', async () => {
    const { settings } = await importInto({}, { settings: { aiExtractionConsent: true } }, mode);
    expect(settings.aiExtractionConsent).toBe(false);
  });

  test('keeps an unreadable day and the image that only it refers to', async () => {
    const { disk } = await createPhone({ records: [{ ...RECORD, photoBase64: PHOTO }] });
    const text = disk.values.get('0/day/2027-01-13').slice(0, -5);
    disk.values.set('0/day/2027-01-13', text);
    await importFile(restartPhone({ disk }), buildBackup({ records: [buildRecord()] }), mode);
    expect(restartPhone({ disk }).store.listUnreadableValues()).toEqual([{ key: 'day/2027-01-13', text }]);
    expect(disk.documents.size).toBe(1);
  });

  test('deletes the photo of a record that was deleted just before', async () => {
    const phone = await createPhone({ records: [{ ...RECORD, photoBase64: PHOTO }] });
    deleteRecord(phone.store, readDayRecords(phone.store, RECORD.localDate)[0]);
    await importFile(phone, buildBackup(), mode);
    expect(readState(phone).orphanedNames).toEqual([]);
  });
});

describe('the items of a file', () => {
  test('a URI or an id never becomes a file name', async () => {
    const phone = await createPhone();
    await importFile(
      phone,
      buildBackup({ records: [{ ...RECORD, id: '../mmkv', photoUri: '../cupfolio', photoBase64: PHOTO }] }),
    );
    expect([...phone.disk.documents.keys()]).toEqual([expect.stringMatching(/^image-1-id-\d+\.jpg$/)]);
  });

  test('a URI without image data is dropped, with its placements', async () => {
    const { records } = await importInto(
      {},
      { records: [{ ...RECORD, photoUri: 'image-0-id-0.jpg', stickerPlacements: PLACEMENTS }] },
    );
    expect(records).toEqual([RECORD]);
  });

  test('a decorated photo without its original becomes the photo', async () => {
    const { records } = await importInto({}, { records: [{ ...RECORD, ...DECORATED, photoBase64: null }] });
    expect(records).toEqual([{ ...RECORD, photoUri: DECORATED.decoratedPhotoBase64 }]);
  });

  test('localDate is trusted, and a future time is accepted', async () => {
    const record = { ...RECORD, consumedAt: '2090-01-01T09:00:00Z', localDate: '2090-01-02' };
    expect((await importInto({}, { records: [record] })).records).toEqual([record]);
  });

  test('of two records with one id, the later update is kept', async () => {
    const latest = { ...RECORD, localDate: '2027-01-12', updatedAt: LATER };
    expect(
      (await importInto({}, { records: [{ ...RECORD, ...DECORATED }, latest, RECORD] })).records,
    ).toEqual([latest]);
  });
});
