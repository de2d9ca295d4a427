import { randomUUID } from 'node:crypto';
import { Pressable, View } from 'react-native';

import { Field } from '../../src/components/form/Field';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifier } from './fakeNotifier';
import { createMemoryStorage } from './memoryStorage';

/** Thursday 7 January 2027, 12:00 in the tests' time zone. */
export const TEST_NOW = new Date('2027-01-07T20:00:00Z');

export function createFakeClock(now = TEST_NOW) {
  const clock = { now, getNow: () => clock.now };
  return clock;
}

export function createFakeTokenStore(initialToken: string | null = null) {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (newToken: string) => void (token = newToken),
    clearToken: async () => void (token = null),
  };
}

export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const network = {
    isOnline: isInitiallyOnline,
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => void listeners.delete(listener);
    },
  };
  return network;
}

function FakeClubMap({ pins, selectedPinId, onSelectPin }) {
  return pins.map((pin) => (
    <Pressable
      key={pin.id}
      role="button"
      aria-label={`Map pin: ${pin.name}`}
      aria-selected={pin.id === selectedPinId}
      onPress={() => onSelectPin(pin.id)}
    />
  ));
}

/** Set its value with `pickDateTime`. */
function FakeDateTimeField({ label, errorMessage, ...pickerProps }) {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <View aria-label={label} {...pickerProps} />
    </Field>
  );
}

/** Dialogs are confirmed, permissions are granted and the booking server is unreachable. */
export function createFakeServices() {
  return {
    storage: createMemoryStorage(),
    clock: createFakeClock(),
    createId: () => randomUUID(),
    notifier: createFakeNotifier(),
    location: createFakeLocation(),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(),
    files: {
      sharePdf: jest.fn().mockResolvedValue(undefined),
      shareJson: jest.fn().mockResolvedValue(undefined),
      shareViewImage: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
      deleteCopies: jest.fn(),
    },
    dialogs: { confirm: jest.fn().mockResolvedValue(true) },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    system: {
      appVersion: '1.0.0',
      getRegionalSettings: () => ({ uses24HourClock: true, distanceUnit: 'km', countryCode: 'ES' }),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      hideSplashScreen: jest.fn(),
      applyAppearance: jest.fn(),
    },
    apiConnection: {
      baseUrl: 'http://127.0.0.1',
      adapter: () => Promise.reject(new Error('No server is connected in this test')),
    },
    ClubMap: FakeClubMap,
    DateTimeField: FakeDateTimeField,
  };
}
