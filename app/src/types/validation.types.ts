/** The rule that a value violates. `useIssueMessage` turns it into text in the user's language. */
export type ValidationIssue =
  | { rule: 'required' | 'invalid' | 'number' | 'integer' | 'ambiguousNumber' | 'currency' | 'future' }
  | { rule: 'date' | 'timestamp' | 'time' | 'text' }
  | { rule: 'range'; min: number; max: number }
  | { rule: 'maxLength' | 'maxFractionDigits'; max: number };
