import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { postImage } from './support/client';
import { startStubServer } from './support/httpServer';
import { discPng } from './support/images';

describe('API', () => {
  it('returns the cutout as an uncacheable PNG with its box', async (context) => {
    const response = await postImage(await startStubServer(context), discPng);
    assert.equal(response.headers.get('Content-Type'), 'image/png');
    assert.equal(response.headers.get('Cache-Control'), 'no-store');
    assert.equal(response.headers.get('X-Subject-Box'), '140,60,160,160');
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), discPng);
  });

  it('reports its health', async (context) => {
    const server = await startStubServer(context);
    assert.deepEqual(await (await fetch(`${server.url}/health`)).json(), { status: 'ok', queueLength: 0 });
  });

  it('documents its routes and refusal codes', async (context) => {
    const server = await startStubServer(context);
    const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json();
    assert.deepEqual(Object.keys(paths), ['/extract-subject', '/health']);
    assert.ok(paths['/extract-subject'].post.responses[200].headers['X-Subject-Box']);
    assert.ok(components.schemas.Refusal.properties.code.enum.includes('no_subject'));
  });
});

describe('CORS', () => {
  const CORS_ORIGIN = 'http://localhost:8081';
  const headers = { Origin: CORS_ORIGIN };
  const getAllowedOrigin = (response) => response.headers.get('Access-Control-Allow-Origin');

  it('is off by default', async (context) => {
    const server = await startStubServer(context);
    assert.equal(getAllowedOrigin(await postImage(server, discPng, { headers })), null);
  });

  it('allows the preflight of CORS_ORIGIN', async (context) => {
    const server = await startStubServer(context, { CORS_ORIGIN });
    const response = await fetch(`${server.url}/extract-subject`, { method: 'OPTIONS', headers });
    assert.equal(getAllowedOrigin(response), CORS_ORIGIN);
    assert.equal(response.headers.get('Access-Control-Allow-Headers'), 'Content-Type');
  });

  it('exposes X-Subject-Box', async (context) => {
    const response = await postImage(await startStubServer(context, { CORS_ORIGIN }), discPng, { headers });
    assert.match(response.headers.get('Access-Control-Expose-Headers'), /X-Subject-Box/);
  });

  it('lets CORS_ORIGIN read a refusal', async (context) => {
    const server = await startStubServer(context, { CORS_ORIGIN });
    assert.equal(getAllowedOrigin(await postImage(server, 'text', { headers })), CORS_ORIGIN);
  });

  it('allows no other origin', async (context) => {
    const server = await startStubServer(context, { CORS_ORIGIN: 'http://localhost:3000' });
    assert.equal(getAllowedOrigin(await postImage(server, discPng, { headers })), null);
  });
});
