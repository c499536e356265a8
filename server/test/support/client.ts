import { once } from 'node:events';
import { request } from 'node:http';

export function postImage(server, body, { headers = {}, signal = null } = {}) {
  return fetch(`${server.url}/extract-subject`, {
    method: 'POST',
    headers: { 'Content-Type': 'image/png', ...headers },
    body,
    signal,
  });
}

/** Sends only the request headers. Resolves when the server has accepted them and waits for the body. */
export async function openUpload(server, headers = {}) {
  const upload = request(`${server.url}/extract-subject`, {
    method: 'POST',
    headers: { 'Content-Type': 'image/png', Expect: '100-continue', ...headers },
  });
  const response = new Promise((resolve) => upload.on('response', resolve).on('error', resolve));
  await once(upload, 'continue');
  return { upload, response };
}

export function parseSubjectBox(response) {
  const [left, top, width, height] = response.headers.get('X-Subject-Box').split(',').map(Number);
  return { left, top, width, height };
}
