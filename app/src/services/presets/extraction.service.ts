import { isCompletePng } from '@/lib/images/png';
import type { SubjectExtractor } from '@/types/media.types';
import type { Result } from '@/types/result.types';

import { createImage, discardImages } from '../images/image.service';
import { STICKER_ENCODING } from '../images/pickedImage.service';
import type { Services } from '../services.types';
import { CHANGED_SETTINGS_ENTRY } from '../settings.service';
import type { Store } from '../store/store';

const TIMEOUT_MS = 30_000;
const DEADLINE_POLL_INTERVAL_MS = 250;

export type ExtractionFailure = 'offline' | 'noConsent' | 'timeout' | 'refused' | 'storageFull' | 'canceled';

type ExtractionResult<Value> = Result<Value, ExtractionFailure>;

interface ExtractionOptions {
  signal: AbortSignal;
  /** Called when consent is missing. The picture is sent only if consent is stored afterwards. */
  requestConsent: () => Promise<void>;
}

/** Returns undefined until the user has given or refused consent. */
export function readExtractionConsent(store: Store): boolean | undefined {
  return store.read(CHANGED_SETTINGS_ENTRY).aiExtractionConsent;
}

/** Timers stop in the background, so the deadline is an instant that is polled. */
async function requestCutout(
  extractor: SubjectExtractor,
  pngBytes: Uint8Array,
  cancelSignal: AbortSignal,
): Promise<ExtractionResult<Uint8Array>> {
  if (cancelSignal.aborted) return { ok: false, error: 'canceled' };
  const deadlineMs = Date.now() + TIMEOUT_MS;
  const controller = new AbortController();
  cancelSignal.addEventListener('abort', () => controller.abort());
  const timer = setInterval(() => {
    if (Date.now() >= deadlineMs) controller.abort();
  }, DEADLINE_POLL_INTERVAL_MS);

  const responseBytes = await new Promise<Uint8Array | null>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve(null));
    extractor.extractSubject(pngBytes, controller.signal).then(resolve, () => resolve(null));
  });
  clearInterval(timer);

  if (cancelSignal.aborted) return { ok: false, error: 'canceled' };
  if (Date.now() >= deadlineMs) return { ok: false, error: 'timeout' };
  return responseBytes !== null && isCompletePng(responseBytes, STICKER_ENCODING.maxEdgePx)
    ? { ok: true, value: responseBytes }
    : { ok: false, error: 'refused' };
}

async function storeCutout(
  services: Services,
  pngBytes: Uint8Array,
  cancelSignal: AbortSignal,
): Promise<ExtractionResult<string>> {
  const fileName = await createImage(services, 'png', (name) =>
    services.files.documents.writeBytes(name, pngBytes),
  ).catch(() => null);
  if (fileName === null) return { ok: false, error: 'storageFull' };
  if (!cancelSignal.aborted) return { ok: true, value: fileName };
  discardImages(services, [fileName]);
  return { ok: false, error: 'canceled' };
}

/**
 * Sends the image `originalName` for subject extraction, which is the app's only network request. Resolves to
 * the name of an unreferenced image that holds the cut-out. The original is never changed.
 */
export async function extractSticker(
  services: Services,
  originalName: string,
  { signal, requestConsent }: ExtractionOptions,
): Promise<ExtractionResult<string>> {
  const { subjectExtractor, store, files } = services;
  const isOnline = await services.isOnline().catch(() => false);
  if (!isOnline || subjectExtractor === null) return { ok: false, error: 'offline' };

  if (!readExtractionConsent(store)) await requestConsent();
  if (!readExtractionConsent(store)) return { ok: false, error: 'noConsent' };

  const originalBytes = await files.documents.readBytes(originalName).catch(() => null);
  if (originalBytes === null) return { ok: false, error: 'refused' };
  const cutout = await requestCutout(subjectExtractor, originalBytes, signal);
  return cutout.ok ? storeCutout(services, cutout.value, signal) : cutout;
}
