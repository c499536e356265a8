import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

import { type RefusalCode, RefusalError, REFUSALS } from '../refusal';

const QUEUE_RETRY_SECONDS = 5;

export function sendRefusal(context: Context, code: RefusalCode): Response {
  const { status, message } = REFUSALS[code];
  if (code === 'queue_full') context.header('Retry-After', String(QUEUE_RETRY_SECONDS));
  return context.json({ code, message }, status);
}

export function handleError(error: Error, context: Context): Response {
  if (error instanceof RefusalError) return sendRefusal(context, error.code);

  const { outgoing }: HttpBindings = context.env;
  // A disconnect is not a server fault. Only the stack is logged: other properties can hold request data.
  if (!outgoing.destroyed) console.error(error.stack);
  return sendRefusal(context, 'internal_error');
}
