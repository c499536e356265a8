import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { assertBoxNear, assertRefusal } from './support/assertions';
import { parseSubjectBox, postImage } from './support/client';
import { DISC_BOX, drawBlank, drawDisc, drawSvg, readPixels } from './support/images';
import { spawnServer } from './support/serverProcess';

const MUG_SVG = `
  <rect width="640" height="480" fill="#d9cfbf"/>
  <rect y="320" width="640" height="160" fill="#c4b394"/>
  <circle cx="410" cy="240" r="58" fill="none" stroke="#b3261e" stroke-width="24"/>
  <rect x="190" y="120" width="200" height="250" rx="24" fill="#b3261e"/>`;

const skip = !process.env.MODEL_PATH && 'MODEL_PATH is not set';

describe('U²-Net', () => {
  let server;
  before(async () => {
    if (!skip) server = await spawnServer({});
  });
  after(() => server?.child.kill());

  async function extractMug() {
    const response = await postImage(server, await drawSvg(640, 480, MUG_SVG).png().toBuffer());
    return { box: parseSubjectBox(response), ...(await readPixels(await response.arrayBuffer())) };
  }

  it('locates a mug on a table', { skip }, async () => {
    assertBoxNear((await extractMug()).box, { left: 190, top: 120, width: 290, height: 250 }, 6);
  });

  it('keeps the mug opaque and clears the opening of its handle', { skip }, async () => {
    const { box, getPixel } = await extractMug();
    assert.deepEqual(getPixel(290 - box.left, 240 - box.top), [0xb3, 0x26, 0x1e, 255]);
    assert.deepEqual(getPixel(422 - box.left, 240 - box.top), [0, 0, 0, 0]);
  });

  it('leaves no fringe of background color', { skip }, async () => {
    const { pixels } = await extractMug();
    assert.equal(pixels.filter(([, green, , alpha]) => alpha > 0 && green > 110).length, 0);
  });

  for (const color of ['white', 'black']) {
    it(`finds a ${color} subject on a transparent background`, { skip }, async () => {
      const response = await postImage(
        server,
        await drawDisc({ color, background: 'none' }).png().toBuffer(),
      );
      assertBoxNear(parseSubjectBox(response), DISC_BOX);
    });
  }

  it('refuses a blank image', { skip }, async () => {
    const response = await postImage(server, await drawBlank(640, 480, '#d9cfbf').png().toBuffer());
    await assertRefusal(response, 422, 'no_subject');
  });
});
