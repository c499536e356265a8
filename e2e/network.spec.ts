import { expect } from './support';
import { createPng } from './support/images';
import { openPresetEditor, readPreset, savePresetEditor, uploadSticker } from './support/presets';
import { SCENARIOS, test } from './support/scenarios';
import { confirmDialog } from './support/screens';

/** The files that a phone has in the app's bundle, and Metro's own endpoints under `npm run dev`. */
const PREVIEW_PATH_PATTERN = /^\/($|_expo\/|assets\/|favicon\.ico$|.+\.bundle$|(hot|message|symbolicate)$)/;

/** Returns an array that receives every request and WebSocket that is not part of the preview itself. */
function recordRequests(page, baseURL) {
  const requests = [];

  function recordRequest(method, url) {
    const { protocol, host, pathname } = new URL(url);
    const isLocalData = protocol === 'blob:' || protocol === 'data:';
    const isPreviewFile = host === new URL(baseURL).host && PREVIEW_PATH_PATTERN.test(pathname);
    if (!isLocalData && !isPreviewFile) requests.push(`${method} ${url}`);
  }

  page.context().on('request', (request) => recordRequest(request.method(), request.url()));
  page.on('websocket', (socket) => recordRequest('WebSocket', socket.url()));
  return requests;
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: no request is made`, async ({ baseURL, page, runScenario }) => {
    const requests = recordRequests(page, baseURL);
    await runScenario(scenario, async () => {});

    expect(requests).toEqual([]);
  });
}

test('extraction makes one request, after consent, that holds only the picture', async ({
  app,
  baseURL,
  page,
}) => {
  const extractUrl = `${baseURL}/extractor`;
  const cutout = await createPng(64, 64);
  await page.route(`${extractUrl}/**`, (route) => route.fulfill({ contentType: 'image/png', body: cutout }));
  const requests = recordRequests(page, baseURL);
  await app.open({ controls: { extractorMode: 'server', extractUrl } });
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(requests).toEqual([]);

  const [request] = await Promise.all([
    page.waitForRequest(`${extractUrl}/**`),
    confirmDialog(page, 'Allow'),
  ]);
  await expect(page.getByRole('radio', { name: 'Cut-out' })).toBeChecked();
  await savePresetEditor(page);

  expect(requests).toEqual([`POST ${request.url()}`]);
  expect(request.postDataBuffer()).toEqual(await app.readFile((await readPreset(app)).stickerOriginalUri));
});

test('the recorder reports a fetch, an image, a beacon and a WebSocket', async ({ app, baseURL, page }) => {
  const requests = recordRequests(page, baseURL);
  await app.open();
  await page.evaluate(() => {
    void fetch('/unexpected/fetch');
    new Image().src = '/unexpected/image';
    navigator.sendBeacon('/unexpected/beacon');
    new WebSocket(`ws://${location.host}/unexpected/socket`);
  });

  await expect
    .poll(() => requests.map((request) => request.split('/').at(-1)).sort())
    .toEqual(['beacon', 'fetch', 'image', 'socket']);
});
