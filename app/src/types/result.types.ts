/** The outcome of an operation whose failure is expected and handled by the caller. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };
