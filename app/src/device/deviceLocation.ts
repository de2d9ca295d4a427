import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import type { LocationProvider, Position } from '../services/types';
import { toPermissionState } from './permissionState';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

async function readPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's dialog foregrounds the app, which would request the position again.
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocation: LocationProvider = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  // expo-location rejects without permission or with location services off, and has no timeout.
  getPosition: () => withTimeout(readPosition, POSITION_TIMEOUT_MS).catch(() => null),
};
