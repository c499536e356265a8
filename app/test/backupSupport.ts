import fc from 'fast-check';

import { exportBackup } from '@/services/backup/backupExport.service';
import { applyBackup } from '@/services/backup/backupImport.service';
import { stageBackup } from '@/services/backup/backupStaging.service';
import { listStoredDates } from '@/services/backup/snapshot';
import { createImage } from '@/services/images/image.service';
import { readPresets, savePreset } from '@/services/presets/preset.service';
import { readDayRecords } from '@/services/records/day.service';
import { saveRecord } from '@/services/records/record.service';
import { readSettings, updateSettings } from '@/services/settings.service';

import { buildRecord } from './builders';
import { addTemporaryFile, createFakeDisk, openFakeServices, SYSTEM_SETTINGS } from './fakeDevice';

/** Base64 data with a JPEG signature and `label` as its content. */
export const createJpegData = (label) => Buffer.from(`\xff\xd8\xff${label}`, 'latin1').toString('base64');
export const createPngData = (label) => Buffer.from(`\x89PNG\r\n\x1a\n${label}`, 'latin1').toString('base64');

export const PLACEMENTS = [{ stickerId: 'decoration/heart', x: 0.25, y: 0.5, scale: 0.3, rotation: 1 }];

export function buildBackup({ settings, ...overrides } = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2027-01-14T10:00:00.000Z',
    settings: {
      dailyCaffeineGoalMg: 400,
      defaultCupSizeMl: 240,
      currency: 'USD',
      appearance: 'system',
      language: 'system',
      weekStartsOn: 1,
      ...settings,
    },
    presets: [],
    records: [],
    ...overrides,
  };
}

/** Stores each `<name>Base64` field of `item` as a file, and names the file in `<name>Uri`. */
export async function storeImages(services, item) {
  const storedItem = { ...item };
  for (const field of Object.keys(item).filter((key) => key.endsWith('Base64'))) {
    storedItem[field.replace('Base64', 'Uri')] = await createImage(
      services,
      field.startsWith('sticker') ? 'png' : 'jpg',
      (fileName) => services.files.documents.writeBase64(fileName, item[field]),
    );
  }
  return storedItem;
}

/** Opens a fake phone that holds the given data. Images are given as in a backup file. */
export async function createPhone({ records = [], presets = [], settings } = {}, system = {}) {
  const disk = createFakeDisk();
  const services = openFakeServices(disk, { readSystemSettings: () => ({ ...SYSTEM_SETTINGS, ...system }) });
  for (const record of records) saveRecord(services.store, await storeImages(services, record));
  for (const preset of presets)
    savePreset(services, await storeImages(services, preset), Date.parse(preset.updatedAt));
  if (settings) updateSettings(services.store, settings);
  return { ...services, disk };
}

export function restartPhone({ disk }) {
  disk.clearFaults();
  return { ...openFakeServices(disk), disk };
}

/** Returns the phone's data with each image's base64 in place of its file name, and whatever nothing refers to. */
export function readState({ store, disk }) {
  const orphanedNames = new Set([...disk.documents.keys(), ...disk.temporaryFiles.keys()]);
  const inlineImages = (value) =>
    JSON.parse(JSON.stringify(value), (key, fileName) => {
      if (!key.endsWith('Uri') || fileName === null) return fileName;
      orphanedNames.delete(fileName);
      return disk.documents.has(fileName)
        ? Buffer.from(disk.documents.get(fileName)).toString('base64')
        : 'missing';
    });
  const isCurrentKey = (key) => key === 'manifest' || key.startsWith(`${store.getManifest().generation}/`);
  const records = listStoredDates(store).flatMap((date) => readDayRecords(store, date));
  return {
    records: inlineImages(records).sort((first, second) => (first.id < second.id ? -1 : 1)),
    presets: inlineImages(readPresets(store)),
    settings: readSettings(store, SYSTEM_SETTINGS),
    orphanedNames: [...orphanedNames, ...[...disk.values.keys()].filter((key) => !isCurrentKey(key))],
  };
}

export async function exportBytes(phone, options = {}) {
  const { value } = await exportBackup(phone, { includesPhotos: true, expectedBytes: 1, ...options });
  return Buffer.from(phone.disk.exports.get(value.fileName));
}

/** `file` is a Buffer, a JSON text or an object. */
export function stageFile(phone, file, options = {}) {
  const bytes = Buffer.from(Buffer.isBuffer(file) || typeof file === 'string' ? file : JSON.stringify(file));
  return stageBackup(phone, addTemporaryFile(phone.disk, bytes), options);
}

export async function importFile(phone, file, mode = 'merge', options = {}) {
  const staged = await stageFile(phone, file, options);
  return staged.ok ? applyBackup(phone, staged.value, mode, options) : staged;
}

const jpegArbitrary = fc.string({ maxLength: 20 }).map(createJpegData);
const userTextArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 12 }),
  fc.string({ unit: fc.constantFrom(...'\'"=+-@,;\t\n \\a1'), maxLength: 8 }),
);

/** Draws from few ids and few update times, so that two logs share ids and have conflicts. */
export const recordsArbitrary = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom('a', 'b', 'c', 'd', '__proto__', 'constructor', '../e'),
      drinkName: userTextArbitrary.map((text) => text.trim() || 'Latte'),
      notes: userTextArbitrary,
      consumedAt: fc.constantFrom(
        '2026-12-31T23:59:30-08:00',
        '2027-01-01T07:00:00+09:00',
        '2027-01-13T00:10:00+05:30',
      ),
      caffeineMg: fc.integer({ min: 0, max: 1_000_000 }).map((value) => value / 1000),
      priceMinor: fc.integer({ min: 0, max: 999_999 }),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      updatedAt: fc.integer({ min: 0, max: 5 }).map((hour) => `2027-01-14T0${hour}:00:00.000Z`),
      photo: fc.oneof(
        fc.constant({}),
        fc.record({ photoBase64: jpegArbitrary }),
        fc.record({
          photoBase64: jpegArbitrary,
          decoratedPhotoBase64: jpegArbitrary,
          stickerPlacements: fc.constant(PLACEMENTS),
        }),
      ),
    })
    .map(({ photo, ...fields }) => buildRecord({ ...fields, ...photo })),
  { selector: ({ id }) => id, maxLength: 6 },
);
