import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { Appearance, Platform } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

test('has no map on Android without a Google Maps key', () => {
  const hasMap = createDeviceServices().ClubMap !== null;

  expect(hasMap).toBe(Platform.select({ ios: true, android: false }));
});

test('reads back a stored token', async () => {
  const { tokenStore } = createDeviceServices();

  await tokenStore.setToken('token-1');

  expect(await tokenStore.getToken()).toBe('token-1');
});

test('has no token after it is cleared', async () => {
  const { tokenStore } = createDeviceServices();
  await tokenStore.setToken('token-1');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test.each([
  ['metric', 'km'],
  ['uk', 'mi'],
  ['us', 'mi'],
  [null, 'km'],
])('measures distance for the %s system in %s', (measurementSystem, distanceUnit) => {
  getLocales.mockReturnValue([{ measurementSystem, regionCode: 'GB' }]);

  expect(createDeviceServices().system.getRegionalSettings()).toEqual({
    uses24HourClock: false,
    distanceUnit,
    countryCode: 'GB',
  });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online: %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createDeviceServices().network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test("returns the colour scheme to the phone's own in system mode", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceServices().system.applyAppearance('system', '#111315');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
