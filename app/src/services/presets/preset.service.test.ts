import { buildRecord } from '@test/builders';
import { createFakeDisk, openFakeServices } from '@test/fakeDevice';
import fc from 'fast-check';

import { listPresetImages } from '@/lib/images/imageNames';
import { BUILT_IN_PRESETS, findBuiltInPreset } from '@/lib/presets/builtInPresets';
import { createDefaultSticker, createUploadedSticker } from '@/lib/presets/stickerDraft';

import { createImage, discardImages } from '../images/image.service';
import { readDayRecords } from '../records/day.service';
import { saveRecord } from '../records/record.service';
import { deletePreset, movePreset, PRESETS_ENTRY, readPresets, savePreset } from './preset.service';

const NOW = '2027-01-13T12:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const LATTE = findBuiltInPreset('latte');
const CUSTOM_PRESET = { ...LATTE, ...createDefaultSticker(false), id: 'custom', builtIn: false };

function listPresetIds(store) {
  return readPresets(store).map(({ id }) => id);
}

async function uploadSticker(services) {
  const createPng = () =>
    createImage(services, 'png', (name) => services.files.documents.writeBytes(name, [1]));
  const sticker = createUploadedSticker(await createPng(), services.createId());
  return { ...sticker, stickerExtractedUri: await createPng() };
}

it('stores only the edited built-in preset, with the time of the edit', () => {
  const disk = createFakeDisk();
  savePreset(openFakeServices(disk), { ...LATTE, caffeineMg: 90 }, NOW_MS);
  expect(openFakeServices(disk).store.read(PRESETS_ENTRY)).toEqual([
    { ...LATTE, caffeineMg: 90, updatedAt: NOW },
  ]);
});

it('stores one preset when the same id is saved twice', async () => {
  const services = openFakeServices();
  const preset = { ...CUSTOM_PRESET, ...(await uploadSticker(services)) };
  savePreset(services, preset, NOW_MS);
  savePreset(services, preset, NOW_MS);
  expect(services.store.read(PRESETS_ENTRY)).toHaveLength(1);
  expect(services.files.documents.listFileNames()).toEqual(listPresetImages(preset));
});

it('refuses to delete a built-in preset', () => {
  expect(() => deletePreset(openFakeServices(), 'latte')).toThrow('cannot be deleted');
});

it('leaves the records of a deleted preset unchanged', () => {
  const services = openFakeServices();
  const record = buildRecord({ presetId: CUSTOM_PRESET.id });
  savePreset(services, CUSTOM_PRESET, NOW_MS);
  saveRecord(services.store, record);
  deletePreset(services, CUSTOM_PRESET.id);
  expect(readDayRecords(services.store, record.localDate)).toEqual([record]);
});

describe('order', () => {
  it('stores only the moved preset', () => {
    const { store } = openFakeServices();
    movePreset(store, { fromIndex: 15, toIndex: 3 }, NOW_MS);
    expect(store.read(PRESETS_ENTRY)).toMatchObject([{ id: 'green-tea', updatedAt: NOW }]);
  });

  it('keeps the updatedAt of a preset that is only renumbered', () => {
    const services = openFakeServices();
    savePreset(services, { ...CUSTOM_PRESET, sortOrder: LATTE.sortOrder - 1 }, NOW_MS);
    movePreset(services.store, { fromIndex: 10, toIndex: 2 }, NOW_MS);
    expect(readPresets(services.store)[3]).toEqual({ ...LATTE, sortOrder: LATTE.sortOrder + 1 });
  });

  it('matches an array splice for any moves, also from duplicate sortOrder values', () => {
    const indexArbitrary = fc.nat(BUILT_IN_PRESETS.length - 1);
    const movesArbitrary = fc.array(fc.record({ fromIndex: indexArbitrary, toIndex: indexArbitrary }));
    fc.assert(
      fc.property(fc.array(fc.nat(3), { maxLength: 10 }), movesArbitrary, (sortOrders, moves) => {
        const services = openFakeServices();
        sortOrders.forEach((sortOrder, index) =>
          savePreset(services, { ...BUILT_IN_PRESETS[index], sortOrder }, NOW_MS),
        );
        const expectedIds = listPresetIds(services.store);
        for (const move of moves) {
          expectedIds.splice(move.toIndex, 0, ...expectedIds.splice(move.fromIndex, 1));
          movePreset(services.store, move, NOW_MS);
        }
        expect(listPresetIds(services.store)).toEqual(expectedIds);
      }),
    );
  });

  it('keeps the position of an edited preset that shares its sortOrder', () => {
    const services = openFakeServices();
    savePreset(services, CUSTOM_PRESET, NOW_MS);
    const expectedIds = listPresetIds(services.store);
    savePreset(services, { ...LATTE, isHidden: true }, NOW_MS);
    expect(listPresetIds(services.store)).toEqual(expectedIds);
  });
});

describe.each([
  ['cancel', async (services) => discardImages(services, listPresetImages(await uploadSticker(services)))],
  [
    'replace',
    async (services) =>
      savePreset(services, { ...CUSTOM_PRESET, ...(await uploadSticker(services)) }, NOW_MS),
  ],
  ['reset', async (services) => savePreset(services, CUSTOM_PRESET, NOW_MS)],
  ['delete', async (services) => deletePreset(services, CUSTOM_PRESET.id)],
])('sticker files on %s', (_name, runAction) => {
  async function openWithSticker() {
    const disk = createFakeDisk();
    const services = openFakeServices(disk);
    savePreset(services, { ...CUSTOM_PRESET, ...(await uploadSticker(services)) }, NOW_MS);
    return { disk, services };
  }

  function expectOnlyReferencedFiles({ store, files }) {
    expect(files.documents.listFileNames()).toEqual(readPresets(store).flatMap(listPresetImages));
  }

  it('are exactly the referenced ones afterwards', async () => {
    const { services } = await openWithSticker();
    await runAction(services);
    expectOnlyReferencedFiles(services);
  });

  it.each(['failWritesFrom', 'failWrite'])(
    'are exactly the referenced ones after %s at any write and a restart',
    async (fault) => {
      for (let offset = 0, hasFailed = true; hasFailed; offset++) {
        const { disk, services } = await openWithSticker();
        disk[fault](offset);
        await runAction(services).catch(() => {});
        hasFailed = disk.failedWriteCount > 0;
        disk.clearFaults();
        expectOnlyReferencedFiles(openFakeServices(disk));
      }
    },
  );
});
