import {
  accountSchema,
  codeRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '@tanteo/contract';

import type { RouteModule } from '../http/types';
import { deleteAccount } from './accounts';
import { createAccountHook, getTokenHash } from './authentication';
import { createSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './signInCodes';

export const authRoutes: RouteModule = async (server, dependencies) => {
  const { storage, getNow } = dependencies;
  const requireAccount = createAccountHook(dependencies);

  server.post('/auth/code', { schema: { body: codeRequestSchema } }, async ({ body }, reply) => {
    await sendSignInCode(dependencies, body.email);
    return reply.status(204).send();
  });

  server.post(
    '/auth/verify',
    { schema: { body: verifyRequestSchema, response: { 200: verifyResponseSchema } } },
    async ({ body }) => {
      await redeemSignInCode(dependencies, body);
      return createSession(storage, body.email, getNow());
    },
  );

  server.post('/auth/sign-out', { preParsing: requireAccount }, async (request, reply) => {
    await storage.sessions.delete(getTokenHash(request));
    return reply.status(204).send();
  });

  server.get(
    '/account',
    { preParsing: requireAccount, schema: { response: { 200: accountSchema } } },
    async ({ account }) => account,
  );

  server.delete('/account', { preParsing: requireAccount }, async ({ account }, reply) => {
    await deleteAccount(dependencies, account.id);
    return reply.status(204).send();
  });
};
