import type { Context, Next } from 'hono';

import { MAX_BODY_BYTES } from '../config/limits.config';
import { RefusalError } from '../refusal';
import { PNG_MEDIA_TYPE } from '../schemas/extraction.schema';

/** Refuses a request from its Content-Type and Content-Length, before the body is read. */
export async function validateUploadHeaders(context: Context, next: Next): Promise<void> {
  const mediaType = context.req.header('Content-Type')?.split(';')[0].trim().toLowerCase();
  if (mediaType !== PNG_MEDIA_TYPE) throw new RefusalError('not_png');
  if (Number(context.req.header('Content-Length')) > MAX_BODY_BYTES) throw new RefusalError('body_too_large');
  await next();
}
