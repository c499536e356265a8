import { buildPlacement } from '@test/builders';

import { beginGesture, updateGesture } from './stickerGesture';

const CANVAS = { width: 400, height: 400, photoRect: { x: 0, y: 0, width: 400, height: 400 } };

/** A selected square from (100, 100), its remove button, to (300, 300), its handle. */
const STICKER = buildPlacement({ key: 0 });

/** Each frame lists the fingers' `[x, y]` by id, with null for a lifted finger. */
function runGesture(...frames) {
  const touchFrames = frames.map((points) =>
    points.flatMap((point, id) => (point ? [{ id, x: point[0], y: point[1] }] : [])),
  );
  return touchFrames.reduce(
    (gesture, touches) => updateGesture(gesture, touches, CANVAS.photoRect),
    beginGesture(touchFrames[0][0], [STICKER], STICKER, CANVAS),
  );
}

function expectSticker({ sticker }, expectedChanges) {
  const expected = { ...STICKER, ...expectedChanges };
  for (const field of ['x', 'y', 'scale', 'rotation']) expect(sticker[field]).toBeCloseTo(expected[field], 6);
}

const CENTER = [200, 200];
const BACKGROUND = [20, 380];

test('one finger drags the sticker', () => {
  expectSticker(runGesture([[220, 180]], [[260, 100]]), { x: 0.6, y: 0.3 });
});

test('two fingers drag, scale and rotate the sticker together', () => {
  const movedCenter = [100, 120];

  const gesture = runGesture([CENTER, [250, 200]], [movedCenter, [100, 220]]);

  expectSticker(gesture, { x: 0.25, y: 0.3, scale: 1, rotation: Math.PI / 2 });
});

test('the sticker does not jump when a second finger lands and the first lifts', () => {
  expectSticker(runGesture([CENTER], [CENTER, BACKGROUND], [null, BACKGROUND]), {});
});

test('fingers that coincide leave the scale and the rotation unchanged', () => {
  expectSticker(runGesture([CENTER, CENTER], [CENTER, CENTER]), {});
});

test('the handle scales and rotates the sticker around its center', () => {
  expectSticker(runGesture([[300, 300]], [[150, 250]]), { scale: 0.25, rotation: Math.PI / 2 });
});

test('a pinch on the background scales the selected sticker in place', () => {
  const gesture = runGesture([BACKGROUND, [60, 380]], [BACKGROUND, [100, 380]]);

  expectSticker(gesture, { scale: 1 });
  expect(gesture.keepsSelection).toBe(true);
});

test('one finger on the background deselects and moves nothing', () => {
  expect(runGesture([BACKGROUND], [CENTER])).toMatchObject({ sticker: STICKER, keepsSelection: false });
});

test('a touch on the remove button begins no gesture', () => {
  expect(beginGesture({ id: 0, x: 110, y: 110 }, [STICKER], STICKER, CANVAS)).toBeNull();
});
