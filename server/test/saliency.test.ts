import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { equalizeConfidence, hardenMask, hasSubject } from '../src/extraction/saliency';
import { assertProperty, createRowMask, drawMask, isInSquare } from './support/masks';

function drawSquare(length, value) {
  return drawMask(100, 100, (x, y) => (isInSquare(x, y, 0, length) ? value : 0));
}

describe('hasSubject', () => {
  it('accepts a confident region', () => assert.equal(hasSubject(drawSquare(8, 255)), true));
  it('rejects a region under 0.5% of the image', () => assert.equal(hasSubject(drawSquare(7, 255)), false));
  it('rejects a region over 95% of the image', () => assert.equal(hasSubject(drawSquare(98, 255)), false));
  it('rejects an uncertain region', () => assert.equal(hasSubject(drawSquare(50, 200)), false));
});

describe('equalizeConfidence', () => {
  const equalizeRow = (values) => [...equalizeConfidence(createRowMask(values)).values];

  it('makes an uncertain patch inside the subject opaque', () => {
    assert.deepEqual(equalizeRow([255, 160, 70, 70, 160, 255]), Array(6).fill(255));
  });

  it('leaves the edge of a confident region in position', () => {
    assert.deepEqual(equalizeRow([0, 0, 70, 190, 255]), [0, 0, 70, 190, 255]);
  });

  it('gives an uncertain region the same edge as a confident one', () => {
    assert.deepEqual(equalizeRow([0, 0, 20, 60, 85, 85]), equalizeRow([0, 0, 60, 180, 255, 255]));
  });

  it('never turns faint noise into a subject', () => {
    assertProperty(({ mask }) => {
      const noise = { ...mask, values: mask.values.map((value) => value / 7) };
      assert.ok(equalizeConfidence(noise).values.every((value) => value <= 127));
    });
  });

  it('never lowers a value', () => {
    assertProperty(({ mask }) => {
      assert.ok(equalizeConfidence(mask).values.every((value, index) => value >= mask.values[index]));
    });
  });
});

describe('hardenMask', () => {
  it('keeps intermediate values only on the contour', () => {
    assert.deepEqual(
      hardenMask(createRowMask([40, 80, 120, 140, 180, 220])),
      createRowMask([0, 0, 120, 140, 255, 255]),
    );
  });

  it('never moves a pixel between subject and background', () => {
    assertProperty(({ mask }) => {
      const classifyPixels = ({ values }) => [...values].map((value) => value > 127);
      assert.deepEqual(classifyPixels(hardenMask(mask)), classifyPixels(mask));
    });
  });

  it('is idempotent', () => {
    assertProperty(({ mask }) => assert.deepEqual(hardenMask(hardenMask(mask)), hardenMask(mask)));
  });
});
