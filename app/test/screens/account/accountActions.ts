import { renderApp } from '../../renderApp';
import { enterText, openTab, pressButton } from '../../userActions';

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
