import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

import { MAX_BODY_BYTES, MAX_BUFFERED_BYTES } from '../config/limits.config';
import { RefusalError } from '../refusal';

export interface UploadEnv {
  Bindings: HttpBindings;
  Variables: { upload: Buffer };
}

/**
 * Reads the request body into the `upload` variable. Unlike Hono's `bodyLimit`, it also bounds the sum of all
 * concurrent bodies. Bytes count on arrival, so a stalled upload reserves only what it has sent.
 */
export function bufferUpload(): MiddlewareHandler<UploadEnv> {
  let availableBytes = MAX_BUFFERED_BYTES;

  return async (context, next) => {
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    let reservedBytes = 0;
    let isOverBudget = false;

    function retainChunk(chunk: Uint8Array): void {
      chunks.push(chunk);
      reservedBytes += chunk.length;
      availableBytes -= chunk.length;
    }

    function releaseChunks(): void {
      chunks.length = 0;
      availableBytes += reservedBytes;
      reservedBytes = 0;
    }

    try {
      // The Node stream avoids the copy of each chunk that the web stream makes.
      for await (const chunk of context.env.incoming.iterator({ destroyOnReturn: false })) {
        receivedBytes += chunk.length;
        if (receivedBytes > MAX_BODY_BYTES) throw new RefusalError('body_too_large');

        // An upload over the budget is discarded but read to its end, which keeps its connection usable.
        isOverBudget ||= chunk.length > availableBytes;
        if (isOverBudget) releaseChunks();
        else retainChunk(chunk);
      }
      if (isOverBudget) throw new RefusalError('queue_full');

      context.set('upload', Buffer.concat(chunks.splice(0)));
      await next();
    } finally {
      releaseChunks();
    }
  };
}
