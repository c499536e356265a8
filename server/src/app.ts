import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';

import type { ServerConfig } from './config/env.config';
import { handleError, sendRefusal } from './middleware/handleError';
import { createExtractionRouter } from './routes/extraction.route';
import { createHealthRouter } from './routes/health.route';
import { SUBJECT_BOX_HEADER } from './schemas/extraction.schema';
import type { ExtractionQueue } from './services/queue.service';

export function createApp(config: ServerConfig, queue: ExtractionQueue): OpenAPIHono {
  const app = new OpenAPIHono();

  app.use(secureHeaders());
  if (config.corsOrigin) {
    app.use(
      cors({
        origin: config.corsOrigin,
        allowMethods: ['GET', 'POST'],
        allowHeaders: ['Content-Type'],
        exposeHeaders: [SUBJECT_BOX_HEADER, 'Retry-After'],
      }),
    );
  }

  app.route('/', createExtractionRouter(config, queue));
  app.route('/', createHealthRouter(queue));
  app.doc('/openapi.json', {
    openapi: '3.0.3',
    info: { title: 'Cupfolio subject extraction', version: '1.0.0' },
  });

  app.notFound((context) => sendRefusal(context, 'not_found'));
  app.onError(handleError);
  return app;
}
