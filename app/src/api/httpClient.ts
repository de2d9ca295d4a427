import { errorResponseSchema } from '@tanteo/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type { ApiConnection, TokenStore } from '../services/types';
import { ApiError, hasErrorCode } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves to the response body parsed by `schema`, or rejects with an `ApiError`. */
type SendRequest = <Body>(schema: z.ZodType<Body>, request: AxiosRequestConfig) => Promise<Body>;

export type HttpClient = {
  /** Carries no token, so a club search is not linked to an account. */
  sendPublic: SendRequest;
  sendAuthenticated: SendRequest;
};

export function createHttpClient(
  { baseUrl, adapter }: ApiConnection,
  tokenStore: Pick<TokenStore, 'getToken'>,
  onUnauthenticated: () => Promise<void>,
): HttpClient {
  const client = axios.create({ baseURL: baseUrl, adapter, validateStatus: () => true });

  const sendPublic: SendRequest = async (schema, request) => {
    // On iOS, axios's `timeout` limits only the idle time, so a slow response would outlast it.
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client
      .request<unknown>({ ...request, signal })
      .catch((error: unknown) => {
        throw new ApiError('unreachable', `Request to ${request.url} failed: ${String(error)}`);
      });

    if (response.status < 400) {
      const body = schema.safeParse(response.data);
      if (body.success) return body.data;
    }
    const errorBody = errorResponseSchema.safeParse(response.data);
    throw errorBody.success
      ? new ApiError(errorBody.data.code, errorBody.data.message)
      : new ApiError('unreachable', `Invalid ${response.status} response from ${request.url}`);
  };

  const sendAuthenticated: SendRequest = async (schema, request) => {
    const token = await tokenStore.getToken();
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    try {
      return await sendPublic(schema, { ...request, headers });
    } catch (error) {
      // A late 401 for an earlier token must not end a newer session.
      if (hasErrorCode(error, 'unauthenticated') && token === (await tokenStore.getToken())) {
        await onUnauthenticated();
      }
      throw error;
    }
  };

  return { sendPublic, sendAuthenticated };
}
