import { type RouteConfig, z } from '@hono/zod-openapi';

import { type RefusalCode, REFUSALS } from '../refusal';

const refusalSchema = z
  .object({ code: z.enum(Object.keys(REFUSALS)), message: z.string() })
  .openapi('Refusal');

/** Builds the OpenAPI response for `codes`, which share one HTTP status. */
export function describeRefusals(...codes: RefusalCode[]): RouteConfig['responses'][string] {
  return {
    description: codes.map((code) => `\`${code}\`: ${REFUSALS[code].message}`).join(' '),
    content: { 'application/json': { schema: refusalSchema } },
  };
}
