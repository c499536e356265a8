import { createJpegData, createPhone, readState, restartPhone } from '@test/backupSupport';
import { buildRecord } from '@test/builders';
import { addTemporaryFile } from '@test/fakeDevice';

import { createExportFileName } from '../sharing/exportFile.service';
import { deleteAllData } from './reset.service';

afterEach(() => jest.restoreAllMocks());

test('removes every key and image, also those of other features, and every temporary file', async () => {
  const phone = await createPhone({
    records: [buildRecord({ notes: 'private', photoBase64: createJpegData('a') })],
    settings: { aiExtractionConsent: true },
  });
  phone.disk.values.set('0/anotherFeature', '"private"');
  phone.disk.values.set('0/day/2026-01-01', 'private, unreadable');
  phone.disk.documents.set('image-0-unreferenced.png', new Uint8Array(1));
  addTemporaryFile(phone.disk, new Uint8Array(1));

  deleteAllData(phone);
  expect(readState(phone)).toEqual(readState(await createPhone()));
  expect([...phone.disk.values.values()].join()).not.toContain('private');
});

test('keeps the files that the platform has in the document directory', async () => {
  const phone = await createPhone();
  phone.disk.documents.set('profileInstalled', new Uint8Array(1));
  deleteAllData(phone);
  expect([...phone.disk.documents.keys()]).toEqual(['profileInstalled']);
});

test('keeps an export under an hour old until a later start', async () => {
  const phone = await createPhone();
  const nowMs = Date.now();
  const [recentName, expiredName] = [59, 61].map((minutes) =>
    createExportFileName('backup', 'json', nowMs - minutes * 60_000),
  );
  phone.disk.exports.set(recentName, new Uint8Array(1)).set(expiredName, new Uint8Array(1));

  deleteAllData(phone);
  expect([...phone.disk.exports.keys()]).toEqual([recentName]);

  jest.spyOn(Date, 'now').mockReturnValue(nowMs + 120_000);
  expect(restartPhone(phone).disk.exports.size).toBe(0);
});
