import { createJpegData, createPhone, createPngData, exportBytes, importFile } from '@test/backupSupport';
import { buildCustomPreset, buildRecord } from '@test/builders';

import { exportBackup } from './backupExport.service';
import { estimateExportBytes, summarizeLog } from './logSummary.service';

const PHOTO = createJpegData('p'.repeat(300_000));
const OPTIONS = { includesPhotos: true, expectedBytes: 800_000 };
const LOG = {
  records: [buildRecord({ photoBase64: PHOTO }), buildRecord({ photoBase64: PHOTO }), buildRecord()],
  presets: [buildCustomPreset({ stickerState: 'original', stickerOriginalBase64: createPngData('sticker') })],
};

test('without photos, the file marks the records that have one and still holds the stickers', async () => {
  const text = String(await exportBytes(await createPhone(LOG), { includesPhotos: false }));
  expect(JSON.parse(text)).toMatchObject({
    includesPhotos: false,
    records: [{ hasPhoto: true }, { hasPhoto: true }, { hasPhoto: false }],
  });
  expect(text).not.toContain('photoBase64');
  expect(text).toContain(createPngData('sticker'));
});

test.each([
  ['missing', (documents, fileName) => documents.delete(fileName)],
  ['empty', (documents, fileName) => documents.set(fileName, new Uint8Array())],
])('a photo file that is %s is counted, and the rest imports', async (_, damageFile) => {
  const phone = await createPhone(LOG);
  damageFile(phone.disk.documents, [...phone.disk.documents.keys()][0]);
  const { value } = await exportBackup(phone, OPTIONS);
  expect(value).toMatchObject({ missingPhotoCount: 1, missingStickerCount: 0 });
  const result = await importFile(await createPhone(), Buffer.from(phone.disk.exports.get(value.fileName)));
  expect(result.value.addedRecordCount).toBe(3);
});

test.each([true, false])(
  'the expected size is within 10%% of the file with includesPhotos %s',
  async (includesPhotos) => {
    const phone = await createPhone(LOG);
    const expectedBytes = estimateExportBytes(await summarizeLog(phone, {}), 'json', includesPhotos);
    const { length } = await exportBytes(phone, { includesPhotos });
    expect(Math.abs(expectedBytes / length - 1)).toBeLessThan(0.1);
  },
);

test.each([0, 1, 2, 3])('a failure of write %i leaves no partial file', async (offset) => {
  const phone = await createPhone(LOG);
  phone.disk.failWrite(offset);
  expect(await exportBackup(phone, OPTIONS)).toEqual({ ok: false, error: { kind: 'storageFull' } });
  expect(phone.disk.exports.size).toBe(0);
});

test('too little free space is reported as a full disk', async () => {
  const phone = await createPhone(LOG);
  phone.disk.freeBytes = OPTIONS.expectedBytes - 1;
  expect(await exportBackup(phone, OPTIONS)).toEqual({ ok: false, error: { kind: 'storageFull' } });
});

test('Cancel leaves no partial file', async () => {
  const phone = await createPhone(LOG);
  expect(await exportBackup(phone, { ...OPTIONS, signal: AbortSignal.abort() })).toEqual({
    ok: false,
    error: { kind: 'canceled' },
  });
  expect(phone.disk.exports.size).toBe(0);
});
