import { createFakeDisk, openFakeServices } from '@test/fakeDevice';

import { updateSettings } from '../settings.service';
import { extractSticker } from './extraction.service';

const ORIGINAL_NAME = 'image-0-original.png';
const ORIGINAL_BYTES = Uint8Array.of(1, 2, 3);
/** One transparent pixel. */
const CUTOUT_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=',
  'base64',
);
const PNG_WIDTH_OFFSET = 16;

function createOversizedPng() {
  const bytes = Buffer.from(CUTOUT_BYTES);
  bytes.writeUInt32BE(1025, PNG_WIDTH_OFFSET);
  return bytes;
}

function createFixture({ hasConsent = true, ...deviceOverrides } = {}) {
  const disk = createFakeDisk();
  const extractSubject = jest.fn().mockResolvedValue(CUTOUT_BYTES);
  const requestConsent = jest.fn();
  const controller = new AbortController();
  const services = openFakeServices(disk, {
    isOnline: async () => true,
    subjectExtractor: { extractSubject },
    ...deviceOverrides,
  });
  disk.documents.set(ORIGINAL_NAME, ORIGINAL_BYTES);
  if (hasConsent) updateSettings(services.store, { aiExtractionConsent: true });
  const runExtraction = () =>
    extractSticker(services, ORIGINAL_NAME, { signal: controller.signal, requestConsent });
  return { disk, services, extractSubject, requestConsent, controller, runExtraction };
}

/** Starts an extraction whose request never settles, even when it is aborted. */
async function startUnansweredExtraction() {
  const { extractSubject, controller, runExtraction } = createFixture();
  extractSubject.mockReturnValue(new Promise(() => {}));
  const resultPromise = runExtraction();
  await jest.advanceTimersByTimeAsync(0);
  return { resultPromise, controller, requestSignal: extractSubject.mock.lastCall[1] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the original and stores the cut-out beside it', async () => {
  const { disk, extractSubject, runExtraction } = createFixture();
  const { value: cutoutName } = await runExtraction();
  expect(extractSubject).toHaveBeenCalledWith(ORIGINAL_BYTES, expect.any(AbortSignal));
  expect(Object.fromEntries(disk.documents)).toEqual({
    [ORIGINAL_NAME]: ORIGINAL_BYTES,
    [cutoutName]: new Uint8Array(CUTOUT_BYTES),
  });
});

it.each([
  ['the device is offline', { isOnline: async () => false }],
  ['the connectivity check fails', { isOnline: () => Promise.reject(new Error('No network service')) }],
  ['the build has no server address', { subjectExtractor: null }],
])('neither asks for consent nor sends when %s', async (_condition, deviceOverrides) => {
  const { extractSubject, requestConsent, runExtraction } = createFixture({
    hasConsent: false,
    ...deviceOverrides,
  });
  expect(await runExtraction()).toEqual({ ok: false, error: 'offline' });
  expect(requestConsent).not.toHaveBeenCalled();
  expect(extractSubject).not.toHaveBeenCalled();
});

describe('consent', () => {
  it('sends nothing unless consent is stored', async () => {
    const { extractSubject, runExtraction } = createFixture({ hasConsent: false });
    expect(await runExtraction()).toEqual({ ok: false, error: 'noConsent' });
    expect(extractSubject).not.toHaveBeenCalled();
  });

  it('asks once for two extractions', async () => {
    const { services, extractSubject, requestConsent, runExtraction } = createFixture({ hasConsent: false });
    requestConsent.mockImplementation(() => updateSettings(services.store, { aiExtractionConsent: true }));
    await runExtraction();
    await runExtraction();
    expect(requestConsent).toHaveBeenCalledTimes(1);
    expect(extractSubject).toHaveBeenCalledTimes(2);
  });
});

it.each([
  ['a rejection', () => Promise.reject(new Error('Status 422'))],
  ['an empty body', async () => new Uint8Array()],
  ['an HTML page', async () => Buffer.from('<html>Sign in to this network</html>')],
  ['a truncated PNG', async () => CUTOUT_BYTES.subarray(0, -5)],
  ['a PNG over 1024 px', async () => createOversizedPng()],
])('keeps only the original after %s', async (_response, respond) => {
  const { disk, extractSubject, runExtraction } = createFixture();
  extractSubject.mockImplementation(respond);
  expect(await runExtraction()).toEqual({ ok: false, error: 'refused' });
  expect([...disk.documents.keys()]).toEqual([ORIGINAL_NAME]);
});

it('reports a cut-out that cannot be written', async () => {
  const { disk, runExtraction } = createFixture();
  disk.failWritesFrom(0);
  expect(await runExtraction()).toEqual({ ok: false, error: 'storageFull' });
});

describe('deadline', () => {
  it('aborts the request after 30 seconds and not before', async () => {
    const { resultPromise, requestSignal } = await startUnansweredExtraction();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(requestSignal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(requestSignal.aborted).toBe(true);
    expect(await resultPromise).toEqual({ ok: false, error: 'timeout' });
  });

  it('counts the time in which timers were stopped', async () => {
    const { resultPromise } = await startUnansweredExtraction();
    jest.setSystemTime(Date.now() + 60_000);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await resultPromise).toEqual({ ok: false, error: 'timeout' });
  });

  it('ignores a late response that arrives before any timer fires', async () => {
    const { extractSubject, runExtraction } = createFixture();
    extractSubject.mockImplementation(async () => {
      jest.setSystemTime(Date.now() + 31_000);
      return CUTOUT_BYTES;
    });
    expect(await runExtraction()).toEqual({ ok: false, error: 'timeout' });
  });
});

describe('cancellation', () => {
  it('sends nothing when it comes before the request', async () => {
    const { extractSubject, controller, runExtraction } = createFixture();
    controller.abort();
    await runExtraction();
    expect(extractSubject).not.toHaveBeenCalled();
  });

  it('aborts a running request', async () => {
    const { resultPromise, controller, requestSignal } = await startUnansweredExtraction();
    controller.abort();
    expect(await resultPromise).toEqual({ ok: false, error: 'canceled' });
    expect(requestSignal.aborted).toBe(true);
  });

  it('deletes a cut-out that was being written', async () => {
    const { disk, services, controller, runExtraction } = createFixture();
    services.store.subscribe(() => controller.abort());
    expect(await runExtraction()).toEqual({ ok: false, error: 'canceled' });
    expect([...disk.documents.keys()]).toEqual([ORIGINAL_NAME]);
  });
});
