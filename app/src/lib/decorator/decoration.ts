import type { StickerPlacement } from '@/schemas/record.schema';

/** A placement with an identity, which lasts while the decorator is open. */
export interface PlacedSticker extends StickerPlacement {
  key: number;
}

export interface Decoration {
  /** Ordered back to front. */
  stickers: readonly PlacedSticker[];
  undoStack: readonly (readonly PlacedSticker[])[];
  selectedKey: number | null;
  nextKey: number;
}

export type DecorationAction =
  | { type: 'add'; placement: StickerPlacement }
  /** Replaces the sticker that has the same key, selects it and brings it to the front. */
  | { type: 'update'; sticker: PlacedSticker }
  | { type: 'remove'; key: number }
  | { type: 'select'; key: number | null }
  | { type: 'undo' };

export function createDecoration(placements: readonly StickerPlacement[]): Decoration {
  const stickers = placements.map((placement, key) => ({ ...placement, key }));
  return { stickers, undoStack: [], selectedKey: null, nextKey: stickers.length };
}

export function toPlacement({ stickerId, x, y, scale, rotation }: PlacedSticker): StickerPlacement {
  return { stickerId, x, y, scale, rotation };
}

function isSameSticker(first: PlacedSticker, second: PlacedSticker | undefined): boolean {
  return (['key', 'x', 'y', 'scale', 'rotation'] as const).every((field) => first[field] === second?.[field]);
}

/** Adds an undo step unless `stickers` equals the current list. */
function replaceStickers(
  decoration: Decoration,
  stickers: readonly PlacedSticker[],
  selectedKey: number | null,
): Decoration {
  const isUnchanged =
    stickers.length === decoration.stickers.length &&
    stickers.every((sticker, index) => isSameSticker(sticker, decoration.stickers[index]));
  if (isUnchanged) return { ...decoration, selectedKey };
  return { ...decoration, stickers, selectedKey, undoStack: [...decoration.undoStack, decoration.stickers] };
}

export function reduceDecoration(decoration: Decoration, action: DecorationAction): Decoration {
  const { stickers, undoStack, nextKey } = decoration;
  switch (action.type) {
    case 'add': {
      const addedSticker = { ...action.placement, key: nextKey };
      return { ...replaceStickers(decoration, [...stickers, addedSticker], nextKey), nextKey: nextKey + 1 };
    }
    case 'update': {
      const otherStickers = stickers.filter(({ key }) => key !== action.sticker.key);
      // A second finger can remove the sticker, or undo its addition, before the gesture ends.
      if (otherStickers.length === stickers.length) return decoration;
      return replaceStickers(decoration, [...otherStickers, action.sticker], action.sticker.key);
    }
    case 'remove': {
      const otherStickers = stickers.filter(({ key }) => key !== action.key);
      return replaceStickers(decoration, otherStickers, null);
    }
    case 'select':
      return { ...decoration, selectedKey: action.key };
    case 'undo': {
      const restoredStickers = undoStack.at(-1) ?? stickers;
      const isSelectedInFront = restoredStickers.at(-1)?.key === decoration.selectedKey;
      const selectedKey = isSelectedInFront ? decoration.selectedKey : null;
      return { ...decoration, stickers: restoredStickers, undoStack: undoStack.slice(0, -1), selectedKey };
    }
  }
}
