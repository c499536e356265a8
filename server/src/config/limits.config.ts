const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_DIMENSION = 1024;

export const MAX_BODY_MEGABYTES = 10;
export const MAX_BODY_BYTES = MAX_BODY_MEGABYTES * MEGABYTE;

/** Upper bound on the sum of all request bodies in memory: uploading, queued and running. */
export const MAX_BUFFERED_BYTES = 32 * MEGABYTE;

/** Leaves time to deliver the refusal before the app's 30 s timeout. */
export const QUEUE_TIMEOUT_MS = 20_000;

/** Equals the app's timeout, after which no client reads the response. */
export const REQUEST_TIMEOUT_MS = 30_000;
