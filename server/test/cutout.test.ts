import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { applyMatte, findVisibleBox } from '../src/extraction/cutout';
import { removeFringe } from '../src/extraction/fringe';
import { createMatte } from '../src/extraction/matte';
import { assertProperty, createRowImage, createRowMask, drawMask } from './support/masks';

const GREEN = [0, 200, 0, 255];
const RED = [200, 0, 0, 255];

const getAlphas = ({ pixels }) => [...pixels].filter((_, offset) => offset % 4 === 3);
const getPixel = ({ pixels }, index) => [...pixels.subarray(index * 4, index * 4 + 4)];

describe('createMatte', () => {
  for (const width of [320, 640, 1024]) {
    it(`antialiases an edge over 1 to 3 pixels at a width of ${width}`, async () => {
      const mask = drawMask(320, 8, (x) => (x < 160 ? 0 : 255));
      const row = (await createMatte(mask, { width, height: 8 })).values.subarray(0, width);
      const edgeWidth = row.filter((value) => value > 0 && value < 255).length;
      assert.ok(edgeWidth >= 1 && edgeWidth <= 3, `edgeWidth is ${edgeWidth}`);
    });
  }
});

describe('removeFringe', () => {
  it('gives edge pixels the color of the interior', () => {
    const image = createRowImage([GREEN, GREEN, GREEN, RED, RED]);
    const result = removeFringe(image, createRowMask([0, 128, 255, 255, 255]));
    assert.deepEqual(result, createRowImage([GREEN, RED, RED, RED, RED]));
  });

  it('leaves a thin part without an interior unchanged', () => {
    const image = createRowImage([GREEN, RED, RED, RED, GREEN]);
    assert.deepEqual(removeFringe(image, createRowMask([0, 128, 255, 128, 0])), image);
  });

  it('ignores the hidden color of transparent pixels', () => {
    const image = createRowImage([GREEN, GREEN, [0, 0, 255, 0], RED]);
    assert.deepEqual(getPixel(removeFringe(image, createRowMask([128, 255, 255, 255])), 0), RED);
  });

  it('never changes alpha', () => {
    assertProperty(({ image, mask }) =>
      assert.deepEqual(getAlphas(removeFringe(image, mask)), getAlphas(image)),
    );
  });
});

describe('applyMatte', () => {
  it('multiplies existing alpha by the matte', () => {
    const result = applyMatte(createRowImage([[10, 20, 30, 100]]), createRowMask([51]));
    assert.deepEqual(getPixel(result, 0), [10, 20, 30, 20]);
  });

  it('leaves no color in a fully transparent pixel', () => {
    assertProperty(({ image, mask }) => {
      const result = applyMatte(image, mask);
      for (const [index, alpha] of getAlphas(result).entries()) {
        if (alpha === 0) assert.deepEqual(getPixel(result, index), [0, 0, 0, 0]);
      }
    });
  });
});

describe('findVisibleBox', () => {
  it('returns null for a transparent image', () => {
    assert.equal(findVisibleBox(createRowImage([[9, 9, 9, 0]])), null);
  });

  it('spans exactly the visible pixels', () => {
    assertProperty(({ image }) => {
      const indices = getAlphas(image).flatMap((alpha, index) => (alpha > 0 ? [index] : []));
      const columns = indices.map((index) => index % image.width);
      const rows = indices.map((index) => Math.floor(index / image.width));
      const [left, top] = [Math.min(...columns), Math.min(...rows)];
      const box = { left, top, width: Math.max(...columns) - left + 1, height: Math.max(...rows) - top + 1 };
      assert.deepEqual(findVisibleBox(image), indices.length > 0 ? box : null);
    });
  });
});
