import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import type { Storage } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** On SIGINT or SIGTERM, finishes the requests in progress and then closes `storage`. */
export function closeOnSignal(server: FastifyInstance, storage: Storage): void {
  // npm forwards a signal that the whole process group has received, so it can arrive twice.
  const shutDown = once(async () => {
    server.log.info('Shutting down');
    // Otherwise a connection that is in use would stay open for the full keep-alive period.
    server.server.keepAliveTimeout = 1;
    // Node stops applying its request timeout once the server closes.
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
    await storage.close();
  });
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}
