import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { fillPinholes, findComponents, removeIslands } from '../src/extraction/components';
import { assertProperty, createRowMask, drawMask, isInSquare } from './support/masks';

const isSubject = (value) => value > 127;

describe('findComponents', () => {
  it('does not connect the end of a row to the start of the next', () => {
    const mask = drawMask(3, 2, (x) => (x === 1 ? 0 : 255));
    assert.equal(findComponents(mask, isSubject).length, 2);
  });

  it('does not connect diagonal neighbors', () => {
    const mask = drawMask(2, 2, (x, y) => (x === y ? 255 : 0));
    assert.deepEqual(findComponents(mask, isSubject), [[0], [3]]);
  });

  it('assigns each member pixel to exactly one component', () => {
    assertProperty(({ mask }) => {
      const indices = findComponents(mask, isSubject).flat();
      indices.sort((left, right) => left - right);
      const expected = [...mask.values.keys()].filter((index) => isSubject(mask.values[index]));
      assert.deepEqual(indices, expected);
    });
  });
});

describe('removeIslands', () => {
  function drawTwoSquares(secondLength) {
    return drawMask(40, 40, (x, y) =>
      isInSquare(x, y, 0, 20) || isInSquare(x, y, 25, secondLength) ? 255 : 0,
    );
  }

  it('removes a component under a tenth of the largest', () => {
    assert.deepEqual(removeIslands(drawTwoSquares(6), drawTwoSquares(6)), drawTwoSquares(0));
  });

  it('keeps a second subject over a tenth of the largest', () => {
    assert.deepEqual(removeIslands(drawTwoSquares(7), drawTwoSquares(7)), drawTwoSquares(7));
  });

  it('removes a component without a confident pixel, even the largest', () => {
    const mask = createRowMask([255, 255, 255, 0, 255]);
    const saliency = createRowMask([90, 90, 90, 0, 250]);
    assert.deepEqual(removeIslands(mask, saliency), createRowMask([0, 0, 0, 0, 255]));
  });

  it('never removes every confident pixel', () => {
    assertProperty(({ mask }) => {
      const hasConfidentPixel = ({ values }) => values.some((value) => value >= 230);
      assert.equal(hasConfidentPixel(removeIslands(mask, mask)), hasConfidentPixel(mask));
    });
  });

  it('is idempotent', () => {
    assertProperty(({ mask }) => {
      const result = removeIslands(mask, mask);
      assert.deepEqual(removeIslands(result, mask), result);
    });
  });
});

describe('fillPinholes', () => {
  function drawSquareWithHole(holeLength) {
    return drawMask(60, 60, (x, y) =>
      isInSquare(x, y, 5, 50) && !isInSquare(x, y, 20, holeLength) ? 255 : 0,
    );
  }

  it('fills a pinhole', () => {
    assert.deepEqual(fillPinholes(drawSquareWithHole(2)), drawSquareWithHole(0));
  });

  it('keeps an opening the size of a handle', () => {
    assert.deepEqual(fillPinholes(drawSquareWithHole(5)), drawSquareWithHole(5));
  });

  it('never lowers a value', () => {
    assertProperty(({ mask }) => {
      assert.ok(fillPinholes(mask).values.every((value, index) => value >= mask.values[index]));
    });
  });
});
