import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppServices } from '../services/types';
import { deviceDialogs } from './deviceDialogs';
import { deviceHaptics, deviceKeepAwake } from './deviceFeedback';
import { deviceFiles } from './deviceFiles';
import { deviceLocation } from './deviceLocation';
import { createDeviceNetwork } from './deviceNetwork';
import { createDeviceNotifier } from './deviceNotifier';
import { deviceSystem } from './deviceSystem';
import { deviceTokenStore } from './deviceTokenStore';
import { NativeClubMap } from './NativeClubMap';
import { NativeDateTimeField } from './NativeDateTimeField';

/** Google Maps crashes an Android build that has no API key. Expo Go brings its own key. */
function isMapAvailable(): boolean {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'ios' || isRunningInExpoGo() || hasGoogleMapsKey;
}

export function createDeviceServices(): AppServices {
  return {
    storage: AsyncStorage,
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    notifier: createDeviceNotifier(),
    location: deviceLocation,
    tokenStore: deviceTokenStore,
    files: deviceFiles,
    dialogs: deviceDialogs,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    network: createDeviceNetwork(),
    system: deviceSystem,
    apiConnection: { baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '' },
    ClubMap: isMapAvailable() ? NativeClubMap : null,
    DateTimeField: NativeDateTimeField,
  };
}
