import type { StickerPlacement } from '@/schemas/record.schema';
import type { Point, Rect, Size } from '@/types/geometry.types';

import { clampNumber, fitInside, getAngle, getDistance } from '../layout/geometry';
import { getStickerSquare } from './stickerPlacement';

/** The decorator's touch area and the photo inside it, in points. */
export interface CanvasLayout extends Size {
  photoRect: Rect;
}

interface SelectionLayout {
  center: Point;
  frameEdge: number;
  handle: Point;
  removeButton: Point;
}

/** Half of the minimum touch target. */
export const TOUCH_RADIUS = 22;

const CANVAS_PADDING = 16;
/** Leaves room to drag the smallest sticker between its two controls. */
const MIN_FRAME_EDGE = 72;

export function createCanvasLayout(canvasSize: Size, photoSize: Size): CanvasLayout {
  const { width, height } = fitInside(photoSize, {
    width: canvasSize.width - 2 * CANVAS_PADDING,
    height: canvasSize.height - 2 * CANVAS_PADDING,
  });
  const photoRect = { x: (canvasSize.width - width) / 2, y: (canvasSize.height - height) / 2, width, height };
  return { width: canvasSize.width, height: canvasSize.height, photoRect };
}

/**
 * The handle is at the frame's bottom right corner and the remove button at its top left. Both stay on the
 * canvas, and each moves to another corner where it would cover the sticker's center or the other control.
 */
export function getSelectionLayout(placement: StickerPlacement, canvas: CanvasLayout): SelectionLayout {
  'worklet';
  const { center, edge } = getStickerSquare(placement, canvas.photoRect);
  const frameEdge = Math.max(edge, MIN_FRAME_EDGE);

  const getCorner = (quarterTurns: number): Point => {
    const angle = placement.rotation + ((quarterTurns + 0.5) * Math.PI) / 2;
    const radius = frameEdge / Math.SQRT2;
    return {
      x: clampNumber(center.x + radius * Math.cos(angle), CANVAS_PADDING, canvas.width - CANVAS_PADDING),
      y: clampNumber(center.y + radius * Math.sin(angle), CANVAS_PADDING, canvas.height - CANVAS_PADDING),
    };
  };
  const isClearOfCenter = (corner: Point): boolean => getDistance(corner, center) > 1.5 * TOUCH_RADIUS;

  const handle = [0, 1, 3, 2].map(getCorner).find(isClearOfCenter) ?? getCorner(0);
  const isFree = (corner: Point): boolean =>
    isClearOfCenter(corner) && getDistance(corner, handle) > 1.5 * TOUCH_RADIUS;
  const removeButton = [2, 3, 1, 0].map(getCorner).find(isFree) ?? getCorner(2);
  return { center, frameEdge, handle, removeButton };
}

/**
 * Returns the front sticker under `point`; `placements` are ordered back to front. The corners of a sticker's
 * square are mostly transparent, so they count only where no other sticker's inscribed circle is hit.
 */
export function findStickerAt<Placement extends StickerPlacement>(
  point: Point,
  placements: readonly Placement[],
  canvas: CanvasLayout,
): Placement | null {
  'worklet';
  let circleHit: Placement | null = null;
  let squareHit: Placement | null = null;
  for (const placement of placements) {
    const { center, edge } = getStickerSquare(placement, canvas.photoRect);
    const radius = Math.max(edge / 2, TOUCH_RADIUS);
    const distance = getDistance(center, point);
    const angle = getAngle(center, point) - placement.rotation;
    const axisDistance = distance * Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
    if (distance <= radius) circleHit = placement;
    if (axisDistance <= radius) squareHit = placement;
  }
  return circleHit ?? squareHit;
}
