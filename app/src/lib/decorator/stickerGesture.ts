import type { Point, Rect } from '@/types/geometry.types';

import { getAngle, getDistance, getMidpoint } from '../layout/geometry';
import type { PlacedSticker } from './decoration';
import { type CanvasLayout, findStickerAt, getSelectionLayout, TOUCH_RADIUS } from './stickerCanvas';
import { changePlacement, getStickerSquare, type PlacementChange } from './stickerPlacement';

interface Touch extends Point {
  id: number;
}

interface Movement {
  from: Point;
  to: Point;
}

/** Lasts from the first finger down to the last finger up. */
export interface StickerGesture {
  /** What the first finger touched. */
  target: 'sticker' | 'handle' | 'background';
  sticker: PlacedSticker;
  touches: Touch[];
  /** False for a touch on the background until it becomes a pinch. */
  keepsSelection: boolean;
}

/** Returns null for a touch on the remove button, and for one on the background while nothing is selected. */
export function beginGesture(
  touch: Touch,
  stickers: readonly PlacedSticker[],
  selectedSticker: PlacedSticker | null,
  canvas: CanvasLayout,
): StickerGesture | null {
  'worklet';
  const touches = [touch];
  if (selectedSticker !== null) {
    const { handle, removeButton } = getSelectionLayout(selectedSticker, canvas);
    if (getDistance(touch, removeButton) <= TOUCH_RADIUS) return null;
    if (getDistance(touch, handle) <= TOUCH_RADIUS) {
      return { target: 'handle', sticker: selectedSticker, touches, keepsSelection: true };
    }
  }

  // Just after a gesture, `selectedSticker` is newer than its entry in `stickers`.
  const otherStickers = stickers.filter(({ key }) => key !== selectedSticker?.key);
  const sticker = findStickerAt(touch, otherStickers.concat(selectedSticker ?? []), canvas);
  if (sticker !== null) return { target: 'sticker', sticker, touches, keepsSelection: true };
  return (
    selectedSticker && { target: 'background', sticker: selectedSticker, touches, keepsSelection: false }
  );
}

/** Returns how the line between two moving points is scaled and rotated. */
function getLineChange(first: Movement, second: Movement): PlacementChange {
  'worklet';
  const previousLength = getDistance(first.from, second.from);
  const length = getDistance(first.to, second.to);
  if (previousLength === 0 || length === 0) return {};
  return {
    scaleFactor: length / previousLength,
    deltaRotation: getAngle(first.to, second.to) - getAngle(first.from, second.from),
  };
}

/** Applies `change` around `pivot`: the sticker's point that was under `pivot.from` ends under `pivot.to`. */
function changeAroundPivot(
  sticker: PlacedSticker,
  change: PlacementChange,
  pivot: Movement,
  photoRect: Rect,
): PlacedSticker {
  'worklet';
  const changedSticker = changePlacement(sticker, change);
  const { center } = getStickerSquare(sticker, photoRect);
  const radius = (getDistance(pivot.from, center) * changedSticker.scale) / sticker.scale;
  const angle = getAngle(pivot.from, center) + changedSticker.rotation - sticker.rotation;
  return changePlacement(changedSticker, {
    deltaX: (pivot.to.x + radius * Math.cos(angle) - center.x) / photoRect.width,
    deltaY: (pivot.to.y + radius * Math.sin(angle) - center.y) / photoRect.height,
  });
}

function moveSticker(
  { target, sticker }: StickerGesture,
  movements: Movement[],
  photoRect: Rect,
): PlacedSticker {
  'worklet';
  const [first, second] = movements;
  if (first === undefined) return sticker;
  if (second !== undefined) {
    const change = getLineChange(first, second);
    if (target !== 'sticker') return changePlacement(sticker, change);
    const pivot = { from: getMidpoint(first.from, second.from), to: getMidpoint(first.to, second.to) };
    return changeAroundPivot(sticker, change, pivot, photoRect);
  }

  if (target === 'background') return sticker;
  if (target === 'sticker') return changeAroundPivot(sticker, {}, first, photoRect);
  const { center } = getStickerSquare(sticker, photoRect);
  return changePlacement(sticker, getLineChange({ from: center, to: center }, first));
}

/** A held sticker stays under the fingers. The handle, or a pinch beside it, scales and rotates it in place. */
export function updateGesture(gesture: StickerGesture, touches: Touch[], photoRect: Rect): StickerGesture {
  'worklet';
  const movements = touches.flatMap((touch) => {
    const previousTouch = gesture.touches.find(({ id }) => id === touch.id);
    return previousTouch === undefined ? [] : [{ from: previousTouch, to: touch }];
  });
  return {
    target: gesture.target,
    sticker: moveSticker(gesture, movements, photoRect),
    touches,
    keepsSelection: gesture.keepsSelection || movements.length > 1,
  };
}
