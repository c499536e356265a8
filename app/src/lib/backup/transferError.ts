import type * as z from 'zod/mini';

import type { TransferFailure } from '@/types/transfer.types';

import { toValidationIssue } from '../validation';

/** Ends an import or an export. `runTask` turns it into a tagged result. */
export class TransferError extends Error {
  constructor(readonly failure: TransferFailure) {
    super(`Transfer failed: ${failure.kind}`);
  }
}

export function formatPath(segments: readonly PropertyKey[]): string {
  return segments
    .map((segment) => (typeof segment === 'number' ? `[${segment}]` : `.${String(segment)}`))
    .join('')
    .slice(1);
}

/** Validates the value at `path` of a backup file, and throws a `TransferError` that names an invalid field. */
export function parseField<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
  path: readonly PropertyKey[],
): Value {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new TransferError({
    kind: 'invalidField',
    path: formatPath([...path, ...(issue?.path ?? [])]),
    issue: toValidationIssue(issue),
  });
}
