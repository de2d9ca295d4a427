import { createMemoryServer } from '@tanteo/dev-server';
import axios from 'axios';

import { createApi } from '../src/api/createApi';
import { createHttpClient } from '../src/api/httpClient';
import { SINGLETON_ID } from '../src/storage/collections';
import { createFakeClock, createFakeTokenStore } from './fakes/fakeServices';

/**
 * Starts the real routes over in-memory storage, without a socket. Pass its `services` to
 * `renderApp`, or those of `signIn` to start signed in.
 */
export async function startBookingServer({ clock = createFakeClock(), hasSampleData = true } = {}) {
  const { server, mailer, storage } = await createMemoryServer({
    getNow: clock.getNow,
    hasSampleData,
  });

  async function injectRequest(config) {
    const response = await server.inject({
      method: config.method,
      url: axios.getUri(config),
      headers: config.headers.setContentType(config.data ? 'application/json' : false).toJSON(),
      payload: config.data,
    });
    return { status: response.statusCode, data: response.body, headers: response.headers, config };
  }

  async function handleAppRequest(config) {
    const request = {
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      body: config.data,
    };
    bookingServer.appRequests.push({ ...request, headers: config.headers.toJSON() });
    await bookingServer.beforeAppRequest(request);
    return injectRequest(config);
  }

  function createDirectApi(tokenStore) {
    const connection = { baseUrl: '', adapter: injectRequest };
    return createApi(createHttpClient(connection, tokenStore, tokenStore.clearToken));
  }

  const bookingServer = {
    mailer,
    storage,
    services: { clock, apiConnection: { baseUrl: '', adapter: handleAppRequest } },
    appRequests: [],
    /** Runs before each request of the app. Replace it to delay or to fail requests. */
    beforeAppRequest: jest.fn(),
    getSignInCode: (email) => mailer.findLatestMail(email).text.match(/\d{6}/)[0],

    /** Returns an `api` for acting as that user, and the `services` and `records` of their phone. */
    async signIn(email) {
      const tokenStore = createFakeTokenStore();
      const api = createDirectApi(tokenStore);
      await api.requestCode({ email });
      const { token, user } = await api.verifyCode({
        email,
        code: bookingServer.getSignInCode(email),
      });
      await tokenStore.setToken(token);
      return {
        api,
        services: { ...bookingServer.services, tokenStore: createFakeTokenStore(token) },
        records: { accountCache: [{ id: SINGLETON_ID, account: user }] },
      };
    },
  };
  return bookingServer;
}
