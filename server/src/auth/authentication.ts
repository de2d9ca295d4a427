import type { Account } from '@tanteo/contract';
import type { FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { getAccount } from './accounts';
import { hashToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the hooks of this module. */
    account: Account;
  }
}

/** Register as `preParsing`, which runs after the rate limit and before the body is read. */
type RequestHook = (request: FastifyRequest) => Promise<void>;

export function getTokenHash(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  }
  return hashToken(token);
}

export function getManagedClubId({ club }: Account): string {
  if (!club) {
    throw new ApiError('forbidden', 'This route requires the manager role');
  }
  return club.id;
}

export function createAccountHook({ storage, getNow }: Dependencies): RequestHook {
  return async (request) => {
    const user = await storage.sessions.findUser(getTokenHash(request), getNow());
    if (!user) {
      throw new ApiError('unauthenticated', 'The bearer token is unknown or expired');
    }
    request.account = await getAccount(storage.clubs, user);
  };
}

export function createManagerHook(dependencies: Dependencies): RequestHook {
  const requireAccount = createAccountHook(dependencies);
  return async (request) => {
    await requireAccount(request);
    getManagedClubId(request.account);
  };
}
