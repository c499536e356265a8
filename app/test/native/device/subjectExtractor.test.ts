import { createHttpSubjectExtractor } from '../../../device/subjectExtractor.device';
import { sendHttpRequest } from '../support/nativeModules';

const BASE_URL = 'https://extract.test';
const ORIGINAL_BYTES = Uint8Array.of(1, 2, 3);
const CUTOUT_BYTES = Uint8Array.of(4, 5);

function extractSubject({ baseUrl = BASE_URL, signal = new AbortController().signal } = {}) {
  return createHttpSubjectExtractor(baseUrl).extractSubject(ORIGINAL_BYTES, signal);
}

beforeEach(() => {
  sendHttpRequest.mockResolvedValue({ status: 200, bytes: CUTOUT_BYTES });
});

test('resolves to the response body', async () => {
  expect(await extractSubject()).toEqual(CUTOUT_BYTES);
});

test('posts the PNG and no credentials', async () => {
  await extractSubject();
  const headers = [
    ['Content-Type', 'image/png'],
    ['Accept', 'image/png'],
  ];
  expect(sendHttpRequest).toHaveBeenCalledWith(
    'https://extract.test/extract-subject',
    expect.objectContaining({ method: 'POST', credentials: 'omit', headers }),
    ORIGINAL_BYTES,
  );
});

test('accepts a base URL with a path and a trailing slash', async () => {
  await extractSubject({ baseUrl: 'https://extract.test/api/' });
  const [url] = sendHttpRequest.mock.lastCall;
  expect(url).toBe('https://extract.test/api/extract-subject');
});

test.each([422, 429, 503])('rejects on status %i', async (status) => {
  sendHttpRequest.mockResolvedValue({ status, bytes: new Uint8Array() });
  await expect(extractSubject()).rejects.toThrow(`status ${status}`);
});

test('rejects on a network error', async () => {
  sendHttpRequest.mockRejectedValue(new Error('Connection reset'));
  await expect(extractSubject()).rejects.toThrow('Connection reset');
});

test('cancels a pending request when the signal aborts', async () => {
  const controller = new AbortController();
  sendHttpRequest.mockImplementation(() => new Promise(() => controller.abort()));
  await expect(extractSubject({ signal: controller.signal })).rejects.toThrow('ERR_FETCH_REQUEST_CANCELED');
});
