import { screen } from '@testing-library/react-native';

import { startBookingServer } from '../../bookingServer';
import { delayResponses, refuseConnections, UNREACHABLE_MESSAGE } from '../../networkFailures';
import { readStoredRecords } from '../../renderApp';
import { enterText, pressButton } from '../../userActions';
import { renderAccount, requestCode } from './accountActions';

const EMAIL = 'marta@example.test';

let server;

beforeEach(async () => {
  server = await startBookingServer({ hasSampleData: false });
});

function getWrongCode() {
  return server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000';
}

test('signs in at the sixth digit and goes back', async () => {
  await renderAccount(server);
  await requestCode(' Marta@Example.test ');

  await enterText('Code', server.getSignInCode(EMAIL));

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(screen.getByText('Player')).toBeOnTheScreen();
});

test('accepts a pasted code with a space in it', async () => {
  await renderAccount(server);
  await requestCode(EMAIL);

  await enterText('Code', server.getSignInCode(EMAIL).replace(/^\d{3}/, '$& '));

  expect(screen.getByRole('button', { name: 'Sign Out' })).toBeOnTheScreen();
});

test('keeps the token out of the stored records', async () => {
  const { storage, tokenStore } = await renderAccount(server);
  await requestCode(EMAIL);

  await enterText('Code', server.getSignInCode(EMAIL));

  expect([...storage.values.values()].join()).not.toContain(await tokenStore.getToken());
});

test('sends nothing for an invalid address', async () => {
  await renderAccount(server);

  await requestCode('marta@');

  expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
  expect(server.appRequests).toEqual([]);
});

test('stays signed out after a wrong code', async () => {
  const services = await renderAccount(server);
  await requestCode(EMAIL);

  await enterText('Code', getWrongCode());

  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(readStoredRecords(services, 'accountCache')).toEqual([]);
});

test('signs in with a resent code after a wrong one', async () => {
  await renderAccount(server);
  await requestCode(EMAIL);
  await enterText('Code', getWrongCode());

  await pressButton('Resend Code');
  await enterText('Code', server.getSignInCode(EMAIL));

  expect(server.appRequests.filter(({ url }) => url === '/auth/code')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Sign Out' })).toBeOnTheScreen();
});

test('offers the typed address for correction', async () => {
  await renderAccount(server);
  await requestCode('matra@example.test');

  await pressButton('Change Email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('matra@example.test');
});

test('shows the error when the server is down', async () => {
  await renderAccount(server);
  refuseConnections(server);

  await requestCode(EMAIL);

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test('shows the error when the mail cannot be sent', async () => {
  await renderAccount(server);
  jest.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('SMTP timeout'));

  await requestCode(EMAIL);

  expect(screen.getByText(/^The email could not be sent/)).toBeOnTheScreen();
});

test('stays signed out when the server stops before the code is checked', async () => {
  const services = await renderAccount(server);
  await requestCode(EMAIL);
  refuseConnections(server);

  await enterText('Code', server.getSignInCode(EMAIL));

  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  expect(readStoredRecords(services, 'accountCache')).toEqual([]);
});

test('stays signed out when the token cannot be stored', async () => {
  const services = await renderAccount(server);
  jest.spyOn(services.tokenStore, 'setToken').mockRejectedValue(new Error('Keychain is locked'));
  await requestCode(EMAIL);

  await enterText('Code', server.getSignInCode(EMAIL));

  expect(screen.getByText(/^This phone could not store your sign-in/)).toBeOnTheScreen();
  expect(readStoredRecords(services, 'accountCache')).toEqual([]);
});

test('ignores a response that arrives after the player has left', async () => {
  const { apiConnection, releaseResponses } = delayResponses(server.services, '/auth/verify');
  await renderAccount(server, { apiConnection });
  await requestCode(EMAIL);
  await enterText('Code', server.getSignInCode(EMAIL));
  await pressButton('Back');

  await releaseResponses();

  expect(screen.getByText('You Are Signed Out')).toBeOnTheScreen();
});
