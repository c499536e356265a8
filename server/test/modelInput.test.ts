import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { chooseBackgroundColor, normalizePixels } from '../src/extraction/modelInput';
import { createRowImage } from './support/masks';

describe('normalizePixels', () => {
  it('returns standardized planes, scaled by the brightest value', () => {
    const planes = normalizePixels(Uint8Array.of(100, 0, 50, 0, 100, 0));
    const rounded = [...planes].map((value) => Number(value.toFixed(2)));
    assert.deepEqual(rounded, [2.25, -2.12, -2.04, 2.43, 0.42, -1.8]);
  });

  it('returns finite values for a black image', () => {
    assert.ok(normalizePixels(new Uint8Array(6)).every(Number.isFinite));
  });
});

describe('chooseBackgroundColor', () => {
  it('chooses black behind a light subject', () => {
    assert.equal(chooseBackgroundColor(createRowImage([[240, 240, 240, 255]])), 'black');
  });

  it('ignores the color of transparent pixels', () => {
    const dark = [90, 90, 90, 255];
    const transparentWhite = [255, 255, 255, 0];
    assert.equal(chooseBackgroundColor(createRowImage([dark, transparentWhite])), 'white');
  });
});
