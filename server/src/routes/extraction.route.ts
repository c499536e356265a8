import { createRoute, OpenAPIHono } from '@hono/zod-openapi';

import type { ServerConfig } from '../config/env.config';
import { MAX_BODY_MEGABYTES, MAX_IMAGE_DIMENSION } from '../config/limits.config';
import { bufferUpload, type UploadEnv } from '../middleware/bufferUpload';
import { limitRequestRate } from '../middleware/limitRequestRate';
import { validateUploadHeaders } from '../middleware/validateUploadHeaders';
import { RefusalError } from '../refusal';
import {
  cutoutHeadersSchema,
  PNG_MEDIA_TYPE,
  pngContent,
  SUBJECT_BOX_HEADER,
} from '../schemas/extraction.schema';
import { describeRefusals } from '../schemas/refusal.schema';
import { validatePng } from '../services/png.service';
import type { ExtractionQueue } from '../services/queue.service';

const extractionRoute = createRoute({
  method: 'post',
  path: '/extract-subject',
  summary: 'Extract the subject of an image',
  request: {
    body: {
      required: true,
      description: `One PNG of at most ${MAX_IMAGE_DIMENSION} px per side and ${MAX_BODY_MEGABYTES} MB.`,
      content: pngContent,
    },
  },
  responses: {
    200: {
      description: 'The subject on a transparent background, trimmed to its bounding box.',
      headers: cutoutHeadersSchema,
      content: pngContent,
    },
    400: describeRefusals('corrupt_png'),
    413: describeRefusals('body_too_large', 'image_too_large'),
    415: describeRefusals('not_png'),
    422: describeRefusals('no_subject'),
    429: describeRefusals('rate_limited'),
    500: describeRefusals('internal_error'),
    503: describeRefusals('queue_full'),
  },
});

export function createExtractionRouter(config: ServerConfig, queue: ExtractionQueue): OpenAPIHono<UploadEnv> {
  const router = new OpenAPIHono<UploadEnv>();
  router.post(extractionRoute.path, limitRequestRate(config), validateUploadHeaders, bufferUpload());

  return router.openapi(extractionRoute, async (context) => {
    const { upload } = context.var;
    validatePng(upload);

    const result = await queue.enqueueImage(upload, context.req.raw.signal);
    if ('refusalCode' in result) throw new RefusalError(result.refusalCode);

    const { left, top, width, height } = result.box;
    return context.body(result.png, 200, {
      'Content-Type': PNG_MEDIA_TYPE,
      'Cache-Control': 'no-store',
      [SUBJECT_BOX_HEADER]: `${left},${top},${width},${height}`,
    });
  });
}
