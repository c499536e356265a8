import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, it } from 'node:test';

import { waitUntil } from './support/assertions';
import { openUpload, postImage } from './support/client';
import { startStubServer } from './support/httpServer';
import { discPng } from './support/images';
import { spawnServer } from './support/serverProcess';
import { createTemporaryDirectory, writeStubModel } from './support/stubModel';

const MODEL_PATH = await writeStubModel();
const homeDirectory = await createTemporaryDirectory();

async function spawnStubServer(context, environment = {}) {
  const server = await spawnServer({ MODEL_PATH, ...environment });
  context.after(() => server.child.kill('SIGKILL'));
  return server;
}

function stopServer(server) {
  server.child.kill('SIGTERM');
  return server.exitCode;
}

describe('startup', () => {
  it('exits with the download command when the model is missing', async () => {
    await assert.rejects(
      spawnServer({ MODEL_PATH: 'missing.onnx' }),
      /code 1:.*curl .*missing\.onnx" https:\S+u2netp\.onnx/s,
    );
  });

  it('exits with the file name when the model is invalid', async () => {
    await assert.rejects(
      spawnServer({ MODEL_PATH: import.meta.filename }),
      /code 1:.*process\.test\.ts is not a usable/s,
    );
  });

  it('exits when the port is in use', async (context) => {
    const { port } = new URL((await startStubServer(context)).url);
    await assert.rejects(spawnServer({ MODEL_PATH, PORT: port }), /code 1:.*EADDRINUSE/s);
  });
});

describe('SIGTERM', () => {
  it('completes an accepted request, refuses new connections and exits with code 0', async (context) => {
    const server = await spawnStubServer(context);
    const { upload, response } = await openUpload(server);

    const exitCode = stopServer(server);
    await waitUntil(() => server.getOutput().includes('draining'));
    upload.end(discPng);

    assert.equal((await response).resume().statusCode, 200);
    await assert.rejects(fetch(`${server.url}/health`));
    assert.equal(await exitCode, 0);
  });
});

describe('privacy', () => {
  it('logs nothing for a cutout, a refusal or a disconnect', async (context) => {
    const server = await spawnStubServer(context);
    const { upload } = await openUpload(server);
    upload.destroy();
    await postImage(server, discPng);
    await postImage(server, 'text');
    await postImage(server, Buffer.from(discPng).fill(7, 200, 900));
    await fetch(`${server.url}/unknown`);
    await stopServer(server);

    const expected = `Cupfolio server listening on ${server.url}\nReceived SIGTERM, draining requests\n`;
    assert.equal(server.getOutput(), expected);
  });

  it('writes no file to the home, cache or temporary directory', async (context) => {
    const server = await spawnStubServer(context, {
      HOME: homeDirectory,
      XDG_CACHE_HOME: homeDirectory,
      TMPDIR: homeDirectory,
      TSX_DISABLE_CACHE: '1',
    });
    assert.equal((await postImage(server, discPng)).status, 200);
    await stopServer(server);
    assert.deepEqual(await readdir(homeDirectory, { recursive: true }), []);
  });
});
