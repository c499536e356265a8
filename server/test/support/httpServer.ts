import { parseConfig } from '../../src/config/env.config';
import { startHttpServer } from '../../src/server';
import { DISC_BOX, discPng } from './images';

export const STUB_CUTOUT = { png: discPng, box: DISC_BOX };

/** Starts the HTTP layer in this process with a stub extractor, and stops it after the test. */
export async function startStubServer(context, environment = {}, extractSubject = async () => STUB_CUTOUT) {
  const extractor = context.mock.fn(extractSubject);
  const server = await startHttpServer(parseConfig({ PORT: '0', ...environment }), extractor);
  context.after(() => server.drainRequests());
  return { ...server, getExtractionCount: () => extractor.mock.callCount() };
}

/** Returns a stub extractor whose calls stay pending until `release` is called. */
export function createBlockedExtractor() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return { extractSubject: () => released.then(() => STUB_CUTOUT), release };
}
