import path from 'node:path';

import { z } from 'zod';

const DEFAULT_MODEL_PATH = path.resolve(import.meta.dirname, '../../models/u2netp.onnx');

const envSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  MODEL_PATH: z.string().default(DEFAULT_MODEL_PATH),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(20),
  MAX_QUEUE_LENGTH: z.coerce.number().int().positive().default(32),
  CLIENT_IP_HEADER: z
    .string()
    .regex(/^[\w-]+$/, 'Expected a header name such as X-Forwarded-For')
    .optional(),
  CORS_ORIGIN: z
    .url({ protocol: /^https?$/, error: 'Expected one origin such as http://localhost:8081' })
    .transform((url) => new URL(url).origin)
    .optional(),
  // npm runs scripts in the package directory and records the caller's directory in INIT_CWD.
  INIT_CWD: z.string().default('.'),
});

export interface ServerConfig {
  host: string;
  port: number;
  modelPath: string;
  rateLimitPerMinute: number;
  maxQueueLength: number;
  clientIpHeader?: string;
  corsOrigin?: string;
}

/** Validates `environment`. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = envSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);

  return {
    host: data.HOST,
    port: data.PORT,
    modelPath: path.resolve(data.INIT_CWD, data.MODEL_PATH),
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    maxQueueLength: data.MAX_QUEUE_LENGTH,
    clientIpHeader: data.CLIENT_IP_HEADER,
    corsOrigin: data.CORS_ORIGIN,
  };
}
