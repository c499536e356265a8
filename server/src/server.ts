import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { type AddressInfo, isIPv6, Server as TcpServer } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import type { ServerConfig } from './config/env.config';
import { REQUEST_TIMEOUT_MS } from './config/limits.config';
import type { ExtractSubject } from './extraction/types';
import { createExtractionQueue } from './services/queue.service';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;

/** Exceeds the usual 60 s of load balancers, so that they never reuse a connection as the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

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
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    getRequestListener(app.fetch),
  );

  const openResponses = new Set<ServerResponse>();
  server.on('request', (_request, response) => {
    openResponses.add(response);
    response.on('close', () => {
      openResponses.delete(response);
      closeConnectionsIfDrained();
    });
  });

  function closeConnectionsIfDrained(): void {
    if (!server.listening && openResponses.size === 0) server.closeAllConnections();
  }

  async function drainRequests(): Promise<void> {
    const timeout = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    // The close() of http.Server would also destroy connections whose response is still being flushed.
    TcpServer.prototype.close.call(server);
    closeConnectionsIfDrained();
    await once(server, 'close');
    clearTimeout(timeout);
  }

  await once(server.listen(config.port, config.host), 'listening');
  const { address, port } = server.address() as AddressInfo;
  const hostname = isIPv6(address) ? `[${address}]` : address;
  return { url: `http://${hostname}:${port}`, drainRequests };
}
