import { parseConfig } from './config/env.config';
import { assertModelExists } from './config/model.config';
import { startHttpServer } from './server';
import { startWorkerPool } from './services/pool.service';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered: npm forwards a signal that the process group has already received.
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  assertModelExists(config.modelPath);

  const pool = await startWorkerPool(config.modelPath);
  try {
    const shutdownSignal = waitForShutdownSignal();
    const server = await startHttpServer(config, pool.extractSubject);
    console.log(`Cupfolio server listening on ${server.url}`);

    console.log(`Received ${await shutdownSignal}, draining requests`);
    await server.drainRequests();
  } finally {
    await pool.close();
  }
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
