import type { StickerPlacement } from '@/schemas/record.schema';
import type { Point, Rect, Size } from '@/types/geometry.types';

import { clampNumber, getDistance } from '../layout/geometry';

/** A relative change of a placement, in the placement's own units. */
export interface PlacementChange {
  deltaX?: number;
  deltaY?: number;
  scaleFactor?: number;
  deltaRotation?: number;
}

const MIN_STICKER_SCALE = 0.1;
const MAX_STICKER_SCALE = 2;

/** A new sticker's square as a fraction of the photo's area, so that it is not tiny on a panorama. */
const INITIAL_AREA_FRACTION = 0.1;
const MAX_INITIAL_SCALE = 0.9;
const PHOTO_CENTER: Point = { x: 0.5, y: 0.5 };
const INITIAL_POSITIONS: readonly Point[] = [
  PHOTO_CENTER,
  { x: 0.25, y: 0.28 },
  { x: 0.75, y: 0.72 },
  { x: 0.75, y: 0.28 },
  { x: 0.25, y: 0.72 },
];
const OCCUPIED_RADIUS = 0.15;

/** Places a new sticker at the first initial position that none of `placements` occupies. */
export function createPlacement(
  stickerId: string,
  placements: readonly StickerPlacement[],
  { width, height }: Size,
): StickerPlacement {
  const freePosition = INITIAL_POSITIONS.find((position) =>
    placements.every((placement) => getDistance(placement, position) > OCCUPIED_RADIUS),
  );
  const scale = Math.sqrt(width * height * INITIAL_AREA_FRACTION) / Math.min(width, height);
  return {
    stickerId,
    ...(freePosition ?? PHOTO_CENTER),
    scale: Math.min(scale, MAX_INITIAL_SCALE),
    rotation: 0,
  };
}

/** The sticker's center stays on the photo, so no sticker can be lost off the edge. */
export function changePlacement<Placement extends StickerPlacement>(
  placement: Placement,
  change: PlacementChange,
): Placement {
  'worklet';
  const { deltaX = 0, deltaY = 0, scaleFactor = 1, deltaRotation = 0 } = change;
  return {
    ...placement,
    x: clampNumber(placement.x + deltaX, 0, 1),
    y: clampNumber(placement.y + deltaY, 0, 1),
    scale: clampNumber(placement.scale * scaleFactor, MIN_STICKER_SCALE, MAX_STICKER_SCALE),
    rotation: (placement.rotation + deltaRotation) % (2 * Math.PI),
  };
}

/** Returns the sticker's square, before rotation, on a photo that is drawn at `photoRect`. */
export function getStickerSquare(
  { x, y, scale }: StickerPlacement,
  photoRect: Rect,
): { center: Point; edge: number } {
  'worklet';
  return {
    center: { x: photoRect.x + x * photoRect.width, y: photoRect.y + y * photoRect.height },
    edge: scale * Math.min(photoRect.width, photoRect.height),
  };
}
