import type { LocationProvider, PermissionState, Position } from '../../src/services/types';
import { createFakePermission, type FakePermission } from './fakePermission';

const MADRID: Position = { lat: 40.420312, lon: -3.705774 };

export function createFakeLocation(
  permissionState: PermissionState = 'granted',
  position: Position | null = MADRID,
): LocationProvider & { fakePermission: FakePermission } {
  const fakePermission = createFakePermission(permissionState);

  return {
    fakePermission,
    getPermission: fakePermission.get,
    requestPermission: fakePermission.request,
    getPosition: async () => (fakePermission.state === 'granted' ? position : null),
  };
}
