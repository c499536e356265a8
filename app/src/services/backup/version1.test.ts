// The fixtures are what version 1 wrote. Every later release must open them, so they are never edited.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createPhone, importFile, readState, restartPhone } from '@test/backupSupport';
import { createFakeDisk } from '@test/fakeDevice';

const FIXTURE_PATH = join(__dirname, '../../../test/fixtures/version1');
const readFixture = (...segments) => readFileSync(join(FIXTURE_PATH, ...segments));
const readImage = (fileName) => readFixture('documents', fileName).toString('base64');

function expectFixtureData(phone) {
  const state = readState(phone);
  expect(state).toMatchObject({
    records: [
      {
        drinkName: 'Café au lait',
        consumedAt: '2026-12-31T20:25:00-08:00',
        localDate: '2026-12-31',
        photoUri: readImage('image-0-id-0.jpg'),
        decoratedPhotoUri: readImage('image-0-id-1.jpg'),
        stickerPlacements: [{ stickerId: 'decoration/heart' }],
      },
      {
        drinkName: 'ハウスブレンド',
        priceMinor: 480,
        currency: 'JPY',
        photoUri: readImage('image-0-id-2.jpg'),
      },
      { drinkName: 'Latte', caffeineMg: 129.6, notes: 'Oat milk\n"Extra hot"', photoUri: null },
    ],
    settings: { dailyCaffeineGoalMg: 300, bedtime: '22:30', monthlyBudget: { amountMinor: 6000 } },
    orphanedNames: [],
  });
  expect(state.presets.find(({ id }) => id === 'espresso')).toMatchObject({ caffeineMg: 75 });
  expect(state.presets.find(({ builtIn }) => !builtIn)).toMatchObject({
    stickerState: 'extracted',
    stickerOriginalUri: readImage('image-0-id-3.png'),
    stickerExtractedUri: readImage('image-0-id-4.png'),
  });
  expect(phone.store.listUnreadableValues()).toEqual([]);
}

test('a version 1 backup imports', async () => {
  const phone = await createPhone();
  await importFile(phone, readFixture('backup.json'), 'replace');
  expectFixtureData(phone);
});

test('a version 1 store opens', () => {
  const disk = createFakeDisk();
  disk.values = new Map(Object.entries(JSON.parse(readFixture('store.json'))));
  for (const fileName of readdirSync(join(FIXTURE_PATH, 'documents')))
    disk.documents.set(fileName, readFixture('documents', fileName));
  expectFixtureData(restartPhone({ disk }));
});
