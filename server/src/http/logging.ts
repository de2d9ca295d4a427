import {
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';

export type LogStream = { write(line: string): void };

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/** Logs the error's code in place of its message, in which SQL and SMTP clients quote user data. */
function serializeError(error: Error): LoggedError {
  const stackFrames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return {
    type: error.constructor.name,
    message: 'code' in error ? String(error.code) : '',
    stack: stackFrames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern in place of the URL, whose query holds the user's position. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggerOptions(stream: LogStream): FastifyLoggerOptions {
  return { stream, serializers: { err: serializeError, req: serializeRequest } };
}

/** Writes one line a request, in place of Fastify's lines. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode, elapsedTime } = reply;
    const durationMs = Math.round(elapsedTime);
    request.log.info({ req: request, statusCode, durationMs }, 'Request completed');
  }

  /** Fastify's warning quotes the URL. */
  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'The handler finished after the response timeout');
  }
}
