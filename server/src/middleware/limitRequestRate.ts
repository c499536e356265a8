import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';

import type { ServerConfig } from '../config/env.config';
import { RefusalError } from '../refusal';

function getClientAddress(context: Context, clientIpHeader: string | undefined): string {
  const forwardedAddresses = clientIpHeader ? context.req.header(clientIpHeader) : undefined;
  // The proxy appends the last entry. Earlier entries come from the client, which can forge them.
  const forwardedAddress = forwardedAddresses?.split(',').at(-1)?.trim();
  return forwardedAddress || (getConnInfo(context).remote.address ?? 'disconnected');
}

export function limitRequestRate(config: ServerConfig): MiddlewareHandler {
  return rateLimiter({
    windowMs: 60_000,
    limit: config.rateLimitPerMinute,
    keyGenerator: (context) => getClientAddress(context, config.clientIpHeader),
    handler: () => {
      throw new RefusalError('rate_limited');
    },
  });
}
