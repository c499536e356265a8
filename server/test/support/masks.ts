import fc from 'fast-check';

export function drawMask(width, height, getValue) {
  const values = Uint8Array.from({ length: width * height }, (_, index) =>
    getValue(index % width, Math.floor(index / width)),
  );
  return { values, width, height };
}

export function createRowMask(values) {
  return drawMask(values.length, 1, (x) => values[x]);
}

export function createRowImage(pixels) {
  return { pixels: Uint8Array.from(pixels.flat()), width: pixels.length, height: 1 };
}

export function isInSquare(x, y, start, length) {
  return x >= start && x < start + length && y >= start && y < start + length;
}

function generateBytes(length) {
  const byte = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));
  return fc.array(byte, { minLength: length, maxLength: length }).map((bytes) => Uint8Array.from(bytes));
}

const dimension = fc.integer({ min: 1, max: 16 });
const maskAndImage = fc.tuple(dimension, dimension).chain(([width, height]) =>
  fc.record({
    mask: generateBytes(width * height).map((values) => ({ values, width, height })),
    image: generateBytes(width * height * 4).map((pixels) => ({ pixels, width, height })),
  }),
);

/** Runs `assertion` on seeded random pairs of a `mask` and an `image` of the same size. */
export function assertProperty(assertion) {
  fc.assert(fc.property(maskAndImage, assertion), { seed: 320, numRuns: 100 });
}
