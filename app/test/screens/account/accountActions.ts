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

/** Holds back the responses from `url`, which the server has already produced, until released. */
export function delayResponses({ apiConnection }, url: string) {
  const pendingResolvers = [];

  async function adapter(config) {
    const response = await apiConnection.adapter(config);
    if (config.url === url) await new Promise((resolve) => pendingResolvers.push(resolve));
    return response;
  }

  async function releaseResponses() {
    pendingResolvers.forEach((resolve) => resolve());
    await flushUpdates();
  }

  return { apiConnection: { ...apiConnection, adapter }, releaseResponses };
}
