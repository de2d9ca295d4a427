import type { ExpoConfig } from 'expo/config';
import {
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.tanteo.padel';
const DARK_BACKGROUND = '#111315';
const LIGHT_BACKGROUND = '#F3F4F6';
const LIGHT_ACCENT = '#3A7000';

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** AsyncStorage holds 6 MB on Android by default, which is a few hundred scored matches. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradleConfig;
  });

/** expo-notifications adds the remote push entitlement, but reminders are local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const config: ExpoConfig = {
  name: 'Tanteo',
  slug: 'tanteo',
  description: 'Tanteo: Padel Scores & Stats',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is allowed only on the local network, where the development API runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would copy the player's records to their Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Tanteo uses your location to list the nearest padel clubs.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    // The interface is in English, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default withLargerStorage(withoutPushEntitlement(config));
