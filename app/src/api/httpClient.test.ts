import { startBookingServer } from '../../test/bookingServer';
import { createFakeTokenStore } from '../../test/fakes/fakeServices';
import { createApi } from './createApi';
import { createHttpClient } from './httpClient';

function buildApi(
  { apiConnection, tokenStore = createFakeTokenStore() },
  onUnauthenticated = jest.fn(),
) {
  return createApi(createHttpClient(apiConnection, tokenStore, onUnauthenticated));
}

test('sends the stored token with an account call', async () => {
  const server = await startBookingServer({ hasSampleData: false });
  const { services } = await server.signIn('marta@example.test');

  expect(await buildApi(services).getAccount()).toMatchObject({ email: 'marta@example.test' });
});

test('sends no token with a club search', async () => {
  const server = await startBookingServer();
  const { services } = await server.signIn('marta@example.test');

  await buildApi(services).searchClubs({ lat: 40.42, lon: -3.7 });

  expect(server.appRequests[0].headers).not.toHaveProperty('Authorization');
});

test('signs out when the server rejects the token', async () => {
  const { services } = await startBookingServer({ hasSampleData: false });
  const onUnauthenticated = jest.fn();
  const api = buildApi(
    { ...services, tokenStore: createFakeTokenStore('expired') },
    onUnauthenticated,
  );

  await expect(api.listBookings()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test('stays signed in when the rejected token was replaced during the call', async () => {
  const server = await startBookingServer({ hasSampleData: false });
  const tokenStore = createFakeTokenStore('expired');
  const onUnauthenticated = jest.fn();
  server.beforeAppRequest = () => tokenStore.setToken('renewed');

  await expect(
    buildApi({ ...server.services, tokenStore }, onUnauthenticated).listBookings(),
  ).rejects.toThrow();

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test("treats a Wi-Fi portal's page as an unreachable server", async () => {
  const adapter = async (config) => ({ status: 200, data: '<html></html>', headers: {}, config });

  await expect(
    buildApi({ apiConnection: { baseUrl: '', adapter } }).requestCode({
      email: 'marta@example.test',
    }),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

test('aborts each call after 10 seconds', async () => {
  const createSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
  const { services } = await startBookingServer({ hasSampleData: false });

  await expect(buildApi(services).searchClubs({ lat: 40.42, lon: -3.7 })).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(createSignal).toHaveBeenCalledWith(10_000);
});
