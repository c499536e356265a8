import { buildBackup, createPhone, createPngData, importFile, readState } from '@test/backupSupport';
import { buildCustomPreset } from '@test/builders';

test.each([
  [
    'a custom id that claims builtIn',
    { builtIn: true, stickerState: 'builtin' },
    { builtIn: false, stickerState: 'none' },
  ],
  ['a built-in id that denies builtIn', { id: 'latte' }, { builtIn: true }],
  ['a stickerState without any image', { stickerState: 'extracted' }, { stickerState: 'none' }],
  [
    'a cut-out state with only the original',
    { stickerState: 'extracted', stickerOriginalBase64: createPngData('a') },
    { stickerState: 'original', stickerOriginalUri: createPngData('a') },
  ],
  [
    'a sticker without a revision',
    { stickerState: 'original', stickerOriginalBase64: createPngData('a') },
    { stickerRevision: buildCustomPreset().updatedAt },
  ],
  ['a price without a currency', { priceMinor: 50 }, { currency: 'EUR' }],
])('a preset with %s is corrected', async (_, fields, expectedFields) => {
  const phone = await createPhone();
  await importFile(
    phone,
    buildBackup({ settings: { currency: 'EUR' }, presets: [buildCustomPreset(fields)] }),
  );
  expect(readState(phone).presets.at(-1)).toMatchObject(expectedFields);
});
