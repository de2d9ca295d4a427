import cors from '@fastify/cors';
import { emailSchema, nameSchema } from '@tanteo/contract';
import type { Storage } from '@tanteo/server/dependencies';
import { ApiError } from '@tanteo/server/http/ApiError';
import type { FastifyInstance } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { RecordingMailer } from './recordingMailer';
import { createEmptyClub } from './sampleData/createEmptyClub';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

type DevRouteOptions = { storage: Storage; mailer: RecordingMailer };

/** Routes for the browser test runner. They accept only loopback, and have no CORS headers. */
const devRoutes: FastifyPluginAsyncZod<DevRouteOptions> = async (server, options) => {
  const config = { cors: false } as const;

  server.addHook('onRequest', async ({ ip }) => {
    if (!LOOPBACK_ADDRESSES.includes(ip)) {
      throw new ApiError('forbidden', '/dev routes accept only loopback connections');
    }
  });

  server.get(
    '/dev/mail',
    { config, schema: { querystring: z.object({ to: emailSchema }) } },
    async ({ query }) => {
      const mail = options.mailer.findLatestMail(query.to);
      if (!mail) {
        throw new ApiError('not_found', `No mail has been sent to ${query.to}`);
      }
      return mail;
    },
  );

  server.post(
    '/dev/clubs',
    { config, schema: { body: z.object({ name: nameSchema, managerEmail: emailSchema }) } },
    async ({ body }, reply) => reply.status(201).send(await createEmptyClub(options.storage, body)),
  );
};

/** Also enables CORS on the API, which the browser preview calls from another port. */
export function registerDevRoutes(server: FastifyInstance, options: DevRouteOptions): void {
  server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  server.register(devRoutes, options);
}
