import { buildRecord } from '@test/builders';
import fc from 'fast-check';

import { recordSchema } from '@/schemas/record.schema';

import { changePlacement, createPlacement, getStickerSquare } from './stickerPlacement';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const PLACEMENT = createPlacement('decoration/heart', [], PHOTO_SIZE);

test('the first sticker is centered and upright', () => {
  expect(PLACEMENT).toMatchObject({ x: 0.5, y: 0.5, rotation: 0 });
});

test('a new sticker avoids an occupied position', () => {
  expect(createPlacement('decoration/star', [PLACEMENT], PHOTO_SIZE)).toMatchObject({ x: 0.25, y: 0.28 });
});

test('a new sticker fits the short edge of a panorama', () => {
  expect(createPlacement('decoration/star', [], { width: 1600, height: 100 }).scale).toBe(0.9);
});

test('a sticker that is dragged past the edge stops with its center on the edge', () => {
  expect(changePlacement(PLACEMENT, { deltaX: 3, deltaY: -3 })).toMatchObject({ x: 1, y: 0 });
});

test('the scale is relative to the short edge of the photo', () => {
  const placement = { ...PLACEMENT, x: 0.25, y: 0.5, scale: 0.5 };

  expect(getStickerSquare(placement, { x: 10, y: 20, width: 400, height: 200 })).toEqual({
    center: { x: 110, y: 120 },
    edge: 100,
  });
});

test('any sequence of changes gives a placement that a record can store', () => {
  const delta = fc.double({ min: -100, max: 100, noNaN: true });
  const scaleFactor = fc.double({ min: 0, max: 100, noNaN: true });
  const change = fc.record({ deltaX: delta, deltaY: delta, deltaRotation: delta, scaleFactor });

  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const stickerPlacements = [changes.reduce(changePlacement, PLACEMENT)];
      expect(recordSchema.safeParse(buildRecord({ stickerPlacements })).success).toBe(true);
    }),
  );
});
