import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { describe, it } from 'node:test';

import { MAX_BODY_BYTES } from '../src/config/limits.config';
import { assertRefusal } from './support/assertions';
import { openUpload, postImage } from './support/client';
import { startStubServer } from './support/httpServer';
import { discPng, drawBlank, drawDisc } from './support/images';

const oversizedHeader = Buffer.from(discPng.subarray(0, 33));
oversizedHeader.writeUInt32BE(100_000, 16);

const invalidBodies = [
  ['an empty body', '', 415, 'not_png'],
  ['a JPEG', await drawDisc().jpeg().toBuffer(), 415, 'not_png'],
  ['an SVG', '<svg width="8" height="8"/>', 415, 'not_png'],
  ['a PNG truncated in its header', discPng.subarray(0, 20), 400, 'corrupt_png'],
  ['a PNG truncated in its pixel data', discPng.subarray(0, 500), 400, 'corrupt_png'],
  ['a PNG without its last byte', discPng.subarray(0, -1), 400, 'corrupt_png'],
  ['a width of 1025 px', await drawBlank(1025, 1).png().toBuffer(), 413, 'image_too_large'],
  ['a height of 1025 px', await drawBlank(1, 1025).png().toBuffer(), 413, 'image_too_large'],
  ['an oversized header without pixel data', oversizedHeader, 413, 'image_too_large'],
];

describe('upload validation', () => {
  for (const [description, body, status, code] of invalidBodies) {
    it(`refuses ${description} with ${code} before extraction`, async (context) => {
      const server = await startStubServer(context);
      await assertRefusal(await postImage(server, body), status, code);
      assert.equal(server.getExtractionCount(), 0);
    });
  }

  it('refuses another Content-Type', async (context) => {
    const server = await startStubServer(context);
    const response = await postImage(server, discPng, { headers: { 'Content-Type': 'text/plain' } });
    await assertRefusal(response, 415, 'not_png');
  });

  it('accepts a Content-Type in another case and with a parameter', async (context) => {
    const server = await startStubServer(context);
    const response = await postImage(server, discPng, { headers: { 'Content-Type': 'Image/PNG; q=1' } });
    assert.equal(response.status, 200);
  });

  it('accepts a body of exactly 10 MB', async (context) => {
    const server = await startStubServer(context);
    assert.equal((await postImage(server, Buffer.concat([discPng], MAX_BODY_BYTES))).status, 200);
  });

  it('refuses a Content-Length over 10 MB without waiting for the body', async (context) => {
    const server = await startStubServer(context);
    const { upload, response } = await openUpload(server, { 'Content-Length': MAX_BODY_BYTES + 1 });
    assert.equal((await response).statusCode, 413);
    assert.equal((await json(await response)).code, 'body_too_large');
    upload.destroy();
  });

  it('refuses a chunked body as soon as it exceeds 10 MB', async (context) => {
    const { upload, response } = await openUpload(await startStubServer(context));
    upload.write(Buffer.alloc(MAX_BODY_BYTES + 1));
    assert.equal((await json(await response)).code, 'body_too_large');
    upload.destroy();
  });
});

describe('error handling', () => {
  it('returns not_found for an unknown route', async (context) => {
    const server = await startStubServer(context);
    await assertRefusal(await fetch(`${server.url}/extract-subject`), 404, 'not_found');
  });

  it('logs an unexpected error and hides it from the client', async (context) => {
    const logError = context.mock.method(console, 'error', () => {});
    const server = await startStubServer(context, {}, () => Promise.reject(new Error('worker crashed')));
    const response = await postImage(server, discPng);
    assert.doesNotMatch(await response.clone().text(), /worker crashed/);
    await assertRefusal(response, 500, 'internal_error');
    assert.match(logError.mock.calls[0].arguments[0], /worker crashed/);
  });
});
