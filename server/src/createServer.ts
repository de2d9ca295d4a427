import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { authRoutes } from './auth/routes';
import { bookingRoutes } from './bookings/routes';
import { clubRoutes } from './clubs/routes';
import type { Dependencies } from './dependencies';
import { healthRoutes } from './health/routes';
import { ApiError } from './http/ApiError';
import { createErrorHandler, MAX_BODY_BYTES } from './http/errorHandler';
import { createLoggerOptions, type LogStream, RequestLogController } from './http/logging';
import { startResponseTimeout } from './http/responseTimeout';
import { addSecurityHeaders } from './http/securityHeaders';
import { managerBookingRoutes } from './manager/bookingRoutes';
import { managerClubRoutes } from './manager/clubRoutes';

const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

export type ServerOptions = Dependencies & {
  rateLimitPerMinute: number;
  /** Addresses of the proxies whose X-Forwarded-For header is trusted. */
  trustProxy?: string[];
  /** Receives one JSON object a line. Without it, nothing is logged. */
  logStream?: LogStream;
};

/** HTTP clients add a default Content-Type to a POST without a body, which Fastify would reject. */
async function removeEmptyBodyContentType({ headers }: FastifyRequest): Promise<void> {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
    delete headers['content-type'];
  }
}

export function createServer(options: ServerOptions): FastifyInstance {
  const { rateLimitPerMinute, trustProxy, logStream, ...dependencies } = options;
  const handleError = createErrorHandler(dependencies.storage);
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy,
    logger: logStream && createLoggerOptions(logStream),
    logController: new RequestLogController(),
    frameworkErrors: handleError,
    return503OnClosing: false,
  });

  server.removeContentTypeParser('text/plain');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (response) => JSON.stringify(compiledSchema.parse(response));
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });
  server.addHook('onRequest', removeEmptyBodyContentType);
  server.addHook('onRequest', addSecurityHeaders);
  server.addHook('onRequest', startResponseTimeout);
  server.decorateRequest('account');

  server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `More than ${max} requests a minute from this IP address`),
  });

  server.register(healthRoutes, dependencies);
  server.register(authRoutes, dependencies);
  server.register(clubRoutes, dependencies);
  server.register(bookingRoutes, dependencies);
  server.register(managerClubRoutes, dependencies);
  server.register(managerBookingRoutes, dependencies);
  return server;
}
