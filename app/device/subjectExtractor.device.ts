import { fetch } from 'expo/fetch';

import type { SubjectExtractor } from '@/types/media.types';

export function createHttpSubjectExtractor(baseUrl: string): SubjectExtractor {
  const endpointUrl = `${baseUrl.replace(/\/+$/, '')}/extract-subject`;

  async function extractSubject(pngBytes: Uint8Array, signal: AbortSignal): Promise<Uint8Array> {
    const response = await fetch(endpointUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'image/png', Accept: 'image/png' },
      body: pngBytes as Uint8Array<ArrayBuffer>,
      credentials: 'omit',
      signal,
    });
    if (!response.ok) throw new Error(`POST ${endpointUrl} returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  }

  return { extractSubject };
}
