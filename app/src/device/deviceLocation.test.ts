import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const MADRID = { coords: { latitude: 40.42, longitude: -3.7 } };

beforeEach(() => Location.getLastKnownPositionAsync.mockResolvedValue(null));

test('uses a recent position without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(MADRID);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  expect(await deviceLocation.getPosition()).toEqual({ lat: 40.42, lon: -3.7 });
});

test('requests a position when no recent one exists', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(MADRID);

  expect(await deviceLocation.getPosition()).toEqual({ lat: 40.42, lon: -3.7 });
});

test('has no position when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getPosition()).toBeNull();
});

test('has no position after the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = deviceLocation.getPosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toBeNull();
});
