import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';

// Below the app's 10 s request timeout, so that the app receives the 503.
const RESPONSE_TIMEOUT_MS = 9000;

/**
 * Limits the sum of a request's statements, each of which has its own timeout. Fastify's
 * `handlerTimeout` cannot: it is cancelled once the request's body has been read.
 */
export async function startResponseTimeout(
  _request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  reply.raw.setTimeout(RESPONSE_TIMEOUT_MS, () => {
    const message = `The request did not finish within ${RESPONSE_TIMEOUT_MS} ms`;
    reply.send(new ApiError('database_unavailable', message));
  });
}
