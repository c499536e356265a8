import { MAX_BODY_MEGABYTES, MAX_IMAGE_DIMENSION } from './config/limits.config';

/** Every error response of the API. Clients depend on the codes, so a code is never renamed. */
export const REFUSALS = {
  corrupt_png: { status: 400, message: 'The PNG is truncated or corrupt.' },
  not_found: { status: 404, message: 'No route matches this method and path.' },
  body_too_large: { status: 413, message: `The request body exceeds ${MAX_BODY_MEGABYTES} MB.` },
  image_too_large: { status: 413, message: `The image width or height exceeds ${MAX_IMAGE_DIMENSION} px.` },
  not_png: { status: 415, message: 'The request body must be one PNG with Content-Type: image/png.' },
  no_subject: { status: 422, message: 'No subject was found in the image.' },
  rate_limited: { status: 429, message: 'This client exceeded its request limit for the minute.' },
  internal_error: { status: 500, message: 'The server failed to process the request.' },
  queue_full: { status: 503, message: 'The extraction queue is full.' },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export class RefusalError extends Error {
  constructor(readonly code: RefusalCode) {
    super(REFUSALS[code].message);
  }
}
