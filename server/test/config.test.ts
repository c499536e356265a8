import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { parseConfig } from '../src/config/env.config';

describe('parseConfig', () => {
  it('defaults to loopback without CORS or a trusted proxy', () => {
    assert.deepEqual(parseConfig({}), {
      host: '127.0.0.1',
      port: 8787,
      modelPath: path.resolve(import.meta.dirname, '../models/u2netp.onnx'),
      rateLimitPerMinute: 20,
      maxQueueLength: 32,
      clientIpHeader: undefined,
      corsOrigin: undefined,
    });
  });

  it('treats an empty variable as unset', () => {
    assert.deepEqual(parseConfig({ HOST: '', PORT: '', CORS_ORIGIN: '' }), parseConfig({}));
  });

  it('resolves a relative MODEL_PATH against INIT_CWD', () => {
    const { modelPath } = parseConfig({ MODEL_PATH: '../u2netp.onnx', INIT_CWD: '/projects/cupfolio' });
    assert.equal(modelPath, path.resolve('/projects/u2netp.onnx'));
  });

  it('drops the trailing slash of CORS_ORIGIN', () => {
    assert.equal(parseConfig({ CORS_ORIGIN: 'http://localhost:8081/' }).corsOrigin, 'http://localhost:8081');
  });

  for (const [name, value] of [
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['MAX_QUEUE_LENGTH', '1.5'],
    ['CLIENT_IP_HEADER', 'X-Real-IP:'],
    ['CORS_ORIGIN', 'localhost:8081'],
  ]) {
    it(`names the variable in the error for ${name}=${value}`, () => {
      assert.throws(() => parseConfig({ [name]: value }), new RegExp(name));
    });
  }
});
