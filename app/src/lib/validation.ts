import type * as z from 'zod/mini';

import type { Result } from '@/types/result.types';
import type { ValidationIssue } from '@/types/validation.types';

const ISSUES_BY_EXPECTED_TYPE: Record<string, ValidationIssue> = {
  number: { rule: 'number' },
  int: { rule: 'integer' },
  string: { rule: 'text' },
};

const ISSUES_BY_FORMAT: Record<string, ValidationIssue> = {
  date: { rule: 'date' },
  datetime: { rule: 'timestamp' },
  time: { rule: 'time' },
};

/** `issue` must come from a parse with `reportInput`, which tells a missing value from a mistyped one. */
export function toValidationIssue(issue: z.core.$ZodIssue | undefined): ValidationIssue {
  switch (issue?.code) {
    case 'custom':
      return issue.params as ValidationIssue;
    case 'invalid_type':
      if (issue.input === undefined) return { rule: 'required' };
      return ISSUES_BY_EXPECTED_TYPE[issue.expected] ?? { rule: 'invalid' };
    case 'invalid_format':
      return ISSUES_BY_FORMAT[issue.format] ?? { rule: 'invalid' };
    default:
      return { rule: 'invalid' };
  }
}

export function validateValue<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
): Result<Value, ValidationIssue> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return { ok: true, value: parsed.data };
  return { ok: false, error: toValidationIssue(parsed.error.issues[0]) };
}

export type FieldResults<Values> = { [Field in keyof Values]: Result<Values[Field], ValidationIssue> };
export type FieldIssues<Values> = Partial<Record<keyof Values, ValidationIssue>>;

/** Returns the value of every field, or the issue of every invalid field. */
export function combineFieldResults<Values>(
  results: FieldResults<Values>,
): Result<Values, FieldIssues<Values>> {
  const values = {} as Values;
  const issues: FieldIssues<Values> = {};
  for (const field of Object.keys(results) as (keyof Values)[]) {
    const result = results[field];
    if (result.ok) values[field] = result.value;
    else issues[field] = result.error;
  }
  return Object.keys(issues).length === 0 ? { ok: true, value: values } : { ok: false, error: issues };
}
