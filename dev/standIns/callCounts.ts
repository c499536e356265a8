import type { CountedCall } from '../preview.types';

const callCounts = new Map<CountedCall, number>();

/** Returns how often the app has made `call` since it started. */
export function getCallCount(call: CountedCall): number {
  return callCounts.get(call) ?? 0;
}

export function countCall(call: CountedCall): void {
  callCounts.set(call, getCallCount(call) + 1);
}
