import { renderApp } from '../../renderApp';
import { enterText, flushUpdates, openTab, pressButton } from '../../userActions';

export const UNREACHABLE_MESSAGE = /^The booking service could not be reached/;

export async function renderAccount({ services, records = {} }, serviceOverrides = {}) {
  const appServices = await renderApp({ ...services, ...serviceOverrides, records });
  await openTab('Profile');
  await pressButton(/^Account,/);
  return appServices;
}

/** Starts on Account, signed out. */
export async function requestCode(email: string) {
  await pressButton('Sign In');
  await enterText('Email', email);
  await pressButton('Send Code');
}

/** Holds back the responses and failures of requests to `url` until they are released. */
export function delayResponses({ apiConnection }, url: string) {
  let resolveRelease;
  const release = new Promise((resolve) => (resolveRelease = resolve));

  function adapter(config) {
    return apiConnection.adapter(config).finally(() => config.url === url && release);
  }

  async function releaseResponses() {
    resolveRelease();
    await flushUpdates();
  }

  return { apiConnection: { ...apiConnection, adapter }, releaseResponses };
}
