import { z } from '@hono/zod-openapi';

export const PNG_MEDIA_TYPE = 'image/png';
export const SUBJECT_BOX_HEADER = 'X-Subject-Box';

export const pngContent = {
  [PNG_MEDIA_TYPE]: { schema: z.string().openapi({ format: 'binary' }) },
};

export const cutoutHeadersSchema = z.object({
  [SUBJECT_BOX_HEADER]: z.string().openapi({
    description: 'Position of the cutout in the upright request image, in pixels: left,top,width,height.',
    example: '128,96,640,512',
  }),
});
