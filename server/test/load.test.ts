import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'node:test';

import { MAX_BODY_BYTES, MAX_BUFFERED_BYTES, REQUEST_TIMEOUT_MS } from '../src/config/limits.config';
import { assertRefusal, waitUntil } from './support/assertions';
import { openUpload, postImage } from './support/client';
import { createBlockedExtractor, startStubServer, STUB_CUTOUT } from './support/httpServer';
import { discPng } from './support/images';

function waitForQueueLength(server, expected) {
  return waitUntil(async () => (await (await fetch(`${server.url}/health`)).json()).queueLength === expected);
}

/** Starts a server with one blocked extraction and one request that fills its queue. */
async function startSaturatedServer(context) {
  const { extractSubject, release } = createBlockedExtractor();
  const server = await startStubServer(context, { MAX_QUEUE_LENGTH: '1' }, extractSubject);
  const running = postImage(server, discPng);
  await waitUntil(() => server.getExtractionCount() === 1);
  const queuedClient = new AbortController();
  const queued = postImage(server, discPng, { signal: queuedClient.signal });
  await waitForQueueLength(server, 1);
  return { server, release, running, queued, queuedClient };
}

describe('a saturated server', () => {
  it('refuses a further request with queue_full and Retry-After', async (context) => {
    const { server, release } = await startSaturatedServer(context);
    const response = await postImage(server, discPng);
    release();
    await assertRefusal(response, 503, 'queue_full');
    assert.equal(response.headers.get('Retry-After'), '5');
  });

  it('drops the queued image of a client that disconnects', async (context) => {
    const { server, release, running, queued, queuedClient } = await startSaturatedServer(context);
    queuedClient.abort();
    await assert.rejects(queued, { name: 'AbortError' });
    await waitForQueueLength(server, 0);
    release();
    await running;
    assert.equal(server.getExtractionCount(), 1);
  });

  it('completes running and queued requests when it drains', async (context) => {
    const { server, release, running, queued } = await startSaturatedServer(context);
    const drained = server.drainRequests();
    release();
    await drained;
    assert.deepEqual([(await running).status, (await queued).status], [200, 200]);
  });
});

describe('draining', () => {
  it('closes an idle keep-alive connection', { timeout: REQUEST_TIMEOUT_MS / 2 }, async (context) => {
    const server = await startStubServer(context);
    await waitForQueueLength(server, 0);
    await server.drainRequests();
    await assert.rejects(fetch(`${server.url}/health`));
  });

  it('delivers the whole response to a slow client', async (context) => {
    // Larger than the socket buffers, so that most of it is unsent when the drain starts.
    const png = new Uint8Array(16 * 1024 * 1024);
    const server = await startStubServer(context, {}, async () => ({ ...STUB_CUTOUT, png }));
    const { upload, response } = await openUpload(server);
    upload.end(discPng);
    const unreadResponse = await response;

    const [, body] = await Promise.all([server.drainRequests(), buffer(unreadResponse)]);
    assert.equal(body.length, png.length);
  });
});

describe('upload memory budget', () => {
  const largePng = Buffer.concat([discPng], MAX_BODY_BYTES);
  const overBudgetCount = Math.floor(MAX_BUFFERED_BYTES / MAX_BODY_BYTES) + 1;

  it('refuses only the upload that exceeds it', async (context) => {
    const { extractSubject, release } = createBlockedExtractor();
    const server = await startStubServer(context, {}, extractSubject);
    const requests = Array.from({ length: overBudgetCount }, () => postImage(server, largePng));
    await assertRefusal(await Promise.race(requests), 503, 'queue_full');
    release();
    assert.equal((await Promise.all(requests)).filter(({ ok }) => ok).length, overBudgetCount - 1);
  });

  it('is released after each response', async (context) => {
    const server = await startStubServer(context);
    for (let index = 0; index < overBudgetCount; index++) {
      assert.equal((await postImage(server, largePng)).status, 200);
    }
  });

  it('is not reserved by stalled uploads', async (context) => {
    const server = await startStubServer(context);
    const stalledUploads = await Promise.all(
      Array.from({ length: overBudgetCount }, () => openUpload(server, { 'Content-Length': MAX_BODY_BYTES })),
    );
    const response = await postImage(server, largePng);
    for (const { upload } of stalledUploads) upload.destroy();
    assert.equal(response.status, 200);
  });
});
