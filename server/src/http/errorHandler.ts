import { ERROR_STATUS_CODES, type ErrorResponse } from '@tanteo/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Storage } from '../dependencies';
import { ApiError } from './ApiError';

export const MAX_BODY_BYTES = 256 * 1024;

const MAX_REPORTED_ISSUE_COUNT = 10;

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
      return `${field}: ${message}`;
    })
    .join('; ');
}

function toErrorResponse(error: FastifyError, storage: Storage): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  if (error.validation) {
    return { code: 'invalid_request', message: describeValidationError(error) };
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return { code: 'invalid_request', message: 'Content-Type must be application/json' };
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return { code: 'payload_too_large', message: `body exceeds ${MAX_BODY_BYTES} bytes` };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { code: 'invalid_request', message: error.message };
  }
  if (storage.isOutageError(error)) {
    return { code: 'database_unavailable', message: 'The database is unavailable' };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

export function createErrorHandler(storage: Storage): ErrorHandler {
  return (error, request, reply) => {
    const response = toErrorResponse(error, storage);
    const statusCode = ERROR_STATUS_CODES[response.code];
    if (statusCode >= 500) {
      request.log.error({ err: error }, response.message);
    }
    reply.status(statusCode).send(response);
  };
}
