import type { Point, Size } from '@/types/geometry.types';

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the direction from `origin` to `point` in radians, clockwise on screen. */
export function getAngle(origin: Point, point: Point): number {
  'worklet';
  return Math.atan2(point.y - origin.y, point.x - origin.x);
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Scales `size` to the largest size that `bounds` contains. */
export function fitInside(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
