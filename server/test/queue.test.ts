import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { QUEUE_TIMEOUT_MS } from '../src/config/limits.config';
import { createExtractionQueue } from '../src/services/queue.service';
import { createBlockedExtractor, STUB_CUTOUT } from './support/httpServer';
import { discPng } from './support/images';

const { signal } = new AbortController();

describe('extraction queue', () => {
  it('runs images in arrival order', async () => {
    const extracted = [];
    const queue = createExtractionQueue(async (png) => extracted.push(png[0]), 8);
    await Promise.all([1, 2, 3].map((byte) => queue.enqueueImage(Uint8Array.of(byte), signal)));
    assert.deepEqual(extracted, [1, 2, 3]);
  });

  it('refuses an image that waits longer than the timeout', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const queue = createExtractionQueue(createBlockedExtractor().extractSubject, 8);
    queue.enqueueImage(discPng, signal);
    const waiting = queue.enqueueImage(discPng, signal);
    context.mock.timers.tick(QUEUE_TIMEOUT_MS);
    await assert.rejects(waiting, { code: 'queue_full' });
  });

  it('completes a running extraction after its client disconnects', async () => {
    const { extractSubject, release } = createBlockedExtractor();
    const client = new AbortController();
    const running = createExtractionQueue(extractSubject, 8).enqueueImage(discPng, client.signal);
    client.abort();
    release();
    assert.equal(await running, STUB_CUTOUT);
  });

  it('rejects an image whose client has already disconnected', async () => {
    const queue = createExtractionQueue(async () => STUB_CUTOUT, 8);
    await assert.rejects(queue.enqueueImage(discPng, AbortSignal.abort()), /clientSignal/);
  });
});
