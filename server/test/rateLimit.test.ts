import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertRefusal } from './support/assertions';
import { postImage } from './support/client';
import { startStubServer } from './support/httpServer';
import { discPng } from './support/images';

const DIRECT = { RATE_LIMIT_PER_MINUTE: '1' };
const BEHIND_PROXY = { ...DIRECT, CLIENT_IP_HEADER: 'X-Forwarded-For' };

async function collectStatuses(server, forwardedValues) {
  const statuses = [];
  for (const value of forwardedValues) {
    statuses.push((await postImage(server, discPng, { headers: { 'X-Forwarded-For': value } })).status);
  }
  return statuses;
}

describe('rate limit', () => {
  it('refuses a request over the limit, with Retry-After', async (context) => {
    const server = await startStubServer(context, DIRECT);
    await postImage(server, discPng);
    const response = await postImage(server, discPng);
    await assertRefusal(response, 429, 'rate_limited');
    assert.ok(Number(response.headers.get('Retry-After')) > 0);
  });

  it('resets after a minute', async (context) => {
    context.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const server = await startStubServer(context, DIRECT);
    await postImage(server, discPng);
    context.mock.timers.tick(60_000);
    assert.equal((await postImage(server, discPng)).status, 200);
  });

  it('does not apply to /health', async (context) => {
    const server = await startStubServer(context, DIRECT);
    await postImage(server, discPng);
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
  });

  it('ignores a forwarding header by default', async (context) => {
    const server = await startStubServer(context, DIRECT);
    assert.deepEqual(await collectStatuses(server, ['192.0.2.1', '192.0.2.2']), [200, 429]);
  });

  it('counts each address of CLIENT_IP_HEADER separately', async (context) => {
    const server = await startStubServer(context, BEHIND_PROXY);
    assert.deepEqual(await collectStatuses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1']), [200, 200, 429]);
  });

  it('trusts only the last address of CLIENT_IP_HEADER', async (context) => {
    const server = await startStubServer(context, BEHIND_PROXY);
    const statuses = await collectStatuses(server, ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1']);
    assert.deepEqual(statuses, [200, 429]);
  });

  it('uses the socket address when CLIENT_IP_HEADER is empty', async (context) => {
    const server = await startStubServer(context, BEHIND_PROXY);
    assert.deepEqual(await collectStatuses(server, ['', '127.0.0.1']), [200, 429]);
  });
});
