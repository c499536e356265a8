import { buildRecord } from '@test/builders';

import { recordSchema } from '@/schemas/record.schema';

import { findBuiltInPreset } from '../presets/builtInPresets';
import { GENERIC_CUP_STICKER_ID, getPresetStickerId } from './stickerId';

const LATTE = findBuiltInPreset('latte');
const UPLOADED = {
  ...LATTE,
  stickerState: 'original',
  stickerOriginalUri: 'image-1-a.png',
  stickerRevision: 'first',
};

test('a bundled drink sticker is identified by its preset', () => {
  expect(getPresetStickerId(LATTE)).toBe('drink/latte');
});

test('a custom preset without an upload has the generic cup', () => {
  expect(getPresetStickerId({ ...LATTE, id: 'custom', stickerState: 'none' })).toBe(GENERIC_CUP_STICKER_ID);
});

test.each([
  ['a backup renames its file', { stickerOriginalUri: 'image-2-b.png' }],
  ['its preset is edited', { name: 'Oat latte', updatedAt: '2027-01-13T09:00:00.000Z' }],
])('an uploaded sticker keeps its id when %s', (_cause, changes) => {
  expect(getPresetStickerId({ ...UPLOADED, ...changes })).toBe(getPresetStickerId(UPLOADED));
});

test.each([
  ['is replaced', { stickerRevision: 'second' }],
  ['switches to its cut-out', { stickerState: 'extracted' }],
  ['is reset', { stickerState: 'builtin' }],
])('an uploaded sticker changes its id when it %s', (_cause, changes) => {
  expect(getPresetStickerId({ ...UPLOADED, ...changes })).not.toBe(getPresetStickerId(UPLOADED));
});

test('the longest sticker id is valid in a record', () => {
  const longestId = 'x'.repeat(128);
  const preset = { ...UPLOADED, id: longestId, stickerRevision: longestId, stickerState: 'extracted' };
  const placement = { stickerId: getPresetStickerId(preset), x: 0, y: 0, scale: 1, rotation: 0 };

  expect(recordSchema.safeParse(buildRecord({ stickerPlacements: [placement] })).success).toBe(true);
});
