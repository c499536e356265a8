import { createRoute, OpenAPIHono } from '@hono/zod-openapi';

import { healthSchema } from '../schemas/health.schema';
import type { ExtractionQueue } from '../services/queue.service';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server is ready',
  responses: {
    200: { description: 'The model is loaded.', content: { 'application/json': { schema: healthSchema } } },
  },
});

export function createHealthRouter(queue: ExtractionQueue): OpenAPIHono {
  return new OpenAPIHono().openapi(healthRoute, (context) =>
    context.json({ status: 'ok' as const, queueLength: queue.getLength() }, 200),
  );
}
