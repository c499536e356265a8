/** A square binary image in row-major order, one byte per pixel. */
export interface Mask {
  size: number;
  pixels: Uint8Array;
}

const FOREGROUND = 255;
const BACKGROUND = 0;

function invertMask({ size, pixels }: Mask): Mask {
  return { size, pixels: pixels.map((value) => FOREGROUND - value) };
}

function isBoundaryPixel({ size, pixels }: Mask, index: number): boolean {
  return (
    pixels[index] === FOREGROUND &&
    [index - 1, index + 1, index - size, index + size].some((neighbor) => pixels[neighbor] === BACKGROUND)
  );
}

function drawDisk({ size, pixels }: Mask, centerIndex: number, radius: number): void {
  const centerColumn = centerIndex % size;
  const centerRow = Math.floor(centerIndex / size);
  const lastRow = Math.min(size - 1, centerRow + radius);
  for (let row = Math.max(0, centerRow - radius); row <= lastRow; row++) {
    const halfWidth = Math.round(Math.sqrt(radius ** 2 - (row - centerRow) ** 2));
    const startColumn = Math.max(0, centerColumn - halfWidth);
    const endColumn = Math.min(size, centerColumn + halfWidth + 1);
    pixels.fill(FOREGROUND, row * size + startColumn, row * size + endColumn);
  }
}

/** Dilates `mask` with a disk of `radius` pixels. The kernel of sharp's `dilate` is square. */
export function dilateMask(mask: Mask, radius: number): Mask {
  const dilatedMask = { size: mask.size, pixels: new Uint8Array(mask.pixels) };
  for (let index = 0; index < mask.pixels.length; index++) {
    if (isBoundaryPixel(mask, index)) drawDisk(dilatedMask, index, radius);
  }
  return dilatedMask;
}

/** Erodes `mask` with a disk of `radius` pixels. */
export function erodeMask(mask: Mask, radius: number): Mask {
  return invertMask(dilateMask(invertMask(mask), radius));
}

/** Fills every enclosed background region. The outermost rows and columns must be background. */
export function fillHoles({ size, pixels }: Mask): Mask {
  const filledPixels = new Uint8Array(pixels.length).fill(FOREGROUND);
  const stack = [0];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (pixels[index] === BACKGROUND && filledPixels[index] === FOREGROUND) {
      filledPixels[index] = BACKGROUND;
      stack.push(index - 1, index + 1, index - size, index + size);
    }
  }
  return { size, pixels: filledPixels };
}
