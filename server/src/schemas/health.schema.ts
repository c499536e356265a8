import { z } from '@hono/zod-openapi';

export const healthSchema = z
  .object({
    status: z.literal('ok'),
    queueLength: z.number().int().openapi({ description: 'Number of images that wait for the worker.' }),
  })
  .openapi('Health');
