import { z, type RouteConfig } from '@hono/zod-openapi';
import { REFUSALS, type RefusalCode } from '../refusal';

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
