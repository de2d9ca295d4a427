import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export function registerSecurityHeaders(server: FastifyInstance): void {
  // The disabled headers apply only to HTML documents, and Helmet rebuilds each on every request.
  server.register(helmet, {
    contentSecurityPolicy: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
