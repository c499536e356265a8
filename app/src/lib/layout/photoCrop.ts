import type { StickerPlacement } from '@/schemas/record.schema';
import type { Rect, Size } from '@/types/geometry.types';

import { fitInside } from './geometry';

export interface CroppablePhoto extends Size {
  /** Null when the photo has stickers whose positions are unknown, so that no part may be cropped. */
  stickerPlacements: readonly StickerPlacement[] | null;
}

/** A rectangle in the photo's pixels. */
interface PhotoCrop extends Rect {
  /** True when the crop has the aspect ratio of the slot. */
  fillsSlot: boolean;
}

type Interval = [start: number, end: number];

/** A photo fills a slot only while this fraction of its area stays visible. */
const MIN_VISIBLE_FRACTION = 0.5;
/** A photo that does not fill its slot is cropped only where its long edge exceeds this multiple of the other. */
const MAX_ELONGATION = 16 / 9;
/** A cup usually stands a little below the middle of a photo. */
const FOCUS = { x: 0.5, y: 0.56 };
/** The clearance around a sticker, as a fraction of the photo's short edge. */
const STICKER_MARGIN = 0.02;

/** Returns the interval of `axis` to show: at least `minLength`, with every sticker, and near the focus. */
function getCropInterval(photo: CroppablePhoto, axis: 'x' | 'y', minLength: number): Interval {
  const photoLength = axis === 'x' ? photo.width : photo.height;
  if (photo.stickerPlacements === null) return [0, photoLength];

  const stickerEdges = photo.stickerPlacements.flatMap(({ scale, rotation, ...center }) => {
    const extent = scale * (Math.abs(Math.cos(rotation)) + Math.abs(Math.sin(rotation)));
    const radius = (extent / 2 + STICKER_MARGIN) * Math.min(photo.width, photo.height);
    const position = center[axis] * photoLength;
    return [Math.max(position - radius, 0), Math.min(position + radius, photoLength)];
  });
  // Without stickers these are Infinity and -Infinity, which constrain nothing below.
  const firstEdge = Math.min(...stickerEdges);
  const lastEdge = Math.max(...stickerEdges);

  const length = Math.min(Math.max(minLength, lastEdge - firstEdge), photoLength);
  const focusedStart = FOCUS[axis] * photoLength - length / 2;
  const start = Math.min(Math.max(focusedStart, lastEdge - length, 0), firstEdge, photoLength - length);
  return [start, start + length];
}

function cropToMinSize(photo: CroppablePhoto, minSize: Size): Rect {
  const [left, right] = getCropInterval(photo, 'x', minSize.width);
  const [top, bottom] = getCropInterval(photo, 'y', minSize.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Crops `photo` to fill `slot`, unless that would cut off a sticker or most of the photo. */
export function cropPhoto(photo: CroppablePhoto, slot: Size): PhotoCrop {
  const fillingSize = fitInside(slot, photo);
  const fillingCrop = cropToMinSize(photo, fillingSize);
  const hasEverySticker =
    fillingCrop.width - fillingSize.width < 0.01 && fillingCrop.height - fillingSize.height < 0.01;
  const visibleFraction = (fillingSize.width * fillingSize.height) / (photo.width * photo.height);
  if (hasEverySticker && visibleFraction >= MIN_VISIBLE_FRACTION) return { ...fillingCrop, fillsSlot: true };

  const maxEdge = Math.min(photo.width, photo.height) * MAX_ELONGATION;
  return { ...cropToMinSize(photo, { width: maxEdge, height: maxEdge }), fillsSlot: false };
}
