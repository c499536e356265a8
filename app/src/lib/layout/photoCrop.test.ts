import { buildPlacement } from '@test/builders';
import fc from 'fast-check';

import { cropPhoto } from './photoCrop';

const SQUARE_SLOT = { width: 500, height: 500 };
const PORTRAIT = { width: 1200, height: 1600, stickerPlacements: [] };

test('a plain photo fills the slot', () => {
  expect(cropPhoto(PORTRAIT, SQUARE_SLOT)).toMatchObject({ width: 1200, height: 1200, fillsSlot: true });
});

test('the crop moves to a sticker at one edge', () => {
  const photo = { ...PORTRAIT, stickerPlacements: [buildPlacement({ y: 0.02, scale: 0.2 })] };
  expect(cropPhoto(photo, SQUARE_SLOT)).toMatchObject({ y: 0, height: 1200, fillsSlot: true });
});

test('stickers at opposite edges keep the whole photo', () => {
  const photo = {
    ...PORTRAIT,
    stickerPlacements: [buildPlacement({ y: 0.1, scale: 0.2 }), buildPlacement({ y: 0.9, scale: 0.2 })],
  };
  expect(cropPhoto(photo, SQUARE_SLOT)).toEqual({ x: 0, y: 0, width: 1200, height: 1600, fillsSlot: false });
});

test('stickers at unknown positions keep the whole photo', () => {
  const photo = { width: 1600, height: 300, stickerPlacements: null };
  expect(cropPhoto(photo, SQUARE_SLOT)).toEqual({ x: 0, y: 0, width: 1600, height: 300, fillsSlot: false });
});

test('a panorama shows its middle at 16:9', () => {
  const photo = { width: 1600, height: 360, stickerPlacements: [] };
  expect(cropPhoto(photo, SQUARE_SLOT)).toEqual({ x: 480, y: 0, width: 640, height: 360, fillsSlot: false });
});

test('every crop lies inside the photo and contains every sticker corner that the photo shows', () => {
  const fraction = fc.nat(100).map((percent) => percent / 100);
  const edge = fc.integer({ min: 100, max: 1600 });
  const placement = fc.record({
    x: fraction,
    y: fraction,
    scale: fraction,
    rotation: fc.integer({ min: -6, max: 6 }),
  });
  const photoArbitrary = fc.record({
    width: edge,
    height: edge,
    stickerPlacements: fc.array(placement, { maxLength: 3 }),
  });

  function listCorners({ width, height, stickerPlacements }) {
    return stickerPlacements.flatMap(({ x, y, scale, rotation }) =>
      [1, 3, 5, 7].map((eighthTurns) => {
        const angle = rotation + (eighthTurns * Math.PI) / 4;
        const distance = (scale * Math.min(width, height)) / Math.SQRT2;
        return { x: x * width + distance * Math.cos(angle), y: y * height + distance * Math.sin(angle) };
      }),
    );
  }

  fc.assert(
    fc.property(photoArbitrary, fc.record({ width: edge, height: edge }), (photo, slot) => {
      const crop = cropPhoto(photo, slot);
      for (const [axis, length] of [
        ['x', 'width'],
        ['y', 'height'],
      ]) {
        const cropEnd = crop[axis] + crop[length];
        expect(crop[axis]).toBeGreaterThanOrEqual(0);
        expect(cropEnd).toBeLessThan(photo[length] + 0.01);
        for (const corner of listCorners(photo)) {
          expect(Math.max(corner[axis], 0)).toBeGreaterThan(crop[axis] - 0.01);
          expect(Math.min(corner[axis], photo[length])).toBeLessThan(cropEnd + 0.01);
        }
      }
    }),
  );
});
