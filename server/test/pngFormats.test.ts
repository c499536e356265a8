import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import sharp from 'sharp';

import { assertBoxNear, assertRefusal } from './support/assertions';
import { parseSubjectBox, postImage } from './support/client';
import { DISC_BOX, discPng, drawBlank, drawDisc, readPixels } from './support/images';
import { spawnServer } from './support/serverProcess';
import { writeStubModel } from './support/stubModel';

const MODEL_PATH = await writeStubModel();

const drawOpaque = () => drawDisc({ color: '#ccc' }).removeAlpha();
const drawTransparent = () => drawDisc({ color: '#ccc', background: 'none' });

// The numbers are the bit depth and color type of the PNG header.
const formats = [
  ['RGB', 8, 2, drawOpaque().png()],
  ['interlaced', 8, 2, drawOpaque().png({ progressive: true })],
  ['Display P3', 8, 2, drawOpaque().withIccProfile('p3').png()],
  ['greyscale', 8, 0, drawOpaque().toColourspace('b-w').png()],
  ['palette', 8, 3, drawOpaque().png({ palette: true })],
  ['4-bit palette', 4, 3, drawOpaque().png({ colours: 16 })],
  ['16-bit RGB', 16, 2, drawOpaque().toColourspace('rgb16').png()],
  ['16-bit greyscale', 16, 0, drawOpaque().toColourspace('grey16').png()],
  ['transparent RGB', 8, 6, drawTransparent().png()],
  ['transparent palette', 8, 3, drawTransparent().png({ palette: true })],
  ['transparent greyscale', 8, 4, drawTransparent().toColourspace('b-w').png()],
  ['transparent 16-bit', 16, 6, drawTransparent().toColourspace('rgb16').png()],
];

describe('extraction in the worker', () => {
  let server;
  before(async () => (server = await spawnServer({ MODEL_PATH, RATE_LIMIT_PER_MINUTE: '100' })));
  after(() => server.child.kill());

  for (const [name, bitDepth, colorType, image] of formats) {
    it(`extracts the subject of a PNG in ${name} format`, async () => {
      const png = await image.toBuffer();
      assert.deepEqual([png[24], png[25]], [bitDepth, colorType]);

      const response = await postImage(server, png);
      const cutout = await readPixels(await response.arrayBuffer());
      assertBoxNear(parseSubjectBox(response), DISC_BOX);
      assert.deepEqual(cutout.getPixel(80, 80), [204, 204, 204, 255]);
      assert.deepEqual(cutout.getPixel(0, 0), [0, 0, 0, 0]);
    });
  }

  for (const [width, height] of [
    [1024, 1024],
    [1024, 8],
    [16, 16],
  ]) {
    it(`trims a ${width} × ${height} image to the size in X-Subject-Box`, async () => {
      const png = await sharp(discPng).resize(width, height, { fit: 'fill' }).toBuffer();
      const response = await postImage(server, png);
      const cutout = await sharp(await response.arrayBuffer()).metadata();
      assertBoxNear(parseSubjectBox(response), { width: cutout.width, height: cutout.height }, 0);
      assert.ok(cutout.width < width);
    });
  }

  it('applies the EXIF orientation', async () => {
    const response = await postImage(
      server,
      await drawDisc().withMetadata({ orientation: 3 }).png().toBuffer(),
    );
    assertBoxNear(parseSubjectBox(response), { ...DISC_BOX, left: 100, top: 80 });
  });

  it('strips metadata', async () => {
    const png = await drawDisc()
      .withExif({ IFD0: { Model: 'Camera' } })
      .png()
      .toBuffer();
    const response = await postImage(server, png);
    assert.equal((await sharp(await response.arrayBuffer()).metadata()).exif, undefined);
  });

  it('refuses corrupt pixel data', async () => {
    await assertRefusal(await postImage(server, Buffer.from(discPng).fill(7, 200, 900)), 400, 'corrupt_png');
  });

  it('refuses a PNG with fewer rows than its header declares', async () => {
    const shortPng = await sharp(discPng).extract({ left: 0, top: 0, width: 400, height: 200 }).toBuffer();
    const png = Buffer.concat([discPng.subarray(0, 33), shortPng.subarray(33)]);
    await assertRefusal(await postImage(server, png), 400, 'corrupt_png');
  });

  it('refuses an image without a subject', async () => {
    await assertRefusal(await postImage(server, await drawBlank(1, 1).png().toBuffer()), 422, 'no_subject');
  });
});
