import { buildDevServerOptions, createRecordingMailer } from '@tanteo/dev-server';
import type { InjectOptions } from 'fastify';

import { createSession } from '../../src/auth/sessions';
import { createServer, type ServerOptions } from '../../src/createServer';
import { openTestStorage } from './storage';

/** A Monday, 10:00 in Madrid. */
const INITIAL_NOW = '2027-06-07T08:00:00Z';

export type Api = ReturnType<typeof startApi>;

export function startApi(overrides: Partial<ServerOptions> = {}) {
  let now = new Date(INITIAL_NOW);
  const storage = overrides.storage ?? openTestStorage();
  const mailer = createRecordingMailer();
  const server = createServer({
    ...buildDevServerOptions({ storage, mailer, getNow: () => now }),
    authSecret: 'shared by all instances',
    ...overrides,
  });

  function createClient(token?: string) {
    /** `route` is a method and a URL, such as 'GET /account'. */
    async function sendRequest(route: string, payload?: object) {
      const [method, url] = route.split(' ') as [InjectOptions['method'], string];
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await server.inject({ method, url, headers, payload });
      return { status: response.statusCode, body: response.body ? response.json() : undefined };
    }
    return {
      sendRequest,
      bookSlot: (courtId: string, start: string) =>
        sendRequest('POST /bookings', { courtId, start }),
    };
  }

  const signedOutClient = createClient();
  return {
    ...signedOutClient,
    server,
    storage,
    mailer,
    createClient,
    setNow(instant: string) {
      now = new Date(instant);
    },
    async requestCode(email: string) {
      await signedOutClient.sendRequest('POST /auth/code', { email });
      return mailer.findLatestMail(email)!.code!;
    },
    async signIn(email: string) {
      const { token } = await createSession(storage, email, now);
      return { ...createClient(token), token };
    },
  };
}

export function buildError(status: number, code: string) {
  return { status, body: { code } };
}
