import { createDecoration, reduceDecoration, toPlacement } from './decoration';

const HEART = { stickerId: 'heart', x: 0.5, y: 0.5, scale: 0.3, rotation: 0 };
const STAR = { ...HEART, stickerId: 'star' };
const INITIAL_DECORATION = createDecoration([HEART, STAR]);
const [PLACED_HEART, PLACED_STAR] = INITIAL_DECORATION.stickers;

function applyActions(...actions) {
  return actions.reduce(reduceDecoration, INITIAL_DECORATION);
}

test('an added sticker is in front and selected', () => {
  const { stickers, selectedKey } = applyActions({ type: 'add', placement: HEART });

  expect(stickers.map(toPlacement)).toEqual([HEART, STAR, HEART]);
  expect(selectedKey).toBe(stickers[2].key);
});

test('an added sticker never reuses a key', () => {
  const { stickers } = applyActions(
    { type: 'remove', key: PLACED_HEART.key },
    { type: 'add', placement: HEART },
  );

  expect(stickers.map(({ key }) => key)).toEqual([1, 2]);
});

test('an updated sticker comes to the front', () => {
  expect(applyActions({ type: 'update', sticker: PLACED_HEART }).stickers).toEqual([
    PLACED_STAR,
    PLACED_HEART,
  ]);
});

test('an update that changes nothing selects the sticker without an undo step', () => {
  expect(applyActions({ type: 'update', sticker: { ...PLACED_STAR } })).toMatchObject({
    selectedKey: PLACED_STAR.key,
    undoStack: [],
  });
});

test('an update whose properties are in another order adds no undo step', () => {
  const sticker = Object.fromEntries(Object.entries(PLACED_STAR).reverse());

  expect(applyActions({ type: 'update', sticker }).undoStack).toEqual([]);
});

test('an update does not bring back a removed sticker', () => {
  const { stickers } = applyActions(
    { type: 'remove', key: PLACED_STAR.key },
    { type: 'update', sticker: PLACED_STAR },
  );

  expect(stickers).toEqual([PLACED_HEART]);
});

test.each([
  { type: 'add', placement: HEART },
  { type: 'update', sticker: { ...PLACED_HEART, x: 0.1 } },
  { type: 'remove', key: PLACED_HEART.key },
])('undo reverts $type', (action) => {
  expect(applyActions(action, { type: 'undo' })).toMatchObject({
    stickers: INITIAL_DECORATION.stickers,
    selectedKey: null,
    undoStack: [],
  });
});

test('undo keeps the selection of a sticker that stays in front', () => {
  const { selectedKey } = applyActions(
    { type: 'update', sticker: { ...PLACED_STAR, x: 0.1 } },
    { type: 'undo' },
  );

  expect(selectedKey).toBe(PLACED_STAR.key);
});
