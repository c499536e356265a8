import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { parseConfig } from '../server/src/config/env.config';

const SERVER_ENV_FILE = 'server/.env';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
const previewUrl = `http://localhost:${values.port}`;

if (existsSync(SERVER_ENV_FILE)) process.loadEnvFile(SERVER_ENV_FILE);
const { modelPath, port: serverPort } = parseConfig(process.env);
const hasModel = existsSync(modelPath);

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'app',
    // Uniwind resolves its CSS entry against the working directory.
    cwd: 'dev',
    command: `expo start --localhost --port ${values.port}`,
    env: hasModel ? { EXPO_PUBLIC_EXTRACT_URL: `http://127.0.0.1:${serverPort}` } : {},
  },
];
if (hasModel) commands.push({ name: 'server', command: 'npm run server', env: { CORS_ORIGIN: previewUrl } });
else
  console.log(
    `No model at ${modelPath}, so "Extract subject" uses a stand-in. "npm run server" shows how to get it.`,
  );

console.log(`Open ${previewUrl}`);
concurrently(commands, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
  process.exitCode = 1;
});
