import AsyncStorage from '@react-native-async-storage/async-storage';
import appPackage from '@tanteo/app/package.json';
import type { AppServices, PermissionState } from '@tanteo/app/src/services/types';
import { createFakeLocation } from '@tanteo/app/test/fakes/fakeLocation';
import { createFakeNotifier } from '@tanteo/app/test/fakes/fakeNotifier';
import { createSeededStorage } from '@tanteo/app/test/fakes/memoryStorage';
import { noop } from 'es-toolkit';

import { createScenario } from '../sampleData/scenarios';
import { browserFiles } from './standIns/browserFiles';
import { browserDialogs, browserNetwork, browserTokenStore } from './standIns/browserServices';
import { CanvasClubMap } from './standIns/CanvasClubMap';
import { HtmlDateTimeField } from './standIns/HtmlDateTimeField';

/** `parameters` is the page's query string; docs/development.md lists what it can set. */
export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const scenarioName = parameters.get('scenario');
  const matchCount = parameters.has('matches') ? Number(parameters.get('matches')) : undefined;
  const isUnitedStates = parameters.get('region') === 'US';

  function getPermissionState(name: string): PermissionState {
    if (parameters.get(name) === 'denied') return 'denied';
    return scenarioName ? 'granted' : 'undetermined';
  }

  return {
    storage: scenarioName
      ? createSeededStorage(createScenario(scenarioName, new Date(), matchCount))
      : AsyncStorage,
    clock: { getNow: () => new Date() },
    createId: () => crypto.randomUUID(),
    notifier: createFakeNotifier(getPermissionState('notifications')),
    location: createFakeLocation(getPermissionState('location')),
    tokenStore: browserTokenStore,
    files: browserFiles,
    dialogs: browserDialogs,
    network: browserNetwork,
    haptics: { playImpact: noop, playSuccess: noop },
    keepAwake: { activate: noop, deactivate: noop },
    system: {
      appVersion: appPackage.version,
      getRegionalSettings: () =>
        isUnitedStates
          ? { uses24HourClock: false, distanceUnit: 'mi', countryCode: 'US' }
          : { uses24HourClock: true, distanceUnit: 'km', countryCode: 'ES' },
      openAppSettings: async () => window.alert("On a phone, this opens Tanteo's system settings."),
      hideSplashScreen: noop,
      applyAppearance: noop,
    },
    apiConnection: {
      baseUrl: `http://${window.location.hostname}:${parameters.get('apiPort') ?? 3000}`,
    },
    ClubMap: CanvasClubMap,
    DateTimeField: HtmlDateTimeField,
  };
}
