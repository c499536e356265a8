import type { Result } from '@/types/result.types';

/** Runs `operation` and returns its value, or what it threw, as a tagged result. */
export function runCatching<Value>(operation: () => Value): Result<Value, unknown> {
  try {
    return { ok: true, value: operation() };
  } catch (error) {
    return { ok: false, error };
  }
}
