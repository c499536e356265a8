export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_RECORD_COUNT = 500_000;
export const MAX_NESTING_DEPTH = 16;

/** Applies to each record, each preset and each other top-level value, images included. */
export const MAX_VALUE_BYTES = 20 * BYTES_PER_MEGABYTE;

/** A value made of many small tokens takes far more memory than its size in the file. */
export const MAX_VALUE_TOKEN_COUNT = 1_000_000;

export const MAX_CSV_BYTES = 100 * BYTES_PER_MEGABYTE;
