import { createHttpSubjectExtractor } from '@cupfolio/app/device/subjectExtractor.device';

import type { SubjectExtractor } from '@/types/media.types';

import { createBlob, readBlobBytes } from '../browser/blobs';
import { readControls } from '../controls';
import { countCall } from './callCounts';
import { isPreviewOnline } from './network';

const RESPONSE_TIME_MS = 600;
/** Longer than the app's 30-second timeout. */
const DELAYED_RESPONSE_TIME_MS = 45_000;

function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    setTimeout(resolve, durationMs);
  });
}

/** Returns a PNG that is transparent outside a centered ellipse. */
async function applyOvalMask(pngBytes: Uint8Array): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(createBlob(pngBytes));
  const { width, height } = bitmap;
  const oval = new Path2D();
  oval.ellipse(width / 2, height / 2, width * 0.38, height * 0.44, 0, 0, 2 * Math.PI);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context?.clip(oval);
  context?.drawImage(bitmap, 0, 0);
  return readBlobBytes(await canvas.convertToBlob());
}

async function extractSubject(pngBytes: Uint8Array, signal: AbortSignal): Promise<Uint8Array> {
  countCall('extractSubject');
  if (!(await isPreviewOnline())) throw new TypeError('Network request failed');

  const { extractorMode, extractUrl } = readControls();
  if (extractorMode === 'server' && extractUrl) {
    return createHttpSubjectExtractor(extractUrl).extractSubject(pngBytes, signal);
  }
  await waitUnlessAborted(extractorMode === 'delay' ? DELAYED_RESPONSE_TIME_MS : RESPONSE_TIME_MS, signal);
  if (extractorMode === 'refusal') throw new Error('Extraction failed with status 422');
  return applyOvalMask(pngBytes);
}

export function createPreviewExtractor(): SubjectExtractor | null {
  return readControls().extractorMode === 'none' ? null : { extractSubject };
}
