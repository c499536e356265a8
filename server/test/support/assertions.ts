import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

/** Below the queue timeout, so that an expired request cannot pass for a dropped one. */
const WAIT_TIMEOUT_MS = 15_000;

export function assertBoxNear(actual, expected, tolerance = 3) {
  for (const key of Object.keys(expected)) {
    assert.ok(
      Math.abs(actual[key] - expected[key]) <= tolerance,
      `${key} is ${actual[key]}, expected ${expected[key]}`,
    );
  }
}

export async function assertRefusal(response, expectedStatus, expectedCode) {
  const { code, message } = await response.json();
  assert.deepEqual({ status: response.status, code }, { status: expectedStatus, code: expectedCode });
  assert.equal(typeof message, 'string');
}

export async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    assert.ok(Date.now() < deadline, `Timed out waiting for ${predicate}`);
    await setTimeout(10);
  }
}
