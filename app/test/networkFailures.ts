import { flushUpdates } from './userActions';

export const UNREACHABLE_MESSAGE = /^The booking service could not be reached/;

export function refuseConnections(server) {
  server.beforeAppRequest.mockRejectedValue(new Error('Connection refused'));
}

/** Holds back the responses and failures of requests to `url` until they are released. */
export function delayResponses({ apiConnection }, url: string) {
  let resolveRelease;
  const release = new Promise((resolve) => (resolveRelease = resolve));

  function sendDelayedRequest(config) {
    return apiConnection.adapter(config).finally(() => config.url === url && release);
  }

  async function releaseResponses() {
    resolveRelease();
    await flushUpdates();
  }

  return { apiConnection: { ...apiConnection, adapter: sendDelayedRequest }, releaseResponses };
}
