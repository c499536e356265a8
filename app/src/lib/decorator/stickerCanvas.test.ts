import { buildPlacement } from '@test/builders';
import fc from 'fast-check';

import { getDistance } from '../layout/geometry';
import { createCanvasLayout, findStickerAt, getSelectionLayout, TOUCH_RADIUS } from './stickerCanvas';

/** On it, the default placement is a square from (100, 100) to (300, 300). */
const CANVAS = { width: 400, height: 400, photoRect: { x: 0, y: 0, width: 400, height: 400 } };

test.each([
  ['landscape', { width: 1600, height: 800 }, { x: 16, y: 166, width: 400, height: 200 }],
  ['portrait', { width: 800, height: 1600 }, { x: 91, y: 16, width: 250, height: 500 }],
])('a %s photo is centered and fits inside the padding', (_shape, photoSize, expectedRect) => {
  expect(createCanvasLayout({ width: 432, height: 532 }, photoSize).photoRect).toEqual(expectedRect);
});

describe('findStickerAt', () => {
  test('returns the front one of overlapping stickers', () => {
    const front = buildPlacement({ x: 0.6 });

    expect(findStickerAt({ x: 200, y: 200 }, [buildPlacement(), front], CANVAS)).toBe(front);
  });

  test('reaches a sticker under the corner of another', () => {
    const back = buildPlacement({ x: 0.28, y: 0.28, scale: 0.1 });

    expect(findStickerAt({ x: 112, y: 112 }, [back, buildPlacement()], CANVAS)).toBe(back);
  });

  test('follows the rotation of the square', () => {
    const corner = { x: 295, y: 295 };

    expect(findStickerAt(corner, [buildPlacement()], CANVAS)).not.toBeNull();
    expect(findStickerAt(corner, [buildPlacement({ rotation: Math.PI / 4 })], CANVAS)).toBeNull();
  });

  test('gives a tiny sticker a 44-point target', () => {
    expect(findStickerAt({ x: 221, y: 200 }, [buildPlacement({ scale: 0.01 })], CANVAS)).not.toBeNull();
  });
});

describe('getSelectionLayout', () => {
  test('puts the handle and the remove button on opposite corners', () => {
    expect(getSelectionLayout(buildPlacement(), CANVAS)).toMatchObject({
      handle: { x: expect.closeTo(300), y: expect.closeTo(300) },
      removeButton: { x: expect.closeTo(100), y: expect.closeTo(100) },
    });
  });

  test('keeps both controls on the canvas, clear of each other and of the center', () => {
    const createFraction = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
    const position = fc.oneof(fc.constantFrom(0, 1), createFraction(0, 100));
    const placements = fc.record({
      x: position,
      y: position,
      scale: createFraction(1, 400),
      rotation: createFraction(0, 628),
    });
    const edgePx = fc.integer({ min: 200, max: 1600 });

    fc.assert(
      fc.property(placements, fc.record({ width: edgePx, height: edgePx }), (placement, photoSize) => {
        const canvas = createCanvasLayout({ width: 320, height: 320 }, photoSize);
        const { center, handle, removeButton } = getSelectionLayout(placement, canvas);

        for (const { x, y } of [handle, removeButton]) {
          expect(Math.min(x, y, 320 - x, 320 - y)).toBeGreaterThanOrEqual(16);
          expect(getDistance({ x, y }, center)).toBeGreaterThan(TOUCH_RADIUS);
        }
        expect(getDistance(handle, removeButton)).toBeGreaterThan(TOUCH_RADIUS);
      }),
    );
  });
});
