import PQueue from 'p-queue';

import { QUEUE_TIMEOUT_MS } from '../config/limits.config';
import type { ExtractionResult, ExtractSubject } from '../extraction/types';
import { RefusalError } from '../refusal';

export interface ExtractionQueue {
  /** Drops `png` if `clientSignal` aborts while it waits. A running extraction always completes. */
  enqueueImage(png: Uint8Array, clientSignal: AbortSignal): Promise<ExtractionResult>;
  getLength(): number;
}

/**
 * Runs `extractSubject` on one image at a time, in arrival order. Piscina's own queue does not fit: its
 * `maxQueue` ignores abortable tasks, and aborting a running task terminates the worker and its loaded model.
 */
export function createExtractionQueue(extractSubject: ExtractSubject, maxLength: number): ExtractionQueue {
  const queue = new PQueue({ concurrency: 1 });

  async function enqueueImage(png: Uint8Array, clientSignal: AbortSignal): Promise<ExtractionResult> {
    if (clientSignal.aborted) throw new Error('clientSignal aborted before the image was queued');
    if (queue.size >= maxLength) throw new RefusalError('queue_full');

    const controller = new AbortController();
    let isRunning = false;

    function dropIfWaiting(): void {
      if (!isRunning) controller.abort(new RefusalError('queue_full'));
    }

    function runExtraction(): Promise<ExtractionResult> {
      isRunning = true;
      return extractSubject(png);
    }

    const timeout = setTimeout(dropIfWaiting, QUEUE_TIMEOUT_MS);
    clientSignal.addEventListener('abort', dropIfWaiting);
    try {
      return await queue.add(runExtraction, { signal: controller.signal });
    } finally {
      clearTimeout(timeout);
      clientSignal.removeEventListener('abort', dropIfWaiting);
    }
  }

  return { enqueueImage, getLength: () => queue.size };
}
