import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { extractSubject } from '../src/extraction/pipeline';
import { discPng, drawBlank, readPixels } from './support/images';
import { drawMask } from './support/masks';

/** Returns a model stub that marks the disc of `discPng`, with `radius` in image pixels. */
function createDiscPredictor(radius, getConfidence = () => 255) {
  const getDistance = (x, y) => Math.hypot(((x + 0.5) * 400) / 320 - 220, ((y + 0.5) * 300) / 320 - 140);
  return async () => drawMask(320, 320, (x, y) => (getDistance(x, y) < radius ? getConfidence(x) : 0));
}

describe('extractSubject', () => {
  it('leaves no background color on the edge when the mask is slightly too large', async () => {
    const { png } = await extractSubject(discPng, createDiscPredictor(80.5));
    const { pixels } = await readPixels(png);
    const darkPixels = pixels.filter(([red, , , alpha]) => alpha > 0 && red < 230);
    assert.equal(darkPixels.length, 0);
  });

  it('makes a part that the model is unsure of fully opaque', async () => {
    const predictSaliency = createDiscPredictor(80, (x) => (x < 150 ? 80 : 255));
    const { png } = await extractSubject(discPng, predictSaliency);
    const { getPixel } = await readPixels(png);
    for (let x = 4; x < 156; x++) assert.equal(getPixel(x, 80)[3], 255, `alpha at x = ${x}`);
  });

  it('refuses a subject that has no visible pixel', async () => {
    const png = await drawBlank(400, 300).ensureAlpha(0).png().toBuffer();
    assert.deepEqual(await extractSubject(png, createDiscPredictor(80)), { refusalCode: 'no_subject' });
  });
});
