import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import type { ServerConfig } from './config/env.config';
import { REQUEST_TIMEOUT_MS } from './config/limits.config';
import type { ExtractSubject } from './extraction/types';
import { createExtractionQueue } from './services/queue.service';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and resolves when every accepted request has its response. */
  drainRequests(): Promise<void>;
}

export async function startHttpServer(
  config: ServerConfig,
  extractSubject: ExtractSubject,
): Promise<HttpServer> {
  const app = createApp(config, createExtractionQueue(extractSubject, config.maxQueueLength));
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(config.port, config.host), 'listening');

  async function drainRequests(): Promise<void> {
    // close() ends only the keep-alive connections that are idle at the time of the call.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
    clearTimeout(timeout);
  }

  const { address, port } = server.address() as AddressInfo;
  const hostname = isIPv6(address) ? `[${address}]` : address;
  return { url: `http://${hostname}:${port}`, drainRequests };
}
