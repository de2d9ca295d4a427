import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { SystemServices } from '../services/types';

export const deviceSystem: SystemServices = {
  appVersion: Constants.expoConfig?.version ?? '',

  getRegionalSettings() {
    const [{ measurementSystem, regionCode }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? true,
      distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
      countryCode: regionCode,
    };
  },

  openAppSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),

  applyAppearance(themeMode, backgroundColor) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    void setBackgroundColorAsync(backgroundColor);
  },
};
