import { countPixelsAbove, OPAQUE, SUBJECT_LEVEL } from './mask';
import { CONFIDENT_LEVEL } from './saliency';
import type { Mask } from './types';

const MIN_ISLAND_AREA_RATIO = 0.1;
const MIN_HOLE_AREA_RATIO = 0.002;

/** Returns the pixel indices of each 4-connected component whose values satisfy `isMember`. */
export function findComponents({ values, width }: Mask, isMember: (value: number) => boolean): number[][] {
  const isUnvisited = values.map((value) => Number(isMember(value)));
  const components: number[][] = [];

  function visitPixel(index: number, component: number[]): void {
    if (!isUnvisited[index]) return;
    isUnvisited[index] = 0;
    component.push(index);
  }

  for (let seedIndex = 0; seedIndex < values.length; seedIndex++) {
    if (!isUnvisited[seedIndex]) continue;
    const component: number[] = [];
    visitPixel(seedIndex, component);
    // Breadth-first search: the loop also iterates over the indices that it appends.
    for (const index of component) {
      if (index % width > 0) visitPixel(index - 1, component);
      if (index % width < width - 1) visitPixel(index + 1, component);
      if (index >= width) visitPixel(index - width, component);
      if (index < values.length - width) visitPixel(index + width, component);
    }
    components.push(component);
  }
  return components;
}

function fillComponents(mask: Mask, components: number[][], value: number): Mask {
  const values = new Uint8Array(mask.values);
  for (const component of components) {
    for (const index of component) values[index] = value;
  }
  return { ...mask, values };
}

/** Clears each subject component that has no confident pixel in `saliency` or is small beside the largest. */
export function removeIslands(mask: Mask, saliency: Mask): Mask {
  function isConfident(component: number[]): boolean {
    return component.some((index) => saliency.values[index] > CONFIDENT_LEVEL);
  }

  const components = findComponents(mask, (value) => value > SUBJECT_LEVEL);
  const largestArea = components.filter(isConfident).reduce((area, { length }) => Math.max(area, length), 0);
  const islands = components.filter(
    (component) => component.length < MIN_ISLAND_AREA_RATIO * largestArea || !isConfident(component),
  );
  return fillComponents(mask, islands, 0);
}

/** Fills background components that are tiny beside the subject. The opening of a handle is larger. */
export function fillPinholes(mask: Mask): Mask {
  const minArea = MIN_HOLE_AREA_RATIO * countPixelsAbove(mask, SUBJECT_LEVEL);
  const holes = findComponents(mask, (value) => value <= SUBJECT_LEVEL);
  const pinholes = holes.filter(({ length }) => length < minArea);
  return fillComponents(mask, pinholes, OPAQUE);
}
